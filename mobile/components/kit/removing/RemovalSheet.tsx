import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { OpenWork, OpenWorkItem } from '@emw/core/records/removal';
import { joined } from '@emw/core/utils/text';
import { useChange } from '@/components/kit/records/useChange';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import {
  CalendarClockIcon,
  ClipboardListIcon,
  RepeatIcon,
  TriangleAlertIcon,
} from '@/constants/icons';
import { useRemote, type Params } from '@/lib/api/queries';
import { pathOf } from '@/lib/api/records';
import { formatCount, formatDateTime } from '@/lib/format';
import type { RemovableKind } from './removable';

const KINDS = {
  visit: { icon: CalendarClockIcon, label: 'Visit' },
  request: { icon: ClipboardListIcon, label: 'Request' },
  maintenancePlan: { icon: RepeatIcon, label: 'Plan' },
  equipment: { icon: TriangleAlertIcon, label: 'Open follow-up' },
  site: { icon: TriangleAlertIcon, label: 'Open follow-up' },
};

const WITH_A_PLACE =
  'Its requests and follow-ups leave the queue. Its visits stay in the planner and in My day until you cancel them.';
const WHAT_BECOMES_OF_WORK: Record<RemovableKind, string> = {
  customer: WITH_A_PLACE,
  site: WITH_A_PLACE,
  equipment:
    'Requests and visits stay, and the planner marks the visits for you to change. Follow-ups leave the queue.',
  maintenancePlan: 'This request stays until you cancel it.',
  template: 'These plans go on with this template until you give them another.',
  part: '',
};

function leavingText({ sites, units, plans }: OpenWork['leaving']): string {
  const counts = { site: sites, unit: units, plan: plans };
  const parts = Object.entries(counts).map(
    ([noun, count]) => count > 0 && formatCount(count, noun),
  );
  return joined(parts, ', ');
}

const lineOf = ({ type, detail, at }: OpenWorkItem): string =>
  joined([KINDS[type].label, detail, at && formatDateTime(at)]);

interface ConsequencesProps {
  type: RemovableKind;
  work: OpenWork;
  onOpen: (item: OpenWorkItem) => void;
}

function Consequences({ type, work, onOpen }: ConsequencesProps): ReactElement {
  const { items, total } = work;
  const leaving = leavingText(work.leaving);
  return (
    <>
      {total > 0 && (
        <>
          <Banner tone="warning" title="There is open work" message={WHAT_BECOMES_OF_WORK[type]} />
          <ListGroup>
            {items.map((item) => (
              <ListRow
                key={item.id}
                icon={KINDS[item.type].icon}
                title={item.title}
                subtitle={lineOf(item)}
                onPress={() => onOpen(item)}
              />
            ))}
            {total > items.length && (
              <ListRow title={`And ${formatCount(total - items.length, 'other')}`} />
            )}
          </ListGroup>
        </>
      )}
      {leaving ? <Text>Also leaving the lists: {leaving}.</Text> : null}
    </>
  );
}

interface RemovalSheetProps {
  type: RemovableKind;
  /** What is removed, in words. */
  name: string;
  /** Where its open work is read, unless it can have none. */
  openWork: { path: string; params?: Params } | null;
  remove: () => Promise<void>;
  onClose: () => void;
}

/** Names what a removal touches, and then asks. */
export function RemovalSheet({
  type,
  name,
  openWork,
  remove,
  onClose,
}: RemovalSheetProps): ReactElement {
  const work = useRemote<OpenWork>(openWork?.path ?? null, openWork?.params);
  const { busy, blockedReason, run } = useChange();
  function open(item: OpenWorkItem): void {
    onClose();
    router.push(pathOf(item.type, item.id));
  }
  return (
    <Sheet
      visible
      title={`Remove ${name}?`}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Remove"
            size="large"
            variant="danger"
            busy={busy || work.fetching}
            disabled={!!openWork && !work.data}
            disabledReason={blockedReason}
            onPress={() => void run(() => remove().finally(onClose))}
          />
          <Button label="Cancel" variant="ghost" onPress={onClose} />
        </>
      }
    >
      {openWork && (
        <RemoteView remote={work}>
          {(found) => <Consequences type={type} work={found} onOpen={open} />}
        </RemoteView>
      )}
      <Text color="muted">
        Nothing is erased. Whatever you remove can be put back from Removed, in the menu.
      </Text>
    </Sheet>
  );
}
