import type { ReactElement } from 'react';
import { requestReferenceOf } from '@emw/core/records/names';
import type { VisitStatus } from '@emw/core/records/stored';
import type { TimelineEvent } from '@emw/core/records/timeline';
import { visitReferenceOf } from '@emw/core/report/reference';
import { VISIT_BADGES } from '@/components/kit/day/visitBadges';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { RecordSection, type Listing } from '@/components/kit/records/RemoteRecords';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { CalendarClockIcon, ClipboardListIcon, FileTextIcon, HistoryIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import { formatDate } from '@/lib/format';

const ICONS = { request: ClipboardListIcon, visit: CalendarClockIcon, report: FileTextIcon };

function whatOf({ kind, number, status, visitId, requestNumber }: TimelineEvent): string {
  if (kind === 'report')
    return `Report ${visitReferenceOf(visitId ?? '', requestNumber)} v${number}`;
  if (kind === 'visit') return `Visit, ${VISIT_BADGES[status as VisitStatus].label.toLowerCase()}`;
  const opened = `Request ${requestReferenceOf(number ?? 0)} opened`;
  return status === 'closed' ? `${opened}, since closed` : opened;
}

const listing: Listing<TimelineEvent> = {
  icon: HistoryIcon,
  columns: [
    { title: 'Job', cell: ({ title }) => title, flex: 3 },
    { title: 'Event', cell: whatOf, flex: 3 },
    { title: 'Date', cell: ({ at }) => formatDate(at), flex: 2 },
  ],
  card: (event) => (
    <RecordSummary
      icon={ICONS[event.kind]}
      title={event.title}
      lines={[whatOf(event), formatDate(event.at)]}
    />
  ),
  hrefOf: ({ kind, id, visitId }) =>
    ({ request: `/requests/${id}`, visit: `/visits/${id}`, report: `/visits/${visitId}/reports` })[
      kind
    ],
};

export function UnitTimeline(under: { siteId: string; unitId: string }): ReactElement {
  return (
    <RecordSection
      title="History"
      list={useRemoteList<TimelineEvent>(`/equipment/${under.unitId}/timeline`, { limit: 8 })}
      listing={listing}
      empty={{
        title: 'No history yet',
        message: 'Requests, visits and reports will be listed here.',
      }}
      add={(variant) => (
        <AddButton type="request" under={under} label="New request" variant={variant} />
      )}
    />
  );
}
