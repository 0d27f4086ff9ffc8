// What names a file, and so who may read it and how long it is kept.
import { FILE_NAMING_TYPES } from '@emw/core/records/relations';
import type { RecordType } from '@emw/core/records/registry';
import { and, eq, getTableColumns, lt, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../database/bulk';
import { queryRows, type Db } from '../../database/db';
import { evidencePacks } from '../../models/business';
import { documents, photos } from '../../models/fieldWork';
import { reports, signatures } from '../../models/reports';
import { conflicts, history, takesFileOff } from '../../models/sync';
import { tableOf, type WorkspaceTable } from '../records/tables';

const KEY_COLUMNS = ([...FILE_NAMING_TYPES] as RecordType[]).flatMap((type) => {
  const table = tableOf(type);
  const columns: PgColumn[] = Object.values(getTableColumns(table));
  return columns.filter(({ name }) => name.endsWith('_key')).map((column) => ({ table, column }));
});

/** Any hash in a text. Taking a fingerprint for a key keeps a file at worst. */
export const keysIn = (text: SQLWrapper): SQL =>
  sql`(regexp_matches(${text}::text, '"([0-9a-f]{64})"', 'g'))[1]`;

/** A query for the keys that records and open conflicts hold, a report's content aside. */
export const keysOfRecords = (workspaceId: string): SQL =>
  sql.join(
    [
      ...KEY_COLUMNS.map(
        ({ table, column }) =>
          sql`select ${column} as key from ${table} where ${table.workspaceId} = ${workspaceId}`,
      ),
      sql`select ${keysIn(conflicts.localValue)} from ${conflicts} where ${conflicts.workspaceId} = ${workspaceId}`,
    ],
    sql` union all `,
  );

export const keysOfPacks = (workspaceId: string): SQL =>
  sql`select ${keysIn(evidencePacks.items)} from ${evidencePacks}
    where ${evidencePacks.workspaceId} = ${workspaceId}`;

const anyRow = (
  table: WorkspaceTable,
  workspaceId: string,
  ...conditions: (SQL | undefined)[]
): SQL =>
  sql`exists (select from ${table} where ${and(eq(table.workspaceId, workspaceId), ...conditions)})`;

const isFirstFile = sql`${photos.revs} ->> 'fileKey' like '1-%'`;

/** Technicians can name any key in a photo of their own, which must not open an office document again. */
const isShownByOffice = (workspaceId: string, key: string, removedAt: string): SQL | undefined =>
  or(
    anyRow(documents, workspaceId, eq(documents.fileKey, key)),
    ...[reports, signatures].map((table) => anyRow(table, workspaceId, eq(table.pdfKey, key))),
    anyRow(
      photos,
      workspaceId,
      eq(photos.fileKey, key),
      lt(photos.createdAt, removedAt),
      isFirstFile,
    ),
  );

const isShown = (workspaceId: string, key: string, visitIds: string[]): SQL | undefined =>
  or(
    sql`exists (select from (${keysOfRecords(workspaceId)}) as named where key = ${key})`,
    anyRow(
      reports,
      workspaceId,
      isAnyOf(reports.visitId, visitIds),
      sql`strpos(${reports.content}, ${key}) > 0`,
    ),
  );

/** It was taken off a photo or a document, and no other record, conflict or report still shows it. */
export async function isRemovedFile(db: Db, workspaceId: string, key: string): Promise<boolean> {
  const removals = await db
    .select({ type: history.recordType, subjectId: history.subjectId, at: history.receivedAt })
    .from(history)
    .where(and(eq(history.workspaceId, workspaceId), eq(history.oldValue, key), takesFileOff))
    .orderBy(history.ordinal);
  if (removals.length === 0) return false;
  const ofDocument = removals.find(({ type }) => type === 'document');
  const shown = ofDocument
    ? isShownByOffice(workspaceId, key, ofDocument.at)
    : isShown(
        workspaceId,
        key,
        removals.map(({ subjectId }) => subjectId),
      );
  return (await queryRows(db, sql`select where ${shown}`)).length === 0;
}
