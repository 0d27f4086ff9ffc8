import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PhotoSource } from './photoFile';

const sourcesOf = ({ assets }: ImagePickerResult): PhotoSource[] =>
  (assets ?? []).map(({ uri, fileName, mimeType }) => ({
    uri,
    name: fileName ?? null,
    mime: mimeType ?? null,
  }));

/** Opens the system's picker, which needs no permission. */
export const choosePhotos = async (): Promise<PhotoSource[]> =>
  sourcesOf(await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true }));

/** What was picked after Android had stopped the app behind the picker. */
export async function photosChosenWhileStopped(): Promise<PhotoSource[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? sourcesOf(result) : [];
}
