import { OUTCOME_NAMES } from '../records/fieldWork';
import { joined } from '../utils/text';
import type { ReportLayout } from './blocks';
import { bodyOf } from './body';
import { readContent, type ReportContent } from './content';
import { shortHashOf, type FrozenContent } from './hash';
import { mastheadOf, type Signing } from './layout';
import { versionNameOf, type VersionNumber } from './versions';
import { clockOf, type ReportClock } from './wording';

const TITLE = 'Report extract';

/**
 * Whatever was written of the visit as a whole may speak of other units, and is left out with them.
 * Every key is named, so that one which a later format adds has to be decided on here.
 */
function contentFor(content: ReportContent, unitId: string): ReportContent {
  const { format, id, corrects, visitId, reference, timeZone, firm, site } = content;
  const { technician, helpers, startedAt, endedAt, checklists } = content;
  const itsOwn = <T extends { unitId: string | null }>(list: T[]): T[] =>
    list.filter((each) => each.unitId === unitId);
  return {
    ...{ format, id, corrects, visitId, reference, timeZone, firm, site },
    ...{ technician, helpers, startedAt, endedAt, checklists },
    customer: content.customer,
    job: { title: 'Service visit', description: null, templateName: content.job.templateName },
    units: content.units.filter((unit) => unit.id === unitId),
    findings: itsOwn(content.findings),
    workDone: itsOwn(content.workDone),
    usedParts: itsOwn(content.usedParts),
    photos: itsOwn(content.photos),
    nextStep: null,
    nextNote: null,
  };
}

function receiptOf({ outcome, signature }: Signing, clock: ReportClock): string {
  if (!signature) return `The whole report is not signed: ${OUTCOME_NAMES[outcome].toLowerCase()}.`;
  return `${signature.signerName} signed the whole report on ${clock.moment(signature.signedAt)} (${clock.zone}).`;
}

/** What one version says of one unit. It bears no signature, since nobody signed these pages. */
export function extractLayoutOf(
  version: FrozenContent & VersionNumber,
  signing: Signing,
  unit: { id: string; name: string },
): ReportLayout {
  const own = readContent(version.content);
  const clock = clockOf(own?.timeZone ?? 'UTC');
  const source = joined([own?.reference, versionNameOf(version)], ', ');
  const stamp = [source, `Fingerprint ${shortHashOf(version.contentHash)}`];
  const scope = own
    ? 'Other units, and what was noted of the visit as a whole, are left out.'
    : 'Another program made that report, so its results cannot be divided by unit, and none is shown.';
  return {
    title: joined([TITLE, source], ' '),
    footer: joined([TITLE, ...stamp]),
    blocks: [
      mastheadOf(own?.firm ?? {}, TITLE, stamp),
      {
        kind: 'notice',
        tone: 'information',
        title: `For ${unit.name} only`,
        lines: [
          `This is an extract of the service report ${source}. ${scope}`,
          receiptOf(signing, clock),
          `The whole report's fingerprint is ${version.contentHash}.`,
        ],
      },
      ...(own ? bodyOf(contentFor(own, unit.id), clock) : []),
    ],
  };
}
