import { withWriteLock } from '../base/write/context';
import { repairRequestOf } from '../services/followUps/actions';
import { listFollowUps } from '../services/followUps/reading';
import { FieldVisit } from './fieldVisit';
import type { DemoFirm } from './office';
import type { DemoRegister } from './register';

/** A service that left two faults: one waits for the office, and the other has its repair planned. */
export async function seedFollowUps(firm: DemoFirm, register: DemoRegister): Promise<void> {
  const { dependencies, people } = firm;
  const { id: siteId, unitIds, contactName } = register.sites.careHome;
  const [kitchen = '', medicine = ''] = unitIds;
  const plan = (requestId: string, days: number): Promise<string> =>
    firm.add('visit', {
      ...{ requestId, technicianId: people.colleague.memberId },
      ...{ startAt: firm.at(days, 10), endAt: firm.at(days, 11.5) },
      templateVersionId: register.templateVersionId,
    });

  firm.travelTo(firm.at(-6, 9));
  const requestId = await firm.add('request', {
    siteId,
    equipmentIds: unitIds,
    title: 'Hygiene audit check',
  });
  const visitId = await plan(requestId, -5);
  firm.travelTo(firm.at(-5, 11.5));
  const visit = await FieldVisit.download(dependencies, people.colleague, visitId);
  await visit.answer(kitchen, ['pass', 'pass', 'pass', 'fail', '3.1', '2.4', '2.2']);
  await visit.answer(medicine, ['pass', 'pass', 'pass', 'pass', '7.5', '2.1', '0.9']);
  await visit.note('finding', 'Oil at the flare joint of the suction line.', kitchen);
  await visit.photograph('Pressure after the leak test', -55, kitchen);
  await visit.issue(contactName);
  await visit.sync();

  firm.travelTo(firm.at(-4, 9));
  const { office } = people;
  const { items } = await listFollowUps(dependencies.db, office.workspaceId, {
    equipmentId: medicine,
  });
  for (const { id } of items) {
    await plan(
      await withWriteLock(dependencies, office, (context) => repairRequestOf(context, id)),
      2,
    );
  }
  firm.travelTo(null);
  const contract = { kind: 'contract', reference: 'RCH-12', endsAt: firm.day(35) } as const;
  for (const equipmentId of unitIds) await firm.add('coverage', { equipmentId, ...contract });
}
