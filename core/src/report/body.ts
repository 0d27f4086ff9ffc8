import { outsideRange } from '../rules/readings';
import type { AnswerRow, Block, FactGroup, RowTone } from './blocks';
import type { AnyContent, ReportAnswer, ReportContent, ReportItem, ReportUnit } from './content';
import { plainValuesOf } from './plainValues';
import { answerText, NOT_RECORDED, type ReportClock } from './wording';
import { joined } from '../utils/text';

const UNANSWERED: ReportAnswer = { value: null, note: null, previous: null };

function toneOf({ kind, min, max }: ReportItem, value: string | null): RowTone {
  if (value === null) return 'blank';
  if (kind === 'check') return value === 'fail' ? 'failed' : value === 'pass' ? 'good' : 'plain';
  const range = { min: min ?? undefined, max: max ?? undefined };
  return kind === 'reading' && outsideRange(range, value) ? 'warning' : 'plain';
}

function rangeOf({ min, max, unit }: ReportItem): string | null {
  if (min && max) return joined([`${min} to ${max}`, unit], ' ');
  if (min) return joined(['at least', min, unit], ' ');
  return max && joined(['at most', max, unit], ' ');
}

function rowOf(item: ReportItem, answer: ReportAnswer, clock: ReportClock): AnswerRow {
  const { value, note, previous } = answer;
  const tone = toneOf(item, value);
  const range = rangeOf(item);
  return {
    label: item.label,
    note,
    result: answerText(item, value),
    remark: range && `${tone === 'warning' ? 'Outside normal' : 'Normal'}: ${range}`,
    previous: previous && `${answerText(item, previous.value)}\n${clock.day(previous.performedAt)}`,
    tone,
    wide: item.kind === 'text',
  };
}

const group = (label: string, ...lines: (string | null)[]): FactGroup => ({
  label,
  lines: lines.flatMap((line) => line || []),
});

function factsOf(content: ReportContent, clock: ReportClock): Block {
  const { customer, site, technician, startedAt, endedAt } = content;
  const time = (instant: string | null): string => (instant ? clock.moment(instant) : NOT_RECORDED);
  return {
    kind: 'facts',
    groups: [
      group('Customer', customer.name, customer.email, customer.phone),
      group('Site', site.name, site.addressText),
      group(
        'Technician',
        technician,
        `Started: ${time(startedAt)}`,
        `Ended: ${time(endedAt)}`,
        `${clock.zone} time`,
      ),
    ],
  };
}

function unitHeadingOf({ name, location, manufacturer, model, serial, tag }: ReportUnit): Block {
  const make = joined([manufacturer, model], ' ');
  const detail = joined([
    location,
    make === name ? null : make,
    serial && `Serial ${serial}`,
    tag && `Tag ${tag}`,
  ]);
  return { kind: 'heading', text: name, detail: detail || null };
}

function notesAndPhotos(
  content: ReportContent,
  belongs: (unitId: string | null) => boolean,
): Block[] {
  const lists = Object.entries({ Findings: content.findings, 'Work done': content.workDone })
    .map(([title, notes]) => ({
      kind: 'list' as const,
      title,
      items: notes.filter(({ unitId }) => belongs(unitId)).map(({ text }) => text),
    }))
    .filter(({ items }) => items.length > 0);
  const photos = content.photos
    .filter(({ unitId }) => belongs(unitId))
    .map(({ fileKey, caption }) => ({ fileKey, caption }));
  return photos.length > 0 ? [...lists, { kind: 'photos', photos }] : lists;
}

/** What a customer should not have to search twelve units for. */
function attentionOf(sections: { unit: ReportUnit; rows: AnswerRow[] }[]): Block[] {
  const lines = sections.flatMap(({ unit, rows }) =>
    rows
      .filter(({ tone }) => tone === 'failed' || tone === 'warning')
      .map(({ label, result, remark }) => joined([unit.name, `${label}: ${result}`, remark])),
  );
  return lines.length > 0
    ? [{ kind: 'notice', tone: 'failed', title: 'Needs attention', lines }]
    : [];
}

// A name may be longer than the page that repeats it.
const shortened = (name: string): string => name.replace(/\s+/g, ' ').replace(/^(.{60}).+/u, '$1…');

export function bodyOf(content: ReportContent, clock: ReportClock): Block[] {
  const { job, units, items } = content;
  const sections = units.map((unit) => ({
    unit,
    rows: items.map((item) => rowOf(item, unit.answers[item.id] ?? UNANSWERED, clock)),
  }));
  const listed = new Set<string | null>(units.map(({ id }) => id));
  const general = notesAndPhotos(content, (unitId) => !listed.has(unitId));
  const blocks: (Block | Block[])[] = [
    factsOf(content, clock),
    { kind: 'heading', text: job.title, detail: job.templateName },
    job.description ? { kind: 'paragraph', text: job.description } : [],
    attentionOf(sections),
    ...sections.map(({ unit, rows }): Block[] => [
      unitHeadingOf(unit),
      {
        kind: 'answers',
        columns: ['Item', 'Result', rows.some(({ previous }) => previous) ? 'Previous' : ''],
        continued: `${shortened(unit.name)}, continued`,
        rows,
      },
      ...notesAndPhotos(content, (unitId) => unitId === unit.id),
    ]),
    general.length > 0 ? { kind: 'heading', text: 'The visit as a whole', detail: null } : [],
    general,
  ];
  return blocks.flat();
}

// Another client's content has no limit on its count of values, and a page must stay drawable.
const MOST_PLAIN_ROWS = 20_000;

/** Another client's content, as a plain list of its values. */
export function plainBodyOf(content: AnyContent): Block[] {
  const values = plainValuesOf(content);
  const rows = values
    .filter(({ fileKey }) => !fileKey)
    .map(({ label, text }): AnswerRow => {
      const empty = { note: null, remark: null, previous: null };
      return { ...empty, label, result: text, tone: 'plain', wide: true };
    });
  const photos = values.flatMap(({ fileKey, label }) =>
    fileKey ? { fileKey, caption: label } : [],
  );
  const rest = `${rows.length - MOST_PLAIN_ROWS} more values are kept with this version, and not shown.`;
  return [
    { kind: 'answers', columns: ['Item', 'Value', ''], rows: rows.slice(0, MOST_PLAIN_ROWS) },
    ...(rows.length > MOST_PLAIN_ROWS ? [{ kind: 'paragraph' as const, text: rest }] : []),
    { kind: 'photos', photos },
  ];
}
