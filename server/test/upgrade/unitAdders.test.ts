import { sql } from 'drizzle-orm';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MIGRATIONS_DIR } from '../../src/paths';
import { planJob } from '../support/job';
import { serverForFile } from '../support/server';

const server = await serverForFile();

test('the history tells which units a technician added before that was kept', async () => {
  const firm = await server.createFirm();
  const { site, visit } = await planJob(firm);
  const path = `/visits/${visit.id}`;
  async function addUnit(member) {
    const { id } = await member.post('/equipment', { siteId: site.id });
    const { equipmentIds, revs } = await member.get(path);
    await member.patch(path, { values: { equipmentIds: [...equipmentIds, id] }, baseRevs: revs });
    return id;
  }
  const found = await addUnit(firm.technician);
  await addUnit(firm.office);
  await server.db.execute(sql`update visits set added_by = null where id = ${visit.id}`);

  const migration = readFileSync(join(MIGRATIONS_DIR, '0003_unit_adders_and_choices.sql'), 'utf8');
  await server.db.execute(sql.raw(migration.split('--> statement-breakpoint').at(-1)));
  expect((await firm.office.get(path)).addedBy).toEqual({ [found]: firm.technician.id });
});
