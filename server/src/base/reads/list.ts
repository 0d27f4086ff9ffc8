import * as field from '@emw/core/records/fields';
import type { RecordType } from '@emw/core/records/registry';
import { isRemovable } from '@emw/core/records/removal';
import { dayAt } from '@emw/core/utils/calendar';
import { and, arrayOverlaps, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';
import * as z from 'zod';
import type { Db } from '../../database/db';
import {
  pageQuery,
  readPage,
  type Ordering,
  type Page,
  type PageQuery,
} from '../../database/paging';
import { invalid } from '../../errors';
import { WordMatcher } from './matching';
import { unitConditionsOf, unitFilters } from './unitFilters';
import { answersOf } from './read';
import { inUse } from '../records/inUse';
import { RowCache } from '../records/rowCache';
import { INTERNAL_COLUMNS, tableOf, type RecordRow } from '../records/tables';

type Columns = Record<string, PgColumn | undefined>;

const listQuery = z.object({ q: field.text.optional() }).catchall(field.prose);

/** How a query string spells a value of each SQL type. */
const FILTER_VALUES: Record<string, z.ZodType> = {
  uuid: field.id,
  'uuid[]': field.id,
  boolean: z.stringbool('Enter true or false.'),
  integer: z.coerce.number().pipe(z.int32('Enter a whole number.')),
  date: field.date,
  'timestamp(3) with time zone': field.instant,
};

function filterOn(columns: Columns, name: string, sent: string): SQL {
  const column = Object.hasOwn(columns, name) && !INTERNAL_COLUMNS.has(name) && columns[name];
  if (!column || column.dataType === 'json' || name === 'content') {
    throw invalid({ [name]: `This list cannot be filtered by "${name}".` });
  }
  const schema = FILTER_VALUES[column.getSQLType()];
  // Text may itself hold a comma.
  if (!schema) return inArray(column, [sent, ...sent.split(',')]);
  const { data: values, error } = z.array(schema).safeParse(sent.split(','));
  if (error) throw invalid({ [name]: error.issues[0]?.message ?? 'This value is not valid.' });
  return column.dataType === 'array' ? arrayOverlaps(column, values) : inArray(column, values);
}

/** `removed=true` asks for what could be put back, and `removed=any` for everything. */
function removalFilter(
  type: RecordType,
  workspaceId: string,
  filters: Record<string, string>,
): SQL | undefined {
  const { removed } = filters;
  if (removed === 'any') return undefined;
  const columns: Columns = getTableColumns(tableOf(type));
  const asked = removed === undefined ? undefined : filterOn(columns, 'removed', removed);
  if (removed !== undefined && removed !== 'false') return asked;
  // A request can always be opened, and then shows all of its work.
  if (filters.requestId) return isRemovable(type) ? filterOn(columns, 'removed', 'false') : asked;
  // So can a unit, with its components and its cover.
  if (filters.equipmentId && !isRemovable(type)) return asked;
  return and(asked, inUse(type, workspaceId));
}

function orderingOf({ id, sortKey, number, ordinal, startAt, nextDue }: Columns): Ordering {
  const by = [sortKey ?? number ?? ordinal ?? startAt ?? nextDue, id].filter((column) => !!column);
  return { by, descending: number !== undefined };
}

interface ListOptions {
  latestFirst?: boolean;
  rows?: RowCache;
  words?: WordMatcher;
  /** For what depends on the day, such as cover. */
  now?: Date;
}

/** What a list's query asks for. Every column is a filter, and `q` matches parts of words. */
export async function listConditionOf(
  rows: RowCache,
  type: RecordType,
  query: unknown,
  { words = new WordMatcher(rows.db, rows.workspaceId), now = new Date() }: ListOptions = {},
): Promise<SQL | undefined> {
  const { workspaceId } = rows;
  const { q, ...filters } = listQuery.parse(query);
  const table = tableOf(type);
  const columns: Columns = getTableColumns(table);
  const ofUnits = type === 'equipment' ? unitFilters.parse(filters) : {};
  const [workspace] = ofUnits.cover ? await rows.loadIds('workspace', [workspaceId]) : [];
  const ofColumns = Object.entries(omit(filters, ['removed', ...Object.keys(ofUnits)]));
  return and(
    eq(table.workspaceId, workspaceId),
    ...ofColumns.map(([name, sent]) => filterOn(columns, name, sent)),
    ...unitConditionsOf(
      ofUnits,
      workspaceId,
      dayAt(now.toISOString(), workspace?.timeZone ?? 'UTC'),
    ),
    removalFilter(type, workspaceId, filters),
    await words.conditionFor(type, q ?? ''),
  );
}

export async function listRecords(
  db: Db,
  workspaceId: string,
  type: RecordType,
  query: object,
  { latestFirst = false, rows = new RowCache(db, workspaceId), ...options }: ListOptions = {},
): Promise<Page<RecordRow>> {
  const table = tableOf(type);
  const place = pageQuery.parse(query);
  const condition = await listConditionOf(
    rows,
    type,
    omit(query as PageQuery, ['cursor', 'limit']),
    options,
  );
  const ordering = {
    ...orderingOf(getTableColumns(table)),
    ...(latestFirst && { descending: true }),
  };
  const page = await readPage(db, table, [condition], ordering, place);
  const items = await answersOf(rows, type, page.items as RecordRow[]);
  return { items, next: page.next };
}
