import type { ReactElement } from 'react';
import { dismissalForm, type FollowUp } from '@emw/core/records/followUps';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';
import { queryClient } from '@/lib/api/queryClient';
import { faultLinesOf, followUpTitleOf } from './followUpWords';

interface DismissSheetProps {
  followUp: FollowUp;
  onClose: () => void;
}

export function DismissSheet({ followUp, onClose }: DismissSheetProps): ReactElement {
  const { id, reasons } = followUp;
  const form = useSchemaForm({
    schema: dismissalForm,
    async submit(values) {
      try {
        await postJson(`/follow-ups/${id}/dismiss`, { ...values, reasonsSeen: reasons.length });
      } catch (error) {
        // What was found since then shows above the reason.
        void queryClient.invalidateQueries();
        throw error;
      }
      toast.success('Follow-up dismissed');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Dismiss this follow-up?"
      subtitle={followUpTitleOf(followUp)}
      submitLabel="Dismiss follow-up"
      onClose={onClose}
    >
      <Text variant="small">{faultLinesOf(reasons).join('\n')}</Text>
      <FormText
        form={form}
        name="reason"
        autoFocus
        hint="It stays on record with your reason. A repair request with nothing under way is cancelled."
      />
    </FormSheet>
  );
}
