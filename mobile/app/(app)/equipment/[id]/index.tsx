import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { removedAmongOwners } from '@emw/core/records/removal';
import { UnitDetail } from '@/components/kit/equipment/UnitDetail';
import { RemoteAbsence } from '@/components/kit/remote/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { useRecord } from '@/lib/api/records';
import { useOnline } from '@/stores/connection';
import { useDevice } from '@/stores/device';

export default function UnitScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const remote = useRecord('equipment', id);
  const { unit, site, customer, removedWith } = useDevice(({ view }) => {
    const unit = view.get('equipment', id)?.values;
    const site = unit && view.get('site', unit.siteId)?.values;
    const customer = site && view.get('customer', site.customerId)?.values;
    return { unit, site, customer, removedWith: removedAmongOwners(view.find, 'equipment', id) };
  });
  const online = useOnline();
  if (unit && (!online || (remote.problem && !remote.data))) {
    const labels = { siteId: site?.name, customerId: customer?.name };
    return <UnitDetail key="downloaded" unit={{ ...unit, id, labels, removedWith }} />;
  }
  if (remote.data) return <UnitDetail key={id} unit={remote.data} remote={remote} />;
  return (
    <Screen title="Unit" back="/equipment">
      <RemoteAbsence remote={remote} />
    </Screen>
  );
}
