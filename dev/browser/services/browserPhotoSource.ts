import { createPhotoSource } from '../../../src/services/photos/createPhotoSource';

/** In a browser, the picker and the image manipulator return blob URLs instead of cache files. */
export const browserPhotoSource = createPhotoSource({
  async consumeFile(uri) {
    const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    URL.revokeObjectURL(uri);
    return bytes;
  },
  deleteFile: async (uri) => URL.revokeObjectURL(uri),
});
