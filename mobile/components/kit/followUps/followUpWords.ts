import { FOLLOW_UP_STATUS_NAMES, type Fault, type FollowUp } from '@emw/core/records/followUps';
import { distinctFaults, faultTextOf } from '@emw/core/rules/faults';
import { badgesOf } from '@/components/kit/requests/requestBadges';
import * as icons from '@/constants/icons';
import { formatDate } from '@/lib/format';

export const FOLLOW_UP_BADGES = badgesOf(FOLLOW_UP_STATUS_NAMES, {
  open: { tone: 'warning', icon: icons.TriangleAlertIcon },
  quoted: { tone: 'info', icon: icons.SendIcon },
  planned: { tone: 'info', icon: icons.CalendarIcon },
  fixed: { tone: 'success', icon: icons.CircleCheckIcon },
  dismissed: { tone: 'neutral', icon: icons.BanIcon },
  corrected: { tone: 'neutral', icon: icons.PencilIcon },
});

export const followUpTitleOf = ({ labels }: FollowUp): string =>
  labels.equipmentId ?? labels.siteId ?? 'Follow-up';

export const faultLinesOf = (faults: Fault[]): string[] =>
  distinctFaults(faults).map((fault) => `${formatDate(fault.foundAt)} · ${faultTextOf(fault)}`);
