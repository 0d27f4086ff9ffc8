import { id as idField, text } from '@emw/core/records/fields';
import { canRead } from '@emw/core/records/permissions';
import { RECORD_TYPES } from '@emw/core/records/registry';
import { eq, inArray } from 'drizzle-orm';
import type { Db } from '../../database/db';
import { pageQuery, readPage, type Page } from '../../database/paging';
import { conflicts } from '../../models/sync';
import type { Actor } from '../actor';
import { RowCache } from '../records/rowCache';
import { describeConflicts, type DescribedConflict } from '../records/conflicts';

const conflictQuery = pageQuery.extend({
  id: idField.optional(),
  visitId: idField.optional(),
  memberId: idField.optional(),
  recordType: text.optional(),
  recordId: text.optional(),
  field: text.optional(),
});

/** The open conflicts on records that this member may read, oldest first. */
export async function listConflicts(
  db: Db,
  { workspaceId, role }: Actor,
  query: unknown,
): Promise<Page<DescribedConflict & { resolved: false }>> {
  const { cursor, limit, ...filters } = conflictQuery.parse(query);
  const readable = RECORD_TYPES.filter((type) => canRead(role, type));
  const conditions = [
    eq(conflicts.workspaceId, workspaceId),
    inArray(conflicts.recordType, readable),
    ...Object.entries(filters).map(([name, value]) =>
      eq(conflicts[name as keyof typeof filters], value),
    ),
  ];
  const page = await readPage(
    db,
    conflicts,
    conditions,
    { by: [conflicts.ordinal] },
    { cursor, limit },
  );
  const described = await describeConflicts(new RowCache(db, workspaceId), page.items);
  return {
    items: described.map((conflict) => ({ ...conflict, resolved: false })),
    next: page.next,
  };
}
