import type { Page } from '@playwright/test';
import type { Firm } from '../../server/test/support/client';
import { expect } from './fixtures';

/** One visit for the technician, under way now, with two readings. */
export async function planColdRoomVisit({ office, technician }: Firm): Promise<string> {
  const customer = await office.post('/customers', { name: 'Harbour Foods' });
  const site = await office.post('/sites', { customerId: customer.id, name: 'Quay depot' });
  const unit = await office.post('/equipment', { siteId: site.id, name: 'Cold room 1' });
  const template = await office.post('/templates', {
    name: 'Pressures',
    items: ['Suction', 'Discharge'].map((label) => ({ label, kind: 'reading', unit: 'bar' })),
  });
  const job = { siteId: site.id, title: 'Cold room service', equipmentIds: [unit.id] };
  const visit = await office.post('/visits', {
    requestId: (await office.post('/requests', job)).id,
    technicianId: technician.id,
    startAt: new Date().toISOString(),
    endAt: new Date(Date.now() + 3_600_000).toISOString(),
    templateVersionId: template.versions[0].id,
  });
  return visit.id;
}

export const reading = (page: Page, name = 'Suction') => page.getByRole('textbox', { name });
export const pill = (page: Page) => page.getByRole('link', { name: /^Sync status/ });
export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

export async function downloadAndOpen(page: Page) {
  await press(page, 'Download all');
  await expect(page.getByText('1 of 1 ready offline')).toBeVisible();
  await page.getByRole('link', { name: /Cold room service/ }).click();
  await openUnit(page);
}

/** A visit opens on its overview, or on the step where it was left. */
export async function openUnit(page: Page) {
  const step = page.getByRole('button', { name: /Cold room 1/ }).first();
  await expect(step).toBeVisible();
  if (!(await reading(page).isVisible())) await step.click();
  await expect(reading(page)).toBeVisible();
}
