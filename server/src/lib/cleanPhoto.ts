import { MAX_PHOTO_PIXELS } from '@evenway/core';
import sharp from 'sharp';
import { Refusal } from './refusal.ts';

const LONGEST_SIDE_PX = 1600;
const JPEG_QUALITY = 80;
/** AVIF counts as HEIF. SVG is left out: it is a program for drawing, not a photo. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const HEIC_SIGNATURE = /^ftyp(hei|hev|mif1)/;

async function reencode(bytes: Buffer): Promise<Buffer> {
  // Many cameras write JPEGs that draw a warning, so only errors and cut-off files fail.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata();
  if (!PHOTO_FORMATS.includes(format)) {
    throw new Refusal('notAPhoto');
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Refusal('tooManyPixels');
  }
  return image
    .autoOrient()
    .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** An upright, scaled-down JPEG with no metadata. The file's name and stated type play no part. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  try {
    return await reencode(bytes);
  } catch (error) {
    if (error instanceof Refusal) {
      throw error;
    }
    const isHeic = HEIC_SIGNATURE.test(bytes.toString('latin1', 4, 12));
    throw new Refusal(isHeic ? 'heicPhoto' : 'notAPhoto');
  }
}
