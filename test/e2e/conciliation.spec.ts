import { readFile } from 'node:fs/promises';
import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { MAX_PDF_BYTE_COUNT } from '../../src/utils/api/endpoints';
import { readPageTexts } from '../documents/support/inspectPdf';
import { createDeliveredCase, createSignedCase } from '../fixtures/caseFixtures';
import { createFilingCase, FILING_DATE } from '../fixtures/conciliationFixtures';
import { addCameraMetadata, CAMERA_LOCATION, drawPagePhoto } from '../support/drawPagePhoto';
import { openApp, openRoute } from '../support/openApp';
import { getNotification, setClock } from './support/device';
import { getButton, getField, getVisibleText } from './support/locators';
import { addSignatures, getPayAndSendButton, payAndSend } from './support/sendSteps';
import { emitLetterEvent, pingen, stack } from './support/stack';
import { expect, test } from './support/stackTest';

const params = { caseId: 'case-1' };
const smallPhoto = { width: 900, height: 1200, quality: 0.8 };

async function pressRow(page: Page, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${title},`) }).click();
}

async function addPhotos(page: Page, group: string, buffers: Buffer[]) {
  const card = page.getByTestId(`photoGroup-${group}`);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    card.getByRole('button', { name: 'Library' }).click(),
  ]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
  await expect(card.getByRole('button', { name: /, page \d+$/ })).toHaveCount(buffers.length, {
    timeout: 120_000,
  });
}

async function enterPhoneNumber(page: Page) {
  await pressRow(page, 'Parties');
  await getField(page, 'Your telephone number').fill('+41 79 000 00 00');
  await getButton(page, 'Save').click();
}

async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, buttonName).click(),
  ]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('acceptance check 9: without a lease photo Send is disabled, and Download Word gives a .docx', async ({
  page,
}) => {
  await stack.setClock(FILING_DATE);
  await openApp(page, { cases: [createDeliveredCase()] });
  await page.getByRole('button', { name: /^Lindenstrasse 14/ }).click();
  await openRoute(page, { name: 'FollowUp', params });
  await pressRow(page, 'Conciliation');

  await expect(getPayAndSendButton(page)).toBeDisabled();
  await expect(getVisibleText(page, /Still needed: .*a photo of your lease/)).toBeVisible();
  const { fileName, bytes } = await downloadFile(page, 'Download Word');
  expect(fileName).toMatch(/\.docx$/);
  expect(strFromU8(unzipSync(bytes)['word/document.xml'])).toContain('Schlichtungsgesuch');
});

test('silence leads through a reminder to a mailed conciliation bundle', async ({ page }) => {
  await openApp(page, { cases: [createSignedCase()] });
  await openRoute(page, { name: 'Preview', params: { ...params, letterKind: 'request' } });
  await payAndSend(page);
  await setClock(page, '2027-01-11');
  await emitLetterEvent('handedOver');
  await expect(getVisibleText(page, /Due 12\sFeb 2027/)).toBeVisible();

  await setClock(page, '2027-02-10');
  await getButton(page, 'Send follow-up').click();
  await pressRow(page, 'Reminder');
  await payAndSend(page);
  await emitLetterEvent('handedOver');
  await expect(getNotification(page)).toContainText(/reminder/i);

  await setClock(page, '2027-02-26');
  await openRoute(page, { name: 'FollowUp', params });
  await pressRow(page, 'Conciliation');
  await enterPhoneNumber(page);
  await pressRow(page, 'Enclosures');
  await addPhotos(page, 'lease', [await drawPagePhoto(page, smallPhoto)]);
  await getButton(page, 'Done').click();
  await getPayAndSendButton(page).click();
  await addSignatures(page, 2);
  await getButton(page, 'Next').click();
  await payAndSend(page);
  await emitLetterEvent('handedOver');

  await expect(getVisibleText(page, /The authority acts next/)).toBeVisible();
  // Two sets of: the filing's two pages, the lease, the request and the reminder.
  expect((await pingen.listLetters()).at(-1)).toMatchObject({
    recipient: expect.stringContaining('Schlichtungsstelle'),
    isRegistered: true,
    pageCount: 10,
  });
  expect(await stack.getCounts()).toMatchObject({ chargeCount: 3, mailingCount: 3 });
});

test('a partial answer leads to a printed filing', async ({ page }) => {
  await stack.setClock('2027-02-01');
  await openApp(page, { cases: [createDeliveredCase()], hasLetterPdfs: true });
  await page.getByRole('button', { name: /^Lindenstrasse 14/ }).click();
  await getButton(page, 'Landlord answered').click();
  await page.getByRole('radio', { name: 'Partly accepted' }).click();
  await getField(page, 'When did it arrive?').fill('2027-01-28');
  await getButton(page, 'Save and check the offer').click();
  await getField(page, 'New net rent per month').fill('2120');
  await getField(page, 'New rent starts on').fill('2027-05-01');
  await getButton(page, 'Keep my claim').click();
  await pressRow(page, 'Conciliation');
  await expect(getVisibleText(page, /Post it by 27\sFebruary 2027/)).toBeVisible();

  await enterPhoneNumber(page);
  await pressRow(page, 'Enclosures');
  await addPhotos(page, 'lease', [await drawPagePhoto(page, smallPhoto)]);
  await addPhotos(page, 'answer', [await drawPagePhoto(page, { ...smallPhoto, title: 'Antwort' })]);
  await getButton(page, 'Done').click();
  await getButton(page, 'Print and sign').click();
  const pageTexts = readPageTexts((await downloadFile(page, 'Print')).bytes);
  expect(pageTexts).toHaveLength(10);
  expect(pageTexts[1]).toContain(
    'am 28. Januar 2027 eingegangen. Sie bietet einen Nettomietzins von CHF 2’120.00',
  );

  await getButton(page, 'I have posted it').click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /The authority acts next/)).toBeVisible();
  expect(await stack.getCounts()).toMatchObject({ chargeCount: 0, mailingCount: 0 });
});

test('ten 12-megapixel photos give an upright bundle under 8 MB without their location', async ({
  page,
}) => {
  await stack.setClock(FILING_DATE);
  await openApp(page, { cases: [createFilingCase()], hasLetterPdfs: true });
  await openRoute(page, { name: 'ConciliationPhotos', params });
  const photo = addCameraMetadata(
    await drawPagePhoto(page, { width: 4032, height: 3024, quality: 0.9 }),
  );
  await addPhotos(page, 'lease', Array(10).fill(photo));
  await openRoute(page, { name: 'ConciliationPrint', params });
  const { bytes } = await downloadFile(page, 'Print');

  expect(bytes.length).toBeLessThan(MAX_PDF_BYTE_COUNT);
  expect(photo.includes(CAMERA_LOCATION)).toBe(true);
  expect(bytes.includes(CAMERA_LOCATION)).toBe(false);
  const imageSizes = (await PDFDocument.load(new Uint8Array(bytes))).context
    .enumerateIndirectObjects()
    .flatMap(([, object]) =>
      object instanceof PDFRawStream && object.dict.has(PDFName.of('Width')) ? [object.dict] : [],
    )
    .map((image) => `${image.get(PDFName.of('Width'))} x ${image.get(PDFName.of('Height'))}`);
  expect(imageSizes).toEqual(Array(10).fill('1500 x 2000'));
});
