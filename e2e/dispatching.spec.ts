import { planJob } from '../server/test/support/job';
import { card, dragTo, lane, middleOf, pointAt, unplanned } from './support/dispatch';
import { expect, signIn, test } from './support/fixtures';
import { control, input, pick, screenTitle } from './support/office';

test.use({ serviceWorkers: 'block' });

const DAY = '2031-03-03';
const TESS = 'Tess Turner';

test('a site’s due maintenance is booked with one drag and a confirmation', async ({
  page,
  firm,
}) => {
  const { units, template } = await planJob(firm, { unitCount: 3 });
  const { items: plans } = await firm.office.post('/maintenance-plans/for-units', {
    ...{ equipmentIds: units.map(({ id }) => id), templateId: template.id },
    ...{ nextAction: 'Yearly service', intervalMonths: 12, nextDue: '2020-01-01' },
  });
  await signIn(page, firm.office, `/planner?day=${DAY}`);
  const due = card(unplanned(page), 'Yearly service');
  await expect(due).toContainText(/Harbour Foods · Dock Street3 units · Overdue/);
  await dragTo(page, due, await pointAt(page, TESS, '10:00'));
  await control(page, 'Save visit').click();
  await expect(card(lane(page, TESS), 'Yearly service')).toHaveAccessibleName(/10:00 – 11:30/);
  await expect(unplanned(page)).toContainText('No unplanned work');

  await page.goto(`/maintenance-plans/${plans[0].id}/edit`);
  await input(page, 'Next action').fill('Overhaul');
  await control(page, 'Save plan').click();
  await control(page, 'Update the visit').click();
  await expect(page.getByText('Visit updated')).toBeVisible();

  async function switchRetired() {
    await page.goto(`/equipment/${units[0].id}/edit`);
    await page.getByRole('switch', { name: 'Retired' }).click();
    await control(page, 'Save unit').click();
    await expect(page.getByText('Unit saved')).toBeVisible();
  }
  await switchRetired();
  await page.goto('/queue');
  await page.getByRole('radio', { name: '2 Visits to replan' }).click();
  await expect(page.getByText('Freezer 1 is retired')).toHaveCount(2);
  await switchRetired();
  await control(page, 'Resume 1 plan').click();
  await expect(page.getByText(/^Overdue /)).toBeVisible();
});

test('the board follows a colleague, and asks before a job gets a second visit', async ({
  page,
  firm,
}) => {
  const { site, version } = await planJob(firm);
  const door = await firm.office.post('/requests', { siteId: site.id, title: 'Door sticks' });
  await signIn(page, firm.office, '/planner');
  await control(page, 'Go to date').click();
  await page.getByLabel('Date', { exact: true }).fill(DAY);
  await control(page, 'Go').click();
  await expect(card(page, 'Freezer runs warm')).toBeHidden();
  const { x, y } = await pointAt(page, TESS, '13:40');
  await page.mouse.click(x, y);
  await expect(page.getByRole('dialog')).toContainText('13:30 – 14:30');
  await page.getByRole('dialog').getByRole('button', { name: 'Door sticks' }).click();

  await firm.owner.post('/visits', {
    ...{ requestId: door.id, technicianId: firm.technician.id, templateVersionId: version.id },
    ...{ startAt: `${DAY}T22:00:00Z`, endAt: '2031-03-04T02:00:00Z' },
  });
  await control(page, 'Save visit').click();
  await expect(page.getByText(/already planned for Tess Turner on Mon 3 Mar/)).toBeVisible();
  await control(page, 'Leave it').click();
  await expect(card(lane(page, TESS), 'Door sticks')).toHaveAccessibleName(/22:00/);

  await control(page, 'Show week').click();
  const cell = (name, date) =>
    page.getByRole('group', { name: new RegExp(`^${name}, .* ${date} `) });
  const secondDay = card(cell(TESS, 4), 'Door sticks');
  await expect(secondDay).toContainText(/Until 0?2:00/);
  await dragTo(page, secondDay, await middleOf(cell('Olive Owens', 4)));
  await expect(page.getByText('Visit moved')).toBeVisible();
  await expect(card(cell('Olive Owens', 3), 'Door sticks')).toContainText('22:00');

  await control(page, 'Hand over a day').click();
  await pick(page, 'From', 'Olive Owens');
  await pick(page, 'To', TESS);
  await control(page, 'Hand over').click();
  await expect(card(cell(TESS, 3), 'Door sticks')).toBeVisible();
});

test('a phone call finds its site by number, or adds it, and books a visit', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.office, '/queue');
  await control(page, 'New request').click();
  await input(page, 'Find the site').fill('0117 496 0123');
  await control(page, 'New customer and site').click();
  await input(page, 'Customer name').fill('Rosa’s Deli');
  await input(page, 'Site name').fill('Shop');
  await input(page, 'Title').fill('Counter is warm');
  await control(page, 'Save request').click();
  await expect(screenTitle(page, 'Counter is warm')).toBeVisible();

  await page.goto('/requests/new');
  await input(page, 'Find the site').fill('01174 960123');
  await page.getByRole('button', { name: 'Rosa’s Deli · Shop' }).click();
  await expect(lane(page, 'Open jobs')).toContainText('Counter is warm');
  await expect(lane(page, 'Cover')).toContainText('No cover in force');
  await page.keyboard.type('Light flickers');
  await page.getByRole('radiogroup', { name: 'Book a visit' }).getByText(TESS).click();
  await expect(control(page, 'Template: Call-out')).toBeVisible();
  await control(page, 'Save request').click();
  await expect(screenTitle(page, 'Light flickers')).toBeVisible();
  await expect(control(page, 'Open visit')).toBeVisible();
});

test('five technicians’ six visits a day fit one screen, and a narrow week opens on today', async ({
  page,
  firm,
}) => {
  const { planVisit } = await planJob(firm);
  const others = ['Ann', 'Ben', 'Cy', 'Di'].map((name) => firm.addMember('technician', name));
  for (const { id: technicianId } of [firm.technician, ...(await Promise.all(others))]) {
    for (let hour = 10; hour < 16; hour++) {
      await planVisit({
        technicianId,
        startAt: `${DAY}T${hour}:00:00Z`,
        endAt: `${DAY}T${hour}:15:00Z`,
      });
    }
  }
  await page.setViewportSize({ width: 1366, height: 800 });
  await signIn(page, firm.office, `/planner?view=week&day=${DAY}`);
  const cards = card(page.getByTestId('board'), 'Freezer runs warm');
  await expect(cards).toHaveCount(30);
  await expect(cards.last()).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 820, height: 900 });
  await page.clock.setFixedTime('2031-03-09T12:00:00Z');
  await page.goto('/planner?view=week');
  await expect(page.getByRole('button', { name: /^(Sun 9|9 Sun)$/ })).toBeInViewport({
    ratio: 0.9,
  });
  await expect(page.getByTestId('board').getByText('Ann')).toBeInViewport();
});
