// Raise `COPY_FORMAT` after a change here, so that stored rows are worked out again.
import type { ProposalLine } from '@emw/core/records/proposals';
import { fieldMetaOf, type RecordType, type Values } from '@emw/core/records/registry';
import { recordReferenceOf } from '@emw/core/records/subjects';
import { serialKeyOf } from '@emw/core/rules/serials';
import { fold, sortKeyOf } from '@emw/core/utils/text';

const SORT_KEY_CHARACTERS = 100;

// In the order that lists sort by.
export const SEARCHED: Partial<Record<RecordType, string[]>> = {
  customer: ['name', 'email', 'phone'],
  site: ['name', 'addressText', 'contactName', 'contactPhone'],
  equipment: ['name', 'manufacturer', 'model', 'tag', 'serial', 'location', 'qrCode'],
  component: ['name', 'serial'],
  coverage: ['reference'],
  maintenancePlan: ['nextAction'],
  request: ['title', 'description'],
  proposal: ['title', 'customerEmail', 'lines'],
};

/** Serials and phone numbers are also found without their spaces and punctuation. */
function bareFormsOf(type: RecordType, fields: string[], values: Values): string[] {
  return fields.flatMap((field) => {
    const value = values[field];
    if (typeof value !== 'string' || !/[^\p{L}\p{N}]/u.test(value)) return [];
    const { kind } = fieldMetaOf(type, field);
    return kind === 'identifier' || kind === 'phone' ? serialKeyOf(value) : [];
  });
}

export function searchColumnsOf(type: RecordType, values: Values): Values {
  const fields = SEARCHED[type];
  if (!fields) return {};
  const reference = recordReferenceOf(type, values);
  const textOf = (field: string): unknown =>
    field === 'lines' ? (values.lines as ProposalLine[]).map(({ text }) => text) : values[field];
  const texts = [...fields.flatMap(textOf), reference].filter(Boolean).map(String);
  return {
    searchText: [fold(texts.join(' ')), ...bareFormsOf(type, fields, values)].join(' '),
    sortKey: [...sortKeyOf(...texts)].slice(0, SORT_KEY_CHARACTERS).join(''),
  };
}
