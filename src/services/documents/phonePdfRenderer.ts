import { printToFileAsync } from 'expo-print';
import { consumeCacheFile } from '../storage/phone/consumeCacheFile';
import type { PdfRenderer } from './PdfRenderer';

/** In points. The default is US Letter, and Android accepts only integers. */
const a4PageSize = { width: 595, height: 842 };

export const phonePdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    // Without `textZoom`, Android applies the system font scale to the letter.
    const { uri } = await printToFileAsync({ html, ...a4PageSize, textZoom: 100 });
    return consumeCacheFile(uri);
  },
};
