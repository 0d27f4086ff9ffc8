import { REMOVABLE, valueAt, writtenFieldsOf, type Truth } from './truth';

/** One thing that a person typed or chose. `key` is `type/id/field`. */
export interface Typed {
  key: string;
  value: unknown;
  /** Every value of this field that they had looked at or typed by then. */
  saw: Set<unknown>;
  /** Every value that they had typed, or decided on in a review, by then. */
  answeredFor: Set<unknown>;
  /** The server's value that they typed straight over, when nothing else was on the screen. */
  over?: { value: unknown };
  /** What the screen showed in the field when they began. */
  looked?: unknown;
  /** Made on a stale screen, as in a second tab: it knows nothing of what came meanwhile. */
  isStale?: boolean;
  /** Chosen in a review. */
  isChoice?: boolean;
  /** The screen said "Saved". */
  saved: boolean;
  /** Discarded with a confirmation, or gone with the phone that held it. */
  givenUp: boolean;
}

/** All that the oracle knows of a person: no rev, batch or other state of the engine. */
export class Person {
  readonly typed: Typed[] = [];
  private readonly seen = new Map<string, unknown[]>();
  private readonly answered = new Map<string, unknown[]>();

  constructor(readonly name: string) {}

  sees(key: string, value: unknown) {
    this.seen.set(key, [...(this.seen.get(key) ?? []), value ?? null]);
  }

  answersFor(key: string, value: unknown) {
    this.sees(key, value);
    this.answered.set(key, [...(this.answered.get(key) ?? []), value ?? null]);
  }

  knowledgeOf(key: string) {
    return { saw: new Set(this.seen.get(key)), answeredFor: new Set(this.answered.get(key)) };
  }

  types(key: string, value: unknown, how: Partial<Typed> = {}): Typed {
    const typed = { key, value, ...this.knowledgeOf(key), saved: false, givenUp: false, ...how };
    this.typed.push(typed);
    this.answersFor(key, value);
    return typed;
  }

  typedIn(key: string) {
    return this.typed.filter((typed) => typed.key === key);
  }

  /** For each field, the last saved edit and the unsaved ones that may have replaced it. */
  lastWords(): Typed[][] {
    return [...new Set(this.typed.map(({ key }) => key))].flatMap((key) => {
      return lastWordsAmong(this.typedIn(key));
    });
  }

  /** The same for what stood before each stale edit, unless they later typed over it knowingly. */
  overlookedWords(): Typed[][] {
    return this.typed
      .filter(({ isStale }) => isStale)
      .flatMap((stale) => {
        const edits = this.typedIn(stale.key);
        const later = edits.splice(edits.indexOf(stale));
        return lastWordsAmong(edits).filter(
          (words) => !later.some(({ looked }) => words.some(({ value }) => value === looked)),
        );
      });
  }
}

function lastWordsAmong(edits: Typed[]): Typed[][] {
  const last = edits.findLastIndex(({ saved }) => saved);
  const words = edits.slice(last);
  return last < 0 || words.some(({ givenUp }) => givenUp) ? [] : [words];
}

export function promise(name: string, isKept: unknown, breach: () => string): void {
  if (!isKept) throw new Error(`${name} is broken: ${breach()}`);
}

const markOf = (key: string, value: unknown) => `${key}=${JSON.stringify(value)}`;

/** What has happened on the server. A restore takes it back with the rows. */
interface Timeline {
  arrived: Set<string>;
  writes: { key: string; value: unknown; by: string }[];
  /** Who closed a conflict on which field. */
  decisions: { key: string; by: string }[];
  outcomes: Map<string, string>;
}

/** Watches the database after every write, and judges each change by what its author knew. */
export class Oracle {
  timeline: Timeline = { arrived: new Set(), writes: [], decisions: [], outcomes: new Map() };
  /** After a restore, revs from before it mean nothing, and a conflict is the safe answer. */
  expectsQuiet = true;
  /** The text that each customer was shown, by report id. */
  readonly shownToCustomer = new Map<string, string>();
  readonly everArrived = new Set<string>();

  constructor(public truth: Truth) {}

  hasArrived({ key, value }: Typed, among = this.timeline.arrived) {
    return among.has(markOf(key, value));
  }

  observe(author: Person, after: Truth, batch?: { id: string; outcome: string }) {
    const before = this.truth;
    this.truth = after;
    if (batch) this.checkOnce(batch, before.print === after.print);
    this.checkSeen(author, before, after);
    this.checkRemovals(author, before, after);
    this.checkHeldValues(author, before, after);
    this.checkWorkStaysTrue(author, before, after);
    this.checkSigned(before, after);

    const present = author.typed.map(({ key }) => ({ key, value: valueAt(after, key) }));
    for (const { key, value } of [...present, ...after.held]) {
      this.timeline.arrived.add(markOf(key, value));
      this.everArrived.add(markOf(key, value));
    }
  }

  private checkOnce({ id, outcome }: { id: string; outcome: string }, isUnchanged: boolean) {
    const first = this.timeline.outcomes.get(id);
    this.timeline.outcomes.set(id, outcome);
    if (first === undefined) return;
    promise('Once', isUnchanged && first === outcome, () => 'a repeated batch had an effect.');
  }

  private checkSeen(author: Person, before: Truth, after: Truth) {
    for (const [record, row] of after.records) {
      const earlier = before.records.get(record);
      for (const field of writtenFieldsOf(row, earlier)) {
        const key = `${record}/${field}`;
        const [old, value] = [valueAt(before, key), valueAt(after, key)];
        if (JSON.stringify(old) === JSON.stringify(value)) continue;
        this.timeline.writes.push({ key, value, by: author.name });
        // A record can land without a refused field. Setting that later replaces nobody's value.
        if (!earlier || (old === null && field in row.revs && !earlier.revs[field])) continue;
        const hadSeen = author.typedIn(key).some((one) => one.value === value && one.saw.has(old));
        promise('Seen', hadSeen, () => `${author.name} put ${value} over ${old} in ${key}.`);
      }
    }
  }

  private checkHeldValues(author: Person, before: Truth, after: Truth) {
    const missingFrom = (truth: Truth) => (one: Truth['held'][number]) =>
      !truth.held.some(({ id, value }) => id === one.id && value === one.value);

    for (const { key, value } of before.held.filter(missingFrom(after))) {
      const isSettled =
        valueAt(after, key) === value ||
        author.typedIn(key).some(({ answeredFor }) => answeredFor.has(value));
      promise('Kept', isSettled, () => `${author.name} dropped the held ${value} in ${key}.`);
      this.timeline.decisions.push({ key, by: author.name });
    }
    for (const { key, value } of after.held) {
      promise('Quiet', valueAt(after, key) !== value, () => `${value} conflicts with itself.`);
    }
    if (!this.expectsQuiet) return;
    for (const { key, value } of after.held.filter(missingFrom(before))) {
      const writes = this.timeline.writes.filter((write) => write.key === key);
      const last = writes.at(-1);
      const isUnambiguous = writes.filter((write) => write.value === last?.value).length === 1;
      const words = author.typedIn(key).filter((typed) => typed.value === value);
      const isOverruled =
        author.typedIn(key).some(({ isChoice }) => isChoice) &&
        this.timeline.decisions.some((one) => one.key === key && one.by !== author.name);
      if (isOverruled) continue;
      const sawLast =
        words.length > 0 &&
        words.every(({ over }) => over && over.value !== null && over.value === last?.value);
      const wasStale = author.typedIn(key).some(({ isStale }) => isStale);
      const isEarned = last && (last.by !== author.name || wasStale) && !(isUnambiguous && sawLast);
      promise('Quiet', isEarned, () => `${author.name}'s ${value} in ${key} met nobody's edit.`);
    }
  }

  /** A caption is an edit of its photo, as a quantity is of its part: neither may undo a removal unseen, nor be undone by one. */
  private checkRemovals(author: Person, before: Truth, after: Truth) {
    for (const [record, row] of after.records) {
      const { removedBy, edited } = REMOVABLE[record.split('/')[0]] ?? {};
      const earlier = removedBy && before.records.get(record);
      if (!earlier) continue;
      const [standing, detail] = [row[removedBy], row[edited]];
      const [removingKey, editedKey] = [`${record}/${removedBy}`, `${record}/${edited}`];
      const edits = author.typedIn(editedKey);
      if (detail !== earlier[edited]) {
        if (standing)
          this.timeline.writes.push({ key: removingKey, value: standing, by: author.name });
        const isAnswered =
          standing ||
          after.held.some(({ key }) => key === removingKey) ||
          [...edits, ...author.typedIn(removingKey)].some(
            (one) => one.isChoice || one.value === null,
          );
        promise(
          'Kept',
          isAnswered,
          () => `${author.name}'s ${detail} is on the removed ${record}.`,
        );
      } else if (earlier[removedBy] && !standing && detail !== null) {
        const hadSeen = edits.length > 0 || author.knowledgeOf(editedKey).saw.has(detail);
        promise('Seen', hadSeen, () => `${author.name} removed ${record} and its ${detail}.`);
      }
    }
  }

  /** A finished visit keeps its person and its time, and the office learns of units added and of late work. */
  private checkWorkStaysTrue(author: Person, before: Truth, after: Truth) {
    for (const [record, row] of after.records) {
      const earlier = before.records.get(record);
      if (record.startsWith('visit/') && earlier?.performedBy) {
        const isInPlace =
          row.technicianId === earlier.technicianId &&
          row.startAt === earlier.startAt &&
          `${row.helperIds}` === `${earlier.helperIds}`;
        promise('Kept', isInPlace, () => `${author.name} moved the finished ${record}.`);
      }
      if (record.startsWith('visit/') && earlier && author.name !== 'desk') {
        const known = [
          ...earlier.equipmentIds,
          ...after.records.get(`request/${row.requestId}`).equipmentIds,
        ];
        const isRequested = row.equipmentIds.every((id) => known.includes(id));
        promise('Kept', isRequested, () => `a unit added to ${record} is not on its request.`);
      }
      if (earlier || !/^(entry|finding|usedPart|report)\//.test(record)) continue;
      const [was, visit] = [before, after].map(({ records }) =>
        records.get(`visit/${row.visitId}`),
      );
      const isTold = !was?.cancelReason || visit.lateWorkAt;
      promise('Kept', isTold, () => `the office was not told of ${record} on a cancelled visit.`);
      const places = [`site/${visit.siteId}`, `equipment/${row.unitId ?? row.equipmentId}`];
      const isNoticed =
        visit.lateWorkAt || !places.some((place) => before.records.get(place)?.removed);
      promise('Kept', isNoticed, () => `the office was not told of ${record} at a removed place.`);
      const isCredited = !record.startsWith('report/') || visit.performedBy;
      promise('Kept', isCredited, () => `nobody is credited with ${record}.`);
    }
  }

  private checkSigned(before: Truth, after: Truth) {
    for (const [id, shown] of this.shownToCustomer) {
      const [was, report] = [before, after].map(({ records }) => records.get(`report/${id}`));
      if (!was && !report) continue;
      const isIntact = report?.content === shown && (!was || was.version === report.version);
      promise('Signed', isIntact, () => `report ${id} is not what the customer was shown.`);
    }
    for (const [record, { reportVersionId, contentHash }] of after.records) {
      if (!record.startsWith('signature/')) continue;
      const signed = after.records.get(`report/${reportVersionId}`)?.contentHash;
      promise('Signed', signed === contentHash, () => `${record} is for other content.`);
    }
  }
}
