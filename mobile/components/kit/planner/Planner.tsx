import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Member } from '@emw/core/records/accounts';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useIsRoomy } from '@/components/ui/useIsWide';
import { CalendarDaysIcon } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useRemote, useRemoteList } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { dayOf, formatSlot } from '@/lib/format';
import { DayBoard } from './DayBoard';
import { DragGhost } from './DragGhost';
import { freeSlotOf, slotInCell, slotOnTimeline } from './landing';
import { PeriodBar } from './PeriodBar';
import { PlaceSheet, type Placing } from './PlaceSheet';
import { UnplannedWork } from './UnplannedWork';
import { useDrag } from './useDrag';
import { useMoves } from './useMoves';
import { usePeriod } from './usePeriod';
import { VisitSheet } from './VisitSheet';
import { WeekBoard } from './WeekBoard';

/** Technicians come first. Someone who has left the team stays while visits are theirs. */
const teamOf = (members: Member[], visits: PlannerVisit[]): Member[] =>
  members
    .filter(({ id, removed }) => !removed || visits.some(({ technicianId }) => technicianId === id))
    .sort((one, other) => Number(other.role === 'technician') - Number(one.role === 'technician'));

export function Planner(): ReactElement {
  const period = usePeriod();
  const { view, firstDay, days } = period;
  const beside = useIsRoomy();
  const members = useRemoteList<Member>('/members');
  const planned = useRemote<{ items: PlannerVisit[] }>('/planner', { from: firstDay, days });
  const { visits, move, blockedReason } = useMoves(planned.data?.items);
  const team = useMemo(() => teamOf(members.data ?? [], visits), [members.data, visits]);
  const nameOf = (memberId: string): string | undefined =>
    team.find(({ id }) => id === memberId)?.name;

  const [placing, setPlacing] = useState<Placing | null>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = visits.find(({ id }) => id === openId);

  const { controls, dragged, landing } = useDrag({
    landingOf: (item, lane, depth) => ({
      ...lane,
      ...(view === 'day' ? slotOnTimeline(item, lane, depth) : slotInCell(item, lane, visits)),
    }),
    onDrop: (item, { day: _day, ...place }) =>
      'visit' in item ? move(item.visit, place) : setPlacing({ ...item, ...place }),
  });
  const drag = blockedReason ? null : controls;
  const actions = useMemo(() => ({ drag, onOpen: setOpenId }), [drag]);
  const placeByForm = useCallback(
    (request: Labelled<'request'>) =>
      setPlacing({
        request,
        ...freeSlotOf(view === 'week' && firstDay < dayOf() ? dayOf() : firstDay, []),
      }),
    [view, firstDay],
  );

  const Board = view === 'day' ? DayBoard : WeekBoard;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <Screen
        eyebrow="Work"
        title="Planner"
        width="full"
        scroll={false}
        actions={
          <Button
            label={view === 'day' ? 'Show week' : 'Show day'}
            icon={CalendarDaysIcon}
            variant="onDark"
            onPress={() => period.show({ view: view === 'day' ? 'week' : 'day' })}
          />
        }
        pinned={<PeriodBar period={period} />}
      >
        <Stack gap={beside ? 'md' : 'sm'} style={[styles.body, beside && styles.beside]}>
          <UnplannedWork beside={beside} drag={drag} onOpen={placeByForm} />
          <Stack gap="sm" style={styles.fill}>
            <RemoteView<unknown> remote={members.data ? planned : members}>
              {() => (
                <Board
                  key={firstDay}
                  {...{ firstDay, team, visits, landing, actions }}
                  zones={controls.zones}
                />
              )}
            </RemoteView>
          </Stack>
        </Stack>
      </Screen>
      {dragged && (
        <DragGhost
          pointer={controls.pointer}
          title={('visit' in dragged ? dragged.visit : dragged.request).title}
          place={
            landing
              ? `${nameOf(landing.technicianId)}\n${formatSlot(landing.startAt, landing.endAt)}`
              : 'Drop it on the board'
          }
        />
      )}
      {placing && <PlaceSheet placing={placing} onClose={() => setPlacing(null)} />}
      {opened && (
        <VisitSheet
          visit={opened}
          technicianName={nameOf(opened.technicianId)}
          onClose={() => setOpenId(null)}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  body: { flex: 1, paddingHorizontal: space.md, paddingBottom: space.xs },
  beside: { flexDirection: 'row', paddingHorizontal: space.xl, paddingBottom: space.md },
});
