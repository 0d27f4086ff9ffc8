import { OFFICE_ROLES } from '@emw/core/records/define';
import { flag, oneOf, text } from '@emw/core/records/fields';
import { DATE_ORDERS, REGISTER_FIELDS } from '@emw/core/records/registerFile';
import { attempt, mapKeys, omitBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import * as z from 'zod';
import { withUpload } from '../middleware/uploads';
import { sendCsv } from '../base/files/csv';
import { RowCache } from '../base/records/rowCache';
import { pageQuery } from '../database/paging';
import { linesToExport, REGISTER_CSV } from '../services/exports/registerCsv';
import { fieldNamed } from '../services/imports/file/columns';
import { importRegister } from '../services/imports/importRegister';
import { listImports, readRun } from '../services/imports/runs';
import { unitIdsMadeBy } from '../services/imports/steps';
import { undoImport } from '../services/imports/undo';
import { labelSheet } from '../services/register/labels';
import { defineExport, defineRoute } from './define';

const MAPPING_HELP = `Send the mapping as JSON from field to header, such as {"serial": "S/N"}. The fields are ${REGISTER_FIELDS.join(', ')}.`;

const ANSWERS_HELP = `Send the answers as JSON from a question's id to a choice's value, such as {"unit-2": "new"}.`;

const json = (help: string) =>
  z.string(help).transform((sent): unknown => attempt(() => JSON.parse(sent))[1]);

const mapping = json(MAPPING_HELP)
  .pipe(z.record(z.string(), z.string(MAPPING_HELP).nullable(), MAPPING_HELP))
  .refine((sent) => Object.keys(sent).every(fieldNamed), MAPPING_HELP)
  .transform((sent) => mapKeys(sent, (_, name) => fieldNamed(name) ?? name));

const dryRun = flag.or(z.stringbool('Enter true or false.')).default(false);

const importOptions = z.object({
  dryRun,
  dateOrder: oneOf(DATE_ORDERS).optional(),
  mapping: mapping.default({}),
  answers: json(ANSWERS_HELP)
    .pipe(z.record(z.string(), z.string(ANSWERS_HELP), ANSWERS_HELP))
    .default({}),
  encoding: text
    .refine(
      (name) => iconv.encodingExists(name),
      'Name an encoding, such as windows-1250 or macintosh.',
    )
    .optional(),
  sheet: z.string().optional(),
  customer: text.optional(),
});

/** A dry run asked for in the address must never be taken for the real thing. */
const optionsIn = ({ query, body }: { query: object; body?: object }): object =>
  omitBy(
    { ...query, ...body } as Record<string, unknown>,
    (value, name) => value === '' && name !== 'dryRun',
  );

export const importRoutes = [
  defineRoute('POST /imports/equipment', {
    access: OFFICE_ROLES,
    handle: (context) =>
      withUpload(context, (upload) => {
        const { dependencies, actor, request } = context;
        return importRegister(dependencies, actor, upload, importOptions.parse(optionsIn(request)));
      }),
  }),
  defineRoute('GET /imports', {
    access: OFFICE_ROLES,
    handle: ({ db, actor, query }) => listImports(db, actor.workspaceId, pageQuery.parse(query)),
  }),
  defineRoute('POST /imports/:id/undo', {
    access: OFFICE_ROLES,
    handle({ dependencies, actor, request, id }) {
      const options = z.object({ dryRun }).parse(optionsIn(request));
      return undoImport(dependencies, actor, id, options.dryRun);
    },
  }),
  defineExport('/imports/:id/labels.pdf', OFFICE_ROLES, async ({ db, actor, id }) => {
    const unitIds = await unitIdsMadeBy(db, await readRun(db, actor.workspaceId, id));
    return labelSheet(new RowCache(db, actor.workspaceId), unitIds, 'Labels');
  }),
  defineRoute('GET /exports/equipment.csv', {
    access: OFFICE_ROLES,
    handle: ({ db, actor, response }) =>
      sendCsv(response, 'equipment.csv', REGISTER_CSV, linesToExport(db, actor.workspaceId)),
  }),
];
