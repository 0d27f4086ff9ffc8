import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { entryIdOf } from '@emw/core/records/fieldWork';
import { NOT_RECORDED } from '@emw/core/report/wording';
import { joined } from '@emw/core/utils/text';
import type { UnparsedReading } from '@emw/core/sync/device/refusedText';
import type { DownloadedVisit } from '@emw/core/sync/device/visits';
import { Banner } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { CircleAlertIcon, CircleIcon } from '@/constants/icons';
import { formatCount } from '@/lib/format';
import { useDevice } from '@/stores/device';

const MOST_NAMED = 12;

const openItem = (visitId: string, unitId: string, itemId: string): void =>
  router.dismissTo(`/visits/${visitId}?unit=${unitId}&item=${itemId}`);

interface OpenItemsProps {
  downloaded: DownloadedVisit;
  unparsed: UnparsedReading[];
}

/** What stands between a visit and a full report. Each row leads to its item. */
export function OpenItems({ downloaded, unparsed }: OpenItemsProps): ReactElement {
  const { id: visitId, units, template } = downloaded;
  const entries = useDevice(({ view }) => view.where('entry', 'visitId', visitId));
  const covered = new Set([
    ...entries.filter(({ values }) => values.value?.trim()).map(({ id }) => id),
    ...unparsed.map(({ entryId }) => entryId),
  ]);
  const gaps = units
    .filter(({ takenOff }) => !takenOff)
    .map(({ id: unitId, name }) => ({
      unitId,
      name,
      items: template.items.filter(
        ({ id: itemId }) => !covered.has(entryIdOf({ visitId, unitId, itemId })),
      ),
    }))
    .filter(({ items }) => items.length > 0);
  const unanswered = gaps.reduce((sum, { items }) => sum + items.length, 0);

  if (gaps.length === 0 && unparsed.length === 0) {
    return <Banner tone="success" title="Every item is answered" />;
  }
  return (
    <>
      {unparsed.length > 0 && (
        <Section title="To fix first" tone="danger" count={unparsed.length}>
          <ListGroup>
            {unparsed.map(({ entryId, unitId, itemId, text, message }) => (
              <ListRow
                key={entryId}
                icon={CircleAlertIcon}
                tone="danger"
                title={joined([
                  units.find(({ id }) => id === unitId)?.name,
                  template.items.find(({ id }) => id === itemId)?.label,
                ])}
                subtitle={`“${text.slice(0, 40)}”: ${message}`}
                onPress={() => openItem(visitId, unitId, itemId)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {gaps.length > 0 && (
        <Section
          title={`${formatCount(unanswered, 'item')} unanswered`}
          tone="warning"
          hint={`You can go on without them. They print as “${NOT_RECORDED}”.`}
        >
          <ListGroup>
            {gaps.map(({ unitId, name, items }) => (
              <ListRow
                key={unitId}
                icon={CircleIcon}
                tone="warning"
                title={name}
                subtitle={joined([
                  ...items.slice(0, MOST_NAMED).map(({ label }) => label),
                  items.length > MOST_NAMED && formatCount(items.length - MOST_NAMED, 'other'),
                ])}
                onPress={() => openItem(visitId, unitId, items[0]!.id)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
