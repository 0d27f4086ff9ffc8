import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { QueueCounts } from '@emw/core/business/dispatch';
import { VisitsToReplan } from '@/components/kit/planner/TroubledVisits';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsRoomy } from '@/components/ui/useIsWide';
import { colors, radius, space } from '@/constants/theme';
import { useRemote } from '@/lib/api/queries';
import { queryClient } from '@/lib/api/queryClient';
import { QueueCover } from './QueueCover';
import { QueueFieldWork } from './QueueFieldWork';
import { QueueFollowUps } from './QueueFollowUps';
import { QueueMaintenance } from './QueueMaintenance';
import { QueueParts } from './QueueParts';
import { QueueRequests } from './QueueRequests';

const LISTS = [
  { key: 'requests', label: 'Open requests', List: QueueRequests },
  { key: 'followUps', label: 'Follow-ups', List: QueueFollowUps },
  { key: 'maintenanceDue', label: 'Maintenance due', List: QueueMaintenance },
  { key: 'visitsToReplan', label: 'Visits to replan', List: VisitsToReplan },
  { key: 'parts', label: 'Blocking parts', List: QueueParts },
  { key: 'fieldWork', label: 'Field work to check', List: QueueFieldWork },
  { key: 'cover', label: 'Cover ending', List: QueueCover },
] as const;

export function Queue(): ReactElement {
  const { show } = useLocalSearchParams();
  const shown = LISTS.find(({ key }) => key === show) ?? LISTS[0];
  const roomy = useIsRoomy();
  const counts = useRemote<QueueCounts>('/queue/counts').data;
  return (
    <Screen
      eyebrow="Work"
      title="Queue"
      actions={<AddButton type="request" label="New request" variant="onDark" />}
      onRefresh={() => void queryClient.invalidateQueries()}
    >
      <Row wrap align="stretch" role="radiogroup" aria-label="Show">
        {LISTS.map(({ key, label }) => {
          const chosen = key === shown.key;
          return (
            <Tappable
              key={key}
              role="radio"
              aria-checked={chosen}
              onPress={() => router.setParams({ show: key })}
              style={[styles.tile, { flexBasis: roomy ? '12%' : '30%' }, chosen && styles.chosen]}
            >
              <Text variant="title" color={chosen ? 'onDark' : 'ink'}>
                {counts?.[key] ?? '–'}
              </Text>
              <Text variant="caption" color={chosen ? 'onDark' : 'muted'}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Row>
      <shown.List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: space.sm,
    paddingHorizontal: 12,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.forest, backgroundColor: colors.forest },
});
