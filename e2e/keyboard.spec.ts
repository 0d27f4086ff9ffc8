import type { Locator, Page } from '@playwright/test';
import { card } from './support/dispatch';
import { expect, signIn, test } from './support/fixtures';
import { control, input, screenTitle } from './support/office';

test.use({ serviceWorkers: 'block' });

const MOST_TABS = 40;
const DAY = '2031-03-03';
const TITLE = 'Door sticks';

const holdsFocus = (target: Locator) =>
  target.evaluate((element) => element.contains(document.activeElement));

/** Presses Tab until the target has the focus, which it must show. */
async function tabTo(target: Locator) {
  await expect(target).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS && !(await holdsFocus(target)); tabs++) {
    await target.page().keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  // A text field draws its ring on the box around it.
  const isRinged = (element) =>
    getComputedStyle(element).outlineStyle === 'solid' ||
    getComputedStyle(element.parentElement).boxShadow !== 'none';
  await expect.poll(() => target.evaluate(isRinged), 'a visible focus').toBe(true);
}

async function enter(target: Locator) {
  await tabTo(target);
  await target.page().keyboard.press('Enter');
}

async function type(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

async function add(page: Page, open: string, field: string, name: string) {
  await enter(control(page, open));
  await type(input(page, field), name);
  await page.keyboard.press('Enter');
  await expect(screenTitle(page, name)).toBeVisible();
}

async function choose(page: Page, field: string, option: string) {
  const picker = page.getByRole('button', { name: `${field}:` });
  await enter(picker);
  await enter(page.getByRole('dialog', { name: field }).getByRole('button', { name: option }));
  await expect(picker).toBeFocused();
}

test('the office adds a job, plans it, moves it and closes it by keyboard alone', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.office);
  const rail = page.getByRole('navigation');
  await enter(control(rail, 'Customers'));
  await add(page, 'Add customer', 'Name', 'Harbour Foods');
  await add(page, 'Add site', 'Name', 'Quay Street');
  await add(page, 'New request', 'Title', TITLE);

  await page.goto(`/planner?day=${DAY}`);
  await enter(card(page, TITLE));
  await choose(page, 'Template', 'Routine service');
  await choose(page, 'Technician', firm.technician.name);
  await enter(control(page, 'Save visit'));
  const visit = card(page.getByTestId('board'), TITLE);

  await test.step('a sheet keeps the focus, closes on Escape and gives it back', async () => {
    await enter(visit);
    const sheet = page.getByRole('dialog');
    await expect(sheet).toBeVisible();
    for (const key of ['Tab', 'Shift+Tab']) {
      for (let presses = 0; presses < 7; presses++) {
        await page.keyboard.press(key);
        expect(await holdsFocus(sheet)).toBe(true);
      }
    }
    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(visit).toBeFocused();
  });

  await enter(visit);
  await enter(control(page, 'Move or reassign'));
  await choose(page, 'Technician', firm.owner.name);
  await enter(control(page, 'Save visit'));
  await enter(card(page.getByRole('group', { name: firm.owner.name }), TITLE));
  await enter(control(page, 'Open request'));

  await enter(control(page, 'Cancel visit'));
  await type(input(page, 'Reason for cancelling'), 'Fixed by phone');
  await enter(control(page.getByRole('dialog'), 'Cancel visit'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await enter(control(page, 'Close'));
  await enter(control(page, 'Close request'));
  await expect(control(page, 'Reopen')).toBeVisible();
});
