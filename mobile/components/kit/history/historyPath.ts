import type { FieldAddress } from '@emw/core/sync/wire';

export const historyPathOf = ({ recordType, recordId, field }: FieldAddress): string =>
  `/history?${new URLSearchParams({ recordType, recordId, field })}`;
