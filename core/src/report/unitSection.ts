import { NOT_SERVICED } from '../records/checklists';
import { outsideRange } from '../rules/readings';
import { joined } from '../utils/text';
import type { AnswerRow, Block, BlockOf, RowTone } from './blocks';
import {
  checklistsOn,
  type ReportAnswer,
  type ReportContent,
  type ReportItem,
  type ReportUnit,
} from './content';
import { answerText, type ReportClock } from './wording';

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

// A name may be longer than the page that repeats it.
const shortened = (name: string): string => name.replace(/\s+/g, ' ').replace(/^(.{60}).+/u, '$1…');

export interface UnitSection {
  blocks: Block[];
  /** What is wrong with the unit, a line each. */
  attention: string[];
}

/** A unit's heading and its checklists. One that was not serviced shows only what was recorded. */
export function unitSectionOf(
  content: ReportContent,
  unit: ReportUnit,
  clock: ReportClock,
): UnitSection {
  const answerTo = ({ id }: { id: string }): ReportAnswer => unit.answers[id] ?? UNANSWERED;
  const { value: reason, note } = answerTo(NOT_SERVICED);
  const isShown = (item: ReportItem): boolean =>
    !reason || answerTo(item).value !== null || answerTo(item).note !== null;

  const tables = checklistsOn(content, unit).flatMap(({ name, items }): BlockOf<'answers'>[] => {
    const rows = items.filter(isShown).map((item) => rowOf(item, answerTo(item), clock));
    const hasPrevious = rows.some(({ previous }) => previous);
    const table: BlockOf<'answers'> = {
      kind: 'answers',
      ...(name && { title: name }),
      columns: [name ?? 'Item', 'Result', hasPrevious ? 'Previous' : ''],
      continued: `${shortened(unit.name)}, continued`,
      rows,
    };
    return reason && rows.length === 0 ? [] : [table];
  });
  const faults = tables
    .flatMap(({ rows }) => rows)
    .filter(({ tone }) => tone === 'failed' || tone === 'warning')
    .map(({ label, result, remark }) => joined([unit.name, `${label}: ${result}`, remark]));
  if (!reason) return { blocks: [unitHeadingOf(unit), ...tables], attention: faults };

  const lines = note ? [reason, note] : [reason];
  const notice: Block = { kind: 'notice', tone: 'failed', title: NOT_SERVICED.label, lines };
  return {
    blocks: [unitHeadingOf(unit), notice, ...tables],
    attention: [joined([unit.name, `${NOT_SERVICED.label}: ${reason}`]), ...faults],
  };
}
