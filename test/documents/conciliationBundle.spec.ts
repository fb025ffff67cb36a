import { expect, test, type Browser } from '@playwright/test';
import { printHtmlToPdf } from '../../dev/chromium/printHtmlToPdf';
import { renderLetterPdf } from '../../src/services/documents/renderLetterPdf';
import { MAX_PDF_BYTE_COUNT, maxPageCounts } from '../../src/utils/api/endpoints';
import type { RentCase } from '../../src/utils/case/caseSchema';
import type { PhotoGroup } from '../../src/utils/case/conciliationSchema';
import { MAX_PHOTO_BYTE_COUNT, maxPhotoCounts } from '../../src/utils/conciliation/photos';
import { renderLetterHtml } from '../../src/utils/letters/rendering/renderLetterHtml';
import { createParties } from '../fixtures/caseFixtures';
import {
  createFilingCase,
  createPartiesInTown,
  createPhotos,
} from '../fixtures/conciliationFixtures';
import { drawPagePhoto } from '../support/drawPagePhoto';
import {
  addressArea,
  findRestrictedInk,
  listImageObjectIds,
  listInkPoints,
  listUnembeddedFonts,
  readPageTexts,
  readTextInArea,
} from './support/inspectPdf';
import { buildContent } from './support/letterCases';

const photoOptions = { width: 600, height: 800, quality: 0.6 };

async function renderBundle(browser: Browser, rentCase: RentCase, photoBytes: Uint8Array) {
  const pdfRenderer = { renderPdf: (html: string) => printHtmlToPdf(browser, html) };
  const requestPdf = await pdfRenderer.renderPdf(
    renderLetterHtml(buildContent(rentCase, 'request')),
  );
  const caseFiles = {
    readFile: async (_caseId: string, fileName: string) =>
      fileName.endsWith('.pdf') ? requestPdf : photoBytes,
  };
  const content = buildContent(rentCase, 'conciliation');
  return renderLetterPdf({ pdfRenderer, caseFiles }, rentCase.id, content);
}

test('a bundle holds two identical sets of the filing, the lease, the request and the answer', async ({
  browser,
  page,
}) => {
  const rentCase = createFilingCase({
    photos: [...createPhotos('answer', 1), ...createPhotos('lease', 2)],
  });
  const pdf = await renderBundle(browser, rentCase, await drawPagePhoto(page, photoOptions));
  const pageTexts = readPageTexts(pdf);

  expect(pageTexts.slice(0, 6)).toEqual([
    expect.stringContaining('Schlichtungsgesuch'),
    expect.stringContaining(
      'Beilagen 1. Mietvertrag 2. Herabsetzungsbegehren vom 10. Januar 2027 3. Antwort',
    ),
    'Beilage 1: Mietvertrag (1/2)',
    'Beilage 1: Mietvertrag (2/2)',
    expect.stringMatching(/^Beilage 2: .*Begehren um Herabsetzung des Mietzinses.*2’060\.75/),
    'Beilage 3: Antwort der Vermieterschaft',
  ]);
  expect(pageTexts.slice(6)).toEqual(pageTexts.slice(0, 6));
  expect(readTextInArea(pdf, addressArea)).toContain('Schlichtungsstelle für Miet-');
  expect(listUnembeddedFonts(pdf)).toEqual([]);
});

test('each photo is stored once, however many sets show it', async ({ browser, page }) => {
  const rentCase = createFilingCase(
    { photos: createPhotos('lease', 3) },
    { parties: createPartiesInTown('6300', 'Zug') },
  );
  const objectIds = listImageObjectIds(
    await renderBundle(browser, rentCase, await drawPagePhoto(page, photoOptions)),
  );
  expect(objectIds).toHaveLength(4 * 3);
  expect(new Set(objectIds).size).toBe(3);
});

test('a rotated photo turns clockwise and stays inside the partner’s margins', async ({
  browser,
  page,
}) => {
  const photos = createPhotos('lease', 4).map((photo, index) => ({
    ...photo,
    rotationDegrees: 90 * index,
  }));
  const pdf = await renderBundle(
    browser,
    createFilingCase({ photos }),
    await drawPagePhoto(page, photoOptions),
  );

  const squareCorners = [3, 4, 5, 6].map((pageNumber) => {
    const blackPoints = listInkPoints(pdf, pageNumber).filter(
      ({ y, greyLevel }) => y > 17 && greyLevel < 15,
    );
    const { x, y } = blackPoints[Math.floor(blackPoints.length / 2)];
    return `${y < 90 ? 'top' : 'bottom'} ${x < 105 ? 'left' : 'right'}`;
  });
  expect(squareCorners).toEqual(['top left', 'top right', 'bottom right', 'bottom left']);
  for (let pageNumber = 1; pageNumber <= 7; pageNumber += 1) {
    expect(findRestrictedInk(pdf, pageNumber)).toBeUndefined();
  }
});

test('a long, narrow photo stays inside the partner’s margins', async ({ browser, page }) => {
  const photoBytes = await drawPagePhoto(page, { ...photoOptions, width: 100 });
  const pdf = await renderBundle(
    browser,
    createFilingCase({ photos: createPhotos('lease', 1) }),
    photoBytes,
  );
  expect(findRestrictedInk(pdf, 3)).toBeUndefined();
});

test('the largest bundle that can be mailed is within the size and page limits', async ({
  browser,
  page,
}) => {
  const photos = Object.entries(maxPhotoCounts).flatMap(([group, count]) =>
    createPhotos(group as PhotoGroup, count),
  );
  const nonSigningTenant = { tenantIndex: null, address: createParties().landlord! };
  // Bytes after the end marker make a valid JPEG of exactly the largest size.
  const photoBytes = Buffer.concat([await drawPagePhoto(page, photoOptions)], MAX_PHOTO_BYTE_COUNT);
  const pdf = await renderBundle(
    browser,
    createFilingCase({ photos, nonSigningTenant }),
    photoBytes,
  );

  expect(pdf.length).toBeGreaterThan(18 * MAX_PHOTO_BYTE_COUNT);
  expect(pdf.length).toBeLessThan(MAX_PDF_BYTE_COUNT);
  expect(readPageTexts(pdf)).toHaveLength(3 * (2 + 1 + 18));
  expect(readPageTexts(pdf).length).toBeLessThanOrEqual(maxPageCounts.conciliation);
});
