import type { ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import type { ShownRecord } from '@emw/core/sync/device/types';
import { PhotoGallery } from '@/components/kit/photos/PhotoGallery';
import { RecordDetails } from '@/components/kit/records/RecordDetails';
import { attempt } from '@/lib/attempt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PrinterIcon, WifiOffIcon } from '@/constants/icons';
import { formatDate } from '@/lib/format';
import { useDevice } from '@/stores/device';
import { useSession } from '@/stores/session';
import { printLabel } from './printLabel';
import { COVERAGE_NAMES, coverageBadgeOf, coverageWordsOf, unitFactsOf } from './unitFacts';

const rowsUnder = (title: string, rows: ReactElement[]): ReactElement | null =>
  rows.length === 0 ? null : (
    <Section title={title}>
      <ListGroup>{rows}</ListGroup>
    </Section>
  );

/** A unit as its site's download holds it. */
export function HeldUnit({
  unit: { id: unitId, values: unit },
}: {
  unit: ShownRecord<'equipment'>;
}): ReactElement {
  const { site, coverage, components, documents, photos, visits } = useDevice(({ view }) => ({
    site: view.get('site', unit.siteId),
    coverage: view.where('coverage', 'equipmentId', unitId),
    components: view.where('component', 'equipmentId', unitId),
    documents: view.where('document', 'ownerId', unitId),
    photos: view.where('photo', 'ownerId', unitId),
    visits: view.all('pastVisit'),
  }));
  const firm = useSession(({ me }) => me?.workspace.name);
  const customer = useDevice(({ view }) => site && view.get('customer', site.values.customerId));
  // A unit added on this device gets its code at the next sync.
  const { qrCode } = unit;
  const label = qrCode && {
    firm,
    customer: customer?.values.name,
    site: site?.values.name,
    unit: { ...unit, qrCode },
  };
  const history = visits
    .filter(({ values }) => values.equipmentIds.includes(unitId))
    .sort((a, b) => b.values.performedAt.localeCompare(a.values.performedAt))
    .map(({ id, values: { title, performedAt, findings } }) => {
      const found = findings.filter(({ equipmentId }) => (equipmentId ?? unitId) === unitId);
      return (
        <ListRow
          key={id}
          title={title}
          subtitle={joined([formatDate(performedAt), ...found.map(({ text }) => text)])}
        />
      );
    });
  return (
    <Screen title={unitNameOf(unit)} subtitle="Unit" back="/" width="form">
      <Banner
        tone="neutral"
        icon={WifiOffIcon}
        message="This is the downloaded copy. Documents and the full history need a connection."
      />
      <RecordDetails facts={unitFactsOf(unit, site?.values.name)} />
      {rowsUnder(
        'Coverage',
        coverage
          .filter(({ values }) => !values.removed)
          .map(({ id, values }) => (
            <ListRow
              key={id}
              title={COVERAGE_NAMES[values.kind]}
              subtitle={coverageWordsOf(values)}
              trailing={coverageBadgeOf(values)}
            />
          )),
      )}
      {rowsUnder(
        'Components',
        components
          .filter(({ values }) => !values.removed)
          .map(({ id, values }) => (
            <ListRow key={id} title={values.name} subtitle={values.serial} />
          )),
      )}
      {rowsUnder('Recent visits', history)}
      {rowsUnder(
        'Documents',
        documents
          .filter(({ values }) => values.fileKey)
          .map(({ id, values }) => <ListRow key={id} title={values.caption || 'Document'} />),
      )}
      <PhotoGallery
        photos={photos.flatMap(({ id, values: { fileKey, caption } }) =>
          fileKey ? [{ id, fileKey, caption }] : [],
        )}
      />
      {label ? (
        <Button
          label="Print QR label"
          icon={PrinterIcon}
          variant="secondary"
          onPress={() => void attempt('The label could not be made', () => printLabel(label))}
        />
      ) : null}
    </Screen>
  );
}
