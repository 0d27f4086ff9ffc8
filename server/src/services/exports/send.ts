import { safeFileName } from '@emw/core/utils/fileNames';
import type { Request, Response } from 'express';
import { pipeline } from 'node:stream/promises';

export type Chunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

/** An export of which nothing has been made yet. */
export interface ExportFile {
  name: string;
  mime: string;
  /** Refuses as `open` would, where finding that out is most of its work. */
  check?(): Promise<unknown>;
  open(): Chunks | Promise<Chunks>;
}

/** Streams as fast as the client reads. With `?check=true` it only names the file. */
export async function sendExport(
  { request, response }: { request: Request; response: Response },
  file: ExportFile,
): Promise<void> {
  const name = safeFileName(file.name);
  if (request.query.check === 'true' || request.method === 'HEAD') {
    await file.check?.();
    response.json({ name, mime: file.mime });
    return;
  }
  const chunks = await file.open();
  response.attachment(name).type(file.mime);
  await pipeline(chunks, response).catch((error: NodeJS.ErrnoException) => {
    // Someone who cancels a download is no fault of the server's.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
