import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COVERAGE_NAMES } from '@emw/core/records/register';
import { joined } from '@emw/core/utils/text';
import { coverageInForce, lastEndedCoverage } from '@emw/core/rules/coverage';
import { canTakeUnitOff } from '@emw/core/rules/writeRules';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { DownloadedDocuments } from '@/components/kit/documents/DownloadedDocuments';
import { RecentVisits } from '@/components/kit/equipment/RecentVisits';
import { FollowUpNotice } from '@/components/kit/followUps/FollowUpNotice';
import { factsOf } from '@/components/kit/records/RecordDetails';
import { useAuthor } from '@/components/kit/records/useWritableFields';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Facts } from '@/components/ui/Facts';
import { Divider, Row, Stack } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ChevronDownIcon, ChevronUpIcon, PencilIcon, ShieldCheckIcon } from '@/constants/icons';
import { colors, sizes } from '@/constants/theme';
import { dayOf, formatDate } from '@/lib/format';
import { useDevice } from '@/stores/device';
import { useWriteLock } from '@/stores/session';
import { FieldMarks } from './FieldMarks';
import { setUnitOnVisit, UnitSheet } from './SiteSheets';
import { useVisitForm } from './visitForm';

/** What covers the unit on the day of the visit. */
export function CoverageBadges({ unitId }: { unitId: string }): ReactElement {
  const { visit } = useVisitForm().downloaded;
  const terms = useDevice(({ view }) => view.where('coverage', 'equipmentId', unitId)).map(
    ({ id, values }) => ({ id, ...values }),
  );
  const day = dayOf(visit.startedAt ?? visit.startAt);
  const inForce = coverageInForce(terms, day);
  const ended = lastEndedCoverage(terms, day);
  const endedText = ended && `${COVERAGE_NAMES[ended.kind]} ended ${formatDate(ended.endsAt)}`;
  return (
    <Row wrap gap="xs" style={styles.badges}>
      {inForce.map(({ id, kind, endsAt }) => (
        <Badge
          key={id}
          tone="success"
          icon={ShieldCheckIcon}
          label={`${COVERAGE_NAMES[kind]} until ${formatDate(endsAt)}`}
        />
      ))}
      {inForce.length === 0 && <Badge label={endedText ?? 'No coverage'} />}
    </Row>
  );
}

/** Opens to the unit's plate, components and history, so that its first item stays in view. */
export function UnitFacts({ unit }: { unit: VisitUnit }): ReactElement {
  const { downloaded, locked } = useVisitForm();
  const writeLock = useWriteLock();
  const [open, setOpen] = useState(false);
  const [editing, setEditing] = useState(false);
  const components = useDevice(({ view }) => view.where('component', 'equipmentId', unit.id))
    .filter(({ values }) => !values.removed)
    .map(({ values }) => joined([values.name, values.serial]));
  const mayTakeOff = canTakeUnitOff(useAuthor(), downloaded.visit, unit.id);
  const { equipment } = unit;
  const Chevron = open ? ChevronUpIcon : ChevronDownIcon;
  return (
    <>
      {unit.takenOff && (
        <Banner
          title={equipment ? 'Taken off this visit' : 'Recorded for the site'}
          message="The work recorded here is kept, and is part of the report."
        />
      )}
      {equipment && <FollowUpNotice ownerId={unit.id} visitId={downloaded.id} />}
      {equipment && (
        <Card>
          <Tappable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.summary}>
            <Stack gap="xs" grow>
              <Text variant="label">Details and history</Text>
              <CoverageBadges unitId={unit.id} />
            </Stack>
            <Chevron color={colors.forest} size={24} />
          </Tappable>
          {open && (
            <>
              <Divider />
              <Facts
                items={[
                  ...factsOf('equipment', equipment, { name: null, location: null }),
                  { label: 'Components', value: components.join('\n'), full: true },
                  {
                    label: 'Recent visits',
                    value: (
                      <RecentVisits
                        siteId={downloaded.siteId}
                        unitId={unit.id}
                        before={downloaded.id}
                      />
                    ),
                    full: true,
                  },
                ]}
              />
              <Row wrap>
                <Button
                  label="Edit unit"
                  icon={PencilIcon}
                  variant="soft"
                  onPress={() => setEditing(true)}
                  disabledReason={writeLock}
                />
                {!locked && (unit.takenOff || mayTakeOff) && (
                  <Button
                    label={unit.takenOff ? 'Put back on visit' : 'Take off visit'}
                    variant="ghost"
                    onPress={() => setUnitOnVisit(downloaded, unit.id, unit.takenOff)}
                  />
                )}
              </Row>
            </>
          )}
          <FieldMarks recordType="equipment" recordId={unit.id} />
          {editing && <UnitSheet unitId={unit.id} onClose={() => setEditing(false)} />}
        </Card>
      )}
      {equipment && <DownloadedDocuments ownerId={unit.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  // Inside another row, it would otherwise be as wide as all its badges.
  badges: { maxWidth: '100%' },
  summary: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center' },
});
