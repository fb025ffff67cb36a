import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MAX_BYTE_COUNT = 8_000_000;
const MAX_PAGE_COUNT = 120;
const MM_PER_POINT = 25.4 / 72;
const A4_TOLERANCE_MM = 1;

/** Millimetres from the top-left corner of the page. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}
type TextBox = Box & { text: string };

const addressAreas = {
  left: { x: 22, y: 60, width: 85.5, height: 25.5 },
  right: { x: 118, y: 60, width: 85.5, height: 25.5 },
};
const postageAreas = {
  left: { x: 20, y: 40, width: 89.5, height: 47.5 },
  right: { x: 116, y: 40, width: 89.5, height: 47.5 },
};
const printableArea = { x: 5, y: 5, width: 200, height: 287 };
const reservedCorner = { x: 0, y: 282, width: 15, height: 15 };

export type AddressPosition = keyof typeof addressAreas;

export interface Inspection {
  status: 'valid' | 'action_required' | 'invalid';
  issue: string | null;
  pageCount: number | null;
  address: string | null;
}

function isInside(box: Box, area: Box): boolean {
  const fitsHorizontally = box.x >= area.x && box.x + box.width <= area.x + area.width;
  return fitsHorizontally && box.y >= area.y && box.y + box.height <= area.y + area.height;
}

function isOverlapping(box: Box, area: Box): boolean {
  const overlapsHorizontally = box.x < area.x + area.width && area.x < box.x + box.width;
  return overlapsHorizontally && box.y < area.y + area.height && area.y < box.y + box.height;
}

async function readPage(page: PDFPageProxy) {
  const { width, height } = page.getViewport({ scale: MM_PER_POINT });
  const { items } = await page.getTextContent();
  const textBoxes = items.flatMap((item): TextBox[] => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [x = 0, baselineY = 0] = (item.transform as number[]).slice(4);
    // Capital letters reach about three quarters of the font size above the baseline.
    const capHeight = item.height * 0.75 * MM_PER_POINT;
    const y = height - baselineY * MM_PER_POINT - capHeight;
    const box = { x: x * MM_PER_POINT, y, width: item.width * MM_PER_POINT, height: capHeight };
    return [{ ...box, text: item.str }];
  });
  const isA4 = Math.max(Math.abs(width - 210), Math.abs(height - 297)) <= A4_TOLERANCE_MM;
  return { isA4, textBoxes };
}

function joinLines(textBoxes: TextBox[]): string {
  let address = '';
  textBoxes.forEach((box, index) => {
    const previous = textBoxes[index - 1];
    if (previous && Math.abs(box.y - previous.y) > 1.5) address += '\n';
    else if (previous && box.x - previous.x - previous.width > 0.5) address += ' ';
    address += box.text;
  });
  return address;
}

async function readPages(pdf: Buffer) {
  const document = await getDocument({ data: new Uint8Array(pdf), verbosity: 0 }).promise;
  const pageNumbers = Array.from({ length: document.numPages }, (_, index) => index + 1);
  const pages = await Promise.all(pageNumbers.map((n) => document.getPage(n).then(readPage)));
  await document.destroy();
  return pages;
}

/** Applies Pingen's size and layout rules to the text of a PDF. Images are not located. */
export async function inspectPdf(pdf: Buffer, position: AddressPosition): Promise<Inspection> {
  const invalid = { status: 'invalid', pageCount: null, address: null } as const;
  if (pdf.length > MAX_BYTE_COUNT) return { ...invalid, issue: 'file_size_over_limit' };
  const pages = await readPages(pdf).catch(() => []);
  const [firstPage] = pages;
  if (!firstPage) return { ...invalid, issue: 'file_not_readable' };
  if (pages.length > MAX_PAGE_COUNT) return { ...invalid, issue: 'file_too_many_pages' };
  if (pages.some(({ isA4 }) => !isA4)) return { ...invalid, issue: 'file_not_a4_portrait' };

  const postageBoxes = firstPage.textBoxes.filter((box) =>
    isOverlapping(box, postageAreas[position]),
  );
  const addressBoxes = postageBoxes.filter((box) => isInside(box, addressAreas[position]));
  const address = joinLines(addressBoxes);
  const hasBorderText = pages
    .flatMap(({ textBoxes }) => textBoxes)
    .some((box) => !isInside(box, printableArea) || isOverlapping(box, reservedCorner));

  const refused = { status: 'action_required', pageCount: pages.length, address } as const;
  if (postageBoxes.length > addressBoxes.length)
    return { ...refused, issue: 'protected_stamp_area' };
  if (!/\n\d{4} \S[^\n]*$/.test(address)) return { ...refused, issue: 'address_empty' };
  if (hasBorderText) return { ...refused, issue: 'protected_border_area' };
  return { status: 'valid', issue: null, pageCount: pages.length, address };
}
