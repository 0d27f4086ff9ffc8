import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { HeldUnit } from '@/components/kit/equipment/HeldUnit';
import { UnitDetail } from '@/components/kit/equipment/UnitDetail';
import { RemoteAbsence } from '@/components/kit/remote/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { useRecord } from '@/lib/api/records';
import { useOnline } from '@/stores/connection';
import { useDevice } from '@/stores/device';

export default function UnitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const remote = useRecord('equipment', id);
  const held = useDevice(({ view }) => view.get('equipment', id));
  const online = useOnline();
  if (held && (!online || (remote.problem && !remote.data))) return <HeldUnit unit={held} />;
  if (remote.data) return <UnitDetail key={id} unit={remote.data} remote={remote} />;
  return (
    <Screen title="Unit" back="/equipment">
      <RemoteAbsence remote={remote} />
    </Screen>
  );
}
