import {
  createIncidentLink,
  enterCode,
  linkEmailedTo,
  sendProposal,
  writeProposal,
} from './support/customer';
import {
  addPart,
  closeRequest,
  openChecklist,
  orderPart,
  planByDrag,
  receivePart,
} from './support/dispatch';
import { DESKTOP, expect, newEmail, PHONE, signIn, test } from './support/fixtures';
import { control, input, screenTitle } from './support/office';
import { sign } from './support/signing';
import { expectSyncStatus, jpegFile, openStep, plainPicture } from './support/visitForm';

const TITLE = 'Freezer runs warm';
const UNIT = 'Walk-in freezer';
const PART = 'Fan motor';

test.use(DESKTOP);

test("an incident goes from the customer's link through planning, the visit, a part and a proposal to closing", async ({
  page: office,
  firm,
  server,
  newDevice,
}) => {
  test.slow();
  const email = newEmail('buyer');
  const { id: customerId } = await firm.office.post('/customers', { name: 'Harbour Foods', email });
  const site = await firm.office.post('/sites', { customerId, name: 'Quay store' });
  const unit = await firm.office.post('/equipment', { siteId: site.id, name: UNIT });
  const customer = await newDevice({ ...PHONE, javaScriptEnabled: false });

  await test.step('the office hands out a link, and the customer reports with a photo', async () => {
    await signIn(office, firm.office, `/equipment/${unit.id}`);
    await customer.goto(await createIncidentLink(office));
    await input(customer, 'What is wrong?').fill(`${TITLE}\nThe fan is silent.`);
    await input(customer, 'Your email').fill(email);
    const photo = jpegFile('display.jpg', await plainPicture('grey').toBuffer());
    await customer.getByLabel('Photos').setInputFiles(photo);
    await control(customer, 'Send report').click();
    await enterCode(customer, server, email);
    await expect(customer.getByText('Your reference is R-0001.')).toBeVisible();
  });

  const requestUrl = await test.step('the notification opens the request', async () => {
    await office.goto('/notifications');
    await office.getByText(`A customer reported "${TITLE}" at Quay store.`).click();
    await expect(screenTitle(office, TITLE)).toBeVisible();
    await expect(control(office, 'Open photo 1').locator('img')).toHaveJSProperty(
      'naturalWidth',
      800,
    );
    return office.url();
  });

  await test.step('the visit is planned by drag, done and signed', async () => {
    await planByDrag(office, { title: TITLE, technician: firm.technician.name });
    const technician = await newDevice({ ...PHONE, baseURL: server.url });
    await signIn(technician, firm.technician);
    await technician.getByRole('link', { name: TITLE }).click();
    await openStep(technician, UNIT);
    await input(technician, 'Supply voltage').fill('231');
    await control(technician, 'Complete').click();
    await control(technician, 'Preview report').click();
    await sign(technician);
    await control(technician, 'Generate PDF').click();
    await expect(technician.getByRole('status').getByText(/is issued/)).toBeVisible();
    await expectSyncStatus(technician, 'All synced');
  });

  await test.step('an ordered part and a sent proposal block closing', async () => {
    await office.goto(requestUrl);
    await addPart(office, PART);
    await orderPart(office, PART);
    await writeProposal(office, [[PART, '1', '212.40']]);
    await sendProposal(office);
    await office.goto(requestUrl);
    const checklist = await openChecklist(office);
    await expect(checklist).toContainText(`${PART} has not been received`);
    await expect(checklist).toContainText('Proposal P-0001 has not been answered');
  });

  await test.step('the customer accepts', async () => {
    await customer.goto(await linkEmailedTo(server, email));
    await control(customer, 'Email me a code').click();
    await enterCode(customer, server, email);
    await expect(customer.getByRole('row', { name: /^Total/ })).toContainText('212.40 EUR');
    await control(customer, 'Accept proposal').click();
    await expect(customer.getByRole('status')).toContainText('You accepted this proposal');
  });

  await test.step('the office hears of it, receives the part and closes', async () => {
    await office.goto('/notifications');
    await office.getByText('The customer accepted proposal P-0001').click();
    await receivePart(office, PART);
    await closeRequest(office);
    expect((await firm.office.get('/requests')).items).toMatchObject([{ status: 'closed' }]);
  });
});
