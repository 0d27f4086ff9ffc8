import { valuesOf } from '@emw/core/records/fields';
import type { Stored } from '@emw/core/records/stored';
import { PART_STATUS_NAMES, REQUEST_STATUS_NAMES } from '@emw/core/records/work';
import type { BadgeProps } from '@/components/ui/Badge';
import * as icons from '@/constants/icons';

export const ACTIVE_STATUSES = valuesOf(REQUEST_STATUS_NAMES).filter(
  (status) => status !== 'closed',
);

export const badgesOf = <T extends string>(
  names: Record<T, string>,
  looks: Record<NoInfer<T>, Omit<BadgeProps, 'label'>>,
): Record<T, BadgeProps> =>
  Object.fromEntries(
    valuesOf(names).map((value) => [value, { ...looks[value], label: names[value] }]),
  ) as Record<T, BadgeProps>;

export const REQUEST_STATUS_BADGES = badgesOf(REQUEST_STATUS_NAMES, {
  open: { tone: 'warning', icon: icons.InboxIcon },
  scheduled: { tone: 'info', icon: icons.CalendarIcon },
  in_progress: { tone: 'info', icon: icons.WrenchIcon },
  waiting_parts: { tone: 'warning', icon: icons.PackageIcon },
  ready_to_close: { tone: 'success', icon: icons.CircleCheckIcon },
  closed: { tone: 'neutral', icon: icons.ArchiveIcon },
});

/** A cancelled request is closed, with a reason. */
export const statusBadgeOf = ({
  status,
  cancelReason,
}: Pick<Stored<'request'>, 'status' | 'cancelReason'>): BadgeProps =>
  cancelReason ? { label: 'Cancelled', icon: icons.BanIcon } : REQUEST_STATUS_BADGES[status];

export const PART_STATUS_BADGES = badgesOf(PART_STATUS_NAMES, {
  to_order: { tone: 'warning', icon: icons.ClipboardListIcon },
  ordered: { tone: 'info', icon: icons.ClockIcon },
  received: { tone: 'success', icon: icons.CheckIcon },
});
