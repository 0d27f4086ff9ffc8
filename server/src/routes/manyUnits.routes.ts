import { UNIT_ACTIONS, type UnitAction } from '@emw/core/business/manyUnits';
import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { omit } from 'es-toolkit';
import { RowCache } from '../base/records/rowCache';
import { withWriteLock } from '../base/write/context';
import { labelSheet } from '../services/register/labels';
import { actOnUnits } from '../services/register/manyUnits';
import { openWorkOf } from '../services/register/openWork';
import { countUnits, modelsAmong, unitsMatching } from '../services/register/selection';
import { defineExport, defineRoute, type ApiRoute, type RouteContext } from './define';

type Context = RouteContext<typeof ROLES>;

/** These take the query of the units list. */
const listOf = ({ db, dependencies, actor, query }: Context): [RowCache, object, Date] => [
  new RowCache(db, actor.workspaceId),
  omit(query, ['check']),
  dependencies.now(),
];

async function selectionOf(context: Context): Promise<{ rows: RowCache; unitIds: string[] }> {
  const [rows, query, now] = listOf(context);
  return { rows, unitIds: (await unitsMatching(rows, query, now)).map(({ id }) => id) };
}

const actionRoute = (action: UnitAction): ApiRoute =>
  defineRoute(`POST /equipment/selection/${action}`, {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, body }) =>
      withWriteLock(dependencies, actor, (context) => actOnUnits(context, action, body)),
  });

export const manyUnitsRoutes = [
  defineRoute('GET /equipment/count', {
    access: ROLES,
    handle: async (context) => ({ count: await countUnits(...listOf(context)) }),
  }),
  defineRoute('GET /equipment/models', {
    access: ROLES,
    handle: async (context) => ({ items: await modelsAmong(...listOf(context)), next: null }),
  }),
  defineExport('/equipment/selection/labels.pdf', ROLES, async (context) => {
    const { rows, unitIds } = await selectionOf(context);
    return labelSheet(rows, unitIds, 'Labels');
  }),
  defineRoute('GET /equipment/selection/open-work', {
    access: OFFICE_ROLES,
    async handle(context) {
      const { rows, unitIds } = await selectionOf(context);
      return openWorkOf(rows, { unitIds });
    },
  }),
  ...(Object.keys(UNIT_ACTIONS) as UnitAction[]).map(actionRoute),
];
