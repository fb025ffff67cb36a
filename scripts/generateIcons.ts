import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../dev/chromium/launchOptions';

const NAVY = '#141F52';
const MINT = '#A8F0CF';
/** The logo is drawn in a square of this size. */
const LOGO_SIZE = 30;

function drawStair(color: string): string {
  return `<path d="M7 9h5.5v6H18v6h5" fill="none" stroke="${color}" stroke-width="3"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawSquare(radius: number): string {
  return `<rect width="${LOGO_SIZE}" height="${LOGO_SIZE}" rx="${radius}" fill="${NAVY}"/>`;
}

/** `viewSize` is the edge of the visible area in logo units, centred on the logo. */
const icons = [
  // iOS rounds the corners itself.
  { fileName: 'icon.png', pixels: 1024, viewSize: 30, shapes: drawSquare(0) + drawStair(MINT) },
  // Android's launcher mask shows the central two thirds.
  { fileName: 'adaptive-icon.png', pixels: 1024, viewSize: 48, shapes: drawStair(MINT) },
  // Android uses only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', pixels: 96, viewSize: 22, shapes: drawStair('#FFFFFF') },
  {
    fileName: 'splash-icon.png',
    pixels: 1024,
    viewSize: 30,
    shapes: drawSquare(9) + drawStair(MINT),
  },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const { fileName, pixels, viewSize, shapes } of icons) {
      const origin = (LOGO_SIZE - viewSize) / 2;
      const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
      await page.setContent(
        `<svg viewBox="${origin} ${origin} ${viewSize} ${viewSize}" style="position: fixed; inset: 0">${shapes}</svg>`,
      );
      await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
