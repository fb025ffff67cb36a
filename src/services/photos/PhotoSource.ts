/** An image in the cache, as the camera or the library returned it. */
export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
}

type CameraResult =
  { kind: 'taken'; photo: PickedPhoto } | { kind: 'cancelled' } | { kind: 'permissionDenied' };

interface EncodedPhoto {
  jpegBytes: Uint8Array;
  width: number;
  height: number;
}

export interface PhotoSource {
  takePhoto(): Promise<CameraResult>;
  /** Returns no photos if the picker is dismissed. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Re-encodes `photo` upright and without metadata. It is never enlarged. `quality` is 0–1. */
  encodePhoto(
    photo: PickedPhoto,
    options: { maxEdgePixels: number; quality: number },
  ): Promise<EncodedPhoto>;
  /** Deletes the cached original. */
  releasePhoto(photo: PickedPhoto): Promise<void>;
}
