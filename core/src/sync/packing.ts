// A shorter spelling of a sync, undone at the other end of the wire: nothing else knows of it.
// A day's changes repeat a few dozen ids, and their answer repeats the changes.
import * as z from 'zod';
import type { Values } from '../records/registry';
import { recordKeyOf, type Change, type SyncAnswer } from './wire';

const ID_PARTS = ':';
const LAST_INSTANT = 8.64e15;

const packedChanges = z.object({
  names: z.array(z.string().max(200)),
  /** Positions in `names`: the record's type, the field, and then the parts of the id. */
  addresses: z.array(z.array(z.int()).min(3).max(5)),
  /** Milliseconds since the one before, or null where `rest` keeps `editedAt` as it was. */
  times: z.array(z.int().nullable()),
  rest: z.array(z.record(z.string(), z.unknown())),
});
export type PackedChanges = z.output<typeof packedChanges>;

const instantAt = (time: number): string | undefined =>
  Math.abs(time) <= LAST_INSTANT ? new Date(time).toISOString() : undefined;

export function packChanges(changes: Change[]): PackedChanges {
  const names = new Map<string, number>();
  const positionOf = (name: string): number =>
    names.get(name) ?? names.set(name, names.size).size - 1;
  const packed: PackedChanges = { names: [], addresses: [], times: [], rest: [] };
  let clock = 0;
  for (const { recordType, recordId, field, editedAt, ...rest } of changes) {
    packed.addresses.push([recordType, field, ...recordId.split(ID_PARTS)].map(positionOf));
    const time = Date.parse(editedAt ?? '');
    const isExact = editedAt !== undefined && instantAt(time) === editedAt;
    packed.times.push(isExact ? time - clock : null);
    packed.rest.push(isExact ? rest : { ...rest, editedAt });
    if (isExact) clock = time;
  }
  return { ...packed, names: [...names.keys()] };
}

/** The changes as they were before packing, and so still to be validated. */
export function unpackChanges(sent: unknown): Change[] {
  const { names, addresses, times, rest } = packedChanges.parse(sent);
  let clock = 0;
  return addresses.map((address, position) => {
    const [recordType, field, ...id] = address.map((name) => names[name]);
    const step = times[position];
    const editedAt = typeof step === 'number' ? instantAt((clock += step)) : undefined;
    return {
      recordType,
      recordId: id.join(ID_PARTS),
      field,
      editedAt,
      ...rest[position],
    } as Change;
  });
}

/** An applied change, or a record of a copy. */
interface Item {
  recordType?: string;
  recordId?: string;
  values?: Values;
  /** In place of its type and id: how many changes on from the last one referred to. */
  step?: number;
  /** The changes, counted from that one, whose text it holds. It is blanked in `values`. */
  sent?: number[];
}

function mapItems(answer: SyncAnswer, mapped: (item: Item) => Item): SyncAnswer {
  const inRecords = <T extends { records: Item[] }>(holder: T): T => ({
    ...holder,
    records: holder.records.map(mapped),
  });
  return {
    ...answer,
    applied: answer.applied.map(mapped) as SyncAnswer['applied'],
    copies: answer.copies.map(inRecords),
    patches: answer.patches?.map((patch) => ({
      ...patch,
      sections: patch.sections.map(inRecords),
    })),
  };
}

export function packAnswer(answer: SyncAnswer, changes: Change[]): object {
  const positionsOf = new Map<string, number[]>();
  changes.forEach((change, position) => {
    const key = recordKeyOf(change);
    (positionsOf.get(key) ?? positionsOf.set(key, []).get(key))?.push(position);
  });
  let last = 0;
  const packed = mapItems(answer, (item) => {
    const { recordType = '', recordId = '', ...rest } = item;
    const positions = positionsOf.get(recordKeyOf({ recordType, recordId })) ?? [];
    const [first] = positions;
    if (first === undefined) return item;
    const step = first - last;
    last = first;
    if (!rest.values) return { step, ...rest };
    const values = { ...rest.values };
    const sent = positions.flatMap((position) => {
      const { field, value } = changes[position]!;
      if (typeof value !== 'string' || values[field] !== value) return [];
      values[field] = null;
      return position - first;
    });
    return { step, sent, ...rest, values };
  });
  return { ...packed, packed: true };
}

/** Anything but a packed answer is given back as it is. */
export function unpackAnswer(body: unknown, changes: Change[]): unknown {
  const { packed, ...answer } = Object(body) as SyncAnswer & { packed?: true };
  if (!packed) return body;
  let last = 0;
  return mapItems(answer, ({ step, sent = [], ...item }) => {
    if (step === undefined) return item;
    const { recordType, recordId } = changes[(last += step)]!;
    for (const further of sent) {
      const { field, value } = changes[last + further]!;
      item.values![field] = value;
    }
    return { recordType, recordId, ...item };
  });
}
