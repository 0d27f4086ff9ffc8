import { open, readdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function flush(path: string, mode: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, mode);
  await handle.sync().finally(() => handle.close());
}

/** Windows cannot flush a folder, and journals changes to one itself. */
export const CAN_FLUSH_FOLDERS = process.platform !== 'win32';

export const flushFile = (path: string): Promise<void> => flush(path, 'r+');

/** Makes the names in a folder survive a power cut. */
export async function flushFolder(path: string): Promise<void> {
  if (CAN_FLUSH_FOLDERS) await flush(path, 'r');
}

/** Flushes a folder, what it holds, and its own name. */
export async function flushTree(
  folder: string,
  { recursive } = { recursive: true },
): Promise<void> {
  for (const name of ['.', ...(await readdir(folder, { recursive }))]) {
    const path = join(folder, name);
    await ((await stat(path)).isDirectory() ? flushFolder(path) : flushFile(path));
  }
  await flushFolder(dirname(folder));
}
