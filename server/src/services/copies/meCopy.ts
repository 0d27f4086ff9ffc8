import { OFFICE_ROLES } from '@emw/core/records/define';
import { DAY_MS } from '@emw/core/rules/retention';
import type { CopyRecord } from '@emw/core/sync/wire';
import { and, between, desc, eq, inArray, lt, or, sql } from 'drizzle-orm';
import type { Db } from '../../database/db';
import { customers, sites } from '../../models/register';
import { conflicts } from '../../models/sync';
import { requests, visits } from '../../models/work';
import { members } from '../../models/workspaces';
import { workspaceAt, type Actor } from '../accounts/actor';
import type { RowCache } from '../records/rowCache';
import type { Row } from '../records/tables';
import { describeConflicts } from '../sync/conflicts';
import { copied, copiedConflict, copiedTemplate, readOnly } from './records';

// Two days back covers "today" in every time zone.
const DAYS_BACK = 2;
const DAYS_AHEAD = 14;
// The rest follow as these are finished or resolved.
const MOST_VISITS = 500;
const MOST_CONFLICTS = 500;

async function scheduleOf(db: Db, actor: Actor, now: Date): Promise<CopyRecord[]> {
  const { workspaceId, memberId } = actor;
  const daysOn = (days: number): string => new Date(now.getTime() + days * DAY_MS).toISOString();
  const parent = (table: typeof requests | typeof sites | typeof customers, id: unknown) =>
    and(eq(table.workspaceId, workspaceId), sql`${table.id} = ${id}`);
  const items = await db
    .select({
      id: visits.id,
      siteId: visits.siteId,
      title: requests.title,
      priority: requests.priority,
      customerName: customers.name,
      siteName: sites.name,
      addressText: sites.addressText,
      startAt: visits.startAt,
      endAt: visits.endAt,
      status: visits.status,
      cancelReason: visits.cancelReason,
      unitCount: sql<number>`cardinality(${visits.equipmentIds})`,
    })
    .from(visits)
    .innerJoin(requests, parent(requests, visits.requestId))
    .innerJoin(sites, parent(sites, visits.siteId))
    .innerJoin(customers, parent(customers, sites.customerId))
    .where(
      and(
        eq(visits.workspaceId, workspaceId),
        eq(visits.technicianId, memberId),
        lt(visits.startAt, daysOn(DAYS_AHEAD)),
        or(
          between(visits.startAt, daysOn(-DAYS_BACK), daysOn(DAYS_AHEAD)),
          inArray(visits.status, ['planned', 'in_progress', 'completed']),
        ),
      ),
    )
    .orderBy(desc(visits.startAt), visits.id)
    .limit(MOST_VISITS);
  return items.reverse().map(({ id, ...item }) => readOnly('scheduleItem', id, item));
}

export async function loadMeCopy(
  rows: RowCache,
  actor: Actor,
  currentTemplates: Row<'templateVersion'>[],
  now: Date,
): Promise<CopyRecord[]> {
  const { db, workspaceId } = rows;
  const workspaces = await rows.loadIds('workspace', [workspaceId]);
  const team = await db
    .select()
    .from(members)
    .where(eq(members.workspaceId, workspaceId))
    .orderBy(members.name, members.id);
  const onlyOwn = OFFICE_ROLES.includes(actor.role)
    ? undefined
    : eq(conflicts.memberId, actor.memberId);
  const open = await db
    .select()
    .from(conflicts)
    .where(and(eq(conflicts.workspaceId, workspaceId), onlyOwn))
    .orderBy(desc(eq(conflicts.memberId, actor.memberId)), conflicts.ordinal)
    .limit(MOST_CONFLICTS);

  return [
    ...copied(
      'workspace',
      workspaces.map((workspace) => workspaceAt(workspace, now)),
    ),
    ...team.map(({ id, name, role, removedAt }) =>
      readOnly('member', id, { name, role, removed: removedAt !== null }),
    ),
    ...currentTemplates.map((version) => copiedTemplate(version, true)),
    ...(await scheduleOf(db, actor, now)),
    ...(await describeConflicts(rows, open)).map(copiedConflict),
  ];
}
