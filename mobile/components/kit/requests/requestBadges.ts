import type { Editable } from '@emw/core/records/registry';
import { REQUEST_STATUSES, type RequestStatus } from '@emw/core/records/work';
import type { BadgeProps } from '@/components/ui/Badge';
import * as icons from '@/constants/icons';

export const ACTIVE_STATUSES = REQUEST_STATUSES.filter((status) => status !== 'closed');

export const REQUEST_STATUS_BADGES: Record<RequestStatus, BadgeProps> = {
  open: { label: 'Open', tone: 'warning', icon: icons.InboxIcon },
  scheduled: { label: 'Scheduled', tone: 'info', icon: icons.CalendarIcon },
  in_progress: { label: 'In progress', tone: 'info', icon: icons.WrenchIcon },
  waiting_parts: { label: 'Waiting for parts', tone: 'warning', icon: icons.PackageIcon },
  ready_to_close: { label: 'Ready to close', tone: 'success', icon: icons.CircleCheckIcon },
  closed: { label: 'Closed', tone: 'neutral', icon: icons.ArchiveIcon },
};

export const PRIORITY_NAMES: Record<Editable<'request'>['priority'], string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};

export const PART_STATUS_BADGES: Record<Editable<'part'>['status'], BadgeProps> = {
  to_order: { label: 'To order', tone: 'warning', icon: icons.ClipboardListIcon },
  ordered: { label: 'Ordered', tone: 'info', icon: icons.ClockIcon },
  received: { label: 'Received', tone: 'success', icon: icons.CheckIcon },
};
