// What people do. Each step writes in the ledger, and gives false when there is nothing to do it to.
import { expect } from 'vitest';
import { change } from '../support/exports';
import { reportWork } from '../support/work';
import {
  doVisit,
  followUp,
  invoice,
  jobOf,
  noteVisit,
  planVisit,
  sendQuote,
  slotOf,
} from './deeds';
import type { PlayedFirm } from './firm';
import { isAhead, isThere } from './ledger';

type Step = (firm: PlayedFirm) => Promise<unknown>;

/** A step on one of the things that it can be done to. */
const onOne =
  <T>(
    among: (firm: PlayedFirm) => T[],
    act: (firm: PlayedFirm, one: T) => Promise<unknown>,
  ): Step =>
  async (firm) => {
    const one = firm.chance.pick(among(firm));
    return one !== undefined && act(firm, one).then(() => true);
  };

const openJobs = ({ ledger }: PlayedFirm) => ledger.openJobs;
const plannable = ({ ledger }: PlayedFirm) =>
  ledger.openJobs.filter(({ units }) => units.some(isThere));
const ahead = ({ ledger }: PlayedFirm) => ledger.visits.filter(isAhead);
const liveParts = ({ ledger }: PlayedFirm) =>
  ledger.parts.filter(
    (part) => ledger.openJobs.includes(part.job) && !part.removed && !part.receivedAt,
  );
const unbooked = ({ ledger }: PlayedFirm) =>
  ledger.units.filter((unit) => isThere(unit) && !ledger.isPlanBooked(unit));

export const STEPS: Record<string, [weight: number, step: Step]> = {
  call: [
    3,
    onOne(
      ({ ledger }) => ledger.units.filter(isThere),
      async (firm, unit) => {
        const values = { siteId: unit.site.id, equipmentIds: [unit.id], title: 'Runs warm' };
        jobOf(firm, (await firm.office.post('/requests', values)).id, [unit]);
      },
    ),
  ],
  bookMaintenance: [
    3,
    onOne(unbooked, async (firm, unit) => {
      const others = unbooked(firm).filter(
        (other) => other !== unit && other.site === unit.site && firm.chance.percent(60),
      );
      const { id, requestId } = await firm.office.post(
        `/maintenance-plans/${unit.plan.id}/visits`,
        {
          ...slotOf(firm),
          otherPlanIds: others.map(({ plan }) => plan.id),
        },
      );
      const units = [unit, ...others];
      const job = jobOf(firm, requestId, units);
      job.units = [...new Set([...job.units, ...units])];
      noteVisit(firm, id, job, units);
      for (const { plan } of units) plan.job = job;
    }),
  ],
  planVisit: [
    6,
    onOne((firm) => plannable(firm).filter((job) => !firm.ledger.isBooked(job)), planVisit),
  ],
  doVisit: [10, onOne(ahead, doVisit)],
  cancelVisit: [
    2,
    onOne(ahead, async ({ office }, visit) => {
      await change(office, `/visits/${visit.id}`, { cancelReason: 'Shop shut' });
      visit.cancelled = true;
    }),
  ],
  correct: [
    1,
    onOne(
      ({ ledger }) => ledger.faults.filter(({ isFailedCheck }) => isFailedCheck),
      async ({ technician, version, ledger }, fault) => {
        const { visit, unit } = fault;
        const answers = [[unit.id, version.items[0].id, { value: 'pass' }]];
        visit.report = await reportWork(technician, visit.id, { answers }, visit.report);
        ledger.faults = ledger.faults.filter((other) => other !== fault);
        // If that was a repair, it now stands as one that worked.
        for (const other of ledger.faults)
          other.repaired ||= other.unit === unit && other.repairJob === visit.job;
      },
    ),
  ],
  followUp: [6, followUp],
  orderPart: [
    3,
    onOne(openJobs, async ({ office, chance, ledger }, job) => {
      const blocking = chance.percent(75);
      const { id } = await office.post('/parts', { requestId: job.id, name: 'Seal', blocking });
      ledger.parts.push({ id, job, blocking, removed: false });
    }),
  ],
  receivePart: [
    4,
    onOne(liveParts, async ({ office, now }, part) => {
      await change(office, `/parts/${part.id}`, { status: 'received' });
      part.receivedAt = now();
      if (part.blocking) part.job.calls.push(now());
    }),
  ],
  removePart: [
    1,
    onOne(liveParts, async ({ office }, part) => {
      await change(office, `/parts/${part.id}`, { removed: (part.removed = true) });
    }),
  ],
  quote: [2, onOne(openJobs, sendQuote)],
  answer: [
    6,
    onOne(
      ({ ledger }) =>
        ledger.quotes.filter(({ state, job }) => state === 'sent' && !job.site.removed),
      async ({ office, chance, now }, quote) => {
        quote.state = chance.weighted([
          [6, 'accepted'],
          [3, 'declined'],
          [1, 'withdrawn'],
        ]);
        if (quote.state === 'withdrawn') return office.post(`/proposals/${quote.id}/withdraw`);
        await office.post(`/proposals/${quote.id}/answer`, { answer: quote.state });
        quote.answeredAt = now();
        if (quote.state === 'accepted') quote.job.calls.push(now());
      },
    ),
  ],
  waive: [
    1,
    onOne(
      ({ ledger }) => ledger.openJobs.filter((job) => ledger.wantsVisit(job)),
      async ({ office }, job) => {
        await office.post(`/requests/${job.id}/no-visit-needed`);
        Object.assign(job, { calls: [], waived: true });
      },
    ),
  ],
  close: [
    4,
    onOne(openJobs, async ({ office, ledger }, job) => {
      const { status } = await office.send('POST', `/requests/${job.id}/close`);
      expect(status, 'closing').toBe(ledger.canClose(job) ? 200 : 409);
      if (status === 200) job.ended = 'closed';
    }),
  ],
  cancelRequest: [
    1,
    onOne(openJobs, async ({ office, ledger }, job) => {
      const { status } = await office.send('POST', `/requests/${job.id}/cancel`, {
        cancelReason: 'A mistake',
      });
      const isHeld =
        ledger.isVisitedSince(job, 0) ||
        ledger.isUnanswered(job) ||
        ledger.awaitedParts(job).length > 0;
      expect(status, 'cancelling').toBe(isHeld ? 409 : 200);
      if (isHeld) return;
      job.ended = 'cancelled';
      for (const visit of ledger.visitsOf(job)) visit.cancelled = true;
    }),
  ],
  remove: [
    1,
    onOne(
      ({ ledger }) => [...ledger.units.filter(isThere), ...ledger.sites],
      async ({ office }, record) => {
        await change(office, `/${'site' in record ? 'equipment' : 'sites'}/${record.id}`, {
          removed: (record.removed = true),
        });
      },
    ),
  ],
  putBack: [
    3,
    onOne(
      ({ ledger }) =>
        [...ledger.units.filter(({ site }) => !site.removed), ...ledger.sites].filter(
          ({ removed }) => removed,
        ),
      async ({ office }, record) => {
        await change(office, `/${'site' in record ? 'equipment' : 'sites'}/${record.id}`, {
          removed: (record.removed = false),
        });
      },
    ),
  ],
  invoice: [3, invoice],
};
