// What a change to a plan or to its unit may mean for the other, asked once the change is saved.
import type { Values } from '@emw/core/records/registry';
import { changeRecord } from '@/components/kit/records/useChange';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { getJson, postJson } from '@/lib/api/json';
import { pathOf, type Labelled } from '@/lib/api/records';
import { attempt } from '@/lib/attempt';
import { formatCount, formatSlot } from '@/lib/format';
import type { Plan } from './planListing';

const CARRIED_BY_ITS_VISIT = ['nextDue', 'nextAction', 'templateId'] as const;

export async function offerToUpdateVisit(plan: Plan, before: Values): Promise<void> {
  const visit = plan.nextVisit;
  if (!visit || CARRIED_BY_ITS_VISIT.every((field) => before[field] === plan[field])) return;
  const isWanted = await confirm({
    title: 'Update its visit too?',
    message: `${visit.technicianName} is booked for ${formatSlot(visit.startAt, visit.endAt)}. The job can take the plan’s due date and next action, and its checklist unless work has begun. The time stays until you move the visit.`,
    confirmLabel: 'Update the visit',
    cancelLabel: 'Leave it',
  });
  if (!isWanted) return;
  await attempt('Visit not updated', async () => {
    await postJson(`${pathOf('maintenancePlan', plan.id)}/update-visit`);
    toast.success('Visit updated');
  });
}

export const resumePlan = (plan: Plan): Promise<unknown> =>
  changeRecord('maintenancePlan', plan, { active: true });

export async function offerToResumePlans(
  unit: Labelled<'equipment'>,
  before: Values,
): Promise<void> {
  if (unit.retired || !before.retired) return;
  await attempt('Its plans are still stopped', async () => {
    const query = { equipmentId: unit.id, active: false };
    const { items } = await getJson<{ items: Plan[] }>(pathOf('maintenancePlan'), query);
    if (items.length === 0) return;
    const isWanted = await confirm({
      title: 'Resume its maintenance?',
      message: `Stopped: ${items.map(({ nextAction }) => nextAction).join(', ')}.`,
      confirmLabel: `Resume ${formatCount(items.length, 'plan')}`,
      cancelLabel: 'Leave it stopped',
    });
    if (isWanted) await Promise.all(items.map(resumePlan));
  });
}
