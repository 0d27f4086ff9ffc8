import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { requestReferenceOf, unitNameOf } from '@emw/core/records/names';
import { canEdit } from '@emw/core/records/permissions';
import { joined } from '@emw/core/utils/text';
import { FormChoice, FormToggle } from '@/components/kit/form/FormChoice';
import { FormRecordPicker } from '@/components/kit/form/FormPicker';
import { FormText } from '@/components/kit/form/FormText';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { ACTIVE_STATUSES } from '@/components/kit/requests/requestBadges';
import { placeOf } from '@/components/kit/requests/requestListing';
import { goBack } from '@/components/ui/Screen';
import { useRecord, type Labelled } from '@/lib/api/records';
import { useRole } from '@/stores/session';
import { PART_STATUS_OPTIONS } from './partStatuses';

interface PartFormProps {
  part?: Labelled<'part'>;
  requestId?: string;
}

export function PartForm({ part, requestId = part?.requestId }: PartFormProps): ReactElement {
  const back = requestId ? `/requests/${requestId}` : '/parts';
  const editor = useRecordForm('part', {
    record: part,
    initial: { requestId },
    parentId: requestId,
    onSaved: () => goBack(back),
  });
  const { form } = editor;
  const chosenId = useWatch({ control: form.fields.control, name: 'requestId' });
  const request = useRecord('request', chosenId).data;
  const orders = canEdit(useRole(), 'part', 'status');
  return (
    <RecordFormScreen
      editor={editor}
      title={part ? 'Edit part' : 'Add part'}
      subtitle={request?.title}
      back={back}
      submitLabel="Save part"
    >
      {!requestId && (
        <FormRecordPicker
          form={form}
          name="requestId"
          type="request"
          filters={{ status: ACTIVE_STATUSES.join() }}
          describe={(option) => ({
            label: option.title,
            detail: joined([requestReferenceOf(option.number), placeOf(option)]),
          })}
          onChanged={() => form.fields.setValue('equipmentId', null)}
        />
      )}
      <FormText
        form={form}
        name="name"
        hint="Its name, with the maker's reference if you have it."
      />
      <FormText form={form} name="qty" kind="wholeNumber" />
      {request && (
        <FormRecordPicker
          form={form}
          name="equipmentId"
          type="equipment"
          filters={{ siteId: request.siteId }}
          describe={(unit) => ({ label: unitNameOf(unit), detail: unit.location })}
        />
      )}
      {orders && <FormChoice form={form} name="status" options={PART_STATUS_OPTIONS} />}
      <FormToggle
        form={form}
        name="blocking"
        hint="The request stays open until this part is received."
      />
    </RecordFormScreen>
  );
}
