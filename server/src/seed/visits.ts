import type { Editable } from '@emw/core/records/registry';
import type { Actor } from '../base/actor';
import { FieldVisit } from './fieldVisit';
import type { DemoFirm } from './office';
import type { DemoRegister, DemoSite } from './register';

interface Job extends Partial<Editable<'request'>> {
  site: DemoSite;
  /** Days from today, and the hours of that day. */
  when: [days: number, from: number, to: number];
  by?: Actor;
  visit?: Partial<Editable<'visit'>>;
}

const ALL_PASS = ['pass', 'pass', 'pass', 'pass'];
const SKIP_CHECKS = ALL_PASS.map(() => undefined);

class Schedule {
  constructor(
    private readonly firm: DemoFirm,
    private readonly register: DemoRegister,
  ) {}

  async plan({
    site,
    when,
    by,
    visit,
    ...request
  }: Job): Promise<{ requestId: string; visitId: string }> {
    const { firm } = this;
    const [days, from, to] = when;
    firm.travelTo(days < 0 ? firm.at(days - 3, 10) : null);
    const place = { siteId: site.id, equipmentIds: site.unitIds };
    const requestId = await firm.add('request', {
      ...place,
      dueAt: firm.at(days + 1, 17),
      ...request,
    });
    const visitId = await firm.add('visit', {
      requestId,
      technicianId: (by ?? firm.people.technician).memberId,
      startAt: firm.at(days, from),
      endAt: firm.at(days, to),
      templateVersionId: this.register.templateVersionId,
      ...visit,
    });
    firm.travelTo(days < 0 ? firm.at(days, to) : null);
    return { requestId, visitId };
  }

  open(visitId: string, actor = this.firm.people.technician): Promise<FieldVisit> {
    return FieldVisit.download(this.firm.dependencies, actor, visitId);
  }
}

/** Quarterly services whose readings drift, so that today's forms show a trend. */
async function seedServiceHistory(firm: DemoFirm, schedule: Schedule, site: DemoSite, lag: number) {
  for (const quarter of [0, 1, 2]) {
    const when: Job['when'] = [(quarter - 3) * 91 - lag, 9, 11];
    const { requestId, visitId } = await schedule.plan({ site, when, title: 'Quarterly service' });
    const visit = await schedule.open(visitId);
    for (const [position, unitId] of site.unitIds.entries()) {
      const drift = quarter * 0.4 + position * 0.3;
      const readings = [2.1 + drift, 2.6 - drift / 4, 5.2 + drift].map((value) => value.toFixed(1));
      await visit.answer(unitId, [...ALL_PASS, ...readings, 'Keep stock clear of the air return.']);
    }
    await visit.note('workItem', 'Cleaned the condensers and flushed the drains.');
    await visit.fitPart('Coil cleaner (l)', '0.5');
    if (quarter === 1) await visit.fitPart('Filter drier', '1', site.unitIds[0]);
    if (quarter === 2) {
      await visit.note('finding', 'The door seal is starting to harden.', site.unitIds[0]);
      await visit.photograph('Suction pressure after service', lag * 4 - 40, site.unitIds[0]);
    }
    await visit.issue(site.contactName);
    await visit.sync();
    await firm.change('request', requestId, { status: 'closed' });
  }
}

async function seedCorrectedRepair(firm: DemoFirm, schedule: Schedule, site: DemoSite) {
  const [unitId = ''] = site.unitIds;
  const { visitId } = await schedule.plan({
    site,
    when: [-2, 14, 15.5],
    title: 'Cake display is icing up',
    description: 'Ice on the back wall every morning, and water on the floor by noon.',
  });
  const visit = await schedule.open(visitId);
  await visit.answer(unitId, ['pass', 'pass', 'fail', 'pass', '38', '2.3', '2.9']);
  await visit.note('finding', 'The drain was blocked with crumbs and had frozen over.', unitId);
  await visit.note('workItem', 'Defrosted the unit, cleared the drain and fitted a strainer.');
  await visit.fitPart('Drain strainer', '1', unitId);
  await visit.photograph('Pressure back to normal', -20, unitId);
  await visit.issue(site.contactName);
  await visit.sync();

  firm.travelTo(firm.at(-1, 9));
  const review = await schedule.open(visitId, firm.people.office);
  await review.answer(unitId, [...SKIP_CHECKS, '3.8']);
  await review.issue(null, 'The cabinet temperature was typed without its decimal point.');
  await review.sync();
}

/** Two people take the same reading offline, which leaves the technician a conflict to review. */
async function seedUnfinishedJob(firm: DemoFirm, schedule: Schedule, site: DemoSite) {
  const [unitId = ''] = site.unitIds;
  const { requestId, visitId } = await schedule.plan({
    site,
    when: [-1, 13, 15],
    title: 'Evaporator fan is noisy',
    visit: { helperIds: [firm.people.colleague.memberId] },
    description: 'A grinding noise since Friday. The temperature is holding.',
  });
  const own = await schedule.open(visitId);
  const colleagues = await schedule.open(visitId, firm.people.colleague);
  await colleagues.answer(unitId, [...SKIP_CHECKS, '4.1', '2.2']);
  await own.answer(unitId, ['pass', 'fail', undefined, undefined, '4.6']);
  await own.note('finding', 'The left fan bearing is worn. The motor needs replacing.', unitId);
  await colleagues.sync();
  await own.sync();
  const motor = { name: 'Evaporator fan motor, 34 W', blocking: true };
  await firm.add('part', { requestId, equipmentId: unitId, status: 'ordered', ...motor });
}

export async function seedVisits(firm: DemoFirm, register: DemoRegister): Promise<void> {
  const schedule = new Schedule(firm, register);
  const { market, highStreet, millLane, cafe, careHome } = register.sites;
  const { owner, colleague } = firm.people;
  await seedServiceHistory(firm, schedule, market, 0);
  await seedServiceHistory(firm, schedule, highStreet, 7);
  await seedCorrectedRepair(firm, schedule, cafe);
  await seedUnfinishedJob(firm, schedule, millLane);

  const coming: Job[] = [
    {
      site: market,
      when: [0, 8.5, 10.5],
      title: 'Quarterly service',
      visit: {
        helperIds: [colleague.memberId],
        unitTemplates: {
          [market.unitIds[0]!]: [register.templateVersionId, register.leakCheckVersionId],
        },
        instructions: 'The cold room is due its yearly leak check, so take the detector.',
      },
    },
    {
      site: highStreet,
      equipmentIds: highStreet.unitIds.slice(0, 1),
      when: [0, 11, 12],
      title: 'Dairy multideck runs warm',
      description: 'Staff measured 8 °C on the top shelf this morning. Stock has been moved.',
      priority: 'high',
    },
    { site: careHome, when: [0, 14, 16], title: 'Annual fridge check' },
    { site: highStreet, when: [1, 9, 12], title: 'Quarterly service', by: colleague },
    { site: cafe, when: [1, 15, 16], title: 'Check the new drain strainer', priority: 'low' },
    { site: millLane, when: [0, 10, 11], title: 'Survey for a second cold room', by: owner },
  ];
  for (const job of coming) await schedule.plan(job);
  await firm.add('request', {
    siteId: market.id,
    equipmentIds: market.unitIds.slice(1),
    title: 'Counter light flickers',
    dueAt: firm.at(5, 17),
  });
}
