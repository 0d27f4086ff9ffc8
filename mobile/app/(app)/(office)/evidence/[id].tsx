import type { ReactElement } from 'react';
import { EvidenceBuilder } from '@/components/kit/evidence/EvidenceBuilder';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function EvidenceRoute(): ReactElement {
  return (
    <RecordGate type="equipment" back="/evidence">
      {(unit) => <EvidenceBuilder unit={unit} />}
    </RecordGate>
  );
}
