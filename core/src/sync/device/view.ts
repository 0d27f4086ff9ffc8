import { entryAddressOf } from '../../records/fieldWork';
import { isIdList, listAfter, membersOf } from '../../records/lists';
import {
  blankValuesOf,
  isRecordType,
  type RecordLookup,
  type Values,
} from '../../records/registry';
import type { Conflict, CopiedType } from '../../records/stored';
import { canResolve, type Author } from '../../rules/writeRules';
import { recordKeyOf, type CopyRecord, type FieldAddress, type Rev, type Revs } from '../wire';
import { RecordIndex } from './recordIndex';
import { META_KEY, type RowChange, type StoredCopy, type Tables } from './tables';
import type { DeviceView, FieldState, LocalChange, OpenConflict, ShownRecord } from './types';

/** Everything that the device knows of one record. */
interface Layers {
  recordType: string;
  recordId: string;
  copies: Map<string, { record: CopyRecord; answer: number; position: string }>;
  changes: Map<LocalChange, FieldState>;
}

// Records that only this device has come after the copied ones, in the order they were made.
const AFTER_COPIED = '\uffff';
const sortable = (number: number): string => String(number).padStart(12, '0');

function shownChangesOf(row: RowChange, side: 'before' | 'after'): [LocalChange, FieldState][] {
  if (row.table === 'pending' || row.table === 'rejected') {
    const change = row[side];
    return change ? [[change, row.table]] : [];
  }
  const batch = row.table === 'batch' ? row[side] : undefined;
  const isShown = batch && (!batch.sent || batch.sent.isAwaited);
  return isShown ? batch.changes.map((change) => [change, 'pending']) : [];
}

const newestCopyOf = ({ copies }: Layers) =>
  [...copies.values()].sort((left, right) => right.answer - left.answer)[0];

/** Lays each record's copy, then this device's held values, then its changes, over each other. */
export class LayeredView implements DeviceView {
  private readonly layers = new Map<string, Layers>();
  private readonly indexes = new Map<string, RecordIndex>();
  private readonly outdated = new Set<Layers>();
  private readonly resolutions = new Set<LocalChange>();
  private openConflicts?: readonly OpenConflict[];

  constructor(
    private readonly tables: Tables,
    private readonly memberId: string,
  ) {
    this.follow(
      Object.entries(tables).flatMap(([table, rows]) =>
        [...rows].map(([key, after]) => ({ table, key, after }) as RowChange),
      ),
    );
  }

  get deviceId(): string {
    return this.tables.meta.get(META_KEY)?.deviceId ?? '';
  }

  get author(): Author | undefined {
    const role = this.get('member', this.memberId)?.values.role;
    return role && { memberId: this.memberId, role };
  }

  get<T extends CopiedType>(type: T, id: string): ShownRecord<T> | undefined {
    return this.indexOf(type).get(id) as ShownRecord<T> | undefined;
  }

  readonly find: RecordLookup = (type, id) => this.indexOf(type).get(id)?.values as Values;

  all<T extends CopiedType>(type: T): readonly ShownRecord<T>[] {
    return this.indexOf(type).all() as readonly ShownRecord<T>[];
  }

  where<T extends CopiedType>(type: T, field: string, value: string): readonly ShownRecord<T>[] {
    return this.indexOf(type).where(field, value) as readonly ShownRecord<T>[];
  }

  /** The unacknowledged change that a field shows, if any. */
  shownChangeOf(address: FieldAddress): LocalChange | undefined {
    const changes = [...(this.layers.get(recordKeyOf(address))?.changes.keys() ?? [])];
    return changes
      .filter(({ field }) => field === address.field)
      .sort((left, right) => right.sequence - left.sequence)[0];
  }

  conflicts(): readonly OpenConflict[] {
    if (!this.openConflicts) {
      // The conflicts of one write share a rev.
      const resolved = new Set(
        [...this.resolutions].map(({ resolves }) => `${resolves?.id} ${resolves?.rev}`),
      );
      this.openConflicts = this.all('conflict')
        .map(({ id, values }) => ({ id, ...values }))
        .filter(({ id, rev }) => !resolved.has(`${id} ${rev}`));
    }
    return this.openConflicts;
  }

  conflictsToReview(): readonly OpenConflict[] {
    const author = this.author ?? { memberId: this.memberId, role: 'technician' };
    return this.conflicts().filter((conflict) => canResolve(author, conflict));
  }

  /** A record as the server has it, without this device's changes. */
  copiedValuesOf(address: { recordType: string; recordId: string }): Values | undefined {
    const layers = this.layers.get(recordKeyOf(address));
    return layers && newestCopyOf(layers)?.record.values;
  }

  follow(rowChanges: RowChange[]): void {
    // Freezing moves a change from one table to another, which alters nothing on screen.
    const removed = new Map(rowChanges.flatMap((row) => shownChangesOf(row, 'before')));
    const added = new Map(rowChanges.flatMap((row) => shownChangesOf(row, 'after')));
    for (const change of removed.keys()) if (!added.has(change)) this.layChange(change, false);
    for (const [change, state] of added) {
      if (removed.get(change) !== state) this.layChange(change, state);
    }

    for (const row of rowChanges) {
      if (row.table === 'copy' || row.table === 'section') {
        this.layCopy(row.key, row.before, false);
        this.layCopy(row.key, row.after, true);
      } else if (row.table === 'meta' && row.before?.deviceId !== row.after?.deviceId) {
        for (const { values } of this.all('conflict')) this.outdate(values);
      }
    }
    this.redraw();
  }

  showUnsaved(changes: LocalChange[], isShown: boolean): void {
    for (const change of changes) this.layChange(change, isShown && 'unsaved');
    this.redraw();
  }

  private layCopy(key: string, copy: StoredCopy | undefined, isShown: boolean): void {
    copy?.records.forEach((record, index) => {
      const { copies } = this.outdate(record);
      const position = `${copy.order ?? ''}\0${key}\0${sortable(index)}`;
      if (isShown) copies.set(key, { record, answer: copy.answer, position });
      else copies.delete(key);
      if (record.recordType === 'conflict') {
        this.outdate(record.values as unknown as Conflict);
        this.openConflicts = undefined;
      }
    });
  }

  private layChange(change: LocalChange, state: FieldState | false): void {
    const { changes } = this.outdate(change);
    if (state) changes.set(change, state);
    else changes.delete(change);
    if (change.resolves) {
      if (state && state !== 'rejected') this.resolutions.add(change);
      else this.resolutions.delete(change);
      this.openConflicts = undefined;
    }
  }

  private outdate({ recordType, recordId }: { recordType: string; recordId: string }): Layers {
    const key = recordKeyOf({ recordType, recordId });
    let layers = this.layers.get(key);
    if (!layers) {
      layers = { recordType, recordId, copies: new Map(), changes: new Map() };
      this.layers.set(key, layers);
    }
    this.outdated.add(layers);
    return layers;
  }

  private redraw(): void {
    // Held values are read from the conflicts, so those are drawn first.
    for (const layers of this.outdated) if (layers.recordType === 'conflict') this.draw(layers);
    for (const layers of this.outdated) if (layers.recordType !== 'conflict') this.draw(layers);
    this.outdated.clear();
  }

  private draw(layers: Layers): void {
    const { recordType, recordId } = layers;
    const copy = newestCopyOf(layers);
    const changes = [...layers.changes].sort(([left], [right]) => left.sequence - right.sequence);
    const held = recordType === 'conflict' ? [] : this.heldValuesOf(layers);
    // An entry exists by its address alone; any other record needs a copy or a change.
    if (!copy && changes.length === 0 && !(recordType === 'entry' && held.length > 0)) {
      this.layers.delete(recordKeyOf(layers));
      this.indexOf(recordType).set(recordId, undefined, '');
      return;
    }

    const values: Values = Object.assign(
      {},
      isRecordType(recordType) ? blankValuesOf(recordType) : undefined,
      recordType === 'entry' ? entryAddressOf(recordId) : undefined,
      copy?.record.values ?? { createdBy: this.memberId },
    );
    const bases: Revs = { ...copy?.record.revs };
    const states: ShownRecord['states'] = {};
    const lay = (field: string, value: unknown, base: Rev, state: FieldState): void => {
      values[field] = value;
      bases[field] = base;
      states[field] = state;
    };
    for (const { field, localValue, baseRev } of held) lay(field, localValue, baseRev, 'held');
    for (const [{ recordType: type, field, value, baseRev, listEdit }, state] of changes) {
      const list = values[field];
      if (!listEdit || !isIdList(type, field, list)) {
        lay(field, value, baseRev, state);
        continue;
      }
      const there = new Set(membersOf(list));
      const own = listEdit.added.filter((id) => !there.has(id)).map((id) => [id, this.memberId]);
      values.addedBy = { ...(values.addedBy as object), ...Object.fromEntries(own) };
      lay(field, listAfter(list, listEdit), baseRev, state);
    }

    const record = { recordType, id: recordId, values, bases, states, localOnly: !copy };
    const position = copy?.position ?? AFTER_COPIED + sortable(changes[0]?.[0].sequence ?? 0);
    this.indexOf(recordType).set(recordId, record as unknown as ShownRecord, position);
  }

  private heldValuesOf({ recordType, recordId }: Layers): Conflict[] {
    const { deviceId } = this;
    return this.where('conflict', 'recordId', recordId)
      .map(({ values }) => values)
      .filter((conflict) => conflict.recordType === recordType && conflict.deviceId === deviceId);
  }

  private indexOf(type: string): RecordIndex {
    let index = this.indexes.get(type);
    if (!index) this.indexes.set(type, (index = new RecordIndex()));
    return index;
  }
}
