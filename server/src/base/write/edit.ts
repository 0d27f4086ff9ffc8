import { id as idField } from '@emw/core/records/fields';
import { canCreate } from '@emw/core/records/permissions';
import {
  blankValuesOf,
  fieldSchemaOf,
  type RecordType,
  type Values,
} from '@emw/core/records/registry';
import type { Revs } from '@emw/core/sync/wire';
import { getTableColumns } from 'drizzle-orm';
import { pickBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import type { Dependencies } from '../../dependencies';
import { forbidden } from '../../errors';
import type { Actor } from '../actor';
import { withWriteLock } from './context';
import { saveRecords } from './saveRecords';
import { withDaysRead } from './days';
import { DERIVED_FIELDS } from '../reads/derived';
import { readRecord } from '../reads/read';
import { tableOf, type RecordRow } from '../records/tables';

const newRecord = z.looseObject({ id: idField.optional() }, 'Send the fields as a JSON object.');

/** With an `id` of the caller's making, sending it again makes no second record. */
export function createRecord(
  dependencies: Dependencies,
  actor: Actor,
  type: RecordType,
  body: unknown,
): Promise<RecordRow> {
  if (!canCreate(actor.role, type)) throw forbidden();
  const { id = randomUUID(), ...sent } = newRecord.parse(body);
  const columns = getTableColumns(tableOf(type));
  // What the server sets is passed over, so that a record that was read can be posted as a new one.
  const isServers = (name: string): boolean =>
    !fieldSchemaOf(type, name) &&
    (name in columns || ['labels', 'removedWith', ...(DERIVED_FIELDS[type] ?? [])].includes(name));
  const values = pickBy(withDaysRead(type, sent, actor.workspace.timeZone), (value, name) => {
    const isBlank = value === null && blankValuesOf(type)[name] === null;
    return !isServers(name) && !isBlank;
  });
  return withWriteLock(dependencies, actor, async (context) => {
    await saveRecords(context, [{ type, id, values }]);
    return readRecord(context.rows, type, id);
  });
}

export interface RecordEdit {
  values: Values;
  baseRevs: Revs;
}

/** `editOf` is given the record as it stands under the lock. */
export function editRecord(
  dependencies: Dependencies,
  actor: Actor,
  type: RecordType,
  id: string,
  editOf: (current: RecordRow) => RecordEdit,
): Promise<RecordRow> {
  return withWriteLock(dependencies, actor, async (context) => {
    const current = await readRecord(context.rows, type, id);
    const edit = editOf(current);
    const values = withDaysRead(type, edit.values, actor.workspace.timeZone);
    await saveRecords(context, [{ type, id, ...edit, values }]);
    return readRecord(context.rows, type, id);
  });
}
