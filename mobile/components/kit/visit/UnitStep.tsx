import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { useIsPastFirstDraw } from '@/components/ui/useIsPastFirstDraw';
import { device } from '@/stores/device';
import { Instructions } from './Instructions';
import { ItemCard } from './ItemCard';
import type { Focusable } from './ReadingAnswer';
import { RowHeights } from './rowHeights';
import { rememberPlace } from './steps';
import { UnitChoices } from './UnitChoices';
import { UnitFacts } from './UnitFacts';
import { itemRowsOf } from './unitRows';
import { useVisitForm } from './visitForm';
import { VisitNotices } from './VisitNotices';

const ESTIMATES = { facts: 166, check: 146, reading: 240, text: 200, end: 800 };
const TAKEN_OFF = 'Taken off this unit. These answers are kept, and are part of the report.';
const DRAWN_FIRST = 4;
const SETTLING_MS = 700;
const PLACE_DELAY_MS = 200;

interface UnitStepProps {
  unit: VisitUnit;
  /** The number of the item to open at. */
  startAt: number;
  columnStyle: StyleProp<ViewStyle>;
  /** What follows the last item. */
  children: ReactNode;
}

/** One unit's items. Row 0 holds its facts and row n its item n; only the rows near are drawn. */
export function UnitStep({ unit, startAt, columnStyle, children }: UnitStepProps): ReactElement {
  const { downloaded } = useVisitForm();
  const itemRows = useMemo(
    () => itemRowsOf(device().view, downloaded.id, unit),
    [downloaded.id, unit],
  );
  const rows = useMemo(() => ['facts', ...itemRows.map(({ item }) => item.id), 'end'], [itemRows]);
  const first = Math.min(startAt, rows.length - 1);
  const list = useRef<FlatList<string>>(null);
  const [inputs] = useState(() => new Map<number, Focusable | null>());
  // Rows come and go with the unit's checklists, and one that stays is not measured again.
  const [measured] = useState(() => new Map<string, number>());
  const heights = useMemo(() => {
    const kinds = ['facts', ...itemRows.map(({ item }) => item.kind), 'end'] as const;
    return new RowHeights(kinds.map((kind, row) => measured.get(rows[row]!) ?? ESTIMATES[kind]));
  }, [itemRows, rows, measured]);
  const isOpen = useIsPastFirstDraw();
  const settling = useRef(first > 0);
  const placeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    const settled = setTimeout(() => (settling.current = false), SETTLING_MS);
    return () => [settled, placeTimer.current].forEach(clearTimeout);
  }, []);

  // Never animated: in a browser, the next keystroke would stop the scroll half way.
  const showRow = useCallback(
    (row: number) =>
      list.current?.scrollToOffset({ offset: heights.layoutOf(row).offset, animated: false }),
    [heights],
  );

  const moveOn = useCallback(
    (from: number) => {
      settling.current = false;
      const input = inputs.get(from + 1);
      if (input) input.focus();
      else Keyboard.dismiss();
      showRow(from + 1);
    },
    [inputs, showRow],
  );

  function measure(row: number, height: number): void {
    heights.measure(row, height);
    measured.set(rows[row]!, heights.layoutOf(row).length);
    // The rows above the opening one turn out taller or shorter than their estimates.
    if (settling.current && row <= first) showRow(first);
  }

  function keepPlace(offset: number): void {
    clearTimeout(placeTimer.current);
    const place = { step: unit.id, item: heights.rowAt(offset) };
    placeTimer.current = setTimeout(() => rememberPlace(downloaded.id, place), PLACE_DELAY_MS);
  }

  function contentOf(row: number): ReactNode {
    const { item, opens } = itemRows[row - 1] ?? {};
    if (item) {
      return (
        <Stack gap="sm">
          {opens && <Section title={opens.name} hint={opens.takenOff ? TAKEN_OFF : undefined} />}
          <ItemCard {...{ item, unit, inputs }} number={row} onNext={moveOn} />
        </Stack>
      );
    }
    if (row > 0) return <Stack>{children}</Stack>;
    return (
      <Stack gap="sm">
        <VisitNotices />
        <Instructions />
        <UnitFacts unit={unit} />
        <UnitChoices unit={unit} />
      </Stack>
    );
  }

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={(row) => row}
      renderItem={({ index }) =>
        !isOpen && index >= first + DRAWN_FIRST ? (
          <View style={{ height: heights.layoutOf(index).length }} />
        ) : (
          <View
            key="drawn"
            style={styles.row}
            onLayout={({ nativeEvent }) => measure(index, nativeEvent.layout.height)}
          >
            {contentOf(index)}
          </View>
        )
      }
      getItemLayout={(_, index) => heights.layoutOf(index)}
      initialScrollIndex={first}
      // A usual form is whole at once; later rows wait for idle time, which a busy browser withholds.
      initialNumToRender={12}
      maxToRenderPerBatch={4}
      windowSize={5}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => keepPlace(nativeEvent.contentOffset.y)}
      onTouchStart={() => (settling.current = false)}
      contentContainerStyle={columnStyle}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
