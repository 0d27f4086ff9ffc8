import { change } from '../server/test/support/exports';
import { planJob } from '../server/test/support/job';
import { reportWork } from '../server/test/support/work';
import { lane, openChecklist } from './support/dispatch';
import { DESKTOP, expect, newEmail, PHONE, signIn, test } from './support/fixtures';
import { control, input } from './support/office';
import { openStep } from './support/visitForm';

test.use(DESKTOP);

const FAULT = 'Door seal intact: failed. Torn at the hinge';

async function failSeals(firm, unitCount) {
  const job = await planJob(firm, { unitCount });
  const entry = { value: 'fail', note: 'Torn at the hinge' };
  const answers = job.units.map(({ id }) => [id, job.items.check.id, entry]);
  await reportWork(firm.technician, job.visit.id, { answers, visit: { nextStep: 'return' } });
  return job;
}

test('a failed check becomes a sent proposal in four clicks and a price, and the next technician sees it offline', async ({
  page,
  firm,
  server,
  newDevice,
}) => {
  const job = await failSeals(firm, 1);
  await change(firm.office, `/customers/${job.customer.id}`, { email: newEmail('buyer') });
  await signIn(page, firm.office, '/queue');
  await page.getByRole('radio', { name: 'Follow-ups' }).click();
  await control(lane(page, 'Freezer 1'), 'Quote').click();
  await expect(input(page, 'Unit price')).toBeFocused();
  await page.keyboard.type('84.50');
  await control(page, 'Save and send').click();
  await control(page, 'Send proposal').click();
  await expect(page.getByText('Sent on')).toBeVisible();

  const [proposal] = (await firm.office.get('/proposals?status=sent')).items;
  expect(proposal.lines).toMatchObject([{ text: 'Repair Freezer 1. Door seal intact: failed' }]);
  await firm.office.post(`/proposals/${proposal.id}/answer`, { answer: 'accepted' });
  const { visit } = await job.planVisit({ requestId: proposal.requestId });
  const phone = await newDevice({ ...PHONE, baseURL: server.url });
  await signIn(phone, firm.technician, `/visits/${visit.id}`);
  await expect(phone.getByText('1 × Repair Freezer 1')).toBeVisible();
  await phone.context().setOffline(true);
  await openStep(phone, 'Freezer 1');
  await expect(phone.getByRole('status').filter({ hasText: 'Found earlier' })).toContainText(FAULT);
});

test('the office dismisses one fault, plans the repair of another, and waives a return', async ({
  page,
  firm,
}) => {
  const { request } = await failSeals(firm, 2);
  await signIn(page, firm.office, `/requests/${request.id}`);
  await expect(page.getByText('Needs a visit')).toBeVisible();
  await control(page, 'No visit needed').click();
  await expect(page.getByText('Ready to close')).toBeVisible();
  await control(lane(page, 'Freezer 2'), 'Dismiss').click();
  await input(page, 'Reason for dismissing').fill('To be scrapped');
  await control(page, 'Dismiss follow-up').click();
  await expect(lane(page, 'Freezer 2')).toContainText('Dismissed by Oscar Field: To be scrapped');
  const checklist = await openChecklist(page);
  await expect(checklist).toContainText(FAULT);
  await control(checklist, 'Close request').click();

  await control(lane(page, 'Freezer 1'), 'Plan repair').click();
  await expect(control(page, 'Save visit')).toBeVisible();
  await page.goto(`/requests/${new URL(page.url()).searchParams.get('requestId')}`);
  await control(page, 'Raised in error').click();
  await input(page, 'Reason for cancelling').fill('Wrong unit');
  await control(page, 'Cancel request').click();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
});
