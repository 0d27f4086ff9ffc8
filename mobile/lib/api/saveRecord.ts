import { isAxiosError } from 'axios';
import { definitionOf, type RecordType, type Values } from '@emw/core/records/registry';
import type { Conflict } from '@emw/core/records/stored';
import type { Revs } from '@emw/core/sync/wire';
import { getJson, patchJson, postJson } from './json';
import { problemOf } from './problem';
import { pathOf, type Labelled } from './records';

/** The record that an edit began from. */
export interface RecordBase {
  id: string;
  revs: Revs;
}

export interface RecordOrigin {
  values: Values;
  base: RecordBase;
}

export const originOf = <T extends RecordType>(type: T, record: Labelled<T>): RecordOrigin => ({
  values: Object.fromEntries(
    Object.keys(definitionOf(type).fields).map((field) => [field, (record as Values)[field]]),
  ),
  base: { id: record.id, revs: record.revs },
});

/** The fields that someone else changed meanwhile, if that is why a save was refused. */
export function conflictsOf(error: unknown): Conflict[] {
  const answer = isAxiosError(error) ? error.response?.data : undefined;
  return answer?.code === 'conflict' ? answer.conflicts : [];
}

/** The origin of someone who has now seen the server's side of these conflicts. */
export const afterSeeing = (
  { values, base }: RecordOrigin,
  conflicts: Conflict[],
): RecordOrigin => ({
  values: {
    ...values,
    ...Object.fromEntries(conflicts.map(({ field, serverValue }) => [field, serverValue])),
  },
  base: {
    id: base.id,
    revs: {
      ...base.revs,
      ...Object.fromEntries(conflicts.map(({ field, serverRev }) => [field, serverRev])),
    },
  },
});

/** Sends the changed fields alone, so that other people's edits to the rest are kept. */
export function updateRecord<T extends RecordType>(
  type: T,
  values: Values,
  origin: RecordOrigin,
): Promise<Labelled<T>> {
  const { fields } = definitionOf(type);
  const changed = Object.entries(values).filter(
    ([field, value]) =>
      JSON.stringify(value) !== JSON.stringify(fields[field]?.safeParse(origin.values[field]).data),
  );
  const path = pathOf(type, origin.base.id);
  if (changed.length === 0) return getJson(path);
  return patchJson(path, { values: Object.fromEntries(changed), baseRevs: origin.base.revs });
}

export const findRecord = <T extends RecordType>(
  type: T,
  id: string,
): Promise<Labelled<T> | null> =>
  getJson<Labelled<T>>(pathOf(type, id)).catch((error: unknown) => {
    if (problemOf(error).status === 404) return null;
    throw error;
  });

/** `id` stands for these very values, so a conflict means that they arrived and were edited since. */
export const createRecord = <T extends RecordType>(
  type: T,
  id: string,
  values: Values,
): Promise<Labelled<T>> =>
  postJson<Labelled<T>>(pathOf(type), { ...values, id }).catch((error: unknown) => {
    if (conflictsOf(error).length > 0) return getJson<Labelled<T>>(pathOf(type, id));
    throw error;
  });
