import { expect, type Locator, type Page } from '@playwright/test';

/** A button, or a link that looks like one. */
export const control = (page: Page | Locator, name: string) =>
  page.getByRole('button', { name, exact: true }).or(page.getByRole('link', { name, exact: true }));

export const input = (page: Page | Locator, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const screenTitle = (page: Page, name: string) =>
  page.getByRole('heading', { level: 1, name, exact: true });

/** Opens a screen that the side rail has no room for. */
export async function openUnderMore(page: Page, name: string) {
  await control(page.getByRole('navigation'), 'More').click();
  await control(page.getByRole('main'), name).click();
}

export async function pick(page: Page, field: string, option: string) {
  await page.getByRole('button', { name: `${field}:` }).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

/** Opens a form, names the record, saves it, and waits for its own screen. */
async function add(page: Page, open: string, field: string, name: string, save: string) {
  await control(page, open).click();
  await input(page, field).fill(name);
  await control(page, save).click();
  await expect(screenTitle(page, name)).toBeVisible();
}

// Each step starts on the screen where the one before it ends.
export const addCustomer = (page: Page, name: string) =>
  add(page, 'Add customer', 'Name', name, 'Save customer');
export const addSite = (page: Page, name: string) =>
  add(page, 'Add site', 'Name', name, 'Save site');
export const addUnit = (page: Page, name: string) =>
  add(page, 'Add unit', 'Name', name, 'Save unit');
const addRequest = (page: Page, title: string) =>
  add(page, 'New request', 'Title', title, 'Save request');

interface VisitPlan {
  technician: string;
  template?: string;
  /** `YYYY-MM-DDTHH:mm` on the workspace's clock. The visit lasts an hour. */
  start?: string;
}

async function planVisit(
  page: Page,
  { technician, template = 'Routine service', start }: VisitPlan,
) {
  await control(page, 'Plan visit').click();
  await pick(page, 'Technician', technician);
  if (start) await page.getByLabel('Start', { exact: true }).fill(start);
  await pick(page, 'Template', template);
  await control(page, 'Save visit').click();
  await expect(control(page, 'Open visit')).toBeVisible();
}

export const JOB = {
  customer: 'Harbour Foods',
  site: 'Quay Street shop',
  unit: 'Walk-in freezer',
  title: 'Freezer runs warm',
};

/** Takes an empty workspace to its first planned visit, and ends on the request's screen. */
export async function planJob(page: Page, plan: VisitPlan, job = JOB) {
  await page.goto('/customers');
  await addCustomer(page, job.customer);
  await addSite(page, job.site);
  await addUnit(page, job.unit);
  await addRequest(page, job.title);
  await planVisit(page, plan);
}
