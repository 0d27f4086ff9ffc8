import { useState, type ReactElement } from 'react';
import { cancellationForm } from '@emw/core/business/dispatch';
import { canEdit } from '@emw/core/records/permissions';
import { isBegun } from '@emw/core/rules/closing';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { toast } from '@/components/ui/toast';
import { BanIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { pathOf, useRecords, type Labelled } from '@/lib/api/records';
import { useRole } from '@/stores/session';

type RequestProps = { request: Labelled<'request'> };

function CancelSheet({ request, onClose }: RequestProps & { onClose: () => void }): ReactElement {
  const form = useSchemaForm({
    schema: cancellationForm,
    async submit(values) {
      await postJson(`${pathOf('request', request.id)}/cancel`, values);
      toast.success('Request cancelled');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Cancel this request?"
      subtitle={request.title}
      submitLabel="Cancel request"
      onClose={onClose}
    >
      <FormText
        form={form}
        name="cancelReason"
        autoFocus
        hint="Its planned visits are cancelled too. It does not count as closed, and can be reopened."
      />
    </FormSheet>
  );
}

/** For a request that was raised in error, until work is recorded on it. */
export function CancelRequest({ request }: RequestProps): ReactElement | null {
  const [asking, setAsking] = useState(false);
  const visits = useRecords('visit', { requestId: request.id }).data;
  const mayCancel = canEdit(useRole(), 'request', 'status') && request.status !== 'closed';
  if (!mayCancel || !visits || visits.some(isBegun)) return null;
  return (
    <>
      <WriteButton
        label="Raised in error"
        icon={BanIcon}
        variant="dangerSoft"
        onPress={() => setAsking(true)}
      />
      {asking && <CancelSheet request={request} onClose={() => setAsking(false)} />}
    </>
  );
}
