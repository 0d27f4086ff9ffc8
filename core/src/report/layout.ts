import { OUTCOME_NAMES } from '../records/fieldWork';
import type { SigningOutcome } from '../records/fieldWork';
import type { Block, ReportLayout } from './blocks';
import { bodyOf, plainBodyOf } from './body';
import { hashesCorrectedBy, readContent, type AnyContent, type ReportContent } from './content';
import { shortHashOf, type FrozenContent } from './hash';
import { versionNameOf, type VersionNumber } from './versions';
import { ACKNOWLEDGEMENT, clockOf, type ReportClock } from './wording';
import { joined } from '../utils/text';

export interface Signing {
  outcome: SigningOutcome;
  outcomeNote: string | null;
  signature: { signerName: string; imageKey: string; signedAt: string } | null;
}

const TITLE = 'Service report';

export function mastheadOf(
  { name = '', addressText, phone, email, registration }: Partial<ReportContent['firm']>,
  title: string,
  titleLines: string[],
): Block {
  const lines = [addressText, joined([phone, email]), registration];
  const firmLines = lines.flatMap((line) => line || []);
  return { kind: 'masthead', firm: name, firmLines, title, titleLines };
}

function correctionOf(content: AnyContent): Block[] {
  const corrected = hashesCorrectedBy(content).map(shortHashOf);
  const reason = typeof content.correctionReason === 'string' ? content.correctionReason : null;
  if (!reason) return [];
  const replaced = `It replaces the report with fingerprint ${corrected.join(' and ')}. An earlier signature does not apply to it.`;
  const lines = [`Reason: ${reason}`, ...(corrected.length > 0 ? [replaced] : [])];
  return [{ kind: 'notice', tone: 'information', title: 'Corrected report', lines }];
}

function signingOf({ outcome, outcomeNote, signature }: Signing, clock: ReportClock): Block {
  const atIssue = joined([OUTCOME_NAMES[outcome], outcomeNote], ': ');
  if (!signature) {
    const awaited = 'The signature had not been received when this copy was made.';
    const lines = [outcome === 'signed' ? awaited : atIssue];
    return { kind: 'signing', title: 'No signature', imageKey: null, lines };
  }
  const lines = [
    signature.signerName,
    `Signed ${clock.moment(signature.signedAt)} (${clock.zone})`,
    ...(outcome === 'signed' ? [] : [`When issued: ${atIssue}`]),
    ACKNOWLEDGEMENT,
  ];
  return { kind: 'signing', title: 'Received by', imageKey: signature.imageKey, lines };
}

/**
 * The one layout behind the preview, the printed page and the kept PDF. Without `signing` it ends
 * at the signature line.
 */
export function layoutOf(version: FrozenContent & VersionNumber, signing?: Signing): ReportLayout {
  const { content } = version;
  const own = readContent(content);
  const clock = clockOf(own?.timeZone ?? 'UTC');
  const stamp = [
    own?.reference,
    versionNameOf(version),
    `Fingerprint ${shortHashOf(version.contentHash)}`,
  ].filter((line) => line !== undefined);
  return {
    title: joined([TITLE, own?.reference, `v${version.number}`], ' '),
    footer: joined([TITLE, ...stamp]),
    blocks: [
      mastheadOf(own?.firm ?? {}, TITLE, stamp),
      ...correctionOf(content),
      ...(own ? bodyOf(own, clock) : plainBodyOf(content)),
      ...(signing ? [signingOf(signing, clock)] : []),
    ],
  };
}

/** A name that every file system accepts. */
export const pdfNameOf = ({ title }: ReportLayout): string =>
  `${title.replace(/[^A-Za-z0-9]+/g, '-')}.pdf`;
