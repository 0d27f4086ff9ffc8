import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { addProblems } from '@emw/core/records/define';
import { maintenancePlan, plansForUnitsForm } from '@emw/core/records/maintenance';
import { canCreate } from '@emw/core/records/permissions';
import { request } from '@emw/core/records/work';
import { FormUnits } from '@/components/kit/equipment/FormUnits';
import { FormFields } from '@/components/kit/form/FormFields';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { useSchemaForm, type SchemaForm } from '@/components/kit/form/useSchemaForm';
import { OfficeOnlyScreen, RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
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
import { offerToUpdateVisit } from './offers';

const newPlans = plansForUnitsForm
  .extend({ siteId: request.fields.siteId })
  .superRefine((values, context) => {
    addProblems(context, maintenancePlan.check?.({ ...values, equipmentId: '', removed: false }));
  });

function TemplateChoice({ form }: { form: SchemaForm }): ReactElement {
  return (
    <RemoteView remote={useRemoteList<Template>('/templates')} quiet>
      {(all) => (
        <FormPicker
          form={form}
          name="templateId"
          options={all.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </RemoteView>
  );
}

export const planInputs = (form: SchemaForm): Record<string, ReactNode> => ({
  intervalDays: <IntervalField form={form} />,
  intervalMonths: null,
  templateId: <TemplateChoice form={form} />,
});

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
      <FormFields form={form} inputs={{ ...planInputs(form), active: null }} />
    </FormScreen>
  );
}

export function EditPlanForm({ record: plan }: RecordProps<'maintenancePlan'>): ReactElement {
  const editor = useRecordForm('maintenancePlan', { record: plan, afterEdit: offerToUpdateVisit });
  return (
    <RecordFormScreen
      editor={editor}
      title="Edit plan"
      subtitle={plan.labels.equipmentId}
      back={`/maintenance-plans/${plan.id}`}
      submitLabel="Save plan"
      inputs={planInputs(editor.form)}
    />
  );
}
