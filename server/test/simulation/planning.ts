import { versionIdsOn } from '@emw/core/records/checklists';
import { canTakeChecklistOff, canTakeUnitOff } from '@emw/core/rules/writeRules';
import { checklistsEdit } from '@emw/core/sync/device/visitEdits';
import { isItemRecorded, type DownloadedVisit } from '@emw/core/sync/device/visits';
import { xor } from 'es-toolkit';
import { createRecord, editRecord } from '../../src/base/write/edit';
import type { Handset } from './handset';
import { isSiteRemoved } from './removing';
import { memberKeyOf, membersIn, valueAt } from './truth';
import type { World } from './world';

const HOUR = 3_600_000;

/** What a dispatcher changes on a visit, given the visit as their screen shows it. */
async function replanningOf(world: World, visit: any): Promise<Record<string, unknown>> {
  const { chance, stage, dependencies } = world;
  const kind = chance.pick([
    'move',
    'reassign',
    'cancel',
    'add',
    'take off',
    'help',
    'instruct',
    'checklists',
    'checklists',
  ]);
  if (kind === 'instruct') return { instructions: `mind ${world.fresh()}` };
  if (kind === 'help')
    return { helperIds: xor(visit.helperIds, [chance.pick(world.handsets)!.actor.memberId]) };
  if (kind === 'checklists') {
    const [unitId = visit.siteId] = visit.equipmentIds;
    const own = xor(visit.unitTemplates[unitId] ?? [], [chance.pick(stage.checklists)!.id]);
    return { unitTemplates: { ...visit.unitTemplates, [unitId]: own } };
  }
  if (kind === 'cancel')
    return { cancelReason: visit.cancelReason ? null : `shut ${world.fresh()}` };
  if (kind === 'reassign') return { technicianId: chance.pick(world.handsets)!.actor.memberId };
  if (kind === 'move') {
    const start = world.now + (24 + chance.below(100)) * HOUR;
    return { startAt: new Date(start).toISOString(), endAt: new Date(start + HOUR).toISOString() };
  }
  if (kind === 'take off' || isSiteRemoved(world)) {
    const leaving = chance.pick(visit.equipmentIds);
    return { equipmentIds: visit.equipmentIds.filter((id) => id !== leaving) };
  }
  const unit = { id: chance.uuid(), siteId: visit.siteId, name: `unit ${world.fresh()}` };
  await createRecord(dependencies, stage.office, 'equipment', unit);
  await world.observe(world.desk);
  return { equipmentIds: [...visit.equipmentIds, unit.id] };
}

/** Each field or member of a list that these values change, with its new value. */
const wordsOf = (visitId: string, shown: any, values: object): [string, unknown][] =>
  Object.entries(values).flatMap(([field, value]): [string, unknown][] => {
    if (value === null || typeof value !== 'object') return [[`visit/${visitId}/${field}`, value]];
    const members = membersIn(value);
    return xor(members, membersIn(shown[field])).map((member) => [
      memberKeyOf(visitId, field, member),
      members.includes(member) || null,
    ]);
  });

/** Makes an edit of a visit's lists, as someone who has them in front of them. */
export function editLists(handset: Handset, edit: any) {
  const { person, engine } = handset;
  const typed = wordsOf(edit.recordId, edit.shown.values, edit.values).map(([key, value]) => {
    person.sees(key, value ? null : true);
    return person.types(key, value);
  });
  return handset.save(typed, () => engine.edit(edit));
}

/** Opens a visit in the planner. The returned function changes it, however stale the screen is. */
export function beginReplanning(world: World) {
  const { chance, desk, stage, dependencies } = world;
  const id = chance.percent(60) ? world.visitIds[0] : chance.pick(world.visitIds)!;
  const shown = world.oracle.truth;
  const visit = shown.records.get(`visit/${id}`);
  return async () => {
    if (!visit) return;
    const values = await replanningOf(world, visit);
    const words = wordsOf(id, visit, values).filter(
      ([key, value]) => valueAt(shown, key) !== value,
    );
    const typed = words.map(([key, value]) => {
      desk.sees(key, valueAt(shown, key));
      return desk.types(key, value);
    });
    const { status } = await world.serve(stage.office, (actor) =>
      editRecord(dependencies, actor, 'visit', id, () => ({ values, baseRevs: visit.revs })),
    );
    for (const one of typed) one.saved = status === 200;
    world.tell(`the desk saves ${JSON.stringify(values)} on ${id.slice(0, 4)} -> ${status}`);
    await world.observe(desk);
  };
}

/** Adds a unit found on site, or takes off one that the screen offers to. */
export async function changeUnits(world: World, handset: Handset, { id, siteId }: DownloadedVisit) {
  const { chance } = world;
  const { engine } = handset;
  const shown = engine.view.get('visit', id)!;
  const { author } = engine.view;
  const listed = shown.values.equipmentIds;
  if (!listed || !author) return;
  const leaving =
    chance.percent(40) &&
    chance.pick(listed.filter((unit) => canTakeUnitOff(author, shown.values, unit)));
  const unitId = leaving || chance.uuid();
  const scope = `visit:${id}`;
  if (!leaving) {
    const values = { siteId, name: `unit ${world.fresh()}` };
    await handset.create({ scope, recordType: 'equipment', recordId: unitId, values });
  }
  const values = {
    equipmentIds: leaving ? listed.filter((one) => one !== unitId) : [...listed, unitId],
  };
  await editLists(handset, { scope, recordType: 'visit', recordId: id, values, shown });
}

/** Ticks a checklist of the first unit, or unticks one where the screen offers that. */
export async function changeChecklists(
  world: World,
  handset: Handset,
  downloaded: DownloadedVisit,
) {
  const { view } = handset.engine;
  const { visit, units } = downloaded;
  const { id, items } = world.chance.pick(world.stage.checklists)!;
  const had = versionIdsOn(visit, units[0].id);
  const next = xor(had, [id]);
  const isAnswered = items.some((item) =>
    isItemRecorded(view, downloaded.id, units[0].id, item.id),
  );
  const stays =
    isAnswered || !view.author || !canTakeChecklistOff(view.author, visit, units[0].id, id);
  if (next.length === 0 || (had.includes(id) && stays)) return;
  world.tell(`${handset.name} gives ${downloaded.id.slice(0, 4)} the checklists ${next}`);
  await editLists(handset, checklistsEdit(view, downloaded, units[0].id, next));
}
