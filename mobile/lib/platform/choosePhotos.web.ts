import { getDocumentAsync } from 'expo-document-picker';
import type { PhotoSource } from './photoFile';

/** In a browser, expo-image-picker drops the whole choice when one file is not a picture. */
export async function choosePhotos(): Promise<PhotoSource[]> {
  const { assets } = await getDocumentAsync({ type: 'image/*', multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mime: mimeType || 'application/octet-stream',
  }));
}

export const photosChosenWhileStopped = (): Promise<PhotoSource[]> => Promise.resolve([]);
