import { recordKeyOf } from '../wire';
import { changesOf, choiceOf, isRefusedNewRecord, type NewChange } from './changes';
import type { DevicePorts } from './ports';
import { collapse, enqueue, queueKeyOf, requeueRejected } from './queue';
import type { DeviceStore } from './store';
import type { Edit, LocalChange, OpenConflict, Shown } from './types';
import type { LayeredView } from './view';

/** Shows people's changes at once, and holds them until storage has them. */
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
    return this.record(edits.flatMap((edit) => changesOf(this.view, edit)));
  }

  async resolve(conflict: OpenConflict, chosen: unknown, shown?: Shown): Promise<void> {
    const isScopeHere = this.store.tables.scope.has(conflict.scope);
    return this.record([choiceOf(this.view, conflict, chosen, { shown, isScopeHere })]);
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
    const mended = changes.filter(({ recordType, recordId }) =>
      isRefusedNewRecord(this.view.get(recordType, recordId)),
    );
    return new Set(mended.map(recordKeyOf));
  }
}
