import { sql } from 'drizzle-orm';
import { existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { createBackup } from '../support/backup';
import { openTestDevice } from '../support/device';
import { planJob } from '../support/job';
import { startServer } from '../support/server';
import { openSimulatedDatabase } from './database';
import { readTruth } from './truth';

export type Stage = Awaited<ReturnType<typeof buildStage>>;

/** What every schedule starts from: a firm, one visit, and four devices that have downloaded it. */
export async function buildStage() {
  const server = await startServer({ database: await openSimulatedDatabase() });
  const firm = await server.createFirm();
  const job = await planJob(firm);
  const checklists = [job.version];
  for (const name of ['Leak check', 'Wiring']) {
    const items = [{ label: 'Cabinet temperature', kind: 'reading', unit: '°C' }];
    checklists.push((await firm.office.post('/templates', { name, items })).versions[0]);
  }
  const colleague = await firm.addMember('technician', 'Cora Lane');
  await server.db.execute(sql`update workspaces set subscription_status = 'active'`);

  const cast = [];
  for (const [name, member] of [
    ['phone', firm.technician],
    ['colleague', colleague],
    ['laptop', firm.office],
    ['tablet', firm.technician],
  ] as const) {
    const { disk } = await openTestDevice(member, [job.visit.id]);
    cast.push({ name, disk, actor: await server.actorOf(member) });
  }

  // No power is cut here, and flushing each file would be most of a schedule's time.
  const pathOf = (_workspaceId: string, key: string) => join(server.folder, key);
  const keep = async (path: string, workspaceId: string, key: string) =>
    renameSync(path, pathOf(workspaceId, key));
  /** Between schedules, so that a night of them fills neither the tables nor the disk. */
  async function tidy() {
    await server.db.execute(sql`vacuum`);
    const unfinished = join(server.folder, 'files/unfinished');
    for (const folder of [server.folder, unfinished].filter(existsSync)) {
      for (const name of readdirSync(folder).filter((one) => one !== 'files')) {
        rmSync(join(folder, name), { recursive: true });
      }
    }
  }
  const { workspaceId } = firm.office;
  return {
    server,
    job,
    checklists,
    cast,
    tidy,
    dependencies: { ...server.dependencies, files: { ...server.dependencies.files, pathOf, keep } },
    office: await server.actorOf(firm.owner),
    startedAt: Date.now(),
    truth: await readTruth(server.db),
    origin: await createBackup(server.db, workspaceId),
    nightly: await createBackup(server.db, workspaceId),
  };
}
