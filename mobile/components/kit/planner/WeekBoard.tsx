import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { crewOf } from '@emw/core/rules/crew';
import { daysAfter, daysBetween, overlaps, spanOfDays } from '@emw/core/utils/calendar';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useIsRoomy } from '@/components/ui/useIsWide';
import { colors, sizes, space } from '@/constants/theme';
import { dayOf, formatLongDay, inWorkspaceZone, workspaceZone } from '@/lib/format';
import { BoardFrame, type BoardProps } from './BoardFrame';
import { VisitBlock } from './VisitBlock';
import { CARD_GAP, densityFor, HEAD_HEIGHT, LEAST_ROW_HEIGHT } from './weekLayout';

const DAY_WIDTH = 120;
const LEAST_DAY_WIDTH = 100;
const NAME_WIDTH = 84;
const WORKING_DAYS = 5;
const FREE_WEEKEND_SHARE = 0.45;

/** A row for each member, against the days of one week. At a desk its cards shrink until all fit. */
export function WeekBoard({
  firstDay,
  team,
  visits,
  zones,
  landing,
  actions,
  onFreeTime,
}: BoardProps): ReactElement {
  const roomy = useIsRoomy();
  const [room, setRoom] = useState(Infinity);
  const days = useMemo(
    () =>
      Array.from({ length: 7 }, (_, offset) => {
        const day = daysAfter(firstDay, offset);
        const span = spanOfDays(day, 1, workspaceZone());
        const booked = visits.filter((visit) => overlaps(visit, span));
        const isFreeWeekend = roomy && offset >= WORKING_DAYS && booked.length === 0;
        return {
          day,
          shortName: inWorkspaceZone(day).toLocaleString({ weekday: 'short', day: 'numeric' }),
          longName: formatLongDay(day),
          booked,
          flex: isFreeWeekend ? FREE_WEEKEND_SHARE : 1,
        };
      }),
    [firstDay, visits, roomy],
  );
  const rows = useMemo(
    () =>
      team.map((member) => {
        const cells = days.map(({ booked, ...day }) => ({
          ...day,
          own: booked.filter((visit) => crewOf(visit).includes(member.id)),
        }));
        return { ...member, cells, fullest: Math.max(...cells.map(({ own }) => own.length)) };
      }),
    [team, days],
  );
  const working = rows.filter(({ role, fullest }) => role === 'technician' || fullest > 0);
  const { cardHeight, freeHeight } = roomy
    ? densityFor(
        room,
        working.map(({ fullest }) => fullest),
      )
    : { cardHeight: undefined, freeHeight: sizes.target };

  const scrolled = useSharedValue(0);
  const inView = useAnimatedStyle(
    () => ({ transform: [{ translateX: scrolled.get() }] }),
    [scrolled],
  );
  const today = dayOf();
  const todayAt = days.some(({ day }) => day === today) ? daysBetween(firstDay, today) + 0.5 : 0;
  const [gutter, dayWidth] = roomy ? [NAME_WIDTH, LEAST_DAY_WIDTH] : [0, DAY_WIDTH];

  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height - 2)}
    >
      <BoardFrame
        zones={zones}
        leastWidth={days.reduce((width, { flex }) => width + flex * dayWidth, gutter)}
        grows={roomy}
        openAround={todayAt * dayWidth}
        onScrollAcross={(offset) => scrolled.set(offset)}
        head={
          <>
            <View style={{ width: gutter }} />
            {days.map(({ day, shortName, longName, flex }) => (
              <Tappable
                key={day}
                accessibilityHint={`Shows ${longName} by the hour`}
                onPress={() => router.setParams({ view: 'day', day })}
                style={[styles.day, { flex }, !roomy && styles.tall, day === today && styles.today]}
              >
                <Text variant="caption" align="center" color={day === today ? 'onDark' : 'ink'}>
                  {shortName}
                </Text>
              </Tappable>
            ))}
          </>
        }
      >
        {rows.map(({ id, name, cells }) => (
          <View key={id} style={[styles.row, roomy && styles.besideName]}>
            <Animated.View style={[styles.name, roomy && styles.gutter, inView]}>
              <Text variant="caption" color="forest" numberOfLines={2}>
                {name}
              </Text>
            </Animated.View>
            <Row gap="none" align="stretch" style={roomy && styles.fill}>
              {cells.map(({ day, longName, own, flex }) => (
                <View
                  key={day}
                  ref={(view) => zones.attachLane({ technicianId: id, day }, view)}
                  role="group"
                  aria-label={`${name}, ${longName}`}
                  collapsable={false}
                  style={[
                    styles.cell,
                    { flex },
                    landing?.technicianId === id && landing.day === day && styles.target,
                  ]}
                >
                  {own.map((visit) => (
                    <VisitBlock
                      key={visit.id}
                      {...{ visit, day, ...actions }}
                      memberId={id}
                      height={cardHeight}
                      narrow
                    />
                  ))}
                  {onFreeTime && (
                    <Tappable
                      aria-label={`New visit for ${name} on ${longName}`}
                      onPress={() => onFreeTime({ technicianId: id, day })}
                      style={{ flexGrow: 1, minHeight: freeHeight }}
                      hoverStyle={styles.hovered}
                    />
                  )}
                </View>
              ))}
            </Row>
          </View>
        ))}
      </BoardFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  day: { minWidth: 0, minHeight: HEAD_HEIGHT, justifyContent: 'center' },
  tall: { minHeight: sizes.target },
  today: { backgroundColor: colors.forest },
  row: { borderTopWidth: 1, borderColor: colors.border },
  besideName: { flexGrow: 1, flexDirection: 'row' },
  name: {
    zIndex: 1,
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    backgroundColor: colors.page,
  },
  gutter: { width: NAME_WIDTH },
  cell: {
    minWidth: 0,
    minHeight: LEAST_ROW_HEIGHT - 1,
    gap: CARD_GAP,
    padding: 1,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  hovered: { backgroundColor: colors.mint },
  target: { backgroundColor: colors.mint, boxShadow: `inset 0 0 0 2px ${colors.forest}` },
});
