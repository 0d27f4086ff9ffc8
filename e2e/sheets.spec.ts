import { expect, PHONE, signIn, test } from './support/fixtures';
import { button, plannedVisit, textbox } from './support/visitForm';

test.use({ ...PHONE, serviceWorkers: 'block' });

test('a question lies over its sheet, and the focus and the caret come back from it', async ({
  page,
  firm,
}) => {
  const { request } = await plannedVisit(firm);
  await signIn(page, firm.office, `/requests/${request.id}`);
  const opener = button(page.getByRole('main'), 'Cancel visit');
  await opener.click();
  const reason = textbox(page, 'Reason for cancelling');
  await reason.click();
  await page.keyboard.type('Fan tor');
  for (let presses = 0; presses < 3; presses++) await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('m');

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveAccessibleName(/^Discard/);
  const session = await page.context().newCDPSession(page);
  const { nodes } = await session.send('Accessibility.getFullAXTree');
  const readOut = nodes.filter(({ ignored, role }) => !ignored && role.value === 'heading');
  expect(readOut.map((node) => node.name.value)).toEqual([expect.stringMatching(/^Discard/)]);

  await page.keyboard.press('Escape');
  await expect(reason).toBeFocused();
  await page.keyboard.type('o');
  await expect(reason).toHaveValue('Fan motor');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: /^Discard/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(opener).toBeFocused();
});
