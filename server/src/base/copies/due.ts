// What a device lacks of each scope, given the tag that it holds.
import { byPlace } from '@emw/core/sync/wire';
import { sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { selectJson } from '../../database/batchedReads';
import type { LiveKind, Reading, Section, StampedKind } from './sections';
import type { Standing } from './standing';
import type { Pass, Stamp, Tag } from './tags';

export interface DueSection extends Section {
  kind: StampedKind | LiveKind;
  name: string;
  /** Its place in a pass. */
  place: string;
}

export interface Due {
  standing: Standing;
  /** Null when the device must start again from nothing. */
  held: Tag | null;
  pass: Pass;
  /** The live sections that differ, each with its position among the prints. */
  live: (DueSection & { position: number })[];
  /** All of the pass in order, whether sent already or not. */
  stamped: DueSection[];
}

type StampRow = Stamp & { scope: string; sections: string[] | null };

interface Start {
  standing: Standing;
  held: Tag | null;
  pass: Pass;
  /** The keys of each kind that the pass sends; null for everything. */
  keys: Map<string, Set<string>> | null;
}

const fromNothing = (standing: Standing): Start => ({
  ...{ standing, held: null, keys: null },
  pass: { from: null, to: standing.tag.count, after: '' },
});

const passOf = (held: Tag, now: Stamp): Pass =>
  held.pass ?? { from: held.count, to: now.count, after: '' };

const firstNeededOf = ({ from, to }: Pass): number => from ?? to;

function startOf(standing: Standing, held: Tag, stamps: StampRow[]): Start {
  const pass = passOf(held, standing.tag);
  const since = stamps.filter(({ count }) => count > firstNeededOf(pass));
  // Every part so far was read at or before the held stamp. Only this history has its token.
  const isOfThisHistory =
    held.count === 0 ||
    stamps.some(({ count, token }) => count === held.count && token === held.token);
  const isUnbroken =
    since.length === standing.tag.count - firstNeededOf(pass) &&
    since.every(({ sections }) => sections);
  if (!isOfThisHistory || !isUnbroken) return fromNothing(standing);
  if (pass.from === null) return { standing, held, pass, keys: null };

  const keys = new Map<string, Set<string>>();
  for (const { count, sections } of since) {
    for (const name of count <= pass.to ? (sections ?? []) : []) {
      const kind = name.slice(0, name.indexOf('/'));
      keys.set(kind, (keys.get(kind) ?? new Set<string>()).add(name.slice(kind.length + 1)));
    }
  }
  return { standing, held, pass, keys };
}

async function loadStarts(
  { rows: { db, workspaceId } }: Reading,
  changed: [Standing, Tag | null][],
): Promise<Start[]> {
  const usable = (standing: Standing, held: Tag | null): held is Tag =>
    held?.era === standing.tag.era;
  const wanted = changed.flatMap(([standing, held]) =>
    usable(standing, held)
      ? { name: standing.stampedAs, first: firstNeededOf(passOf(held, standing.tag)) }
      : [],
  );
  const query = sql`select stamp.*
    from json_to_recordset(${JSON.stringify(wanted)}::text::json) as wanted(name text, first int),
      lateral (select scope, count, token, case when count > first then sections end as sections
        from copies.stamps
        where workspace_id = ${workspaceId} and scope = name and count >= first offset 0) as stamp`;
  const stamps = wanted.length > 0 ? await selectJson<StampRow>(db, query) : [];
  const stampsOf = groupBy(stamps, ({ scope }) => scope);
  return changed.map(([standing, held]) =>
    usable(standing, held)
      ? startOf(standing, held, stampsOf[standing.stampedAs] ?? [])
      : fromNothing(standing),
  );
}

/** Each kind is listed once for all scopes, and what it finds is grouped by owner. */
async function listAll(
  reading: Reading,
  starts: Start[],
): Promise<Map<StampedKind, Record<string, Section[]>>> {
  const kinds = new Set(starts.flatMap(({ standing }) => standing.shape.stamped));
  const lists = [...kinds].map(async (kind) => {
    const wanted = starts.flatMap(({ standing: { shape, ownerId }, keys }) => {
      const own = keys?.get(kind.name);
      const isWanted = shape.stamped.includes(kind) && (!keys || own);
      return isWanted ? { ownerId, keys: own ? [...own] : null } : [];
    });
    const found = wanted.length > 0 ? await kind.list(reading, wanted) : [];
    return [kind, groupBy(found, ({ ownerId }) => ownerId)] as const;
  });
  return new Map(await Promise.all(lists));
}

function liveDueOf({ standing: { shape, live, tag, ownerId }, held }: Start): Due['live'] {
  return shape.live.flatMap((kind, position) => {
    if (tag.prints[position] === (held?.prints[position] ?? '')) return [];
    const section = live[position] ?? { ownerId, key: '', records: [] };
    return { ...section, kind, name: kind.name, place: '', position };
  });
}

async function dueAfter(reading: Reading, starts: Start[]): Promise<Due[]> {
  const listed = await listAll(reading, starts);
  const overfull = new Set<Start>();
  const due = starts.map((start): Due => {
    const { standing, held, pass, keys } = start;
    const { ownerId } = standing;
    const stamped = standing.shape.stamped.flatMap((kind, rank) => {
      const found = listed.get(kind)?.[ownerId] ?? [];
      const wanted = keys && [...(keys.get(kind.name) ?? [])];
      if (wanted?.length && found.length + wanted.length >= (kind.most ?? Infinity)) {
        overfull.add(start);
      }
      const byKey = wanted && new Map(found.map((section) => [section.key, section]));
      // A section that was stamped and is not there has left the copy.
      const sections = wanted?.map((key) => byKey?.get(key) ?? { ownerId, key, records: [] });
      const placed = (section: Section): DueSection => ({
        ...section,
        kind,
        name: `${kind.name}/${section.key}`,
        place: `${rank.toString(36).padStart(2, '0')}${section.key}`,
      });
      return (sections ?? found).map(placed);
    });
    stamped.sort((left, right) => byPlace(left.place, right.place));
    return { standing, held, pass, live: liveDueOf(start), stamped };
  });
  if (overfull.size === 0) return due;
  return dueAfter(
    reading,
    starts.map((start) => (overfull.has(start) ? fromNothing(start.standing) : start)),
  );
}

export const loadDue = async (
  reading: Reading,
  changed: [Standing, Tag | null][],
): Promise<Due[]> => dueAfter(reading, await loadStarts(reading, changed));

/** Gives these sections their records. */
export async function fill(reading: Reading, sections: DueSection[]): Promise<void> {
  const empty = sections.filter(({ records }) => !records);
  const fillings = [...new Set(empty.map(({ kind }) => kind))].map(async (kind) => {
    const own = empty.filter((section) => section.kind === kind);
    const records = await kind.fill?.(reading, own);
    own.forEach((section, position) => (section.records = records?.[position] ?? []));
  });
  await Promise.all(fillings);
}
