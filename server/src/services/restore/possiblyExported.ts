import type { WorkFlag } from '@emw/core/business/invoicing';
import { clockOf } from '@emw/core/report/wording';
import { sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { isAnyOf } from '../../database/bulk';
import { queryRows, type Db } from '../../database/db';
import type { CurrentLine } from '../invoicing/lines';
import { lastRestoreOf } from './review';

/**
 * Work from before the last restore that is in no exported package may be in one that the backup
 * lacks. It counts by when it was done, since a device may have given it back later. A proposal that
 * an owner marked as accepted in the review bears the restore's own time.
 */
export async function restoreFlagsOf(
  db: Db,
  { workspaceId, workspace }: Actor,
  current: CurrentLine[],
): Promise<(workId: string) => WorkFlag[]> {
  const last = await lastRestoreOf(db, workspaceId);
  if (!last) return () => [];

  const { restoredAt } = last;
  const ids = current.map(({ line }) => line.id);
  const doneIds = current.flatMap(({ line, doneAt }) =>
    doneAt && doneAt < restoredAt ? line.id : [],
  );
  const inDoubt = await queryRows<{ id: string }>(
    db,
    sql`select unnest(${sql.param(doneIds)}::uuid[]) as id
      union select visit_id from reports where workspace_id = ${workspaceId}
        and ${isAnyOf(sql`visit_id`, ids)} and created_at < ${restoredAt}
      union select id from proposals where workspace_id = ${workspaceId} and answered_at = ${restoredAt}
      except select work_id from invoice_lines as line
        join invoice_packages as kept on (kept.workspace_id, kept.id) = (line.workspace_id, package_id)
        where line.workspace_id = ${workspaceId} and exported_at is not null
          and ${isAnyOf(sql`work_id`, ids)}`,
  );
  const flaggedIds = new Set(inDoubt.map(({ id }) => id));
  const day = clockOf(workspace.timeZone).day(restoredAt);
  const message = `Possibly exported already: the server was restored from a backup on ${day}. Check your invoicing system.`;
  return (workId) => (flaggedIds.has(workId) ? [{ kind: 'restored', message }] : []);
}
