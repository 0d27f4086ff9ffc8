// The schema `copies` holds only what triggers derive from the tables, so no writer can forget it.
// It is in no backup and no migration: it is built anew whenever these definitions or the tables'
// format differ from those that it was built for.
import { createHash } from 'node:crypto';
import { BOARD_DEFINITIONS, BOARD_WATCHES } from './board';
import { LACKING_DEFINITIONS, LACKING_WATCHES } from './lackingFiles';
import { PART_NAME_DEFINITIONS, PART_NAME_WATCHES } from './partNames';
import { PAST_DEFINITIONS, PAST_WATCHES } from './past';
import { STAMP_DEFINITIONS, STAMP_WATCHES } from './stamps';
import { UNIT_DEFINITIONS, UNIT_WATCHES } from './units';
import { fillingOf, triggersOf } from './watch';

/** Raise it when a copy's records or the search columns change without a migration. */
const COPY_FORMAT = 1;

// The past is read from the named units, so those are kept first.
const WATCHES = [
  ...UNIT_WATCHES,
  ...PAST_WATCHES,
  ...LACKING_WATCHES,
  ...PART_NAME_WATCHES,
  ...STAMP_WATCHES,
  ...BOARD_WATCHES,
];

const STATEMENTS = [
  'create schema copies',
  ...[UNIT_DEFINITIONS, PAST_DEFINITIONS, LACKING_DEFINITIONS, STAMP_DEFINITIONS].flat(),
  ...BOARD_DEFINITIONS,
  ...PART_NAME_DEFINITIONS,
  ...WATCHES.flatMap(fillingOf),
  ...[...new Set(WATCHES.map(({ table }) => table))].flatMap((table) =>
    triggersOf(
      table,
      WATCHES.filter((watch) => watch.table === table),
    ),
  ),
];

export const COPY_SCHEMA_VERSION = createHash('sha256')
  .update(JSON.stringify([COPY_FORMAT, STATEMENTS]))
  .digest('hex');

/** `build` is part of every tag, so none outlives the stamps that it was made from. */
export const CREATE_COPY_SCHEMA = [
  ...STATEMENTS,
  `create table copies.schema as
    select '${COPY_SCHEMA_VERSION}'::text as version, gen_random_uuid() as build`,
];

export const DROP_COPY_SCHEMA = 'drop schema if exists copies cascade';
