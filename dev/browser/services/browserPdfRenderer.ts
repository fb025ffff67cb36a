import type { PdfRenderer } from '../../../src/services/documents/PdfRenderer';

/** A page cannot print itself to bytes, so the dev server's Chromium renders the HTML. */
export function createBrowserPdfRenderer(devServerUrl: string): PdfRenderer {
  return {
    async renderPdf(html) {
      const response = await fetch(`${devServerUrl}/pdf`, { method: 'POST', body: html });
      if (!response.ok) throw new Error(`POST /pdf answered with status=${response.status}`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
