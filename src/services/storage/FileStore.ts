/** Paths are relative to the app's private directory, whose location changes on iOS updates. */
export interface FileStore {
  /** Creates missing parent directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if the file does not exist. */
  readFile(path: string): Promise<Uint8Array>;
  /** Returns the entry names in the directory at `path`, or none if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing path is no error. */
  deletePath(path: string): Promise<void>;
  /** Writes a plaintext copy for a viewer or the share sheet and returns its unique URI. */
  writeTemporaryFile(fileName: string, bytes: Uint8Array, mimeType: string): Promise<string>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Also deletes what the print, picker and image modules left in the cache. */
  deleteTemporaryFiles(): Promise<void>;
}
