import { execFileSync } from 'node:child_process';

/** Millimetres from the top left corner of a page. */
export interface Area {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// From Pingen's layout requirements for a left window.
export const addressArea: Area = { left: 22, top: 60, right: 107.5, bottom: 85.5 };
const postageArea: Area = { left: 20, top: 40, right: 109.5, bottom: 87.5 };
const printableArea: Area = { left: 5, top: 5, right: 205, bottom: 292 };
const cornerArea: Area = { left: 0, top: 282, right: 15, bottom: 297 };

const MILLIMETRES_PER_POINT = 25.4 / 72;
const PIXELS_PER_MILLIMETRE = 2;

function runPoppler(command: string, commandArguments: string[], pdf: Uint8Array) {
  return execFileSync(command, commandArguments, { input: pdf, maxBuffer: 64_000_000 });
}

/** Poppler returns no-break spaces as they are, and the order of accents varies by font. */
export function normalizeText(text: string) {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the text of each page, in the order in which it was drawn. */
export function readPageTexts(pdf: Uint8Array) {
  const text = runPoppler('pdftotext', ['-raw', '-', '-'], pdf).toString();
  return text.split('\f').slice(0, -1).map(normalizeText);
}

/** Returns the words on page 1 whose boxes lie wholly inside `area`. */
export function readTextInArea(pdf: Uint8Array, area: Area) {
  const rows = runPoppler('pdftotext', ['-tsv', '-l', '1', '-', '-'], pdf).toString().split('\n');
  const words = rows.map((row) => row.split('\t')).filter(([level]) => level === '5');
  const containedWords = words.filter((columns) => {
    const [left, top, width, height] = columns
      .slice(6, 10)
      .map((points) => Number(points) * MILLIMETRES_PER_POINT);
    return contains(area, left, top) && contains(area, left + width, top + height);
  });
  return normalizeText(containedWords.map((columns) => columns[11]).join(' '));
}

function contains(area: Area, x: number, y: number) {
  return x >= area.left && x <= area.right && y >= area.top && y <= area.bottom;
}

/** Returns the position in millimetres, and the grey level, of each pixel that is not white. */
export function listInkPoints(pdf: Uint8Array, pageNumber: number) {
  const page = String(pageNumber);
  const resolution = String(PIXELS_PER_MILLIMETRE * 25.4);
  const image = runPoppler(
    'pdftoppm',
    ['-gray', '-r', resolution, '-f', page, '-l', page, '-'],
    pdf,
  );
  const [width, height] = image.subarray(3, 20).toString().split(/\s/).map(Number);
  const points = [];
  for (const [index, greyLevel] of image.subarray(-width * height).entries()) {
    const x = ((index % width) + 0.5) / PIXELS_PER_MILLIMETRE;
    const y = (Math.floor(index / width) + 0.5) / PIXELS_PER_MILLIMETRE;
    if (greyLevel < 240) points.push({ x, y, greyLevel });
  }
  return points;
}

/** Returns the first point on a page at which something is printed where Pingen forbids it. */
export function findRestrictedInk(pdf: Uint8Array, pageNumber: number) {
  return listInkPoints(pdf, pageNumber).find(({ x, y }) => {
    const isPostage =
      pageNumber === 1 && contains(postageArea, x, y) && !contains(addressArea, x, y);
    return isPostage || contains(cornerArea, x, y) || !contains(printableArea, x, y);
  });
}

export function listUnembeddedFonts(pdf: Uint8Array) {
  const rows = runPoppler('pdffonts', ['-'], pdf).toString().trim().split('\n').slice(2);
  return rows.filter((row) => row.split(/\s+/).at(-5) !== 'yes');
}

/** Returns the object number of each image drawn, page by page. */
export function listImageObjectIds(pdf: Uint8Array) {
  const rows = runPoppler('pdfimages', ['-list', '-'], pdf).toString().trim().split('\n').slice(2);
  return rows.map((row) => row.trim().split(/\s+/)[10]);
}

export function readPageSize(pdf: Uint8Array) {
  const size = /Page size:\s+([\d.]+) x ([\d.]+)/.exec(
    runPoppler('pdfinfo', ['-'], pdf).toString(),
  );
  return size?.slice(1).map((points) => Math.round(Number(points) * MILLIMETRES_PER_POINT));
}
