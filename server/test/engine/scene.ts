import { createBackup } from '../support/backup';
import { openTestDevice } from '../support/device';
import { planJob } from '../support/job';
import type { TestServer } from '../support/server';

/** A new firm with one visit, downloaded on the technician's phone and the office's laptop. */
export async function sceneOn(server: TestServer) {
  const firm = await server.createFirm();
  const job = await planJob(firm);
  const visitId: string = job.visit.id;
  const reading = job.entryId(job.items.reading);
  const phone = await openTestDevice(firm.technician, [visitId]);
  const laptop = await openTestDevice(firm.office, [visitId]);
  const list = async (path: string): Promise<any[]> => (await firm.owner.get(path)).items;

  async function officeTypes(value: string) {
    await laptop.sync();
    await laptop.type(reading, value);
    await laptop.sync();
  }

  return {
    ...{ firm, job, visitId, reading, phone, laptop, list, officeTypes },
    check: job.entryId(job.items.check),
    stored: async (entryId = reading) =>
      (await firm.owner.send('GET', `/entries/${entryId}`)).body.value,
    heldValues: async () => (await list('/conflicts')).map(({ localValue }) => localValue),
    findings: async () =>
      (await list(`/findings?visitId=${visitId}`)).map(({ text }) => text).sort(),
    backUp: () => createBackup(server.db, firm.owner.workspaceId),
    /** The server has 1 and holds the phone's 2; both devices know. */
    async disagree() {
      await phone.type(reading, '2');
      await officeTypes('1');
      await phone.sync();
      await laptop.sync();
    },
  };
}
