import { PART_STATUSES } from '@emw/core/records/work';
import { PART_STATUS_BADGES } from '@/components/kit/requests/requestBadges';

export const PART_STATUS_OPTIONS = PART_STATUSES.map((value) => ({
  value,
  label: PART_STATUS_BADGES[value].label,
}));

/** A list filter for the parts that have not come yet. */
export const AWAITED_STATUSES = PART_STATUSES.filter((status) => status !== 'received').join();
