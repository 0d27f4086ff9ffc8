import * as z from 'zod';
import { DECIMAL, sha256 } from '../records/fields';
import { correctionReason } from '../records/fieldWork';
import { ITEM_KINDS } from '../records/templates';

export const REPORT_FORMAT = 'service-report/1';

/** What every version's content holds, whichever client made it. */
export const contentEnvelope = z.object({
  id: z.string('The content must hold the id of its version.'),
  corrects: z.array(sha256, 'The content must list the hashes of the versions that it corrects.'),
  correctionReason: correctionReason.nullish(),
});

const text = z.string();
const detail = text.nullable();
const instant = z.iso.datetime();
const bound = text.regex(DECIMAL).nullable();

const item = z.strictObject({
  id: text,
  label: text,
  kind: z.enum(ITEM_KINDS),
  unit: detail,
  min: bound,
  max: bound,
});

const answer = z.strictObject({
  value: detail,
  note: detail,
  previous: z.strictObject({ value: text, performedAt: instant }).nullable(),
});

/** On a visit without units, the site stands as the one unit. */
const unit = z.strictObject({
  id: text,
  name: text,
  location: detail,
  tag: detail,
  manufacturer: detail,
  model: detail,
  serial: detail,
  /** By item id. An item with nothing to show is left out. */
  answers: z.record(text, answer),
});

const note = z.strictObject({ id: text, unitId: detail, text });
const photo = z.strictObject({ id: text, unitId: detail, fileKey: sha256, caption: detail });

/** Everything shown above the signature line. It holds no version number and no formatting. */
export const reportContent = z.strictObject({
  ...contentEnvelope.shape,
  format: z.literal(REPORT_FORMAT),
  visitId: text,
  reference: text,
  timeZone: text,
  firm: z.strictObject({
    name: text,
    addressText: detail,
    phone: detail,
    email: detail,
    registration: detail,
  }),
  customer: z.strictObject({ name: text, email: detail, phone: detail }),
  site: z.strictObject({ name: text, addressText: detail }),
  job: z.strictObject({ title: text, description: detail, templateName: text }),
  technician: text,
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  items: z.array(item),
  units: z.array(unit),
  findings: z.array(note),
  workDone: z.array(note),
  photos: z.array(photo),
});

export type ReportContent = z.output<typeof reportContent>;
export type ReportItem = z.output<typeof item>;
export type ReportAnswer = z.output<typeof answer>;
export type ReportUnit = z.output<typeof unit>;

/** A version's content as it is stored: ours, or any JSON object from another client. */
export type AnyContent = Record<string, unknown>;

// Contents never change, and a large one takes milliseconds to check.
const recognised = new WeakMap<AnyContent, boolean>();

export function isOwnFormat(content: AnyContent): content is ReportContent {
  if (content.format !== REPORT_FORMAT) return false;
  const verdict = recognised.get(content) ?? reportContent.safeParse(content).success;
  recognised.set(content, verdict);
  return verdict;
}

export const hashesCorrectedBy = (content: AnyContent): string[] =>
  contentEnvelope.shape.corrects.safeParse(content.corrects).data ?? [];
