import { LIMITS } from '@emw/core/limits';
import { ROLES } from '@emw/core/records/define';
import { packAnswer, unpackChanges } from '@emw/core/sync/packing';
import { copiesRequest, devicePosition, syncRequest } from '@emw/core/sync/wire';
import { attempt, isPlainObject } from 'es-toolkit';
import * as z from 'zod';
import { notFound } from '../errors';
import { readHistory } from '../services/history/readHistory';
import { drawDuePdfs } from '../services/reports/keptPdfs';
import { listConflicts } from '../base/sync/listConflicts';
import { downloadVisits, synchronize } from '../base/sync/sync';
import { defineRoute } from './define';

const downloadQuery = z.object({
  ids: z
    .string('Name the visits to download.')
    .transform((list) => list.toLowerCase().split(',').filter(Boolean))
    .refine(
      (ids) => ids.length <= LIMITS.syncScopes,
      `A download names at most ${LIMITS.syncScopes} visits.`,
    ),
  held: z
    .string()
    .transform((json, context): unknown => {
      const [, tags] = attempt(() => JSON.parse(json) as unknown);
      if (!tags) context.addIssue('Give the held tags as a JSON object.');
      return tags;
    })
    .optional(),
  room: z.coerce.number().optional(),
});

export const syncRoutes = [
  defineRoute('POST /sync', {
    access: ROLES,
    // Reading and repeating stay possible; a new batch is checked where it is decided.
    worksAfterTrial: true,
    async handle({ dependencies, actor, body, response }) {
      // Every sync asks once it is answered, which takes up what a crash left undrawn.
      response.once('finish', () => void drawDuePdfs(dependencies, actor.workspaceId));
      const sent = body as { changes?: unknown };
      if (!isPlainObject(sent.changes))
        return synchronize(dependencies, actor, syncRequest.parse(sent));
      const changes = unpackChanges(sent.changes);
      const request = syncRequest.parse({ ...sent, changes });
      return packAnswer(await synchronize(dependencies, actor, request), changes);
    },
  }),
  defineRoute('GET /visits/download', {
    access: ROLES,
    handle({ dependencies, actor, query }) {
      const position = query.deviceId ? devicePosition.parse(query) : undefined;
      const { ids, ...copies } = downloadQuery.parse(query);
      return downloadVisits(dependencies, actor, ids, position, copiesRequest.parse(copies));
    },
  }),
  defineRoute('GET /conflicts', {
    access: ROLES,
    handle: ({ db, actor, query }) => listConflicts(db, actor, query),
  }),
  defineRoute('GET /conflicts/:id', {
    access: ROLES,
    async handle({ db, actor, id }) {
      const [conflict] = (await listConflicts(db, actor, { id: id })).items;
      if (!conflict) throw notFound('conflict');
      return conflict;
    },
  }),
  defineRoute('GET /history', {
    access: ROLES,
    handle: ({ db, actor, query }) => readHistory(db, actor, query),
  }),
];
