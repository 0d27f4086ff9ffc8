import { visitFieldOf, WORK_TYPES, workFieldsOf } from '@emw/core/records/visitRecords';
import { visitStatusOf } from '@emw/core/rules/visitStatus';
import { getTableName, sql, type SQL } from 'drizzle-orm';
import { selectJson } from '../../database/batchedReads';
import { upsertRows } from '../../database/bulk';
import { queryRows } from '../../database/db';
import { visits } from '../../models/work';
import { visitsNeedingCorrection } from '../reports/corrections';
import { columnOf, tableOf, type Row } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';

interface Facts {
  id: string;
  hasWork: boolean;
  hasReport: boolean;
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

// `offset 0` keeps each test an index probe; the planner may otherwise hash a whole table.
const has = (table: string, condition = 'true', owner = 'visit_id'): string =>
  `exists (select from ${table}
    where workspace_id = firm and ${owner} = visit.id and (${condition}) offset 0)`;

/** `isRecorded`, for any of a visit's rows. */
const HAS_WORK = WORK_TYPES.map((type) => {
  const isFilled = type === 'entry' ? `<> ''` : 'is not null';
  const filled = workFieldsOf(type).map((field) => `"${columnOf(type, field).name}" ${isFilled}`);
  return has(
    getTableName(tableOf(type)),
    filled.join(' or '),
    columnOf(type, visitFieldOf(type)).name,
  );
}).join(' or ');

const IS_UNSETTLED = `${has('conflicts')} or ${has('reports', LACKS_ITS_SIGNATURE)}
  or ${has('awaited_files', `not ${IS_OF_A_CORRECTED_VERSION}`)}`;

const overVisits = (workspaceId: string, ids: string[]): SQL =>
  sql`unnest(${sql.param(ids)}::uuid[]) as visit(id), cast(${workspaceId} as uuid) as firm`;

/** What matters only once a visit has a report. It takes longer to plan than to run. */
async function reviewIssued(
  context: WriteContext,
  ids: string[],
): Promise<Record<'unsettled' | 'differing', Set<string>>> {
  if (ids.length === 0) return { unsettled: new Set(), differing: new Set() };
  const [unsettled, differing] = await Promise.all([
    selectJson<{ id: string }>(
      context.tx,
      sql`select visit.id from ${overVisits(context.workspaceId, ids)} where ${sql.raw(IS_UNSETTLED)}`,
    ),
    visitsNeedingCorrection(context, ids),
  ]);
  return { unsettled: new Set(unsettled.map(({ id }) => id)), differing };
}

/** Derives these visits' status again, and returns those that changed. */
export async function refreshVisits(
  context: WriteContext,
  visitIds: string[],
): Promise<Row<'visit'>[]> {
  const { tx, rows, workspaceId } = context;
  const ids = (await rows.loadIds('visit', visitIds)).map(({ id }) => id);
  if (ids.length === 0) return [];
  const facts = await queryRows<Facts>(
    tx,
    sql`select visit.id,
      ${sql.raw(HAS_WORK)} as "hasWork",
      ${sql.raw(has('reports'))} as "hasReport"
    from ${overVisits(workspaceId, ids)}`,
  );
  const issued = facts.filter(({ hasReport }) => hasReport).map(({ id }) => id);
  const { unsettled, differing } = await reviewIssued(context, issued);

  const changed = facts.flatMap((known) => {
    const visit = rows.get('visit', known.id) as Row<'visit'>;
    const cancelled = visit.cancelReason !== null;
    const status = visitStatusOf({
      ...known,
      cancelled,
      unsettled: unsettled.has(known.id),
      downloaded: false,
    });
    const needsCorrection = differing.has(known.id);
    if (status === visit.status && needsCorrection === visit.needsCorrection) return [];
    return [Object.assign(visit, { status, needsCorrection })];
  });
  await upsertRows(tx, visits, changed);
  return changed;
}
