import type { ReactElement } from 'react';
import type { HistoryLine } from '@emw/core/records/stored';
import { joined } from '@emw/core/utils/text';
import { listEditText, valueText } from '@emw/core/sync/valueText';
import { sameValue } from '@emw/core/utils/sameValue';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { ArchiveIcon, GitMergeIcon } from '@/constants/icons';
import { DEVICE_WORDING } from '@/lib/device/valueWording';
import { formatDay, formatTime } from '@/lib/format';

const SENT_LATER_MS = 5 * 60_000;

const OUTCOMES: Record<HistoryLine['outcome'], BadgeProps | null> = {
  applied: null,
  held: { label: 'Held for review', tone: 'warning', icon: GitMergeIcon },
  not_chosen: { label: 'Not chosen', tone: 'neutral', icon: ArchiveIcon },
};

function whenOf({ editedAt, receivedAt }: HistoryLine): string {
  const waited = Math.abs(Date.parse(receivedAt) - Date.parse(editedAt)) > SENT_LATER_MS;
  if (!waited) return formatTime(receivedAt);
  return `${formatDay(editedAt)}, ${formatTime(editedAt)}, synced ${formatTime(receivedAt)}`;
}

export function HistoryRow({ line }: { line: HistoryLine }): ReactElement {
  const { subject, outcome, oldValue, newValue, memberName, isChoice } = line;
  const badge = OUTCOMES[outcome];
  const edit = outcome === 'applied' && listEditText(line, oldValue, newValue, DEVICE_WORDING);
  return (
    <ListRow title={subject.label} subtitle={subject.unitName}>
      <Text selectable>{edit || valueText(line, newValue, DEVICE_WORDING)}</Text>
      {outcome === 'applied' && !edit && oldValue !== null && !sameValue(oldValue, newValue) && (
        <Text selectable variant="small" color="muted">
          Was: {valueText(line, oldValue, DEVICE_WORDING)}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {joined([isChoice ? `Chosen by ${memberName}` : memberName, whenOf(line)])}
      </Text>
      {badge && <Badge {...badge} />}
    </ListRow>
  );
}
