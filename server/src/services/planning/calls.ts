import type { CallForm } from '@emw/core/business/planning';
import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { readRecord } from '../../base/reads/read';
import type { RecordRow } from '../../base/records/tables';
import type { WriteContext } from '../../base/write/context';
import { saveRecords, type RecordSave } from '../../base/write/saveRecords';

function newPlaceOf(call: CallForm, siteId: string): RecordSave[] {
  const customerId = call.customerId ?? randomUUID();
  const details = pick(call, ['addressText', 'contactName', 'contactPhone']);
  const site = { ...details, customerId, name: call.siteName };
  const customer = { name: call.customerName, phone: call.contactPhone };
  return [
    ...(call.customerId ? [] : [{ type: 'customer' as const, id: customerId, values: customer }]),
    { type: 'site', id: siteId, values: site },
  ];
}

/** Saves all that one call brings, or nothing. Sent again with its `id`, it answers the same request. */
export async function logCall(
  context: WriteContext,
  id: string,
  call: CallForm,
): Promise<RecordRow> {
  const { rows } = context;
  if ((await rows.loadIds('request', [id])).length > 0) return readRecord(rows, 'request', id);
  const siteId = call.siteId ?? randomUUID();
  const job = pick(call, ['title', 'description', 'equipmentIds', 'priority', 'dueAt']);
  const visit = pick(call, ['technicianId', 'startAt', 'endAt', 'templateVersionId']);
  const saves: RecordSave[] = [
    ...(call.siteId ? [] : newPlaceOf(call, siteId)),
    { type: 'request', id, values: { ...job, siteId } },
  ];
  if (call.technicianId) {
    saves.push({ type: 'visit', id: randomUUID(), values: { ...visit, requestId: id } });
  }
  await saveRecords(context, saves);
  return readRecord(rows, 'request', id);
}
