import { isAxiosError } from 'axios';
import { definitionOf, type RecordType, type Values } from '@emw/core/records/registry';
import type { Conflict } from '@emw/core/records/stored';
import type { Revs } from '@emw/core/sync/wire';
import { useSession } from '@/stores/session';
import { getJson, patchJson, postJson } from './json';
import { pathOf, type Labelled } from './records';

/** The record that an edit began from. `revs` is null for one that the server has not got yet. */
export interface RecordBase {
  id: string;
  revs: Revs | null;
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

function update<T extends RecordType>(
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

/**
 * Creates the record under the id that its form made, so that a retry makes no second one; or sends
 * the changed fields alone, so that other people's edits to the rest are kept.
 */
export async function saveRecord<T extends RecordType>(
  type: T,
  values: Values,
  origin: RecordOrigin,
): Promise<Labelled<T>> {
  const { id, revs } = origin.base;
  if (revs) return update(type, values, origin);
  try {
    return await postJson(pathOf(type), { ...values, id });
  } catch (error) {
    // An earlier try arrived although its answer was lost, and the form has been edited since.
    const conflicts = conflictsOf(error);
    const myId = useSession.getState().me?.member.id;
    if (conflicts.length === 0 || conflicts.some(({ serverBy }) => serverBy !== myId)) throw error;
    const mine = Object.fromEntries(conflicts.map(({ field }) => [field, values[field]]));
    return update(type, mine, afterSeeing(origin, conflicts));
  }
}
