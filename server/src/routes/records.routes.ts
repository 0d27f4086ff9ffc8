import { OFFICE_ROLES, ROLES } from '@emw/core/records/define';
import { canCreate, canEdit, canRead } from '@emw/core/records/permissions';
import { definitionOf, RECORD_TYPES, type RecordType } from '@emw/core/records/registry';
import * as z from 'zod';
import { createRecord, editRecord } from '../base/write/edit';
import { listRecords } from '../base/reads/list';
import { readRecord } from '../base/reads/read';
import { RowCache } from '../base/records/rowCache';
import { defineRoute, type ApiRoute } from './define';

export const baseRevs = z
  .record(z.string(), z.string().max(200).nullable(), 'Send the revs that you saw as "baseRevs".')
  .default({});

const recordEdit = z.object({
  values: z.record(z.string(), z.unknown(), 'Send the changed fields as "values".'),
  baseRevs,
});

function routesOf(type: RecordType): ApiRoute[] {
  const { collection, fields } = definitionOf(type);
  const path = `/${collection}`;
  const readers = ROLES.filter((role) => canRead(role, type));
  // An entry is never created: it exists by its address.
  const creators = ROLES.filter((role) => type !== 'entry' && canCreate(role, type));
  const editors = ROLES.filter((role) =>
    Object.keys(fields).some((field) => canEdit(role, type, field, true)),
  );
  return [
    defineRoute(`GET ${path}`, {
      access: readers,
      handle: ({ db, dependencies, actor, query }) =>
        listRecords(db, actor.workspaceId, type, query, { now: dependencies.now() }),
    }),
    defineRoute(`GET ${path}/:id`, {
      access: readers,
      handle: ({ db, actor, request }) =>
        readRecord(new RowCache(db, actor.workspaceId), type, String(request.params.id)),
    }),
    defineRoute(`POST ${path}`, {
      access: creators,
      handle: ({ dependencies, actor, body }) => createRecord(dependencies, actor, type, body),
    }),
    defineRoute(`PATCH ${path}/:id`, {
      access: editors,
      handle: ({ dependencies, actor, request, body }) =>
        editRecord(dependencies, actor, type, String(request.params.id), () =>
          recordEdit.parse(body),
        ),
    }),
  ].filter(({ access }) => access.length > 0);
}

export const recordRoutes = [
  defineRoute('POST /requests/:id/close', {
    access: OFFICE_ROLES,
    handle: ({ dependencies, actor, id }) =>
      editRecord(dependencies, actor, 'request', id, ({ revs }) => ({
        values: { status: 'closed' },
        baseRevs: revs,
      })),
  }),
  ...RECORD_TYPES.flatMap(routesOf),
];
