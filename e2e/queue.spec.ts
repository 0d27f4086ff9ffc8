import { randomUUID } from 'node:crypto';
import { changesOf, planJob, wireDevice } from '../server/test/support/job';
import {
  addPart,
  closeRequest,
  lane,
  openChecklist,
  orderPart,
  receivePart,
} from './support/dispatch';
import { expect, signIn, test } from './support/fixtures';
import { control, screenTitle } from './support/office';

test.use({ serviceWorkers: 'block' });

test('acceptance check 10: a request with a blocking part on order does not close, and lists the part', async ({
  page,
  firm,
}) => {
  const { site } = await planJob(firm);
  const { id } = await firm.office.post('/requests', { siteId: site.id, title: 'Fan is noisy' });
  await signIn(page, firm.office, `/requests/${id}`);
  await addPart(page, 'Fan motor');
  await orderPart(page, 'Fan motor');
  await expect(page.getByText('Waiting for parts')).toBeVisible();

  const checklist = await openChecklist(page);
  await expect(checklist).toContainText('Fan motor has not been received');
  await expect(control(checklist, 'Close request')).toBeDisabled();
  expect((await firm.office.send('POST', `/requests/${id}/close`)).body).toMatchObject({
    code: 'request_blocked',
    blockers: [{ type: 'part' }],
  });
  await control(checklist, 'Close').click();

  await receivePart(page, 'Fan motor');
  await closeRequest(page);
  await control(page, 'Reopen').click();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
});

test('the queue filters requests, and leads to overdue maintenance, blocking parts and late work', async ({
  page,
  firm,
}) => {
  const { office, technician } = firm;
  const { site, request, visit, units, template } = await planJob(firm);
  await office.post('/requests', { siteId: site.id, title: 'Leak', dueAt: '2020-01-01T09:00:00Z' });
  await office.post('/parts', { requestId: request.id, name: 'Fan motor', blocking: true });
  await office.patch(`/visits/${visit.id}`, {
    values: { cancelReason: 'Shut' },
    baseRevs: visit.revs,
  });
  await wireDevice(technician).sync(
    changesOf('finding', randomUUID(), { visitId: visit.id, text: 'Iced up' }),
  );
  await office.post('/maintenance-plans', {
    equipmentId: units[0].id,
    templateId: template.id,
    nextAction: 'Yearly service',
    intervalMonths: 12,
    nextDue: '2020-01-01',
  });
  await signIn(page, office, '/queue');

  const rows = page.getByRole('table').getByRole('link');
  await expect(rows).toHaveText([/Leak/, /Freezer runs warm/]);
  await control(page, 'Due').click();
  await page.getByRole('radio', { name: 'Overdue', exact: true }).click();
  await expect(rows).toHaveText([/Leak/]);
  await page.reload();
  await expect(rows).toHaveText([/Leak/]);

  await page.getByRole('radio', { name: '1 Maintenance due' }).click();
  await expect(page.getByRole('row').last()).toContainText(
    'Dock StreetYearly service1 unitOverdue',
  );

  await page.getByRole('radio', { name: '1 Blocking parts' }).click();
  await lane(page, 'Fan motor').getByRole('switch').click();
  await expect(page.getByText('No blocking parts')).toBeVisible();

  await page.getByRole('radio', { name: '1 Field work to check' }).click();
  await expect(lane(page, 'Freezer runs warm')).toContainText('Late work');
  await control(page, 'Mark as seen').click();
  await expect(page.getByRole('radio', { name: '0 Field work to check' })).toBeVisible();
});

test('a notification arrives while the app is open, opens its record, and is then read', async ({
  page,
  firm,
}) => {
  await page.clock.install();
  await signIn(page, firm.technician);
  const inbox = page.getByRole('navigation').getByRole('link', { name: 'Notifications' });
  await inbox.click();
  await expect(page.getByText('No notifications')).toBeVisible();

  const { request } = await planJob(firm);
  const part = await firm.office.post('/parts', {
    requestId: request.id,
    name: 'Fan',
    blocking: true,
  });
  await firm.office.patch(`/parts/${part.id}`, {
    values: { status: 'received' },
    baseRevs: part.revs,
  });
  await page.clock.fastForward(30_000);
  await expect(inbox).toHaveText('Notifications2');
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(2);

  await page.getByRole('link', { name: 'was received' }).click();
  await expect(screenTitle(page, 'Freezer runs warm')).toBeVisible();
  await expect(inbox).toHaveText('Notifications1');
  await page.goBack();
  await control(page, 'Mark all read').click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  await expect(inbox).toHaveText('Notifications');
});
