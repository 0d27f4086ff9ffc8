import { FileMode, type Directory, type File } from 'expo-file-system';

/**
 * Goes through a handle because `File.write` mishandles a full disk: on Android it ignores a short
 * write, and on iOS an append raises an exception that Swift cannot catch.
 */
export function appendToDisk(file: File, bytes: Uint8Array): void {
  if (!file.exists) file.create({ intermediates: true });
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/** Not atomic: a crash can leave part of the file. A failure gives the space back. */
export function writeToDisk(file: File, bytes: Uint8Array): void {
  removeFromDisk(file);
  try {
    appendToDisk(file, bytes);
  } catch (error) {
    removeFromDisk(file);
    throw error;
  }
}

export function removeFromDisk(path: File | Directory): void {
  if (path.exists) path.delete();
}

export const namesIn = (folder: Directory): string[] =>
  folder.exists ? folder.list().map(({ name }) => name) : [];
