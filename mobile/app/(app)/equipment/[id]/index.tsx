import type { ReactElement } from 'react';
import { UnitDetail } from '@/components/kit/equipment/UnitDetail';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function UnitScreen(): ReactElement {
  return (
    <RecordGate type="equipment" back="/customers">
      {(unit, remote) => <UnitDetail unit={unit} remote={remote} />}
    </RecordGate>
  );
}
