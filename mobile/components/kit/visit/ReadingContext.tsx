import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { DECIMAL } from '@emw/core/records/fields';
import type { TemplateItem } from '@emw/core/records/templates';
import { answerText } from '@emw/core/report/wording';
import { outsideRange, readingText } from '@emw/core/rules/readings';
import { earlierReadingsOf } from '@emw/core/sync/device/visits';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TriangleAlertIcon } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { formatDate } from '@/lib/format';
import { device, useDevice } from '@/stores/device';
import { DEVICE_MARKS } from './numberMarks';
import { useVisitForm } from './visitForm';

const TREND = { width: 72, height: 32, edge: 4, readings: 6 };

const shown = (item: TemplateItem, value: string): string =>
  answerText({ kind: item.kind, unit: item.unit ?? null }, readingText(value, DEVICE_MARKS));

function rangeText(item: TemplateItem): string | null {
  const { min, max } = item;
  if (min && max) return `${readingText(min, DEVICE_MARKS)} to ${shown(item, max)}`;
  if (min) return `at least ${shown(item, min)}`;
  return max ? `at most ${shown(item, max)}` : null;
}

interface RangeLineProps {
  item: TemplateItem;
  entryId: string;
  /** The text in the field is not its value. */
  refused: boolean;
}

/** One line either way, so that nothing moves under the thumb when the warning appears. */
export const RangeLine = memo(function RangeLine({ item, entryId, refused }: RangeLineProps) {
  const side = useDevice(({ view }) => {
    const value = view.get('entry', entryId)?.values.value;
    return value && !refused ? outsideRange(item, value) : null;
  });
  const range = rangeText(item);
  if (!range) return null;
  return (
    <Row gap="xs" aria-live="polite">
      {side && <TriangleAlertIcon color={colors.warning} size={16} strokeWidth={2.5} />}
      <Text variant={side ? 'label' : 'small'} color={side ? 'warning' : 'muted'}>
        {side ? `${side === 'above' ? 'Above' : 'Below'} normal: ${range}` : `Normal: ${range}`}
      </Text>
    </Row>
  );
});

function Trend({ item, values }: { item: TemplateItem; values: string[] }): ReactElement {
  const { width, height, edge } = TREND;
  const numbers = values.map(Number);
  const [low, high] = [Math.min(...numbers), Math.max(...numbers)];
  const points = numbers.map((number, index) => ({
    x: edge + (index * (width - 2 * edge)) / (numbers.length - 1),
    y: edge + (high === low ? 0.5 : (high - number) / (high - low)) * (height - 2 * edge),
  }));
  const label = `Trend, oldest first: ${values.map((value) => shown(item, value)).join('; ')}`;
  return (
    <View role="img" accessible aria-label={label}>
      <Svg width={width} height={height}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.leaf}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={points.at(-1)?.x} cy={points.at(-1)?.y} r={3.5} fill={colors.forest} />
      </Svg>
    </View>
  );
}

export const EarlierReadings = memo(function EarlierReadings({
  item,
  unitId,
}: {
  item: TemplateItem;
  unitId: string;
}) {
  const { downloaded } = useVisitForm();
  const past = useDevice(({ view }) => view.where('pastReadings', 'unitId', unitId));
  const earlier =
    past.length > 0 ? earlierReadingsOf(device().view, downloaded.id, unitId, item) : [];
  const [previous] = earlier;
  if (!previous) return null;
  const trend = earlier.map(({ value }) => value).filter((value) => DECIMAL.test(value));
  return (
    <Row>
      <Stack grow>
        <Text variant="small" color="muted">
          Previous <Text variant="label">{shown(item, previous.value)}</Text> on{' '}
          {formatDate(previous.performedAt)}
        </Text>
      </Stack>
      {trend.length > 1 && <Trend item={item} values={trend.slice(0, TREND.readings).reverse()} />}
    </Row>
  );
});
