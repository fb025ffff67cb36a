import type { Photo, PhotoGroup } from '../case/conciliationSchema';

export const maxPhotoCounts: Record<PhotoGroup, number> = {
  lease: 10,
  rentNotice: 2,
  ownRequest: 2,
  answer: 4,
};

/** All 18 photos at this size leave 800 KB of the partner's 8 MB for the letters. */
export const MAX_PHOTO_BYTE_COUNT = 400_000;

export type PhotoSize = 'page' | 'thumbnail';

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `photo-${photoId}-${size}.jpg`;
}

export function getGroupPhotos(photos: readonly Photo[], group: PhotoGroup): Photo[] {
  return photos.filter((photo) => photo.group === group);
}

export function countFreePages(photos: readonly Photo[], group: PhotoGroup): number {
  return maxPhotoCounts[group] - getGroupPhotos(photos, group).length;
}

/** Throws if the photo's group is full. */
export function appendPhoto(photos: readonly Photo[], photo: Photo): Photo[] {
  if (countFreePages(photos, photo.group) <= 0) {
    throw new RangeError(`group ${photo.group} already has ${maxPhotoCounts[photo.group]} photos`);
  }
  return [...photos, photo];
}

/** Turns the photo with `photoId` a quarter clockwise. */
export function rotatePhoto(photos: readonly Photo[], photoId: string): Photo[] {
  return photos.map((photo) =>
    photo.id === photoId
      ? { ...photo, rotationDegrees: (photo.rotationDegrees + 90) % 360 }
      : photo,
  );
}

/** Swaps the photo with `photoId` and its neighbour in the same group, if it has one. */
export function movePhoto(photos: readonly Photo[], photoId: string, offset: -1 | 1): Photo[] {
  const moved = photos.find(({ id }) => id === photoId);
  if (!moved) return [...photos];
  const groupPhotos = getGroupPhotos(photos, moved.group);
  const neighbour = groupPhotos[groupPhotos.indexOf(moved) + offset] ?? moved;
  return photos.map((photo) => {
    if (photo === moved) return neighbour;
    return photo === neighbour ? moved : photo;
  });
}
