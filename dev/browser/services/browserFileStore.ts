import type { FileStore } from '../../../src/services/storage/FileStore';

function splitPath(path: string): { directoryNames: string[]; name: string } {
  const directoryNames = path.split('/').filter(Boolean);
  return { name: directoryNames.pop() ?? '', directoryNames };
}

async function openDirectory(names: string[], options?: FileSystemGetDirectoryOptions) {
  let directory = await navigator.storage.getDirectory();
  for (const name of names) directory = await directory.getDirectoryHandle(name, options);
  return directory;
}

function ignoreNotFound(error: unknown): undefined {
  if (!(error instanceof DOMException && error.name === 'NotFoundError')) throw error;
}

/** Files live in the origin private file system. Temporary files are blob URLs. */
export function createBrowserFileStore(): FileStore {
  const temporaryUris = new Set<string>();

  async function deleteTemporaryFile(uri: string) {
    URL.revokeObjectURL(uri);
    temporaryUris.delete(uri);
  }

  return {
    async writeFile(path, bytes) {
      const { directoryNames, name } = splitPath(path);
      const directory = await openDirectory(directoryNames, { create: true });
      const file = await directory.getFileHandle(name, { create: true });
      const stream = await file.createWritable();
      await stream.write(new Uint8Array(bytes));
      await stream.close();
    },
    async readFile(path) {
      const { directoryNames, name } = splitPath(path);
      const directory = await openDirectory(directoryNames);
      const file = await (await directory.getFileHandle(name)).getFile();
      return new Uint8Array(await file.arrayBuffer());
    },
    async listDirectory(path) {
      const directory = await openDirectory(path.split('/').filter(Boolean)).catch(ignoreNotFound);
      return directory ? Array.fromAsync(directory.keys()) : [];
    },
    async deletePath(path) {
      const { directoryNames, name } = splitPath(path);
      const directory = await openDirectory(directoryNames).catch(ignoreNotFound);
      await directory?.removeEntry(name, { recursive: true }).catch(ignoreNotFound);
    },
    async writeTemporaryFile(fileName, bytes, mimeType) {
      const file = new File([new Uint8Array(bytes)], fileName, { type: mimeType });
      const uri = URL.createObjectURL(file);
      temporaryUris.add(uri);
      return uri;
    },
    deleteTemporaryFile,
    async deleteTemporaryFiles() {
      await Promise.all([...temporaryUris].map(deleteTemporaryFile));
    },
  };
}
