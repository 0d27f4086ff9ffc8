import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Db } from '../../database/db';
import { readPage } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { files } from '../../models/files';
import type { Actor } from '../../base/actor';
import type { StoredFile } from '../../base/files/files';
import type { Chunks, ExportFile } from './send';
import { entryOfFile, extensionOf, lostAmong } from './storedFiles';
import { takeSnapshot, type Snapshot } from './snapshot';
import { jsonPagesOf, tableJson } from './tableJson';
import { EXPORTED_TABLES, exportNameOf } from './workspaceTables';
import { entryOfBytes, ZIP_MIME, zipChunks, type ZipEntry } from './zip';

const FILES_AT_ONCE = 1000;

async function* pagesOfFiles(db: Db, workspaceId: string): AsyncGenerator<StoredFile[]> {
  const own = [eq(files.workspaceId, workspaceId)];
  let cursor: string | undefined;
  do {
    const page = await readPage(
      db,
      files,
      own,
      { by: [files.key] },
      { cursor, limit: FILES_AT_ONCE },
    );
    yield page.items;
    cursor = page.next ?? undefined;
  } while (cursor);
}

const readMeOf = (firm: string, madeAt: string): string => `${firm}
Exported ${madeAt}

data/   One JSON file for each kind of record. Records point to each other by id.
        Instants are in UTC. Money and readings are exact decimals, kept as text.
files/  Photos, documents, signatures and report PDFs. Each is named by its SHA-256
        as uploaded, which records give as fileKey, imageKey or pdfKey.

Work that a device has not yet synced is not included. Passwords and sign-ins never are.
All of it is as it stood at that moment.
`;

export async function workspaceExport(
  { db, files: store, now }: Dependencies,
  { workspaceId, workspace }: Actor,
  skipMissing: boolean,
): Promise<ExportFile> {
  const lost = new Set<string>();
  for await (const page of pagesOfFiles(db, workspaceId)) {
    for (const { key } of await lostAmong(store, page)) lost.add(key);
  }
  if (lost.size > 0 && !skipMissing) {
    const count = lost.size === 1 ? '1 file is' : `${lost.size} files are`;
    const message = `${count} missing from the server's disk. Ask whoever runs the server to restore the backup, or export the rest.`;
    throw new ApiError(409, 'files_missing', message);
  }

  const made = DateTime.fromJSDate(now(), { zone: workspace.timeZone }).startOf('second');
  async function* entriesOf(snapshot: Snapshot): AsyncGenerator<ZipEntry> {
    try {
      yield entryOfBytes('README.txt', readMeOf(workspace.name, String(made.toISO())));
      if (lost.size > 0) yield entryOfBytes('missing-files.txt', `${[...lost].join('\n')}\n`);
      for (const table of EXPORTED_TABLES) {
        const open = (): AsyncIterable<Buffer> => tableJson(snapshot, table);
        yield { path: `data/${exportNameOf(table)}.json`, open, compress: true };
      }
      for await (const page of jsonPagesOf(snapshot, files)) {
        for (const file of JSON.parse(`[${page}]`) as StoredFile[]) {
          const path = `files/${file.key}.${extensionOf(file)}`;
          if (!lost.has(file.key)) yield entryOfFile(store, { ...file, workspaceId }, path);
        }
      }
    } finally {
      await snapshot.discard();
    }
  }
  const name = `${workspace.name} export ${made.toISODate()}.zip`;
  const open = async (): Promise<Chunks> =>
    zipChunks(entriesOf(await takeSnapshot(db, workspaceId)));
  return { name, mime: ZIP_MIME, open };
}
