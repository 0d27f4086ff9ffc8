import { extension } from 'mime-types';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { StoredFile } from '../../base/files/files';
import type { FileStore } from '../../base/files/store';
import type { ZipEntry } from './zip';

/** The files that the database lists and the disk has lost or cut short. */
export async function lostAmong(store: FileStore, files: StoredFile[]): Promise<StoredFile[]> {
  const found = await Promise.all(
    files.map(({ workspaceId, key }) => stat(store.pathOf(workspaceId, key)).catch(() => null)),
  );
  return files.filter(({ size }, position) => found[position]?.size !== size);
}

/** From the type that was found at upload, never from a name that someone typed. */
export const extensionOf = ({ mime }: StoredFile): string => extension(mime) || 'bin';

export const entryOfFile = (store: FileStore, file: StoredFile, path: string): ZipEntry => ({
  path,
  open: () => createReadStream(store.pathOf(file.workspaceId, file.key)),
});
