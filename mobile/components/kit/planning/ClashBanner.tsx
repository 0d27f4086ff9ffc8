import type { ReactElement } from 'react';
import { instant } from '@emw/core/records/fields';
import type { Clash } from '@emw/core/rules/scheduling';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useRemote } from '@/lib/api/queries';
import { CLASHES_PATH, clashQueryOf, clashReasonOf, type IntendedVisit } from './clashes';

const NONE: Clash[] = [];

/** The conflicts of the visit that a form describes, once it says who goes and when. */
export function useClashes(visit: Partial<IntendedVisit>): Clash[] {
  const { technicianId, startAt = '', endAt = '' } = visit;
  const isTimed =
    [startAt, endAt].every((time) => instant.safeParse(time).success) && startAt < endAt;
  const path = technicianId && isTimed ? CLASHES_PATH : null;
  return useRemote<{ items: Clash[] }>(path, clashQueryOf(visit)).data?.items ?? NONE;
}

export function ClashBanner({ clashes }: { clashes: readonly Clash[] }): ReactElement | null {
  if (clashes.length === 0) return null;
  return (
    <Banner tone="danger" title="Scheduling conflict">
      {clashes.map((clash, index) => (
        <Text key={index} variant="small">
          {clashReasonOf(clash)}
        </Text>
      ))}
    </Banner>
  );
}
