import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import * as field from '@emw/core/records/fields';
import { labelCodeIn } from '@emw/core/rules/labels';
import * as z from 'zod';
import { ApiError } from '../errors';
import { listRecords } from '../base/reads/list';
import { RowCache } from '../base/records/rowCache';
import { siteLabels, unitLabel } from '../services/register/labels';
import { openWorkOn, type OpenWorkOwner } from '../services/register/openWork';
import { readTimeline } from '../services/register/timeline';
import { searchWorkspace } from '../services/search/search';
import { defineExport, defineRoute, type ApiRoute } from './define';
import { manyUnitsRoutes } from './manyUnits.routes';

const searchQuery = z.object({ q: field.text.default('') });

const labelRoute = (path: string, fileOf: typeof unitLabel): ApiRoute =>
  defineExport(path, ROLES, ({ db, actor, id }) => fileOf(new RowCache(db, actor.workspaceId), id));

const openWorkRoute = (collection: string, type: OpenWorkOwner): ApiRoute =>
  defineRoute(`GET /${collection}/:id/open-work`, {
    access: OFFICE_ROLES,
    handle: ({ db, actor, id }) => openWorkOn(new RowCache(db, actor.workspaceId), type, id),
  });

export const registerRoutes = [
  // First, since `/equipment/:id` would answer for them.
  ...manyUnitsRoutes,
  openWorkRoute('customers', 'customer'),
  openWorkRoute('sites', 'site'),
  openWorkRoute('equipment', 'equipment'),
  openWorkRoute('maintenance-plans', 'maintenancePlan'),
  openWorkRoute('templates', 'template'),
  defineRoute('GET /search', {
    access: ROLES,
    handle: ({ db, actor, query }) => searchWorkspace(db, actor, searchQuery.parse(query).q),
  }),
  defineRoute('GET /equipment/:id/timeline', {
    access: ROLES,
    handle: ({ db, actor, id, query }) =>
      readTimeline(new RowCache(db, actor.workspaceId), id, query),
  }),
  labelRoute('/equipment/:id/label.pdf', unitLabel),
  labelRoute('/sites/:id/labels.pdf', siteLabels),
  defineRoute('GET /labels/:code', {
    access: ROLES,
    async handle({ db, actor, request }) {
      const qrCode = labelCodeIn(String(request.params.code));
      const page = qrCode
        ? await listRecords(db, actor.workspaceId, 'equipment', { qrCode, removed: 'any' })
        : null;
      // Another firm's code and an unknown one get the same answer, so neither can be probed.
      if (!page?.items[0]) throw new ApiError(404, 'not_authorized', 'Not authorized');
      return page.items[0];
    },
  }),
];
