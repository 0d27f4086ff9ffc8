import type { ReactElement } from 'react';
import { PartCard } from '@/components/kit/parts/PartCard';
import { AWAITED_STATUSES } from '@/components/kit/parts/partStatuses';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { PackageIcon } from '@/constants/icons';
import { useRecords } from '@/lib/api/records';

export function QueueParts(): ReactElement {
  return (
    <RemoteCards
      list={useRecords('part', { blocking: true, status: AWAITED_STATUSES })}
      card={(part) => <PartCard part={part} withRequest />}
      empty={
        <EmptyState
          icon={PackageIcon}
          title="No blocking parts"
          message="No request is waiting for a part."
        />
      }
    />
  );
}
