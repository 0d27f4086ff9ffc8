import { textInPdf } from '../server/test/support/pdf';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';
import { control, pick } from './support/office';
import { sign } from './support/signing';
import { supermarket } from './support/supermarket';
import { button, expectSaved, expectSyncStatus, openStep, textbox } from './support/visitForm';

test.use({ serviceWorkers: 'block' });

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click();

async function giveChecklist(desk, name, manner, unitNames) {
  const sheet = desk.getByRole('dialog');
  await button(desk, 'Add a checklist').click();
  await button(sheet, name).click();
  await sheet.getByRole('radio', { name: manner }).click();
  await sheet.getByRole('button', { name: /^Show \d+ more/ }).click();
  for (const unit of unitNames) await tick(sheet, unit);
  await button(desk, 'Done').click();
}

/** Passes every check of the open unit, and takes these readings. */
async function service(page, readings) {
  await expect(textbox(page, Object.keys(readings)[0])).toHaveValue('');
  for (const pass of await page.getByRole('radio', { name: 'Pass' }).all()) await pass.click();
  for (const [label, value] of Object.entries(readings)) await textbox(page, label).fill(value);
  await expectSaved(page);
}

async function usePart(page, name, quantity) {
  await button(page, 'Add used part').click();
  await textbox(page, 'Part').fill(name);
  await textbox(page, 'Quantity').fill(quantity);
  await button(page, 'Save used part').click();
  await expect(shown(page, `${quantity} × ${name}`)).toBeVisible();
}

test('a supermarket of 14 units is one visit: offline, two technicians, three checklists, one signature, one emailed PDF', async ({
  firm,
  server,
  newDevice,
}) => {
  test.slow();
  const helper = await firm.addMember('technician', 'Hal Hughes');
  const { request, customer } = await supermarket(firm);

  const desk = await newDevice(DESKTOP);
  await signIn(desk, firm.office, `/visits/new?requestId=${request.id}`);
  await expect(button(desk, 'Template: Call-out')).toBeVisible();
  await pick(desk, 'Technician', 'Tess Turner');
  await desk.getByRole('button', { name: 'Helpers:' }).click();
  await tick(desk, 'Hal Hughes');
  await button(desk, 'Done').click();
  await pick(desk, 'Template', 'Refrigeration');
  await giveChecklist(desk, 'Oven service', 'In place of', ['Oven 1', 'Oven 2', 'Oven 3']);
  await giveChecklist(desk, 'Leak check', 'As well as', ['Freezer 1']);
  await textbox(desk, 'Instructions').fill('Ask for the roof key at the kiosk.');
  await control(desk, 'Save visit').click();
  await expect(shown(desk, 'Tess Turner, Hal Hughes')).toBeVisible();
  await desk.close();

  const [tess, hal] = [await newDevice(PHONE), await newDevice(PHONE)];
  for (const [phone, member] of [
    [tess, firm.technician],
    [hal, helper],
  ]) {
    await signIn(phone, member);
    await phone.getByRole('link', { name: /^Spring service/ }).click();
    await expect(shown(phone, 'Instructions from the office')).toBeVisible();
    await expect(shown(phone, 'Ask for the roof key at the kiosk.')).toBeVisible();
    await phone.context().setOffline(true);
  }

  await openStep(hal, 'Oven 1');
  await service(hal, { 'Supply voltage': '231' });
  await usePart(hal, 'Door gasket', '1');
  await button(hal, 'Next step').click();
  await service(hal, { 'Supply voltage': '229' });
  await button(hal, 'Next step').click();
  await button(hal, 'Checklists').click();
  await expect(hal.getByRole('checkbox', { name: 'Oven service' })).toBeDisabled();
  await button(hal, 'Done').click();

  await openStep(tess, 'Freezer 1');
  await service(tess, { 'Suction pressure': '2.4', 'Air temperature': '-21' });
  await usePart(tess, 'R-449A (kg)', '1.5');
  for (let number = 2; number <= 11; number++) {
    await button(tess, 'Next step').click();
    await service(tess, { 'Air temperature': `-18.${number}` });
  }

  // Each finds a signal for a moment, and then it is gone again.
  for (const phone of [hal, tess]) {
    await phone.context().setOffline(false);
    await expectSyncStatus(phone, 'All synced');
    await phone.context().setOffline(true);
  }
  await button(tess, 'Complete').click();
  await expect(shown(tess, 'Nothing is recorded for Oven 3')).toBeVisible();
  await tess.getByRole('button', { name: /^Oven 3/ }).click();
  await button(tess, 'Not serviced').click();
  await button(tess, 'In use').click();
  await button(tess, 'Complete').click();
  await expect(shown(tess, 'Every item is answered')).toBeVisible();
  await expect(shown(tess, 'What comes next?')).toBeVisible();
  await tess.getByRole('radio', { name: 'A return visit' }).click();
  await textbox(tess, 'What is left to do?').pressSequentially('Oven 3, before opening time.');
  await expect(tess.getByRole('checkbox', { name: 'Hal Hughes' })).toBeChecked();
  await button(tess, 'Preview report').click();
  await sign(tess);
  await tess.getByRole('checkbox', { name: 'Email the report' }).setChecked(true);
  await button(tess, 'Generate PDF').click();
  await tess.waitForURL(/reports$/);
  await tess.context().setOffline(false);

  await server.emailTo(customer.email);
  const itemsOf = async (path) => (await firm.office.get(path)).items;
  const [[visit], reports, signatures] = await Promise.all(
    ['/visits', '/reports', '/signatures'].map(itemsOf),
  );
  expect(visit).toMatchObject({ status: 'synced', needsCorrection: false, nextStep: 'return' });
  expect([reports.length, signatures.length, await itemsOf('/conflicts')]).toEqual([1, 1, []]);
  expect(server.lines.filter((line) => line.startsWith(`Email to ${customer.email}`))).toHaveLength(
    1,
  );
  const text = await textInPdf(await firm.office.get(`/files/${signatures[0].pdfKey}`));
  for (const words of [
    ...['Tess Turner', 'Hal Hughes', 'Ada Byrne', 'Refrigeration', 'Leak check', 'Oven service'],
    ...['2.4 bar', '-18.11 °C', '229 V', 'Door gasket', 'R-449A (kg)', 'Not serviced', 'In use'],
    'Oven 3, before opening time.',
  ]) {
    expect(text).toContain(words);
  }
  expect(text).not.toMatch(/roof key|Not recorded/);
});
