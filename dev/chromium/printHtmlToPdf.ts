import type { Browser } from '@playwright/test';

/** Renders `html` to A4 pages as `expo-print` does on a phone. It runs no script and loads no URL. */
export async function printHtmlToPdf(browser: Browser, html: string): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', preferCSSPageSize: true, printBackground: true });
  } finally {
    await page.close();
  }
}
