import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { VISIT_BADGES } from '@/components/kit/day/visitBadges';
import { clashReasonOf } from '@/components/kit/planning/clashes';
import { Text } from '@/components/ui/Text';
import { formatTime, formatTimeRange } from '@/lib/format';
import { DragCard } from './DragCard';
import type { DragControls } from './useDrag';

export interface BlockActions {
  drag: DragControls | null;
  onOpen: (visitId: string) => void;
}

interface VisitBlockProps extends BlockActions {
  visit: PlannerVisit;
  /** In a week's narrow cells the start stands for the whole time. */
  narrow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const VisitBlock = memo(function VisitBlock({
  visit,
  narrow,
  drag,
  onOpen,
  style,
}: VisitBlockProps): ReactElement {
  const { id, title, place, startAt, endAt, status, clashes } = visit;
  const item = useMemo(() => ({ visit }), [visit]);
  const times = formatTimeRange(startAt, endAt);
  const reasons = clashes.map(clashReasonOf).join('. ');
  const state = VISIT_BADGES[status].label;
  return (
    <DragCard
      item={item}
      drag={isFinished(visit) ? null : drag}
      label={[title, times, place, state, reasons && `Conflict: ${reasons}`]
        .filter(Boolean)
        .join(', ')}
      tone={reasons ? 'danger' : isFinished(visit) ? 'success' : 'info'}
      onPress={() => onOpen(id)}
      style={style}
    >
      <Text
        variant="caption"
        numberOfLines={narrow ? 3 : 2}
        style={[styles.line, !narrow && styles.besideGrip]}
      >
        {narrow ? `${formatTime(startAt)}\n` : `${formatTime(startAt)} `}
        {title}
      </Text>
      {reasons ? (
        <Text variant="caption" tone="danger" style={styles.line}>
          {reasons}
        </Text>
      ) : null}
      <Text variant="caption" tone="neutral" numberOfLines={1} style={styles.line}>
        {status === 'planned' ? place : `${state} · ${place}`}
      </Text>
    </DragCard>
  );
});

const styles = StyleSheet.create({ line: { flexShrink: 0 }, besideGrip: { paddingRight: 12 } });
