import { templateItemsOf } from '@emw/core/records/subjects';
import type { RecordRule, WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';
import { unitsElsewhere } from '../register/rules';

function checkPlanning(context: WriteContext, write: RecordWrite<'visit'>): void {
  const { rows, deviceId } = context;
  const { after, isNew } = write;
  if (isNew && !deviceId && rows.get('request', after.requestId)?.status === 'closed') {
    write.refuse('invalid', 'Reopen this request before planning a visit.', 'requestId');
  }
  if (write.changed('technicianId') && rows.get('member', after.technicianId)?.removedAt) {
    write.refuse('invalid', 'This person is no longer on the team.', 'technicianId');
  }
  if (
    write.changed('equipmentIds') &&
    unitsElsewhere(context, after.siteId, after.equipmentIds, write.before?.equipmentIds)
  ) {
    write.refuse('invalid', 'Choose units that are at this site.', 'equipmentIds');
  }
}

function addedByOf(
  { role, memberId }: WriteContext,
  { before, after }: RecordWrite<'visit'>,
): Record<string, string> | null {
  const earlier = new Set(before?.equipmentIds ?? after.equipmentIds);
  const adders = after.equipmentIds.flatMap((id) => {
    const adder = earlier.has(id) ? before?.addedBy?.[id] : role === 'technician' && memberId;
    return adder ? [[id, adder] as const] : [];
  });
  return adders.length > 0 ? Object.fromEntries(adders) : null;
}

export const visitRule: RecordRule<'visit'> = (context, writes) => {
  for (const write of writes) {
    const { after } = write;
    const request = context.rows.get('request', after.requestId);
    after.equipmentIds ??= request?.equipmentIds ?? [];
    if (write.isNew) {
      Object.assign(after, { siteId: request?.siteId, status: 'planned', needsCorrection: false });
    }
    after.addedBy = addedByOf(context, write);
    checkPlanning(context, write);
  }
};

export const entryRule: RecordRule<'entry'> = ({ rows }, writes) => {
  for (const { after } of writes) {
    const item = templateItemsOf(rows.find, after.visitId)?.find(({ id }) => id === after.itemId);
    after.measure = item?.kind === 'reading' ? (item.unit ?? '') : null;
  }
};
