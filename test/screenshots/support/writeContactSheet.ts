import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

const COLUMN_COUNT = 5;

async function renderFigure(imagePath: string): Promise<string> {
  const base64 = await readFile(imagePath, 'base64');
  return `<figure style="margin: 0">
    <figcaption style="height: 24px">${path.basename(imagePath, '.png')}</figcaption>
    <img srcset="data:image/png;base64,${base64} 2x" style="display: block; outline: 1px solid #888">
  </figure>`;
}

/** Writes the images at `imagePaths` as one captioned grid. Their names must be plain text. */
export async function writeContactSheet(page: Page, imagePaths: string[], sheetPath: string) {
  const figures = await Promise.all(imagePaths.map(renderFigure));
  const columns = `repeat(${Math.min(COLUMN_COUNT, figures.length)}, min-content)`;
  await page.setContent(`<body style="display: grid; grid-template-columns: ${columns}; gap: 12px;
    width: max-content; margin: 0; padding: 12px; background: #ccc; font: 15px sans-serif">
    ${figures.join('')}
  </body>`);
  await page.screenshot({ path: sheetPath, fullPage: true });
}
