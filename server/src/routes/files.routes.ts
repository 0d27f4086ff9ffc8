import { LIMITS } from '@emw/core/limits';
import { ROLES } from '@emw/core/records/define';
import { fileKey } from '@emw/core/records/fields';
import { piecePlace } from '@emw/core/sync/filePieces';
import { FILE_HASH_HEADER } from '@emw/core/sync/wire';
import type { Request } from 'express';
import { open, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import * as z from 'zod';
import { withUpload } from '../middleware/uploads';
import { requireRoomUnlessStored } from '../base/files/allowance';
import { locateFile, storedHashOf, storeUpload } from '../base/files/files';
import { IMAGE_TYPES } from '../base/files/inspect';
import { sizesOfFiles } from '../base/files/lacking';
import { isRemovedFile } from '../base/files/naming';
import { receivePiece } from '../base/files/pieces';
import { sha256Of } from '../base/files/store';
import { ApiError, notFound } from '../errors';
import { onFileArrived } from '../services/visits/files';
import { defineRoute } from './define';

/** One range of bytes is served. Anything else in the header gets the whole file, as HTTP allows. */
function rangeOf(request: Request, size: number): { start: number; end: number } | undefined {
  const ranges = request.range(size);
  if (ranges === -1) throw new ApiError(416, 'past_end', 'The range is past the end of the file.');
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

/** What arrives of a body. A cut only ends it, and a refusal leaves the request open to be answered. */
async function* chunksOf(request: Request): AsyncGenerator<Uint8Array> {
  try {
    yield* request.iterator({ destroyOnReturn: false });
  } catch (error) {
    if (!request.destroyed) throw error;
  }
}

const sizesQuery = z.object({
  keys: z
    .string('Name the files.')
    .transform((list) => list.split(','))
    .pipe(z.array(fileKey).max(LIMITS.fileSizes, `Name at most ${LIMITS.fileSizes} files.`)),
});

export const fileRoutes = [
  defineRoute('POST /files', {
    access: ROLES,
    async handle(context) {
      const { dependencies, actor } = context;
      const { key, mime, size } = await withUpload(context, async (upload) => {
        const [key, { size }] = await Promise.all([sha256Of(upload.path), stat(upload.path)]);
        await requireRoomUnlessStored(dependencies, actor, { key, size });
        return storeUpload(dependencies, actor.workspaceId, upload);
      });
      await onFileArrived(dependencies, actor.workspaceId, key);
      return { fileKey: key, mime, size };
    },
  }),
  defineRoute('POST /files/pieces', {
    access: ROLES,
    async handle({ dependencies, actor, request, query }) {
      const { workspaceId, memberId } = actor;
      const place = piecePlace.parse(query);
      const name = String(query.name ?? '');
      const { received, file } = await requireRoomUnlessStored(dependencies, actor, place)
        .then(() =>
          receivePiece(
            dependencies,
            { ...place, workspaceId, sender: memberId, chunks: chunksOf(request) },
            (path) => storeUpload(dependencies, workspaceId, { path, name }),
          ),
        )
        .finally(() => request.resume());
      if (!file) return { received };
      await onFileArrived(dependencies, workspaceId, file.key);
      return { received, fileKey: file.key, mime: file.mime, size: file.size };
    },
  }),
  defineRoute('GET /file-sizes', {
    access: ROLES,
    handle: async ({ db, actor, query }) => ({
      sizes: await sizesOfFiles(db, actor.workspaceId, sizesQuery.parse(query).keys),
    }),
  }),
  defineRoute('GET /files/:key', {
    access: ROLES,
    async handle({ dependencies, actor, request, response }) {
      const file = await locateFile(dependencies, actor.workspaceId, String(request.params.key));
      if (
        actor.role === 'technician' &&
        (await isRemovedFile(dependencies.db, actor.workspaceId, file.key))
      ) {
        throw notFound('file');
      }
      const range = rangeOf(request, file.size);
      const { start = 0, end = file.size - 1 } = range ?? {};
      const hash = end === file.size - 1 && (await storedHashOf(dependencies.files, file));
      const handle = await open(file.path);
      response.set({
        'Content-Type': file.mime,
        ...(hash && { [FILE_HASH_HEADER]: hash }),
        'Access-Control-Expose-Headers': `${FILE_HASH_HEADER}, content-range`,
        'Accept-Ranges': 'bytes',
        'Content-Length': String(end - start + 1),
        'Content-Disposition': IMAGE_TYPES.includes(file.mime) ? 'inline' : 'attachment',
        'Content-Security-Policy': "default-src 'none'; sandbox",
      });
      if (range) {
        // A range counts the stored bytes, so it must not be compressed.
        response.status(206).append('Cache-Control', 'no-transform');
        response.set('Content-Range', `bytes ${start}-${end}/${file.size}`);
      }
      await pipeline(handle.createReadStream(range), response);
    },
  }),
];
