import type { Directory } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

// These hold for one connection only, so `withExclusiveTransactionAsync`, which opens another, is
// never used. Without `fullfsync` an iPhone leaves a commit in the drive's cache. The exclusive lock
// spares the log an index file, which a full disk could not make.
const SETTINGS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA secure_delete = ON;
`;

// `content` is JSON text for a value and bytes for a file. It is null once only `path` has it.
const SCHEMA = `
  PRAGMA auto_vacuum = FULL;
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS items (
    kind TEXT NOT NULL, key TEXT NOT NULL, path TEXT, written_at INTEGER NOT NULL, content,
    PRIMARY KEY (kind, key)
  );
`;

/** Unlike `withTransactionAsync`, it keeps the cause: on a full disk the rollback fails too. */
export async function inTransaction(
  database: SQLiteDatabase,
  work: () => Promise<unknown>,
): Promise<void> {
  try {
    await database.execAsync('BEGIN');
    await work();
    await database.execAsync('COMMIT');
  } catch (error) {
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** `fill` runs once in the database's life, in the transaction that marks it ready. */
export async function openPhoneDatabase(
  folder: Directory,
  fill: (database: SQLiteDatabase) => Promise<void>,
): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('work.db', {}, folder.uri);
  try {
    await database.execAsync(SETTINGS);
    const found = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
    if (found?.user_version) return database;
    await database.execAsync(SCHEMA);
    await inTransaction(database, async () => {
      await fill(database);
      await database.execAsync('PRAGMA user_version = 1');
    });
    return database;
  } catch (error) {
    await database.closeAsync().catch(() => undefined);
    throw error;
  }
}

/** Deleted rows linger in the write-ahead log until it is emptied. A full disk can put that off. */
export const forgetDeleted = (database: SQLiteDatabase): Promise<void> =>
  database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => undefined);
