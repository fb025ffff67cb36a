/** Both methods take a URI from `FileStore.writeTemporaryFile`. A dismissed dialog is no error. */
export interface Sharing {
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
  printPdf(uri: string): Promise<void>;
}
