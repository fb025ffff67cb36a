import path from 'node:path';

export const pdfJsDirectory = path.dirname(require.resolve('pdfjs-dist/build/pdf.min.mjs'));
