import { Readable } from 'node:stream';
import ZipStream from 'zip-stream';
import type { Chunks } from './send';

export interface ZipEntry {
  path: string;
  /** Called when the entry's turn comes, so that one file is open at a time. */
  open(): Chunks;
  /** Worth it for text. Photos and PDFs are compressed already. */
  compress?: boolean;
}

export const ZIP_MIME = 'application/zip';

export const entryOfBytes = (path: string, content: string | Uint8Array): ZipEntry => ({
  path,
  open: () => [Buffer.from(content)],
});

/** The library would end an entry whose source fails, and wait for ever on a reader who has gone. */
function add(zip: ZipStream, { path, open, compress }: ZipEntry): Promise<void> {
  return new Promise((resolve, reject) => {
    const source = Readable.from(open(), { objectMode: false }).once('error', reject);
    function stop(): void {
      source.destroy();
      reject(new Error('The reader has gone.'));
    }
    zip.once('close', stop).entry(source, { name: path, store: !compress }, (error) => {
      zip.off('close', stop);
      if (error) reject(error);
      else resolve();
    });
  });
}

/** Reads an entry only as fast as the result is read, and stops when its reader does. */
export function zipChunks(entries: Iterable<ZipEntry> | AsyncIterable<ZipEntry>): Chunks {
  const zip = new ZipStream();
  async function write(): Promise<void> {
    for await (const entry of entries) {
      if (zip.destroyed) return;
      await add(zip, entry);
    }
    zip.finish();
  }
  write().catch((error: Error) => zip.destroy(error));
  return zip;
}
