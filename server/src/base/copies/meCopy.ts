import { OFFICE_ROLES } from '@emw/core/records/define';
import { canRead } from '@emw/core/records/permissions';
import type { ScheduleItem } from '@emw/core/records/stored';
import { DAY_MS } from '@emw/core/utils/calendar';
import type { CopyRecord } from '@emw/core/sync/wire';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { selectJson, selectRows } from '../../database/batchedReads';
import type { Db } from '../../database/db';
import { toInstant } from '../../models/columns';
import { conflicts } from '../../models/sync';
import { calendarEnd, calendarMember, calendarStart } from '../../models/work';
import { members } from '../../models/workspaces';
import { workspaceAt, type Actor } from '../actor';
import type { RowCache } from '../records/rowCache';
import type { Row } from '../records/tables';
import { describeConflicts } from '../records/conflicts';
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
  // `offset 0` keeps each parent an index probe, and spares the planner its choice of joins.
  const one = (table: string, id: string): SQL =>
    sql`(select * from ${sql.raw(table)}
      where workspace_id = ${workspaceId} and id = ${sql.raw(id)} offset 0)`;
  const items = await selectJson<ScheduleItem & { id: string }>(
    db,
    sql`select visit.id, visit.site_id as "siteId", request.title, request.priority,
        customer.name as "customerName", site.name as "siteName", site.address_text as "addressText",
        starts as "startAt", ends as "endAt", visit.status, cancel_reason as "cancelReason",
        cardinality(visit.equipment_ids) as "unitCount"
      from (
        select *, ${calendarStart} as starts, ${calendarEnd} as ends from visits
        where workspace_id = ${workspaceId} and ${calendarMember} = ${memberId}
          and ${calendarStart} < ${daysOn(DAYS_AHEAD)}
          and (${calendarStart} >= ${daysOn(-DAYS_BACK)}
            or status in ('planned', 'in_progress', 'completed'))
        order by starts desc, id limit ${MOST_VISITS}
      ) as visit,
      lateral ${one('requests', 'visit.request_id')} as request,
      lateral ${one('sites', 'visit.site_id')} as site,
      lateral ${one('customers', 'site.customer_id')} as customer
      order by starts, visit.id`,
  );
  return items.map(({ id, startAt, endAt, ...item }) =>
    readOnly('scheduleItem', id, { ...item, startAt: toInstant(startAt), endAt: toInstant(endAt) }),
  );
}

export async function loadMeCopy(
  rows: RowCache,
  actor: Actor,
  currentTemplates: Row<'templateVersion'>[],
  now: Date,
): Promise<CopyRecord[]> {
  const { db, workspaceId } = rows;
  const isOwn = eq(conflicts.memberId, actor.memberId);
  const isShown = OFFICE_ROLES.includes(actor.role) ? undefined : isOwn;
  const [workspaces, team, schedule, open] = await Promise.all([
    rows.loadIds('workspace', [workspaceId]),
    selectRows(db, members, eq(members.workspaceId, workspaceId), {
      orderBy: [members.name, members.id],
    }),
    scheduleOf(db, actor, now),
    selectRows(db, conflicts, and(eq(conflicts.workspaceId, workspaceId), isShown), {
      orderBy: [desc(isOwn), conflicts.ordinal],
      limit: MOST_CONFLICTS,
    }),
  ]);
  // A former member of the office may have left conflicts on records that they no longer see.
  const readable = open.filter(({ recordType }) => canRead(actor.role, recordType));

  return [
    ...copied(
      'workspace',
      workspaces.map((workspace) => workspaceAt(workspace, now)),
    ),
    ...team.map(({ id, name, role, removedAt }) =>
      readOnly('member', id, { name, role, removed: removedAt !== null }),
    ),
    ...currentTemplates.map((version) => copiedTemplate(version, true)),
    ...schedule,
    ...(await describeConflicts(rows, readable)).map(copiedConflict),
  ];
}
