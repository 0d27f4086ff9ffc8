import { useState, type ReactElement } from 'react';
import { uniqBy } from 'es-toolkit';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import { joined } from '@emw/core/utils/text';
import { clashReasonsOf } from '@/components/kit/planning/clashes';
import { useMemberNames } from '@/components/kit/planning/team';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CalendarClockIcon, TriangleAlertIcon } from '@/constants/icons';
import { useRemoteList, type RemoteList } from '@/lib/api/queries';
import { formatCount, formatSlot } from '@/lib/format';
import { VisitSheet } from './VisitSheet';

const useStuckVisits = (): RemoteList<PlannerVisit> => useRemoteList('/planner/stuck');

interface TroubleRowsProps {
  visits: PlannerVisit[];
  onOpen: (visit: PlannerVisit) => void;
}

function TroubleRows({ visits, onOpen }: TroubleRowsProps): ReactElement {
  const nameOf = useMemberNames();
  return (
    <ListGroup>
      {visits.map((visit) => (
        <ListRow
          key={visit.id}
          title={joined([visit.title, visit.place])}
          subtitle={joined([formatSlot(visit.startAt, visit.endAt), nameOf(visit.technicianId)])}
          onPress={() => onOpen(visit)}
        >
          <Text variant="small" tone="danger">
            {clashReasonsOf(visit.clashes)}
          </Text>
        </ListRow>
      ))}
    </ListGroup>
  );
}

/** The visits on any day that cannot go ahead as planned. */
export function VisitsToReplan(): ReactElement {
  const stuck = useStuckVisits();
  const [opened, setOpened] = useState<PlannerVisit | null>(null);
  return (
    <RemoteView remote={stuck}>
      {(visits) => (
        <>
          {visits.length > 0 ? (
            <TroubleRows visits={visits} onOpen={setOpened} />
          ) : (
            <EmptyState
              icon={CalendarClockIcon}
              title="No visits to replan"
              message="A visit appears here when one of its people leaves the team, or when its site or a unit is retired, moved or removed."
            />
          )}
          <LoadMore list={stuck} />
          {opened && <VisitSheet visit={opened} onClose={() => setOpened(null)} />}
        </>
      )}
    </RemoteView>
  );
}

/** Leads to the whole reason of each conflict on the board, and to the visits to replan on any day. */
export function ConflictsButton({ visits }: { visits: PlannerVisit[] }): ReactElement | null {
  const stuck = useStuckVisits();
  const [shown, setShown] = useState<'list' | PlannerVisit | null>(null);
  const clashing = visits.filter(({ clashes }) => clashes.length > 0);
  const troubled = uniqBy([...clashing, ...(stuck.data ?? [])], ({ id }) => id);
  const close = (): void => setShown(null);
  return (
    <>
      {troubled.length > 0 && (
        <Button
          label={formatCount(troubled.length, 'conflict')}
          icon={TriangleAlertIcon}
          variant="dangerSoft"
          onPress={() => setShown('list')}
        />
      )}
      {shown === 'list' && (
        <Sheet visible title="Scheduling conflicts" onClose={close}>
          <TroubleRows visits={troubled} onOpen={setShown} />
          <LoadMore list={stuck} />
        </Sheet>
      )}
      {shown && shown !== 'list' && <VisitSheet visit={shown} onClose={close} />}
    </>
  );
}
