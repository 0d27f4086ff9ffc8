import { definitionOf } from '@emw/core/records/registry';
import { referencesOf, visitIdOf } from '@emw/core/records/relations';
import { canonicalFormOf } from '@emw/core/report/hash';
import { fieldKeyOf, recordKeyOf } from '@emw/core/sync/wire';
import { sameValue } from '@emw/core/utils/sameValue';
import { groupBy } from 'es-toolkit';
import { createHash } from 'node:crypto';
import type { Handset } from './handset';
import { isBad } from './network';
import { promise } from './oracle';
import { fieldIn, WATCHED } from './truth';
import type { World } from './world';

const COMPARED = [
  ...['value', 'note', 'notes', 'text', 'caption', 'fileKey', 'name', 'qty', 'contentHash'],
  ...['equipmentIds', 'technicianId', 'startAt', 'cancelReason', 'removed'],
  ...['unitTemplates', 'helperIds', 'workedBy', 'instructions', 'nextStep', 'nextNote'],
];

/** Until the server has it, what a person saved stays on their screen. */
export function checkStillShown({ oracle }: World, { name, person, engine }: Handset) {
  for (const words of person.lastWords()) {
    if (words.some((typed) => oracle.hasArrived(typed, oracle.everArrived))) continue;
    const [type, id, field] = words[0].key.split('/');
    const shown = fieldIn(engine.view.get(type as 'entry', id)?.values, field);
    const isShown = words.some(({ value }) => value === shown);
    promise('Kept', isShown, () => `${name} sees ${shown} in ${words[0].key}.`);
  }
}

/** However often a transfer was cut, what a device holds under a key is that file. */
function checkFilesWhole({ name, disk }: Handset) {
  for (const [key, bytes] of disk.files) {
    const isWhole = createHash('sha256').update(bytes).digest('hex') === key;
    promise('Kept', isWhole, () => `${name} holds other bytes as ${key}.`);
  }
}

export function checkKept({ oracle }: World, handset: Handset) {
  const { name, person, engine, pictures } = handset;
  checkFilesWhole(handset);
  const { rejected } = engine.unsent();
  for (const words of [...person.lastWords(), ...person.overlookedWords()]) {
    const isKept = words.some(
      (typed) =>
        oracle.hasArrived(typed) ||
        rejected.some((change) => {
          const field = typed.key.split('/')[2];
          const value = fieldIn({ [change.field]: change.value }, field);
          return typed.key.startsWith(fieldKeyOf(change)) && value === typed.value;
        }),
    );
    promise('Kept', isKept, () => `${name}'s ${words[0].value} in ${words[0].key} is nowhere.`);
  }
  const named = [...oracle.truth.records.values()].map((row) => row.fileKey ?? row.imageKey);
  for (const { key, typed } of pictures) {
    if (!named.includes(key) || typed.some(({ givenUp }) => givenUp)) continue;
    promise('Kept', oracle.truth.files.includes(key), () => `${name}'s file ${key} never arrived.`);
  }
}

export function checkEmailedOnce({ emailed }: World) {
  const twice = emailed.find((to, position) => emailed.indexOf(to) < position);
  promise('Once', !twice, () => `${twice} was emailed twice.`);
}

/** What stays behind is itself bad, or needs a record that the server lacks. */
export function checkUnblocked({ oracle }: World, { name, engine, person }: Handset) {
  const { changes, rejected, files } = engine.unsent();
  const isStuck = changes.length > 0 || files.some(({ problem }) => !problem?.refused);
  promise('Unblocked', !isStuck, () => `${name} still has work waiting.`);

  const issuedHashes = [...oracle.truth.records]
    .filter(([key]) => key.startsWith('report/'))
    .map(([, { contentHash }]) => contentHash);
  const lacks = (record) => !oracle.truth.records.has(recordKeyOf(record));
  // The office can give a unit the very checklist that a technician tries and takes off again.
  const takesOffPlannedChecklist = ({ code, field, recordId, listEdit }) =>
    code === 'forbidden' &&
    field === 'unitTemplates' &&
    listEdit.removed.some((pair) => !oracle.truth.records.get(`visit/${recordId}`).addedBy?.[pair]);
  const mayHaveLostChecklist =
    !oracle.expectsQuiet ||
    person.typed.some(({ key, givenUp }) => givenUp && /unitTemplates/.test(key));
  // An answer depends on the change that gave its unit the checklist.
  const awaitsRefusedChecklist = (entryId: string) => {
    const [visitId, unitId] = entryId.split(':');
    return rejected.some(
      ({ recordId, field, listEdit }) =>
        recordId === visitId &&
        field === 'unitTemplates' &&
        listEdit.added.some((pair) => pair.startsWith(unitId)),
    );
  };
  for (const [key, record] of Object.entries(groupBy(rejected, recordKeyOf))) {
    const { recordType, recordId, message } = record[0];
    const values = Object.fromEntries(record.map(({ field, value }) => [field, value]));
    const hasCause =
      record.some(({ value }) => isBad(value)) ||
      record.some(takesOffPlannedChecklist) ||
      ((mayHaveLostChecklist || awaitsRefusedChecklist(recordId)) &&
        message.includes("not in the unit's checklists")) ||
      values['content']?.corrects.some((hash) => !issuedHashes.includes(hash)) ||
      referencesOf(recordType, recordId, values)
        .filter((parent) => WATCHED.includes(parent.recordType as 'site'))
        .some(lacks) ||
      (lacks(record[0]) && !definitionOf(recordType).schema.safeParse(values).success);
    promise('Unblocked', hasCause, () => `${name}'s ${key} stays refused: ${message}`);
  }
}

export function checkConverged({ oracle }: World, { name, engine }: Handset) {
  const { records, held } = oracle.truth;
  const isLive = (scope: string) => engine.downloaded(scope) && !engine.downloaded(scope)?.gone;
  for (const [key, row] of records) {
    const [type, id] = key.split('/') as ['entry', string];
    const visitId = visitIdOf(type, id, row);
    if (!isLive(visitId ? `visit:${visitId}` : `site:${row.siteId ?? id}`)) continue;
    const shown = engine.view.get(type, id);
    if (!shown && key.startsWith('request/')) continue;
    promise('Converged', shown && !shown.localOnly, () => `${name} lacks ${key}.`);

    for (const field of COMPARED.filter((one) => one in definitionOf(type).fields)) {
      const [value, state] = [shown.values[field], shown.states[field]];
      const isHeld = held.some((one) => one.key === `${key}/${field}` && one.value === value);
      const isEqual =
        sameValue(value, fieldIn(row, field)) &&
        (shown.bases[field] ?? null) === (row.revs[field] ?? null);
      const isRight = state === 'rejected' || (state === 'held' ? isHeld : !state && isEqual);
      promise('Converged', isRight, () => `${name} shows ${value} (${state}) in ${key}/${field}.`);
    }
    const signed = oracle.shownToCustomer.get(id);
    if (!signed) continue;
    const isIntact = canonicalFormOf(shown.values['content']) === signed;
    promise('Signed', isIntact, () => `${name} shows other content for ${key}.`);
  }

  for (const type of ['entry', 'finding', 'usedPart', 'photo', 'report'] as const) {
    for (const { id, values, states } of engine.view.all(type)) {
      if (!isLive(`visit:${visitIdOf(type, id, values)}`) || Object.keys(states).length > 0)
        continue;
      promise('Converged', records.has(`${type}/${id}`), () => `only ${name} has ${type}/${id}.`);
    }
  }
  for (const { id, scope } of engine.view.conflicts()) {
    const isOpen = held.some((one) => one.id === id) || engine.downloaded(scope)?.gone;
    promise('Converged', isOpen, () => `${name} lists a closed conflict.`);
  }
}
