import { act, screen, within } from '@testing-library/react-native';
import { createFilingCase } from '../../fixtures/conciliationFixtures';
import { flushEffects } from '../support/renderApp';
import {
  addLibraryPhotos,
  createJpeg,
  createPickedPhotos,
  getButton,
  openFiling,
  pressButton,
  pressGroupButton,
  readConciliation,
} from './filingSteps';

function openPhotos() {
  return openFiling(createFilingCase(), { routeName: 'ConciliationPhotos' });
}

function listPhotoPaths(platform) {
  return [...platform.fileStore.files.keys()].filter((path) => path.endsWith('.jpg'));
}

test('a photo from the camera becomes a page, and its original is deleted', async () => {
  const platform = await openPhotos();
  const [photo] = createPickedPhotos(1);
  platform.photoSource.takePhoto.mockResolvedValue({ kind: 'taken', photo });
  await pressGroupButton('answer', 'Camera');
  expect(
    await screen.findByRole('button', { name: 'Your landlord’s answer, page 1' }),
  ).toBeOnTheScreen();
  expect(platform.photoSource.releasePhoto).toHaveBeenCalledWith(photo);
});

test('a denied camera offers the library and the settings', async () => {
  const platform = await openPhotos();
  platform.photoSource.takePhoto.mockResolvedValue({ kind: 'permissionDenied' });
  await pressGroupButton('lease', 'Camera');
  expect(screen.getByText(/Choose photos from your library/)).toBeOnTheScreen();
  await pressButton('Open Settings');
  expect(platform.device.openSystemSettings).toHaveBeenCalled();

  await addLibraryPhotos(platform, 'lease', 1);
  expect(getButton('Lease, page 1')).toBeOnTheScreen();
});

test('photos are processed one at a time, with progress', async () => {
  const platform = await openPhotos();
  let finishEncoding;
  platform.photoSource.encodePhoto.mockImplementationOnce(
    () => new Promise((resolve) => (finishEncoding = resolve)),
  );
  platform.photoSource.pickPhotos.mockResolvedValue(createPickedPhotos(3));
  await pressGroupButton('lease', 'Library');
  expect(screen.getByText('Preparing photo 1 of 3')).toBeOnTheScreen();
  expect(platform.photoSource.encodePhoto).toHaveBeenCalledTimes(1);

  await act(async () => finishEncoding(createJpeg()));
  expect(await screen.findByRole('button', { name: 'Lease, page 3' })).toBeOnTheScreen();
  await flushEffects();
});

test('the lease takes ten pages and no more', async () => {
  const platform = await openPhotos();
  await addLibraryPhotos(platform, 'lease', 3);
  await addLibraryPhotos(platform, 'lease', 7);
  expect(platform.photoSource.pickPhotos.mock.calls).toEqual([[10], [7]]);
  expect(
    within(screen.getByTestId('photoGroup-lease')).queryByRole('button', { name: 'Library' }),
  ).toBeNull();
});

test('a page over 400 KB is encoded again at a lower quality and the same size', async () => {
  const platform = await openPhotos();
  platform.photoSource.encodePhoto.mockResolvedValueOnce(createJpeg(400_001));
  await addLibraryPhotos(platform, 'lease', 1);
  const [first, second] = platform.photoSource.encodePhoto.mock.calls.map(([, options]) => options);
  expect(second.quality).toBeLessThan(first.quality);
  expect(second.maxEdgePixels).toBe(first.maxEdgePixels);
  expect(
    listPhotoPaths(platform).map((path) => platform.fileStore.files.get(path).length < 400_000),
  ).toEqual([true, true]);
});

test('an unreadable photo is reported, and the others are kept', async () => {
  const platform = await openPhotos();
  platform.photoSource.encodePhoto.mockRejectedValueOnce(new Error('Unsupported image format'));
  await addLibraryPhotos(platform, 'lease', 3);
  expect(screen.getByText(/1 photo could not be added/)).toBeOnTheScreen();
  expect((await readConciliation(platform)).photos).toHaveLength(2);
  expect(platform.photoSource.releasePhoto).toHaveBeenCalledTimes(3);
});

test('a failed save leaves no photo file behind', async () => {
  const platform = await openPhotos();
  platform.keyValueStore.isDiskFull = true;
  await addLibraryPhotos(platform, 'lease', 2);
  expect(screen.getByText(/2 photos could not be added/)).toBeOnTheScreen();
  expect(listPhotoPaths(platform)).toEqual([]);
});

test('a page can be rotated and moved', async () => {
  const platform = await openPhotos();
  await addLibraryPhotos(platform, 'lease', 2);
  const [firstPage, secondPage] = (await readConciliation(platform)).photos;
  await pressButton('Lease, page 2');
  await pressButton('Rotate');
  await pressButton('Earlier');
  expect(getButton('Earlier')).toBeDisabled();
  expect((await readConciliation(platform)).photos).toEqual([
    { ...secondPage, rotationDegrees: 90 },
    firstPage,
  ]);
});

test('removing a page deletes its files', async () => {
  const platform = await openPhotos();
  await addLibraryPhotos(platform, 'lease', 1);
  await pressButton('Lease, page 1');
  await pressButton('Remove');
  expect(screen.getByText('1 to 10 pages')).toBeOnTheScreen();
  expect(listPhotoPaths(platform)).toEqual([]);
});
