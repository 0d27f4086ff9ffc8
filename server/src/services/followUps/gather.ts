import { itemOfEntry } from '@emw/core/records/checklists';
import { isUnsettled, type Fault } from '@emw/core/records/followUps';
import { faultKeyOf, faultsOf, faultTextOf } from '@emw/core/rules/faults';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { servicedUnitIdsOf } from '@emw/core/rules/recurrence';
import { isMadeUpFor } from '@emw/core/rules/repairs';
import { recordNameOf } from '@emw/core/records/subjects';
import { sameValue } from '@emw/core/utils/sameValue';
import { and, arrayOverlaps, eq, ne, or, sql } from 'drizzle-orm';
import { partition, sortBy, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { loadChecklists } from '../../base/records/checklists';
import type { Row } from '../../base/records/tables';
import { loadEntries, loadVisitWork } from '../../base/records/visitWork';
import type { WriteContext } from '../../base/write/context';
import { selectRows } from '../../database/batchedReads';
import { upsertRows } from '../../database/bulk';
import { followUpIsUnsettled, followUps, type FollowUpRow } from '../../models/followUps';
import { notify, officeMemberIds } from '../notifications/notify';

type Visit = Row<'visit'>;

/** Those that these visits gave a reason to, and the unsettled ones that they may add to. */
function loadConcerned({ tx, workspaceId }: WriteContext, visits: Visit[]): Promise<FollowUpRow[]> {
  const ids = visits.map(({ id }) => id);
  const isOfTheirUnits = sql`owner_id = any(array(select unit_id from copies.named_units
    where workspace_id = ${workspaceId} and visit_id = any(${sql.param(ids)})))`;
  return selectRows(
    tx,
    followUps,
    and(
      eq(followUps.workspaceId, workspaceId),
      ne(followUps.status, 'corrected'),
      or(arrayOverlaps(followUps.visitIds, ids), and(followUpIsUnsettled, isOfTheirUnits)),
    ),
  );
}

function newFollowUp(
  { workspaceId, now }: WriteContext,
  visit: Visit,
  ownerId: string,
): FollowUpRow {
  return {
    ...{ workspaceId, id: randomUUID(), ownerId, createdAt: now },
    equipmentId: ownerId === visit.siteId ? null : ownerId,
    ...{ status: 'open', reasons: [], visitIds: [], repairRequestId: null, quoteDeclined: false },
    ...{ dismissReason: null, dismissedBy: null, settledAt: null },
  };
}

interface Gathered {
  followUp: FollowUpRow;
  /** The reasons that it did not have before. */
  added: Fault[];
}

/** Makes one unit's follow-up hold what this visit now says. `known` gains a follow-up that opens. */
function gatherOne(
  context: WriteContext,
  known: FollowUpRow[],
  visit: Visit,
  ownerId: string,
  found: Fault[],
): Gathered | undefined {
  const [[current], settled] = partition(
    known.filter((one) => one.ownerId === ownerId && one.status !== 'corrected'),
    isUnsettled,
  );
  // A correction of something else must not bring back what was fixed or dismissed.
  const dealtWith = new Set(settled.flatMap(({ reasons }) => reasons.map(faultKeyOf)));
  const [earlier, others] = partition(current?.reasons ?? [], (one) => one.visitId === visit.id);
  const standing = found
    .filter((fault) => !dealtWith.has(faultKeyOf(fault)))
    .map((fault) => ({ ...fault, foundAt: earlier[0]?.foundAt ?? fault.foundAt }));
  if (sameValue(sortBy(standing, [faultKeyOf]), sortBy(earlier, [faultKeyOf]))) return undefined;

  const followUp = current ?? newFollowUp(context, visit, ownerId);
  if (!current) known.push(followUp);
  const reasons = [...others, ...standing];
  if (reasons.length === 0)
    Object.assign(followUp, { status: 'corrected', settledAt: context.now });
  else Object.assign(followUp, { reasons, visitIds: uniq(reasons.map(({ visitId }) => visitId)) });
  const had = new Set(earlier.map(faultKeyOf));
  return { followUp, added: standing.filter((fault) => !had.has(faultKeyOf(fault))) };
}

/** Settles the units that were only missed, by the same test of service that advances their plans. */
async function settleMissed(
  { tx, workspaceId, now }: WriteContext,
  { id }: Visit,
  missed: FollowUpRow[],
): Promise<FollowUpRow[]> {
  if (missed.length === 0) return [];
  const serviced = servicedUnitIdsOf((await loadVisitWork(tx, workspaceId, [id]))(id));
  return missed
    .filter(({ ownerId }) => serviced.has(ownerId))
    .map((followUp) => Object.assign(followUp, { status: 'fixed', settledAt: now }));
}

async function tellOffice(context: WriteContext, visit: Visit, news: Gathered[]): Promise<void> {
  const { rows, memberId } = context;
  const [first] = news;
  if (!first?.added[0]) return;
  const [office, [site]] = await Promise.all([
    officeMemberIds(context),
    rows.loadIds('site', [visit.siteId]),
    rows.loadIds('equipment', [first.followUp.ownerId]),
  ]);
  const unitName = recordNameOf(rows.find, 'equipment', first.followUp.ownerId);
  const fault = faultTextOf({ ...first.added[0], note: undefined });
  const message =
    news.length > 1
      ? `A visit to ${site?.name} left ${news.length} things to follow up.`
      : `To follow up ${unitName ? `on ${unitName} ` : ''}at ${site?.name}: ${fault}.`;
  await notify(context, [
    {
      to: office.filter((id) => id !== memberId),
      ...{ kind: 'follow_up', subjectId: visit.id, message },
      ...{ targetType: 'request', targetId: visit.requestId },
    },
  ]);
}

/** Its answers are those of its latest report again, as after a conflict's review. */
export const standsAsReported = (visit: Visit): boolean =>
  isFinished(visit) && !visit.needsCorrection && visit.status !== 'completed';

/**
 * Opens, adds to and closes follow-ups by the answers of these reported visits, and gives the repair
 * requests of those that changed. Doing it twice changes nothing.
 */
export async function gatherFaults(context: WriteContext, reported: Visit[]): Promise<string[]> {
  const { tx, rows, workspaceId, now } = context;
  if (reported.length === 0) return [];
  const visits = uniq(reported);
  const visitIds = visits.map(({ id }) => id);
  const [entriesOf, known] = await Promise.all([
    loadEntries(tx, workspaceId, visitIds),
    loadConcerned(context, visits),
    loadChecklists(rows, visits),
  ]);

  const changed = new Set<FollowUpRow>();
  for (const visit of visits) {
    const answers = entriesOf(visit.id).flatMap((entry) => {
      const item = itemOfEntry(rows.find, entry);
      return item ? { ...entry, item } : [];
    });
    const performedAt = visit.startedAt ?? visit.startAt;
    const foundAt = performedAt < now ? performedAt : now;
    const faults = faultsOf(visit, answers, foundAt);
    const earlier = known.filter(({ visitIds: finders }) => finders.includes(visit.id));
    const gathered = uniq([...faults.keys(), ...earlier.map(({ ownerId }) => ownerId)]).flatMap(
      (ownerId) => gatherOne(context, known, visit, ownerId, faults.get(ownerId) ?? []) ?? [],
    );
    for (const { followUp } of gathered) changed.add(followUp);
    const missed = known.filter(
      (one) => isUnsettled(one) && !faults.has(one.ownerId) && isMadeUpFor(one, foundAt),
    );
    for (const followUp of await settleMissed(context, visit, missed)) changed.add(followUp);
    await tellOffice(
      context,
      visit,
      gathered.filter(({ added }) => added.length > 0),
    );
  }
  // A unit's earlier follow-up must end before its next may open.
  const [unsettled, ended] = partition([...changed], isUnsettled);
  await upsertRows(tx, followUps, [...ended, ...unsettled]);
  return unsettled.flatMap(({ repairRequestId }) => repairRequestId ?? []);
}
