import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { UsersIcon } from '@/constants/icons';
import { formatNames } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { useDevice } from '@/stores/device';

/** A report holds only what has reached this device, and no device can tell what another still holds. */
export function UnsyncedCrew({ others }: { others: string[] }): ReactElement | null {
  const online = useOnline();
  const names = useDevice(({ view }) =>
    others.map((id) => view.get('member', id)?.values.name ?? ''),
  );
  if (online || names.length === 0) return null;
  return (
    <Banner
      icon={UsersIcon}
      title={`No signal: the latest work by ${formatNames(names)} may be missing`}
      message="If you can, sync every phone before the customer signs. Work that arrives later is kept, but needs a corrected report."
    />
  );
}
