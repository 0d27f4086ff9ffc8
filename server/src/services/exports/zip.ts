import { ZipWriter } from '@zip.js/zip.js';
import { ReadableStream, TransformStream } from 'node:stream/web';
import type { Chunks } from './send';

export interface ZipEntry {
  path: string;
  /** Called when the entry's turn comes, so that one file is open at a time. */
  open(): Chunks;
  /** Without it, the entry is written in the ZIP64 form, which holds any size. */
  size?: number;
  /** Worth it for text. Photos and PDFs are compressed already. */
  compress?: boolean;
}

export const ZIP_MIME = 'application/zip';

export function entryOfBytes(path: string, content: string | Uint8Array): ZipEntry {
  const bytes = Buffer.from(content);
  return { path, size: bytes.length, open: () => [bytes] };
}

/** Reads an entry only as fast as the result is read, and stops when its reader does. */
export function zipChunks(entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>): Chunks {
  let fail: (error: unknown) => void = () => undefined;
  const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>({
    start(controller) {
      fail = (error) => controller.error(error);
    },
  });
  async function write(): Promise<void> {
    const zip = new ZipWriter(writable, { useWebWorkers: false });
    for await (const { path, open, size, compress } of entries) {
      const source = { readable: ReadableStream.from(open()), size };
      await zip.add(path, source, compress ? {} : { level: 0 });
    }
    await zip.close();
  }
  write().catch(fail);
  return readable;
}
