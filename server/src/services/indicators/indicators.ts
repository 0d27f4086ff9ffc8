import {
  PROPOSAL_EVENTS,
  type Counted,
  type Indicators,
  type ProposalEvent,
  type ProposalTotals,
} from '@emw/core/business/indicators';
import { instantsOf, sliced, type Period } from '@emw/core/business/period';
import { dayAt } from '@emw/core/utils/calendar';
import { roundMoney } from '@emw/core/utils/money';
import { and, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { sumBy, uniq } from 'es-toolkit';
import { queryRows, type Db } from '../../database/db';
import type { Dependencies } from '../../dependencies';
import { maintenancePlans } from '../../models/maintenance';
import { proposals } from '../../models/proposals';
import { isNotCancelled, requests, visitIsCompleted, visitPerformedAt } from '../../models/work';
import type { Actor } from '../../base/actor';
import { idsOutOfUse, inUse } from '../../base/records/inUse';
import { tableOf } from '../../base/records/tables';

/** The workspace's proposals in use whose moment lies in the period. */
function within({ workspaceId, workspace }: Actor, period: Period, moment: SQLWrapper): SQL {
  const { start, end } = instantsOf(period, workspace.timeZone);
  return sql`workspace_id = ${workspaceId} and ${moment} >= ${start} and ${moment} < ${end}
    and ${inUse('proposal', workspaceId)}`;
}

async function proposalTotals(db: Db, actor: Actor, period: Period): Promise<ProposalTotals[]> {
  const sums = sql`currency, count(*) as count, sum(total::numeric) as amount from ${proposals}`;
  const found = await queryRows<{
    event: ProposalEvent;
    currency: string;
    count: number;
    amount: string;
  }>(
    db,
    sql`select case status when 'withdrawn' then status else 'sent' end as event, ${sums}
      where ${within(actor, period, proposals.sentAt)} group by event, currency
    union all select status, ${sums} where ${within(actor, period, proposals.answeredAt)}
      and status in ('accepted', 'declined') group by status, currency
    order by currency`,
  );
  return uniq(found.map(({ currency }) => currency)).map((currency) => {
    const totals = PROPOSAL_EVENTS.map((event) => {
      const { count = 0, amount = '0' } =
        found.find((row) => row.currency === currency && row.event === event) ?? {};
      return [event, { count, amount: roundMoney(amount, currency) }];
    });
    return { currency, ...Object.fromEntries(totals) } as ProposalTotals;
  });
}

export async function readIndicators(
  { db, now }: Dependencies,
  actor: Actor,
  period: Period,
): Promise<Indicators> {
  const zone = actor.workspace.timeZone;
  const { step, slices } = sliced(period);
  const spans = slices.map((slice) => instantsOf(slice, zone));
  const edge = (name: 'start' | 'end'): SQL =>
    sql`${sql.param(spans.map((span) => span[name]))}::timestamptz[]`;
  // A count for each slice reads an index alone, and sorts nothing into groups. So the few that are
  // out of use are counted apart, and taken off.
  const counting = (
    name: Counted,
    type: 'request' | 'visit',
    moment: SQLWrapper,
    only?: SQL,
  ): SQL => {
    const isInSlice = and(sql`${moment} >= first and ${moment} < after`, only);
    const rows = sql`${tableOf(type)} where workspace_id = ${actor.workspaceId}`;
    return sql`(with gone as materialized (
        select * from ${rows} and id = any(${idsOutOfUse(type, actor.workspaceId)}))
      select ${name}::text as name, position - 1 as slice,
        (select count(*) from ${rows} and ${isInSlice})
          - (select count(*) from gone as ${tableOf(type)} where ${isInSlice}) as count
      from unnest(${edge('start')}, ${edge('end')}) with ordinality as span(first, after, position))`;
  };
  const counts = await queryRows<{ name: Counted; slice: number; count: number }>(
    db,
    sql`${counting('requestsOpened', 'request', requests.createdAt)}
      union all ${counting('requestsClosed', 'request', requests.closedAt, isNotCancelled)}
      union all ${counting('visitsCompleted', 'visit', visitPerformedAt, visitIsCompleted)}`,
  );
  const tally = (rows: typeof counts): Record<Counted, number> => {
    const of = (wanted: Counted): number =>
      sumBy(rows, ({ name, count }) => (name === wanted ? count : 0));
    return {
      requestsOpened: of('requestsOpened'),
      requestsClosed: of('requestsClosed'),
      visitsCompleted: of('visitsCompleted'),
    };
  };

  const today = dayAt(now().toISOString(), zone);
  const { workspaceId, active, nextDue } = maintenancePlans;
  const isOverdue = and(
    eq(workspaceId, actor.workspaceId),
    eq(active, true),
    lt(nextDue, today),
    inUse('maintenancePlan', actor.workspaceId),
  );
  return {
    ...period,
    ...tally(counts),
    maintenanceOverdue: await db.$count(maintenancePlans, isOverdue),
    proposals: await proposalTotals(db, actor, period),
    step,
    series: slices.map((days, position) => ({
      ...days,
      ...tally(counts.filter(({ slice }) => slice === position)),
    })),
  };
}
