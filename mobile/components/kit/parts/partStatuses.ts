import { valuesOf } from '@emw/core/records/fields';
import { PART_STATUS_NAMES } from '@emw/core/records/work';

/** A list filter for the parts that have not come yet. */
export const AWAITED_STATUSES = valuesOf(PART_STATUS_NAMES)
  .filter((status) => status !== 'received')
  .join();
