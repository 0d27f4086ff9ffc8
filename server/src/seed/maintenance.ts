import { templateInput } from '@emw/core/records/templates';
import { withWriteLock } from '../base/write/context';
import { generateVisit } from '../services/maintenance/booking';
import { publishTemplate } from '../services/templates/templates';
import type { DemoFirm } from './office';
import type { DemoRegister } from './register';

const LEAK_CHECK = templateInput.parse({
  name: 'Leak check',
  items: [
    { label: 'Joints and valves tight', kind: 'check' },
    { label: 'Refrigerant added', kind: 'reading', unit: 'kg' },
  ],
});

/** One site's plans are overdue, another's are still to come, and a third's are booked. */
export async function seedMaintenance(
  firm: DemoFirm,
  { sites: { careHome, market, highStreet }, templateId }: DemoRegister,
): Promise<void> {
  const { dependencies, people } = firm;
  const { db, now } = dependencies;
  const leaks = await publishTemplate(db, people.office.workspaceId, LEAK_CHECK, now());
  const service = { nextAction: 'Half-yearly service', intervalMonths: 6, templateId };
  const leakCheck = { nextAction: 'Yearly leak check', intervalMonths: 12, templateId: leaks.id };

  async function plan(unitIds: string[], kind: typeof service, inDays: number): Promise<string[]> {
    const ids: string[] = [];
    for (const equipmentId of unitIds) {
      ids.push(
        await firm.add('maintenancePlan', { ...kind, equipmentId, nextDue: firm.day(inDays) }),
      );
    }
    return ids;
  }

  await plan(careHome.unitIds, service, -9);
  await plan(careHome.unitIds.slice(0, 1), leakCheck, 12);
  await plan(market.unitIds, leakCheck, 24);
  const [first = '', ...otherPlanIds] = [
    ...(await plan(highStreet.unitIds, service, 5)),
    ...(await plan(highStreet.unitIds.slice(-1), leakCheck, 5)),
  ];
  await withWriteLock(dependencies, people.office, (context) =>
    generateVisit(context, first, {
      technicianId: people.colleague.memberId,
      helperIds: [people.owner.memberId],
      ...{ startAt: firm.at(4, 8), endAt: firm.at(4, 10), otherPlanIds },
    }),
  );

  // A unit that is retired after its visit was planned leaves that visit to replan.
  const unitId = await firm.add('equipment', { siteId: market.id, name: 'Flake ice machine' });
  const [descaling = ''] = await plan([unitId], { ...service, nextAction: 'Descaling' }, 8);
  await withWriteLock(dependencies, people.office, (context) =>
    generateVisit(context, descaling, {
      technicianId: people.colleague.memberId,
      ...{ startAt: firm.at(8, 14), endAt: firm.at(8, 15), helperIds: [], otherPlanIds: [] },
    }),
  );
  await firm.change('equipment', unitId, { retired: true });
}
