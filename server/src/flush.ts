import { open } from 'node:fs/promises';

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
