import type { ReactElement } from 'react';
import { UnitForm } from '@/components/kit/equipment/UnitForm';
import { RecordGate } from '@/components/kit/records/RecordGate';

export default function EditUnitScreen(): ReactElement {
  return (
    <RecordGate type="equipment" back="/customers">
      {(unit) => <UnitForm unit={unit} />}
    </RecordGate>
  );
}
