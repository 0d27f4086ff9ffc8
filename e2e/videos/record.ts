import type { Page } from '@playwright/test';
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
  const site = await office.post('/sites', { customerId: customer.id, name: 'Dock Street' });
  const unit = await office.post('/equipment', {
    ...{ siteId: site.id, name: 'Walk-in freezer', location: 'Loading bay' },
    ...{ manufacturer: 'Frostline', model: 'WF-200', serial: 'FL-204718' },
  });
  await signIn(page, office);
  await page.goto(`/equipment/${unit.id}`, { waitUntil: 'networkidle' });
  const film = new Film(page);
  async function pick(field: string, option: string) {
    await film.tap(page.getByRole('button', { name: `${field}:` }));
    await film.tap(page.getByRole('dialog').getByRole('button', { name: option }));
  }

  await film.scene('A customer calls about a freezer. Open the unit, or its site.');
  await film.scene('Choose “New request” and say what is wrong.', async () => {
    await film.tap(control(page, 'New request').first());
    await film.type(input(page, 'Title'), 'Freezer runs warm');
  });
  await film.scene('Save it. The request holds everything about this job.', async () => {
    await film.tap(control(page, 'Save request'));
    await expect(screenTitle(page, 'Freezer runs warm')).toBeVisible();
    await expect(page.getByText('Request saved')).toBeHidden();
  });
  await film.scene('Choose “Plan visit”, then who goes and when.', async () => {
    await film.tap(control(page, 'Plan visit').first());
    await pick('Technician', firm.technician.name);
  });
  await film.scene('The template lists the checks and readings to record.', () =>
    pick('Template', 'Routine service'),
  );
  await film.scene('Save the visit. It appears in the technician’s day.', async () => {
    await film.tap(control(page, 'Save visit'));
    await control(page, 'Open visit').scrollIntoViewIfNeeded();
    await film.hold(2);
  });
  await film.save('plan-a-job');
});

test('do a visit offline and sign', async ({ page, context, firm }) => {
  await planJob(firm);
  await signIn(page, firm.technician);
  await expectSyncStatus(page, 'All synced');
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  const film = new Film(page);

  await film.scene('Before you travel, open “My day” and choose “Download all”.', async () => {
    await film.hold(1.5);
    await film.tap(control(page, 'Download all'));
    await shown(page, '1 of 1 ready offline');
  });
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
  await film.scene('Choose “Complete”, confirm the times and preview the report.', async () => {
    await film.tap(control(page, 'Complete'));
    await film.tap(control(page, 'Preview report'));
    await expect(page.getByRole('article')).toBeVisible();
    await film.hold(1);
  });
  await film.scene('The customer reads it, prints their name and signs.', async () => {
    await film.type(input(page, 'Printed name'), 'Ada Byrne');
    await film.sign(page.getByRole('img', { name: 'Signature pad' }));
  });
  await film.scene('“Generate PDF” issues the report. What was signed never changes.', async () => {
    await film.tap(control(page, 'Generate PDF'));
    await shown(page, /^Version 1/);
  });
  await context.setOffline(false);
  await expectSyncStatus(page, 'All synced');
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
