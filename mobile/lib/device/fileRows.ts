import { storageKeyOf } from '@emw/core/sync/device/tables';
import type { LocalFile } from '@emw/core/sync/device/types';

/** Where the engine stores what it knows of a file. */
export const fileRowKeyOf = (key: string): string => storageKeyOf('file', key);

/** The server cannot give this file back, so storage takes more care of it. */
export function isUnsentFile(row: unknown): boolean {
  const { waiting, staged } = (row ?? {}) as Partial<LocalFile>;
  return Boolean(waiting || staged);
}
