import { dayAt } from '@emw/core/utils/calendar';
import type { DemoFirm } from './office';
import type { DemoRegister } from './register';

/** One site's plans are overdue, and another's are still to come. */
export async function seedMaintenance(
  firm: DemoFirm,
  { sites, templateId }: DemoRegister,
): Promise<void> {
  const plans = [
    { site: sites.careHome, nextAction: 'Half-yearly service', intervalMonths: 6, inDays: -9 },
    { site: sites.market, nextAction: 'Yearly leak check', intervalMonths: 12, inDays: 24 },
  ];
  for (const { site, inDays, ...plan } of plans) {
    const nextDue = dayAt(firm.at(inDays, 12), 'utc');
    for (const equipmentId of site.unitIds.slice(0, 2)) {
      await firm.add('maintenancePlan', { ...plan, equipmentId, nextDue, templateId });
    }
  }
}
