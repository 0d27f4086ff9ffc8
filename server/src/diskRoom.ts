import { statfsSync } from 'node:fs';

/** Enough for the embedded database to finish the largest write and start a new log file. */
const RESERVE_BYTES = 64 * 2 ** 20;

export function isShortOfRoom(folder: string): boolean {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize < RESERVE_BYTES;
}

export const diskFull = (folder: string): Error =>
  Object.assign(new Error(`Less than ${RESERVE_BYTES / 2 ** 20} MB is free for ${folder}.`), {
    code: 'ENOSPC',
  });
