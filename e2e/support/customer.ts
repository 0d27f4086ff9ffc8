import { expect, type Page } from '@playwright/test';
import type { ServerProcess } from '../../server/test/support/process';
import { control, input } from './office';

/** On a site's or a unit's screen. Gives the new link's address. */
export async function createIncidentLink(page: Page) {
  await control(page, 'New link').click();
  await control(page, 'Create link').click();
  return takeIssuedLink(page);
}

export async function takeIssuedLink(page: Page) {
  const url = await input(page, 'Link').inputValue();
  await control(page.getByRole('dialog'), 'Close').click();
  return url;
}

/** On a request's screen. Ends on the draft's own. */
export async function writeProposal(
  page: Page,
  lines: [text: string, qty: string, price: string][],
) {
  await control(page, 'New proposal').click();
  for (const [index, [text, qty, price]] of lines.entries()) {
    if (index > 0) await control(page, 'Add line').click();
    const line = page.getByRole('group', { name: `Line ${index + 1}` });
    await input(line, 'Description').fill(text);
    await input(line, 'Quantity').fill(qty);
    await input(line, 'Unit price').fill(price);
  }
  await control(page, 'Save draft').click();
}

export async function sendProposal(page: Page) {
  await control(page, 'Send to customer').click();
  await control(page, 'Send proposal').click();
  await expect(page.getByRole('main').getByText('Sent on')).toBeVisible();
}

export const linkEmailedTo = async (server: ServerProcess, email: string) =>
  /http\S+/.exec(await server.emailTo(email))![0];

/** On a customer's page that asks for the code. */
export async function enterCode(page: Page, server: ServerProcess, email: string) {
  await expect(input(page, 'Code')).toBeVisible();
  await input(page, 'Code').fill(await server.codeFor(email));
  await page.keyboard.press('Enter');
}
