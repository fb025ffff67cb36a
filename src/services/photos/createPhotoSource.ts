import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { hasErrorCode } from '../../utils/hasErrorCode';
import type { PhotoSource, PickedPhoto } from './PhotoSource';
import { saveUprightJpeg } from './saveUprightJpeg';

/** Access to the files that the picker and the image manipulator write. */
interface CacheFiles {
  /** Reads the file at `uri` and deletes it. */
  consumeFile(uri: string): Promise<Uint8Array>;
  deleteFile(uri: string): Promise<void>;
}

function toPickedPhotos({ assets }: ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));
}

export function createPhotoSource(cacheFiles: CacheFiles): PhotoSource {
  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return { kind: 'permissionDenied' };
      try {
        const [photo] = toPickedPhotos(await launchCameraAsync({ mediaTypes: 'images' }));
        return photo ? { kind: 'taken', photo } : { kind: 'cancelled' };
      } catch (error) {
        // Up to Android 9, launching the camera also asks for the storage permission.
        if (!hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) throw error;
        return { kind: 'permissionDenied' };
      }
    },

    async pickPhotos(maxCount) {
      // The system photo picker needs no permission.
      const result = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
      // Android's fallback picker ignores `selectionLimit`.
      const photos = toPickedPhotos(result);
      await Promise.all(photos.slice(maxCount).map(({ uri }) => cacheFiles.deleteFile(uri)));
      return photos.slice(0, maxCount);
    },

    async encodePhoto(photo, options) {
      const { uri, width, height } = await saveUprightJpeg(photo.uri, options);
      return { jpegBytes: await cacheFiles.consumeFile(uri), width, height };
    },

    releasePhoto: (photo) => cacheFiles.deleteFile(photo.uri),
  };
}
