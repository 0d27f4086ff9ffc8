import { useState, type ReactElement } from 'react';
import { unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import type { Edit } from '@emw/core/sync/device/types';
import type { DownloadedVisit } from '@emw/core/sync/device/visits';
import { siteScope, visitScope } from '@emw/core/sync/scopes';
import { matchingOptions, type Option } from '@/components/kit/form/options';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { PlusIcon, SearchIcon } from '@/constants/icons';
import { attempt } from '@/lib/attempt';
import { device, useDevice } from '@/stores/device';
import { DeviceFormSheet } from './DeviceFormSheet';
import { useVisitForm } from './visitForm';

const MOST_SHOWN = 30;

function membershipEdit(
  { id, visit, request }: DownloadedVisit,
  unitId: string,
  isOn: boolean,
): Edit {
  const equipmentIds = visit.equipmentIds ?? request.equipmentIds;
  const others = equipmentIds.filter((each) => each !== unitId);
  const values = { equipmentIds: isOn ? [...others, unitId] : others };
  const shown = { values: { equipmentIds }, bases: device().view.get('visit', id)?.bases ?? {} };
  return { scope: visitScope(id), recordType: 'visit', recordId: id, values, shown };
}

export function setUnitOnVisit(downloaded: DownloadedVisit, unitId: string, isOn: boolean): void {
  const failure = isOn ? 'The unit was not added' : 'The unit was not taken off';
  void attempt(failure, () => device().edit(membershipEdit(downloaded, unitId, isOn)));
}

/** The units in service at a site that this device holds. */
export function useUnitOptions(siteId: string): Option[] {
  return useDevice(({ view }) => view.where('equipment', 'siteId', siteId))
    .filter(({ values }) => !values.retired)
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
  return (
    <DeviceFormSheet
      {...sheet}
      scope={siteScope(siteId)}
      recordType="equipment"
      recordId={unitId}
      create={unitId ? undefined : { values: { siteId }, draftId: id }}
      alongWith={(recordId) => (unitId ? [] : [membershipEdit(downloaded, recordId, true)])}
      title={unitId ? 'Edit unit' : 'New unit'}
      subtitle={unitId ? site.name : `It is added to ${site.name} and to this visit.`}
      submitLabel="Save unit"
    />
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
  const found = matchingOptions(options, search);

  function add(unitId: string): void {
    setUnitOnVisit(downloaded, unitId, true);
    onClose();
    onAdded(unitId);
  }

  return (
    <Sheet visible title="Add to this visit" subtitle={downloaded.site.name} onClose={onClose}>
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
