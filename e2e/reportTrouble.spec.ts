import { freezeContent } from '@emw/core/report/hash';
import { createHash, randomUUID } from 'node:crypto';
import { changesOf, planJob, wireDevice } from '../server/test/support/job';
import { violationsOn } from './support/accessibility';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';
import { button, expectSyncStatus, textbox } from './support/visitForm';

test.use(PHONE);

const READING = 'Cabinet temperature';
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const version = (page, number) => page.getByRole('group', { name: `Version ${number}` });

async function openUnit(page, member, { visit, units }) {
  await signIn(page, member, `/visits/${visit.id}?unit=${units[0].id}`);
  await expect(textbox(page, READING)).toBeVisible();
}

async function preview(page) {
  await button(page, 'Complete').click();
  await button(page, 'Preview report').click();
}

async function issueUnsigned(page, outcome = 'Nobody present') {
  await page.getByRole('radio', { name: outcome }).click();
  await button(page, 'Generate PDF').click();
  await page.waitForURL(/reports$/);
}

async function correct(page, reason) {
  await button(page, 'Correct').click();
  await textbox(page, 'Reason for the correction').fill(reason);
  await button(page, 'Start correction').click();
}

async function expectAccessible(page, name) {
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  const violations = await violationsOn(page);
  expect.soft(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

test('a reading that does not parse holds the report back, and a refusal needs its reason', async ({
  page,
  firm,
}) => {
  await openUnit(page, firm.technician, await planJob(firm));
  await textbox(page, READING).fill('123,.,123');
  await button(page, 'Complete').click();
  await expect(button(page, 'Preview report')).toBeDisabled();
  await expectAccessible(page, 'check');

  await page.getByRole('button', { name: /123,\.,123/ }).click();
  await expect(textbox(page, READING)).toBeInViewport();
  await textbox(page, READING).fill('-18');
  await preview(page);
  await page.getByRole('radio', { name: 'Refused to sign' }).click();
  await button(page, 'Generate PDF').click();
  await expect(shown(page, 'Give the reason for refusing.')).toBeVisible();
  await page.getByRole('textbox', { name: /^Reason/ }).fill('Disputes the hours');
  await button(page, 'Generate PDF').click();
  await expect(version(page, 1)).toContainText('Refused to sign: Disputes the hours');

  await page.goBack();
  await expect(shown(page, /^Version 1.* is issued/)).toBeVisible();
  await expect(button(page, 'Correct')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Pass' })).toBeDisabled();
  await expectAccessible(page, 'locked');
});

test('completing shows the time worked, and questions one that runs overnight', async ({
  page,
  firm,
}) => {
  await openUnit(page, firm.technician, await planJob(firm));
  await button(page, 'Complete').click();
  await expect(button(page, 'Preview report')).toBeVisible();
  const time = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  await time('Work started').fill('2026-03-02T13:00');
  await time('Work ended').fill('2026-03-03T15:05');
  await expect(shown(page, 'Time worked: 26 h 5 min')).toBeVisible();
  await expect(shown(page, 'more than a working day')).toBeVisible();
  await expectAccessible(page, 'overnight');

  await time('Work ended').fill('2026-03-02T14:30');
  await expect(shown(page, 'Time worked: 1 h 30 min')).toBeVisible();
  await expect(shown(page, 'more than a working day')).toBeHidden();
});

test('field case 14: a stray tap is not a signature', async ({ page, firm }) => {
  await openUnit(page, firm.technician, await planJob(firm));
  await preview(page);
  await textbox(page, 'Printed name').fill('Ada Byrne');
  await page.getByRole('img', { name: 'Signature pad' }).tap();
  await button(page, 'Generate PDF').click();
  await expect(shown(page, 'Sign in the box first.')).toBeVisible();
  await expect(button(page, 'Clear signature')).toBeEnabled();
  await expectAccessible(page, 'pad');
});

test('two devices each issue a report offline, and one correction replaces both', async ({
  page,
  firm,
  newDevice,
}) => {
  const job = await planJob(firm);
  const desk = await newDevice(DESKTOP);
  // With times already set, the two reports are all that the devices disagree on.
  const values = { startedAt: job.visit.startAt, endedAt: job.visit.startAt };
  await firm.technician.patch(`/visits/${job.visit.id}`, { values, baseRevs: job.visit.revs });
  await openUnit(page, firm.technician, job);
  await textbox(page, READING).fill('-18');
  await preview(page);
  await expect.poll(async () => (await firm.office.get('/entries')).items).toHaveLength(1);
  await openUnit(desk, firm.office, job);
  await preview(desk);
  await expectAccessible(desk, 'preview');

  await page.context().setOffline(true);
  await issueUnsigned(page);
  await issueUnsigned(desk, 'Not asked to sign');
  await expectSyncStatus(desk, 'All synced');
  await page.context().setOffline(false);
  await expect(shown(page, 'Two devices each issued a report')).toBeVisible();
  await expectAccessible(page, 'two-latest');

  await correct(page, 'Issued twice');
  await expect(shown(page, /Reason: Issued twice/)).toBeVisible();
  await page.reload();
  await preview(page);
  await issueUnsigned(page);
  await expectSyncStatus(page, 'All synced');
  await desk.reload();
  await expect(version(desk, 3)).toContainText(/from version 2.*from version 1/);
  await expect(shown(desk, /^Replaced$/)).toHaveCount(2);
  await expectAccessible(desk, 'versions');
  expect(await firm.office.get(`/visits/${job.visit.id}`)).toMatchObject({
    needsCorrection: false,
  });
});

test("another client's report is shown, compared with late work, and corrected", async ({
  page,
  firm,
}) => {
  const job = await planJob(firm);
  const id = randomUUID();
  const frozen = await freezeContent(
    { id, corrects: [], summary: '<b>All well</b>', units: 7, firm: null },
    async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  );
  const other = wireDevice(firm.office);
  await other.sync(
    changesOf('report', id, { visitId: job.visit.id, outcome: 'absent', ...frozen }),
  );
  await other.sync(changesOf('entry', job.entryId(job.items.reading), { value: '-17' }));

  await signIn(page, firm.technician, `/visits/${job.visit.id}/reports`);
  await expect(
    page.getByRole('status').filter({ hasText: 'differs from its report' }),
  ).toContainText('-17 °C');
  await expectAccessible(page, 'differs');
  await button(page, 'View').click();
  await expect(page.getByRole('article')).toContainText('<b>All well</b>');
  await button(page, 'Close').click();

  await correct(page, 'Add the late reading');
  await preview(page);
  await issueUnsigned(page);
  await expect(version(page, 2)).toContainText('Add the late reading');
  await expect(shown(page, /differs from its report/)).toHaveCount(0);
});
