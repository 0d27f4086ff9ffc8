import type { ReactElement } from 'react';
import { cancellationForm } from '@emw/core/business/dispatch';
import type { Stored } from '@emw/core/records/stored';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { changeRecord } from '@/components/kit/records/useChange';
import { toast } from '@/components/ui/toast';
import { formatSlot } from '@/lib/format';

type Cancellable = Pick<Stored<'visit'>, 'id' | 'revs' | 'startAt' | 'endAt'>;

export function CancelVisitSheet({
  visit,
  onClose,
}: {
  visit: Cancellable;
  onClose: () => void;
}): ReactElement {
  const form = useSchemaForm({
    schema: cancellationForm,
    async submit(values) {
      await changeRecord('visit', visit, values);
      toast.success('Visit cancelled');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Cancel this visit?"
      subtitle={formatSlot(visit.startAt, visit.endAt)}
      submitLabel="Cancel visit"
      onClose={onClose}
    >
      <FormText
        form={form}
        name="cancelReason"
        hint="The technician is told why. Any work already recorded is kept."
      />
    </FormSheet>
  );
}
