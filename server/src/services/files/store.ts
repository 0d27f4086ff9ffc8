import { randomUUID } from 'node:crypto';
import { mkdir, open, rename } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

/** Bytes on disk, named by workspace and key. */
export interface FileStore {
  /** A new path to write to, on the same disk as the kept files. */
  scratchPath(): string;
  /** Moves a scratch file into place. Once this returns, it survives a power cut. */
  keep(scratchPath: string, workspaceId: string, key: string): Promise<void>;
  pathOf(workspaceId: string, key: string): string;
}

async function flush(path: string, mode: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, mode);
  await handle.sync().finally(() => handle.close());
}

export async function openFileStore(folder: string): Promise<FileStore> {
  const root = resolve(folder);
  const scratch = join(root, 'incoming');
  await mkdir(scratch, { recursive: true, mode: 0o700 });
  const pathOf = (workspaceId: string, key: string): string => join(root, workspaceId, key);

  return {
    pathOf,
    scratchPath: () => join(scratch, randomUUID()),
    async keep(scratchPath, workspaceId, key) {
      const path = pathOf(workspaceId, key);
      await mkdir(dirname(path), { recursive: true });
      await flush(scratchPath, 'r+');
      await rename(scratchPath, path);
      // Windows cannot flush a folder, and journals renames itself.
      if (process.platform === 'win32') return;
      await Promise.all([flush(dirname(path), 'r'), flush(root, 'r')]);
    },
  };
}
