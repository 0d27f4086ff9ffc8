import type { Page } from '@playwright/test';

export const pad = (page: Page) => page.getByRole('img', { name: 'Signature pad' });

/** A long report is read first, and a short one stands above the pad. */
export async function goToSignature(page: Page) {
  const onward = page.getByRole('button', { name: 'Go to signature' });
  await onward.or(page.getByRole('button', { name: 'Generate PDF' })).waitFor();
  if (await onward.isVisible()) await onward.click();
}

export async function sign(page: Page) {
  await goToSignature(page);
  await page.getByRole('textbox', { name: 'Printed name' }).fill('Ada Byrne');
  await pad(page).scrollIntoViewIfNeeded();
  const { x, y } = await pad(page).boundingBox();
  await page.mouse.move(x + 30, y + 120);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 40, { steps: 8 });
  await page.mouse.move(x + 260, y + 140, { steps: 8 });
  await page.mouse.up();
}
