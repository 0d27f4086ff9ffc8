import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { unitNameOf } from '@emw/core/records/names';
import { isLikelySameMark } from '@emw/core/rules/duplicates';
import { FormText } from '@/components/kit/form/FormText';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { useDevice } from '@/stores/device';

interface NewSerialFieldProps {
  form: SchemaForm;
  siteId: string;
  onUseKnown: (unitId: string) => void;
}

/** Offers the site's unit that already has the serial, offline too. */
export function NewSerialField({ form, siteId, onUseKnown }: NewSerialFieldProps): ReactElement {
  const typed: string | null = useWatch({ control: form.fields.control, name: 'serial' });
  const known = useDevice(({ view }) => view.where('equipment', 'siteId', siteId)).find(
    ({ values }) => !values.removed && isLikelySameMark(values.serial, typed),
  );
  function takeKnown(unitId: string): void {
    form.reset();
    onUseKnown(unitId);
  }
  return (
    <Stack gap="sm">
      <FormText form={form} name="serial" />
      {known && (
        <Banner
          tone="warning"
          title="This site has a unit with this serial number"
          action={
            <Button
              label={`Work on ${unitNameOf(known.values)} instead`}
              variant="secondary"
              onPress={() => takeKnown(known.id)}
            />
          }
        />
      )}
    </Stack>
  );
}
