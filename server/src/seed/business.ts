import { createPackage, markExported, markReviewed } from '../services/invoicing/packages';
import { workIn } from '../services/invoicing/work';
import type { DemoFirm } from './office';

/** Older work has gone to invoicing already, so a new package over a long period shows flags. */
export async function seedBusiness(firm: DemoFirm): Promise<void> {
  const { dependencies } = firm;
  const { office } = firm.people;
  const period = { from: firm.day(-365), to: firm.day(-8) };
  const items = (await workIn(dependencies.db, office, period)).map(({ line }) => line);
  const { id } = await createPackage(dependencies, office, { ...period, items });
  await markReviewed(dependencies, office, id);
  await markExported(dependencies, office, id);
}
