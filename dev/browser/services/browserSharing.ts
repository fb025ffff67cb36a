import type { Sharing } from '../../../src/services/documents/Sharing';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Downloads a copy, because the caller may delete `uri` before the browser has read it. */
async function downloadFile(uri: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await (await fetch(uri)).blob());
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MS);
}

export const browserSharing: Sharing = {
  shareFile: ({ uri, fileName }) => downloadFile(uri, fileName),
  printPdf: (uri) => downloadFile(uri, 'print.pdf'),
};
