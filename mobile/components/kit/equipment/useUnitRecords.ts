import type { RecordType, Values } from '@emw/core/records/registry';
import type { CopiedValues } from '@emw/core/records/stored';
import type { Remote } from '@/lib/api/queries';
import { useRecords, type Labelled } from '@/lib/api/records';
import { useDevice } from '@/stores/device';

/** From the server or from a download. One added on this device has no label code until it syncs. */
export type Unit = CopiedValues<'equipment'> &
  Pick<Labelled<'equipment'>, 'id' | 'labels' | 'removedWith'>;

export interface UnitSource {
  unitId: string;
  /** Read from its site's download, so nothing can be added or removed. */
  downloaded: boolean;
}

const UNIT_FIELDS = {
  coverage: 'equipmentId',
  component: 'equipmentId',
  photo: 'ownerId',
} as const;

type Present<T extends RecordType> = Labelled<T> &
  (T extends 'photo' ? { fileKey: string } : unknown);

/** What belongs to a unit and has not been removed. */
export function useUnitRecords<T extends keyof typeof UNIT_FIELDS>(
  type: T,
  { unitId, downloaded }: UnitSource,
): Remote<Present<T>[]> {
  const field = UNIT_FIELDS[type];
  const remote = useRecords(type, downloaded ? null : { [field]: unitId, limit: 500 });
  const copies = useDevice(({ view }) => view.where(type, field as never, unitId));
  const all = downloaded ? copies.map(({ id, values }) => ({ id, ...values })) : remote.data;
  const data = all?.filter(({ removed, fileKey }: Values) => !removed && fileKey !== null);
  return { ...remote, data: data as Present<T>[] | undefined };
}
