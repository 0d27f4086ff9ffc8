import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { requestReferenceOf, unitNameOf } from '@emw/core/records/names';
import { canEdit } from '@emw/core/records/permissions';
import { joined } from '@emw/core/utils/text';
import { FormRecordPicker } from '@/components/kit/form/FormPicker';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { RemoveButton } from '@/components/kit/removing/RemoveButton';
import { ACTIVE_STATUSES } from '@/components/kit/requests/requestBadges';
import { placeOf } from '@/components/kit/requests/requestListing';
import { goBack } from '@/components/ui/Screen';
import { useRecord } from '@/lib/api/records';
import { useRole } from '@/stores/session';

export function PartForm({ record: part }: Partial<RecordProps<'part'>>): ReactElement {
  const { requestId = part?.requestId } = useLocalSearchParams<{ requestId?: string }>();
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
      inputs={{
        requestId: !requestId && (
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
        ),
        equipmentId: request && (
          <FormRecordPicker
            form={form}
            name="equipmentId"
            type="equipment"
            filters={{ siteId: request.siteId }}
            describe={(unit) => ({ label: unitNameOf(unit), detail: unit.location })}
          />
        ),
        ...(!orders && { status: null }),
      }}
    >
      {part && <RemoveButton name={part.name} onRemoved={() => goBack(back)} />}
    </RecordFormScreen>
  );
}
