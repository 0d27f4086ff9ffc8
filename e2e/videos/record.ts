import type { Page } from '@playwright/test';
import { change } from '../../server/test/support/exports';
import { changesOf, planJob, wireDevice } from '../../server/test/support/job';
import { expect, signIn, test } from '../support/fixtures';
import { control, input, screenTitle } from '../support/office';
import { expectSaved, expectSyncStatus, openStep } from '../support/visitForm';
import { Film, FILMED_PHONE } from './film';

test.use(FILMED_PHONE);

const READING = 'Cabinet temperature';
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('plan a job', async ({ page, firm }) => {
  const { office } = firm;
  const customer = await office.post('/customers', { name: 'Harbour Foods' });
  const site = await office.post('/sites', {
    ...{ customerId: customer.id, name: 'Dock Street', addressText: '8 Dock Street, Westhaven' },
    ...{ contactName: 'Ada Byrne', contactPhone: '0117 496 0123' },
  });
  await office.post('/equipment', {
    ...{ siteId: site.id, name: 'Walk-in freezer', location: 'Loading bay' },
    ...{ manufacturer: 'Frostline', model: 'WF-200', serial: 'FL-204718' },
  });
  await signIn(page, office);
  await page.goto('/queue', { waitUntil: 'networkidle' });
  const film = new Film(page);

  await film.scene('A customer calls about a freezer. Choose “New request”.', async () => {
    await film.tap(control(page, 'New request').first());
    await expect(input(page, 'Find the site')).toBeVisible();
  });
  await film.scene('Find their site by its name, address or phone number.', async () => {
    await film.type(input(page, 'Find the site'), 'Harbour');
    await film.tap(page.getByRole('button', { name: 'Harbour Foods · Dock Street' }));
    await shown(page, 'No cover in force');
    await input(page, 'Title').evaluate((field) => field.scrollIntoView({ block: 'end' }));
  });
  await film.scene('Say what is wrong, and with which unit.', async () => {
    await film.type(input(page, 'Title'), 'Freezer runs warm');
    await film.tap(page.getByRole('checkbox', { name: 'Walk-in freezer' }));
  });
  await film.scene('Choose who goes. Their first free hour is proposed.', async () => {
    const team = page.getByRole('radiogroup', { name: 'Book a visit' });
    await film.tap(team.getByText(firm.technician.name));
    await control(page, 'Template: Call-out').scrollIntoViewIfNeeded();
    await film.hold(2);
  });
  await film.scene('Save it. The visit appears in the technician’s day.', async () => {
    await film.tap(page.getByRole('button', { name: /^Save/ }));
    await expect(screenTitle(page, 'Freezer runs warm')).toBeVisible();
    await control(page, 'Open visit').scrollIntoViewIfNeeded();
    await film.hold(2);
  });
  await film.save('plan-a-job');
});

test('do a visit offline and sign', async ({ page, context, firm }) => {
  const { office } = firm;
  const { customer, request } = await planJob(firm);
  await change(office, `/customers/${customer.id}`, { email: 'ada@harbourfoods.example' });
  await office.post('/parts', { requestId: request.id, name: 'Drain heater', status: 'received' });
  await signIn(page, firm.technician);
  await expectSyncStatus(page, 'All synced');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  const film = new Film(page);

  await shown(page, '1 of 1 ready offline');
  await film.scene('With a signal, “My day” downloads the visits of today and tomorrow by itself.');
  await context.setOffline(true);
  await expectSyncStatus(page, /^Offline/);
  await film.scene('On site there is no signal. Open the visit as usual.', async () => {
    await film.hold(1);
    await film.tap(page.getByRole('link', { name: 'Freezer runs warm' }));
    await film.tap(page.getByRole('button', { name: 'Freezer 1' }).first());
  });
  await film.scene('Answer each item. Every change is saved on the device.', async () => {
    await film.tap(page.getByRole('radio', { name: 'Pass' }));
    await film.type(input(page, READING), '-18.5');
    await film.type(input(page, 'Remarks'), 'Cleared ice from the coil.');
    await input(page, 'Remarks').blur();
    await expectSaved(page);
  });
  await film.scene('“Add used part” offers the job’s parts and the usual ones.', async () => {
    await film.tap(control(page, 'Add used part'));
    await film.tap(page.getByRole('checkbox', { name: 'Drain heater' }));
    await film.tap(control(page, 'Save used part'));
    await shown(page, '1 × Drain heater');
  });
  await film.scene('Choose “Complete”, say what comes next and preview the report.', async () => {
    await film.tap(control(page, 'Complete'));
    await film.tap(page.getByRole('radio', { name: 'Nothing' }));
    await film.tap(control(page, 'Preview report'));
    await expect(page.getByRole('article')).toBeVisible();
    await film.hold(1);
  });
  await film.scene('The customer reads it, prints their name and signs.', async () => {
    await film.type(input(page, 'Printed name'), 'Ada Byrne');
    await film.sign(page.getByRole('img', { name: 'Signature pad' }));
  });
  await film.scene('It can go to them by email, once you have a signal.', () =>
    input(page, "Customer's email").evaluate((field) => field.scrollIntoView({ block: 'center' })),
  );
  await film.scene('“Generate PDF” issues the report. What was signed never changes.', async () => {
    await film.tap(control(page, 'Generate PDF'));
    await shown(page, /^Version 1/);
  });
  await context.setOffline(false);
  await expectSyncStatus(page, 'All synced');
  // A PDF that is slow to draw comes with a later sync.
  await expect(page.getByText(/^Emailed to/)).toBeVisible({ timeout: 90_000 });
  await film.scene('Back in signal, your work is sent by itself: “All synced”.');
  await film.save('visit-offline');
});

test('review a conflict', async ({ page, context, firm }) => {
  const job = await planJob(firm);
  await signIn(page, firm.technician);
  await page.goto(`/visits/${job.visit.id}`);
  await openStep(page, 'Freezer 1');
  await context.setOffline(true);
  await expectSyncStatus(page, /^Offline/);
  const film = new Film(page);

  await film.scene('You enter a reading while you are offline.', async () => {
    await film.type(input(page, READING), '-18.5');
    await input(page, READING).blur();
    await expectSaved(page);
  });
  const entry = job.entryId(job.items.reading);
  await wireDevice(firm.office).sync(changesOf('entry', entry, { value: '-16' }));
  await film.scene('Meanwhile a colleague enters another value for it.');
  await context.setOffline(false);
  await expectSyncStatus(page, '1 to review');
  await film.scene('At the next sync both are kept, and the field is marked.');
  await film.scene('Open it to see each value, with who entered it and when.', async () => {
    await film.tap(page.getByRole('link', { name: 'Changed in two places. Review' }));
    await expect(screenTitle(page, 'Review a conflict')).toBeVisible();
    await film.hold(2);
  });
  await film.scene('Choose the value that should stand, and confirm.', async () => {
    await film.tap(page.getByRole('radio', { name: /^Mine/ }));
    await film.tap(control(page, 'Keep mine'));
    await expectSyncStatus(page, 'All synced');
  });
  await expect(page.getByText('Choice saved')).toBeHidden();
  await input(page, READING).evaluate((field) => field.scrollIntoView({ block: 'center' }));
  await film.scene('Everyone now sees your choice. The other value stays in the history.');
  await film.save('review-a-conflict');
});
