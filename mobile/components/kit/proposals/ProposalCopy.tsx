import type { ReactElement } from 'react';
import { proposalReferenceOf } from '@emw/core/records/proposals';
import type { RecordProps } from '@/components/kit/records/RecordGate';
import { pathOf } from '@/lib/api/records';
import { ProposalForm } from './ProposalForm';

/** A new draft that starts from another proposal, for other terms or another address. */
export function ProposalCopy({ record }: RecordProps<'proposal'>): ReactElement {
  const { id, number, requestId, customerEmail, currency, lines } = record;
  return (
    <ProposalForm
      initial={{ requestId, customerEmail, currency, lines }}
      parentId={id}
      subtitle={`A copy of ${proposalReferenceOf(number)}`}
      back={pathOf('proposal', id)}
    />
  );
}
