import { canonicalFormOf } from '@emw/core/report/hash';
import { unzipSync } from 'fflate';
import { createHash, randomUUID } from 'node:crypto';
import { fileForm, type ApiClient } from './client';
import { changesOf, wireDevice, type Job } from './job';

export const sha256Of = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Read by another library than the one that wrote it. */
export const filesInZip = (zip: Uint8Array) =>
  Object.fromEntries(
    Object.entries(unzipSync(zip)).map(([path, bytes]) => [path, Buffer.from(bytes)]),
  );

/** Issues a visit's first report, or a correction of `earlier`. */
export async function issueReport(member: ApiClient, visitId: string, earlier?) {
  const id = randomUUID();
  const reason = earlier && { correctionReason: 'Wrong end time' };
  const content = { id, corrects: earlier ? [earlier.contentHash] : [], ...reason };
  const contentHash = sha256Of(canonicalFormOf(content));
  const values = { visitId, content, contentHash, outcome: 'absent', ...reason };
  const { rejected } = await wireDevice(member).sync(changesOf('report', id, values));
  if (rejected.length > 0) throw new Error(rejected[0].message);
  return { id, contentHash };
}

export async function attachDocument(member: ApiClient, unitId: string, caption, text = caption) {
  const { fileKey } = await member.post('/files', fileForm(text, 'notes.txt'));
  return member.post('/documents', { ownerType: 'equipment', ownerId: unitId, fileKey, caption });
}

export async function change(member: ApiClient, path: string, values: object) {
  return member.patch(path, { values, baseRevs: (await member.get(path)).revs });
}

/** A visit of the job, worked for so many minutes and reported. */
export async function completeVisit(member: ApiClient, job: Job, startedAt: string, minutes = 60) {
  const endedAt = new Date(Date.parse(startedAt) + minutes * 60_000).toISOString();
  const { visit } = await job.planVisit({ startedAt, endedAt });
  return { ...visit, report: await issueReport(member, visit.id) };
}
