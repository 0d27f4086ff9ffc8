import { Fragment, memo, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { DragCard } from './DragCard';
import type { DragControls } from './useDrag';
import { useWaitingWork, waitingWordsOf, type Waiting, type WaitingList } from './waitingWork';

interface UnplannedWorkProps {
  /** A column beside the board, and otherwise a strip above it. */
  beside: boolean;
  drag: DragControls | null;
  onOpen: (item: Waiting) => void;
}

function WaitingCard({
  item,
  beside,
  drag,
  onOpen,
}: UnplannedWorkProps & { item: Waiting }): ReactElement {
  const { id, title, place, urgency, tone } = waitingWordsOf(item);
  const lines = beside ? 2 : 1;
  return (
    <DragCard
      id={id}
      item={item}
      drag={drag}
      label={[title, place, urgency].filter(Boolean).join(', ')}
      tone={tone}
      onPress={() => onOpen(item)}
      style={[styles.card, !beside && styles.inStrip]}
    >
      <Text variant="label" numberOfLines={lines} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" tone="neutral" numberOfLines={lines}>
        {place}
      </Text>
      {urgency ? (
        <Text variant="caption" tone="warning" numberOfLines={beside ? 3 : 1} style={styles.last}>
          {urgency}
        </Text>
      ) : null}
    </DragCard>
  );
}

function Cards({ list, items, ...props }: UnplannedWorkProps & WaitingList): ReactElement {
  return (
    <>
      {items.map((item) => (
        <WaitingCard key={waitingWordsOf(item).id} item={item} {...props} />
      ))}
      {list.problem && !list.data && (
        <Button label="Not loaded. Try again" variant="secondary" onPress={list.retry} />
      )}
      <LoadMore list={list} />
    </>
  );
}

/** An equal share of the column, of which a short list leaves the rest to the other. */
function Share({ children }: { children: ReactNode }): ReactElement {
  const [maxHeight, setMaxHeight] = useState<number>();
  return (
    <ScrollView
      style={{ flex: 1, maxHeight }}
      contentContainerStyle={styles.cards}
      onContentSizeChange={(_width, height) => setMaxHeight(height + 1)}
    >
      {children}
    </ScrollView>
  );
}

export const UnplannedWork = memo(function UnplannedWork(props: UnplannedWorkProps): ReactElement {
  const lists = useWaitingWork();
  const isEmpty = lists.every(({ list }) => list.data?.length === 0);
  const shown = lists.filter(({ list, items }) => items.length > 0 || list.problem);
  return (
    <Stack gap="xs" role="group" aria-label="Unplanned work" style={props.beside && styles.column}>
      <Text variant="label" level={2} style={styles.heading}>
        {isEmpty ? 'No unplanned work' : 'Unplanned work'}
      </Text>
      {props.beside && shown.length > 0 && (
        <Text variant="caption" color="muted" style={styles.heading}>
          Drag it to a day, or press it.
        </Text>
      )}
      {props.beside ? (
        shown.map((waiting) => (
          <Fragment key={waiting.title}>
            <Text variant="caption" level={3} style={styles.heading}>
              {waiting.title}
            </Text>
            <Share>
              <Cards {...waiting} {...props} />
            </Share>
          </Fragment>
        ))
      ) : (
        <ScrollView horizontal contentContainerStyle={styles.cards}>
          {shown.map((waiting) => (
            <Cards key={waiting.title} {...waiting} {...props} />
          ))}
        </ScrollView>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  column: { width: 208, flex: 1 },
  heading: { flexShrink: 0 },
  cards: { gap: space.sm },
  card: { minHeight: 48 },
  inStrip: { width: 200 },
  title: { paddingTop: 3, paddingRight: 12 },
  last: { paddingBottom: 3 },
});
