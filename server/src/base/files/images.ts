import readExif from 'exif-reader';
import sharp, { type Metadata } from 'sharp';
import { refusedAt } from '../../errors';
import { damaged } from './inspect';

export const MOST_MEGAPIXELS = 64;

// Each upload is read once, and the cache would hold its file open.
sharp.cache(false);

function mayHoldLocation({ exif, xmp, comments = [] }: Metadata): boolean {
  const texts = [xmp?.toString(), ...comments.map(({ keyword, text }) => `${keyword} ${text}`)];
  if (/GPS(Dest)?(Latitude|Longitude)|Raw profile type/.test(texts.join())) return true;
  try {
    const { GPSVersionID: _, ...position } = (exif && readExif(exif).GPSInfo) ?? {};
    return Object.keys(position).length > 0;
  } catch {
    // What cannot be read here may still be readable elsewhere.
    return true;
  }
}

/** Checks that the image decodes. Returns it without its location, if it has one. */
export async function imageWithoutLocation(path: string): Promise<Buffer | undefined> {
  const refuse = (): never => {
    throw damaged('image');
  };
  // The header alone gives the size, before any pixel takes memory.
  const metadata = await sharp(path, { limitInputPixels: false }).metadata().catch(refuse);
  if (metadata.width * metadata.height > MOST_MEGAPIXELS * 1e6) {
    const message = `An image can have at most ${MOST_MEGAPIXELS} megapixels.`;
    throw refusedAt('file', 413, 'too_large', message);
  }

  const image = sharp(path, { failOn: 'error' });
  if (!mayHoldLocation(metadata)) {
    await image.resize(8, 8, { fit: 'fill' }).raw().toBuffer().catch(refuse);
    return undefined;
  }
  // The orientation tag goes with the rest, so the pixels are turned instead.
  const encoding = metadata.format === 'png' ? {} : { quality: 92 };
  return image
    .autoOrient()
    .keepIccProfile()
    .toFormat(metadata.format, encoding)
    .toBuffer()
    .catch(refuse);
}
