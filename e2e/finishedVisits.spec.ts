import { openTestDevice } from '../server/test/support/device';
import { change } from '../server/test/support/exports';
import { planJob } from '../server/test/support/job';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';
import { button, textbox } from './support/visitForm';

test.use({ serviceWorkers: 'block' });

const HOUR = 3_600_000;
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function issue(page) {
  await page.getByRole('radio', { name: 'Nobody present' }).click();
  await button(page, 'Generate PDF').click();
  await page.waitForURL(/reports$/);
}

async function issuedJob(firm, replanned?) {
  const job = await planJob(firm);
  const device = await openTestDevice(firm.technician, [job.visit.id]);
  if (replanned) await change(firm.office, `/visits/${job.visit.id}`, replanned);
  await device.type(job.entryId(job.items.reading), '228');
  await device.issueReport(job.visit.id);
  await device.sync();
  return job;
}

test.describe('on a phone', () => {
  test.use(PHONE);

  test('stopping a correction asks, then puts the issued value back', async ({ page, firm }) => {
    const { visit, units } = await issuedJob(firm);
    await signIn(page, firm.technician, `/visits/${visit.id}?unit=${units[0].id}`);
    await button(page, 'Correct').click();
    await textbox(page, 'Reason for the correction').fill('Misread');
    await button(page, 'Start correction').click();
    const reading = textbox(page, 'Cabinet temperature');
    await reading.fill('999');

    await button(page, 'Stop correcting').click();
    await button(page, 'Keep correcting').click();
    await expect(reading).toHaveValue('999');
    await button(page, 'Stop correcting').click();
    await expect(page.getByRole('dialog')).toContainText('Was: 228 °CNow: 999 °C');
    await button(page, 'Put back the issued values').click();
    await expect(shown(page, 'Version 1 is issued')).toBeVisible();
    await expect(reading).toHaveValue('228');
  });

  test('the end of work moves on until someone sets it, and a future one is asked about', async ({
    page,
    firm,
  }) => {
    const { visit, units } = await planJob(firm);
    const began = Math.floor(Date.now() / HOUR) * HOUR + 2 * HOUR + 40_000;
    const clockAt = (time) => new Date(time).toISOString().slice(0, 16);
    const end = page.getByLabel('Work ended').filter({ visible: true });
    await page.clock.setFixedTime(began);
    await signIn(page, firm.technician, `/visits/${visit.id}?unit=${units[0].id}`);
    await textbox(page, 'Cabinet temperature').fill('228');
    await button(page, 'Complete').click();
    await button(page, 'Preview report').click();
    await expect(page.getByRole('article')).toBeVisible();
    await page.goBack();

    await page.clock.setFixedTime(began + 2 * HOUR);
    await button(page, 'Complete').click();
    await expect(shown(page, 'Time worked: 2 h 0 min')).toBeVisible();
    await end.fill(clockAt(began + 365 * 24 * HOUR));
    await button(page, 'Preview report').click();
    await button(page, 'Change the times').click();
    await end.fill(clockAt(began));
    await button(page, 'Preview report').click();
    await issue(page);
    await expect
      .poll(() => firm.office.get(`/visits/${visit.id}`))
      .toMatchObject({
        startedAt: new Date(began).toISOString(),
        endedAt: `${clockAt(began)}:00.000Z`,
        status: 'synced',
        needsCorrection: false,
      });
  });
});

test.describe('in the office', () => {
  test.use(DESKTOP);

  test('a visit that was done and cancelled is reinstated, and then stays where it was done', async ({
    page,
    firm,
  }) => {
    const { visit } = await issuedJob(firm, { cancelReason: 'Shut', technicianId: firm.owner.id });
    await signIn(page, firm.office, '/queue');
    await page.getByText('Field work to check').click();
    const card = page.getByRole('group', { name: 'Freezer runs warm' });
    await expect(card).toContainText('Done by Tess Turner');
    await button(card, 'Reinstate visit').click();
    await expect(card).not.toContainText('Cancelled');

    await page.goto('/planner');
    await page.getByRole('button', { name: 'Freezer runs warm,' }).click();
    await expect(page.getByRole('dialog')).toContainText('Done byTess Turner');
    await expect(button(page, 'Move or reassign')).toBeHidden();
    await page.goto(`/visits/${visit.id}/edit`);
    await expect(shown(page, 'cannot be moved or reassigned')).toBeVisible();
  });

  test("an owner who completes a colleague's visit says whose work it was", async ({
    page,
    firm,
  }) => {
    const { visit } = await planJob(firm);
    await signIn(page, firm.owner, `/visits/${visit.id}/complete`);
    await expect(page.getByRole('checkbox', { name: 'Tess Turner' })).toBeChecked();
    await page.getByRole('checkbox', { name: 'Tess Turner' }).click();
    await page.getByRole('checkbox', { name: 'Olive Owens' }).click();
    await button(page, 'Preview report').click();
    await expect(page.getByRole('article')).toContainText('Olive Owens');
    await issue(page);
    await expect
      .poll(() => firm.office.get(`/visits/${visit.id}`))
      .toMatchObject({ performedBy: firm.owner.id });
  });
});
