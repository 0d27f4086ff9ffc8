import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { itemOfEntry, NOT_SERVICED } from '@emw/core/records/checklists';
import { entryIdOf } from '@emw/core/records/fieldWork';
import { unitIdOf } from '@emw/core/records/visitRecords';
import { NOT_RECORDED } from '@emw/core/report/wording';
import { joined } from '@emw/core/utils/text';
import type { UnparsedReading } from '@emw/core/sync/device/refusedText';
import { allWorkOf, type DownloadedVisit } from '@emw/core/sync/device/visits';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { BanIcon, CircleAlertIcon, CircleIcon } from '@/constants/icons';
import { formatCount, formatNames } from '@/lib/format';
import { device, useDevice } from '@/stores/device';

const MOST_NAMED = 12;
// The questions below must not be pushed out of reach.
const MOST_LISTED = 5;

const openItem = (visitId: string, unitId: string, itemId: string): void =>
  router.dismissTo(`/visits/${visitId}?unit=${unitId}&item=${itemId}`);

interface OpenItemsProps {
  downloaded: DownloadedVisit;
  unparsed: UnparsedReading[];
}

/** What stands between a visit and a full report. Each row leads to its item. */
export function OpenItems({ downloaded, unparsed }: OpenItemsProps): ReactElement {
  const { id: visitId, units } = downloaded;
  const [showsAll, setShowsAll] = useState(false);
  const entries = useDevice(({ view }) => view.where('entry', 'visitId', visitId));
  const worked = useDevice(({ view }) => [
    ...new Set(allWorkOf(view, visitId).map(({ values }) => unitIdOf(values))),
  ]);
  const covered = new Set([
    ...entries.filter(({ values }) => values.value?.trim()).map(({ id }) => id),
    ...unparsed.map(({ entryId }) => entryId),
  ]);
  const gaps = units
    .filter(({ takenOff, notServiced }) => !takenOff && !notServiced)
    .map(({ id: unitId, name, equipment, items }) => ({
      unitId,
      name,
      isUntouched: equipment !== undefined && !worked.includes(unitId),
      items: items.filter(({ id: itemId }) => !covered.has(entryIdOf({ visitId, unitId, itemId }))),
    }))
    .filter(({ items }) => items.length > 0);
  const unanswered = gaps.reduce((sum, { items }) => sum + items.length, 0);
  const untouched = gaps.filter(({ isUntouched }) => isUntouched).map(({ name }) => name);
  const notServiced = units.filter((unit) => unit.notServiced);

  return (
    <>
      {gaps.length === 0 && unparsed.length === 0 && (
        <Banner tone="success" title="Every item is answered" />
      )}
      {untouched.length > 0 && (
        <Banner
          tone="warning"
          title={`Nothing is recorded for ${formatNames(untouched)}`}
          message={`Any maintenance that is due stays due. Open a unit below to record its work, or to mark it “${NOT_SERVICED.label}” and say why.`}
        />
      )}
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
                  itemOfEntry(device().view.find, { visitId, unitId, itemId })?.label,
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
            {gaps
              .slice(0, showsAll ? undefined : MOST_LISTED)
              .map(({ unitId, name, items, isUntouched }) => (
                <ListRow
                  key={unitId}
                  icon={CircleIcon}
                  tone="warning"
                  title={name}
                  subtitle={joined([
                    ...items.slice(0, MOST_NAMED).map(({ label }) => label),
                    items.length > MOST_NAMED && formatCount(items.length - MOST_NAMED, 'other'),
                  ])}
                  onPress={() => openItem(visitId, unitId, isUntouched ? '' : items[0]!.id)}
                />
              ))}
          </ListGroup>
          {!showsAll && gaps.length > MOST_LISTED && (
            <Button
              label={`Show ${gaps.length - MOST_LISTED} more`}
              variant="secondary"
              onPress={() => setShowsAll(true)}
            />
          )}
        </Section>
      )}
      {notServiced.length > 0 && (
        <Section title={NOT_SERVICED.label} tone="warning" count={notServiced.length}>
          <ListGroup>
            {notServiced.map(({ id, name, notServiced: reason }) => (
              <ListRow
                key={id}
                icon={BanIcon}
                tone="warning"
                title={name}
                subtitle={reason}
                onPress={() => openItem(visitId, id, '')}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
