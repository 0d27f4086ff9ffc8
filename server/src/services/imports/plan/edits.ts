import type { Values } from '@emw/core/records/registry';
import { v7 } from 'uuid';
import { tidy } from '../file/cells';
import type { ImportedType } from '../register';

/** One record that an import makes or changes. */
export interface Edit {
  row: number;
  type: ImportedType;
  id: string;
  values: Values;
  /** What those fields held when the file was checked. A record that the import makes has none. */
  before?: Values;
}

/** They rise, so a step adds to the last pages of each index instead of rewriting all of them. */
export const newId = (): string => v7();

const holds = (current: unknown, wanted: unknown): boolean =>
  wanted === undefined ||
  wanted === current ||
  (typeof current === 'string' && wanted === tidy(current));

/** Whether the record already has each of these values that is given. */
export const holdsAll = (record: object, wanted: Values): boolean =>
  Object.keys(wanted).every((field) => holds((record as Values)[field], wanted[field]));

/** None if the record already has these values. */
export function changeOf(
  row: number,
  type: ImportedType,
  record: { id: string },
  wanted: Values,
): Edit | undefined {
  const [values, before]: [Values, Values] = [{}, {}];
  for (const [field, value] of Object.entries(wanted)) {
    const current = (record as Values)[field];
    if (!holds(current, value)) [values[field], before[field]] = [value, current];
  }
  return Object.keys(values).length > 0 ? { row, type, id: record.id, values, before } : undefined;
}
