import { COVERAGE_NAMES } from '@emw/core/records/register';
import {
  evidencePackNameOf,
  type EvidenceItem,
  type EvidencePack,
} from '@emw/core/business/evidence';
import { unitNameOf } from '@emw/core/records/names';
import type { Block } from '@emw/core/report/blocks';
import { mastheadOf } from '@emw/core/report/layout';
import { clockOf, NOT_RECORDED } from '@emw/core/report/wording';
import { dayAt } from '@emw/core/utils/calendar';
import { partialDateText } from '@emw/core/utils/partialDate';
import { joined } from '@emw/core/utils/text';
import { coverageStateOn, type CoverageState } from '@emw/core/rules/coverage';
import { compact } from 'es-toolkit';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../../base/actor';
import type { StoredFile } from '../../base/files/files';
import { dateText, tablePdfOf } from '../../base/pdf/tables';
import { loadChildren } from '../../base/records/children';
import { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';

export interface PackedFile {
  item: EvidenceItem;
  file: StoredFile;
  sha256: string;
  /** Inside the ZIP. */
  path: string;
}

const STATES: Record<CoverageState, string> = {
  in_force: 'in force',
  not_started: 'not started',
  ended: 'ended',
};

function coverageLineOf(term: Row<'coverage'>, day: string): string {
  const kind = COVERAGE_NAMES[term.kind];
  const start = term.startsAt ? `${dateText(term.startsAt)} to` : 'until';
  const state = STATES[coverageStateOn(term, day)];
  return `${joined([kind, term.reference], ' ')}: ${start} ${dateText(term.endsAt)} (${state})`;
}

export async function coverOf(
  { db, now }: Dependencies,
  { workspaceId, workspace }: Actor,
  { pack, unit, packed }: { pack: EvidencePack; unit: Row<'equipment'>; packed: PackedFile[] },
): Promise<Buffer> {
  const rows = new RowCache(db, workspaceId);
  const [site] = await rows.loadIds('site', [unit.siteId]);
  const [customer] = await rows.loadIds('customer', compact([site?.customerId]));
  const coverageOf = await loadChildren(db, workspaceId, 'coverage', 'equipmentId', [unit.id]);
  const today = dayAt(now().toISOString(), workspace.timeZone);
  const terms = coverageOf(unit.id)
    .filter(({ removed }) => !removed)
    .map((term) => coverageLineOf(term, today));

  const title = evidencePackNameOf(pack);
  const unitLines = [
    unitNameOf(unit),
    joined([unit.manufacturer, unit.model], ' '),
    unit.tag && `Tag ${unit.tag}`,
    unit.installedAt && `Installed ${partialDateText(unit.installedAt, dateText)}`,
  ];
  const siteLines = [customer?.name, site?.name, site?.addressText, unit.location];
  const opening: Block[] = [
    mastheadOf(workspace, title, [`Made ${clockOf(workspace.timeZone).day(pack.createdAt)}`]),
    {
      kind: 'facts',
      groups: [
        { label: 'Unit', lines: [...new Set(compact(unitLines))] },
        { label: 'Serial number', lines: [unit.serial ?? NOT_RECORDED] },
        { label: 'Installed at', lines: compact(siteLines) },
      ],
    },
    {
      kind: 'list',
      title: `Coverage on ${dateText(today)}`,
      items: terms.length > 0 ? terms : ['No warranty or contract is recorded.'],
    },
  ];
  if (pack.note) {
    opening.push({ kind: 'notice', tone: 'information', title: 'Note', lines: [pack.note] });
  }
  return tablePdfOf({
    title,
    footer: joined([title, unitNameOf(unit), unit.serial]),
    parts: [
      ...opening,
      {
        kind: 'heading',
        text: `Files (${packed.length})`,
        detail: 'A file is unchanged if its SHA-256 is the one given here and in SHA256SUMS.txt.',
      },
      {
        kind: 'table',
        columns: [
          { title: 'Evidence', share: 0.28 },
          { title: 'File and SHA-256', share: 0.72 },
        ],
        rows: packed.map(({ item, sha256, path }) => ({
          cells: [
            [item.title, item.detail, item.superseded && 'A later version exists.'],
            [path, sha256],
          ],
        })),
      },
    ],
  });
}
