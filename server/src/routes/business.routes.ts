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
import { workspaceExport } from '../services/exports/workspace';
import { readIndicators } from '../services/indicators/indicators';
import { defineExport, defineRoute } from './define';

const packsQuery = pageQuery.extend({ equipmentId: id.optional() });

export const businessRoutes = [
  defineRoute('GET /indicators', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, query }) =>
      readIndicators(dependencies, actor, periodInput.parse(query)),
  }),
  defineExport('/exports/workspace.zip', ['owner'], ({ dependencies, actor, query }) =>
    workspaceExport(dependencies, actor, query.skipMissing === 'true'),
  ),
  defineRoute('GET /equipment/:id/evidence', {
    access: OFFICE_ROLES,
    handle: async ({ db, actor, id }) => ({
      items: await evidenceOf(db, actor, await findUnit(db, actor, id)),
    }),
  }),
  defineRoute('GET /evidence-packs', {
    access: OFFICE_ROLES,
    handle: ({ db, actor, query }) => listEvidencePacks(db, actor, packsQuery.parse(query)),
  }),
  defineRoute('POST /evidence-packs', {
    access: OFFICE_ROLES,
    // Choosing the files is the first step of an export, and changes no record.
    worksAfterTrial: true,
    handle: ({ dependencies, actor, body }) =>
      createEvidencePack(dependencies, actor, evidencePackInput.parse(body)),
  }),
  defineExport('/evidence-packs/:id/export.zip', OFFICE_ROLES, ({ dependencies, actor, id }) =>
    evidencePackExport(dependencies, actor, id),
  ),
];
