import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';

/**
 * Writes the image at `uri` to the cache as a JPEG. Decoding applies the EXIF orientation, and
 * the encoder copies no metadata, so the location of the tenant's home stays out of the letter.
 */
export async function saveUprightJpeg(
  uri: string,
  { maxEdgePixels, quality }: { maxEdgePixels: number; quality: number },
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The decoded size decides, because the picker may report the size before rotation.
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePixels) {
      const isLandscape = image.width >= image.height;
      context.resize(isLandscape ? { width: maxEdgePixels } : { height: maxEdgePixels });
      image = await context.renderAsync();
      nativeObjects.push(image);
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
