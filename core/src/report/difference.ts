import { NOT_SERVICED } from '../records/checklists';
import { definitionOf, fieldLabelOf } from '../records/registry';
import { usedPartText } from '../records/usedParts';
import { unitIdOf } from '../records/visitRecords';
import { NEXT_STEP_NAMES } from '../records/work';
import {
  checklistsOn,
  readContent,
  type AnyContent,
  type ReportContent,
  type ReportItem,
  type ReportUnit,
} from './content';
import { plainValuesOf } from './plainValues';
import { answerText, clockOf } from './wording';
import { joined } from '../utils/text';
import {
  REPORTED,
  REPORTED_TIMES,
  REPORTED_TYPES,
  workInContent,
  workOfType,
  type OwnWork,
} from './work';

/** One side of a difference. A photo has its file. */
export interface ShownValue {
  text: string;
  fileKey?: string;
}

export interface Difference {
  key: string;
  label: string;
  /** Null where that side has nothing. */
  before: ShownValue | null;
  after: ShownValue | null;
}

/** `exact` holds what the text rounds away or leaves to the label. */
type Fact = ShownValue & { label: string; exact?: string | null };
type Facts = Map<string, Fact>;

/** Where the words for a visit's ids come from. */
export interface WorkNames {
  timeZone: string;
  units: readonly { id: string; name: string; items: readonly NamedItem[] }[];
}

type NamedItem = Pick<ReportItem, 'id' | 'label' | 'kind'> & { unit?: string | null };

const UNKNOWN_ITEM = { label: 'Answer', kind: 'text' } as const;

function workFacts(work: OwnWork, names: WorkNames): Facts {
  const facts: Facts = new Map();
  const clock = clockOf(names.timeZone);
  const units = new Map(names.units.map((unit) => [unit.id, unit]));
  const on = (unitId: string | null, label: string): string =>
    joined([unitId && units.get(unitId)?.name, label]);
  const itemOf = (unitId: string, itemId: string): Omit<NamedItem, 'id'> =>
    itemId === NOT_SERVICED.id
      ? NOT_SERVICED
      : (units.get(unitId)?.items.find(({ id }) => id === itemId) ?? UNKNOWN_ITEM);

  for (const field of REPORTED_TIMES) {
    const [label, exact] = [fieldLabelOf('visit', field), work[field]];
    if (exact) facts.set(field, { label, text: clock.moment(exact), exact });
  }
  const next = {
    nextStep: work.nextStep && NEXT_STEP_NAMES[work.nextStep],
    nextNote: work.nextNote,
  };
  for (const [field, text] of Object.entries(next)) {
    if (text) facts.set(field, { label: fieldLabelOf('visit', field), text });
  }
  for (const { unitId, itemId, value, note } of work.answers) {
    const item = itemOf(unitId, itemId);
    const [key, label] = [`${unitId}:${itemId}`, on(unitId, item.label)];
    if (value !== null) facts.set(key, { label, text: answerText(item, value) });
    if (note !== null) facts.set(`${key}:note`, { label: `${label} (note)`, text: note });
  }
  for (const type of REPORTED_TYPES.filter((each) => each !== 'entry')) {
    const worded = REPORTED[type].fields.filter((field) => field !== 'fileKey');
    for (const [id, values] of workOfType(work, type)) {
      const unitId = unitIdOf(values);
      facts.set(`${type}:${id}:${unitId}`, {
        label: on(unitId, definitionOf(type).label),
        text:
          type === 'usedPart'
            ? usedPartText(values as OwnWork['usedParts'][number])
            : joined(worded.map((field) => String(values[field] ?? ''))) || 'No caption',
        fileKey: values.fileKey as string | undefined,
      });
    }
  }
  return facts;
}

const itemsOn = (content: ReportContent, unit: ReportUnit): ReportItem[] =>
  checklistsOn(content, unit).flatMap(({ items }) => items);

function contentFacts(content: AnyContent): Facts {
  const own = readContent(content);
  if (!own) {
    return new Map(plainValuesOf(content).map(({ path, ...fact }) => [path, fact]));
  }
  const units = own.units.map((unit) => ({ ...unit, items: itemsOn(own, unit) }));
  return new Map([...workFacts(workInContent(own), { ...own, units }), ...registerFacts(own)]);
}

/** What a version took from the register, which may have changed before the next one. */
function registerFacts(content: ReportContent): Facts {
  const { firm, customer, site, job } = content;
  const details = {
    Reference: [content.reference],
    Firm: [firm.name, firm.addressText, firm.phone, firm.email, firm.registration],
    Customer: [customer.name, customer.email, customer.phone],
    Site: [site.name, site.addressText],
    Job: [job.title, job.description],
    Technician: [content.technician, ...content.helpers],
    'Time zone': [content.timeZone],
  };
  const facts: Facts = new Map(
    Object.entries(details).map(([label, parts]) => [label, { label, text: joined(parts) }]),
  );
  const clock = clockOf(content.timeZone);
  for (const unit of content.units) {
    const { id, name, location, manufacturer, model, serial, tag, answers } = unit;
    const text = joined([name, location, manufacturer, model, serial, tag]);
    facts.set(`unit:${id}`, { label: 'Unit', text });
    facts.set(`unit:${id}:checklists`, {
      label: `${name} · Checklists`,
      text: joined(checklistsOn(content, unit).map((each) => each.name ?? job.templateName)),
    });
    for (const item of itemsOn(content, unit)) {
      const previous = answers[item.id]?.previous;
      if (!previous) continue;
      facts.set(`${id}:${item.id}:previous`, {
        label: `${name} · ${item.label} (previous)`,
        text: joined([answerText(item, previous.value), clock.day(previous.performedAt)]),
      });
    }
  }
  return facts;
}

function differenceOf(earlier: Facts, later: Facts): Difference[] {
  const shown = (fact?: Fact): ShownValue | null =>
    fact ? { text: fact.text, fileKey: fact.fileKey } : null;
  return [...new Map([...earlier, ...later])].flatMap(([key, { label }]) => {
    const [before, after] = [earlier.get(key), later.get(key)];
    const same = (['text', 'fileKey', 'exact'] as const).every(
      (part) => before?.[part] === after?.[part],
    );
    return same ? [] : [{ key, label, before: shown(before), after: shown(after) }];
  });
}

export const versionDifference = (earlier: AnyContent, later: AnyContent): Difference[] =>
  differenceOf(contentFacts(earlier), contentFacts(later));

export const workDifference = (reported: OwnWork, now: OwnWork, names: WorkNames): Difference[] =>
  differenceOf(workFacts(reported, names), workFacts(now, names));
