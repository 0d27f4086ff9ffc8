import { nextRev } from '@emw/core/sync/decide';
import { sameValue } from '@emw/core/utils/sameValue';
import { fieldKeyOf, type FieldAddress } from '@emw/core/sync/wire';
import { and, eq, or } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { selectRows } from '../../database/batchedReads';
import { isAnyOf, upsertRows } from '../../database/bulk';
import { conflicts, type ConflictRow } from '../../models/sync';
import type { WriteContext } from './context';
import { editedAtOf, type HistoryRow } from './history';
import type { DecidedChange, RecordWrite } from './recordWrite';

/** The open conflicts on a batch's records, as the batch opens, replaces and closes them. */
export class ConflictLedger {
  /** Conflicts that did not exist before this batch and are still open. */
  readonly opened = new Map<string, ConflictRow>();
  /** Held values that lost their review. */
  readonly notChosen: HistoryRow[] = [];
  private readonly byId = new Map<string, ConflictRow>();
  private readonly byField = new Map<string, Set<string>>();
  private readonly touched = new Set<string>();

  private constructor(private readonly context: WriteContext) {}

  static async load(context: WriteContext, writes: RecordWrite[]): Promise<ConflictLedger> {
    const ledger = new ConflictLedger(context);
    // A day's entries are hundreds of long ids, and a few visits.
    const [entries, others] = partition(writes, ({ type }) => type === 'entry');
    const onRecords = or(
      isAnyOf(conflicts.visitId, new Set(entries.map(({ subjectId }) => subjectId))),
      isAnyOf(
        conflicts.recordId,
        others.map(({ id }) => id),
      ),
    );
    const where = and(eq(conflicts.workspaceId, context.workspaceId), onRecords);
    const rows = await selectRows(context.tx, conflicts, where);
    for (const row of rows) ledger.keep(row);
    return ledger;
  }

  authorOf(conflictId: string): string | undefined {
    return this.byId.get(conflictId)?.memberId;
  }

  /** Follows one accepted change, and returns the conflict that now holds it, if any. */
  follow(write: RecordWrite, decided: DecidedChange): ConflictRow | undefined {
    const { change, value, decision } = decided;
    const { memberId, deviceId } = this.context;
    if (decided.isImplied && decision !== 'conflict') return undefined;
    let own: ConflictRow | undefined;

    for (const conflict of this.onField(change)) {
      // The rev differs when the author has held another value since the review was shown.
      const isResolved =
        change.resolves?.id === conflict.id && change.resolves.rev === conflict.rev;
      const isOwn = conflict.deviceId === deviceId && conflict.memberId === memberId;
      const isChosen = sameValue(conflict.localValue, value);
      if (isResolved && !isChosen) this.recordNotChosen(conflict, value);
      if (isResolved || (decision !== 'conflict' && isChosen)) this.close(conflict);
      else if (isOwn && change.unseen && !isChosen) this.disown(conflict);
      else if (isOwn && decision !== 'conflict') this.close(conflict);
      else if (isOwn) own = conflict;
    }
    return decision === 'conflict' ? this.hold(write, decided, own) : undefined;
  }

  async save(): Promise<void> {
    const { tx, workspaceId } = this.context;
    const closed = [...this.touched].filter((id) => !this.byId.has(id));
    if (closed.length > 0) {
      await tx
        .delete(conflicts)
        .where(and(eq(conflicts.workspaceId, workspaceId), isAnyOf(conflicts.id, closed)));
    }
    const held = [...this.touched].flatMap((id) => this.byId.get(id) ?? []);
    await upsertRows(tx, conflicts, held);
  }

  private hold(
    write: RecordWrite,
    { change, value }: DecidedChange,
    own?: ConflictRow,
  ): ConflictRow {
    const { workspaceId, memberId, deviceId, now, tag } = this.context;
    const conflict = {
      workspaceId,
      id: own?.id ?? randomUUID(),
      rev: nextRev(own?.rev ?? null, tag),
      recordType: write.type,
      recordId: write.id,
      field: change.field,
      subjectId: write.subjectId,
      visitId: write.visitId,
      // An office route has no device; its conflict is answered and rolled back, never stored.
      memberId: memberId ?? '',
      deviceId: deviceId ?? '',
      baseRev: change.baseRev,
      localValue: value,
      localAt: editedAtOf(change, now),
    };
    this.keep(conflict);
    this.touched.add(conflict.id);
    if (!own) this.opened.set(conflict.id, conflict);
    return conflict;
  }

  private recordNotChosen(conflict: ConflictRow, chosen: unknown): void {
    const { workspaceId, subjectId, recordType, recordId, field, memberId, deviceId } = conflict;
    this.notChosen.push({
      ...{ workspaceId, subjectId, recordType, recordId, field, memberId, deviceId },
      outcome: 'not_chosen',
      oldValue: chosen,
      newValue: conflict.localValue,
      editedAt: conflict.localAt,
      receivedAt: this.context.now,
    });
  }

  private onField(field: FieldAddress): ConflictRow[] {
    if (this.byId.size === 0) return [];
    return [...(this.byField.get(fieldKeyOf(field)) ?? [])].flatMap(
      (id) => this.byId.get(id) ?? [],
    );
  }

  private keep(conflict: ConflictRow): void {
    const key = fieldKeyOf(conflict);
    this.byId.set(conflict.id, conflict);
    this.byField.set(key, (this.byField.get(key) ?? new Set<string>()).add(conflict.id));
  }

  /** It stays open as if from another device, so that this device's next value does not replace it. */
  private disown(conflict: ConflictRow): void {
    conflict.deviceId = randomUUID();
    this.touched.add(conflict.id);
  }

  private close({ id }: ConflictRow): void {
    this.byId.delete(id);
    this.opened.delete(id);
    this.touched.add(id);
  }
}
