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
