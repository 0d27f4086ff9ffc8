// Cuts what a device lacks to the room that it has, most urgent first.
import { sectionToWire, type DownloadAnswer, type Patch } from '@emw/core/sync/wire';
import { partition, sortBy, sumBy } from 'es-toolkit';
import { fill, type Due, type DueSection } from './due';
import { ME_COPY } from './meCopy';
import { printOf, type Reading, type StampedKind } from './sections';
import { loadNeeds, SITE_COPY } from './siteCopies';
import { ownersWith, type Standing } from './standing';
import { writeTag, type Pass } from './tags';
import { VISIT_COPY, VISIT_ITSELF } from './visitCopies';

/** Up to this many sections of a site go together, whether a visit needs them or not. */
const FEW_SECTIONS = 100;
/** About the size of a large section, to guess how many are worth reading. */
const SECTION_CHARACTERS = 600;

/** One scope's share of an answer. */
class Transfer {
  readonly sections: Patch['sections'] = [];
  /** Still to send: what holds up work, and what does not. */
  urgent: DueSection[];
  rest: DueSection[] = [];
  private readonly pass: Pass;
  private readonly prints: string[];
  private hasMoved: boolean;

  constructor(
    readonly due: Due,
    neededUnits: Set<string> | undefined,
  ) {
    const pass = (this.pass = { ...due.pass });
    this.prints = due.standing.tag.prints.map((_, position) => due.held?.prints[position] ?? '');
    let unsent = due.stamped.filter(({ place }) => place > pass.after);
    if (neededUnits) {
      const units = printOf([...neededUnits].sort());
      const ahead = pass.ahead?.units === units ? { ...pass.ahead } : { units, after: '' };
      const isNeeded = ({ unitIds }: DueSection) =>
        unitIds?.some((id) => neededUnits.has(id)) ?? true;
      [unsent, this.rest] = partition(unsent, isNeeded);
      unsent = unsent.filter(({ place }) => place > ahead.after);
      pass.ahead = ahead;
    } else {
      delete pass.ahead;
    }
    this.urgent = [...due.live, ...unsent];
    this.hasMoved = this.urgent.length + this.rest.length === 0;
  }

  /** Moves past the first `count` of a list. */
  advance(list: 'urgent' | 'rest', count: number): void {
    const { pass, due } = this;
    for (const section of this[list].splice(0, count)) {
      this.hasMoved = true;
      const { position } = section as Due['live'][number];
      if (position !== undefined) this.prints[position] = due.standing.tag.prints[position] ?? '';
      else if (list === 'urgent' && pass.ahead) pass.ahead.after = section.place;
      else pass.after = section.place;
    }
  }

  get isWhole(): boolean {
    return this.pass.from === null;
  }

  private get hasEnded(): boolean {
    return this.urgent.length + this.rest.length === 0;
  }

  /** More was stamped while the pass was under way. */
  private get isOvertaken(): boolean {
    return this.pass.to < this.due.standing.tag.count;
  }

  get lacks(): 'urgent' | 'rest' | null {
    if (this.urgent.length > 0) return 'urgent';
    if (this.rest.length > 0) return 'rest';
    return this.isOvertaken ? 'urgent' : null;
  }

  get patch(): Patch | null {
    if (!this.hasMoved) return null;
    const { name: scope, tag } = this.due.standing;
    const next = this.isOvertaken ? { from: this.pass.to, to: tag.count, after: '' } : undefined;
    return {
      scope,
      tag: writeTag({ ...tag, prints: this.prints, pass: this.hasEnded ? next : this.pass }),
      ...(!this.due.held && { beginsWhole: true }),
      ...(this.isWhole && this.hasEnded && { endsWhole: true }),
      sections: this.sections,
    };
  }
}

/** An answer as it fills. */
class Room {
  private isEmpty = true;

  constructor(
    private readonly reading: Reading,
    private left: number,
    /** Then it takes one section however large, or that one would never arrive. */
    private readonly mustProgress: boolean,
    /** The sections in the order in which they are likely to be taken. */
    private readonly expected: DueSection[],
  ) {}

  async take(transfer: Transfer, list: 'urgent' | 'rest', upTo?: StampedKind): Promise<void> {
    let taken = 0;
    for (const section of transfer[list]) {
      if (section.kind === upTo) break;
      const isForced = this.isEmpty && this.mustProgress;
      if (this.left < SECTION_CHARACTERS && !isForced) break;
      if (!section.records) await this.fillFrom(section);
      const { name, order, records = [], place } = section;
      // The end of a whole copy removes what it did not bring.
      if (records.length > 0 || !transfer.isWhole || !place) {
        const sent = sectionToWire({ name, order, records });
        const size = JSON.stringify(sent).length;
        if (size > this.left && !isForced) break;
        this.left -= size;
        this.isEmpty = false;
        transfer.sections.push(sent);
      }
      taken += 1;
    }
    transfer.advance(list, taken);
  }

  private fillFrom(section: DueSection): Promise<void> {
    const following = this.expected.slice(this.expected.indexOf(section));
    const unread = following.filter(({ records }) => !records);
    return fill(this.reading, unread.slice(0, 1 + Math.max(0, this.left) / SECTION_CHARACTERS));
  }
}

type Parts = Pick<DownloadAnswer, 'patches' | 'behind' | 'later' | 'sectionsLeft'>;

export async function cutParts(
  reading: Reading,
  due: Due[],
  standings: Standing[],
  { room: size, acknowledges }: { room: number; acknowledges: boolean },
): Promise<Parts> {
  const few = Math.min(FEW_SECTIONS, size / SECTION_CHARACTERS);
  const isLargeSite = ({ standing, stamped }: Due): boolean =>
    standing.shape === SITE_COPY && stamped.length > few;
  const isNewVisit = ({ standing, pass }: Due): boolean =>
    standing.shape === VISIT_COPY && pass.from === null;
  const needs = due.some(({ standing }) => standing.shape === SITE_COPY)
    ? await loadNeeds(reading, ownersWith(VISIT_COPY, standings))
    : [];
  const unitsNeededAt = (id: string): Set<string> =>
    new Set(needs.flatMap(({ siteId, unitIds }) => (siteId === id ? unitIds : [])));
  const transfers = due.map(
    (one) => new Transfer(one, isLargeSite(one) ? unitsNeededAt(one.standing.ownerId) : undefined),
  );

  const byOwner = new Map(transfers.map((transfer) => [transfer.due.standing.ownerId, transfer]));
  const siteIdOf = new Map(needs.map(({ visitId, siteId }) => [visitId, siteId]));
  const siteOf = ({ due: one }: Transfer): Transfer | undefined =>
    byOwner.get(siteIdOf.get(one.standing.ownerId) ?? '');
  // Patches by size, then one new visit after another, each behind what it needs of its site.
  const rankOf = ({ due: one, isWhole, urgent }: Transfer): number => {
    if (one.standing.shape === ME_COPY && isWhole) return 2 ** 30;
    if (!isWhole) return urgent.length;
    return 2 ** 30 + (isNewVisit(one) ? 1 : 2);
  };
  const withSite = (one: Transfer): Transfer[] => [(one.isWhole && siteOf(one)) || one, one];
  const inOrder = [...new Set(sortBy(transfers, [rankOf]).flatMap(withSite))];
  // The rest of a site waits for an answer that has nothing urgent to carry there.
  const resting = acknowledges ? [] : inOrder.filter(({ urgent }) => urgent.length === 0);

  const expected = [
    ...inOrder.flatMap(({ urgent }) => urgent),
    ...resting.flatMap(({ rest }) => rest),
  ];
  const room = new Room(reading, size, !acknowledges, expected);
  // A visit must never list a unit that the device lacks.
  const isAheadOfSite = (transfer: Transfer): boolean => Boolean(siteOf(transfer)?.urgent.length);
  const waiting: Transfer[] = [];
  for (const transfer of inOrder) {
    if (isAheadOfSite(transfer)) waiting.push(transfer);
    await room.take(transfer, 'urgent', isAheadOfSite(transfer) ? VISIT_ITSELF : undefined);
  }
  for (const transfer of waiting) if (!isAheadOfSite(transfer)) await room.take(transfer, 'urgent');
  if (!inOrder.some(({ isWhole, sections }) => isWhole && sections.length > 0)) {
    for (const transfer of resting) await room.take(transfer, 'rest');
  }

  const lacking = (what: Transfer['lacks']): string[] =>
    inOrder.filter(({ lacks }) => lacks === what).map(({ due: one }) => one.standing.name);
  const patches = inOrder.flatMap(({ patch }) => patch ?? []);
  const [behind, later] = [lacking('urgent'), lacking('rest')];
  if (behind.length + later.length === 0) return { patches };
  const left = (list: 'urgent' | 'rest'): number => sumBy(inOrder, (one) => one[list].length);
  return { patches, behind, later, sectionsLeft: { behind: left('urgent'), later: left('rest') } };
}
