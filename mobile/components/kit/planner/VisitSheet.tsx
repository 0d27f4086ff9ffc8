import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { VISIT_BADGES } from '@/components/kit/day/visitBadges';
import { CancelVisitSheet } from '@/components/kit/planning/CancelVisitSheet';
import { ClashBanner } from '@/components/kit/planning/ClashBanner';
import { useMemberNames } from '@/components/kit/planning/team';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Facts } from '@/components/ui/Facts';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { formatSlot } from '@/lib/format';

interface VisitSheetProps {
  visit: PlannerVisit;
  onClose: () => void;
}

export function VisitSheet({ visit, onClose }: VisitSheetProps): ReactElement {
  const [cancelling, setCancelling] = useState(false);
  const nameOf = useMemberNames();
  const finished = isFinished(visit);
  const leaveFor = (href: string) => (): void => {
    onClose();
    router.push(href);
  };
  if (cancelling) return <CancelVisitSheet visit={visit} onClose={onClose} />;
  return (
    <Sheet
      visible
      title={visit.title}
      subtitle={visit.place}
      onClose={onClose}
      footer={
        <>
          {!finished && (
            <WriteButton label="Move or reassign" onPress={leaveFor(`/visits/${visit.id}/edit`)} />
          )}
          <Row>
            <Button
              grow
              label="Open request"
              variant="soft"
              onPress={leaveFor(`/requests/${visit.requestId}`)}
            />
            <Button
              grow
              label="Open visit"
              variant="soft"
              onPress={leaveFor(`/visits/${visit.id}`)}
            />
          </Row>
          {!finished && (
            <WriteButton
              label="Cancel visit"
              variant="dangerSoft"
              onPress={() => setCancelling(true)}
            />
          )}
        </>
      }
    >
      <ClashBanner clashes={visit.clashes} />
      <Facts
        items={[
          {
            label: finished ? 'Worked' : 'When',
            value: formatSlot(visit.startAt, visit.endAt),
            full: true,
          },
          { label: finished ? 'Done by' : 'Technician', value: nameOf(visit.technicianId) },
          ...(visit.helperIds.length > 0
            ? [{ label: 'With', value: visit.helperIds.map(nameOf).join(', ') }]
            : []),
          { label: 'Status', value: <Badge {...VISIT_BADGES[visit.status]} /> },
        ]}
      />
    </Sheet>
  );
}
