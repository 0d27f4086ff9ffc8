import sharp from 'sharp';

export interface Picture {
  bytes: Buffer;
  width: number;
  height: number;
}

// About 380 dots an inch at a third of a page's width, so that a nameplate survives zooming in.
const LONGEST_SIDE = 880;

/** Upright, scaled down and on white. Null for a file that is not a readable image. */
export async function pictureOf(file: Uint8Array): Promise<Picture | null> {
  try {
    const { data, info } = await sharp(file, { autoOrient: true })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true });
    return { bytes: data, width: info.width, height: info.height };
  } catch {
    return null;
  }
}

export function sizeWithin(
  picture: Picture,
  maxWidth: number,
  maxHeight: number,
): { width: number; height: number } {
  const scale = Math.min(maxWidth / picture.width, maxHeight / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}
