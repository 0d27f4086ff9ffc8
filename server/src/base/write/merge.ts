import { OFFICE_ROLES } from '@emw/core/records/define';
import { fieldErrorsOf } from '@emw/core/records/fields';
import { canCreate, canEdit, canRead, isFixed } from '@emw/core/records/permissions';
import { definitionOf, fieldLabelOf, fieldSchemaOf } from '@emw/core/records/registry';
import { decide, nextRev } from '@emw/core/sync/decide';
import { sameValue } from '@emw/core/utils/sameValue';
import { fieldKeyOf, type Change } from '@emw/core/sync/wire';
import type { ConflictLedger } from './conflicts';
import type { WriteContext } from './context';
import type { LastSent } from './history';
import type { RecordWrite, Refusal } from './recordWrite';

const FORBIDDEN = 'Your role does not allow this.';

function refusalOf(
  { role, memberId }: WriteContext,
  write: RecordWrite,
  { field, resolves }: Change,
  isUnchanged: boolean,
  ledger: ConflictLedger,
): Refusal | undefined {
  const author = resolves && ledger.authorOf(resolves.id);
  if (author && author !== memberId && !OFFICE_ROLES.includes(role)) {
    return {
      code: 'forbidden',
      message: 'Only its author or the office can resolve this conflict.',
    };
  }
  // Sending a new record a second time changes nothing, so it needs only the right to create it.
  const isAllowed =
    write.isNew || (isUnchanged && canCreate(role, write.type))
      ? canCreate(role, write.type)
      : canEdit(role, write.type, field, write.before?.createdBy === memberId);
  return isAllowed ? undefined : { code: 'forbidden', message: FORBIDDEN };
}

function mergeChange(
  context: WriteContext,
  write: RecordWrite,
  change: Change,
  lastSent: LastSent,
  ledger: ConflictLedger,
): void {
  const { type, values } = write;
  const { field } = change;
  const parsed = fieldSchemaOf(type, field)?.safeParse(change.value);
  if (!parsed) {
    const message = `${definitionOf(type).label} has no field "${field}" that can be edited.`;
    write.refusedChanges.set(change, { code: 'invalid', message, fields: { [field]: message } });
    return;
  }
  const serverValue = values[field] ?? null;
  const value = parsed.success ? parsed.data : change.value;
  const isUnchanged = parsed.success && sameValue(value, serverValue);
  const refusal = refusalOf(context, write, change, isUnchanged, ledger);
  if (refusal) {
    write.refusedChanges.set(change, refusal);
    return;
  }
  if (!parsed.success) {
    // Left in the row, so that checking the whole record names every bad field at once.
    values[field] = value;
    write.refuse(
      'invalid',
      `${fieldLabelOf(type, field)}: ${parsed.error.issues[0]?.message}`,
      field,
    );
    return;
  }
  if (!write.isNew && !isUnchanged && isFixed(type, field)) {
    if (definitionOf(type).fixed === 'all') {
      write.refuse('write_once', `${definitionOf(type).label}s never change once they are issued.`);
    } else {
      write.refuse('invalid', `${fieldLabelOf(type, field)} cannot be changed.`, field);
    }
    return;
  }

  const serverRev = values.revs[field] ?? null;
  // A record that the server lacks has no value to protect. An entry exists by its address.
  const baseRev = write.isNew && type !== 'entry' ? serverRev : change.baseRev;
  const key = fieldKeyOf(change);
  const decision = decide({
    sentValue: value,
    baseRev,
    serverValue,
    serverRev,
    lastSent: change.unseen ? undefined : lastSent.get(key),
  });
  if (decision === 'replace') {
    values[field] = value;
    values.revs[field] = nextRev(serverRev, context.tag);
  }
  lastSent.set(key, { value });
  write.decided.push({ change, value, decision, serverValue, rev: values.revs[field] ?? null });
}

/** Decides each change of one record, then checks the record as it would stand. No I/O. */
export function mergeRecord(
  context: WriteContext,
  write: RecordWrite,
  lastSent: LastSent,
  ledger: ConflictLedger,
): void {
  const { type, id, before } = write;
  if (!canRead(context.role, type)) return write.refuse('forbidden', FORBIDDEN);
  const { workspaceId, now: createdAt, memberId: createdBy } = context;
  Object.assign(write.after, before ?? { workspaceId, id, createdAt, createdBy }, write.address);
  write.values.revs = { ...before?.revs };
  for (const change of write.changes) mergeChange(context, write, change, lastSent, ledger);
  if (write.refusedChanges.size === write.changes.length) {
    write.refusal = write.refusedChanges.values().next().value;
    if (write.refusal) return;
  }

  const { schema, label } = definitionOf(type);
  const whole = schema.safeParse(write.after);
  if (whole.success) {
    if (write.isNew) Object.assign(write.after, whole.data);
    return;
  }
  const fields = fieldErrorsOf(whole.error);
  if (write.isNew && write.changes.some(({ baseRev }) => baseRev !== null)) {
    write.refuse('not_found', `This ${label.toLowerCase()} is not on the server.`);
  } else if (!write.refusal || write.refusal.code === 'invalid') {
    const message = write.refusal?.message ?? Object.values(fields).join(' ');
    write.refusal = { code: 'invalid', message, fields: { ...write.refusal?.fields, ...fields } };
  }
}
