import { editRecord } from '../../src/base/write/edit';
import type { World } from './world';

export const isSiteRemoved = ({ oracle, stage }: World): boolean =>
  oracle.truth.records.get(`site/${stage.job.site.id}`).removed;

/** Removes the site or its first unit at a desk, or puts it back. */
export async function removeAtDesk(world: World) {
  const { chance, desk, stage, dependencies } = world;
  const [type, { id }] = chance.pick([
    ['site', stage.job.site],
    ['equipment', stage.job.units[0]],
  ] as const)!;
  const { removed, revs } = world.oracle.truth.records.get(`${type}/${id}`);
  const key = `${type}/${id}/removed`;
  desk.sees(key, removed);
  const typed = desk.types(key, !removed);
  const { status } = await world.serve(stage.office, (actor) =>
    editRecord(dependencies, actor, type, id, () => ({
      values: { removed: !removed },
      baseRevs: revs,
    })),
  );
  typed.saved = status === 200;
  world.tell(`the desk ${removed ? 'puts back' : 'removes'} the ${type} -> ${status}`);
  await world.observe(desk);
}
