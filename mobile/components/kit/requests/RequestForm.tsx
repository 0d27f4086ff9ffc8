import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormUnits } from '@/components/kit/equipment/FormUnits';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { FormSitePicker } from '@/components/kit/sites/FormSitePicker';
import { placeOf } from './requestListing';

export function RequestForm({ record: request }: Partial<RecordProps<'request'>>): ReactElement {
  const { siteId, unitId } = useLocalSearchParams<{ siteId?: string; unitId?: string }>();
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
      inputs={{
        siteId: (
          <FormSitePicker
            form={form}
            name="siteId"
            onChanged={() => form.fields.setValue('equipmentIds', [])}
          />
        ),
        equipmentIds: chosenSiteId ? (
          <FormUnits form={form} name="equipmentIds" siteId={chosenSiteId} />
        ) : null,
        status: null,
      }}
    />
  );
}
