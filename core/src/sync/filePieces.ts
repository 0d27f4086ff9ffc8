import * as z from 'zod';
import { sha256 } from '../records/fields';

/** Where the bytes of one request belong, in the file whose SHA-256 is `key`. */
export const piecePlace = z
  .object({
    key: sha256,
    size: z.coerce.number().int().min(1),
    offset: z.coerce.number().int().min(0),
  })
  .refine(({ size, offset }) => offset <= size, {
    path: ['offset'],
    error: 'The offset is past the end of the file.',
  });
export type PiecePlace = z.output<typeof piecePlace>;

/** `received` is where the next piece starts. `fileKey` comes once the whole file is stored. */
export const pieceAnswer = z.object({
  received: z.number().int().min(0),
  fileKey: z.string().optional(),
});
export type PieceAnswer = z.output<typeof pieceAnswer>;

/** The code of a 507 that is the workspace's limit, and not the server's disk. */
export const STORAGE_LIMIT = 'storage_limit';
