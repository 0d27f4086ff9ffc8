import { markRead } from '../services/notifications/inbox';
import type { DemoFirm } from './office';
import type { DemoRegister } from './register';

/** Unplanned work for the planner and for grouping, and parts at each stage. */
export async function seedDispatch(firm: DemoFirm, { sites }: DemoRegister): Promise<void> {
  const { market, careHome } = sites;
  await firm.add('request', {
    siteId: market.id,
    equipmentIds: market.unitIds.slice(0, 1),
    title: 'Cold room door does not latch',
    priority: 'high',
    dueAt: firm.at(-1, 17),
  });
  const requestId = await firm.add('request', {
    siteId: careHome.id,
    equipmentIds: careHome.unitIds.slice(0, 1),
    title: 'Replace the door gasket',
    dueAt: firm.at(6, 17),
  });
  await firm.add('part', { requestId, name: 'Hinge bushes', qty: 4 });
  const gasket = await firm.add('part', {
    requestId,
    name: 'Door gasket, 1540 × 650 mm',
    status: 'ordered',
    blocking: true,
  });
  await firm.change('part', gasket, { status: 'received' });

  for (const { memberId } of Object.values(firm.people)) {
    await markRead(firm.dependencies.db, memberId, { upTo: firm.at(-1, 0) });
  }
}
