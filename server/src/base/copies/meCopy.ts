import { OFFICE_ROLES } from '@emw/core/records/define';
import { canRead } from '@emw/core/records/permissions';
import type { ScheduleItem } from '@emw/core/records/stored';
import { DAY_MS } from '@emw/core/utils/calendar';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { selectJson, selectRows } from '../../database/batchedReads';
import { toInstant } from '../../models/columns';
import { conflicts } from '../../models/sync';
import { calendarEnd, calendarStart, isInCalendarOf } from '../../models/work';
import { members } from '../../models/workspaces';
import { workspaceAt } from '../actor';
import { describeConflicts } from '../records/conflicts';
import { currentTemplateVersions } from '../records/currentTemplates';
import { partNames } from './partNames';
import {
  copied,
  printed,
  readOnly,
  sortable,
  type CopyShape,
  type LiveKind,
  type Reading,
  type StampedKind,
} from './sections';
import { copiedConflict, copiedTemplate } from './sharedKinds';

// Two days back covers "today" in every time zone.
const DAYS_BACK = 2;
const DAYS_AHEAD = 14;
// The rest follow as these are finished or resolved.
const MOST_VISITS = 500;
const MOST_CONFLICTS = 500;

const dayNumberOf = (now: Date): number => Math.floor(now.getTime() / DAY_MS);

/** What a member's copy depends on besides the tables. The schedule moves on a day at a time. */
export const circumstancesOf = ({ actor, now }: Reading): unknown[] => [
  actor.memberId,
  dayNumberOf(now),
];

const schedule: StampedKind = {
  name: 'scheduleItem',
  most: MOST_VISITS,
  async list({ rows: { db }, actor: { workspaceId, memberId }, now }) {
    const daysOn = (days: number): string =>
      new Date((dayNumberOf(now) + days) * DAY_MS).toISOString();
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
          where workspace_id = ${workspaceId} and ${isInCalendarOf(memberId)}
            and ${calendarStart} < ${daysOn(DAYS_AHEAD + 1)}
            and (${calendarStart} >= ${daysOn(-DAYS_BACK)}
              or status in ('planned', 'in_progress', 'completed'))
          order by starts desc, id limit ${MOST_VISITS}
        ) as visit,
        lateral ${one('requests', 'visit.request_id')} as request,
        lateral ${one('sites', 'visit.site_id')} as site,
        lateral ${one('customers', 'site.customer_id')} as customer`,
    );
    return items.map(({ id, ...item }) => {
      const values = { ...item, startAt: toInstant(item.startAt), endAt: toInstant(item.endAt) };
      const records = [readOnly('scheduleItem', id, values)];
      return { ownerId: memberId, key: id, order: values.startAt, records };
    });
  },
};

const team: StampedKind = {
  name: 'member',
  async list({ rows: { db }, actor: { workspaceId, memberId } }) {
    const found = await selectRows(db, members, eq(members.workspaceId, workspaceId));
    return found.map(({ id, name, role, removedAt }) => ({
      ...{ ownerId: memberId, key: id, order: name.toLowerCase() },
      records: [readOnly('member', id, { name, role, removed: removedAt !== null })],
    }));
  },
};

const currentTemplates: StampedKind = {
  name: 'template',
  async list({ rows: { db }, actor: { workspaceId, memberId } }) {
    const versions = await currentTemplateVersions(db, workspaceId);
    return versions.map((version) => ({
      ...{ ownerId: memberId, key: version.templateId, order: sortable(version.ordinal) },
      records: [copiedTemplate(version, true)],
    }));
  },
};

/** A trial ends without a write. */
const workspace: LiveKind = {
  name: 'workspace',
  async read({ rows, actor, now }) {
    const found = await rows.loadIds('workspace', [actor.workspaceId]);
    const current = found.map((row) => workspaceAt(row, now));
    return [printed(actor.memberId, copied('workspace', current))];
  },
};

const openConflicts: LiveKind = {
  name: 'conflicts',
  async read({ rows, actor: { workspaceId, memberId, role } }) {
    const isOwn = eq(conflicts.memberId, memberId);
    const isShown = OFFICE_ROLES.includes(role) ? undefined : isOwn;
    const open = await selectRows(
      rows.db,
      conflicts,
      and(eq(conflicts.workspaceId, workspaceId), isShown),
      { orderBy: [desc(isOwn), conflicts.ordinal], limit: MOST_CONFLICTS },
    );
    // A former member of the office may have left conflicts on records that they no longer see.
    const readable = open.filter(({ recordType }) => canRead(role, recordType));
    if (readable.length === 0) return [];
    return [printed(memberId, (await describeConflicts(rows, readable)).map(copiedConflict))];
  },
};

export const ME_COPY: CopyShape = {
  live: [workspace, openConflicts],
  stamped: [team, schedule, currentTemplates, partNames],
};
