// What a member may write. The device asks before it takes an edit and the server before it keeps
// one, so that work is not refused later, far from where it could be put right.
import { formatLimit, LIMITS } from '../limits';
import { OFFICE_ROLES, type Role } from '../records/define';
import { entryAddressOf } from '../records/fieldWork';
import { canCreate, canEdit, isFixed } from '../records/permissions';
import { definitionOf, fieldLabelOf, type RecordType } from '../records/registry';
import type { Conflict, CopiedValues } from '../records/stored';
import { templateItemsOf, type RecordLookup } from '../records/subjects';
import { answerProblem } from '../records/templates';
import { FINISHED_STAYS, isFinished, PLACE_FIELDS } from './finishedVisits';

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
  /** The records that it points to, and its visit's template. */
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
const invalid = (message: string, field?: string): WriteRefusal => ({
  code: 'invalid',
  ...{ message, field },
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

/** A visit's photos are everyone's field work; any other photo is its author's and the office's. */
export const canChangePhoto = (
  author: Author,
  { ownerType, createdBy }: Pick<CopiedValues<'photo'>, 'ownerType' | 'createdBy'>,
): boolean => isOffice(author) || ownerType === 'visit' || createdBy === author.memberId;

const visitRule: Rule<'visit'> = ({ author, before, after, sent, find }) => {
  const units = (after.equipmentIds ?? find('request', after.requestId)?.equipmentIds ?? []) as [];
  const staying = new Set<string>(units);
  const barred = (before?.equipmentIds ?? []).filter(
    (id) => !staying.has(id) && !canTakeUnitOff(author, before!, id),
  );
  const items = find('templateVersion', after.templateVersionId)?.items as unknown[] | undefined;
  const limit = `A visit holds at most ${formatLimit(LIMITS.visitEntries)} entries (units times items).`;
  return [
    !before &&
      !isOffice(author) &&
      after.technicianId !== author.memberId &&
      forbidden('Only the office can plan a visit for someone else.', 'technicianId'),
    barred.length > 0 &&
      forbidden('Only the office can take a planned unit off a visit.', 'equipmentIds', barred),
    (items?.length ?? 0) * units.length > LIMITS.visitEntries &&
      invalid(`${limit} Plan it as several visits.`, before ? 'equipmentIds' : 'templateVersionId'),
    ...PLACE_FIELDS.map(
      (field) => before && isFinished(before) && field in sent && invalid(FINISHED_STAYS, field),
    ),
  ];
};

const entryRule: Rule<'entry'> = ({ id, sent, find }) => {
  const { visitId, itemId } = entryAddressOf(id);
  const items = templateItemsOf(find, visitId);
  // A device can lack the template of a visit that it has lost; the server never does.
  if (!items) return [];
  const item = items.find((each) => each.id === itemId);
  if (!item) return [invalid("This item is not in the visit's template.")];
  const problem = answerProblem(item.kind, sent.value ?? null);
  return [problem && invalid(`${item.label}: ${problem}`, 'value')];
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
  visit: visitRule,
  part: ({ author, sent }) => [
    !isOffice(author) &&
      sent.status &&
      sent.status !== 'to_order' &&
      forbidden('Only the office orders and receives parts.', 'status'),
  ],
  entry: entryRule,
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
  return (RULES[type] as Rule<RecordType> | undefined)?.(write).find(Boolean) || undefined;
}
