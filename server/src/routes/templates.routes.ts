import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import * as field from '@emw/core/records/fields';
import { templateSave } from '@emw/core/records/templates';
import * as z from 'zod';
import {
  publishTemplate,
  readTemplate,
  setTemplateRemoved,
  toTemplateAnswer,
} from '../services/templates/templates';
import { currentTemplateVersions } from '../base/records/currentTemplates';
import { defineRoute, idParam } from './define';

const listQuery = z.object({ removed: z.stringbool('Enter true or false.').default(false) });
const removal = z.object({
  values: z.strictObject(
    { removed: field.flag },
    'Send "removed" in "values". Publish any other change.',
  ),
});

export const templateRoutes = [
  defineRoute({
    method: 'get',
    path: '/templates',
    access: ROLES,
    async handle({ db, actor, request }) {
      const { removed } = listQuery.parse(request.query);
      const current = await currentTemplateVersions(db, actor.workspaceId, { removed });
      return {
        items: current.map(({ ordinal: _, ...version }) => toTemplateAnswer([version], removed)),
        next: null,
      };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/templates/:id',
    access: ROLES,
    handle: ({ db, actor, request }) => readTemplate(db, actor.workspaceId, idParam(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/templates',
    access: OFFICE_ROLES,
    handle: ({ db, dependencies, actor, body }) =>
      publishTemplate(db, actor.workspaceId, templateSave.parse(body), dependencies.now()),
  }),
  defineRoute({
    method: 'patch',
    path: '/templates/:id',
    access: OFFICE_ROLES,
    async handle({ db, actor: { workspaceId }, request, body }) {
      const { id } = await readTemplate(db, workspaceId, idParam(request));
      return setTemplateRemoved(db, workspaceId, id, removal.parse(body).values.removed);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/templates/:id/versions',
    access: OFFICE_ROLES,
    handle({ db, dependencies, actor, request, body }) {
      const input = templateSave.parse(body);
      return publishTemplate(db, actor.workspaceId, input, dependencies.now(), idParam(request));
    },
  }),
];
