import type { ReactElement } from 'react';
import { joined } from '@emw/core/utils/text';
import { Banner } from '@/components/ui/Banner';
import { useRecords } from '@/lib/api/records';
import { visitTimeOf } from './visitLines';

/** The screen that led here may be older than a colleague's planning. */
export function AlreadyPlanned({ requestId }: { requestId: string }): ReactElement | null {
  const visits = useRecords('visit', { requestId, status: 'planned,in_progress' }).data ?? [];
  if (visits.length === 0) return null;
  const lines = visits.map((visit) => joined([visitTimeOf(visit), visit.labels.technicianId]));
  return <Banner tone="warning" title="This job already has a visit" message={lines.join('\n')} />;
}
