import { UNIT_ACTIONS, type UnitAction } from '@emw/core/business/manyUnits';
import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { omit } from 'es-toolkit';
import { RowCache } from '../base/records/rowCache';
import { withWriteLock } from '../base/write/context';
import { sendExport } from '../services/exports/send';
import { labelSheet } from '../services/register/labels';
import { actOnUnits } from '../services/register/manyUnits';
import { openWorkOf } from '../services/register/openWork';
import { countUnits, modelsAmong, unitsMatching } from '../services/register/selection';
import { defineRoute, type ApiRoute, type RouteContext } from './define';

type Context = RouteContext<typeof ROLES>;

/** These take the query of the units list. */
const listOf = ({ db, dependencies, actor, request }: Context): [RowCache, object, Date] => [
  new RowCache(db, actor.workspaceId),
  omit(request.query, ['check']),
  dependencies.now(),
];

async function selectionOf(context: Context): Promise<{ rows: RowCache; unitIds: string[] }> {
  const [rows, query, now] = listOf(context);
  return { rows, unitIds: (await unitsMatching(rows, query, now)).map(({ id }) => id) };
}

const actionRoute = (action: UnitAction): ApiRoute =>
  defineRoute({
    method: 'post',
    path: `/equipment/selection/${action}`,
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, body }) =>
      withWriteLock(dependencies, actor, (context) => actOnUnits(context, action, body)),
  });

export const manyUnitsRoutes = [
  defineRoute({
    method: 'get',
    path: '/equipment/count',
    access: ROLES,
    handle: async (context) => ({ count: await countUnits(...listOf(context)) }),
  }),
  defineRoute({
    method: 'get',
    path: '/equipment/models',
    access: ROLES,
    handle: async (context) => ({ items: await modelsAmong(...listOf(context)), next: null }),
  }),
  defineRoute({
    method: 'get',
    path: '/equipment/selection/labels.pdf',
    access: ROLES,
    async handle(context) {
      const { rows, unitIds } = await selectionOf(context);
      await sendExport(context, await labelSheet(rows, unitIds, 'Labels'));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/equipment/selection/open-work',
    access: OFFICE_ROLES,
    async handle(context) {
      const { rows, unitIds } = await selectionOf(context);
      return openWorkOf(rows, { unitIds });
    },
  }),
  ...(Object.keys(UNIT_ACTIONS) as UnitAction[]).map(actionRoute),
];
