import { entryIdOf } from '@emw/core/records/fieldWork';
import type { ApiClient } from './client';
import { issueReport } from './exports';
import { changesOf, wireDevice } from './job';

export interface RecordedWork {
  /** Each is a unit's id, an item's id, and the entry's fields. */
  answers?: [string, string, { value: string | null; note?: string }][];
  /** Fields of the visit, such as its times and what comes next. */
  visit?: object;
  others?: object[];
}

/** Records work and reports it as another client would. With `earlier` it is a correction. */
export async function reportWork(
  member: ApiClient,
  visitId: string,
  work: RecordedWork = {},
  earlier?,
) {
  const { answers = [], visit, others = [] } = work;
  const entries = earlier ? (await member.get(`/entries?visitId=${visitId}`)).items : [];
  const changes = [
    ...(visit
      ? changesOf('visit', visitId, visit, (await member.get(`/visits/${visitId}`)).revs)
      : []),
    ...answers.flatMap(([unitId, itemId, values]) => {
      const id = entryIdOf({ visitId, unitId, itemId });
      return changesOf('entry', id, values, entries.find((entry) => entry.id === id)?.revs);
    }),
    ...others,
  ];
  if (changes.length > 0) {
    const { rejected, conflicts } = await wireDevice(member).sync(changes);
    if (rejected.length + conflicts.length > 0)
      throw new Error(JSON.stringify([rejected, conflicts]));
  }
  return issueReport(member, visitId, earlier);
}
