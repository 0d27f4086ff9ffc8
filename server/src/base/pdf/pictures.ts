import sharp from 'sharp';

export interface Picture {
  bytes: Buffer;
  width: number;
  height: number;
}

// About 380 dots an inch at a third of a page's width, so that a nameplate survives zooming in.
const LONGEST_SIDE = 880;
// About 100 dots an inch. Below that a photo shows nothing, however many there are.
const SHORTEST_SIDE = 240;

async function jpegOf(file: Uint8Array, side: number, quality: number): Promise<Picture> {
  const { data, info } = await sharp(file, { autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

/** Upright, on white, and scaled down to `mostBytes`. Null for a file that is not a readable image. */
export async function pictureOf(file: Uint8Array, mostBytes: number): Promise<Picture | null> {
  try {
    let picture = await jpegOf(file, LONGEST_SIDE, 82);
    let side = Math.max(picture.width, picture.height);
    while (picture.bytes.length > mostBytes && side > SHORTEST_SIDE) {
      // Bytes go with the area, and the lower quality saves some more.
      const share = Math.min(0.9, 1.15 * Math.sqrt(mostBytes / picture.bytes.length));
      side = Math.max(SHORTEST_SIDE, Math.floor(side * share));
      picture = await jpegOf(file, side, 70);
    }
    return picture;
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
