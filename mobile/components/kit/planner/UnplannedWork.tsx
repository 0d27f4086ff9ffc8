import { memo, useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { joined } from '@emw/core/utils/text';
import { REQUEST_STATUS_BADGES } from '@/components/kit/requests/requestBadges';
import { placeOf } from '@/components/kit/requests/requestListing';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useRemoteList } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { formatDay } from '@/lib/format';
import { DragCard } from './DragCard';
import type { DragControls } from './useDrag';

type Job = Labelled<'request'>;

interface UnplannedWorkProps {
  /** A column beside the board, and otherwise a strip above it. */
  beside: boolean;
  drag: DragControls | null;
  onOpen: (request: Job) => void;
}

function JobCard({
  request,
  beside,
  drag,
  onOpen,
}: UnplannedWorkProps & { request: Job }): ReactElement {
  const { title, priority, status, dueAt } = request;
  const item = useMemo(() => ({ request }), [request]);
  const urgency = joined([
    priority === 'high' && 'High priority',
    status === 'waiting_parts' && REQUEST_STATUS_BADGES[status].label,
    dueAt && `Due: ${formatDay(dueAt)}`,
  ]);
  const lines = beside ? 2 : 1;
  return (
    <DragCard
      item={item}
      drag={drag}
      label={[title, placeOf(request), urgency].filter(Boolean).join(', ')}
      tone={priority === 'high' ? 'warning' : 'neutral'}
      onPress={() => onOpen(request)}
      style={[styles.card, !beside && styles.inStrip]}
    >
      <Text variant="label" numberOfLines={lines} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" tone="neutral" numberOfLines={lines}>
        {placeOf(request)}
      </Text>
      {urgency ? (
        <Text variant="caption" tone="warning" numberOfLines={lines}>
          {urgency}
        </Text>
      ) : null}
    </DragCard>
  );
}

export const UnplannedWork = memo(function UnplannedWork(props: UnplannedWorkProps): ReactElement {
  const { beside } = props;
  const list = useRemoteList<Job>('/queue', {
    unplanned: true,
    limit: 25,
  });
  const { data, problem, retry } = list;
  return (
    <Stack gap="xs" role="group" aria-label="Unplanned work" style={beside && styles.column}>
      <Text variant="label" level={2} style={styles.heading}>
        {data?.length === 0 ? 'No unplanned work' : 'Unplanned work'}
      </Text>
      {beside && Boolean(data?.length) && (
        <Text variant="caption" color="muted" style={styles.heading}>
          Drag a job to a day, or press it.
        </Text>
      )}
      <ScrollView horizontal={!beside} contentContainerStyle={styles.cards}>
        {data?.map((request) => (
          <JobCard key={request.id} request={request} {...props} />
        ))}
        {problem && !data && (
          <Button label="Not loaded. Try again" variant="secondary" onPress={retry} />
        )}
        <LoadMore list={list} />
      </ScrollView>
    </Stack>
  );
});

const styles = StyleSheet.create({
  column: { width: 208 },
  heading: { flexShrink: 0 },
  cards: { gap: space.sm },
  card: { minHeight: 48 },
  inStrip: { width: 200 },
  title: { paddingRight: 12 },
});
