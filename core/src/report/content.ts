import * as z from 'zod';
import { sha256 } from '../records/fields';
import { correctionReason } from '../records/fieldWork';
import { serviceReport1 } from './formats/serviceReport1';
import { serviceReport2, toServiceReport2 } from './formats/serviceReport2';

/** The format that is issued today, and the only one that the rest of the code knows. */
export type ReportContent = z.output<typeof serviceReport2>;
export const REPORT_FORMAT: ReportContent['format'] = 'service-report/2';

/** Each released format, taken through every step from it to today's. Only reading uses the steps. */
export const FORMATS = new Map<unknown, z.ZodType<ReportContent>>([
  ['service-report/1', serviceReport1.transform(toServiceReport2)],
  ['service-report/2', serviceReport2],
]);

export type ReportChecklist = ReportContent['checklists'][number];
export type ReportItem = ReportChecklist['items'][number];
export type ReportUnit = ReportContent['units'][number];
export type ReportAnswer = ReportUnit['answers'][string];

export const checklistsOn = (content: ReportContent, unit: ReportUnit): ReportChecklist[] =>
  unit.checklists.map((position) => content.checklists[position]!);

/** A version's content as it was hashed and is kept: in one of our formats, or another client's. */
export type AnyContent = Record<string, unknown>;

/** What every version's content holds, whichever client made it. */
export const contentEnvelope = z.object({
  id: z.string('The content must hold the id of its version.'),
  corrects: z.array(sha256, 'The content must list the hashes of the versions that it corrects.'),
  correctionReason: correctionReason.nullish(),
});

// Contents never change, and a large one takes milliseconds to read.
const alreadyRead = new WeakMap<AnyContent, ReportContent | undefined>();

/** A copy in today's format, to draw and compare but never to hash. Nothing for another client's. */
export function readContent(content: AnyContent): ReportContent | undefined {
  if (!alreadyRead.has(content))
    alreadyRead.set(content, FORMATS.get(content.format)?.safeParse(content).data);
  return alreadyRead.get(content);
}

export const hashesCorrectedBy = (content: AnyContent): string[] =>
  contentEnvelope.shape.corrects.safeParse(content.corrects).data ?? [];
