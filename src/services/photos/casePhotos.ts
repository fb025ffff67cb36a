import type { PhotoGroup } from '../../utils/case/conciliationSchema';
import { changePhotos } from '../../utils/conciliation/changeConciliation';
import {
  appendPhoto,
  getPhotoFileName,
  MAX_PHOTO_BYTE_COUNT,
} from '../../utils/conciliation/photos';
import type { AppServices } from '../createAppServices';
import type { PhotoSource, PickedPhoto } from './PhotoSource';

/**
 * Tried in order until the page is small enough. Quality gives way before size, because small
 * print needs pixels: 2000 on the long edge of an A4 page are about 170 dpi.
 */
const pageEncodings = [
  { maxEdgePixels: 2000, quality: 0.6 },
  { maxEdgePixels: 2000, quality: 0.4 },
  { maxEdgePixels: 1750, quality: 0.3 },
  { maxEdgePixels: 1400, quality: 0.25 },
  { maxEdgePixels: 1000, quality: 0.2 },
];
const thumbnailEncoding = { maxEdgePixels: 360, quality: 0.6 };

async function encodePage(photoSource: PhotoSource, photo: PickedPhoto): Promise<Uint8Array> {
  for (const encoding of pageEncodings) {
    const { jpegBytes } = await photoSource.encodePhoto(photo, encoding);
    if (jpegBytes.length <= MAX_PHOTO_BYTE_COUNT) return jpegBytes;
  }
  throw new RangeError(`No encoding of the photo is under ${MAX_PHOTO_BYTE_COUNT} bytes`);
}

async function deletePhotoFiles({ caseFiles }: AppServices, caseId: string, photoId: string) {
  await caseFiles.deleteFile(caseId, getPhotoFileName(photoId, 'page'));
  await caseFiles.deleteFile(caseId, getPhotoFileName(photoId, 'thumbnail'));
}

/** Stores `picked` as the last page of `group`. Leaves no file behind if it rejects. */
export async function addPhoto(
  services: AppServices,
  caseId: string,
  group: PhotoGroup,
  picked: PickedPhoto,
): Promise<void> {
  const { photoSource, caseFiles, caseStore, cryptography } = services;
  const photo = { id: cryptography.createUuid(), group, rotationDegrees: 0 };
  try {
    const pageBytes = await encodePage(photoSource, picked);
    const { jpegBytes } = await photoSource.encodePhoto(picked, thumbnailEncoding);
    await caseFiles.writeFile(caseId, getPhotoFileName(photo.id, 'page'), pageBytes);
    await caseFiles.writeFile(caseId, getPhotoFileName(photo.id, 'thumbnail'), jpegBytes);
    const updatedCase = await caseStore.updateCase(caseId, (rentCase) =>
      changePhotos(rentCase, (photos) => appendPhoto(photos, photo)),
    );
    if (!updatedCase) throw new Error(`Case ${caseId} was deleted while adding a photo`);
  } catch (error) {
    await deletePhotoFiles(services, caseId, photo.id);
    throw error;
  } finally {
    await photoSource.releasePhoto(picked);
  }
}

/** The record goes first, so that it never names a deleted file. */
export async function removePhoto(
  services: AppServices,
  caseId: string,
  photoId: string,
): Promise<void> {
  await services.caseStore.updateCase(caseId, (rentCase) =>
    changePhotos(rentCase, (photos) => photos.filter(({ id }) => id !== photoId)),
  );
  await deletePhotoFiles(services, caseId, photoId);
}
