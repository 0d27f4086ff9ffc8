import type { ReactElement } from 'react';
import { groupBy } from 'es-toolkit';
import type { QueueFacts } from '@emw/core/business/dispatch';
import { COVERAGE_NAMES } from '@emw/core/records/register';
import { REQUEST_STATUS_NAMES } from '@emw/core/records/work';
import { joined } from '@emw/core/utils/text';
import { RecordSummary } from '@/components/kit/records/RecordSummary';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { referenceOf } from '@/components/kit/requests/requestListing';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { MapPinIcon } from '@/constants/icons';
import { useRemoteList } from '@/lib/api/queries';
import { useRecord, type Labelled } from '@/lib/api/records';
import { formatDate, formatSlot } from '@/lib/format';
import { siteDetailOf, siteTitleOf } from './SiteFinder';

const JOBS_SHOWN = 3;

const nextVisitOf = ({ nextVisit: visit }: QueueFacts): string | null =>
  visit && `${visit.technicianName}, ${formatSlot(visit.startAt, visit.endAt)}`;

function OpenJobs({ siteId }: { siteId: string }): ReactElement {
  const jobs = useRemoteList<Labelled<'request'> & QueueFacts>('/queue', {
    siteId,
    limit: JOBS_SHOWN,
  });
  return (
    <RemoteView remote={jobs} quiet>
      {(open) => (
        <Stack gap="xs" role="group" aria-label="Open jobs">
          <Text variant="label">{open.length > 0 ? 'Open jobs here' : 'No open jobs here'}</Text>
          {open.length > 0 && (
            <ListGroup>
              {open.map((job) => (
                <ListRow
                  key={job.id}
                  title={job.title}
                  subtitle={joined([
                    referenceOf(job),
                    nextVisitOf(job) ?? REQUEST_STATUS_NAMES[job.status],
                  ])}
                  href={`/requests/${job.id}`}
                />
              ))}
            </ListGroup>
          )}
          <LoadMore list={jobs} />
        </Stack>
      )}
    </RemoteView>
  );
}

type Term = Labelled<'coverage'>;

const UNITS_NAMED = 6;

const termWordsOf = ({ kind, endsAt, reference }: Term): string =>
  joined([`${COVERAGE_NAMES[kind]} until ${formatDate(endsAt)}`, reference]);

function unitWordsOf(terms: Term[]): string {
  const others = terms.length - UNITS_NAMED;
  const names = terms.slice(0, UNITS_NAMED).map(({ labels }) => labels.equipmentId);
  return names.join(', ') + (others > 0 ? ` and ${others} more` : '');
}

/** Once units are chosen, theirs alone. */
function Cover({ siteId, unitIds }: { siteId: string; unitIds: string[] }): ReactElement {
  const isNarrowed = unitIds.length > 0;
  return (
    <RemoteView remote={useRemoteList<Term>(`/sites/${siteId}/cover`)} quiet>
      {(all) => {
        const terms = all.filter(({ equipmentId }) => !isNarrowed || unitIds.includes(equipmentId));
        const title = terms.length > 0 ? 'Cover in force' : 'No cover in force';
        return (
          <Stack gap="xs" role="group" aria-label="Cover">
            <Text variant="label">{isNarrowed ? `${title} on the chosen units` : title}</Text>
            {Object.entries(groupBy(terms, termWordsOf)).map(([words, alike]) => (
              <Text key={words} variant="small" color="muted">
                {words}: {unitWordsOf(alike)}
              </Text>
            ))}
          </Stack>
        );
      }}
    </RemoteView>
  );
}

interface CallerSiteProps {
  siteId: string;
  unitIds: string[];
  onChange: () => void;
}

/** What the office should know of a site before it opens another job there. */
export function CallerSite({ siteId, unitIds, onChange }: CallerSiteProps): ReactElement {
  const site = useRecord('site', siteId).data;
  return (
    <Card gap="md" role="group" aria-label="Site">
      <Row wrap align="flex-start" justify="flex-end">
        <Stack grow style={{ flexBasis: 220 }}>
          <RecordSummary
            icon={MapPinIcon}
            title={site ? siteTitleOf(site) : '…'}
            lines={[site && siteDetailOf(site)]}
          />
        </Stack>
        <Button label="Change site" variant="ghost" onPress={onChange} />
      </Row>
      <OpenJobs siteId={siteId} />
      <Cover siteId={siteId} unitIds={unitIds} />
    </Card>
  );
}
