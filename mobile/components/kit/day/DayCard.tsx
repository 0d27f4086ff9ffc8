import type { ReactElement } from 'react';
import { joined } from '@emw/core/utils/text';
import type { ScheduleNews } from '@emw/core/rules/myDay';
import type { ScheduledVisit } from '@emw/core/sync/device/schedule';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/Facts';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import * as icons from '@/constants/icons';
import { formatCount, formatDay, formatSlot, formatTime } from '@/lib/format';
import { VISIT_BADGES } from './visitBadges';

function newsBadgeOf(news: ScheduleNews | undefined): BadgeProps | false {
  if (news?.kind === 'added') return { label: 'New', tone: 'info', icon: icons.PlusIcon };
  if (news?.kind !== 'moved') return false;
  const label = `Moved from ${formatDay(news.from)}, ${formatTime(news.from)}`;
  return { label, tone: 'warning', icon: icons.CalendarClockIcon };
}

function badgesOf(visit: ScheduledVisit, news: ScheduleNews | undefined): BadgeProps[] {
  const { status, answers, priority, hasUnsent, conflicts } = visit;
  const isOpen = status === 'planned' || status === 'downloaded' || status === 'in_progress';
  const badges: (BadgeProps | false)[] = [
    newsBadgeOf(news),
    status !== 'planned' && VISIT_BADGES[status],
    isOpen && !answers && { label: 'Not downloaded', icon: icons.CloudOffIcon },
    isOpen && priority === 'high' && { label: 'High priority', tone: 'danger' },
    hasUnsent && { label: 'Waiting to send', tone: 'info', icon: icons.CloudUploadIcon },
    conflicts > 0 && { label: `${conflicts} to review`, tone: 'warning', icon: icons.GitMergeIcon },
  ];
  return badges.filter((badge) => badge !== false);
}

const NEWS_TONES = { added: 'info', moved: 'warning', cancelled: 'danger' } as const;

interface DayCardProps {
  visit: ScheduledVisit;
  news?: ScheduleNews;
}

export function DayCard({ visit, news }: DayCardProps): ReactElement {
  const { id, title, customerName, siteName, addressText, status, answers, unitCount } = visit;
  const isCancelled = status === 'cancelled';
  return (
    <Card href={`/visits/${id}`} outline={news && NEWS_TONES[news.kind]}>
      <Row gap="md" align="flex-start">
        <IconTile
          icon={isCancelled ? icons.BanIcon : icons.WrenchIcon}
          tone={isCancelled ? 'neutral' : 'success'}
        />
        <Stack gap="none" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small" color="muted">
            {joined([customerName, unitCount > 0 ? formatCount(unitCount, 'unit') : null])}
          </Text>
        </Stack>
      </Row>
      <Stack gap="xs">
        <IconLine icon={icons.ClockIcon}>{formatSlot(visit.startAt, visit.endAt)}</IconLine>
        <IconLine icon={icons.MapPinIcon}>{joined([siteName, addressText], ', ')}</IconLine>
        {isCancelled && <IconLine icon={icons.InfoIcon}>{visit.cancelReason}</IconLine>}
      </Stack>
      <Row wrap gap="xs">
        {badgesOf(visit, news).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </Row>
      {answers && status === 'in_progress' && (
        <Row>
          <Stack grow>
            <ProgressBar label="Items answered" value={answers.done} max={answers.total} />
          </Stack>
          <Text variant="caption" color="muted">
            {answers.done} of {answers.total}
          </Text>
        </Row>
      )}
    </Card>
  );
}
