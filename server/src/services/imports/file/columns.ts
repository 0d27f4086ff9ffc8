import {
  REGISTER_COLUMNS,
  REGISTER_FIELDS,
  type ColumnMapping,
  type RegisterField,
} from '@emw/core/records/registerFile';
import { invalid } from '../../../errors';
import { fold } from '@emw/core/utils/text';

const OTHER_HEADERS: Partial<Record<RegisterField, string[]>> = {
  customer: ['customer name', 'client', 'client name', 'company'],
  site: ['site name', 'building', 'premises'],
  address: ['site address', 'address text'],
  name: ['unit', 'unit name', 'equipment', 'equipment name', 'asset', 'asset name'],
  location: ['room', 'position'],
  tag: ['asset tag', 'asset no', 'asset number', 'tag no', 'tag number'],
  manufacturer: ['make', 'brand'],
  model: ['model no', 'model number'],
  serial: ['serial number', 'serial no', 's/n'],
  installedAt: ['install date', 'installation date', 'installed on', 'date installed'],
  warrantyEnd: ['warranty ends', 'warranty end date', 'warranty until', 'warranty expiry'],
  customerEmail: ['client email', 'email', 'email address'],
  customerPhone: ['client phone', 'customer telephone', 'phone', 'telephone'],
  siteContact: ['contact on site', 'site contact name', 'contact', 'contact name'],
  sitePhone: ['site telephone', 'site contact phone', 'contact phone'],
  siteNotes: ['access notes', 'site access'],
  warranty: ['warranty ref', 'warranty no', 'warranty number'],
  warrantyStart: ['warranty starts', 'warranty start date', 'warranty from'],
  contract: ['contract reference', 'contract ref', 'contract no', 'contract number'],
  contractStart: ['contract starts', 'contract start date', 'contract from'],
  contractEnd: ['contract ends', 'contract end date', 'contract until', 'contract expiry'],
  checklist: ['template', 'service type'],
  interval: ['service interval', 'frequency', 'service frequency'].concat(
    ['days', 'weeks', 'months'].flatMap((unit) => [`interval ${unit}`, `interval in ${unit}`]),
  ),
  nextDue: ['next due date', 'next service', 'next service date', 'next service due', 'due date'],
};

const bare = (header: string): string => fold(header).replace(/[^\p{L}\p{N}]/gu, '');

/** The best-known spelling comes first. */
const spellingsOf = (field: RegisterField): string[] =>
  [REGISTER_COLUMNS[field], field, ...(OTHER_HEADERS[field] ?? [])].map(bare);

const FIELDS_BY_SPELLING = new Map(
  REGISTER_FIELDS.flatMap((field) => spellingsOf(field).map((one) => [one, field] as const)),
);

export const fieldNamed = (header: string): RegisterField | undefined =>
  FIELDS_BY_SPELLING.get(bare(header));

/** Gives every column a name of its own, so that a mapping can point to it. */
export function distinctHeaders(cells: string[]): string[] {
  const seen = new Set<string>();
  return cells.map((cell, position) => {
    const number = `Column ${position + 1}`;
    const header = seen.has(cell) ? `${cell} (${number.toLowerCase()})` : cell || number;
    seen.add(header);
    return header;
  });
}

/** What the user chose, and for the other fields a column that has a known header. */
export function mappingFor(headers: string[], chosen: ColumnMapping): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const [field, header] of Object.entries(chosen) as [RegisterField, string | null][]) {
    const found =
      header &&
      (headers.find((one) => one === header) ?? headers.find((one) => bare(one) === bare(header)));
    if (found === undefined) throw invalid({ mapping: `The file has no column "${header}".` });
    mapping[field] = found || null;
  }
  const free = headers.filter((header) => !Object.values(mapping).includes(header));
  for (const field of REGISTER_FIELDS.filter((one) => !(one in mapping))) {
    const [header = null] = spellingsOf(field).flatMap((spelling) =>
      free.filter((one) => bare(one) === spelling),
    );
    mapping[field] = header;
  }
  return mapping;
}
