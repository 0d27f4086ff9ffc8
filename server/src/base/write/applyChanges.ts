import { isRecordType, RECORD_TYPES, type RecordType } from '@emw/core/records/registry';
import { recordKeyOf, type Change, type Outcome } from '@emw/core/sync/wire';
import { groupBy, partition } from 'es-toolkit';
import { insertRows, upsertRows } from '../../database/bulk';
import { searchColumnsOf } from '../../models/searchColumns';
import { history, type ConflictRow } from '../../models/sync';
import { isWellFormedId } from '../records/rowCache';
import { tableOf } from '../records/tables';
import { ConflictLedger } from './conflicts';
import type { WriteContext } from './context';
import { decideRecords, standing } from './decideRecords';
import { historyOf } from './history';
import { RecordWrite } from './recordWrite';

const addressOf = ({ recordType, recordId, field }: Change) => ({ recordType, recordId, field });

export function groupIntoWrites(changes: Change[]): RecordWrite[] {
  const writes = new Map<string, RecordWrite>();
  for (const change of changes) {
    const { recordType, recordId } = change;
    const key = recordKeyOf(change);
    let write = writes.get(key);
    if (!write) {
      write = new RecordWrite(recordType as RecordType, recordId);
      writes.set(key, write);
      if (!isRecordType(recordType)) write.refuse('invalid', 'This kind of record is not known.');
      else if (!isWellFormedId(recordType, recordId)) {
        write.refuse('invalid', "This record's id is not a UUID.");
      }
    }
    write.changes.push(change);
  }
  return [...writes.values()];
}

async function writeType(
  context: WriteContext,
  type: RecordType,
  writes: RecordWrite[],
  ledger: ConflictLedger,
  refusedRecords: Set<string>,
): Promise<void> {
  const { tx, rows } = context;
  await decideRecords(context, type, writes, ledger, refusedRecords);

  const changed = standing(writes).filter(({ changesAnything }) => changesAnything);
  for (const { after } of changed)
    rows.put(type, Object.assign(after, searchColumnsOf(type, after)));
  const [created, edited] = partition(changed, ({ isNew }) => isNew);
  await insertRows(
    tx,
    tableOf(type),
    created.map(({ after }) => after),
  );
  await upsertRows(
    tx,
    tableOf(type),
    edited.map(({ after }) => after),
  );
  for (const { id, refusal } of writes) {
    if (refusal) refusedRecords.add(recordKeyOf({ recordType: type, recordId: id }));
  }
}

export interface WriteResult {
  outcome: Outcome;
  /** The conflicts that hold this batch's changes. */
  held: ConflictRow[];
}

/**
 * The one write path: checks the role, validates, decides, writes and appends to the history, a
 * record type at a time. `beforeKeeping` may throw to roll everything back.
 */
export async function applyWrites(
  context: WriteContext,
  writes: RecordWrite[],
  beforeKeeping?: (result: WriteResult) => Promise<void>,
): Promise<Outcome> {
  const addresses = standing(writes).map(({ type, id }) => ({ recordType: type, recordId: id }));
  const [ledger] = await Promise.all([
    ConflictLedger.load(context, standing(writes)),
    context.rows.load(addresses),
  ]);
  const refusedRecords = new Set<string>();
  const byType: Partial<Record<RecordType, RecordWrite[]>> = groupBy(
    standing(writes),
    ({ type }) => type,
  );
  for (const type of RECORD_TYPES) {
    const ofType = byType[type];
    if (ofType) await writeType(context, type, ofType, ledger, refusedRecords);
  }

  const outcome: Outcome = { applied: [], conflicts: [], rejected: [] };
  const held: ConflictRow[] = [];
  for (const write of writes) {
    for (const change of write.changes) {
      const { code, message = '' } = write.refusedChanges.get(change) ?? write.refusal ?? {};
      if (code) outcome.rejected.push({ ...addressOf(change), code, message });
    }
    for (const decided of write.refusal ? [] : write.decided) {
      const { change, value: localValue, serverValue, rev } = decided;
      const conflict = ledger.follow(write, decided);
      if (!conflict) {
        const isWhole = !decided.isImplied && !write.refusedChanges.has(change);
        if (isWhole) outcome.applied.push(Object.assign(addressOf(change), { rev }));
        continue;
      }
      held.push(conflict);
      const sides = { localValue, serverValue, serverRev: rev };
      outcome.conflicts.push({
        id: conflict.id,
        rev: conflict.rev,
        ...addressOf(change),
        ...sides,
      });
    }
  }
  await beforeKeeping?.({ outcome, held });

  const accepted = standing(writes);
  await ledger.save();
  await insertRows(context.tx, history, [
    ...ledger.notChosen,
    ...accepted.flatMap((write) => historyOf(context, write)),
  ]);
  const opened = [...ledger.opened.values()];
  for (const effect of context.topics.effects) await effect(context, accepted, opened);
  return outcome;
}
