import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { joined } from '@emw/core/utils/text';
import type { Opening } from '@/components/kit/planning/freeSlot';
import { useMemberNames } from '@/components/kit/planning/team';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { PlusIcon } from '@/constants/icons';
import { formatSlot } from '@/lib/format';
import { useWaitingWork, waitingWordsOf, type Waiting } from './waitingWork';

interface FreeTimeSheetProps {
  opening: Required<Opening>;
  onChoose: (item: Waiting) => void;
  onClose: () => void;
}

/** Fills free time with something that waits for a visit, or with a new job. */
export function FreeTimeSheet({ opening, onChoose, onClose }: FreeTimeSheetProps): ReactElement {
  const { technicianId, startAt, endAt } = opening;
  const nameOf = useMemberNames();
  const lists = useWaitingWork().filter(({ items }) => items.length > 0);
  function openForm(): void {
    onClose();
    router.push(`/requests/new?${new URLSearchParams({ technicianId, startAt, endAt })}`);
  }
  return (
    <Sheet
      visible
      title="New visit"
      subtitle={joined([nameOf(technicianId), formatSlot(startAt, endAt)])}
      onClose={onClose}
      footer={<Button label="New request" icon={PlusIcon} variant="soft" onPress={openForm} />}
    >
      {lists.length === 0 && <Text color="muted">Nothing is waiting for a visit.</Text>}
      {lists.map(({ title, list, items }) => (
        <Section key={title} title={title}>
          <ListGroup>
            {items.map((item) => {
              const { id, title, place, urgency } = waitingWordsOf(item);
              const subtitle = joined([place, urgency]);
              return <ListRow key={id} {...{ title, subtitle }} onPress={() => onChoose(item)} />;
            })}
          </ListGroup>
          <LoadMore list={list} />
        </Section>
      ))}
    </Sheet>
  );
}
