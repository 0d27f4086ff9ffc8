import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysAfter, overlaps, spanOfDays } from '@emw/core/utils/calendar';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, sizes, space } from '@/constants/theme';
import { dayOf, formatLongDay, inWorkspaceZone, workspaceZone } from '@/lib/format';
import { BoardFrame, type BoardProps } from './BoardFrame';
import { VisitBlock } from './VisitBlock';

const DAY_WIDTH = 108;

/** A row for each member, against the days of one week. */
export function WeekBoard({
  firstDay,
  team,
  visits,
  zones,
  landing,
  actions,
}: BoardProps): ReactElement {
  const days = useMemo(
    () =>
      Array.from({ length: 7 }, (_, offset) => {
        const day = daysAfter(firstDay, offset);
        const span = spanOfDays(day, 1, workspaceZone());
        return {
          day,
          shortName: inWorkspaceZone(day).toLocaleString({ weekday: 'short', day: 'numeric' }),
          longName: formatLongDay(day),
          booked: visits.filter((visit) => overlaps(visit, span)),
        };
      }),
    [firstDay, visits],
  );
  const today = dayOf();

  return (
    <BoardFrame
      zones={zones}
      leastWidth={days.length * DAY_WIDTH}
      head={days.map(({ day, shortName }) => (
        <View key={day} style={[styles.day, day === today && styles.today]}>
          <Text variant="label" align="center" color={day === today ? 'onDark' : 'ink'}>
            {shortName}
          </Text>
        </View>
      ))}
    >
      {team.map(({ id, name }) => (
        <View key={id}>
          <Text variant="label" color="forest" style={styles.name}>
            {name}
          </Text>
          <Row gap="none" align="stretch">
            {days.map(({ day, longName, booked }) => (
              <View
                key={day}
                ref={(view) => zones.attachLane({ technicianId: id, day }, view)}
                role="group"
                aria-label={`${name}, ${longName}`}
                collapsable={false}
                style={[
                  styles.cell,
                  landing?.technicianId === id && landing.day === day && styles.target,
                ]}
              >
                {booked
                  .filter(({ technicianId }) => technicianId === id)
                  .map((visit) => (
                    <VisitBlock key={visit.id} visit={visit} narrow {...actions} />
                  ))}
              </View>
            ))}
          </Row>
        </View>
      ))}
    </BoardFrame>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, paddingVertical: space.sm },
  today: { backgroundColor: colors.forest },
  name: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input + space.md,
    gap: 2,
    padding: 2,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  target: { backgroundColor: colors.mint, boxShadow: `inset 0 0 0 2px ${colors.forest}` },
});
