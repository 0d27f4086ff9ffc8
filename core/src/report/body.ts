import { usedPartText } from '../records/usedParts';
import { NEXT_STEP_NAMES } from '../records/work';
import type { AnswerRow, Block, BlockOf, FactGroup } from './blocks';
import type { AnyContent, ReportContent } from './content';
import { plainValuesOf } from './plainValues';
import { unitSectionOf } from './unitSection';
import { NOT_RECORDED, type ReportClock } from './wording';

const NEXT_STEPS = { ...NEXT_STEP_NAMES, nothing: 'Nothing further for this job' };

const group = (label: string, ...lines: (string | null)[]): FactGroup => ({
  label,
  lines: lines.flatMap((line) => line || []),
});

function factsOf(content: ReportContent, clock: ReportClock): Block {
  const { customer, site, technician, helpers, startedAt, endedAt } = content;
  const time = (instant: string | null): string => (instant ? clock.moment(instant) : NOT_RECORDED);
  return {
    kind: 'facts',
    groups: [
      group('Customer', customer.name, customer.email, customer.phone),
      group('Site', site.name, site.addressText),
      group(
        helpers.length > 0 ? 'Technicians' : 'Technician',
        [technician, ...helpers].join('\n'),
        `Started: ${time(startedAt)}`,
        `Ended: ${time(endedAt)}`,
        `${clock.zone} time`,
      ),
    ],
  };
}

function notesAndPhotos(
  content: ReportContent,
  belongs: (unitId: string | null) => boolean,
): Block[] {
  const lists = Object.entries({
    Findings: content.findings,
    'Work done': content.workDone,
    'Parts used': content.usedParts.map((part) => ({ ...part, text: usedPartText(part) })),
  })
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

function noticeOf(
  tone: BlockOf<'notice'>['tone'],
  title: string,
  said: (string | null)[],
): Block[] {
  const lines = said.flatMap((line) => line || []);
  return lines.length > 0 ? [{ kind: 'notice', tone, title, lines }] : [];
}

export function bodyOf(content: ReportContent, clock: ReportClock): Block[] {
  const { job, units, nextStep, nextNote } = content;
  const sections = units.map((unit) => ({ unit, ...unitSectionOf(content, unit, clock) }));
  const listed = new Set<string | null>(units.map(({ id }) => id));
  const general = notesAndPhotos(content, (unitId) => !listed.has(unitId));
  const blocks: (Block | Block[])[] = [
    factsOf(content, clock),
    { kind: 'heading', text: job.title, detail: job.templateName },
    job.description ? { kind: 'paragraph', text: job.description } : [],
    // What a customer should not have to search twelve units for.
    noticeOf(
      'failed',
      'Needs attention',
      sections.flatMap(({ attention }) => attention),
    ),
    noticeOf('information', 'What comes next', [nextStep && NEXT_STEPS[nextStep], nextNote]),
    ...sections.map(({ unit, blocks: own }): Block[] => [
      ...own,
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
