import { chromium, expect as expectOnPage } from '@playwright/test';
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { findChromium } from '../../scripts/chromium.js';
import * as paths from '../../server/src/paths';
import { started, temporaryFolder } from '../../server/test/operating/scene';
import { fileForm } from '../../server/test/support/client';
import { openTestDevice } from '../../server/test/support/device';
import { workbookOf } from '../../server/test/support/imports';
import { planJob } from '../../server/test/support/job';
import { signIn } from '../support/fixtures';
import { openStep } from '../support/visitForm';

const CHECKOUT = resolve('.');

// As in a user's own shell: without the test runner's mode, or this checkout's tools on the path.
const { NODE_ENV: _, ...env } = process.env;
env.PATH = env.PATH!.replaceAll(`${CHECKOUT}/node_modules/.bin`, '/nonexistent');

const run = async (cwd: string, program: string, ...words: string[]) =>
  (await promisify(execFile)(program, words, { cwd, env })).stdout;

async function install(source: string) {
  const project = temporaryFolder();
  writeFileSync(join(project, 'package.json'), '{}');
  await run(project, 'npm', 'install', '--no-audit', '--no-fund', '--prefer-offline', source);
  return project;
}

async function doMainJob(project: string) {
  const command = join(project, 'node_modules/.bin/equipment-workspace');
  expect(await run(project, command, 'help')).toContain('Usage: equipment-workspace');
  const server = await started('start', {}, [command]);
  const firm = await server.createFirm();
  const { visit, items, entryId } = await planJob(firm);
  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ baseURL: server.url });
  await signIn(page, firm.technician);
  await page.goto(`/visits/${visit.id}`);
  await openStep(page, 'Freezer 1');
  await page.getByRole('textbox', { name: /^Cabinet temperature/ }).fill('-18.5');
  await expect
    .poll(() => firm.office.get(`/entries/${entryId(items.reading)}`), { timeout: 30_000 })
    .toMatchObject({ value: '-18.5' });

  const device = await openTestDevice(firm.technician, [visit.id]);
  await device.note(visit.id, 'Ψυγείο, 冷凍庫 ✓');
  await device.photograph(visit.id);
  await device.issueReport(visit.id);
  expect(await device.sync()).toBeNull();
  const [{ pdfKey }] = (await firm.office.get(`/reports?visitId=${visit.id}`)).items;
  expect(String(await firm.office.get(`/files/${pdfKey}`))).toMatch(/^%PDF-/);
  await page.goto(`/visits/${visit.id}/reports`);
  await expectOnPage(page.getByText('Version 1').first()).toBeVisible({ timeout: 30_000 });

  // A workbook is read by a second program of the package.
  const workbook = workbookOf({
    Units: [
      ['Customer', 'Site', 'Name'],
      ['Seaside Hotel', 'Bar', 'Ice machine'],
    ],
  });
  const imported = await firm.office.post('/imports/equipment', fileForm(workbook, 'units.xlsx'));
  expect(imported).toMatchObject({ created: 1 });
}

test('installed from the tarball, it holds every built file and runs the main job', async () => {
  const folder = temporaryFolder();
  await run(CHECKOUT, 'npm', 'pack', '--pack-destination', folder);
  const tarballs = readdirSync(folder);
  expect(tarballs).toHaveLength(1);
  const project = await install(join(folder, tarballs[0]));

  const contentOf = (path: string) =>
    statSync(path).isFile()
      ? readFileSync(path, 'utf8')
      : readdirSync(path, { recursive: true }).sort();
  for (const path of Object.values(paths).filter((value) => typeof value === 'string')) {
    const installed = join(project, 'node_modules/equipment-workspace', relative(CHECKOUT, path));
    expect(contentOf(installed)).toEqual(contentOf(path));
  }
  await doMainJob(project);
});

test('installed from a git address, the last commit builds and runs the main job', async () => {
  await doMainJob(await install(`git+${pathToFileURL(CHECKOUT)}#HEAD`));
});
