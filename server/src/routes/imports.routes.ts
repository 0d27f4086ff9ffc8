import { OFFICE_ROLES } from '@emw/core/records/define';
import { oneOf } from '@emw/core/records/fields';
import { DATE_ORDERS, REGISTER_FIELDS } from '@emw/core/records/registerFile';
import { attempt, mapKeys } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import * as z from 'zod';
import { withUpload } from '../middleware/uploads';
import { sendCsv } from '../base/files/csv';
import { REGISTER_CSV, unitsToExport } from '../services/exports/registerCsv';
import { fieldNamed } from '../services/imports/columns';
import { importRegister } from '../services/imports/importRegister';
import { defineRoute } from './define';

const MAPPING_HELP = `Send the mapping as JSON from field to header, such as {"serial": "S/N"}. The fields are ${REGISTER_FIELDS.join(', ')}.`;

const mapping = z
  .string(MAPPING_HELP)
  .transform((json): unknown => attempt(() => JSON.parse(json))[1])
  .pipe(z.record(z.string(), z.string(MAPPING_HELP).nullable(), MAPPING_HELP))
  .refine((sent) => Object.keys(sent).every(fieldNamed), MAPPING_HELP)
  .transform((sent) => mapKeys(sent, (_, name) => fieldNamed(name) ?? name));

const importOptions = z.object({
  dryRun: z.stringbool('Enter true or false.').default(false),
  dateOrder: oneOf(DATE_ORDERS).optional(),
  mapping: mapping.default({}),
});

export const importRoutes = [
  defineRoute({
    method: 'post',
    path: '/imports/equipment',
    access: OFFICE_ROLES,
    handle: (context) =>
      withUpload(context, async ({ path }) => {
        const { dependencies, actor, request } = context;
        // A dry run asked for in the address must never be taken for the real thing.
        const options = importOptions.parse({ ...request.query, ...request.body });
        return importRegister(dependencies, actor, await readFile(path), options);
      }),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/equipment.csv',
    access: OFFICE_ROLES,
    handle: async ({ db, actor, response }) =>
      sendCsv(response, 'equipment.csv', REGISTER_CSV, await unitsToExport(db, actor.workspaceId)),
  }),
];
