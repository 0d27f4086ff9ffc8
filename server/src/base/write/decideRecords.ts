import {
  definitionOf,
  fieldLabelOf,
  fieldSchemaOf,
  type RecordType,
} from '@emw/core/records/registry';
import { recordRefusalOf, type ProposedWrite } from '@emw/core/rules/writeRules';
import { loadChecklists } from '../records/checklists';
import type { ConflictLedger } from './conflicts';
import type { RecordRule, WriteContext } from './context';
import { FieldHistory } from './fieldHistory';
import { mergeRecord } from './merge';
import type { RecordWrite } from './recordWrite';
import { checkReferences } from './references';
import { refuseRemovedTargets } from './removedOwners';

export const standing = (writes: RecordWrite[]): RecordWrite[] =>
  writes.filter(({ refusal }) => !refusal);

/** The rules that a device has already asked. */
async function checkWriteRules(context: WriteContext, writes: RecordWrite[]): Promise<void> {
  const { rows } = context;
  const visits = writes.flatMap(
    ({ type, id, address }) =>
      rows.get('visit', type === 'visit' ? id : (address?.visitId ?? '')) ?? [],
  );
  await loadChecklists(rows, visits);
  for (const write of writes) {
    const { id, before, after } = write;
    const differing = write.decided.filter(({ decision }) => decision !== 'unchanged');
    const sent = Object.fromEntries(differing.map(({ change, value }) => [change.field, value]));
    const proposed = { id, author: context, before, after, sent, find: rows.find };
    const refusal = recordRefusalOf(write.type, proposed as ProposedWrite);
    if (refusal) write.refuse(refusal.code, refusal.message, refusal.field, refusal.ids);
  }
}

/** Refuses on their own the changes that a record's refusal names. False if it cannot do without them. */
function setCulpritsAside(write: RecordWrite): boolean {
  const { type, isNew, refusal, refusedChanges } = write;
  if (!refusal || definitionOf(type).fixed === 'all') return false;
  const messages = new Map(
    Object.entries(refusal.fields ?? {}).map(([path, message]) => [path.split('.')[0], message]),
  );
  const culprits = write.changes.filter(({ field }) => messages.has(field));
  const isRequired = ({ field }: { field: string }): boolean =>
    fieldSchemaOf(type, field)?.safeParse(null).success === false;
  // A new record waits whole for a missing parent, rather than land without it.
  const isOrphan = ['parent_rejected', 'not_found'].includes(refusal.code);
  if (isNew && (isOrphan || culprits.some(isRequired))) return false;

  // A list loses its refused ids first, and goes whole only if that is not enough.
  const remaining = culprits.filter((change) => {
    const earlier = refusedChanges.get(change);
    return !earlier || (earlier.ids && earlier !== refusal);
  });
  for (const change of remaining) {
    const earlierIds = refusedChanges.get(change)?.ids;
    const isProgress = refusal.ids?.some((id) => !earlierIds?.includes(id));
    const ids = isProgress ? [...(earlierIds ?? []), ...(refusal.ids ?? [])] : undefined;
    const own = `${fieldLabelOf(type, change.field)}: ${messages.get(change.field)}`;
    const message = culprits.length > 1 ? own : refusal.message;
    refusedChanges.set(change, { ...refusal, message, ids });
  }
  return remaining.length > 0;
}

/**
 * Decides the writes of one record type. In a sync, a refused change holds back no other: its
 * record is decided again without it.
 */
export async function decideRecords(
  context: WriteContext,
  type: RecordType,
  writes: RecordWrite[],
  ledger: ConflictLedger,
  refusedRecords: ReadonlySet<string>,
): Promise<void> {
  const topicRule = context.topics.rules[type] as RecordRule<RecordType> | undefined;
  for (const write of writes) write.before = context.rows.get(type, write.id);
  const past = await FieldHistory.load(context, ledger, writes);
  for (;;) {
    for (const write of writes) mergeRecord(context, write, past, ledger);
    await checkReferences(context, standing(writes), refusedRecords);
    await refuseRemovedTargets(context, standing(writes));
    await checkWriteRules(context, standing(writes));
    await topicRule?.(context, standing(writes));
    if (!context.deviceId || !writes.map(setCulpritsAside).includes(true)) return;
    // All of them, since a rule may number records or look across them.
    for (const write of writes) write.restart();
  }
}
