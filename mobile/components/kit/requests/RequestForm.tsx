import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { PRIORITIES } from '@emw/core/records/work';
import { FormUnits } from '@/components/kit/equipment/FormUnits';
import { FormChoice } from '@/components/kit/form/FormChoice';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormText } from '@/components/kit/form/FormText';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { FormSitePicker } from '@/components/kit/sites/FormSitePicker';
import type { Labelled } from '@/lib/api/records';
import { PRIORITY_NAMES } from './requestBadges';
import { placeOf } from './requestListing';

export const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_NAMES[value],
}));

interface RequestFormProps {
  request?: Labelled<'request'>;
  siteId?: string;
  unitId?: string;
}

export function RequestForm({ request, siteId, unitId }: RequestFormProps): ReactElement {
  const editor = useRecordForm('request', {
    record: request,
    initial: { siteId, equipmentIds: unitId ? [unitId] : [] },
    parentId: unitId ?? siteId,
  });
  const { form } = editor;
  const chosenSiteId: string | undefined = useWatch({
    control: form.fields.control,
    name: 'siteId',
  });
  return (
    <RecordFormScreen
      editor={editor}
      title={request ? 'Edit request' : 'New request'}
      subtitle={request && placeOf(request)}
      back={`/requests/${request?.id ?? ''}`}
      submitLabel="Save request"
    >
      <FormSitePicker
        form={form}
        name="siteId"
        onChanged={() => form.fields.setValue('equipmentIds', [])}
      />
      <FormText form={form} name="title" hint="What needs doing, in a few words." />
      <FormText form={form} name="description" kind="long" />
      {chosenSiteId ? <FormUnits form={form} name="equipmentIds" siteId={chosenSiteId} /> : null}
      <FormChoice form={form} name="priority" options={PRIORITY_OPTIONS} />
      <FormDateTime form={form} name="dueAt" />
    </RecordFormScreen>
  );
}
