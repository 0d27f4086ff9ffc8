// The rule: whatever still needs doing is on one of the office's lists, until it is done or dismissed.
import { expect } from 'vitest';
import type { ApiClient } from '../support/client';
import { DAY, isAhead, isThere, type Ledger } from './ledger';

export const dayOf = (moment: number) => new Date(moment).toISOString().slice(0, 10);

const idsOf = (items: { id: string }[]) => items.map(({ id }) => id).sort();

function checkJobs(ledger: Ledger, queue, unplanned) {
  expect(idsOf(queue), 'open requests').toEqual(idsOf(ledger.openJobs));
  for (const job of ledger.openJobs) {
    const { status, visitNeeds, nextVisit, awaitsAnswer } = queue.find(({ id }) => id === job.id);
    const [isBooked, wantsVisit] = [ledger.isBooked(job), ledger.wantsVisit(job)];
    const waits = ledger.awaitedParts(job).length > 0;
    expect(nextVisit !== null, 'its next visit').toBe(isBooked);
    expect(awaitsAnswer, 'an unanswered proposal').toBe(ledger.isUnanswered(job));
    expect(status === 'waiting_parts', 'waiting for parts').toBe(waits);
    // A waiver lapses when plans change, and the office is then asked again.
    if (job.waived && !wantsVisit && ledger.canClose(job)) continue;
    if (wantsVisit || !job.waived) {
      expect(visitNeeds !== null, 'a reason for a visit').toBe(wantsVisit);
      expect(idsOf(unplanned).includes(job.id), 'unplanned').toBe(
        wantsVisit || (waits && !isBooked),
      );
    }
    expect(status === 'ready_to_close', 'ready to close').toBe(ledger.canClose(job) && !wantsVisit);
  }
}

function checkFaults(ledger: Ledger, followUps, queue) {
  const unitIds = followUps.map(({ equipmentId }) => equipmentId);
  expect(new Set(unitIds).size, 'one follow-up a unit').toBe(unitIds.length);
  for (const { unit, visit } of ledger.faults.filter((one) => !one.repaired && isThere(one.unit))) {
    const reasons = followUps.find(({ equipmentId }) => equipmentId === unit.id)?.reasons ?? [];
    expect(
      reasons.map(({ visitId }) => visitId),
      'a fault',
    ).toContain(visit.id);
  }
  for (const { equipmentId, status, repairRequestId } of followUps) {
    const faults = ledger.faults.filter(({ unit }) => unit.id === equipmentId && isThere(unit));
    expect(faults, 'a follow-up has a fault').not.toEqual([]);
    if (status === 'open') continue;
    const repair = queue.find(({ id }) => id === repairRequestId);
    expect(repair?.status ?? 'closed', 'a repair under way').not.toMatch(/closed|ready_to_close/);
  }
}

function checkPlans(ledger: Ledger, due, stuck, until: number) {
  const unbooked = ledger.units
    .filter((unit) => isThere(unit) && unit.plan.due <= until && !ledger.isPlanBooked(unit))
    .map(({ plan }) => plan);
  expect(due.flatMap(({ planIds }) => planIds).sort(), 'due maintenance').toEqual(idsOf(unbooked));
  const hindered = ledger.visits.filter((visit) => isAhead(visit) && !visit.units.every(isThere));
  expect(idsOf(stuck), 'visits to plan again').toEqual(expect.arrayContaining(idsOf(hindered)));
}

/** A line with no flag is ticked. Cover alone is a matter of who pays, and not of whether it was done. */
export const isOffered = ({ flags }) => flags.every(({ kind }) => kind === 'covered');

export function checkInvoicing(ledger: Ledger, lines) {
  expect(new Set(idsOf(lines)).size, 'one line for each piece of work').toBe(lines.length);
  for (const { id, type, partId, flags } of lines.filter(isOffered)) {
    expect(ledger.isDone(id), `a ${type} that is offered was done`).toBe(true);
    expect(ledger.invoiced.has(id) || ledger.invoiced.has(partId), `a ${type} offered twice`).toBe(
      false,
    );
    const units = ledger.visits.find((visit) => visit.id === id)?.serviced;
    if (units) expect(flags.length > 0, 'covered').toBe(units.some(({ isCovered }) => isCovered));
  }
}

export async function checkEverything(
  office: ApiClient,
  ledger: Ledger,
  start: number,
  now: number,
) {
  const until = Date.parse(dayOf(now + 10 * DAY));
  const [queue, unplanned, followUps, parts, due, stuck, lines] = await Promise.all(
    [
      '/queue?limit=500',
      '/queue?unplanned=true&limit=500',
      '/follow-ups?status=open,quoted,planned&limit=500',
      '/parts?blocking=true&status=to_order,ordered&limit=500',
      `/maintenance/due?until=${dayOf(until)}`,
      '/planner/stuck',
      `/invoicing/work?from=${dayOf(start)}&to=${dayOf(now)}`,
    ].map(async (path) => (await office.get(path)).items),
  );
  checkJobs(ledger, queue, unplanned);
  checkFaults(ledger, followUps, queue);
  checkPlans(ledger, due, stuck, until);
  expect(idsOf(parts), 'blocking parts').toEqual(
    idsOf(ledger.openJobs.flatMap(ledger.awaitedParts)),
  );
  checkInvoicing(ledger, lines);

  const done = [...ledger.visits, ...ledger.usedParts, ...ledger.quotes, ...ledger.parts].filter(
    ({ id, job }) => ledger.isDone(id) && (!job || job.ended === 'closed'),
  );
  expect(idsOf(lines), 'the work of closed requests').toEqual(expect.arrayContaining(idsOf(done)));
}
