import { tryLock } from 'fs-native-extensions';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../errors';

export class FolderInUse extends OperatorError {}

// The package is held at 1.4.5: 1.6 crashes Node 20 as it loads.
/** Returns the way to unlock. The system holds the lock, so it also ends with a killed process. */
export function lockFolder(folder: string, name = 'lock'): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(folder, name), 'a');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  throw new FolderInUse(
    `The embedded database in ${folder} is already in use by another server. ` +
      'Stop that one, choose another DATA_DIR, or share a PostgreSQL server through DATABASE_URL.',
  );
}

export function isInUse(folder: string): boolean {
  try {
    lockFolder(folder)();
    return false;
  } catch (error) {
    return error instanceof FolderInUse;
  }
}
