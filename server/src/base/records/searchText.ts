import { requestReferenceOf } from '@emw/core/records/names';
import { proposalReferenceOf, type ProposalLine } from '@emw/core/records/proposals';
import type { RecordType, Values } from '@emw/core/records/registry';
import { fold } from '@emw/core/utils/text';
import { like, type SQL, type SQLWrapper } from 'drizzle-orm';

const SORT_KEY_CHARACTERS = 100;

// In the order that lists sort by.
const SEARCHED: Partial<Record<RecordType, string[]>> = {
  customer: ['name', 'email', 'phone'],
  site: ['name', 'addressText'],
  equipment: ['name', 'manufacturer', 'model', 'tag', 'serial', 'location', 'qrCode'],
  maintenancePlan: ['nextAction'],
  request: ['title', 'description'],
  proposal: ['title', 'customerEmail', 'lines'],
};

export function searchColumnsOf(type: RecordType, values: Values): Values {
  const fields = SEARCHED[type];
  if (!fields) return {};
  const referenceOf = type === 'proposal' ? proposalReferenceOf : requestReferenceOf;
  const reference = typeof values.number === 'number' && referenceOf(values.number);
  const textOf = (field: string): unknown =>
    field === 'lines' ? (values.lines as ProposalLine[]).map(({ text }) => text) : values[field];
  const searchText = fold([...fields.flatMap(textOf), reference].filter(Boolean).join(' '));
  return { searchText, sortKey: [...searchText].slice(0, SORT_KEY_CHARACTERS).join('') };
}

export const containsWord = (foldedText: SQLWrapper, word: string): SQL =>
  like(foldedText as SQL, `%${word.replace(/[\\%_]/g, '\\$&')}%`);
