import type { VisitStatus } from '@emw/core/records/stored';
import type { BadgeProps } from '@/components/ui/Badge';
import * as icons from '@/constants/icons';

export const VISIT_BADGES: Record<VisitStatus, BadgeProps> = {
  planned: { label: 'Planned', tone: 'neutral', icon: icons.CalendarIcon },
  downloaded: { label: 'Downloaded', tone: 'success', icon: icons.CloudDownloadIcon },
  in_progress: { label: 'In progress', tone: 'info', icon: icons.WrenchIcon },
  completed: { label: 'Completed', tone: 'warning', icon: icons.CloudUploadIcon },
  synced: { label: 'Synced', tone: 'success', icon: icons.CloudCheckIcon },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: icons.BanIcon },
};
