import { fieldErrorsOf } from '@emw/core/records/fields';
import { isIdList, listAfter, listEditWithout, type IdList } from '@emw/core/records/lists';
import { canCreate, canRead } from '@emw/core/records/permissions';
import { definitionOf, fieldLabelOf, fieldSchemaOf } from '@emw/core/records/registry';
import {
  canResolve,
  fieldRefusalOf,
  FORBIDDEN,
  ONLY_ITS_AUTHOR,
  type WriteRefusal,
} from '@emw/core/rules/writeRules';
import { decide, nextRev } from '@emw/core/sync/decide';
import type { Change } from '@emw/core/sync/wire';
import { sameValue } from '@emw/core/utils/sameValue';
import type { ConflictLedger } from './conflicts';
import type { WriteContext } from './context';
import type { FieldHistory } from './fieldHistory';
import { refusalFrom, type RecordWrite } from './recordWrite';
import { guardRemoval } from './removals';

function refusalOf(
  context: WriteContext,
  { type, before }: RecordWrite,
  { field, resolves }: Change,
  isUnchanged: boolean,
  ledger: ConflictLedger,
): WriteRefusal | undefined {
  const localBy = resolves && ledger.authorOf(resolves.id);
  if (localBy && !canResolve(context, { localBy })) {
    return { code: 'forbidden', message: ONLY_ITS_AUTHOR, field };
  }
  // Sending a new record a second time changes nothing, so it needs only the right to create it.
  const isRepeat = isUnchanged && canCreate(context.role, type);
  return fieldRefusalOf(context, type, isRepeat ? undefined : before, field);
}

/** A list of ids with the change's additions and removals made to it, if they can be told. */
function mergedListOf(
  write: RecordWrite,
  change: Change,
  value: unknown,
  past: FieldHistory,
): IdList | undefined {
  const list = write.values[change.field];
  if (!isIdList(write.type, change.field, list) || !isIdList(write.type, change.field, value))
    return undefined;
  const edit = change.listEdit ?? past.listEditOf(write, change, value);
  const refusedIds = write.refusedChanges.get(change)?.ids ?? [];
  return edit && listAfter(list, listEditWithout(edit, refusedIds));
}

function mergeChange(
  context: WriteContext,
  write: RecordWrite,
  change: Change,
  past: FieldHistory,
  ledger: ConflictLedger,
): void {
  const { type, values } = write;
  const { field } = change;
  const parsed = fieldSchemaOf(type, field)?.safeParse(change.value);
  if (!parsed) {
    const message = `${definitionOf(type).label} has no field "${field}" that can be edited.`;
    write.refusedChanges.set(change, refusalFrom({ code: 'invalid', message, field }));
    return;
  }
  const merged = mergedListOf(write, change, parsed.data, past);
  if (write.refusedChanges.has(change) && !(merged && write.refusedChanges.get(change)?.ids))
    return;

  const serverValue = values[field] ?? null;
  const value = parsed.success ? (merged ?? parsed.data) : change.value;
  const isUnchanged = parsed.success && sameValue(value, serverValue);
  const refusal = refusalOf(context, write, change, isUnchanged, ledger);
  if (refusal) {
    if (refusal.field) write.refusedChanges.set(change, refusalFrom(refusal));
    else write.refuse(refusal.code, refusal.message);
    return;
  }
  if (!parsed.success) {
    // Left in the row, so that checking the whole record names every bad field at once.
    values[field] = value;
    const message = `${fieldLabelOf(type, field)}: ${parsed.error.issues[0]?.message}`;
    return write.refuse('invalid', message, field);
  }

  const serverRev = values.revs[field] ?? null;
  // A record that the server lacks has no value to protect. An entry exists by its address.
  const replacesNothing = merged || (write.isNew && type !== 'entry');
  const decision = decide({
    sentValue: value,
    baseRev: replacesNothing || past.isUncontested(write, change) ? serverRev : change.baseRev,
    serverValue,
    serverRev,
    lastSent: change.unseen ? undefined : past.lastSentOf(write, change),
    isOverruled: !merged && past.isOverruled(change),
  });
  if (decision === 'replace') {
    values[field] = value;
    values.revs[field] = nextRev(serverRev, context.tag);
  }
  write.decided.push({ change, value, decision, serverValue, rev: values.revs[field] ?? null });
}

function checkWholeRecord(write: RecordWrite): void {
  const { schema, label } = definitionOf(write.type);
  const whole = schema.safeParse(write.after);
  if (whole.success) {
    if (write.isNew) Object.assign(write.after, whole.data);
    return;
  }
  if (write.isNew && write.changes.some(({ baseRev }) => baseRev !== null)) {
    write.refuse('not_found', `This ${label.toLowerCase()} is not on the server.`);
  } else if (!write.refusal || write.refusal.code === 'invalid') {
    const fields = fieldErrorsOf(whole.error);
    const message = write.refusal?.message ?? Object.values(fields).join(' ');
    // A start can come after a colleague's end: the field that is named need not be the one sent.
    const culprit = write.decided.find(
      ({ change, serverValue }) =>
        schema.safeParse({ ...write.after, [change.field]: serverValue }).success,
    )?.change;
    const isNamed = write.changes.some(({ field }) => field in fields);
    if (culprit && !isNamed) fields[culprit.field] = message;
    write.refusal = { code: 'invalid', message, fields: { ...write.refusal?.fields, ...fields } };
  }
}

/** Decides each change of one record, then checks the record as it would stand. No I/O. */
export function mergeRecord(
  context: WriteContext,
  write: RecordWrite,
  past: FieldHistory,
  ledger: ConflictLedger,
): void {
  const { type, id, before } = write;
  if (!canRead(context.role, type)) return write.refuse('forbidden', FORBIDDEN);
  const { workspaceId, now: createdAt, memberId: createdBy } = context;
  Object.assign(write.after, before ?? { workspaceId, id, createdAt, createdBy }, write.address);
  write.values.revs = { ...before?.revs };
  for (const change of write.changes) mergeChange(context, write, change, past, ledger);
  if (write.decided.length === 0 && write.refusedChanges.size === write.changes.length) {
    write.refusal = write.refusedChanges.values().next().value;
    if (write.refusal) return;
  }
  checkWholeRecord(write);
  guardRemoval(write, past, context.tag);
}
