import * as z from 'zod';
import { fieldErrorsOf, type FieldErrors } from '../../records/fields';
import { blankValuesOf, definitionOf, type Values } from '../../records/registry';
import { sameValue } from '../../utils/sameValue';
import { ME_SCOPE } from '../scopes';
import { recordKeyOf } from '../wire';
import type { DevicePorts } from './ports';
import { collapse, enqueue, queueKeyOf, requeueRejected } from './queue';
import type { DeviceStore } from './store';
import type { Edit, LocalChange, OpenConflict, Shown } from './types';
import type { LayeredView } from './view';

export class InvalidEdit extends Error {
  constructor(readonly fields: FieldErrors) {
    super(Object.values(fields).join(' '));
  }
}

type NewChange = Omit<LocalChange, 'editedAt' | 'sequence'>;
type NewAddress = Pick<NewChange, 'recordType' | 'recordId' | 'field'>;

const ALREADY_SAVED = 'This has already been saved. Open it to change it.';

/** Turns what people do into changes, shows them at once, and holds them until storage has them. */
export class Editor {
  readonly unsaved = new Map<string, LocalChange>();
  failure: string | null = null;
  lastSequence = 0;

  constructor(
    private readonly store: DeviceStore,
    private readonly view: LayeredView,
    private readonly ports: DevicePorts,
    private readonly notify: () => void,
  ) {
    const { pending, rejected, batch } = store.tables;
    const batched = [...batch.values()].flatMap(({ changes }) => changes);
    for (const { sequence } of [...pending.values(), ...rejected.values(), ...batched]) {
      this.lastSequence = Math.max(this.lastSequence, sequence);
    }
  }

  async edit(edits: Edit[]): Promise<void> {
    return this.record(edits.flatMap((edit) => this.changesOf(edit)));
  }

  async resolve(conflict: OpenConflict, chosen: unknown, shown?: Shown): Promise<void> {
    const { id, rev, recordType, recordId, field, serverRev } = conflict;
    const parsed = definitionOf(recordType).fields[field]?.safeParse(chosen);
    if (parsed?.error) throw new InvalidEdit({ [field]: parsed.error.issues[0]?.message ?? '' });
    const scope = this.store.tables.scope.has(conflict.scope) ? conflict.scope : ME_SCOPE;
    const address = { scope, recordType, recordId, field };
    const value = parsed?.data ?? null;
    const seen = shown ? shown.values[field] : conflict.localValue;
    const unseen = this.view.shownChangeOf(address) && this.differsFromShown(address, seen, value);
    const choice = { ...address, value, baseRev: serverRev, resolves: { id, rev } };
    return this.record([{ ...choice, ...(unseen && { unseen }) }]);
  }

  async save(): Promise<void> {
    try {
      const saved = await this.store.commit((tx) => {
        const changes = [...this.unsaved.values()];
        for (const change of changes) enqueue(tx, change);
        for (const key of this.rejectedNewRecordsAmong(changes)) requeueRejected(tx, key);
        return changes;
      });
      const settled = saved.filter((change) => this.unsaved.get(queueKeyOf(change)) === change);
      for (const change of settled) this.unsaved.delete(queueKeyOf(change));
      this.view.showUnsaved(settled, false);
      this.failure = null;
    } catch (error) {
      if (this.unsaved.size > 0) this.failure = (error as Error).message;
      throw error;
    } finally {
      this.notify();
    }
  }

  private record(changes: NewChange[]): Promise<void> {
    const editedAt = new Date(this.ports.now()).toISOString();
    for (const made of changes) {
      const sequence = ++this.lastSequence;
      const branch = made.unseen ? sequence : this.view.shownChangeOf(made)?.branch;
      const change = { ...made, editedAt, sequence, ...(branch !== undefined && { branch }) };
      const key = queueKeyOf(change);
      const earlier = this.unsaved.get(key);
      const merged = collapse(earlier, change);
      this.unsaved.set(key, merged);
      this.view.showUnsaved([merged], true);
      if (earlier) this.view.showUnsaved([earlier], false);
    }
    this.notify();
    return this.save();
  }

  /** Mending one field of a refused new record must send the rest of it, and its children, again. */
  private rejectedNewRecordsAmong(changes: LocalChange[]): Set<string> {
    const mended = changes.filter(({ recordType, recordId }) => {
      const shown = this.view.get(recordType, recordId);
      return shown?.localOnly && Object.values(shown.states).includes('rejected');
    });
    return new Set(mended.map(recordKeyOf));
  }

  /** Whether `value` would replace something other than what the person saw. */
  private differsFromShown(address: NewAddress, seen: unknown, value: unknown): boolean {
    const { recordType, recordId, field } = address;
    const now: Values = this.view.get(recordType, recordId)?.values ?? blankValuesOf(recordType);
    return !sameValue(now[field], seen) && !sameValue(now[field], value);
  }

  private changesOf({ scope, recordType, recordId, values, shown }: Edit): NewChange[] {
    const current = this.view.get(recordType, recordId);
    const blank = blankValuesOf(recordType);
    const before: Values = current?.values ?? blank;
    const typed = Object.entries(values).filter(([, value]) => value !== undefined);
    const { schema, fields } = definitionOf(recordType);
    // Of a record that a restore has lost, the device knows only the fields that it edited.
    const isKnownInPart = current?.localOnly && !schema.safeParse(before).success;
    const parsed = isKnownInPart
      ? z.object(fields).partial().safeParse(values)
      : schema.safeParse({ ...before, ...Object.fromEntries(typed) });
    if (!parsed.success) throw new InvalidEdit(fieldErrorsOf(parsed.error));

    // An entry exists by its address. Any other record is made once, and a repeat changes nothing.
    const isMadeAgain = current && !shown && recordType !== 'entry';
    return typed.flatMap(([field]) => {
      if (!Object.hasOwn(parsed.data, field)) return [];
      const value = parsed.data[field];
      if (isMadeAgain) {
        if (sameValue(value, before[field])) return [];
        throw new InvalidEdit({ [field]: ALREADY_SAVED });
      }
      const seen = shown?.values[field] ?? blank[field];
      // A form hands over fields that nobody touched; sending them could raise a conflict.
      if (sameValue(value, seen) && current?.states[field] !== 'rejected') return [];
      const address = { scope, recordType, recordId, field };
      const unseen = this.differsFromShown(address, seen, value);
      const baseRev = shown?.bases[field] ?? null;
      return [{ ...address, value, baseRev, ...(unseen && { unseen }) }];
    });
  }
}
