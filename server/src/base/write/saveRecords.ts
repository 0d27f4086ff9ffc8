import type { RecordType, Values } from '@emw/core/records/registry';
import type { Revs } from '@emw/core/sync/wire';
import { ApiError } from '../../errors';
import { describeConflicts } from '../records/conflicts';
import { applyWrites } from './applyChanges';
import type { WriteContext } from './context';
import { RecordWrite, type Refusal } from './recordWrite';

export interface RecordSave {
  type: RecordType;
  id: string;
  values: Values;
  /** The revs that the writer saw. Left out for a new record. */
  baseRevs?: Revs;
  /** Columns that only the server sets, for a new record. */
  serverValues?: Values;
}

const STATUSES: Record<string, number> = { invalid: 400, forbidden: 403, not_found: 404 };

/** A refusal of the record at `position` among those saved. */
export class RecordRefused extends ApiError {
  constructor(
    readonly position: number,
    { code, message, fields, extra }: Refusal,
  ) {
    super(STATUSES[code] ?? 409, code, message, { fields, ...extra });
  }
}

/** The office's way onto the write path: everything is written, or it throws and nothing is. */
export async function saveRecords(context: WriteContext, saves: RecordSave[]): Promise<void> {
  const writes = saves.map(({ type, id, values, baseRevs = {}, serverValues }) => {
    const write = new RecordWrite(type, id);
    Object.assign(write.after, serverValues);
    for (const [field, value] of Object.entries(values)) {
      const baseRev = Object.hasOwn(baseRevs, field) ? (baseRevs[field] ?? null) : null;
      if (value === undefined) continue;
      write.changes.push({ recordType: type, recordId: id, field, value, baseRev });
    }
    return write;
  });

  await applyWrites(context, writes, async ({ held }) => {
    writes.forEach((write, position) => {
      const [ofOneChange] = write.refusedChanges.values();
      const refusal = ofOneChange ?? write.refusal;
      if (refusal && refusal.code !== 'parent_rejected') throw new RecordRefused(position, refusal);
    });
    if (held.length === 0) return;
    throw new ApiError(
      409,
      'conflict',
      'Someone else changed this record while you were editing.',
      {
        conflicts: await describeConflicts(context.rows, held),
      },
    );
  });
}
