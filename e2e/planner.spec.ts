import { planJob } from '../server/test/support/job';
import { card, dragTo, lane, middleOf, planByDrag, pointAt, unplanned } from './support/dispatch';
import { expect, PHONE, signIn, test } from './support/fixtures';
import { control, input, pick } from './support/office';

test.use({ serviceWorkers: 'block' });

const DAY = '2031-03-03';
const TESS = 'Tess Turner';
const WARM = 'Freezer runs warm';
const RED = 'rgb(179, 63, 40)';
const slot = (from, to, day = DAY) => ({
  startAt: `${day}T${from}:00.000Z`,
  endAt: `${day}T${to}:00.000Z`,
});

/** A visit at the given time, and an unplanned request at the same site. */
async function scene(firm, times = slot('09:00', '11:00')) {
  const job = await planJob(firm);
  const path = `/visits/${job.visit.id}`;
  await firm.office.patch(path, { values: times, baseRevs: job.visit.revs });
  const door = await firm.office.post('/requests', { siteId: job.site.id, title: 'Door sticks' });
  return { ...job, door, stored: () => firm.office.get(path) };
}

test('acceptance check 9: a 10:00 visit for a technician busy from 09:00 to 11:00 is highlighted', async ({
  page,
  firm,
}) => {
  await scene(firm);
  await signIn(page, firm.office, `/planner?day=${DAY}`);
  await dragTo(page, card(unplanned(page), 'Door sticks'), await pointAt(page, TESS, '10:00'));
  await expect(page.getByRole('alert')).toContainText(/Overlaps Freezer runs warm, 0?9:00 – 11:00/);
  await pick(page, 'Template', 'Freezer service');
  await control(page, 'Save with conflict').click();

  const door = lane(page, TESS).getByRole('button', {
    name: /^10:00, Door sticks, .*10:00 – 11:00/,
  });
  await expect(door).toContainText('Overlaps Freezer runs warm');
  await expect(door).toHaveCSS('border-left-color', RED);
  await expect(unplanned(page)).toContainText('No unplanned work');

  await dragTo(page, door, await pointAt(page, TESS, '11:00'));
  await expect(page.getByText('Visit moved')).toBeVisible();
  await expect(lane(page, TESS)).not.toContainText('Overlaps');
});

test('a drag reassigns, asks before leaving the site’s hours, and never overwrites a colleague', async ({
  page,
  firm,
}) => {
  const { site, stored } = await scene(firm);
  const openingHours = [{ weekday: 1, opens: '08:00', closes: '12:00' }];
  await firm.office.patch(`/sites/${site.id}`, { values: { openingHours }, baseRevs: site.revs });
  await signIn(page, firm.office, `/planner?day=${DAY}`);

  await dragTo(page, card(page, WARM), await pointAt(page, TESS, '11:00'));
  await expect(page.getByRole('dialog')).toContainText(/Outside the site's hours, 0?8:00 – 12:00/);
  await control(page, 'Put it back').click();
  await expect(card(page, WARM)).toHaveAccessibleName(/9:00 – 11:00/);

  await dragTo(page, card(page, WARM), await pointAt(page, 'Olive Owens', '08:30'));
  await expect
    .poll(stored)
    .toMatchObject({ technicianId: firm.owner.id, ...slot('08:30', '10:30') });
  await page.reload();
  await expect(card(page, WARM)).toHaveAccessibleName(/8:30 – 10:30/);

  // The drag comes before the board has heard of the colleague's change.
  await page.route('**/planner/tag', (route) => route.abort());
  const { id, revs } = await stored();
  await firm.owner.patch(`/visits/${id}`, { values: slot('08:00', '10:00'), baseRevs: revs });
  await dragTo(page, card(page, WARM), await pointAt(page, 'Olive Owens', '10:00'));
  await expect(page.getByText('Someone else changed this record')).toBeVisible();
  await expect(card(page, WARM)).toHaveAccessibleName(/8:00 – 10:00/);
});

test('field case 21: a 15:00 visit in Paris stays at 15:00 when moved into summer time', async ({
  page,
  server,
}) => {
  const firm = await server.createFirm({ timeZone: 'Europe/Paris' });
  // The clocks go forward on Sunday 30 March 2031.
  const { stored } = await scene(firm, slot('14:00', '15:00', '2031-03-26'));
  await signIn(page, firm.office, '/planner?view=week&day=2031-03-26');
  const cell = (date) => page.getByRole('group', { name: new RegExp(`^${TESS}, .* ${date} `) });

  await dragTo(page, card(cell(26), WARM), await middleOf(cell(30)));
  await expect.poll(stored).toMatchObject(slot('13:00', '14:00', '2031-03-30'));
  await expect(card(cell(30), WARM)).toHaveAccessibleName(/15:00 – 16:00/);
  await page.reload();
  await dragTo(page, card(cell(30), WARM), await middleOf(cell(26)));
  await expect.poll(stored).toMatchObject(slot('14:00', '15:00', '2031-03-26'));

  await page.reload();
  await card(page, WARM).click();
  await control(page, 'Move or reassign').click();
  await page.getByLabel('Start', { exact: true }).fill('2031-04-02T15:00');
  await control(page, 'Save visit').click();
  await control(page, 'Next week').click();
  await expect(card(cell(2), WARM)).toHaveAccessibleName(/15:00 – 16:00/);
  expect(await stored()).toMatchObject(slot('13:00', '14:00', '2031-04-02'));
});

test('on a phone a job is placed by touch, and a visit is cancelled with a reason', async ({
  newDevice,
  server,
  firm,
}) => {
  const { stored } = await scene(firm);
  const page = await newDevice({ ...PHONE, baseURL: server.url });
  await signIn(page, firm.office);
  await page.getByRole('navigation').getByRole('link', { name: 'Planner' }).click();
  await expect(card(unplanned(page), 'Door sticks')).toBeVisible();
  await page.goto(`/planner?day=${DAY}`);

  const to = await pointAt(page, TESS, '12:00');
  const from = await middleOf(unplanned(page).getByTestId('grip'));
  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', from);
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
    await touch('touchMove', {
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    });
  }
  await expect(page.getByTestId('drag-ghost')).toContainText('12:00 – 13:00');
  await touch('touchEnd');
  // A drag let go at speed must not cost the tap that follows it.
  await page.getByRole('button', { name: 'Template:' }).tap();
  await page.getByRole('button', { name: 'Freezer service' }).tap();
  await control(page, 'Save visit').tap();
  await expect(card(lane(page, TESS), 'Door sticks')).toHaveAccessibleName(/12:00 – 13:00/);

  // A tap beside a sheet closes it, and presses nothing behind it.
  // It first waits for the toast to leave that place, since a toast lies over a sheet.
  await control(page, 'Show week').click({ trial: true });
  const behind = await middleOf(control(page, 'Show week'));
  await card(page, WARM).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.touchscreen.tap(behind.x, behind.y);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(control(page, 'Show week')).toBeVisible();

  await card(page, WARM).tap();
  await control(page, 'Cancel visit').click();
  await control(page, 'Cancel visit').click();
  await expect(page.getByText('Reason for cancelling is required.')).toBeVisible();
  await input(page, 'Reason for cancelling').fill('Shop shut');
  await control(page, 'Cancel visit').click();
  await expect(card(unplanned(page), WARM)).toBeVisible();
  expect(await stored()).toMatchObject({ status: 'cancelled', cancelReason: 'Shop shut' });
});

test('the forms show conflicts too, and a site’s jobs are grouped into consecutive visits', async ({
  page,
  firm,
}) => {
  const { site, door } = await scene(firm);
  for (const title of ['Light flickers', 'Drain smells'])
    await firm.office.post('/requests', { siteId: site.id, title });
  await signIn(page, firm.office);
  await planByDrag(page, { title: 'Drain smells', technician: TESS, day: DAY, time: '08:00' });
  await card(unplanned(page), 'Door sticks').press('Enter');
  await expect(page.getByRole('dialog').getByLabel('Start', { exact: true })).toHaveValue(
    `${DAY}T09:00`,
  );

  await page.goto(`/visits/new?requestId=${door.id}`);
  await pick(page, 'Technician', TESS);
  await page.getByLabel('Start', { exact: true }).fill(`${DAY}T10:00`);
  await expect(page.getByRole('alert')).toContainText('Overlaps Freezer runs warm');

  await page.goto(`/sites/${site.id}`);
  await control(page, 'Group jobs').click();
  await pick(page, 'Technician', TESS);
  await pick(page, 'Template', 'Freezer service');
  await page.getByLabel('Start', { exact: true }).fill(`${DAY}T10:30`);
  await expect(control(page, 'Save with conflict')).toBeVisible();
  await page.getByLabel('Start', { exact: true }).fill(`${DAY}T11:00`);
  await input(page, 'Minutes for each job').fill('45');
  await control(page, 'Plan visits').click();
  await expect(page.getByText('2 visits planned')).toBeVisible();
  expect((await firm.office.get(`/planner?from=${DAY}`)).items.slice(2)).toMatchObject([
    { title: 'Door sticks', ...slot('11:00', '11:45') },
    { title: 'Light flickers', ...slot('11:45', '12:30') },
  ]);
});

test('a planner whose code did not arrive says so, and opens at the next try', async ({
  newDevice,
  firm,
}) => {
  await scene(firm);
  const page = await newDevice();
  await signIn(page, firm.office);
  await page.route('**/Planner-*.js', (route) => route.abort(), { times: 1 });
  await page.goto(`/planner?day=${DAY}`);
  await expect(page.getByText('The planner did not load.')).toBeVisible();
  await control(page, 'Try again').click();
  await expect(card(page, WARM)).toBeVisible();
});
