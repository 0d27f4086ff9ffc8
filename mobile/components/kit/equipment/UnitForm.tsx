import type { ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { FormToggle } from '@/components/kit/form/FormChoice';
import { FormDate } from '@/components/kit/form/FormDate';
import { FormText } from '@/components/kit/form/FormText';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { FormSitePicker } from '@/components/kit/sites/FormSitePicker';
import type { Labelled } from '@/lib/api/records';

export function UnitForm({
  unit,
  siteId,
}: {
  unit?: Labelled<'equipment'>;
  siteId?: string;
}): ReactElement {
  const editor = useRecordForm('equipment', {
    record: unit,
    initial: { siteId },
    parentId: siteId,
  });
  const { form } = editor;
  const parentPath = siteId ? `/sites/${siteId}` : '/customers';
  return (
    <RecordFormScreen
      editor={editor}
      title={unit ? 'Edit unit' : 'New unit'}
      subtitle={unit && unitNameOf(unit)}
      back={unit ? `/equipment/${unit.id}` : parentPath}
      submitLabel="Save unit"
    >
      <FormSitePicker
        form={form}
        name="siteId"
        hint={unit && 'Choose another to move the unit, with its history.'}
      />
      <FormText form={form} name="name" hint="Such as Walk-in freezer." />
      <FormText form={form} name="location" hint="Where to find it on the site." />
      <FormText form={form} name="manufacturer" autoCapitalize="words" />
      <FormText form={form} name="model" kind="identifier" />
      <FormText form={form} name="serial" kind="identifier" />
      <FormText form={form} name="tag" kind="identifier" hint="Your firm's own number for it." />
      <FormDate form={form} name="installedAt" />
      {unit && (
        <FormToggle form={form} name="retired" hint="Its history stays, and its plans stop." />
      )}
    </RecordFormScreen>
  );
}
