import type { RecordType } from '@emw/core/records/registry';
import type { CopiedType, CopiedValues } from '@emw/core/records/stored';
import type { CopyRecord } from '@emw/core/sync/wire';
import { createHash } from 'node:crypto';
import type { Actor } from '../actor';
import type { RowCache } from '../records/rowCache';
import { toCopyRecord, type RecordRow } from '../records/tables';

/** One member's reading of one moment. */
export interface Reading {
  rows: RowCache;
  actor: Actor;
  now: Date;
}

/** A few records of a copy that travel, and are replaced, together. Its name is `<kind>/<key>`. */
export interface Section {
  /** The id of the visit, site or member whose copy it is in. */
  ownerId: string;
  key: string;
  /** Sorts it among the others of its kind, ahead of its key. */
  order?: string;
  /** Left out by a kind that has `fill`. */
  records?: CopyRecord[];
  /** Set if only a visit to one of these units needs it. */
  unitIds?: string[];
}

export interface Wanted {
  ownerId: string;
  /** Null for all of them. */
  keys: string[] | null;
}

interface Kind {
  name: string;
  /** Gives large sections their records, once it is known that they will be sent. */
  fill?(reading: Reading, sections: Section[]): Promise<CopyRecord[][]>;
}

/** Read only when a stamp names it: see `models/copySchema/stamps.ts`. */
export interface StampedKind extends Kind {
  /** The wanted sections that exist. It may give others too. */
  list(reading: Reading, wanted: Wanted[]): Promise<Section[]>;
  /** A copy holds at most this many, so one that leaves can let in another, which has no stamp. */
  most?: number;
}

/** Depends on too much to stamp, or on the time. It is read at each sync, and is at most one section. */
export interface LiveKind extends Kind {
  /** `print` changes whenever the records do. */
  read(reading: Reading, ownerIds: string[]): Promise<(Section & { print: string })[]>;
}

export interface CopyShape {
  live: LiveKind[];
  /** In the order in which they are sent. */
  stamped: StampedKind[];
}

// 48 bits: a print is only ever compared with the one before it.
export const printOf = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 8);

export const printed = (ownerId: string, records: CopyRecord[]): Section & { print: string } => ({
  ...{ ownerId, key: ownerId, records },
  print: printOf(records),
});

export const ownerIdsOf = (wanted: Wanted[]): string[] => wanted.map(({ ownerId }) => ownerId);

export const sortable = (number: number): string => number.toString(36).padStart(9, '0');

export const copied = (type: RecordType, rows: object[]): CopyRecord[] =>
  rows.map((row) => toCopyRecord(type, row as RecordRow));

/** A stored record as a section of its own. */
export function sectionOf(ownerId: string, type: RecordType, row: { id: string }): Section {
  const { ordinal, sortKey } = row as { ordinal?: number; sortKey?: string };
  const order = ordinal === undefined ? sortKey : sortable(ordinal);
  return { ownerId, key: row.id, order, records: copied(type, [row]) };
}

export const readOnly = <T extends Exclude<CopiedType, RecordType>>(
  recordType: T,
  recordId: string,
  values: CopiedValues<T>,
): CopyRecord => ({ recordType, recordId, values: { ...values }, revs: {} });
