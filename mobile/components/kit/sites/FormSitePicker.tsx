import type { ReactElement } from 'react';
import type * as z from 'zod';
import { joined } from '@emw/core/utils/text';
import { FormRecordPicker, type RecordSource } from '@/components/kit/form/FormPicker';
import type { FieldProps } from '@/components/kit/form/useField';

export const ANY_SITE: RecordSource<'site'> = {
  type: 'site',
  describe: ({ name, labels, addressText }) => ({
    label: joined([labels.customerId, name]),
    detail: addressText,
  }),
};

export function FormSitePicker<Schema extends z.ZodObject>(
  props: FieldProps<Schema> & { onChanged?: () => void },
): ReactElement {
  return <FormRecordPicker {...props} {...ANY_SITE} />;
}
