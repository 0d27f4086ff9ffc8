import { useState, type ReactElement } from 'react';
import { generatedVisitForm } from '@emw/core/records/maintenance';
import { canCreate } from '@emw/core/records/permissions';
import { instantOn, slotFrom } from '@emw/core/utils/calendar';
import { intervalWordsOf } from '@emw/core/rules/recurrence';
import { USUAL_VISIT_MINUTES } from '@emw/core/rules/scheduling';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormMultiSelect } from '@/components/kit/form/FormMultiSelect';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { ClashBanner } from '@/components/kit/planning/ClashBanner';
import {
  nextFullHour,
  saveLabelOf,
  StartField,
  TechnicianField,
  useFormClashes,
} from '@/components/kit/planning/PlanFields';
import { factsOf, recordLink } from '@/components/kit/records/RecordDetails';
import { RecordDetailScreen } from '@/components/kit/records/RecordDetailScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { EditButton, WriteButton } from '@/components/kit/records/WriteButtons';
import { templatePathOf, type Template } from '@/components/kit/templates/template';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { CalendarClockIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { useRemote, useRemoteList } from '@/lib/api/queries';
import { useRecord } from '@/lib/api/records';
import { dayOf, formatDate, workspaceZone } from '@/lib/format';
import { useRole } from '@/stores/session';
import { dueBadgeOf, type Plan } from './planListing';

const MORNING = 9 * 60;

function GenerateSheet({ plan, onClose }: { plan: Plan; onClose: () => void }): ReactElement {
  const start =
    plan.nextDue > dayOf() ? instantOn(plan.nextDue, MORNING, workspaceZone()) : nextFullHour();
  const form = useSchemaForm({
    schema: generatedVisitForm,
    initial: slotFrom(start, USUAL_VISIT_MINUTES),
    async submit(values) {
      await postJson(`/maintenance-plans/${plan.id}/visits`, values);
      toast.success('Visit planned');
      onClose();
    },
  });
  const clashes = useFormClashes(form, useRecord('equipment', plan.equipmentId).data?.siteId ?? '');
  const companions = useRemoteList<Plan>(`/maintenance-plans/${plan.id}/companions`).data ?? [];
  return (
    <FormSheet
      form={form}
      title="Generate visit"
      subtitle={plan.nextAction}
      submitLabel={saveLabelOf(clashes)}
      onClose={onClose}
    >
      <TechnicianField form={form} />
      <StartField form={form} />
      <FormDateTime form={form} name="endAt" />
      <ClashBanner clashes={clashes} />
      {companions.length > 0 && (
        <FormMultiSelect
          form={form}
          name="otherPlanIds"
          options={companions.map(({ id, labels, nextAction, nextDue }) => ({
            value: id,
            label: labels.equipmentId ?? '',
            detail: `${nextAction}, due ${formatDate(nextDue)}`,
          }))}
        />
      )}
    </FormSheet>
  );
}

export function PlanDetail({ record: plan, remote }: RecordProps<'maintenancePlan'>): ReactElement {
  const [generating, setGenerating] = useState(false);
  const generates = canCreate(useRole(), 'maintenancePlan') && plan.active;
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
        { label: 'Site', value: plan.labels.siteId },
        { label: 'Interval', value: intervalWordsOf(plan) },
      ]}
    >
      <Section title="Next visit">
        <EmptyState
          icon={CalendarClockIcon}
          title={plan.requestId ? 'Generated for this due date' : 'No visit yet'}
          message="Completing the visit moves the plan on to its next date."
          action={
            plan.requestId ? (
              <Button label="Open request" href={`/requests/${plan.requestId}`} />
            ) : (
              generates && (
                <WriteButton label="Generate visit" onPress={() => setGenerating(true)} />
              )
            )
          }
        />
      </Section>
      {generating && <GenerateSheet plan={plan} onClose={() => setGenerating(false)} />}
    </RecordDetailScreen>
  );
}
