import { Directory, File, Paths } from 'expo-file-system';
import { phoneFileStore } from './phoneFileStore';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const firstBytes = Uint8Array.of(1, 2, 3);
const secondBytes = Uint8Array.of(4, 5);

function listFiles(directory) {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test('writeFile creates the parent directories and replaces an earlier file', async () => {
  await phoneFileStore.writeFile('cases/a/letter.pdf', firstBytes);
  await phoneFileStore.writeFile('cases/a/letter.pdf', secondBytes);

  expect(await phoneFileStore.readFile('cases/a/letter.pdf')).toEqual(secondBytes);
  expect(await phoneFileStore.listDirectory('cases/a')).toEqual(['letter.pdf']);
  expect(listFiles(Paths.cache)).toEqual([]);
});

test('a write that fills the disk rejects, keeps the earlier file and leaves no partial file', async () => {
  await phoneFileStore.writeFile('cases/a/letter.pdf', firstBytes);
  jest.spyOn(File.prototype, 'write').mockImplementation(function () {
    this.create({ overwrite: true });
    throw new Error('ENOSPC');
  });

  await expect(phoneFileStore.writeFile('cases/a/letter.pdf', secondBytes)).rejects.toThrow(
    'ENOSPC',
  );

  expect(await phoneFileStore.readFile('cases/a/letter.pdf')).toEqual(firstBytes);
  expect(listFiles(Paths.cache)).toEqual([]);
});

test('readFile rejects for a missing file', async () => {
  await expect(phoneFileStore.readFile('missing.pdf')).rejects.toThrow();
});

test('listDirectory returns no names for a missing directory', async () => {
  expect(await phoneFileStore.listDirectory('missing')).toEqual([]);
});

test('deletePath deletes a file or a directory tree and accepts a missing path', async () => {
  await phoneFileStore.writeFile('cases/a/letter.pdf', firstBytes);
  await phoneFileStore.writeFile('cases/b/letter.pdf', firstBytes);
  await phoneFileStore.writeFile('cases/b/photo.jpg', firstBytes);

  await phoneFileStore.deletePath('cases/a');
  await phoneFileStore.deletePath('cases/b/letter.pdf');
  await phoneFileStore.deletePath('cases/missing');

  expect(await phoneFileStore.listDirectory('cases')).toEqual(['b']);
  expect(await phoneFileStore.listDirectory('cases/b')).toEqual(['photo.jpg']);
});

test('temporary files of the same name have different URIs that end in that name', async () => {
  const firstUri = await phoneFileStore.writeTemporaryFile('Brief.pdf', firstBytes);
  const secondUri = await phoneFileStore.writeTemporaryFile('Brief.pdf', secondBytes);

  await phoneFileStore.deleteTemporaryFile(firstUri);

  expect(secondUri).toMatch(/\/Brief\.pdf$/);
  expect(listFiles(Paths.cache).map(({ uri }) => uri)).toEqual([secondUri]);
});

test('deleteTemporaryFiles also deletes the output of the native modules, but not the fonts', async () => {
  await phoneFileStore.writeTemporaryFile('Brief.pdf', firstBytes);
  for (const directoryName of ['Print', 'ImagePicker', 'ImageManipulator']) {
    new Directory(Paths.cache, directoryName).create();
    new File(Paths.cache, directoryName, 'output').write(firstBytes);
  }
  new File(Paths.cache, 'ExponentAsset-inter.ttf').write(firstBytes);

  await phoneFileStore.deleteTemporaryFiles();

  expect(listFiles(Paths.cache).map(({ name }) => name)).toEqual(['ExponentAsset-inter.ttf']);
});
