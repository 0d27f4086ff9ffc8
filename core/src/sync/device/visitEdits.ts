import { union, uniqBy } from 'es-toolkit/array';
import {
  versionChoicesOf,
  versionIdsEverOn,
  versionIdsOfVisit,
  versionIdsOn,
} from '../../records/checklists';
import type { Editable } from '../../records/registry';
import type { CopiedValues } from '../../records/stored';
import { sortedByName } from '../../utils/text';
import { visitScope } from '../scopes';
import type { DeviceView, Edit } from './types';
import type { DownloadedVisit } from './visits';

export type ChecklistChoice = CopiedValues<'templateVersion'> & { id: string };

export const currentTemplatesOf = (view: DeviceView): ChecklistChoice[] =>
  sortedByName(
    view
      .all('templateVersion')
      .flatMap(({ id, values }) => (values.current ? { ...values, id } : [])),
    ({ name }) => name,
  );

/** One version of each template for a unit, and any other that it has. Without a unit, for a new one. */
export function checklistChoicesOf(
  view: DeviceView,
  { visit }: DownloadedVisit,
  unitId = '',
): ChecklistChoice[] {
  const held = (ids: string[]): ChecklistChoice[] =>
    ids.flatMap((id) => {
      const values = view.get('templateVersion', id)?.values;
      return values ? { ...values, id } : [];
    });
  const own = held(versionIdsOn(visit, unitId));
  const onVisit = held([...versionIdsEverOn(visit, unitId), ...versionIdsOfVisit(visit)]);
  const preferred = versionChoicesOf(onVisit, currentTemplatesOf(view));
  return versionChoicesOf(
    own,
    uniqBy(preferred, ({ templateId }) => templateId),
  );
}

function listsEdit(
  view: DeviceView,
  { id, visit, request }: DownloadedVisit,
  values: Partial<Pick<Editable<'visit'>, 'equipmentIds' | 'unitTemplates'>>,
): Edit {
  const seen = { ...visit, equipmentIds: visit.equipmentIds ?? request.equipmentIds };
  const shown = { values: seen, bases: view.get('visit', id)?.bases ?? {} };
  return { scope: visitScope(id), recordType: 'visit', recordId: id, values, shown };
}

const otherUnitsOf = ({ visit, request }: DownloadedVisit, unitId: string): string[] =>
  (visit.equipmentIds ?? request.equipmentIds).filter((each) => each !== unitId);

/** Without a checklist, the unit keeps whatever it had. */
export function unitAddition(
  view: DeviceView,
  downloaded: DownloadedVisit,
  unitId: string,
  versionId?: string,
): Edit {
  const { unitTemplates } = downloaded.visit;
  return listsEdit(view, downloaded, {
    equipmentIds: [...otherUnitsOf(downloaded, unitId), unitId],
    ...(versionId && {
      unitTemplates: {
        ...unitTemplates,
        [unitId]: union(unitTemplates[unitId] ?? [], [versionId]),
      },
    }),
  });
}

/** Its checklists stay, for the work that was recorded on them. */
export const unitRemoval = (view: DeviceView, downloaded: DownloadedVisit, unitId: string): Edit =>
  listsEdit(view, downloaded, { equipmentIds: otherUnitsOf(downloaded, unitId) });

export const checklistsEdit = (
  view: DeviceView,
  downloaded: DownloadedVisit,
  unitId: string,
  versionIds: string[],
): Edit =>
  listsEdit(view, downloaded, {
    unitTemplates: { ...downloaded.visit.unitTemplates, [unitId]: versionIds },
  });
