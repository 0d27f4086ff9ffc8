import { joined } from '@emw/core/utils/text';
import type { DeviceEngine, OpenConflict } from '@emw/core/sync/device/types';
import { valueText } from '@emw/core/sync/valueText';
import { DEVICE_WORDING } from '@/lib/device/valueWording';
import { formatDay, formatTime } from '@/lib/format';

export const conflictValueText = (conflict: OpenConflict, value: unknown): string =>
  valueText(conflict, value, DEVICE_WORDING);

export const conflictPlace = ({ subject }: OpenConflict): string =>
  joined([subject.title, subject.unitName === subject.title ? null : subject.unitName]);

export const memberNameOf = ({ view }: DeviceEngine, memberId: string | null): string =>
  view.get('member', memberId ?? '')?.values.name ?? 'A colleague';

export const bylineOf = (name: string, at: string | null): string =>
  joined([name, at && `${formatDay(at)}, ${formatTime(at)}`]);
