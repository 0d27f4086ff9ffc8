import { eq, isNotNull } from 'drizzle-orm';
import { getTableConfig } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { Db } from '../../database/db';
import { readPage } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { files } from '../../models/files';
import { incidentReports } from '../../models/incidents';
import { reports } from '../../models/reports';
import type { Actor } from '../accounts/actor';
import type { ExportFile } from './send';
import { entryOfFile, extensionOf, lostAmong } from './storedFiles';
import {
  EXPORTED_TABLES,
  exportNameOf,
  isExportedColumn,
  type ExportedTable,
} from './workspaceTables';
import { entryOfBytes, ZIP_MIME, zipChunks, type ZipEntry } from './zip';

const ROWS_AT_ONCE = 1000;
// One report can hold thousands of answers.
const REPORTS_AT_ONCE = 100;

/** By primary key and outside a transaction, which on the embedded database would stop all work. */
async function* pagesOf<T extends ExportedTable>(
  db: Db,
  table: T,
  workspaceId: string,
): AsyncGenerator<T['$inferSelect'][]> {
  const { columns, primaryKeys } = getTableConfig(table);
  const keyNames = primaryKeys[0]?.columns.map(({ name }) => name) ?? ['id'];
  const by = keyNames.flatMap((key) =>
    columns.filter(({ name }) => name === key && name !== table.workspaceId.name),
  );
  const limit = (table as ExportedTable) === reports ? REPORTS_AT_ONCE : ROWS_AT_ONCE;
  // An incident report reaches the firm only once its reporter has confirmed their email.
  const confirmed =
    (table as ExportedTable) === incidentReports ? isNotNull(incidentReports.requestId) : undefined;
  const own = [eq(table.workspaceId, workspaceId), confirmed];
  let cursor: string | undefined;
  do {
    const { items, next } = await readPage(db, table, own, { by }, { cursor, limit });
    if (items.length > 0) yield items;
    cursor = next ?? undefined;
  } while (cursor);
}

/** One JSON array, with a row on each line. */
async function* jsonOf(pages: AsyncIterable<Record<string, unknown>[]>): AsyncGenerator<Buffer> {
  let separator = '\n';
  yield Buffer.from('[');
  for await (const rows of pages) {
    const names = Object.keys(rows[0] ?? {}).filter(isExportedColumn);
    const lines = rows.map((row) => JSON.stringify(pick(row, names)));
    yield Buffer.from(separator + lines.join(',\n'));
    separator = ',\n';
  }
  yield Buffer.from('\n]\n');
}

const readMeOf = (firm: string, madeAt: string): string => `${firm}
Exported ${madeAt}

data/   One JSON file for each kind of record. Records point to each other by id.
        Instants are in UTC. Money and readings are exact decimals, kept as text.
files/  Photos, documents, signatures and report PDFs. Each is named by its SHA-256
        as uploaded, which records give as fileKey, imageKey or pdfKey.

Work that a device has not yet synced is not included. Passwords and sign-ins never are.
A change made while the export ran may show in one file and not in another.
`;

export async function workspaceExport(
  { db, files: store, now }: Dependencies,
  { workspaceId, workspace }: Actor,
  skipMissing: boolean,
): Promise<ExportFile> {
  const lost = new Set<string>();
  for await (const page of pagesOf(db, files, workspaceId)) {
    for (const { key } of await lostAmong(store, page)) lost.add(key);
  }
  if (lost.size > 0 && !skipMissing) {
    const count = lost.size === 1 ? '1 file is' : `${lost.size} files are`;
    const message = `${count} missing from the server's disk. Ask whoever runs the server to restore the backup, or export the rest.`;
    throw new ApiError(409, 'files_missing', message);
  }

  const made = DateTime.fromJSDate(now(), { zone: workspace.timeZone }).startOf('second');
  async function* entries(): AsyncGenerator<ZipEntry> {
    yield entryOfBytes('README.txt', readMeOf(workspace.name, String(made.toISO())));
    if (lost.size > 0) yield entryOfBytes('missing-files.txt', `${[...lost].join('\n')}\n`);
    for (const table of EXPORTED_TABLES) {
      const open = (): AsyncIterable<Buffer> => jsonOf(pagesOf(db, table, workspaceId));
      yield { path: `data/${exportNameOf(table)}.json`, open, compress: true };
    }
    for await (const page of pagesOf(db, files, workspaceId)) {
      for (const file of page.filter(({ key }) => !lost.has(key))) {
        yield entryOfFile(store, file, `files/${file.key}.${extensionOf(file)}`);
      }
    }
  }
  const name = `${workspace.name} export ${made.toISODate()}.zip`;
  return { name, mime: ZIP_MIME, open: () => zipChunks(entries()) };
}
