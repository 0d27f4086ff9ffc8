import type { ReactElement } from 'react';
import { PartForm } from '@/components/kit/parts/PartForm';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function EditPartScreen(): ReactElement {
  return (
    <RecordGate type="part" back="/parts">
      {(part) => <PartForm part={part} />}
    </RecordGate>
  );
}
