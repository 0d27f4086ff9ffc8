import type { RecordType } from '@emw/core/records/registry';
import type { CopiedType, CopiedValues } from '@emw/core/records/stored';
import type { CopyRecord } from '@emw/core/sync/wire';
import { toCopyRecord, type RecordRow, type Row } from '../records/tables';
import type { DescribedConflict } from '../records/conflicts';

/** The records of each scope that exists, by scope. */
export type ScopeRecords = Map<string, CopyRecord[]>;

export const copied = (type: RecordType, rows: (object | undefined)[]): CopyRecord[] =>
  rows.flatMap((row) => (row ? toCopyRecord(type, row as RecordRow) : []));

export const readOnly = <T extends Exclude<CopiedType, RecordType>>(
  recordType: T,
  recordId: string,
  values: CopiedValues<T>,
): CopyRecord => ({ recordType, recordId, values: { ...values }, revs: {} });

export const copiedTemplate = (row: Row<'templateVersion'>, current: boolean): CopyRecord => {
  const { id, templateId, name, version, items } = row;
  const values = { templateId, name, version, items, published: true };
  return readOnly('templateVersion', id, current ? { ...values, current } : values);
};

export const copiedConflict = ({ id, ...values }: DescribedConflict): CopyRecord =>
  readOnly('conflict', id, values);
