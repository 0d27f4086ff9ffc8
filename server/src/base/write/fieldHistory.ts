import {
  isIdList,
  listAfter,
  listEditBetween,
  type IdList,
  type ListEdit,
} from '@emw/core/records/lists';
import { definitionOf } from '@emw/core/records/registry';
import { visitIdOf } from '@emw/core/records/relations';
import { fieldKeyOf, type Change, type FieldAddress } from '@emw/core/sync/wire';
import { and, eq, ne } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { isAnyOf } from '../../database/bulk';
import { history } from '../../models/sync';
import type { RecordRow } from '../records/tables';
import type { ConflictLedger } from './conflicts';
import type { WriteContext } from './context';
import type { RecordWrite } from './recordWrite';

type Line = typeof history.$inferSelect;

/** The fields of this write that their revs alone do not decide. */
function undecidedFieldsOf({ type, before, changes }: RecordWrite): string[] {
  const row = before as RecordRow | undefined;
  const { removedBy } = definitionOf(type);
  const fields = changes
    .filter(({ field, value, baseRev, listEdit, resolves }) => {
      const isBehind = baseRev !== (row?.revs[field] ?? null) && !listEdit;
      return value !== row?.[field] && (isBehind || resolves);
    })
    .map(({ field }) => field);
  return removedBy && row?.[removedBy] === null ? [...fields, removedBy] : fields;
}

/** What has happened to the fields whose revs alone do not decide a batch's changes. */
export class FieldHistory {
  private constructor(
    private readonly context: WriteContext,
    private readonly ledger: ConflictLedger,
    private readonly lines: Map<string, Line[]>,
  ) {}

  static async load(
    context: WriteContext,
    ledger: ConflictLedger,
    writes: RecordWrite[],
  ): Promise<FieldHistory> {
    const undecided = writes.filter((write) => undecidedFieldsOf(write).length > 0);
    if (undecided.length === 0) return new FieldHistory(context, ledger, new Map());
    const subjects = undecided.map(
      ({ type, id, before }) => visitIdOf(type, id, before ?? {}) ?? id,
    );
    const lines = await context.tx
      .select()
      .from(history)
      .where(
        and(
          eq(history.workspaceId, context.workspaceId),
          isAnyOf(history.subjectId, new Set(subjects)),
          isAnyOf(history.recordId, new Set(undecided.map(({ id }) => id))),
          isAnyOf(history.field, new Set(undecided.flatMap(undecidedFieldsOf))),
          ne(history.outcome, 'not_chosen'),
        ),
      )
      .orderBy(history.ordinal);
    return new FieldHistory(context, ledger, new Map(Object.entries(groupBy(lines, fieldKeyOf))));
  }

  /** Oldest first. */
  linesOf(address: FieldAddress): Line[] {
    return (this.lines.size > 0 && this.lines.get(fieldKeyOf(address))) || [];
  }

  /** The last value that this device sent for the field, applied or held. */
  lastSentOf(write: RecordWrite, change: Change): { value: unknown } | undefined {
    const earlier = write.decided.findLast(({ change: { field } }) => field === change.field);
    if (earlier) return earlier;
    const line = this.linesOf(change).findLast((each) => this.isOwn(each));
    // A colleague's caption leaves the file as this device sent it, but not its rev.
    const isOutdated =
      change.field === definitionOf(write.type).removedBy &&
      line?.rev !== write.values.revs[change.field];
    return line && !isOutdated ? { value: line.newValue } : undefined;
  }

  /** A new value of the field that removes a record, whose rev only its other fields have moved. */
  isUncontested(write: RecordWrite, change: Change): boolean {
    if (change.field !== definitionOf(write.type).removedBy || change.value === null) return false;
    const lines = this.linesOf(change);
    const at = lines.findIndex(({ rev }) => rev === change.baseRev);
    return at >= 0 && lines.slice(at + 1).every(({ outcome }) => outcome !== 'applied');
  }

  /** Someone else settled the conflict that this change chooses in, and its author does not know. */
  isOverruled({ resolves, ...address }: Change): boolean {
    if (!resolves || this.ledger.authorOf(resolves.id)) return false;
    return this.linesOf(address).some(
      (line) => line.conflictId === resolves.id && line.outcome !== 'held' && !this.isOwn(line),
    );
  }

  /** What a whole list does to the one that it is based on. Undefined if that one is not known. */
  listEditOf(write: RecordWrite, change: Change, sent: IdList): ListEdit | undefined {
    const { field, baseRev } = change;
    if (baseRev === (write.values.revs[field] ?? null)) {
      return listEditBetween(write.values[field] as IdList, sent);
    }
    const applied = this.linesOf(change).filter(({ outcome }) => outcome === 'applied');
    // A visit's first list is taken from its request, and has no rev.
    const at = applied.findIndex(({ rev }) => rev === baseRev);
    const base = baseRev === null ? applied[0]?.oldValue : applied[at]?.newValue;
    if (!isIdList(write.type, field, base)) return undefined;
    // The device was showing its own later edits over that list.
    const shown = applied
      .slice(at + 1)
      .filter((line) => this.isOwn(line))
      .map(({ oldValue, newValue }) => listEditBetween(oldValue as IdList, newValue as IdList))
      .reduce<IdList>(listAfter, base);
    return listEditBetween(shown, sent);
  }

  private isOwn({ memberId, deviceId }: Line): boolean {
    return memberId === this.context.memberId && deviceId === this.context.deviceId;
  }
}
