import { createPhotos } from '../../../test/fixtures/conciliationFixtures';
import { appendPhoto, getGroupPhotos, movePhoto, rotatePhoto } from './photos';

const [firstPage, secondPage] = createPhotos('lease', 2);
const photos = [firstPage, ...createPhotos('answer', 1), secondPage];

test('movePhoto swaps neighbours within a group', () => {
  expect(getGroupPhotos(movePhoto(photos, secondPage.id, -1), 'lease')).toEqual([
    secondPage,
    firstPage,
  ]);
});

test('movePhoto leaves the first and the last page in place', () => {
  expect(movePhoto(photos, firstPage.id, -1)).toEqual(photos);
  expect(movePhoto(photos, secondPage.id, 1)).toEqual(photos);
});

test('rotatePhoto wraps around after a full turn', () => {
  const turned = [{ ...firstPage, rotationDegrees: 270 }, secondPage];
  expect(rotatePhoto(turned, firstPage.id)).toEqual([firstPage, secondPage]);
});

test('appendPhoto rejects an eleventh lease page', () => {
  expect(appendPhoto(createPhotos('lease', 9), firstPage)).toHaveLength(10);
  expect(() => appendPhoto(createPhotos('lease', 10), firstPage)).toThrow(RangeError);
});
