import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormUnits } from '@/components/kit/equipment/FormUnits';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { FormSitePicker } from '@/components/kit/sites/FormSitePicker';
import type { Labelled } from '@/lib/api/records';
import { placeOf } from './requestListing';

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
