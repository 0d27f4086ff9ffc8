import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { templateSave } from '@emw/core/records/templates';
import { publishTemplate, readTemplate, toTemplateAnswer } from '../services/templates/templates';
import { currentTemplateVersions } from '../base/records/currentTemplates';
import { defineRoute, idParam } from './define';

export const templateRoutes = [
  defineRoute({
    method: 'get',
    path: '/templates',
    access: ROLES,
    async handle({ db, actor }) {
      const current = await currentTemplateVersions(db, actor.workspaceId);
      return { items: current.map((version) => toTemplateAnswer([version])), next: null };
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
    method: 'post',
    path: '/templates/:id/versions',
    access: OFFICE_ROLES,
    handle({ db, dependencies, actor, request, body }) {
      const input = templateSave.parse(body);
      return publishTemplate(db, actor.workspaceId, input, dependencies.now(), idParam(request));
    },
  }),
];
