import type { Vault } from './createVault';
import type { FileStore } from './FileStore';

const CASES_DIRECTORY = 'cases';

/** The encrypted PDFs and photos of each case. */
export interface CaseFiles {
  writeFile(caseId: string, fileName: string, bytes: Uint8Array): Promise<void>;
  /** Rejects if the file is missing or was altered. */
  readFile(caseId: string, fileName: string): Promise<Uint8Array>;
  deleteFile(caseId: string, fileName: string): Promise<void>;
  deleteCaseFiles(caseId: string): Promise<void>;
  /** Returns the id of every case that has a directory. */
  listCaseIds(): Promise<string[]>;
  deleteAllFiles(): Promise<void>;
}

export function createCaseFiles(fileStore: FileStore, vault: Vault): CaseFiles {
  const getPath = (...segments: string[]) => [CASES_DIRECTORY, ...segments].join('/');
  return {
    async writeFile(caseId, fileName, bytes) {
      const cipher = await vault.getCipher();
      await fileStore.writeFile(getPath(caseId, fileName), await cipher.encryptBytes(bytes));
    },
    async readFile(caseId, fileName) {
      const cipher = await vault.getCipher();
      return cipher.decryptBytes(await fileStore.readFile(getPath(caseId, fileName)));
    },
    deleteFile: (caseId, fileName) => fileStore.deletePath(getPath(caseId, fileName)),
    deleteCaseFiles: (caseId) => fileStore.deletePath(getPath(caseId)),
    listCaseIds: () => fileStore.listDirectory(getPath()),
    deleteAllFiles: () => fileStore.deletePath(getPath()),
  };
}
