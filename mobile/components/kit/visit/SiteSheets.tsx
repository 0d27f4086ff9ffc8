import { useState, type ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { joined, sortedByName } from '@emw/core/utils/text';
import { unitAddition, unitRemoval } from '@emw/core/sync/device/visitEdits';
import type { DownloadedVisit } from '@emw/core/sync/device/visits';
import { siteScope } from '@emw/core/sync/scopes';
import { matchingOptions, type Option } from '@/components/kit/form/options';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { PlusIcon, SearchIcon } from '@/constants/icons';
import { attempt } from '@/lib/attempt';
import { device, useDevice } from '@/stores/device';
import { DeviceFormSheet } from './DeviceFormSheet';
import { ChecklistPicker } from './UnitChecklists';
import { NewSerialField } from './NewSerialField';
import { useVisitForm } from './visitForm';

const MOST_SHOWN = 30;

export function setUnitOnVisit(
  downloaded: DownloadedVisit,
  unitId: string,
  isOn: boolean,
  versionId?: string,
): void {
  const { view } = device();
  const edit = isOn
    ? unitAddition(view, downloaded, unitId, versionId)
    : unitRemoval(view, downloaded, unitId);
  const failure = isOn ? 'The unit was not added' : 'The unit was not taken off';
  void attempt(failure, () => device().edit(edit));
}

/** The units in service at a site that this device holds. */
export function useUnitOptions(siteId: string): Option[] {
  const units = useDevice(({ view }) => view.where('equipment', 'siteId', siteId));
  return sortedByName(units, ({ values }) => unitNameOf(values))
    .filter(({ values }) => !values.retired && !values.removed)
    .map(({ id, values }) => ({
      value: id,
      label: unitNameOf(values),
      detail: joined([values.location, values.tag, values.serial]),
    }));
}

interface UnitSheetProps {
  /** Left out to add a unit to the site and to this visit. */
  unitId?: string;
  onSaved?: (unitId: string) => void;
  onClose: () => void;
}

export function UnitSheet({ unitId, ...sheet }: UnitSheetProps): ReactElement {
  const { downloaded } = useVisitForm();
  const { id, siteId, site } = downloaded;
  const [versionId, setVersionId] = useState(downloaded.visit.templateVersionId);
  function workOn(knownId: string): void {
    const isOnVisit = downloaded.units.some((unit) => unit.id === knownId);
    if (!isOnVisit) setUnitOnVisit(downloaded, knownId, true, versionId);
    sheet.onClose();
    sheet.onSaved?.(knownId);
  }
  return (
    <DeviceFormSheet
      {...sheet}
      inputs={
        unitId
          ? undefined
          : (form) => ({
              serial: <NewSerialField form={form} siteId={siteId} onUseKnown={workOn} />,
            })
      }
      scope={siteScope(siteId)}
      recordType="equipment"
      recordId={unitId}
      create={unitId ? undefined : { values: { siteId }, draftId: id }}
      alongWith={(recordId) =>
        unitId ? [] : [unitAddition(device().view, downloaded, recordId, versionId)]
      }
      title={unitId ? 'Edit unit' : 'New unit'}
      subtitle={unitId ? site.name : `It is added to ${site.name} and to this visit.`}
      submitLabel="Save unit"
    >
      {!unitId && <ChecklistPicker value={versionId} onChange={setVersionId} />}
    </DeviceFormSheet>
  );
}

interface OtherUnitsSheetProps {
  options: Option[];
  onAdded: (unitId: string) => void;
  onClose: () => void;
}

export function OtherUnitsSheet({ options, onAdded, onClose }: OtherUnitsSheetProps): ReactElement {
  const { downloaded } = useVisitForm();
  const [search, setSearch] = useState('');
  const [versionId, setVersionId] = useState(downloaded.visit.templateVersionId);
  const found = matchingOptions(options, search);

  function add(unitId: string): void {
    setUnitOnVisit(downloaded, unitId, true, versionId);
    onClose();
    onAdded(unitId);
  }

  return (
    <Sheet visible title="Add to this visit" subtitle={downloaded.site.name} onClose={onClose}>
      <ChecklistPicker value={versionId} onChange={setVersionId} />
      {options.length > 6 && (
        <TextField label="Search units" icon={SearchIcon} value={search} onChangeText={setSearch} />
      )}
      {found.length === 0 ? (
        <Text color="muted">Nothing found.</Text>
      ) : (
        <ListGroup>
          {found.slice(0, MOST_SHOWN).map(({ value, label, detail }) => (
            <ListRow
              key={value}
              icon={PlusIcon}
              title={label}
              subtitle={detail}
              onPress={() => add(value)}
            />
          ))}
        </ListGroup>
      )}
      {found.length > MOST_SHOWN && <Text color="muted">Search to find the others.</Text>}
    </Sheet>
  );
}

export function SiteNotesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { siteId, site } = useVisitForm().downloaded;
  return (
    <DeviceFormSheet
      scope={siteScope(siteId)}
      recordType="site"
      recordId={siteId}
      title="Site notes"
      subtitle={site.name}
      submitLabel="Save notes"
      onClose={onClose}
    />
  );
}
