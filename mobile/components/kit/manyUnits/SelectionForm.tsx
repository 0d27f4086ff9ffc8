import type { ReactElement, ReactNode } from 'react';
import type * as z from 'zod';
import { UNIT_ACTIONS } from '@emw/core/business/manyUnits';
import { FormFields } from '@/components/kit/form/FormFields';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { useSchemaForm, type SchemaForm } from '@/components/kit/form/useSchemaForm';
import { planInputs } from '@/components/kit/maintenance/PlanForm';
import { FormSitePicker } from '@/components/kit/sites/FormSitePicker';
import { formatCount } from '@/lib/format';
import { actOn } from './actOn';
import type { Selection } from './useSelection';

export type FormAction = 'plans' | 'coverage' | 'move';

interface Wording {
  title: string;
  submitLabel: string;
  inputs?: (form: SchemaForm) => Record<string, ReactNode>;
}

const FORMS: Record<FormAction, Wording> = {
  plans: { title: 'Add a plan', submitLabel: 'Save plan', inputs: planInputs },
  coverage: { title: 'Add cover', submitLabel: 'Save cover' },
  move: {
    title: 'Move to another site',
    submitLabel: 'Move units',
    inputs: (form) => ({
      siteId: (
        <FormSitePicker
          form={form}
          name="siteId"
          hint="Their history, plans and labels go with them."
        />
      ),
    }),
  },
};

interface SelectionFormProps {
  action: FormAction;
  selection: Selection;
  onClose: () => void;
}

/** Asks for what every selected unit is to get. */
export function SelectionForm({ action, selection, onClose }: SelectionFormProps): ReactElement {
  const { inputs, ...wording } = FORMS[action];
  const form = useSchemaForm<z.ZodObject>({
    schema: UNIT_ACTIONS[action],
    submit: (values) => actOn(selection, action, values),
  });
  return (
    <FormSheet
      {...wording}
      form={form}
      subtitle={formatCount(selection.count, 'unit')}
      onClose={onClose}
    >
      <FormFields form={form} inputs={inputs?.(form)} />
    </FormSheet>
  );
}
