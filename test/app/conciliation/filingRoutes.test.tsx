import { PDFDocument } from '@cantoo/pdf-lib';
import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { createDeliveredCase, createLetter, createSignedCase } from '../../fixtures/caseFixtures';
import {
  createFilingCase,
  createPartiesInTown,
  createPhotos,
  FILING_DATE,
} from '../../fixtures/conciliationFixtures';
import { addSignature } from '../support/drawSignature';
import { getCurrentRouteName } from '../support/renderApp';
import {
  addLibraryPhotos,
  getButton,
  openFiling,
  pressButton,
  readConciliation,
} from './filingSteps';

const sendLabel = /^Pay & Send · CHF\s14\.80$/;
const photos = createPhotos('lease', 1);

async function downloadWordXml(platform) {
  await pressButton('Download Word');
  await waitFor(() => expect(platform.sharedFiles).toHaveLength(1));
  return strFromU8(unzipSync(platform.sharedFiles[0].bytes)['word/document.xml']);
}

async function addPages(platform, group, count) {
  await pressButton(/^Enclosures/);
  await addLibraryPhotos(platform, group, count);
  await pressButton('Done');
}

test('acceptance check 9: without a lease photo Send is disabled, and Download Word gives a .docx', async () => {
  const platform = await openFiling(createFilingCase());
  expect(getButton(sendLabel)).toBeDisabled();
  expect(screen.getByText('Still needed: a photo of your lease.')).toBeOnTheScreen();

  expect(await downloadWordXml(platform)).toContain('Schlichtungsgesuch');
  expect(platform.sharedFiles[0]).toMatchObject({
    fileName: 'Conciliation-request-2027-02-15.docx',
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  });
});

test('without an authority Send is disabled, and the Word file leaves a gap for it', async () => {
  const platform = await openFiling(
    createFilingCase({ photos }, { parties: createPartiesInTown('6900', 'Lugano') }),
  );
  expect(getButton(sendLabel)).toBeDisabled();
  expect(screen.getAllByText('Still needed: the authority.')).toHaveLength(2);
  expect(await downloadWordXml(platform)).toContain('[Schlichtungsbehörde]');
});

test('Pay & Send asks every tenant to sign anew before the preview', async () => {
  await addPages(await openFiling(createFilingCase()), 'lease', 1);
  await pressButton(sendLabel);
  await addSignature(0);
  await pressButton('Next');
  expect(screen.getAllByText(/Luca Muster.*sign/)).not.toHaveLength(0);
  expect(getCurrentRouteName()).toBe('ConciliationSignatures');

  await addSignature(1);
  await pressButton('Next');
  expect(getCurrentRouteName()).toBe('Preview');
  expect(await screen.findByRole('button', { name: sendLabel })).toBeOnTheScreen();
});

test('a rejected address of the authority leads to its fields and back to the filing', async () => {
  const platform = await openFiling(createFilingCase());
  platform.serverApi.draftRejection = 'addressRejected';
  await addPages(platform, 'lease', 1);
  await pressButton(sendLabel);
  await addSignature(0);
  await addSignature(1);
  await pressButton('Next');
  await pressButton(sendLabel);

  await pressButton('Correct the address');
  expect(getCurrentRouteName()).toBe('ConciliationAddress');

  await pressButton('Save');
  expect(getCurrentRouteName()).toBe('Conciliation');
});

test('a self-sent request has to be photographed before Senkli mails the filing', async () => {
  const selfSentRequest = { sentDate: '2027-01-11', isRegistered: false, deliveredDate: null };
  const { conciliation } = createFilingCase({ photos });
  const platform = await openFiling(createSignedCase({ selfSentRequest, conciliation }));
  expect(screen.getByText('Still needed: a photo of your request.')).toBeOnTheScreen();

  await addPages(platform, 'ownRequest', 1);
  expect(getButton(sendLabel)).toBeEnabled();
});

test.each([
  ['before the landlord’s time is up', '2027-01-25', {}, /We can post it from 12\sFebruary 2027/],
  [
    'in Basel-Stadt',
    FILING_DATE,
    { parties: createPartiesInTown('4051', 'Basel') },
    /asks for signatures in ink/,
  ],
  ['near the deadline', '2027-03-09', {}, /cannot be sure of reaching the post in time/],
  ['just after the deadline', '2027-03-15', {}, /It may still be in time: post it today/],
])('%s only printing is possible', async (_description, now, caseChanges, expectedText) => {
  await openFiling(createFilingCase({ photos }, caseChanges), { now });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(getButton(sendLabel)).toBeDisabled();
  expect(getButton('Print and sign')).toBeEnabled();
});

test('a missed deadline offers a new request instead of a filing', async () => {
  await openFiling(createFilingCase(), { now: '2027-03-27' });
  expect(screen.queryByRole('button', { name: 'Print and sign' })).toBeNull();
  await pressButton('Start a new request');
  expect(getCurrentRouteName()).toBe('Lease');
});

test('a paid filing is not sold a second time', async () => {
  const rentCase = createFilingCase({ photos });
  await openFiling({
    ...rentCase,
    letters: [...rentCase.letters, createLetter({ kind: 'conciliation' })],
  });
  expect(screen.getByText(/posts the request that you paid for/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: sendLabel })).toBeNull();
});

test('Print and sign leads to a missing detail first', async () => {
  await openFiling(createDeliveredCase());
  await pressButton('Print and sign');
  expect(getCurrentRouteName()).toBe('ConciliationParties');
});

test('the printed bundle has as many pages as the checklist says', async () => {
  const platform = await openFiling(createFilingCase());
  await addPages(platform, 'lease', 2);
  await pressButton('Print and sign');
  await pressButton('Save or share the PDF');
  await pressButton('Print');

  expect(screen.getByText('Print all 10 pages. They make 2 identical sets.')).toBeOnTheScreen();
  expect((await PDFDocument.load(platform.sharedFiles[0].bytes)).getPageCount()).toBe(10);
  expect(platform.sharing.printPdf).toHaveBeenCalledTimes(1);
});

test('a missing photo file gives an explanation and leaves the Word file', async () => {
  await openFiling(createFilingCase({ photos }), { routeName: 'ConciliationPrint' });
  expect(await screen.findByText(/The PDF could not be made/)).toBeOnTheScreen();
  expect(getButton(/^Download Word/)).toBeEnabled();
});

test('"I have posted it" records the day and returns to the case', async () => {
  const platform = await openFiling(createFilingCase(), { routeName: 'ConciliationPrint' });
  await pressButton('I have posted it');
  await pressButton('Save');
  expect(await readConciliation(platform)).toMatchObject({ postedDate: FILING_DATE });
  expect(getCurrentRouteName()).toBe('CaseDetail');
});
