import { FileMode, type Directory, type File } from 'expo-file-system';

/**
 * Neither atomic nor flushed. A failure gives the space back. It goes through a handle because
 * `File.write` on Android ignores a short write to a full disk.
 */
export function writeToDisk(file: File, bytes: Uint8Array): void {
  removeFromDisk(file);
  try {
    file.create({ intermediates: true });
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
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
