import { unzipSync } from 'fflate';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openEmbedded } from '../server/src/database/embedded';
import { planJob } from '../server/test/support/job';
import { startServerProcess, type ServerProcess } from '../server/test/support/process';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';
import { control, input } from './support/office';
import { expectSaved, expectSyncStatus } from './support/visitForm';

const SUPPORT_EMAIL = 'help@operator.example';
const notice = (page) => page.getByRole('status').filter({ hasText: 'Read only' });

test.describe('a trial that runs out', () => {
  let running: ServerProcess;
  let DATA_DIR: string;

  test.beforeEach(async () => {
    DATA_DIR = await mkdtemp(join(tmpdir(), 'emw-lapse-'));
    running = await startServerProcess('start', { DATA_DIR, SUPPORT_EMAIL });
  });
  test.afterEach(async () => {
    await running.stop();
    await rm(DATA_DIR, { recursive: true, force: true });
  });

  /** The stored status stays `trial`: only its end moves into the past, as three weeks would. */
  async function letThreeWeeksPass() {
    await running.stop();
    const { db, close } = await openEmbedded(DATA_DIR);
    await db.execute(`update workspaces set trial_ends_at = trial_ends_at - interval '21 days'`);
    await close();
    const PORT = new URL(running.url).port;
    running = await startServerProcess('start', { DATA_DIR, SUPPORT_EMAIL, PORT });
  }

  test('acceptance check 12: editing is disabled, exports work, and waiting work lands once active', async ({
    browser,
  }) => {
    test.slow();
    const firm = await running.createFirm();
    const job = await planJob(firm);
    const [unit] = job.units;
    const phone = await browser.newPage({ ...PHONE, baseURL: running.url });
    const desk = await browser.newPage({ ...DESKTOP, baseURL: running.url });
    const reading = input(phone, 'Cabinet temperature');
    const entries = async () => (await firm.office.get(`/entries?visitId=${job.visit.id}`)).items;

    await phone.clock.install();
    await signIn(phone, firm.technician, `/visits/${job.visit.id}?unit=${unit.id}`);
    await expect(reading).toBeEditable();
    await phone.context().setOffline(true);
    await reading.fill('-18.5');
    await expectSaved(phone);
    await letThreeWeeksPass();

    await test.step('the office can read and export, but not edit', async () => {
      await signIn(desk, firm.owner, `/equipment/${unit.id}`);
      await expect(notice(desk)).toBeVisible();
      await expect(control(desk, 'Edit')).toBeDisabled();
      await expect(desk.getByText('Subscription needed').first()).toBeVisible();
      await desk.screenshot({ path: test.info().outputPath('unit.png') });
      await desk.goto(`/equipment/${unit.id}/edit`);
      await expect(control(desk, 'Save unit')).toBeDisabled();

      await control(desk, 'Renew').click();
      await expect(desk.getByText('No active subscription')).toBeVisible();
      const download = desk.waitForEvent('download');
      await control(desk, 'Export the workspace').click();
      const files = unzipSync(await readFile(await (await download).path()));
      expect(Buffer.concat(Object.values(files)).toString()).toContain(unit.name);
    });

    await test.step('support can still be reached', async () => {
      await control(desk, 'Contact support').click();
      await input(desk, 'Subject').fill('Renewal');
      await input(desk, 'Message').fill('Please activate us.');
      await desk.screenshot({ path: test.info().outputPath('support.png') });
      await control(desk, 'Send message').click();
      expect(await running.emailTo(SUPPORT_EMAIL)).toContain('Please activate us.');
    });

    await test.step('the technician’s form locks, and keeps the reading', async () => {
      await phone.context().setOffline(false);
      await expect(notice(phone)).toBeVisible();
      await expect(reading).not.toBeEditable();
      await expect(reading).toHaveValue('-18.5');
      await phone.screenshot({ path: test.info().outputPath('visit.png') });
      expect(await entries()).toEqual([]);
    });

    await test.step('the operator activates it, and nobody touches the phone', async () => {
      await running.admin('subscription', firm.owner.email, 'active');
      await phone.clock.fastForward('01:31');
      await expect(notice(phone)).toHaveCount(0, { timeout: 30_000 });
      await expect(reading).toBeEditable();
      await expectSyncStatus(phone, 'All synced');
      expect(await entries()).toMatchObject([{ value: '-18.5' }]);
    });
    await Promise.all([phone.close(), desk.close()]);
  });
});
