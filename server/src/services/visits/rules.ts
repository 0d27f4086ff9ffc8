import {
  itemOfEntry,
  versionIdsEverOn,
  versionIdsOn,
  type VersionsByUnit,
} from '@emw/core/records/checklists';
import { listEditBetween, membersOf, partsOfPair } from '@emw/core/records/lists';
import { workerIdsOf } from '@emw/core/rules/crew';
import { isFinished } from '@emw/core/rules/finishedVisits';
import { difference } from 'es-toolkit';
import type { Row } from '../../base/records/tables';
import type { RecordRule, WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { unitsElsewhere } from '../register/rules';

const HAS_LEFT = 'This person is no longer on the team.';

function checkPlanning(context: WriteContext, write: RecordWrite<'visit'>): void {
  const { rows, deviceId } = context;
  const { before, after, isNew } = write;
  if (isNew && !deviceId && rows.get('request', after.requestId)?.status === 'closed') {
    write.refuse('invalid', 'Reopen this request before planning a visit.', 'requestId');
  }
  const hasLeft = (memberId: string): boolean => Boolean(rows.get('member', memberId)?.removedAt);
  if (write.changed('technicianId') && hasLeft(after.technicianId)) {
    write.refuse('invalid', HAS_LEFT, 'technicianId');
  }
  const gone = difference(after.helperIds, before?.helperIds ?? []).filter(hasLeft);
  if (gone.length > 0) write.refuse('invalid', HAS_LEFT, 'helperIds', gone);
  if (
    write.changed('equipmentIds') &&
    unitsElsewhere(context, after.siteId, after.equipmentIds, write.before?.equipmentIds)
  ) {
    write.refuse('invalid', 'Choose units that are at this site.', 'equipmentIds');
  }
  const forms = new Set([after.siteId, ...after.equipmentIds]);
  const { added } = listEditBetween(before?.unitTemplates ?? {}, after.unitTemplates);
  // A device's unit may have been taken off since, and its answers still need their checklist.
  if (!deviceId && added.some((pair) => !forms.has(partsOfPair(pair)[0]))) {
    write.refuse('invalid', 'Choose checklists only for units on this visit.', 'unitTemplates');
  }
}

const additionsOf = ({ equipmentIds, unitTemplates }: Row<'visit'>): string[] => [
  ...equipmentIds,
  ...membersOf(unitTemplates),
];

function addedByOf(
  { role, memberId }: WriteContext,
  { before, after }: RecordWrite<'visit'>,
): Record<string, string> | null {
  const earlier = new Set(additionsOf(before ?? after));
  const adders = additionsOf(after).flatMap((id) => {
    const adder = earlier.has(id) ? before?.addedBy?.[id] : role === 'technician' && memberId;
    return adder ? [[id, adder] as const] : [];
  });
  return adders.length > 0 ? Object.fromEntries(adders) : null;
}

function formerTemplatesOf({ before, after }: RecordWrite<'visit'>): VersionsByUnit | null {
  if (!before) return null;
  const unitIds = Object.keys({
    ...before.formerTemplates,
    ...before.unitTemplates,
    ...after.unitTemplates,
  });
  const lost = unitIds
    .map((id) => [id, difference(versionIdsEverOn(before, id), versionIdsOn(after, id))] as const)
    .filter(([, versionIds]) => versionIds.length > 0);
  return lost.length > 0 ? Object.fromEntries(lost) : null;
}

/** A device's visit must keep the units that it showed, removed since or not. */
async function requestedUnitsOf(
  { rows, deviceId }: WriteContext,
  unitIds: string[] = [],
): Promise<string[]> {
  if (deviceId) return unitIds;
  return (await rows.loadIds('equipment', unitIds)).flatMap(({ id, removed }) =>
    removed ? [] : id,
  );
}

export const visitRule: RecordRule<'visit'> = async (context, writes) => {
  for (const write of writes) {
    const { after } = write;
    const request = context.rows.get('request', after.requestId);
    after.equipmentIds ??= await requestedUnitsOf(context, request?.equipmentIds);
    if (write.isNew) {
      Object.assign(after, { siteId: request?.siteId, status: 'planned', needsCorrection: false });
    }
    after.addedBy = addedByOf(context, write);
    after.formerTemplates = formerTemplatesOf(write);
    // A correction may say that it was somebody else's work.
    if (isFinished(after)) after.performedBy = workerIdsOf(after)[0]!;
    checkPlanning(context, write);
  }
};

export const entryRule: RecordRule<'entry'> = ({ rows }, writes) => {
  for (const { after } of writes) {
    const item = itemOfEntry(rows.find, after);
    after.measure = item?.kind === 'reading' ? (item.unit ?? '') : null;
  }
};
