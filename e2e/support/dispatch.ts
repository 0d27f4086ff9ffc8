import { expect, type Locator, type Page } from '@playwright/test';
import { control, input, pick } from './office';

export const lane = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const card = (within: Page | Locator, title: string) =>
  within.getByRole('button', { name: `${title},` });

export const unplanned = (page: Page) => lane(page, 'Unplanned work');

/** The place of a time, such as `10:30`, in a member's column of the planner's day. */
export async function pointAt(page: Page, technician: string, time: string) {
  const [hour, minute] = time.split(':').map(Number);
  const hourLine = page.getByTestId('board').getByText(`${time.slice(0, 2)}:00`, { exact: true });
  await hourLine.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await lane(page, technician).boundingBox())!;
  return { x: x + Math.min(width / 2, 60), y: y + (height * (hour + minute / 60)) / 24 };
}

export async function middleOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Takes a card by its top edge, so that the point is where it will start. */
export async function dragTo(page: Page, from: Locator, to: { x: number; y: number }) {
  const { x, y } = (await from.boundingBox())!;
  await page.mouse.move(x + 20, y + 3);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 13, { steps: 4 });
  await page.mouse.move(to.x, to.y + 3, { steps: 8 });
  await expect(page.getByTestId('drag-ghost')).toBeVisible();
  await page.mouse.up();
}

/** Drags an unplanned request into a day (today unless given) and saves an hour's visit. */
export async function planByDrag(
  page: Page,
  {
    title,
    technician,
    time = '10:00',
    day = '',
    template = 'Routine service',
  }: Record<string, string>,
) {
  await page.goto(`/planner${day && `?day=${day}`}`);
  await dragTo(page, card(unplanned(page), title), await pointAt(page, technician, time));
  await pick(page, 'Template', template);
  await control(page, 'Save visit').click();
  await expect(card(lane(page, technician), title)).toBeVisible();
}

// These steps start and end on the request's screen.
export async function addPart(page: Page, name: string, { blocking = true } = {}) {
  await control(page, 'Add part').click();
  await input(page, 'Part').fill(name);
  if (blocking) await page.getByRole('switch', { name: 'Blocks closing' }).click();
  await control(page, 'Save part').click();
  await expect(lane(page, name)).toContainText('To order');
}

export async function orderPart(page: Page, name: string) {
  await control(lane(page, name), 'Mark ordered').click();
  await expect(control(lane(page, name), 'Mark received')).toBeEnabled();
}

export async function receivePart(page: Page, name: string) {
  await control(lane(page, name), 'Mark received').click();
  await expect(lane(page, name).getByText('Received', { exact: true })).toBeVisible();
}

/** Opens the closing checklist, and gives its dialog. */
export async function openChecklist(page: Page) {
  await control(page, 'Close').click();
  return page.getByRole('dialog');
}

export async function closeRequest(page: Page) {
  await control(await openChecklist(page), 'Close request').click();
  await expect(control(page, 'Reopen')).toBeVisible();
}
