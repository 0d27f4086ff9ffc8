import * as z from 'zod';
import { formatLimit, LIMITS } from '../limits';
import { id } from '../records/fields';
import type { Rev, Revs } from '../records/stored';

export type { Rev, Revs };

// Names are only bounded here, so that an unknown one rejects its own change and not the batch.
const name = z.string().max(200);
const token = name.regex(/^[\x20-\x7e]*$/);
const rev = token.nullable();
// A device's clock decides nothing, so nonsense there must not hold up its work.
const deviceTime = name.optional().catch(undefined);
// Some platforms print UUIDs in capitals.
const caseless = name.toLowerCase();
const listMembers = z
  .array(caseless.regex(/^[0-9a-f-]{36}(:[0-9a-f-]{36})?$/, 'Name an id, or a unit and an id.'))
  .max(LIMITS.visitEntries);
const address = { recordType: name, recordId: name, field: name };

const change = z.object({
  ...address,
  recordId: caseless,
  value: z.unknown().default(null),
  baseRev: rev.default(null),
  editedAt: deviceTime,
  resolves: z.object({ id, rev: token }).nullish(),
  /** Its author was not shown this device's earlier edit of the field, as in a second tab. */
  unseen: z.boolean().optional(),
  /** For a list of ids. Without it, the server compares `value` with the list at `baseRev`. */
  listEdit: z.object({ added: listMembers, removed: listMembers }).optional(),
});
export type Change = z.output<typeof change>;
export type FieldAddress = Pick<Change, 'recordType' | 'recordId' | 'field'>;

/** Where a device stands in its own line of batches. */
export const devicePosition = z.object({
  deviceId: id,
  previousBatchId: id.nullish(),
  previousReceipt: token.nullish(),
});
export type DevicePosition = z.output<typeof devicePosition>;

const MOST_ROOM = 4_000_000;

/** The tags that a device holds. With `room` it asks for patches, of about that many characters in all. */
export const copiesRequest = z.object({
  held: z
    .record(caseless, z.string().max(400).nullable())
    .refine(
      (held) => Object.keys(held).length <= LIMITS.syncScopes,
      `A sync names at most ${LIMITS.syncScopes} scopes.`,
    )
    .default({}),
  room: z.int().min(1).max(MOST_ROOM).optional(),
});
export type CopiesRequest = z.output<typeof copiesRequest>;
export type DownloadedTags = CopiesRequest['held'];

// An engine sends 500 at a time; other clients get room, within what one transaction should hold.
const MOST_CHANGES = 20_000;

export const syncRequest = devicePosition
  .extend({
    batchId: id.nullish(),
    sentAt: deviceTime,
    /** The batch was acknowledged before, by a server that has since been restored. */
    isGivingBack: z.boolean().optional(),
    changes: z
      .array(change)
      .max(MOST_CHANGES, `A sync carries at most ${formatLimit(MOST_CHANGES)} changes.`)
      .default([]),
    ...copiesRequest.shape,
  })
  .refine(({ batchId, changes }) => batchId || changes.length === 0, {
    path: ['batchId'],
    error: 'A sync with changes needs a batchId.',
  });
export type SyncRequest = z.output<typeof syncRequest>;

const copyRecord = z.object({
  recordType: z.string(),
  recordId: z.string(),
  values: z.record(z.string(), z.unknown()),
  revs: z.record(z.string(), z.string().nullable()),
});
export type CopyRecord = z.output<typeof copyRecord>;

const copy = z.object({ scope: z.string(), tag: z.string(), records: z.array(copyRecord) });
export type Copy = z.output<typeof copy>;

/** Replaces the records that the device has under that name. With no records, it removes them. */
const section = z.object({
  /** Left out when it is the key of its one record. */
  name: z.string().optional(),
  order: z.string().optional(),
  records: z.array(copyRecord),
});
export type CopySection = z.output<typeof section>;

const patch = z.object({
  scope: z.string(),
  tag: z.string(),
  /** The first and the last part of a whole copy. A section that none of its parts brought is gone. */
  beginsWhole: z.boolean().optional(),
  endsWhole: z.boolean().optional(),
  sections: z.array(section),
});
export type Patch = z.output<typeof patch>;

export const downloadAnswer = z.object({
  serverTime: z.iso.datetime(),
  copies: z.array(copy),
  patches: z.array(patch).optional(),
  /** Scopes with more to come. What a `later` one lacks, no downloaded visit needs. */
  behind: z.array(z.string()).optional(),
  later: z.array(z.string()).optional(),
  sectionsLeft: z.object({ behind: z.number(), later: z.number() }).optional(),
  missingFiles: z.array(z.string()),
  gone: z.array(z.string()),
});
export type DownloadAnswer = z.output<typeof downloadAnswer>;

export const syncAnswer = downloadAnswer.extend({
  batchId: z.string().nullable(),
  /** Differs each time a batch is decided, which happens twice only across a restore. */
  receipt: z.string().nullable(),
  applied: z.array(z.object({ ...address, rev })),
  conflicts: z.array(
    z.object({
      ...address,
      id: z.string(),
      rev: z.string(),
      localValue: z.unknown(),
      serverValue: z.unknown(),
      serverRev: rev,
    }),
  ),
  rejected: z.array(z.object({ ...address, code: z.string(), message: z.string() })),
});
export type SyncAnswer = z.output<typeof syncAnswer>;
export type Outcome = Pick<SyncAnswer, 'applied' | 'conflicts' | 'rejected'>;

export const orderRefusal = z.object({
  code: z.enum(['history_gap', 'device_behind']),
  lastBatchId: z.string().nullable(),
});
export type OrderRefusal = z.output<typeof orderRefusal>;

export const apiRefusal = z.object({ code: z.string(), message: z.string() });

export const removalRefusal = z.object({ removedAt: z.iso.datetime().transform(Date.parse) });

export const recordKeyOf = (record: { recordType: string; recordId: string }): string =>
  `${record.recordType}/${record.recordId}`;

export const sectionNameOf = ({ name, records: [record] }: CopySection): string =>
  name ?? (record ? recordKeyOf(record) : '');

export const sectionToWire = ({ name, ...section }: CopySection): CopySection =>
  name === sectionNameOf(section) ? section : { name, ...section };

/** The order of sections, which no locale may change. */
export const byPlace = (left: string, right: string): number =>
  left < right ? -1 : Number(left > right);

export const fieldKeyOf = (change: FieldAddress): string =>
  `${recordKeyOf(change)}/${change.field}`;

/** The SHA-256 of a file as it is served. It is the key, unless a location was taken out of it. */
export const FILE_HASH_HEADER = 'file-sha256';
