import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { diskFull, isShortOfRoom } from '../../diskRoom';
import { flushFile, flushFolder } from '../../flush';
import { pieceStoreIn, type PieceStore } from './pieceStore';

/** Bytes on disk, named by workspace and key. */
export interface FileStore {
  /** A new path to write to, on the same disk as the kept files. */
  scratchPath(): string;
  /** Moves a scratch file into place. Once this returns, it survives a power cut. */
  keep(scratchPath: string, workspaceId: string, key: string): Promise<void>;
  pathOf(workspaceId: string, key: string): string;
  pieces: PieceStore;
}

const ABANDONED_AFTER_MS = 60 * 60 * 1000;

/** A crash leaves half-received uploads. Recent ones may belong to another running server. */
async function removeAbandoned(scratch: string): Promise<void> {
  for (const name of await readdir(scratch)) {
    const path = join(scratch, name);
    const found = await stat(path).catch(() => undefined);
    if (found && Date.now() - found.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
  }
}

export async function openFileStore(folder: string): Promise<FileStore> {
  const root = resolve(folder);
  const scratch = join(root, 'incoming');
  await mkdir(scratch, { recursive: true, mode: 0o700 });
  await removeAbandoned(scratch);
  const pathOf = (workspaceId: string, key: string): string => join(root, workspaceId, key);

  return {
    pathOf,
    pieces: pieceStoreIn(join(root, 'unfinished')),
    scratchPath: () => join(scratch, randomUUID()),
    async keep(scratchPath, workspaceId, key) {
      if (isShortOfRoom(root)) throw diskFull(root);
      const path = pathOf(workspaceId, key);
      await mkdir(dirname(path), { recursive: true });
      await flushFile(scratchPath);
      await rename(scratchPath, path);
      await Promise.all([flushFolder(dirname(path)), flushFolder(root)]);
    },
  };
}

export async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  return hash.digest('hex');
}
