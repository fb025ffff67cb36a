import type * as PdfJs from 'pdfjs-dist';
import { devServerUrl } from '../stackAddress';

// pdf.js uses `import.meta` and a module worker, so the dev server delivers it unbundled.
async function loadPdfJs(): Promise<typeof PdfJs> {
  const moduleUrl = `${devServerUrl}/pdfjs/pdf.min.mjs`;
  const pdfJs = (await import(/* @metro-ignore */ moduleUrl)) as typeof PdfJs;
  pdfJs.GlobalWorkerOptions.workerSrc = `${devServerUrl}/pdfjs/pdf.worker.min.mjs`;
  return pdfJs;
}

async function renderPage(
  page: PdfJs.PDFPageProxy,
  widthPixels: number,
): Promise<HTMLCanvasElement> {
  const scale = widthPixels / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.width = '100%';
  const canvasContext = canvas.getContext('2d');
  if (!canvasContext) throw new Error(`No 2d context for pageNumber=${page.pageNumber}`);
  await page.render({ canvasContext, viewport }).promise;
  return canvas;
}

/** Yields one canvas per page of the PDF at `uri`, up to `maxPageCount`. */
export async function* renderPdfPages(uri: string, maxPageCount: number, widthPixels: number) {
  const [pdfJs, data] = await Promise.all([
    loadPdfJs(),
    fetch(uri).then((response) => response.arrayBuffer()),
  ]);
  const pdf = await pdfJs.getDocument({ data, isEvalSupported: false }).promise;
  try {
    for (let pageNumber = 1; pageNumber <= Math.min(pdf.numPages, maxPageCount); pageNumber++) {
      yield await renderPage(await pdf.getPage(pageNumber), widthPixels);
    }
  } finally {
    await pdf.destroy();
  }
}
