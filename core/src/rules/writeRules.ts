// What a member may write. The device asks before it takes an edit and the server before it keeps
// one, so that work is not refused later, far from where it could be put right.
import { LIMITS } from '../limits';
import { checklistPlanOf, itemOfEntry, versionIdsEverOn, versionOf } from '../records/checklists';
import { OFFICE_ROLES, type Role } from '../records/define';
import { entryAddressOf } from '../records/fieldWork';
import { listEditBetween, pairOf, partsOfPair } from '../records/lists';
import { canCreate, canEdit, isFixed } from '../records/permissions';
import {
  definitionOf,
  fieldLabelOf,
  type RecordLookup,
  type RecordType,
} from '../records/registry';
import type { Conflict, CopiedValues } from '../records/stored';
import { answerProblem } from '../records/templates';
import { isRecorded } from '../records/visitRecords';
import { changesOfMeaning, entryCountOf, TOO_MANY_ENTRIES } from './checklistLimits';
import { FINISHED_STAYS, isFinished, PLACE_FIELDS } from './finishedVisits';
import { newValueErrorsOf } from './newValues';

/** A customer's page writes for no member. */
export interface Author {
  memberId: string | null;
  role: Role;
}

export interface WriteRefusal {
  code: 'forbidden' | 'invalid' | 'write_once';
  message: string;
  /** The field at fault. Without it, the whole record is. */
  field?: string;
  /** The ids at fault, where the field is a list. */
  ids?: string[];
}

export interface ProposedWrite<T extends RecordType = RecordType> {
  id: string;
  author: Author;
  /** Absent for a new record. */
  before?: CopiedValues<T>;
  after: CopiedValues<T>;
  /** The values that differ from `before`, those that will be held in a conflict included. */
  sent: Partial<CopiedValues<T>>;
  /** The records that it points to, and its visit's checklists. */
  find: RecordLookup;
}

type Verdict = WriteRefusal | false | null | undefined | '';
type Rule<T extends RecordType> = (write: ProposedWrite<T>) => Verdict[];

export const FORBIDDEN = 'Your role does not allow this.';
export const ONLY_ITS_AUTHOR = 'Only its author or the office can resolve this conflict.';

const forbidden = (message: string, field?: string, ids?: string[]): WriteRefusal => ({
  code: 'forbidden',
  ...{ message, field, ids },
});
const invalid = (message: string, field?: string, ids?: string[]): WriteRefusal => ({
  code: 'invalid',
  ...{ message, field, ids },
});

const isOffice = ({ role }: Author): boolean => OFFICE_ROLES.includes(role);

export const canResolve = (author: Author, { localBy }: Pick<Conflict, 'localBy'>): boolean =>
  isOffice(author) || localBy === author.memberId;

/** A technician takes off only the units that they put on a visit. */
export const canTakeUnitOff = (
  author: Author,
  { createdBy, addedBy }: Pick<CopiedValues<'visit'>, 'createdBy' | 'addedBy'>,
  unitId: string,
): boolean => isOffice(author) || [createdBy, addedBy?.[unitId]].includes(author.memberId);

/** And of a planned unit's own checklists, only those that a technician gave it. */
export const canTakeChecklistOff = (
  author: Author,
  visit: Pick<CopiedValues<'visit'>, 'createdBy' | 'addedBy'>,
  unitId: string,
  versionId: string,
): boolean =>
  canTakeUnitOff(author, visit, unitId) || pairOf(unitId, versionId) in (visit.addedBy ?? {});

/** A visit's photos are everyone's field work; any other photo is its author's and the office's. */
export const canChangePhoto = (
  author: Author,
  { ownerType, createdBy }: Pick<CopiedValues<'photo'>, 'ownerType' | 'createdBy'>,
): boolean => isOffice(author) || ownerType === 'visit' || createdBy === author.memberId;

const crewRule: Rule<'visit'> = ({ author, before, after, sent }) => {
  const plansOwn = !before && !isOffice(author);
  const forOthers = 'Only the office can plan a visit for someone else.';
  return [
    plansOwn && after.technicianId !== author.memberId && forbidden(forOthers, 'technicianId'),
    plansOwn && after.helperIds.length > 0 && forbidden(forOthers, 'helperIds'),
    ...[...PLACE_FIELDS, 'helperIds'].map(
      (field) => before && isFinished(before) && field in sent && invalid(FINISHED_STAYS, field),
    ),
  ];
};

const unitsRule: Rule<'visit'> = ({ author, before, after, sent, find }) => {
  const unitsOf = ({ equipmentIds, requestId }: CopiedValues<'visit'>): string[] =>
    equipmentIds ?? (find('request', requestId)?.equipmentIds as string[] | undefined) ?? [];
  const barredUnits = listEditBetween(before?.equipmentIds ?? [], unitsOf(after)).removed.filter(
    (id) => !canTakeUnitOff(author, before!, id),
  );
  const barredChecklists = listEditBetween(
    before?.unitTemplates ?? {},
    after.unitTemplates,
  ).removed.filter((pair) => !canTakeChecklistOff(author, before!, ...partsOfPair(pair)));
  const unlike = changesOfMeaning(find, before, after);
  const entries = entryCountOf(find, after, unitsOf(after));
  const grown = before && 'equipmentIds' in sent ? 'equipmentIds' : 'unitTemplates';
  const hasOwn = Object.keys(after.unitTemplates).length > 0;
  return [
    barredUnits.length > 0 &&
      forbidden(
        'Only the office can take a planned unit off a visit.',
        'equipmentIds',
        barredUnits,
      ),
    barredChecklists.length > 0 &&
      forbidden(
        'Only the office can take a planned checklist off a unit.',
        'unitTemplates',
        barredChecklists,
      ),
    unlike.length > 0 &&
      invalid(
        'This unit has another version of that checklist on this visit, and keeps it.',
        'unitTemplates',
        unlike,
      ),
    entries > LIMITS.visitEntries &&
      (!before || entries > entryCountOf(find, before, unitsOf(before))) &&
      invalid(TOO_MANY_ENTRIES, before || hasOwn ? grown : 'templateVersionId'),
  ];
};

const entryRule: Rule<'entry'> = ({ id, after, sent, find }) => {
  const address = entryAddressOf(id);
  const item = itemOfEntry(find, address);
  if (item) {
    const problem = answerProblem(item.kind, sent.value ?? null);
    return [problem && invalid(`${item.label}: ${problem}`, 'value')];
  }
  const visit = checklistPlanOf(find, address.visitId);
  // A device can lack the checklists of a visit that it has lost; the server never does.
  const isKnown =
    visit && versionIdsEverOn(visit, address.unitId).every((id) => versionOf(find, id));
  // A blank is what remains of a checklist that was tried and taken off between two syncs.
  return [
    isKnown && isRecorded('entry', after) && invalid("This item is not in the unit's checklists."),
  ];
};

const RULES: { [T in RecordType]?: Rule<T> } = {
  equipment: ({ author, sent }) => [
    !isOffice(author) && sent.retired && forbidden('Only the office can retire a unit.', 'retired'),
  ],
  request: ({ author, sent }) => [
    !isOffice(author) &&
      sent.status === 'closed' &&
      forbidden('Only the office can close a request.', 'status'),
  ],
  visit: (write) => [...crewRule(write), ...unitsRule(write)],
  part: ({ author, sent }) => [
    !isOffice(author) &&
      sent.status &&
      sent.status !== 'to_order' &&
      forbidden('Only the office orders and receives parts.', 'status'),
  ],
  entry: entryRule,
  usedPart: ({ after, find }) => {
    const [part, visit] = [find('part', after.partId ?? ''), find('visit', after.visitId)];
    const isForeign = part && visit && part.requestId !== visit.requestId;
    return [isForeign && invalid('That part was ordered for another request.', 'partId')];
  },
  photo: ({ author, before }) => [
    before &&
      !canChangePhoto(author, before) &&
      forbidden('Only the office can change a photo that someone else added.'),
  ],
};

/** Why this member cannot write this field, whatever its new value. */
export function fieldRefusalOf(
  author: Author,
  type: RecordType,
  before: { createdBy?: string | null } | undefined,
  field: string,
): WriteRefusal | undefined {
  const isAllowed = before
    ? canEdit(author.role, type, field, before.createdBy === author.memberId)
    : canCreate(author.role, type);
  if (!isAllowed) return forbidden(FORBIDDEN, field);
  if (!before || !isFixed(type, field)) return undefined;
  const { label, fixed } = definitionOf(type);
  return fixed === 'all'
    ? { code: 'write_once', message: `${label}s never change once they are issued.` }
    : invalid(`${fieldLabelOf(type, field)} cannot be changed.`, field);
}

/** Why a record whose fields are each valid and allowed cannot stand like this. */
export function recordRefusalOf(type: RecordType, write: ProposedWrite): WriteRefusal | undefined {
  // Whoever may add a record may set all its fields, but not hide it as they do.
  if (!isOffice(write.author) && 'removed' in write.sent && write.sent.removed) {
    return forbidden('Only the office can remove this.', 'removed');
  }
  const [unfit] = Object.entries(newValueErrorsOf(type, write.sent));
  if (unfit) return invalid(unfit[1], unfit[0]);
  return (RULES[type] as Rule<RecordType> | undefined)?.(write).find(Boolean) || undefined;
}
