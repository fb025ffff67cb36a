import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from '../FileStore';

const TEMPORARY_DIRECTORY_NAME = 'Temporary';
/** Where expo-print, expo-image-picker and expo-image-manipulator write their output. */
const moduleDirectoryNames = ['Print', 'ImagePicker', 'ImageManipulator'];

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function writeWithParents(file: File, bytes: Uint8Array): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  try {
    file.write(bytes);
  } catch (error) {
    deleteIfExists(file);
    throw error;
  }
}

export const phoneFileStore: FileStore = {
  async writeFile(path, bytes) {
    // A full disk fails the write of the staging file and leaves an earlier file at `path` intact.
    const stagingFile = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
    writeWithParents(stagingFile, bytes);
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    stagingFile.moveSync(file, { overwrite: true });
  },

  readFile: async (path) => new File(Paths.document, path).bytes(),

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  async deletePath(path) {
    // `exists` is false for an entry of the other type.
    deleteIfExists(new Directory(Paths.document, path));
    deleteIfExists(new File(Paths.document, path));
  },

  async writeTemporaryFile(fileName, bytes) {
    // The share sheet shows the file's own name, so the directory makes the URI unique.
    const file = new File(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID(), fileName);
    writeWithParents(file, bytes);
    return file.uri;
  },

  deleteTemporaryFile: async (uri) => deleteIfExists(new File(uri)),

  async deleteTemporaryFiles() {
    for (const directoryName of [TEMPORARY_DIRECTORY_NAME, ...moduleDirectoryNames]) {
      deleteIfExists(new Directory(Paths.cache, directoryName));
    }
  },
};
