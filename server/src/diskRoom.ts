import { clamp } from 'es-toolkit';
import { statfsSync } from 'node:fs';

const MB = 2 ** 20;
/** Enough for the embedded database to finish the largest write and start a new log file. */
const RESERVE_BYTES = 64 * MB;

export function isShortOfRoom(folder: string): boolean {
  const { bavail, bsize } = statfsSync(folder);
  return bavail * bsize < RESERVE_BYTES;
}

export const diskFull = (folder: string, wanted = RESERVE_BYTES): Error =>
  Object.assign(new Error(`Less than ${Math.ceil(wanted / MB)} MB is free for ${folder}.`), {
    code: 'ENOSPC',
  });

/** For what can wait: it leaves a tenth of the disk, and at most 1 GB, to the day's work. */
export function requireSpareRoom(folder: string, bytes: number): void {
  const { bavail, blocks, bsize } = statfsSync(folder);
  const wanted = bytes + clamp((blocks * bsize) / 10, 2 * RESERVE_BYTES, 1024 * MB);
  if (bavail * bsize < wanted) throw diskFull(folder, wanted);
}
