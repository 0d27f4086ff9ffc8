import { defineRecord } from './define';
import * as field from './fields';
import { optional, removable, required, withDefault } from './fields';

const MOST_NAME_CHARACTERS = 200;

export const PART_NEEDS_NAME = "Enter the part's name.";

const partName = field.text
  .min(1, PART_NEEDS_NAME)
  .max(MOST_NAME_CHARACTERS, `Use at most ${MOST_NAME_CHARACTERS} characters.`)
  .meta({ kind: 'text', whenNull: 'Removed' });

const quantity = field.decimal
  .refine((value) => Number(value) > 0, 'Enter a quantity above zero.')
  .meta({ kind: 'decimal' });

/** What was fitted or used up on a visit. It has no price, and there is no stock. */
export const usedPart = defineRecord({
  collection: 'used-parts',
  label: 'Used part',
  fields: {
    visitId: required('Visit', field.parentId),
    equipmentId: optional('Unit', field.id),
    name: removable('Used part', partName),
    qty: withDefault('Quantity', quantity, '1'),
    // Set when it is one of the request's ordered parts, which is then invoiced once.
    partId: optional('Ordered part', field.parentId),
  },
  belongsTo: { type: 'visit', by: 'visitId', work: ['name'] },
  references: { visitId: 'visit', equipmentId: 'equipment', partId: 'part' },
  removedBy: 'name',
  fixed: ['visitId'],
  technician: { create: true, edit: 'all' },
});

/** "2.5 × R-404A (kg)" */
export const usedPartText = ({ name, qty }: { name: string | null; qty: string }): string =>
  `${qty} × ${name}`;
