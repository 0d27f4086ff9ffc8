import type { ReactElement } from 'react';
import type { Member } from '@emw/core/records/accounts';
import * as field from '@emw/core/records/fields';
import { proposalReferenceOf, takenAnswerForm } from '@emw/core/records/proposals';
import { FormChoice } from '@/components/kit/form/FormChoice';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';
import { useRemoteList } from '@/lib/api/queries';
import { pathOf } from '@/lib/api/records';
import { useSession } from '@/stores/session';
import { proposalTotalOf, type Proposal } from './proposalListing';

const schema = takenAnswerForm.extend({
  takenBy: field.required('Taken by', field.id),
});

interface TakeAnswerSheetProps {
  proposal: Proposal;
  onClose(): void;
}

export function TakeAnswerSheet({ proposal, onClose }: TakeAnswerSheetProps): ReactElement {
  const form = useSchemaForm({
    schema,
    initial: { takenBy: useSession(({ me }) => me?.member.id) },
    async submit(values) {
      await postJson(`${pathOf('proposal', proposal.id)}/answer`, values);
      toast.success('Answer recorded');
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Answer given by phone"
      subtitle={`${proposalReferenceOf(proposal.number)}, ${proposalTotalOf(proposal)}. The answer is final.`}
      submitLabel="Save answer"
      onClose={onClose}
    >
      <FormChoice form={form} name="answer" />
      <RemoteView remote={useRemoteList<Member>('/members')} quiet>
        {(team) => (
          <FormPicker
            form={form}
            name="takenBy"
            options={team
              .filter(({ removed }) => !removed)
              .map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </RemoteView>
      <FormText form={form} name="note" />
    </FormSheet>
  );
}
