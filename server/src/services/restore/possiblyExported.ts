import type { WorkFlag, WorkLine } from '@emw/core/business/invoicing';
import { clockOf } from '@emw/core/report/wording';
import { desc, eq, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { isAnyOf } from '../../database/bulk';
import { queryRows, type Db } from '../../database/db';
import { restores } from '../../models/restores';
import { visitIsFinished, visitPerformedAt } from '../../models/work';

/**
 * Work that could be invoiced before the last restore, and is in no exported package, may be in one
 * that the backup lacks. A visit counts by when it was done, since a device may have given it back
 * later. Parts and proposals go with their request.
 */
export async function restoreFlagsOf(
  db: Db,
  { workspaceId, workspace }: Actor,
  lines: WorkLine[],
): Promise<(line: WorkLine) => WorkFlag[]> {
  const [last] = await db
    .select()
    .from(restores)
    .where(eq(restores.workspaceId, workspaceId))
    .orderBy(desc(restores.skippedTo))
    .limit(1);
  if (!last) return () => [];

  const { restoredAt } = last;
  const requestIds = new Set(lines.map(({ request }) => request.id));
  const earlier = await queryRows<{ id: string }>(
    db,
    sql`select unnest(array[id, request_id]) as id from visits
      where workspace_id = ${workspaceId} and ${isAnyOf(sql`request_id`, requestIds)}
        and ${visitIsFinished} and (${visitPerformedAt} < ${restoredAt} or exists (
          select from reports where workspace_id = ${workspaceId} and visit_id = visits.id
            and created_at < ${restoredAt}))
      union select id from requests where workspace_id = ${workspaceId}
        and ${isAnyOf(sql`id`, requestIds)} and closed_at < ${restoredAt}`,
  );
  const exported = await queryRows<{ id: string }>(
    db,
    sql`select work_id as id from invoice_lines as line
      join invoice_packages as kept on (kept.workspace_id, kept.id) = (line.workspace_id, package_id)
      where line.workspace_id = ${workspaceId} and exported_at is not null
        and ${isAnyOf(
          sql`work_id`,
          lines.map(({ id }) => id),
        )}`,
  );
  const [earlierIds, exportedIds] = [earlier, exported].map(
    (rows) => new Set(rows.map(({ id }) => id)),
  );
  const day = clockOf(workspace.timeZone).day(restoredAt);
  const message = `Possibly exported already: the server was restored from a backup on ${day}. Check your invoicing system.`;
  return ({ type, id, request }) =>
    earlierIds!.has(type === 'visit' ? id : request.id) && !exportedIds!.has(id)
      ? [{ kind: 'restored', message }]
      : [];
}
