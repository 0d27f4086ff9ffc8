import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { maintenancePlan, plansForUnitsForm } from '@emw/core/records/maintenance';
import { canCreate } from '@emw/core/records/permissions';
import { request } from '@emw/core/records/work';
import { FormUnits } from '@/components/kit/equipment/FormUnits';
import { FormToggle } from '@/components/kit/form/FormChoice';
import { FormDate } from '@/components/kit/form/FormDate';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm, type SchemaForm } from '@/components/kit/form/useSchemaForm';
import { OfficeOnlyScreen, RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { FormSitePicker } from '@/components/kit/sites/FormSitePicker';
import type { Template } from '@/components/kit/templates/template';
import { goBack } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';
import { useRemoteList } from '@/lib/api/queries';
import { formatCount } from '@/lib/format';
import { useRole } from '@/stores/session';
import { IntervalField } from './IntervalField';
import type { Plan } from './planListing';

const newPlans = plansForUnitsForm
  .extend({ siteId: request.fields.siteId })
  .superRefine((values, context) => {
    const problems = maintenancePlan.check?.({ ...values, equipmentId: '' }) || {};
    for (const [field, message] of Object.entries(problems)) {
      context.addIssue({ code: 'custom', path: [field], message });
    }
  });

function RhythmFields({ form }: { form: SchemaForm }): ReactElement {
  return (
    <>
      <FormText
        form={form}
        name="nextAction"
        hint="Such as Yearly service. It titles each request."
      />
      <IntervalField form={form} />
      <FormDate form={form} name="nextDue" />
      <RemoteView remote={useRemoteList<Template>('/templates')} quiet>
        {(all) => (
          <FormPicker
            form={form}
            name="templateId"
            options={all.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </RemoteView>
    </>
  );
}

export function NewPlanForm(): ReactElement {
  const { siteId, unitId } = useLocalSearchParams<{ siteId?: string; unitId?: string }>();
  const back = unitId ? `/equipment/${unitId}` : '/maintenance-plans';
  const form = useSchemaForm({
    schema: newPlans,
    initial: { siteId, equipmentIds: unitId ? [unitId] : [] },
    draft: { formType: 'maintenancePlan', recordId: `new:${unitId ?? ''}` },
    async submit(values) {
      await postJson('/maintenance-plans/for-units', values);
      toast.success(`Plan saved for ${formatCount(values.equipmentIds.length, 'unit')}`);
      goBack(back);
    },
  });
  const chosenSite: string | undefined = useWatch({ control: form.fields.control, name: 'siteId' });
  if (!canCreate(useRole(), 'maintenancePlan'))
    return <OfficeOnlyScreen title="Plan maintenance" back={back} />;
  return (
    <FormScreen form={form} title="Plan maintenance" back={back} submitLabel="Save plan">
      <FormSitePicker
        form={form}
        name="siteId"
        onChanged={() => form.fields.setValue('equipmentIds', [])}
      />
      {chosenSite ? (
        <FormUnits
          form={form}
          name="equipmentIds"
          siteId={chosenSite}
          hint="Each unit gets its own copy of the plan."
        />
      ) : null}
      <RhythmFields form={form} />
    </FormScreen>
  );
}

export function EditPlanForm({ plan }: { plan: Plan }): ReactElement {
  const editor = useRecordForm('maintenancePlan', { record: plan });
  return (
    <RecordFormScreen
      editor={editor}
      title="Edit plan"
      subtitle={plan.labels.equipmentId}
      back={`/maintenance-plans/${plan.id}`}
      submitLabel="Save plan"
    >
      <RhythmFields form={editor.form} />
      <FormToggle form={editor.form} name="active" hint="A stopped plan is never due." />
    </RecordFormScreen>
  );
}
