import { entryAddressOf, type EntryAddress } from '@emw/core/records/fieldWork';
import type { RecordType, Values } from '@emw/core/records/registry';
import { visitIdOf } from '@emw/core/records/relations';
import type { Decision } from '@emw/core/sync/decide';
import type { Change, Rev, Revs } from '@emw/core/sync/wire';
import type { Row } from '../records/tables';

export interface Refusal {
  code: string;
  message: string;
  /** Messages by field, for a form. */
  fields?: Record<string, string>;
  /** The ids at fault, where the field is a list. The change's other ids still count. */
  ids?: string[];
  /** Further keys for an office route's answer, such as `blockers`. */
  extra?: Values;
}

export const refusalFrom = (
  refused: Pick<Refusal, 'code' | 'message' | 'ids'> & { field?: string },
): Refusal => {
  const { code, message, field, ids } = refused;
  return { code, message, ...(field && { fields: { [field]: message } }), ...(ids && { ids }) };
};

export interface DecidedChange {
  change: Change;
  /** The sent value in its stored form. */
  value: unknown;
  decision: Decision;
  /** What the server had when it decided. */
  serverValue: unknown;
  /** The field's rev after the decision. */
  rev: Rev;
  /** Nobody sent it: it follows from a change to another field. */
  isImplied?: boolean;
}

/** One record's changes on their way through the write path. */
export class RecordWrite<T extends RecordType = RecordType> {
  readonly changes: Change[] = [];
  decided: DecidedChange[] = [];
  /** Changes refused on their own, while the rest of the record goes on. */
  readonly refusedChanges = new Map<Change, Refusal>();
  /** Of an entry. */
  readonly address?: EntryAddress;
  refusal?: Refusal;
  before?: Row<T>;
  /** The row as it will be stored. Rules fill in the columns that the server sets. */
  after = {} as Row<T>;

  constructor(
    readonly type: T,
    readonly id: string,
  ) {
    this.address = type === 'entry' ? entryAddressOf(id) : undefined;
  }

  get values(): Values & { revs: Revs } {
    return this.after;
  }

  get isNew(): boolean {
    return this.before === undefined;
  }

  get changesAnything(): boolean {
    return this.decided.some(({ decision }) => decision === 'replace');
  }

  get visitId(): string | null {
    return this.address?.visitId ?? visitIdOf(this.type, this.id, this.after);
  }

  /** The history files a visit's work under the visit. */
  get subjectId(): string {
    return this.visitId ?? this.id;
  }

  changed(field: keyof Row<T> & string): boolean {
    return this.decided.some(
      ({ change, decision }) => change.field === field && decision === 'replace',
    );
  }

  refuse(code: string, message: string, field?: string, ids?: string[]): void {
    this.refusal ??= refusalFrom({ code, message, field, ids });
  }

  /** Forgets how its changes were decided, but not which were refused on their own. */
  restart(): void {
    this.decided = [];
    this.refusal = undefined;
    this.after = {} as Row<T>;
  }
}

export const writesOf = <T extends RecordType>(writes: RecordWrite[], type: T): RecordWrite<T>[] =>
  writes.filter((write) => write.type === type) as unknown as RecordWrite<T>[];
