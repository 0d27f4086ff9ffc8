import { DAY_MS } from '@emw/core/utils/calendar';
import { constants } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { diskFull, isShortOfRoom } from '../../diskRoom';

/** A device sends one file at a time, so this leaves room for several devices and failing files. */
export const UNFINISHED_PER_SENDER = 10;
export const UNFINISHED_KEPT_MS = 7 * DAY_MS;

/** The beginnings of files whose upload is not finished, kept apart by sender. */
export interface PieceStore {
  pathOf(sender: string, key: string): string;
  received(sender: string, key: string): Promise<number>;
  /** Keeps each chunk as it comes, so a cut loses nothing that arrived. `offset` must leave no gap. */
  write(sender: string, key: string, offset: number, chunks: Chunks): Promise<void>;
  remove(sender: string, key: string): Promise<void>;
  removeAbandoned(): Promise<void>;
}

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Newest first. Another request may remove any of them meanwhile. */
async function filesIn(folder: string): Promise<{ path: string; mtimeMs: number }[]> {
  const paths = (await readdir(folder).catch(() => [])).map((name) => join(folder, name));
  const found = await Promise.all(paths.map((path) => stat(path).catch(() => undefined)));
  return paths
    .map((path, index) => ({ path, mtimeMs: found[index]?.mtimeMs ?? 0 }))
    .sort((left, right) => right.mtimeMs - left.mtimeMs);
}

const remove = (path: string): Promise<void> => rm(path, { force: true });

export function pieceStoreIn(root: string): PieceStore {
  const pathOf = (sender: string, key: string): string => join(root, sender, key);

  return {
    pathOf,
    received: async (sender, key) =>
      (await stat(pathOf(sender, key)).catch(() => undefined))?.size ?? 0,

    // A key names its bytes, so two requests that overlap write the same, and need no lock. Nothing
    // is flushed: the file's hash shows whether a power cut has spoiled it.
    async write(sender, key, offset, chunks) {
      const path = pathOf(sender, key);
      let position = offset;
      let file;
      try {
        for await (const chunk of chunks) {
          if (!file) {
            await mkdir(dirname(path), { recursive: true, mode: 0o700 });
            if (isShortOfRoom(root)) throw diskFull(root);
            const others = (await filesIn(dirname(path))).filter((other) => other.path !== path);
            for (const old of others.slice(UNFINISHED_PER_SENDER - 1)) await remove(old.path);
            file = await open(path, constants.O_WRONLY | constants.O_CREAT);
          }
          await file.write(chunk, 0, chunk.length, position);
          position += chunk.length;
        }
      } finally {
        await file?.close();
      }
    },

    remove: (sender, key) => remove(pathOf(sender, key)),

    async removeAbandoned() {
      for (const sender of await filesIn(root)) {
        for (const { path, mtimeMs } of await filesIn(sender.path)) {
          if (Date.now() - mtimeMs > UNFINISHED_KEPT_MS) await remove(path);
        }
      }
    },
  };
}
