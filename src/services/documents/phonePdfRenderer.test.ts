import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { phonePdfRenderer } from './phonePdfRenderer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const pdfBytes = Uint8Array.of(37, 80, 68, 70);
const outputFile = new File(Paths.cache, 'output.pdf');

beforeEach(() => {
  outputFile.write(pdfBytes);
  printToFileAsync.mockResolvedValue({ uri: outputFile.uri });
});

test('renders A4 without the system font scale', async () => {
  await phonePdfRenderer.renderPdf('<p>Text</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Text</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('returns the bytes and deletes the plaintext file', async () => {
  expect(await phonePdfRenderer.renderPdf('<p>Text</p>')).toEqual(pdfBytes);
  expect(outputFile.exists).toBe(false);
});
