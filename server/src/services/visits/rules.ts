import { formatLimit, LIMITS } from '@emw/core/limits';
import { answerProblem } from '@emw/core/records/templates';
import { FINISHED_STAYS, isFinished, PLACE_FIELDS } from '@emw/core/rules/finishedVisits';
import { unitsElsewhere } from '../register/rules';
import type { RecordRule, WriteContext } from '../../base/write/context';
import type { RecordWrite } from '../../base/write/recordWrite';

function checkPlanning(context: WriteContext, write: RecordWrite<'visit'>): void {
  const { rows, role, memberId, deviceId } = context;
  const { after, isNew } = write;
  if (isNew && role === 'technician' && after.technicianId !== memberId) {
    write.refuse('forbidden', 'Only the office can plan a visit for someone else.', 'technicianId');
  }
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
  const { before } = write;
  const moved = PLACE_FIELDS.find((field) => write.changed(field));
  if (moved && before && isFinished(before)) write.refuse('invalid', FINISHED_STAYS, moved);
  const isPlanner = role !== 'technician' || before?.createdBy === memberId;
  if (!isPlanner && before?.equipmentIds.some((id) => !after.equipmentIds.includes(id))) {
    write.refuse('forbidden', 'Only the office can take a unit off this visit.', 'equipmentIds');
  }
  const items = rows.get('templateVersion', after.templateVersionId)?.items.length ?? 0;
  if (items * after.equipmentIds.length > LIMITS.visitEntries) {
    const limit = formatLimit(LIMITS.visitEntries);
    const message = `A visit holds at most ${limit} entries (units times items). Plan it as several visits.`;
    write.refuse('invalid', message, 'templateVersionId');
  }
}

export const visitRule: RecordRule<'visit'> = (context, writes) => {
  for (const write of writes) {
    const { after } = write;
    const request = context.rows.get('request', after.requestId);
    after.equipmentIds ??= request?.equipmentIds ?? [];
    if (write.isNew) {
      Object.assign(after, { siteId: request?.siteId, status: 'planned', needsCorrection: false });
    }
    checkPlanning(context, write);
  }
};

export const entryRule: RecordRule<'entry'> = async ({ rows }, writes) => {
  const versionIdOf = ({ after }: RecordWrite<'entry'>): string =>
    rows.get('visit', after.visitId)?.templateVersionId ?? '';
  const versions = await rows.loadIds('templateVersion', writes.map(versionIdOf));
  const itemsByVersion = new Map(
    versions.map(({ id, items }) => [id, new Map(items.map((item) => [item.id, item]))]),
  );

  for (const write of writes) {
    const item = itemsByVersion.get(versionIdOf(write))?.get(write.after.itemId);
    if (!item) {
      write.refuse('invalid', "This item is not in the visit's template.");
      continue;
    }
    write.after.measure = item.kind === 'reading' ? (item.unit ?? '') : null;
    // Held values too: a conflict must offer only what can be chosen.
    for (const { change, value } of write.decided) {
      const problem = change.field === 'value' && answerProblem(item.kind, value as string | null);
      if (problem) write.refuse('invalid', `${item.label}: ${problem}`, 'value');
    }
  }
};
