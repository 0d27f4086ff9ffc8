import { byPlace, type Copy, type DownloadAnswer, type DownloadedTags } from '@emw/core/sync/wire';
import type { Db } from '../../database/db';
import type { Actor } from '../actor';
import { RowCache } from '../records/rowCache';
import { fill, loadDue, type Due } from './due';
import { cutParts } from './parts';
import type { Reading } from './sections';
import { loadStandings, type Standing } from './standing';
import { readTag, writeTag } from './tags';

export const inSnapshot = <T>(db: Db, read: (snapshot: Db) => Promise<T>): Promise<T> =>
  db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });

export interface CopiesAsked {
  held: DownloadedTags;
  /** Asks for patches, of about this many characters in all, in place of whole copies. */
  room?: number;
  /** The answer also acknowledges a batch, and so must stay within its room. */
  acknowledges?: boolean;
}

function wholeCopyOf({ standing: { name, tag, shape }, live, stamped }: Due): Copy {
  const inOrder = shape.stamped.flatMap((kind) =>
    stamped
      .filter((section) => section.kind === kind)
      .sort((left, right) => byPlace(left.order ?? '', right.order ?? '')),
  );
  const records = [...inOrder, ...live].flatMap((section) => section.records ?? []);
  return { scope: name, tag: writeTag(tag), records };
}

async function loadWholeCopies(reading: Reading, changed: Standing[]): Promise<Copy[]> {
  const due = await loadDue(
    reading,
    changed.map((standing) => [standing, null]),
  );
  await fill(
    reading,
    due.flatMap(({ live, stamped }) => [...live, ...stamped]),
  );
  return due.map(wholeCopyOf);
}

/** What differs from the tags held. `snapshot` must show one moment. */
export async function readCopies(
  snapshot: Db,
  actor: Actor,
  { held, room, acknowledges = false }: CopiesAsked,
  now: Date,
): Promise<DownloadAnswer> {
  const reading = { rows: new RowCache(snapshot, actor.workspaceId), actor, now };
  const { standings, missingFiles } = await loadStandings(reading, Object.keys(held));
  const found = new Set(standings.map(({ name }) => name));
  const gone = Object.keys(held).filter((scope) => !found.has(scope));
  const changed = standings.filter(({ name, tag }) => writeTag(tag) !== held[name]);
  const answer = { serverTime: now.toISOString(), copies: [], missingFiles, gone };
  if (room === undefined) return { ...answer, copies: await loadWholeCopies(reading, changed) };

  const due = await loadDue(
    reading,
    changed.map((standing) => [standing, readTag(held[standing.name])]),
  );
  return { ...answer, ...(await cutParts(reading, due, standings, { room, acknowledges })) };
}
