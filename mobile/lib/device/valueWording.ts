import { recordNameOf } from '@emw/core/records/subjects';
import type { ValueWording } from '@emw/core/sync/valueText';
import { formatDate, formatDateTime } from '@/lib/format';
import { device } from '@/stores/device';

export const DEVICE_WORDING: ValueWording = {
  instant: formatDateTime,
  date: formatDate,
  nameOf: (type, id) => recordNameOf(device().view.find, type, id),
};
