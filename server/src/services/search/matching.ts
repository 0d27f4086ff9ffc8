import type { RecordType } from '@emw/core/records/registry';
import { getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { containsWords, wordsOf } from '../records/searchText';
import { tableOf } from '../records/tables';

/** People also look for a record by the words of what it belongs to. */
const PARENTS: Partial<Record<RecordType, [field: string, type: RecordType]>> = {
  site: ['customerId', 'customer'],
  equipment: ['siteId', 'site'],
  maintenancePlan: ['equipmentId', 'equipment'],
  request: ['siteId', 'site'],
  visit: ['requestId', 'request'],
  proposal: ['requestId', 'request'],
};

function hasWord(workspaceId: string, type: RecordType, word: string): SQL {
  const columns: Record<string, PgColumn | undefined> = getTableColumns(tableOf(type));
  const own = containsWords(columns.searchText ?? sql`lower(${columns.name ?? sql`''`})`, word);
  const [field, parentType] = PARENTS[type] ?? [];
  if (!field || !parentType) return or(...own) as SQL;
  const parent = tableOf(parentType);
  const parents = sql`select ${parent.id} from ${parent}
    where ${parent.workspaceId} = ${workspaceId} and ${hasWord(workspaceId, parentType, word)}`;
  return or(...own, sql`${columns[field]} in (${parents})`) as SQL;
}

/** One condition for each word, which the record or any of its parents may hold. */
export const matchingWords = (workspaceId: string, type: RecordType, query: string): SQL[] =>
  wordsOf(query).map((word) => hasWord(workspaceId, type, word));
