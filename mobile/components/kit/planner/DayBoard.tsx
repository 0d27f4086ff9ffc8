import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { crewOf } from '@emw/core/rules/crew';
import { instantOn } from '@emw/core/utils/calendar';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { formatTime, workspaceZone } from '@/lib/format';
import { BoardFrame, type BoardProps } from './BoardFrame';
import { blocksOf, extentOf, HOUR_HEIGHT } from './timeline';
import { VisitBlock } from './VisitBlock';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const OPENING_HOUR = 7.5;
const GUTTER = 64;
const COLUMN_WIDTH = 150;
const BLOCK_MARGIN = 1;

// Any day without a change of the clocks names the hours.
const hourNameOf = (hour: number, zone: string): string =>
  formatTime(instantOn('2001-01-15', hour * 60, zone));

/** A column for each member, against the hours of one day. */
export function DayBoard({
  firstDay: day,
  team,
  visits,
  zones,
  landing,
  actions,
  onFreeTime,
}: BoardProps): ReactElement {
  const zone = workspaceZone();
  const hourNames = useMemo(() => HOURS.map((hour) => hourNameOf(hour, zone)), [zone]);
  const lanes = useMemo(
    () =>
      team.map(({ id, name }) => {
        const own = blocksOf(
          visits.filter((visit) => crewOf(visit).includes(id)),
          day,
          zone,
        );
        const blocks = own.map(({ visit, top, height, column, columns }) => {
          const across = {
            left: `${(100 * column) / columns}%`,
            width: `${100 / columns}%`,
          } as const;
          const style: ViewStyle = { ...styles.block, ...across, top, height };
          return { visit, style, height: height - 2 * BLOCK_MARGIN, memberId: id, day };
        });
        return { id, name, blocks, flex: Math.max(1, ...own.map(({ columns }) => columns)) };
      }),
    [team, visits, day, zone],
  );
  const earliest = Math.min(
    OPENING_HOUR * HOUR_HEIGHT,
    ...visits.map((visit) => extentOf(visit, day, zone).top),
  );

  return (
    <BoardFrame
      zones={zones}
      leastWidth={lanes.reduce((width, { flex }) => width + flex * COLUMN_WIDTH, GUTTER)}
      openAt={earliest}
      head={
        <>
          <View style={styles.gutter} />
          {lanes.map(({ id, name, flex }) => (
            <View key={id} style={[styles.lane, { flex }]}>
              <Text variant="label" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
            </View>
          ))}
        </>
      }
    >
      {hourNames.map((name) => (
        <View key={name} aria-hidden style={styles.hour}>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1}>
            {name}
          </Text>
        </View>
      ))}
      <Row gap="none" align="stretch" style={styles.lanes}>
        {lanes.map(({ id, name, blocks, flex }) => (
          <View
            key={id}
            ref={(view) => zones.attachLane({ technicianId: id, day }, view)}
            role="group"
            aria-label={name}
            collapsable={false}
            style={[styles.lane, { flex }]}
          >
            {onFreeTime && (
              <Pressable
                role="button"
                aria-label={`New visit for ${name}`}
                style={StyleSheet.absoluteFill}
                onPress={({ nativeEvent: { pageX, pageY } }) =>
                  onFreeTime({ technicianId: id, day }, { x: pageX, y: pageY })
                }
              />
            )}
            {blocks.map((block) => (
              <VisitBlock key={block.visit.id} {...block} {...actions} />
            ))}
            {landing?.technicianId === id && (
              <View style={[styles.landing, extentOf(landing, day, zone)]} />
            )}
          </View>
        ))}
      </Row>
    </BoardFrame>
  );
}

const styles = StyleSheet.create({
  gutter: { width: GUTTER },
  name: { padding: space.sm },
  hour: {
    height: HOUR_HEIGHT,
    paddingLeft: space.xs,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  lanes: { position: 'absolute', top: 0, bottom: 0, left: GUTTER, right: 0 },
  lane: { minWidth: 0, borderLeftWidth: 1, borderColor: colors.divider },
  block: { position: 'absolute', padding: BLOCK_MARGIN },
  landing: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.forest,
    pointerEvents: 'none',
  },
});
