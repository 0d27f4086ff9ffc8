import type { ReactElement } from 'react';
import { intervalWordsOf } from '@emw/core/rules/recurrence';
import { factsOf, recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { EditButton } from '@/components/kit/records/WriteButtons';
import { placeOf } from '@/components/kit/requests/requestListing';
import { templatePathOf, type Template } from '@/components/kit/templates/template';
import { useRemote } from '@/lib/api/queries';
import { NextVisit } from './NextVisit';
import { dueBadgeOf } from './planListing';

export function PlanDetail({ record: plan, remote }: RecordProps<'maintenancePlan'>): ReactElement {
  const templatePath = templatePathOf(plan.templateId);
  const template = useRemote<Template>(templatePath).data;
  return (
    <RecordDetailScreen
      title={plan.nextAction}
      subtitle="Maintenance plan"
      back="/maintenance-plans"
      actions={<EditButton type="maintenancePlan" record={plan} />}
      remote={remote}
      facts={[
        ...factsOf('maintenancePlan', plan, {
          nextDue: dueBadgeOf(plan),
          equipmentId: recordLink(plan.labels.equipmentId, `/equipment/${plan.equipmentId}`),
          templateId: recordLink(template?.name, templatePath),
          nextAction: null,
          intervalDays: null,
          intervalMonths: null,
        }),
        { label: 'Customer and site', value: placeOf(plan) },
        { label: 'Interval', value: intervalWordsOf(plan) },
      ]}
    >
      <NextVisit plan={plan} />
    </RecordDetailScreen>
  );
}
