import * as z from 'zod';
import { fieldErrorsOf, type FieldErrors } from '../../records/fields';
import { isIdList, listAfter, listEditBetween, type IdList } from '../../records/lists';
import { blankValuesOf, definitionOf, type RecordType, type Values } from '../../records/registry';
import type { CopiedValues } from '../../records/stored';
import {
  canResolve,
  fieldRefusalOf,
  ONLY_ITS_AUTHOR,
  recordRefusalOf,
  type WriteRefusal,
} from '../../rules/writeRules';
import { sameValue } from '../../utils/sameValue';
import { ME_SCOPE } from '../scopes';
import type { DeviceView, Edit, LocalChange, OpenConflict, Shown, ShownRecord } from './types';
import type { LayeredView } from './view';

export class InvalidEdit extends Error {
  constructor(readonly fields: FieldErrors) {
    super(Object.values(fields).join(' '));
  }
}

export type NewChange = Omit<LocalChange, 'editedAt' | 'sequence'>;
type Address = Pick<NewChange, 'recordType' | 'recordId'>;

const ALREADY_SAVED = 'This has already been saved. Open it to change it.';

/** The server has never taken it, so it is still a new record there. */
export const isRefusedNewRecord = (shown: ShownRecord | undefined): boolean =>
  Boolean(shown?.localOnly && Object.values(shown.states).includes('rejected'));

/** Why the server would refuse these values, as far as this device can tell. */
export function refusalOf(
  view: DeviceView,
  { recordType, recordId: id }: Address,
  record: Values | undefined,
  sent: Values,
): WriteRefusal | undefined {
  const { author, find } = view;
  if (!author) return undefined;
  const isNew = isRefusedNewRecord(view.get(recordType, id));
  const before = (isNew ? undefined : record) as CopiedValues<RecordType> | undefined;
  const after = { ...blankValuesOf(recordType), ...record, ...sent } as CopiedValues<RecordType>;
  return (
    Object.keys(sent)
      .map((field) => fieldRefusalOf(author, recordType, before, field))
      .find(Boolean) ?? recordRefusalOf(recordType, { id, author, before, after, sent, find })
  );
}

function requireAllowed(
  view: DeviceView,
  address: Address,
  record: Values | undefined,
  sent: Values,
): void {
  const refusal = Object.keys(sent).length > 0 && refusalOf(view, address, record, sent);
  if (refusal) throw new InvalidEdit({ [refusal.field ?? '']: refusal.message });
}

/** `whole` is the record's other values, where the device knows them all. */
function parse(type: RecordType, whole: Values | undefined, values: Values): Values {
  const { schema, fields } = definitionOf(type);
  const parsed = whole
    ? schema.safeParse({ ...whole, ...values })
    : z.object(fields).partial().safeParse(values);
  if (!parsed.success) throw new InvalidEdit(fieldErrorsOf(parsed.error));
  return parsed.data;
}

/** Whether `value` would replace something other than what the person saw. */
const isUnseen = (now: unknown, seen: unknown, value: unknown): boolean =>
  !sameValue(now, seen) && !sameValue(now, value);

/** The changes that an edit makes. It throws `InvalidEdit` for one that the server would refuse. */
export function changesOf(view: DeviceView, edit: Edit): NewChange[] {
  const { scope, recordType, recordId, shown } = edit;
  const current = view.get(recordType, recordId);
  const record: Values | undefined = current?.values;
  const blank = blankValuesOf(recordType);
  const typed = Object.entries(edit.values).filter(([, value]) => value !== undefined);
  // Of a record that a restore has lost, the device knows only the fields that it edited.
  const isKnownInPart =
    current?.localOnly && !definitionOf(recordType).schema.safeParse(record).success;
  const whole = isKnownInPart ? undefined : (record ?? blank);
  const parsed = parse(recordType, whole, Object.fromEntries(typed));
  // An entry exists by its address. Any other record is made once, and a repeat changes nothing.
  const isMadeAgain = current && !shown && recordType !== 'entry';

  const changes = typed.flatMap(([field]): NewChange[] => {
    if (!Object.hasOwn(parsed, field)) return [];
    const [value, now] = [parsed[field], (record ?? blank)[field]];
    if (isMadeAgain) {
      if (sameValue(value, now)) return [];
      throw new InvalidEdit({ [field]: ALREADY_SAVED });
    }
    const seen = shown?.values[field] ?? blank[field];
    // A form hands over fields that nobody touched; sending them could raise a conflict.
    if (sameValue(value, seen) && current?.states[field] !== 'rejected') return [];
    const baseRev = shown?.bases[field] ?? null;
    const change = { scope, recordType, recordId, field, value, baseRev };
    if (current && isIdList(recordType, field, value) && isIdList(recordType, field, seen)) {
      const listEdit = listEditBetween(seen, value);
      return [{ ...change, value: listAfter((now ?? seen) as IdList, listEdit), listEdit }];
    }
    return [isUnseen(now, seen, value) ? { ...change, unseen: true } : change];
  });
  const sent = changes.filter(({ field, value }) => !sameValue(value, record?.[field]));
  requireAllowed(view, edit, record, Object.fromEntries(sent.map((c) => [c.field, c.value])));
  return changes;
}

/** Beside a choice, the server's value still stands in each field where this device's is held. */
function requireFitsServer(view: LayeredView, conflict: OpenConflict, chosen: Values): void {
  const { recordType, recordId } = conflict;
  const others = view
    .conflicts()
    .filter((other) => other.recordId === recordId && other.field !== conflict.field);
  const standing = Object.fromEntries(others.map(({ field, serverValue }) => [field, serverValue]));
  const { error } = definitionOf(recordType).schema.safeParse({ ...chosen, ...standing });
  if (!error) return;
  const advice = others.map(({ subject }) => `Choose a value for “${subject.label}” first.`);
  const problems = [...Object.values(fieldErrorsOf(error)), ...new Set(advice)];
  throw new InvalidEdit({ [conflict.field]: problems.join(' ') });
}

/** The change that settles a conflict with `chosen`. */
export function choiceOf(
  view: LayeredView,
  conflict: OpenConflict,
  chosen: unknown,
  { shown, isScopeHere }: { shown?: Shown; isScopeHere: boolean },
): NewChange {
  const { id, rev, recordType, recordId, field, serverRev, serverValue } = conflict;
  if (view.author && !canResolve(view.author, conflict)) {
    throw new InvalidEdit({ [field]: ONLY_ITS_AUTHOR });
  }
  const current = view.get(recordType, recordId);
  const record: Values | undefined = current?.values;
  const isNew = !sameValue(chosen, serverValue);
  const whole = isNew && current && !current.localOnly ? record : undefined;
  const value = parse(recordType, undefined, { [field]: chosen })[field] ?? null;
  if (whole) {
    requireFitsServer(view, conflict, { ...whole, [field]: value });
    requireAllowed(view, conflict, { ...whole, [field]: serverValue }, { [field]: value });
  }
  const scope = isScopeHere ? conflict.scope : ME_SCOPE;
  const address = { scope, recordType, recordId, field };
  const seen = shown ? shown.values[field] : conflict.localValue;
  const unseen = view.shownChangeOf(address) && isUnseen(record?.[field], seen, value);
  const choice = { ...address, value, baseRev: serverRev, resolves: { id, rev } };
  return unseen ? { ...choice, unseen } : choice;
}
