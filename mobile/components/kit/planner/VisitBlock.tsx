import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { joined } from '@emw/core/utils/text';
import { VISIT_BADGES } from '@/components/kit/day/visitBadges';
import { CLASH_NAMES, clashReasonsOf } from '@/components/kit/planning/clashes';
import { Text } from '@/components/ui/Text';
import { typeScale } from '@/constants/theme';
import { dayOf, formatTime, formatTimeRange } from '@/lib/format';
import { DragCard } from './DragCard';
import type { DragControls } from './useDrag';

export interface BlockActions {
  drag: DragControls | null;
  onOpen: (visitId: string) => void;
}

interface VisitBlockProps extends BlockActions {
  visit: PlannerVisit;
  /** Whose day this card is in, and which. */
  memberId: string;
  day: string;
  /** Left out for a card that grows with its words. */
  height?: number;
  /** In a week's cell, one line has room for the place alone. */
  narrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

const CARD_EDGES = 2;
const LINES_FOR_A_REASON = 4;
const LINES_WHEN_GROWING = 12;

function timeOn(day: string, { startAt, endAt }: PlannerVisit): string {
  if (dayOf(startAt) === day) return formatTime(startAt);
  return dayOf(endAt) === day ? `Until ${formatTime(endAt)}` : 'All day';
}

/** Says as much as its height has room for: a conflict's name where its reason would be cut off. */
export const VisitBlock = memo(function VisitBlock({
  visit,
  memberId,
  day,
  height,
  narrow,
  drag,
  onOpen,
  style,
}: VisitBlockProps): ReactElement {
  const { id, title, place, startAt, endAt, status, clashes } = visit;
  const item = useMemo(
    () => ({ visit, from: { technicianId: memberId, day } }),
    [visit, memberId, day],
  );
  const lines = height
    ? Math.max(1, Math.floor((height - CARD_EDGES) / typeScale.caption.lineHeight))
    : LINES_WHEN_GROWING;
  const reasons = clashReasonsOf(clashes);
  const trouble = lines < LINES_FOR_A_REASON && clashes[0] ? CLASH_NAMES[clashes[0].kind] : reasons;
  const titleLines = lines > (trouble ? LINES_FOR_A_REASON + 1 : 2) ? 2 : 1;
  const state = VISIT_BADGES[status].label;
  const helping = memberId !== visit.technicianId && 'Helping';
  const continued = dayOf(startAt) !== day && 'Continued';
  const time = timeOn(day, visit);
  const unusual = status !== 'planned' && state;
  // Voice control finds a card by the words on it, so its name begins with those.
  const shown =
    lines === 1
      ? [trouble, time, helping, !narrow && title, place]
      : [time, title, trouble, helping, unusual, place];
  const conflict = reasons && (trouble === reasons ? 'Conflict' : `Conflict: ${reasons}`);
  const range = formatTimeRange(startAt, endAt);
  return (
    <DragCard
      id={`${id} ${memberId} ${day}`}
      item={item}
      drag={isFinished(visit) ? null : drag}
      label={joined([...new Set([...shown, title, range, continued, state, conflict])], ', ')}
      tone={reasons ? 'danger' : isFinished(visit) ? 'success' : helping ? 'neutral' : 'info'}
      slim={lines === 1}
      onPress={() => onOpen(id)}
      style={style ?? { height }}
    >
      {lines === 1 ? (
        <Text variant="caption" tone={reasons ? 'danger' : undefined} numberOfLines={1}>
          {joined([trouble, `${time} ${joined([helping, !narrow && title, place])}`])}
        </Text>
      ) : (
        <>
          <Text variant="caption" numberOfLines={titleLines} style={styles.besideGrip}>
            {time} {title}
          </Text>
          {trouble ? (
            <Text
              variant="caption"
              tone="danger"
              numberOfLines={lines - titleLines}
              style={styles.line}
            >
              {trouble}
            </Text>
          ) : null}
          <Text variant="caption" tone="neutral" numberOfLines={1} style={styles.line}>
            {joined([helping, unusual, place])}
          </Text>
        </>
      )}
    </DragCard>
  );
});

const styles = StyleSheet.create({
  line: { flexShrink: 0 },
  besideGrip: { flexShrink: 0, paddingRight: 12 },
});
