import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Member } from '@emw/core/records/accounts';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import { crewOf } from '@emw/core/rules/crew';
import { USUAL_VISIT_MINUTES } from '@emw/core/rules/scheduling';
import { instantOn, slotFrom } from '@emw/core/utils/calendar';
import { BookingSheet } from '@/components/kit/maintenance/BookingSheet';
import { diaryOf, freeSlotOf, type Opening } from '@/components/kit/planning/freeSlot';
import { techniciansFirst, useMemberNames } from '@/components/kit/planning/team';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Button, IconButton } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useIsRoomy } from '@/components/ui/useIsWide';
import { UsersIcon } from '@/constants/icons';
import { space } from '@/constants/theme';
import { useRemote, useRemoteList } from '@/lib/api/queries';
import { formatSlot, workspaceZone } from '@/lib/format';
import { DayBoard } from './DayBoard';
import { DragGhost } from './DragGhost';
import type { Lane, Point } from './dropZones';
import { FreeTimeSheet } from './FreeTimeSheet';
import { HandoverSheet } from './HandoverSheet';
import { minutesFor, slotInCell, slotOnTimeline } from './landing';
import { PeriodBar } from './PeriodBar';
import { PlaceSheet } from './PlaceSheet';
import { halfHourAt } from './timeline';
import { ConflictsButton } from './TroubledVisits';
import { UnplannedWork } from './UnplannedWork';
import { useDrag } from './useDrag';
import { useFollowing } from './useFollowing';
import { useMoves } from './useMoves';
import { usePeriod } from './usePeriod';
import { VisitSheet } from './VisitSheet';
import { waitingWordsOf, type Waiting } from './waitingWork';
import { WeekBoard } from './WeekBoard';

/** Someone who has left the team stays while visits are theirs. */
const teamOf = (members: Member[], visits: PlannerVisit[]): Member[] =>
  techniciansFirst(
    members.filter(({ id, removed }) => !removed || visits.some((one) => crewOf(one).includes(id))),
  );

export function Planner(): ReactElement {
  const period = usePeriod();
  const { view, firstDay, days, focusDay } = period;
  const beside = useIsRoomy();
  const members = useRemoteList<Member>('/members');
  const planned = useRemote<{ tag: string; items: PlannerVisit[] }>('/planner', {
    from: firstDay,
    days,
  });
  const { visits, move, blockedReason } = useMoves(planned.data?.items);
  const team = useMemo(() => teamOf(members.data ?? [], visits), [members.data, visits]);
  const nameOf = useMemberNames();

  const [placing, setPlacing] = useState<(Waiting & { opening: Opening }) | null>(null);
  const [freeTime, setFreeTime] = useState<Required<Opening> | null>(null);
  const [handingOver, setHandingOver] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = visits.find(({ id }) => id === openId);
  const stopPlacing = (): void => setPlacing(null);

  const { controls, dragged, landing } = useDrag({
    landingOf: (item, lane, depth) => ({
      ...lane,
      ...(view === 'day' ? slotOnTimeline(item, lane, depth) : slotInCell(item, lane, visits)),
    }),
    onDrop(item, place) {
      const { day: _day, ...opening } = place;
      if ('visit' in item) move(item.visit, item.from.technicianId, place);
      else setPlacing({ ...item, opening });
    },
  });
  useFollowing(planned.data?.tag, dragged !== null);
  const drag = blockedReason ? null : controls;
  const actions = useMemo(() => ({ drag, onOpen: setOpenId }), [drag]);
  const placeByForm = useCallback(
    (item: Waiting) => setPlacing({ ...item, opening: freeSlotOf(focusDay, [], minutesFor(item)) }),
    [focusDay],
  );

  async function offerFreeTime({ technicianId, day }: Lane, point?: Point): Promise<void> {
    if (point) await controls.zones.measure();
    // A press by keyboard has no place, and gets the first free hour.
    const depth = point && controls.zones.at(point)?.depth;
    const slot = depth
      ? slotFrom(instantOn(day, halfHourAt(depth), workspaceZone()), USUAL_VISIT_MINUTES)
      : freeSlotOf(day, diaryOf(technicianId, visits));
    setFreeTime({ technicianId, ...slot });
  }

  function fill(opening: Opening, item: Waiting): void {
    setFreeTime(null);
    setPlacing({
      ...item,
      opening: { ...opening, ...slotFrom(opening.startAt, minutesFor(item)) },
    });
  }

  const Board = view === 'day' ? DayBoard : WeekBoard;
  const HandoverButton = beside ? Button : IconButton;
  return (
    <GestureHandlerRootView style={styles.fill}>
      <Screen
        eyebrow="Work"
        title="Planner"
        width="full"
        scroll={false}
        actions={
          <>
            {beside && <PeriodBar period={period} inHeader />}
            <Button
              label={view === 'day' ? 'Show week' : 'Show day'}
              variant="onDark"
              onPress={() => period.show({ view: view === 'day' ? 'week' : 'day' })}
            />
            <HandoverButton
              label="Hand over a day"
              icon={UsersIcon}
              variant="onDark"
              onPress={() => setHandingOver(true)}
            />
          </>
        }
        pinned={!beside && <PeriodBar period={period} />}
      >
        <Stack gap="sm" style={[styles.body, beside && styles.beside]}>
          <Stack gap="sm">
            <ConflictsButton visits={visits} />
            <UnplannedWork beside={beside} drag={drag} onOpen={placeByForm} />
          </Stack>
          <Stack gap="sm" style={styles.fill}>
            <RemoteView<unknown> remote={members.data ? planned : members}>
              {() => (
                <Board
                  key={firstDay}
                  {...{ firstDay, team, visits, landing, actions }}
                  zones={controls.zones}
                  onFreeTime={drag && ((lane, point) => void offerFreeTime(lane, point))}
                />
              )}
            </RemoteView>
          </Stack>
        </Stack>
      </Screen>
      {dragged && (
        <DragGhost
          pointer={controls.pointer}
          title={('visit' in dragged ? dragged.visit : waitingWordsOf(dragged)).title}
          place={
            landing
              ? `${nameOf(landing.technicianId)}\n${formatSlot(landing.startAt, landing.endAt)}`
              : 'Drop it on the board'
          }
        />
      )}
      {placing && 'request' in placing && <PlaceSheet {...placing} onClose={stopPlacing} />}
      {placing && 'due' in placing && (
        <BookingSheet
          planIds={placing.due.planIds}
          opening={placing.opening}
          onClose={stopPlacing}
        />
      )}
      {freeTime && (
        <FreeTimeSheet
          opening={freeTime}
          onChoose={(item) => fill(freeTime, item)}
          onClose={() => setFreeTime(null)}
        />
      )}
      {handingOver && (
        <HandoverSheet day={focusDay} team={team} onClose={() => setHandingOver(false)} />
      )}
      {opened && <VisitSheet visit={opened} onClose={() => setOpenId(null)} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  body: { flex: 1, paddingHorizontal: space.md, paddingBottom: space.xs },
  beside: { flexDirection: 'row', paddingTop: space.xs },
});
