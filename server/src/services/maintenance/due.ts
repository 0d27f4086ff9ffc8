import type { DueCounts, DueSite } from '@emw/core/business/planning';
import * as field from '@emw/core/records/fields';
import { dueHorizonOf, jobTitleOf } from '@emw/core/rules/recurrence';
import { dayAt, monthEndOf } from '@emw/core/utils/calendar';
import { and, between, eq, lt, lte, not, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../../base/actor';
import { WordMatcher } from '../../base/reads/matching';
import { answersOf } from '../../base/reads/read';
import { inUse } from '../../base/records/inUse';
import { planIsBooked } from '../../base/records/planVisits';
import { RowCache } from '../../base/records/rowCache';
import type { RecordRow } from '../../base/records/tables';
import { selectJson } from '../../database/batchedReads';
import { after, cursorOf, pageQuery, readPage, type Page } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { maintenancePlans as plans } from '../../models/maintenance';
import { customers, equipment, sites } from '../../models/register';

const todayOf = ({ now }: Dependencies, { workspace }: Actor): string =>
  dayAt(now().toISOString(), workspace.timeZone);

const plansInUse = (workspaceId: string): SQL | undefined =>
  and(eq(plans.workspaceId, workspaceId), inUse('maintenancePlan', workspaceId));

export const waitsForVisit = (workspaceId: string): SQL | undefined =>
  and(plansInUse(workspaceId), eq(plans.active, true), not(planIsBooked));

export const isDueSoon = (now: Date, zone: string, workspaceId: string): SQL | undefined =>
  and(waitsForVisit(workspaceId), lte(plans.nextDue, dueHorizonOf(dayAt(now.toISOString(), zone))));

const dueQuery = pageQuery.extend({ until: field.date.optional() });

type DueRow = Omit<DueSite, 'title'> & { actions: string[] };

/** Plans with no visit, by site. The site that has waited longest comes first. */
export async function listDueSites(
  dependencies: Dependencies,
  actor: Actor,
  query: unknown,
): Promise<Page<DueSite>> {
  const { workspaceId } = actor;
  const { until = dueHorizonOf(todayOf(dependencies, actor)), ...page } = dueQuery.parse(query);
  const key = [sql`min(${plans.nextDue})`, equipment.siteId];
  const soonestFirst = sql`order by ${plans.nextDue}, ${equipment.sortKey}, ${plans.id}`;
  const later = page.cursor && after({ by: [plans.nextDue, equipment.siteId] }, page.cursor, key);
  const found = await selectJson<DueRow>(
    dependencies.db,
    sql`select due.*, json_build_object('customerId', customer.name, 'siteId', site.name) as labels
      from (
        select ${equipment.siteId} as "siteId", min(${plans.nextDue}) as "nextDue",
          count(distinct ${equipment.id}) as "unitCount",
          array_agg(${plans.id} ${soonestFirst}) as "planIds",
          array_agg(${plans.nextAction}) as actions
        from ${plans} join ${equipment}
          on (${equipment.workspaceId}, ${equipment.id}) = (${plans.workspaceId}, ${plans.equipmentId})
        where ${and(waitsForVisit(workspaceId), lte(plans.nextDue, until))}
        group by ${equipment.siteId} ${sql`having ${later}`.if(later)}
        order by 2, 1 limit ${page.limit + 1}) as due
      join ${sites} as site on (site.workspace_id, site.id) = (${workspaceId}, due."siteId")
      join ${customers} as customer
        on (customer.workspace_id, customer.id) = (site.workspace_id, site.customer_id)
      order by "nextDue", "siteId"`,
  );
  const items = found.slice(0, page.limit).map(({ actions, ...site }) => ({
    ...site,
    title: jobTitleOf(actions.map((nextAction) => ({ nextAction }))),
  }));
  const last = found.length > page.limit ? items.at(-1) : undefined;
  return { items, next: last ? cursorOf([last.nextDue, last.siteId]) : null };
}

export async function countDue(dependencies: Dependencies, actor: Actor): Promise<DueCounts> {
  const today = todayOf(dependencies, actor);
  const monthEnd = monthEndOf(today);
  const [counts] = await selectJson<DueCounts>(
    dependencies.db,
    sql`select count(*) filter (where next_due < ${today}) as overdue,
        count(*) filter (where next_due between ${today} and ${monthEnd}) as "thisMonth",
        count(*) filter (where next_due > ${monthEnd}) as "nextMonth"
      from ${plans}
      where ${isDueSoon(dependencies.now(), actor.workspace.timeZone, actor.workspaceId)}`,
  );
  return counts!;
}

const flag = z.stringbool('Enter true or false.').optional();
const planQuery = pageQuery.extend({
  q: field.text.optional(),
  active: flag,
  booked: flag,
  due: z
    .string()
    .regex(/^(overdue|(19|2\d)\d\d-(0[1-9]|1[0-2]))$/, 'Enter overdue, or a month as YYYY-MM.')
    .optional(),
});

function isDue(due: string, today: string): SQL {
  if (due === 'overdue') return lt(plans.nextDue, today);
  return between(plans.nextDue, `${due}-01`, monthEndOf(`${due}-01`));
}

/** Plans by due date, with the filters that the list of every record type lacks. */
export async function listPlans(
  dependencies: Dependencies,
  actor: Actor,
  query: unknown,
): Promise<Page<RecordRow>> {
  const { db } = dependencies;
  const { workspaceId } = actor;
  const { q = '', active, booked, due, ...page } = planQuery.parse(query);
  const conditions = [
    plansInUse(workspaceId),
    active === undefined ? undefined : eq(plans.active, active),
    booked === undefined ? undefined : eq(planIsBooked, booked),
    due === undefined ? undefined : isDue(due, todayOf(dependencies, actor)),
    await new WordMatcher(db, workspaceId).conditionFor('maintenancePlan', q),
  ];
  const order = { by: [plans.nextDue, plans.id] };
  const { items, next } = await readPage(db, plans, conditions, order, page);
  return { items: await answersOf(new RowCache(db, workspaceId), 'maintenancePlan', items), next };
}
