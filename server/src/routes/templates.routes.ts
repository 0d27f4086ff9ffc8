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
import { defineRoute } from './define';

const listQuery = z.object({ removed: z.stringbool('Enter true or false.').default(false) });
const removal = z.object({
  values: z.strictObject(
    { removed: field.flag },
    'Send "removed" in "values". Publish any other change.',
  ),
});

export const templateRoutes = [
  defineRoute('GET /templates', {
    access: ROLES,
    async handle({ db, actor, query }) {
      const { removed } = listQuery.parse(query);
      const current = await currentTemplateVersions(db, actor.workspaceId, { removed });
      return {
        items: current.map(({ ordinal: _, ...version }) => toTemplateAnswer([version], removed)),
        next: null,
      };
    },
  }),
  defineRoute('GET /templates/:id', {
    access: ROLES,
    handle: ({ db, actor, id }) => readTemplate(db, actor.workspaceId, id),
  }),
  defineRoute('POST /templates', {
    access: OFFICE_ROLES,
    handle: ({ db, dependencies, actor, body }) =>
      publishTemplate(db, actor.workspaceId, templateSave.parse(body), dependencies.now()),
  }),
  defineRoute('PATCH /templates/:id', {
    access: OFFICE_ROLES,
    async handle({ db, actor: { workspaceId }, id, body }) {
      await readTemplate(db, workspaceId, id);
      return setTemplateRemoved(db, workspaceId, id, removal.parse(body).values.removed);
    },
  }),
  defineRoute('POST /templates/:id/versions', {
    access: OFFICE_ROLES,
    handle({ db, dependencies, actor, id, body }) {
      const input = templateSave.parse(body);
      return publishTemplate(db, actor.workspaceId, input, dependencies.now(), id);
    },
  }),
];
