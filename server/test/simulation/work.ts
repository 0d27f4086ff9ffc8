import { itemOfEntry, NOT_SERVICED } from '@emw/core/records/checklists';
import { entryAddressOf, entryIdOf } from '@emw/core/records/fieldWork';
import { contentOf } from '@emw/core/sync/device/report/compose';
import { issueEdits, signatureEdit } from '@emw/core/sync/device/report/edits';
import { printedBy, reportEmailEdit } from '@emw/core/sync/device/report/emails';
import { canonicalFormOf, freezeContent } from '@emw/core/report/hash';
import { versionsOf } from '@emw/core/sync/device/report/downloaded';
import type { Edit } from '@emw/core/sync/device/types';
import { downloadedVisitOf, type DownloadedVisit } from '@emw/core/sync/device/visits';
import { fieldKeyOf } from '@emw/core/sync/wire';
import { sha256 } from '../../src/seed/localDevice';
import { createRecord, editRecord } from '../../src/base/write/edit';
import { pictureOf } from '../support/device';
import { unlessStorage, type Handset } from './handset';
import { BAD } from './network';
import type { Person } from './oracle';
import { editLists } from './planning';
import { REMOVABLE } from './truth';
import { isSiteRemoved } from './removing';
import type { World } from './world';

type Work = (world: World, handset: Handset, visit: DownloadedVisit) => Promise<void>;

const editOf = (visitId: string, recordType: string, recordId: string, values: object) =>
  ({ scope: `visit:${visitId}`, recordType, recordId, values }) as Edit;

function textOf({ chance, troubles }: World, fresh: string) {
  const isBad = troubles.has('bad') && chance.percent(20);
  return isBad ? `${chance.pick(Object.values(BAD))} ${fresh}` : `text ${fresh}`;
}

/** Work on one of the visits that this device holds, mostly the one that all share. */
export const onVisit = (work: Work) => async (world: World, handset: Handset) => {
  const { chance, visitIds } = world;
  const id = chance.percent(60) ? visitIds[0] : chance.pick(visitIds)!;
  const visit = downloadedVisitOf(handset.engine.view, id);
  if (visit) await work(world, handset, visit);
};

/** Few fields, so that people meet in them. */
function chooseField(world: World, { engine }: Handset, visit: DownloadedVisit) {
  const { chance } = world;
  const itemOf = (kind) => chance.pick(visit.units[0].items.filter((item) => item.kind === kind));
  const [check, reading, text] = ['check', 'reading', 'text'].map(itemOf);
  const fresh = world.fresh();
  const entry = (item) =>
    entryIdOf({ visitId: visit.id, unitId: visit.units[0].id, itemId: item?.id });
  const finding = chance.pick(engine.view.where('finding', 'visitId', visit.id));
  const photo = chance.pick(
    engine.view.where('photo', 'ownerId', visit.id).filter(({ values }) => values.fileKey),
  );
  const part = chance.pick(
    engine.view.where('usedPart', 'visitId', visit.id).filter(({ values }) => values.name),
  );
  const isInvalid = world.troubles.has('bad') && chance.percent(15);
  return chance.weighted<[any, string, string, unknown]>([
    [reading ? 8 : 0, ['entry', entry(reading), 'value', isInvalid ? fresh + BAD.refused : fresh]],
    [check ? 2 : 0, ['entry', entry(check), 'value', chance.pick(['pass', 'fail', null])]],
    [text ? 1 : 0, ['entry', entry(text), 'note', textOf(world, fresh)]],
    [1, ['entry', entry(NOT_SERVICED), 'value', chance.percent(30) ? null : `text ${fresh}`]],
    [1, ['visit', visit.id, 'nextStep', chance.pick(['nothing', 'return', 'quote'])]],
    [1, ['visit', visit.id, 'nextNote', textOf(world, fresh)]],
    [3, ['site', visit.siteId, 'notes', textOf(world, fresh)]],
    [
      finding ? 5 : 0,
      ['finding', finding?.id, 'text', chance.percent(25) ? null : `text ${fresh}`],
    ],
    [part ? 2 : 0, ['usedPart', part?.id, 'qty', `${fresh}.5`]],
    [part ? 2 : 0, ['usedPart', part?.id, 'name', chance.percent(50) ? null : `part ${fresh}`]],
    [photo ? 1 : 0, ['photo', photo?.id, 'caption', `text ${fresh}`]],
    [photo ? 1 : 0, ['photo', photo?.id, 'fileKey', null]],
  ]);
}

/** Whoever edits a photo or a used part has all of it in front of them. */
function looksAtWhole(person: Person, record: any) {
  const { removedBy, edited } = REMOVABLE[record?.recordType] ?? {};
  if (!removedBy) return;
  person.sees(`${record.recordType}/${record.id}/${edited}`, record.values[edited]);
  person.answersFor(`${record.recordType}/${record.id}/${removedBy}`, record.values[removedBy]);
}

/** Looks at a field and types in it, at once or after other things have happened. */
export const type: Work = async (world, handset, visit) => {
  const { engine, person } = handset;
  const [recordType, recordId, field, value] = chooseField(world, handset, visit);
  const key = fieldKeyOf({ recordType, recordId, field });
  const shown = engine.view.get(recordType, recordId);
  const looked = shown?.values[field] ?? null;
  if (looked === value) return;
  person.sees(key, looked);
  looksAtWhole(person, shown);
  const edit = { ...editOf(visit.id, recordType, recordId, { [field]: value }), shown };
  const knownThen = person.knowledgeOf(key);
  const finish = async (over?: { value: unknown }) => {
    const now = engine.view.get(recordType, recordId);
    if ((!now && recordType !== 'entry') || (now?.values[field] ?? null) === value) return;
    if (recordType === 'entry' && !itemOfEntry(engine.view.find, entryAddressOf(recordId))) return;
    if (
      field === REMOVABLE[recordType]?.edited &&
      now.values[REMOVABLE[recordType].removedBy] === null
    )
      return;
    const isStale = (now?.values[field] ?? null) !== looked;
    const typed = person.types(key, value, { over, looked, isStale, ...(isStale && knownThen) });
    await handset.save([typed], () => engine.edit(edit));
  };
  if (world.chance.percent(80)) return finish(shown?.states[field] ? undefined : { value: looked });
  world.tell(`${handset.name} begins an edit over ${looked}`);
  handset.unfinished = finish;
};

export async function review(world: World, handset: Handset) {
  const { engine, person } = handset;
  const conflict = world.chance.pick(engine.view.conflictsToReview());
  if (!conflict) return;
  const { localValue, serverValue, recordType, field } = conflict;
  const key = fieldKeyOf(conflict);
  const isText = recordType !== 'entry' && !['fileKey', 'qty', 'nextStep'].includes(field);
  const combined = isText ? [`both ${world.fresh()}`] : [];
  const value = world.chance.pick([localValue, serverValue, ...combined]);
  world.tell(`${handset.name} reviews ${localValue} against ${serverValue}`);
  person.sees(key, serverValue);
  person.answersFor(key, localValue);
  const shown = engine.view.get(recordType, conflict.recordId);
  looksAtWhole(person, shown);
  const typed = person.types(key, value, { looked: shown?.values[field], isChoice: true });
  await handset.save([typed], () => engine.resolve(conflict, value, shown));
}

export const addFinding: Work = async (world, handset, { id }) => {
  const values = { visitId: id, text: textOf(world, world.fresh()) };
  await handset.create(editOf(id, 'finding', world.chance.uuid(), values));
};

export const addUsedPart: Work = async (world, handset, { id }) => {
  const values = { visitId: id, name: `part ${world.fresh()}`, qty: `${world.fresh()}.5` };
  await handset.create(editOf(id, 'usedPart', world.chance.uuid(), values));
};

const addPicture = (handset: Handset, visitId: string, mark: string) =>
  handset.engine.addFile(`visit:${visitId}`, pictureOf(mark), 'image/png').catch(unlessStorage);

export const addPhoto: Work = async (world, handset, { id }) => {
  const isBad = world.troubles.has('bad') && world.chance.percent(30);
  const key = await addPicture(handset, id, `${isBad ? BAD.refused : ''} ${world.fresh()}`);
  if (!key) return;
  const values = { ownerType: 'visit', ownerId: id, fileKey: key };
  const typed = await handset.create(editOf(id, 'photo', world.chance.uuid(), values));
  if (!isBad) handset.pictures.push({ key, typed });
};

const planOf = ({ now, stage }: World, requestId: string, technicianId: string) => ({
  ...{ requestId, technicianId, templateVersionId: stage.job.version.id },
  startAt: new Date(now).toISOString(),
  endAt: new Date(now + 3_600_000).toISOString(),
});

/** A unit found on site, with a request, a visit and a finding that all depend on it. */
export const addJob: Work = async (world, handset, { siteId }) => {
  const [unitId, requestId, visitId, findingId] = Array.from({ length: 4 }, world.chance.uuid);
  world.visitIds.push(visitId);
  await handset.create(
    editOf(visitId, 'equipment', unitId, { siteId, name: textOf(world, world.fresh()) }),
    editOf(visitId, 'request', requestId, { siteId, equipmentIds: [unitId], title: 'Leak' }),
    editOf(visitId, 'visit', visitId, planOf(world, requestId, handset.actor.memberId)),
    editOf(visitId, 'finding', findingId, { visitId, equipmentId: unitId, text: 'Found on site' }),
  );
};

/** Issues a first version or a correction, signed or not, or signs an earlier one; and may email it. */
export const report: Work = async (world, handset, { id: visitId }) => {
  const { chance, oracle } = world;
  const { view } = handset.engine;
  const imageKey = chance.percent(70) && (await addPicture(handset, visitId, world.fresh()));
  const signedAt = new Date(world.now).toISOString();
  const signature = imageKey && { id: chance.uuid(), signerName: 'Kim Ray', imageKey, signedAt };
  const unsigned = versionsOf(view, visitId).find(({ signatures }) => signatures.length === 0);

  let edits: Edit[];
  if (signature && unsigned) {
    edits = [signatureEdit(unsigned, signature)];
  } else {
    const shown = view.get('visit', visitId)!;
    const workedBy = [...new Set([...shown.values.workedBy, handset.actor.memberId])];
    if (chance.percent(70))
      await editLists(handset, { ...editOf(visitId, 'visit', visitId, { workedBy }), shown });
    const version = { id: chance.uuid(), correctionReason: 'A reading was wrong' };
    const frozen = await freezeContent(contentOf(view, visitId, version), sha256);
    oracle.shownToCustomer.set(version.id, canonicalFormOf(frozen.content));
    edits = issueEdits(
      frozen,
      signature ? { outcome: 'signed', signature } : { outcome: 'absent' },
    );
  }
  if (chance.percent(50)) {
    const id = chance.uuid();
    edits.push(reportEmailEdit(printedBy(visitId, edits), id, `${id}@example.test`));
  }
  const typed = await handset.create(...edits);
  if (imageKey) handset.pictures.push({ key: imageKey, typed });
};

/** Opens the site's form at a desk. The returned function saves it. */
export function beginAtDesk(world: World) {
  const { desk, stage, dependencies } = world;
  const { id } = stage.job.site;
  const { notes, revs } = world.oracle.truth.records.get(`site/${id}`);
  const key = `site/${id}/notes`;
  desk.sees(key, notes);
  return async () => {
    const typed = desk.types(key, `desk ${world.fresh()}`);
    const edit = { values: { notes: typed.value }, baseRevs: revs };
    const { status } = await world.serve(stage.office, (actor) =>
      editRecord(dependencies, actor, 'site', id, () => edit),
    );
    typed.saved = status === 200;
    world.tell(`the desk saves ${typed.value} over ${notes} -> ${status}`);
    await world.observe(desk);
  };
}

export async function planAtDesk(world: World, handset: Handset) {
  if (isSiteRemoved(world)) return;
  const { stage, dependencies } = world;
  const id = world.chance.uuid();
  const visit = { id, ...planOf(world, stage.job.request.id, handset.actor.memberId) };
  world.tell(`the desk plans visit ${id.slice(0, 4)}`);
  await createRecord(dependencies, stage.office, 'visit', visit);
  await world.observe(world.desk);
  world.visitIds.push(id);
  await handset.engine.download([id]);
}
