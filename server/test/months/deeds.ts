// The longer things that people do, each with what it writes in the ledger.
import { newEmail } from '../support/client';
import { changesOf } from '../support/job';
import { reportWork } from '../support/work';
import { checkInvoicing, dayOf, isOffered } from './checks';
import type { PlayedFirm } from './firm';
import { DAY, isThere, PLAN_DAYS, type Job, type Unit, type Visit } from './ledger';

const HOUR = DAY / 24;
const NOT_SERVICED = '00000000-0000-0000-0000-000000000000';
const iso = (moment: number) => new Date(moment).toISOString();

export function jobOf({ ledger }: PlayedFirm, id: string, units: Unit[]): Job {
  const known = ledger.jobs.find((job) => job.id === id);
  if (!known) ledger.jobs.push({ id, site: units[0].site, units, calls: [], waived: false });
  return known ?? ledger.jobs.at(-1);
}

export const slotOf = ({ technician, now }: PlayedFirm) => ({
  ...{ technicianId: technician.id, startAt: iso(now() + DAY), endAt: iso(now() + DAY + HOUR) },
});

export function noteVisit({ ledger, now }: PlayedFirm, id: string, job: Job, units: Unit[]): Visit {
  ledger.visits.push({ id, job, units, plannedAt: now(), cancelled: false });
  return ledger.visits.at(-1);
}

export async function planVisit(firm: PlayedFirm, job: Job) {
  const units = job.units.filter(isThere);
  const values = { requestId: job.id, templateVersionId: firm.version.id, ...slotOf(firm) };
  const { id } = await firm.office.post('/visits', {
    ...values,
    equipmentIds: units.map((one) => one.id),
  });
  noteVisit(firm, id, job, units);
}

export async function sendQuote({ office, ledger }: PlayedFirm, job: Job) {
  const lines = [{ text: 'Repair', qty: '1', unitPrice: '100' }];
  const values = { requestId: job.id, customerEmail: newEmail('buyer'), currency: 'EUR', lines };
  const { id } = await office.post('/proposals', values);
  await office.post(`/proposals/${id}/send`);
  ledger.quotes.push({ id, job, state: 'sent' });
}

/** The work may have been done at any time since it was planned, and be sent only now. */
export async function doVisit(firm: PlayedFirm, visit: Visit) {
  const { chance, ledger, now, technician, version } = firm;
  const [check, reading] = version.items.map(({ id }) => id);
  const workedAt = chance.percent(30) ? visit.plannedAt + HOUR : now() - 1000;
  const answers = [];
  visit.serviced = [];
  for (const unit of visit.units) {
    const [item, value, isFault] = chance.weighted([
      [5, [check, 'pass', false]],
      [2, [check, 'fail', true]],
      [1, [reading, '5.1', true]],
      [1, [NOT_SERVICED, 'Room locked', true]],
    ]);
    answers.push([unit.id, item, { value }]);
    if (item !== NOT_SERVICED) visit.serviced.push(unit);
    const ofUnit = ledger.faults.filter((fault) => fault.unit === unit);
    if (isFault)
      ledger.faults.push({
        unit,
        visit,
        isFailedCheck: value === 'fail',
        isMissed: item === NOT_SERVICED,
        repaired: false,
        repairJob: ofUnit.at(-1)?.repairJob,
      });
    for (const fault of isFault ? [] : ofUnit) {
      fault.repaired ||= fault.repairJob === visit.job && fault.visit.workedAt < workedAt;
    }
    for (const fault of item === NOT_SERVICED ? [] : ofUnit) {
      fault.repaired ||= fault.isMissed && fault.visit.workedAt < workedAt;
    }
    const { plan } = unit;
    if (plan.job !== visit.job || item === NOT_SERVICED) continue;
    plan.job = undefined;
    do plan.due += PLAN_DAYS * DAY;
    while (dayOf(plan.due) <= dayOf(workedAt - HOUR / 2));
  }
  const nextStep = chance.percent(20) ? 'return' : 'nothing';
  if (nextStep === 'return') visit.job.calls.push(workedAt);
  const ordered = ledger.parts.find(
    (part) => part.job === visit.job && part.receivedAt && !part.removed && !part.usedAs,
  );
  const used = chance.percent(50) && { id: chance.uuid(), unitId: visit.units[0].id };
  if (used) ledger.usedParts.push(used);
  if (used && ordered) ordered.usedAs = used.id;
  const usedPart = {
    visitId: visit.id,
    name: 'Seal',
    qty: '1.5',
    ...(ordered && { partId: ordered.id }),
  };
  visit.workedAt = workedAt;
  visit.report = await reportWork(technician, visit.id, {
    answers,
    visit: { startedAt: iso(workedAt - HOUR / 2), endedAt: iso(workedAt), nextStep },
    others: used ? changesOf('usedPart', used.id, usedPart) : [],
  });
}

export async function followUp(firm: PlayedFirm) {
  const { office, chance, ledger } = firm;
  const chosen = chance.pick(
    (await office.get('/follow-ups?status=open')).items.toSorted(
      (one, other) =>
        ledger.units.findIndex(({ id }) => id === one.equipmentId) -
        ledger.units.findIndex(({ id }) => id === other.equipmentId),
    ),
  );
  if (!chosen) return false;
  const unit = ledger.units.find(({ id }) => id === chosen.equipmentId);
  if (chance.percent(20)) {
    await office.post(`/follow-ups/${chosen.id}/dismiss`, {
      reason: 'The customer will live with it',
    });
    ledger.faults = ledger.faults.filter((fault) => fault.unit !== unit);
    const repair = ledger.jobs.find(({ id }) => id === chosen.repairRequestId);
    const isIdle =
      repair &&
      ledger.visitsOf(repair).every((visit) => visit.cancelled && !visit.report) &&
      ledger.parts.every((part) => part.job !== repair || part.removed) &&
      ledger.quotes.every(
        (quote) => quote.job !== repair || /declined|withdrawn/.test(quote.state),
      );
    if (isIdle) repair.ended ??= 'cancelled';
    return true;
  }
  const job = jobOf(firm, (await office.post(`/follow-ups/${chosen.id}/request`)).id, [unit]);
  for (const fault of ledger.faults) if (fault.unit === unit) fault.repairJob = job;
  return (chance.percent(50) ? sendQuote : planVisit)(firm, job);
}

/** Takes what is offered in two periods, as an office that invoices by the fortnight would. */
export async function invoice({ office, ledger, chance, start, now }: PlayedFirm) {
  const cut = start + chance.below(Math.floor((now() - start) / DAY) + 1) * DAY;
  const periods = [
    { from: dayOf(start - DAY), to: dayOf(cut - DAY) },
    { from: dayOf(cut), to: dayOf(now()) },
  ];
  const offered = [];
  for (const period of periods) {
    offered.push(
      (await office.get(`/invoicing/work?${new URLSearchParams(period)}`)).items.filter(isOffered),
    );
  }
  checkInvoicing(ledger, offered.flat());
  const which = chance.below(2);
  const items = offered[which];
  if (items.length === 0) return false;
  const path = `/invoice-packages/${(await office.post('/invoice-packages', { ...periods[which], items })).id}`;
  await office.post(`${path}/review`);
  await office.get(`${path}/export.csv`);
  for (const { id, partId = id } of items) ledger.invoiced.add(id).add(partId);
}
