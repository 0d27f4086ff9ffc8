import {
  checkPhotoSize,
  PHOTO_MIME,
  PHOTO_QUALITY,
  scaledSize,
  unreadablePhoto,
  type PhotoSource,
} from './photoFile';

/** The browser applies the orientation tag as it decodes, and a canvas keeps only the pixels. */
export async function preparePhoto(source: PhotoSource): Promise<Uint8Array> {
  const original = await (await fetch(source.uri)).blob();
  checkPhotoSize(source, original.size);
  const upright = await createImageBitmap(original).catch(() => {
    throw unreadablePhoto(source);
  });
  const { width, height } = scaledSize(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG would turn transparent parts black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: PHOTO_MIME, quality: PHOTO_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const releasePhoto = ({ uri }: PhotoSource): void => URL.revokeObjectURL(uri);
