import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  checkPhotoSize,
  PHOTO_QUALITY,
  scaledSize,
  unreadablePhoto,
  type PhotoSource,
} from './photoFile';

/**
 * The picture as a JPEG, upright and scaled down. The manipulator applies the orientation tag as it
 * loads and writes only pixels, so no location metadata survives.
 */
export async function preparePhoto(source: PhotoSource): Promise<Uint8Array> {
  checkPhotoSize(source, new File(source.uri).size);
  const context = ImageManipulator.manipulate(source.uri);
  // Full-size bitmaps are large enough to get the app killed, so none waits for the collector.
  const resources: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync().catch(() => {
      throw unreadablePhoto(source);
    });
    resources.push(upright);
    const scaled = await context.resize(scaledSize(upright)).renderAsync();
    resources.push(scaled);
    const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    const saved = new File(uri);
    const bytes = await saved.bytes();
    saved.delete();
    return bytes;
  } finally {
    for (const resource of resources) resource.release();
  }
}

/** The original is a copy in the app's cache that still holds its location. */
export function releasePhoto({ uri }: PhotoSource): void {
  const original = new File(uri);
  if (original.exists) original.delete();
}
