import { blankValuesOf, type Values } from '@emw/core/records/registry';
import type { Loaded } from '../register';
import { newId, type Edit } from './edits';
import { groupedBy, keyOf } from './keys';
import { detailKeyOf } from './likeness';

export type ReturningType = 'customer' | 'site' | 'equipment';
export type UndoneRecords = { [T in ReturningType]: Loaded<T>[] };

function identityOf(type: ReturningType, values: Values): string {
  const { customerId, siteId, name, location, tag, serial } = values as Record<string, string>;
  if (type !== 'equipment') return keyOf(customerId, name);
  return keyOf(siteId, name, location, detailKeyOf('tag', tag), detailKeyOf('serial', serial));
}

export type MakeRecord = (row: number, type: ReturningType, values: Values) => Edit;

/**
 * Makes records, but takes one that an undo removed where the file lists it again. Labels that were
 * printed then still work. Nothing else of its earlier values comes back.
 */
export function recordMaker(undone: UndoneRecords): MakeRecord {
  const indexOf = (type: ReturningType) =>
    groupedBy<{ id: string }>(undone[type], (record) => identityOf(type, record));
  const waiting = {
    customer: indexOf('customer'),
    site: indexOf('site'),
    equipment: indexOf('equipment'),
  };
  return (row, type, values) => {
    const earlier = waiting[type].size > 0 && waiting[type].get(identityOf(type, values))?.pop();
    if (!earlier) return { row, type, id: newId(), values };
    const whole = { ...blankValuesOf(type) };
    for (const field in values) whole[field] = values[field] ?? whole[field];
    return { row, type, id: earlier.id, values: whole };
  };
}
