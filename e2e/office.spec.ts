import { violationsOn } from './support/accessibility';
import { DESKTOP, expect, newEmail, PHONE, signIn, test } from './support/fixtures';
import { control, input, JOB, planJob, screenTitle } from './support/office';

test.use({ serviceWorkers: 'block' });

for (const [size, device] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test(`the office plans a job from an empty workspace, at ${size} size`, async ({
    server,
    newDevice,
  }) => {
    const { office, technician } = await server.createFirm({ timeZone: 'Europe/Paris' });
    const page = await newDevice(device);
    await signIn(page, office);
    await expect(page.getByText('Plan your first job')).toBeVisible();
    await planJob(page, { technician: 'Tess Turner', start: '2031-07-01T09:00' });

    const [unit] = (await office.get('/equipment')).items;
    const [visit] = (await technician.get('/visits')).items;
    expect(visit).toMatchObject({
      startAt: '2031-07-01T07:00:00.000Z',
      endAt: '2031-07-01T08:00:00.000Z',
      equipmentIds: [unit.id],
      labels: { technicianId: 'Tess Turner', customerId: JOB.customer, siteId: JOB.site },
    });

    await page.reload();
    await expect(screenTitle(page, JOB.title)).toBeVisible();
    await expect(page.getByText(JOB.unit)).toBeVisible();
    await control(page, 'Edit visit').click();
    await page.getByLabel('End', { exact: true }).fill('2031-07-01T08:00');
    await control(page, 'Save visit').click();
    await expect(page.getByText('The end must be after the start.')).toBeVisible();
    expect(await violationsOn(page)).toEqual([]);
    await page.getByLabel('End', { exact: true }).fill('2031-07-01T11:30');
    await control(page, 'Save visit').click();
    await expect(page.getByText(/0?9:00 – 11:30/)).toBeVisible();
  });
}

test('editing a template publishes the next version, and its items keep their ids', async ({
  page,
  firm,
}) => {
  const { id, versions } = await firm.office.post('/templates', {
    name: 'Leak test',
    items: [{ label: 'Joints are dry', kind: 'check' }],
  });
  await signIn(page, firm.office, `/templates/${id}`);
  await control(page, 'Edit').click();
  await control(page, 'Add item').click();
  const added = page.getByRole('group', { name: 'Item 2' });
  await input(added, 'Label').fill('Pressure');
  await added.getByRole('radio', { name: 'Reading' }).click();
  await input(added, 'Normal from').fill('9');
  await input(added, 'Normal to').fill('4');
  await control(page, 'Publish version 2').click();
  await expect(added.getByRole('alert')).toHaveText('The range cannot end below its start.');
  await input(added, 'Normal to').fill('12');
  await control(added, 'Move up').click();
  await control(page, 'Publish version 2').click();

  await expect(page.getByText('Template, version 2')).toBeVisible();
  expect((await firm.office.get(`/templates/${id}`)).versions).toMatchObject([
    versions[0],
    { items: [{ label: 'Pressure', min: '9', max: '12' }, versions[0].items[0]] },
  ]);
});

test('a template version published in the meantime is replaced only knowingly', async ({
  page,
  firm,
}) => {
  const named = (name) => ({ name, items: [{ label: 'Joints are dry', kind: 'check' }] });
  const { id } = await firm.office.post('/templates', named('Leak test'));
  await signIn(page, firm.office, `/templates/${id}/edit`);
  await input(page, 'Name').fill('Mine');
  await firm.owner.post(`/templates/${id}/versions`, named('Theirs'));
  await control(page, 'Publish version 2').click();
  await control(page, 'Replace version 2 with mine').click();
  await expect(page.getByText('Template, version 3')).toBeVisible();
  const { versions } = await firm.office.get(`/templates/${id}`);
  expect(versions.map(({ name }) => name)).toEqual(['Leak test', 'Theirs', 'Mine']);
});

test('a technician reads the register and gets only the controls of their role', async ({
  page,
  firm,
}) => {
  const customer = await firm.office.post('/customers', { name: JOB.customer });
  await firm.office.post('/sites', { customerId: customer.id, name: JOB.site });
  await signIn(page, firm.technician, `/customers/${customer.id}`);
  await expect(control(page, JOB.site)).toBeVisible();
  await expect(control(page, 'Edit').or(control(page, 'Add site'))).toHaveCount(0);

  await control(page, JOB.site).click();
  await control(page, 'Edit').click();
  await input(page, 'Notes').fill('Key is at the bakery');
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await control(page, 'Save site').click();
  await expect(screenTitle(page, JOB.site)).toBeVisible();
  await expect(page.getByText('Key is at the bakery')).toBeVisible();

  await page.goto('/customers/new');
  await expect(page.getByText('This is for the office')).toBeVisible();
});

test('the owner invites a member with a role, and a refusal shows at its field', async ({
  page,
  firm,
}) => {
  await signIn(page, firm.owner, '/team');
  await control(page, 'Invite').click();
  await input(page, 'Email').fill(firm.office.email);
  await page.getByRole('radio', { name: 'Office' }).click();
  await control(page, 'Send invitation').click();
  await expect(input(page, 'Email')).toHaveAccessibleDescription(
    'This person is already in the team.',
  );

  const email = newEmail();
  await input(page, 'Email').fill(email);
  await control(page, 'Send invitation').click();
  await expect(page.getByText(email)).toBeVisible();
  expect((await firm.owner.get('/invitations')).items).toMatchObject([{ email, role: 'office' }]);
});
