import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** One folder a format: `database/` is a backup, and `device.json` the store of a device beside it. */
export const FIXTURES_DIR = fileURLToPath(new URL('./fixtures', import.meta.url));

/** What the fixtures hold. Those already made never change, so neither may these. */
export const WORK = {
  email: 'technician@fixture.test',
  synced: 'Synced before the upgrade',
  frozen: 'Sent, but never answered',
  pending: 'Written offline',
  draft: { text: 'Half a sentence' },
  /** The office's reading is in force, and the technician's is held in a conflict. */
  readings: { office: '-20', technician: '4.50' },
};

/** One folder a report format: a backup with signed reports, and what their release made of them. */
export const reportFixtureOf = (format: string) =>
  join(FIXTURES_DIR, 'reports', format.replace('/', '-'));
