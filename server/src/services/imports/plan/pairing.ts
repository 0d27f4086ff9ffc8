import { unitNameOf } from '@emw/core/records/names';
import { joined } from '@emw/core/utils/text';
import { quoted } from '../file/cells';
import type { FileRow } from '../file/rows';
import type { Unit } from '../register';
import type { Findings } from './findings';
import type { Likeness, Verdict } from './likeness';
import type { Listing } from './listings';

export interface Candidate {
  unit: Unit;
  likeness: Likeness;
}

const MOST_OFFERED = 5;

export const nameIn = ({
  name = '',
  manufacturer = '',
  model = '',
  tag = '',
  serial = '',
}: FileRow): string => unitNameOf({ name, manufacturer, model, tag, serial });

function offerOf({ unit }: Candidate): string {
  const { manufacturer, model, serial, tag, location, site } = unit;
  const details = [unitNameOf(unit), joined([manufacturer, model], ' '), serial, tag, location];
  return `Yes, ${joined([...new Set(details)], ', ')} at ${site.name}`;
}

/** Which unit each listing is. A unit goes to one listing at most. */
export class Pairing {
  /** `null` is a row that is left out, or that waits for an answer. A new unit has no entry. */
  readonly units = new Map<Listing, Unit | null>();
  private readonly settled = new Set<Listing | Candidate>();

  constructor(private readonly findings: Findings) {}

  readonly isOpen = (one: Listing | Candidate): boolean => !this.settled.has(one);

  pair(listing: Listing, candidate: Candidate): void {
    this.units.set(listing, candidate.unit);
    this.settled.add(listing).add(candidate);
  }

  /** `why` continues a sentence about the row's unit. */
  settle(listing: Listing, candidate: Candidate, verdict: Verdict, why: string): void {
    if (verdict === 'same') this.pair(listing, candidate);
    if (verdict === 'perhaps') this.ask(listing, [candidate], why);
  }

  ask(listing: Listing, candidates: Candidate[], why: string): void {
    const { row } = listing;
    const name = joined([quoted(nameIn(row)), row.name && row.serial && `(${row.serial})`], ' ');
    const message = `${name} at ${quoted(row.site)} ${why}. Is it that unit?`;
    const answer = this.findings.askAmong<Candidate, 'new' | 'skip'>(
      { kind: 'unit', row: row.row, message },
      candidates.slice(0, MOST_OFFERED),
      offerOf,
      { new: 'No, a new unit', skip: 'Leave this row out' },
    );
    if (typeof answer === 'object') return this.pair(listing, answer);
    if (answer !== 'new') this.units.set(listing, null);
    this.settled.add(listing);
  }

  /** A serial twice at one site is more often a row pasted twice than two units. */
  askAboutTwin(listing: Listing): void {
    const { row, twin } = listing;
    if (!twin || this.units.has(listing)) return;
    const answer = this.findings.ask({
      kind: 'repeat',
      row: row.row,
      message: `Serial ${quoted(row.serial ?? '')} is also in row ${twin.row.row}. Is this another unit?`,
      choices: { new: 'Yes, another unit', skip: 'No, leave this row out' },
    });
    if (answer !== 'new') this.units.set(listing, null);
  }
}
