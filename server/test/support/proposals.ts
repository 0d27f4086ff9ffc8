import { customerBrowser } from './browser';
import { newEmail, type ApiClient } from './client';
import type { TestServer } from './server';

/** Sends a proposal and, given an answer, gives it on the customer's page. */
export async function sendProposal(
  server: TestServer,
  office: ApiClient,
  values: object,
  answer?: string,
) {
  const customerEmail = newEmail('customer');
  const { id } = await office.post('/proposals', { customerEmail, ...values });
  await office.post(`/proposals/${id}/send`);
  if (!answer) return;
  const url = /http\S+/.exec(server.emails.at(-1)!.text)![0];
  const browser = customerBrowser();
  await browser.post(`${url}/code`);
  await browser.post(`${url}/verify`, { code: server.codeFor(customerEmail) });
  await browser.post(`${url}/answer`, { answer });
}
