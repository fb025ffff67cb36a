import { PageSizes, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

const POINTS_PER_MM = 72 / 25.4;

/** Returns a real PDF as base64. By default it is one A4 page with the address in the window. */
export async function createLetterPdf({
  text = 'Sample letter',
  recipientName = 'Muster Immobilien AG',
  pageCount = 1,
  pageSize = PageSizes.A4,
  addressTopMm = 62,
} = {}) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  const pages = Array.from({ length: pageCount }, () => document.addPage(pageSize));
  const drawText = (content: string, topMm: number) =>
    pages[0]?.drawText(content, {
      x: 25 * POINTS_PER_MM,
      y: pageSize[1] - topMm * POINTS_PER_MM - 10,
      size: 10,
      lineHeight: 12,
      font,
    });
  drawText(`${recipientName}\nSeestrasse 12\n8002 Zürich`, addressTopMm);
  drawText(text, 140);
  return document.saveAsBase64();
}
