import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { browserWithCamera } from './support/launch';
import { DESKTOP, expect, PHONE, signIn, test } from './support/fixtures';
import {
  button,
  choosePhotos,
  expectSaved,
  expectSyncStatus,
  jpegFile,
  openStep,
  plainPicture,
  plannedVisit,
  textbox,
} from './support/visitForm';

test.use({ ...PHONE, launchOptions: browserWithCamera() });

let visitPath: string;

test.beforeEach(async ({ page, firm }) => {
  visitPath = `/visits/${(await plannedVisit(firm)).visit.id}`;
  await signIn(page, firm.technician, visitPath);
  await openStep(page, 'Walk-in freezer');
});

const thumbnails = (page) => page.getByRole('button', { name: /^Open photo/ });

const shownSize = (page) =>
  thumbnails(page)
    .locator('img')
    .evaluate((image) => [image.naturalWidth, image.naturalHeight]);

async function storedPhotos(firm) {
  const { items } = await firm.office.get('/photos');
  return items.filter(({ fileKey }) => fileKey);
}

test('field case 12: a JPEG tagged as rotated is upright in the form and the office', async ({
  page,
  firm,
  newDevice,
}) => {
  // Stored lying on its left side: the red edge is the top once the tag is obeyed.
  const edge = await plainPicture('red', 600, 2400).toBuffer();
  const sideways = await plainPicture('blue', 3200, 2400)
    .composite([{ input: edge, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } })
    .toBuffer();
  await choosePhotos(page, [jpegFile('sideways.jpg', sideways)]);
  await expect.poll(() => shownSize(page)).toEqual([1200, 1600]);
  await expectSyncStatus(page, 'All synced');

  const [{ fileKey }] = await storedPhotos(firm);
  const stored = sharp(await firm.office.get(`/files/${fileKey}`));
  const { exif, orientation } = await stored.metadata();
  expect([exif, orientation]).toEqual([undefined, undefined]);
  const topRight = { left: 1100, top: 50, width: 1, height: 1 };
  const [red, , blue] = await stored.extract(topRight).raw().toBuffer();
  expect(red - blue).toBeGreaterThan(200);

  const office = await newDevice(DESKTOP);
  await signIn(office, firm.office, visitPath);
  await openStep(office, 'Wrap up');
  await expect.poll(() => shownSize(office)).toEqual([1200, 1600]);
});

test('field case 8: the second of five photos always fails, and holds back nothing else', async ({
  page,
  context,
  firm,
}) => {
  await context.setOffline(true);
  await textbox(page, 'Air temperature').fill('-19');
  const colours = ['red', 'green', 'blue', 'orange', 'purple'];
  const files = colours.map(async (name) => jpegFile(name, await plainPicture(name).toBuffer()));
  await choosePhotos(page, await Promise.all(files));
  await expect(thumbnails(page)).toHaveCount(5);

  const second = await thumbnails(page)
    .nth(1)
    .locator('img')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  const secondKey = createHash('sha256').update(Buffer.from(second)).digest('hex');
  await context.route('**/api/files/pieces?*', (route) =>
    route.request().url().includes(secondKey)
      ? route.fulfill({ status: 422, json: { code: 'bad_file', message: 'It cannot be read.' } })
      : route.fallback(),
  );
  await context.setOffline(false);

  await expect(page.getByText('Not uploaded')).toHaveCount(1);
  await expect(page.getByText('To upload')).toHaveCount(0);
  await expect(thumbnails(page).nth(1).locator('..')).toContainText('It cannot be read.');
  await expect(page.getByRole('link', { name: /^Sync status/ })).not.toHaveText('All synced');
  const statuses = (await storedPhotos(firm)).map(
    async ({ fileKey }) => (await firm.office.send('GET', `/files/${fileKey}`)).status,
  );
  expect((await Promise.all(statuses)).sort()).toEqual([200, 200, 200, 200, 404]);
  expect((await firm.office.get('/entries')).items).toMatchObject([{ value: '-19' }]);
});

test('field case 13: killed with the camera open, the same visit reopens with its work', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await textbox(page, 'Air temperature').fill('-19');
  await page.getByRole('radio', { name: 'Fail' }).click();
  await button(page, 'Add photo: Door seal').click();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('heading', { name: '1 photo added' })).toBeVisible();

  await page.close();
  const relaunched = await context.newPage();
  await relaunched.goto('/');
  await expect(relaunched).toHaveURL(visitPath);
  await expect(textbox(relaunched, 'Air temperature')).toHaveValue('-19');
  await expect.poll(() => shownSize(relaunched)).toEqual([1600, 1200]);
});

test('a denied camera is explained, and a file can be chosen instead', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.getByRole('radio', { name: 'Fail' }).click();
  await button(page, 'Add photo: Door seal').click();
  await expect(page.getByText('Camera access is turned off')).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (await chooser).setFiles(jpegFile('seal.jpg', await plainPicture('grey').toBuffer()));
  await expect(thumbnails(page)).toHaveCount(1);
});

test('each bad file is refused with its cause, and blocks no other', async ({ page }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const whole = await sharp({ create: { width: 800, height: 600, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  const files = {
    'empty.jpg': '',
    'torn.jpg': whole.subarray(0, whole.length / 2),
    'huge.jpg': Buffer.alloc(25 * 2 ** 20 + 1),
    'manual.pdf': '%PDF-1.7',
    'good.jpg': whole,
  };
  const pathOf = (name: string) => test.info().outputPath(name);
  for (const [name, bytes] of Object.entries(files)) writeFileSync(pathOf(name), bytes);
  await choosePhotos(page, Object.keys(files).map(pathOf));
  for (const sentence of [
    '1 photo added, 4 not added',
    'empty.jpg is empty.',
    'torn.jpg is damaged',
    'huge.jpg is larger than the limit of 25 MB.',
    'manual.pdf is not a supported kind of picture.',
  ]) {
    await expect(page.getByRole('alert')).toContainText(sentence);
  }
});

test('a photo takes a caption in its full-screen view, and is removed only on a yes', async ({
  page,
  firm,
}) => {
  await choosePhotos(page, [jpegFile('plate.jpg', await plainPicture('grey').toBuffer())]);
  await thumbnails(page).click();
  await textbox(page, 'Caption').fill('Nameplate');
  await button(page, 'Remove photo').click();
  await button(page, 'Keep').click();
  await expectSaved(page);
  await expect.poll(() => storedPhotos(firm)).toMatchObject([{ caption: 'Nameplate' }]);

  await button(page, 'Remove photo').click();
  await button(page, 'Remove').click();
  await expect(thumbnails(page)).toHaveCount(0);
  await expect.poll(() => storedPhotos(firm)).toEqual([]);
});
