import { and, eq, isNotNull } from 'drizzle-orm';
import { readFile, rm, stat, writeFile } from 'node:fs/promises';
import type { Dependencies } from '../../dependencies';
import { notFound } from '../../errors';
import { files } from '../../models/files';
import { imageWithoutLocation } from './images';
import { acceptedTypeOf, IMAGE_TYPES } from './inspect';
import { sha256Of, type FileStore } from './store';

/** Inside a transaction, pass `{ ...dependencies, db: tx }`. */
export type FileAccess = Pick<Dependencies, 'db' | 'files'>;
export type StoredFile = Omit<typeof files.$inferSelect, 'unnamedSince'>;

type LocatedFile = StoredFile & { path: string };

export interface Upload {
  /** A scratch file of the store. */
  path: string;
  name: string;
}

/** Whoever sends a file again is about to name it, so its days without a name start over. */
export async function renewFile(
  { db }: FileAccess,
  workspaceId: string,
  key: string,
): Promise<void> {
  await db
    .update(files)
    .set({ unnamedSince: null })
    .where(
      and(eq(files.workspaceId, workspaceId), eq(files.key, key), isNotNull(files.unnamedSince)),
    );
}

async function keep(
  access: FileAccess,
  workspaceId: string,
  path: string,
  mime: string,
  key: string,
): Promise<StoredFile> {
  const file = { workspaceId, key, mime, size: (await stat(path)).size };
  await renewFile(access, workspaceId, key);
  await access.files.keep(path, workspaceId, file.key);
  await access.db.insert(files).values(file).onConflictDoNothing();
  return file;
}

/** Stores bytes that the server made itself, unchecked. */
export async function storeBytes(
  access: FileAccess,
  workspaceId: string,
  bytes: Uint8Array,
  mime: string,
): Promise<StoredFile> {
  const path = access.files.scratchPath();
  try {
    await writeFile(path, bytes);
    return await keep(access, workspaceId, path, mime, await sha256Of(path));
  } finally {
    await rm(path, { force: true });
  }
}

/**
 * Checks what someone sent, and stores it under its hash, which the sender's records already name.
 * An image loses its location first, and is then kept under its new hash too, so that any stored
 * file's bytes can be checked against the keys of its workspace.
 */
export async function storeUpload(
  access: FileAccess,
  workspaceId: string,
  { path, name }: Upload,
): Promise<StoredFile> {
  const mime = await acceptedTypeOf(path, name);
  const cleaned = IMAGE_TYPES.includes(mime) && (await imageWithoutLocation(path));
  const key = await sha256Of(path);
  if (cleaned) {
    await storeBytes(access, workspaceId, cleaned, mime);
    await writeFile(path, cleaned);
  }
  return keep(access, workspaceId, path, mime, key);
}

/** Only an image's bytes can differ from those that its key was made from. */
export const storedHashOf = async (
  store: FileStore,
  { workspaceId, key, mime }: StoredFile,
): Promise<string> => (IMAGE_TYPES.includes(mime) ? sha256Of(store.pathOf(workspaceId, key)) : key);

export async function findFile(
  access: FileAccess,
  workspaceId: string,
  key: string,
): Promise<LocatedFile | undefined> {
  const [file] = await access.db
    .select()
    .from(files)
    .where(and(eq(files.workspaceId, workspaceId), eq(files.key, key)));
  return file && { ...file, path: access.files.pathOf(workspaceId, file.key) };
}

export async function locateFile(
  access: FileAccess,
  workspaceId: string,
  key: string,
): Promise<LocatedFile> {
  const file = await findFile(access, workspaceId, key);
  if (!file) throw notFound('file');
  return file;
}

export async function readStoredFile(
  access: FileAccess,
  workspaceId: string,
  key: string,
): Promise<StoredFile & { bytes: Buffer }> {
  const { path, ...file } = await locateFile(access, workspaceId, key);
  return { ...file, bytes: await readFile(path) };
}
