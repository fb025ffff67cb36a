import { PDFDocument } from '@cantoo/pdf-lib';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakePlatform } from '../../fakes/createFakePlatform';
import { FILING_DATE } from '../../fixtures/conciliationFixtures';
import { flushEffects, openScreen, readStoredCases, renderApp } from '../support/renderApp';

/** The start marker and a frame header of 4 × 3 grey pixels: all that a PDF needs to embed it. */
const jpegHeader = [0xff, 0xd8, 0xff, 0xc0, 0, 11, 8, 0, 4, 0, 3, 1, 1, 0x11, 0];

export function createJpeg(byteCount = 100) {
  const jpegBytes = new Uint8Array(byteCount);
  jpegBytes.set(jpegHeader);
  return { jpegBytes, width: 3, height: 4 };
}

export function createPickedPhotos(count) {
  return Array.from({ length: count }, (_value, index) => ({
    uri: `file:///cache/${index}.jpg`,
    width: 3024,
    height: 4032,
  }));
}

async function renderPagePerSection(html) {
  const pdf = await PDFDocument.create();
  html.match(/<section/g).forEach(() => pdf.addPage().drawCircle());
  return pdf.save();
}

export async function openFiling(rentCase, { routeName = 'Conciliation', now = FILING_DATE } = {}) {
  const platform = createFakePlatform();
  platform.pdfRenderer.renderPdf.mockImplementation(renderPagePerSection);
  platform.photoSource.encodePhoto.mockImplementation(async () => createJpeg());
  await renderApp({ platform, cases: [rentCase], now });
  await openScreen(routeName, { caseId: rentCase.id });
  return platform;
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushEffects();
}

export async function pressGroupButton(group, name) {
  fireEvent.press(within(screen.getByTestId(`photoGroup-${group}`)).getByRole('button', { name }));
  await flushEffects();
}

export async function addLibraryPhotos(platform, group, count) {
  platform.photoSource.pickPhotos.mockResolvedValueOnce(createPickedPhotos(count));
  await pressGroupButton(group, 'Library');
  await screen.findByRole('button', { name: 'Done', busy: false });
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushEffects();
}

export async function readConciliation(platform) {
  return (await readStoredCases(platform))[0].conciliation;
}
