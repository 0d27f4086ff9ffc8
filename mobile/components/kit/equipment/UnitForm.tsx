import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { UnitMarkField } from '@/components/kit/records/Duplicates';
import { offerToResumePlans } from '@/components/kit/maintenance/offers';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { FormSitePicker } from '@/components/kit/sites/FormSitePicker';

export function UnitForm({ record: unit }: Partial<RecordProps<'equipment'>>): ReactElement {
  const { siteId } = useLocalSearchParams<{ siteId?: string }>();
  const editor = useRecordForm('equipment', {
    record: unit,
    initial: { siteId },
    parentId: siteId,
    afterEdit: offerToResumePlans,
  });
  const parentPath = siteId ? `/sites/${siteId}` : '/customers';
  return (
    <RecordFormScreen
      editor={editor}
      title={unit ? 'Edit unit' : 'New unit'}
      subtitle={unit && unitNameOf(unit)}
      back={unit ? `/equipment/${unit.id}` : parentPath}
      submitLabel="Save unit"
      inputs={{
        siteId: (
          <FormSitePicker
            form={editor.form}
            name="siteId"
            hint={unit && 'Choose another to move the unit, with its history.'}
          />
        ),
        serial: <UnitMarkField name="serial" form={editor.form} ownId={unit?.id} />,
        tag: <UnitMarkField name="tag" form={editor.form} ownId={unit?.id} />,
        ...(!unit && { retired: null }),
      }}
    />
  );
}
