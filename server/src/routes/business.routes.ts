import { evidencePackInput } from '@emw/core/business/evidence';
import { periodInput } from '@emw/core/business/period';
import { OFFICE_ROLES } from '@emw/core/records/define';
import { id } from '@emw/core/records/fields';
import { pageQuery } from '../database/paging';
import { evidenceOf } from '../services/evidence/candidates';
import {
  createEvidencePack,
  evidencePackExport,
  findUnit,
  listEvidencePacks,
} from '../services/evidence/packs';
import { sendExport } from '../services/exports/send';
import { workspaceExport } from '../services/exports/workspace';
import { readIndicators } from '../services/indicators/indicators';
import { defineRoute, idParam } from './define';

const packsQuery = pageQuery.extend({ equipmentId: id.optional() });

export const businessRoutes = [
  defineRoute({
    method: 'get',
    path: '/indicators',
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, request }) =>
      readIndicators(dependencies, actor, periodInput.parse(request.query)),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/workspace.zip',
    access: ['owner'],
    async handle(context) {
      const skipMissing = context.request.query.skipMissing === 'true';
      const file = await workspaceExport(context.dependencies, context.actor, skipMissing);
      await sendExport(context, file);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/equipment/:id/evidence',
    access: OFFICE_ROLES,
    handle: async ({ db, actor, request }) => ({
      items: await evidenceOf(db, actor, await findUnit(db, actor, idParam(request))),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/evidence-packs',
    access: OFFICE_ROLES,
    handle: ({ db, actor, request }) =>
      listEvidencePacks(db, actor, packsQuery.parse(request.query)),
  }),
  defineRoute({
    method: 'post',
    path: '/evidence-packs',
    access: OFFICE_ROLES,
    // Choosing the files is the first step of an export, and changes no record.
    worksAfterTrial: true,
    handle: ({ dependencies, actor, body }) =>
      createEvidencePack(dependencies, actor, evidencePackInput.parse(body)),
  }),
  defineRoute({
    method: 'get',
    path: '/evidence-packs/:id/export.zip',
    access: OFFICE_ROLES,
    async handle(context) {
      const { dependencies, actor, request } = context;
      await sendExport(context, await evidencePackExport(dependencies, actor, idParam(request)));
    },
  }),
];
