import type { PiecePlace } from '@emw/core/sync/filePieces';
import { existsSync } from 'node:fs';
import { copyFile, rm } from 'node:fs/promises';
import { ApiError, invalid } from '../../errors';
import { findFile, renewFile, type FileAccess, type StoredFile } from './files';
import type { Chunks } from './pieceStore';
import { sha256Of } from './store';

export interface Piece extends PiecePlace {
  workspaceId: string;
  /** Whose unfinished upload this is. Nobody else's bytes can get into it. */
  sender: string;
  chunks: Chunks;
}

const spoiled = (): ApiError =>
  new ApiError(409, 'upload_spoiled', 'The pieces do not make up this file. Send it again.');

async function* atMost(room: number, chunks: Chunks): AsyncGenerator<Uint8Array> {
  for await (const chunk of chunks) {
    if ((room -= chunk.length) < 0) throw invalid({ size: 'The piece runs past the file’s end.' });
    yield chunk;
  }
}

/**
 * Adds a piece to an upload, and says how much of the file is here. The piece that completes it has
 * `store` keep the file. A piece that would leave a gap is ignored.
 */
export async function receivePiece(
  access: FileAccess,
  { workspaceId, sender, key, size, offset, chunks }: Piece,
  store: (scratchPath: string) => Promise<StoredFile>,
): Promise<{ received: number; file?: StoredFile }> {
  const { pieces } = access.files;
  if (offset <= (await pieces.received(sender, key))) {
    await pieces.write(sender, key, offset, atMost(size - offset, chunks));
  }

  const known = await findFile(access, workspaceId, key);
  if (known) await renewFile(access, workspaceId, key);
  if (known && existsSync(known.path)) {
    await pieces.remove(sender, key);
    return { received: size, file: known };
  }
  const received = await pieces.received(sender, key);
  if (received < size) return { received };

  // A copy, because a late twin of this request may still be writing to the original.
  const scratchPath = access.files.scratchPath();
  try {
    await copyFile(pieces.pathOf(sender, key), scratchPath);
    if ((await sha256Of(scratchPath)) !== key) throw spoiled();
    const file = await store(scratchPath);
    await pieces.remove(sender, key);
    return { received: size, file };
  } catch (error) {
    // That twin has finished first. Asked again, the server finds the file stored.
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return { received: 0 };
    // After the server's own trouble, such as a full disk, the bytes need not travel again.
    if (error instanceof ApiError) await pieces.remove(sender, key);
    throw error;
  } finally {
    await rm(scratchPath, { force: true });
  }
}
