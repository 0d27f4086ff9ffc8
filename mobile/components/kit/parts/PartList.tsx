import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PART_STATUS_NAMES } from '@emw/core/records/work';
import { optionsOf } from '@/components/kit/form/options';
import { RemoteCards } from '@/components/kit/records/RemoteCards';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { ChipChoice } from '@/components/ui/Choice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { PackageIcon } from '@/constants/icons';
import { useRecords } from '@/lib/api/records';
import { PartCard } from './PartCard';
import { AWAITED_STATUSES } from './partStatuses';

const VIEWS = [{ value: AWAITED_STATUSES, label: 'Not received' }, ...optionsOf(PART_STATUS_NAMES)];

export function PartList(): ReactElement {
  const { status: asked } = useLocalSearchParams();
  const status = VIEWS.find(({ value }) => value === asked)?.value ?? AWAITED_STATUSES;
  const parts = useRecords('part', { status });
  return (
    <Screen
      eyebrow="Work"
      title="Parts"
      actions={<AddButton type="part" label="Add part" variant="onDark" />}
      onRefresh={parts.retry}
    >
      <ChipChoice
        scroll
        label="Show"
        options={VIEWS}
        value={status}
        onChange={(value) => router.setParams({ status: value })}
      />
      <RemoteCards
        list={parts}
        card={(part) => <PartCard part={part} withRequest />}
        empty={
          <EmptyState
            icon={PackageIcon}
            title="No parts here"
            message="Parts are added on a request, or by a technician during a visit."
          />
        }
      />
    </Screen>
  );
}
