import type { Page } from '@playwright/test';

interface PhotoOptions {
  width: number;
  height: number;
  quality: number;
  title?: string;
}

/** Returns a JPEG of a grainy sheet with small print and a black square in its top left corner. */
export async function drawPagePhoto(page: Page, options: PhotoOptions): Promise<Buffer> {
  const dataUri = await page.evaluate(({ width, height, quality, title = 'Mietvertrag' }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    const grain = Object.assign(document.createElement('canvas'), { width: 251, height: 251 });
    const pixels = new ImageData(grain.width, grain.height);
    for (let index = 0, seed = 1; index < pixels.data.length; index += 4) {
      seed = (seed * 16_807) % 2_147_483_647;
      const level = 212 + (seed % 24);
      pixels.data.set([level + 6, level + 2, level - 6, 255], index);
    }
    grain.getContext('2d')!.putImageData(pixels, 0, 0);
    context.fillStyle = context.createPattern(grain, 'repeat')!;
    context.fillRect(0, 0, width, height);

    // One unit is a millimetre of an A4 sheet, so 2.5 units are 7 pt.
    context.scale(height / 297, height / 297);
    context.fillStyle = '#000';
    context.fillRect(8, 8, 16, 16);
    context.font = 'bold 9px sans-serif';
    context.fillText(title, 32, 20);
    context.font = '2.5px sans-serif';
    const sentence = 'Muster: Der Nettomietzins beruht auf einem Referenzzinssatz von 1.75 %. ';
    for (let y = 36; y < 280; y += 5) context.fillText(`${y} ${sentence.repeat(2)}`, 18, y);
    return canvas.toDataURL('image/jpeg', quality);
  }, options);
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

export const CAMERA_LOCATION = '47.42N 9.37E';

/** Adds EXIF data as a phone held upright writes it: "turn 90° clockwise", and a location. */
export function addCameraMetadata(jpeg: Buffer): Buffer {
  const tiff = [
    '4d4d002a00000008', // Big-endian; the first directory is at offset 8.
    '0002', // Two entries.
    '011200030000000100060000', // Orientation 6.
    '882500040000000100000026', // The GPS directory is at offset 38.
    '00000000',
    '0001', // One GPS entry.
    '001c00070000000c00000038', // GPSAreaInformation: 12 bytes at offset 56.
    '00000000',
  ].join('');
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff, 'hex'),
    Buffer.from(CAMERA_LOCATION),
  ]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
}
