import { LIMITS } from '@emw/core/limits';

/** A picture as the camera or the picker hands it over. Its address is only temporary. */
export interface PhotoSource {
  uri: string;
  name: string | null;
  /** The type that the file claims to be, when it claims one. */
  mime: string | null;
}

export const PHOTO_MIME = 'image/jpeg';
export const PHOTO_QUALITY = 0.8;
const LONGEST_SIDE = 1600;
const READABLE_EVERYWHERE = ['image/jpeg', 'image/png', 'image/webp'];

interface Size {
  width: number;
  height: number;
}

export function scaledSize({ width, height }: Size): Size {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}

/** Its message is a sentence fit to show. */
export class PhotoRefusal extends Error {}

const refusal = (source: PhotoSource, cause: string): PhotoRefusal =>
  new PhotoRefusal(`${source.name ?? 'The photo'} ${cause}`);

export function checkPhotoSize(source: PhotoSource, bytes: number): void {
  if (bytes === 0) throw refusal(source, 'is empty.');
  if (bytes > LIMITS.fileBytes) {
    throw refusal(source, `is larger than the limit of ${LIMITS.fileBytes / 2 ** 20} MB.`);
  }
}

export const unreadablePhoto = (source: PhotoSource): PhotoRefusal =>
  source.mime === null || READABLE_EVERYWHERE.includes(source.mime)
    ? refusal(source, 'is damaged and cannot be opened as a picture.')
    : refusal(source, 'is not a supported kind of picture. Use JPEG, PNG or WebP.');
