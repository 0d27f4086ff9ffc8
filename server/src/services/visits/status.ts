import { visitStatusOf } from '@emw/core/rules/visitStatus';
import { sql } from 'drizzle-orm';
import { upsertRows } from '../../database/bulk';
import { queryRows } from '../../database/db';
import { visits } from '../../models/work';
import { visitsNeedingCorrection } from '../reports/corrections';
import type { Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';

interface Facts {
  id: string;
  hasWork: boolean;
  hasReport: boolean;
  unsettled: boolean;
}

// A file lost with a phone must not block for good: a correction that does without it settles the visit.
const IS_OF_A_CORRECTED_VERSION = `exists (
  select from reports as earlier
  join reports as later using (workspace_id, visit_id)
  left join signatures as signature
    on signature.workspace_id = earlier.workspace_id and signature.report_version_id = earlier.id
  where earlier.workspace_id = awaited_files.workspace_id and earlier.visit_id = visit.id
    and awaited_files.record_id in (earlier.id, signature.id)
    and later.version > earlier.version and strpos(later.content, earlier.content_hash) > 0)`;

const LACKS_ITS_SIGNATURE = `outcome = 'signed'
  and not exists (select from signatures
    where workspace_id = reports.workspace_id and report_version_id = reports.id)
  and not exists (select from reports as later
    where later.workspace_id = reports.workspace_id and later.visit_id = visit.id
      and later.version > reports.version and strpos(later.content, reports.content_hash) > 0)`;

/** Derives these visits' status again, and returns those that changed. */
export async function refreshVisits(
  context: WriteContext,
  visitIds: string[],
): Promise<Row<'visit'>[]> {
  const { tx, rows, workspaceId } = context;
  const ids = (await rows.loadIds('visit', visitIds)).map(({ id }) => id);
  if (ids.length === 0) return [];
  // `offset 0` keeps each test an index probe; the planner may otherwise hash a whole table.
  const has = (table: string, condition = 'true', owner = 'visit_id') =>
    sql`exists (select from ${sql.raw(table)} where workspace_id = ${workspaceId}
      and ${sql.raw(owner)} = visit.id and (${sql.raw(condition)}) offset 0)`;
  const facts = await queryRows<Facts>(
    tx,
    sql`select visit.id,
      ${has('entries', `value <> '' or note <> ''`)} or ${has('findings', 'text is not null')}
        or ${has('work_items', 'text is not null')}
        or ${has('photos', 'file_key is not null', 'owner_id')} as "hasWork",
      ${has('reports')} as "hasReport",
      ${has('conflicts')} or ${has('awaited_files', `not ${IS_OF_A_CORRECTED_VERSION}`)}
        or ${has('reports', LACKS_ITS_SIGNATURE)} as unsettled
    from unnest(${sql.param(ids)}::uuid[]) as visit(id)`,
  );
  const issued = facts.filter(({ hasReport }) => hasReport).map(({ id }) => id);
  const differing = issued.length > 0 ? await visitsNeedingCorrection(context, issued) : new Set();

  const changed = facts.flatMap((known) => {
    const visit = rows.get('visit', known.id) as Row<'visit'>;
    const cancelled = visit.cancelReason !== null;
    const status = visitStatusOf({ ...known, cancelled, downloaded: false });
    const needsCorrection = differing.has(known.id);
    if (status === visit.status && needsCorrection === visit.needsCorrection) return [];
    return [Object.assign(visit, { status, needsCorrection })];
  });
  await upsertRows(tx, visits, changed);
  return changed;
}
