import { File, Paths } from 'expo-file-system';
import type { DisplayedFile } from './displayedFile';
import { writeToDisk } from './disk';

/** Images load from a file, so that a photo's bytes do not stay in memory as a data URI. */
export function displayFile(key: string, bytes: Uint8Array): DisplayedFile {
  const file = new File(Paths.cache, 'shown', key);
  if (!file.exists || file.size !== bytes.length) writeToDisk(file, bytes);
  return { uri: file.uri, release: () => undefined };
}
