import {
  degrees,
  PageSizes,
  PDFDocument,
  PDFImage,
  rgb,
  type PDFEmbeddedPage,
  type PDFPage,
} from '@cantoo/pdf-lib';
import type { Attachment, Enclosures } from '../LetterContent';

const POINTS_PER_MILLIMETRE = 72 / 25.4;
const [pageWidth, pageHeight] = PageSizes.A4;
/** Clear of Pingen's 5 mm edges and 15 mm bottom left corner, and of the caption at the top. */
const SIDE_MARGIN = 12 * POINTS_PER_MILLIMETRE;
const VERTICAL_MARGIN = 17 * POINTS_PER_MILLIMETRE;

/** One page of the enclosures. */
interface Sheet {
  caption: PDFEmbeddedPage;
  body: PDFImage | PDFEmbeddedPage;
  rotationDegrees: number;
}

/** Returns the drawing options that fit the rotated `body` below the caption, centred. */
function calculatePlacement({ body, rotationDegrees }: Sheet) {
  const isSideways = rotationDegrees % 180 !== 0;
  const [boxWidth, boxHeight] = isSideways ? [body.height, body.width] : [body.width, body.height];
  const scale = Math.min(
    (pageWidth - 2 * SIDE_MARGIN) / boxWidth,
    (pageHeight - 2 * VERTICAL_MARGIN) / boxHeight,
  );
  const [width, height] = [body.width * scale, body.height * scale];
  const centreY = pageHeight - VERTICAL_MARGIN - (boxHeight * scale) / 2;
  // PDF rotates anticlockwise around the body's bottom left corner.
  const angle = (-rotationDegrees * Math.PI) / 180;
  return {
    x: pageWidth / 2 - (width * Math.cos(angle) - height * Math.sin(angle)) / 2,
    y: centreY - (width * Math.sin(angle) + height * Math.cos(angle)) / 2,
    width,
    height,
    rotate: degrees(-rotationDegrees),
  };
}

function drawSheet(page: PDFPage, sheet: Sheet): void {
  const placement = calculatePlacement(sheet);
  page.drawPage(sheet.caption);
  if (sheet.body instanceof PDFImage) page.drawImage(sheet.body, placement);
  else page.drawPage(sheet.body, placement);
  page.drawRectangle({ ...placement, borderWidth: 0.5, borderColor: rgb(0.6, 0.6, 0.6) });
}

async function embedAllPages(bundle: PDFDocument, pdfBytes: Uint8Array) {
  return bundle.embedPages((await PDFDocument.load(pdfBytes)).getPages());
}

async function embedAttachment(bundle: PDFDocument, attachment: Attachment, bytes: Uint8Array) {
  if (attachment.kind === 'photo') {
    return [{ body: await bundle.embedJpg(bytes), rotationDegrees: attachment.rotationDegrees }];
  }
  return (await embedAllPages(bundle, bytes)).map((body) => ({ body, rotationDegrees: 0 }));
}

/**
 * Returns `enclosures.setCount` identical sets of the letter and its attachments. Each attachment
 * is stored once and referenced by every set. `captionsPdf` has one page per attachment.
 */
export async function assembleBundle({
  letterPdf,
  captionsPdf,
  enclosures,
  readFile,
}: {
  letterPdf: Uint8Array;
  captionsPdf: Uint8Array;
  enclosures: Enclosures;
  readFile: (fileName: string) => Promise<Uint8Array>;
}): Promise<Uint8Array> {
  const bundle = await PDFDocument.create({ updateMetadata: false });
  const captions = await embedAllPages(bundle, captionsPdf);
  const sheets: Sheet[] = [];
  for (const [index, attachment] of enclosures.attachments.entries()) {
    const caption = captions[index];
    if (!caption) throw new RangeError(`captionsPdf has no page for attachment ${index}`);
    const parts = await embedAttachment(bundle, attachment, await readFile(attachment.fileName));
    sheets.push(...parts.map((part) => ({ ...part, caption })));
  }

  // A single `copyPages` call lets all copies of the letter share their fonts.
  const letter = await PDFDocument.load(letterPdf);
  const pageIndices = Array.from({ length: enclosures.setCount }, () => letter.getPageIndices());
  const letterPages = await bundle.copyPages(letter, pageIndices.flat());
  while (letterPages.length > 0) {
    for (const page of letterPages.splice(0, letter.getPageCount())) bundle.addPage(page);
    for (const sheet of sheets) drawSheet(bundle.addPage(PageSizes.A4), sheet);
  }
  // Without object streams, readers that scan for page objects count them correctly.
  return bundle.save({ useObjectStreams: false });
}
