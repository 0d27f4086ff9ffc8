import { LIMITS } from '@emw/core/limits';
import type { Request, Response } from 'express';
import multer from 'multer';
import { rm } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';
import type { Dependencies } from '../dependencies';
import { invalid, tooLarge } from '../errors';
import type { Upload } from '../base/files/files';

interface Exchange {
  dependencies: Dependencies;
  request: Request;
  response: Response;
}

const ROOM_FOR_FIELDS = 1024 * 1024;

function refusalOf(error: Error & { code?: string; syscall?: string }, most: number): Error {
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge('A file', LIMITS.fileBytes);
  if (error.code === 'LIMIT_FILE_COUNT' && most > 1)
    return invalid({ file: `Add at most ${most} files.` });
  // A failed system call is the server's trouble, such as a full disk.
  return error.syscall
    ? error
    : invalid({ file: `The upload could not be read: ${error.message}.` });
}

/**
 * Streams the files of a multipart form to scratch files that last while `work` runs. The form's
 * other fields are then in `request.body`.
 */
export async function withUploads<T>(
  { dependencies: { files }, request, response }: Exchange,
  { field, most }: { field: string; most: number },
  work: (uploads: Upload[]) => Promise<T>,
): Promise<T> {
  if (Number(request.get('content-length')) > most * LIMITS.fileBytes + ROOM_FOR_FIELDS) {
    throw tooLarge('A file', LIMITS.fileBytes);
  }
  const receive = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, done) => done(null, dirname(files.scratchPath())),
      filename: (_request, _file, done) => done(null, basename(files.scratchPath())),
    }),
    defParamCharset: 'utf8',
    limits: { fileSize: LIMITS.fileBytes, files: most, fields: 20 },
  }).array(field, most);
  await promisify(receive)(request, response).catch((error: Error) => {
    throw refusalOf(error, most);
  });

  const received = (request.files ?? []) as Express.Multer.File[];
  try {
    return await work(received.map(({ path, originalname }) => ({ path, name: originalname })));
  } finally {
    await Promise.all(received.map(({ path }) => rm(path, { force: true })));
  }
}

/** The usual case: one required file, in the field `file`. */
export const withUpload = <T>(
  exchange: Exchange,
  work: (upload: Upload) => Promise<T>,
): Promise<T> =>
  withUploads(exchange, { field: 'file', most: 1 }, ([upload]) => {
    if (!upload) throw invalid({ file: 'Choose a file.' });
    return work(upload);
  });
