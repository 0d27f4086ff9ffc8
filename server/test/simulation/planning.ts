import { canTakeUnitOff } from '@emw/core/rules/writeRules';
import type { DownloadedVisit } from '@emw/core/sync/device/visits';
import { createRecord, editRecord } from '../../src/base/write/edit';
import type { Handset } from './handset';
import { unitKeyOf, valueAt } from './truth';
import type { World } from './world';

const HOUR = 3_600_000;

/** What a dispatcher changes on a visit, given the visit as their screen shows it. */
async function replanningOf(world: World, visit: any): Promise<Record<string, unknown>> {
  const { chance, stage, dependencies } = world;
  const kind = chance.pick(['move', 'reassign', 'cancel', 'add', 'take off']);
  if (kind === 'cancel')
    return { cancelReason: visit.cancelReason ? null : `shut ${world.fresh()}` };
  if (kind === 'reassign') return { technicianId: chance.pick(world.handsets)!.actor.memberId };
  if (kind === 'move') {
    const start = world.now + (24 + chance.below(100)) * HOUR;
    return { startAt: new Date(start).toISOString(), endAt: new Date(start + HOUR).toISOString() };
  }
  if (kind === 'take off') {
    const leaving = chance.pick(visit.equipmentIds);
    return { equipmentIds: visit.equipmentIds.filter((id) => id !== leaving) };
  }
  const unit = { id: chance.uuid(), siteId: visit.siteId, name: `unit ${world.fresh()}` };
  await createRecord(dependencies, stage.office, 'equipment', unit);
  await world.observe(world.desk);
  return { equipmentIds: [...visit.equipmentIds, unit.id] };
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
    const { equipmentIds = visit.equipmentIds, ...fields } = values as any;
    const units = [...new Set<string>([...visit.equipmentIds, ...equipmentIds])];
    const words = [
      ...Object.entries(fields).map(([field, value]) => [`visit/${id}/${field}`, value]),
      ...units.map((unit) => [unitKeyOf(id, unit), equipmentIds.includes(unit) || null]),
    ].filter(([key, value]) => valueAt(shown, key as string) !== value) as [string, unknown][];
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
  const { engine, person } = handset;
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
  const key = unitKeyOf(id, unitId);
  const values = {
    equipmentIds: leaving ? listed.filter((one) => one !== unitId) : [...listed, unitId],
  };
  person.sees(key, leaving ? true : null);
  await handset.save([person.types(key, leaving ? null : true)], () =>
    engine.edit({ scope, recordType: 'visit', recordId: id, values, shown }),
  );
}
