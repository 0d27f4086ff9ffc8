import {
  evidencePackNameOf,
  type EvidenceItem,
  type EvidencePack,
  type EvidencePackInput,
} from '@emw/core/business/evidence';
import { safeFileName } from '@emw/core/utils/fileNames';
import { unitNameOf } from '@emw/core/records/names';
import { and, eq, gt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { readPage, type Page, type PageQuery } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { ApiError, invalid, notFound } from '../../errors';
import { evidencePacks } from '../../models/business';
import { files } from '../../models/files';
import { reports } from '../../models/reports';
import type { Actor } from '../../base/actor';
import { nextNumbered } from '../exports/numbering';
import type { ExportFile } from '../exports/send';
import { entryOfFile, extensionOf, lostAmong } from '../exports/storedFiles';
import { entryOfBytes, ZIP_MIME, zipChunks } from '../exports/zip';
import { storedHashOf } from '../../base/files/files';
import { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';
import { withWriteLock } from '../../base/write/context';
import { evidenceOf } from './candidates';
import { coverOf, type PackedFile } from './cover';
import { drawExtract } from './extracts';

const TITLE_IN_NAME = 50;

export async function findUnit(db: Db, actor: Actor, id: string): Promise<Row<'equipment'>> {
  const [unit] = await new RowCache(db, actor.workspaceId).loadIds('equipment', [id]);
  if (!unit) throw notFound('unit');
  return unit;
}

/** The leading number keeps names apart, and away from those that Windows reserves. */
function pathOf({ type, title }: EvidenceItem, position: number, extension: string): string {
  const stem = title.replace(new RegExp(`\\.${extension}$`, 'i'), '');
  const name = safeFileName([...stem].slice(0, TITLE_IN_NAME).join('')).replace(/\.{2,}/g, '.');
  return `${type}s/${String(position + 1).padStart(3, '0')} ${name.trim()}.${extension}`;
}

async function filesOf(
  { db, files: store }: Dependencies,
  workspaceId: string,
  items: EvidenceItem[],
): Promise<PackedFile[]> {
  const keys = items.flatMap(({ fileKey }) => fileKey ?? []);
  const known = await db
    .select()
    .from(files)
    .where(and(eq(files.workspaceId, workspaceId), isAnyOf(files.key, keys)));
  const lost = await lostAmong(store, known);
  return Promise.all(
    items.map(async (item, position) => {
      const file = known.find(({ key }) => key === item.fileKey);
      if (file && !lost.includes(file)) {
        const sha256 = await storedHashOf(store, file);
        return { item, file, sha256, path: pathOf(item, position, extensionOf(file)) };
      }
      const cause = file
        ? "is missing from the server's disk. Leave it out, or ask whoever runs the server to restore it."
        : 'has not reached the server yet. Leave it out, or sync the device that made it.';
      throw new ApiError(409, 'files_missing', `"${item.title}" ${cause}`);
    }),
  );
}

/** What tells two packs of a unit apart. An extract is drawn anew each time, so its source counts. */
const contentsOf = (items: EvidenceItem[]): string =>
  items
    .map(({ id, fileKey, extractOf }) =>
      extractOf ? `${id} part of ${extractOf}` : `${id} ${fileKey}`,
    )
    .sort()
    .join();

async function findPack(
  db: Db,
  { workspaceId, id: equipmentId }: Row<'equipment'>,
  note: string | null,
  items: EvidenceItem[],
): Promise<EvidencePack | undefined> {
  const earlier = await db
    .select()
    .from(evidencePacks)
    .where(
      and(eq(evidencePacks.workspaceId, workspaceId), eq(evidencePacks.equipmentId, equipmentId)),
    );
  return earlier.find((pack) => pack.note === note && contentsOf(pack.items) === contentsOf(items));
}

/** The same files under the same note are the same pack, however often they are asked for. */
export async function createEvidencePack(
  dependencies: Dependencies,
  actor: Actor,
  { equipmentId, note, items: chosen }: EvidencePackInput,
): Promise<EvidencePack> {
  const { db } = dependencies;
  const wanted = new Map(chosen.map(({ type, id, whole }) => [`${type}:${id}`, whole]));
  const unit = await findUnit(db, actor, equipmentId);
  const sources = (await evidenceOf(db, actor, unit))
    .filter(({ type, id }) => wanted.has(`${type}:${id}`))
    .map((item) => {
      const isExtract = item.isShared && !wanted.get(`${item.type}:${item.id}`);
      return isExtract && item.fileKey ? { ...item, extractOf: item.fileKey } : item;
    });
  if (sources.length < wanted.size) {
    throw invalid({ items: 'One of the chosen files was removed, or is not about this unit.' });
  }
  await filesOf(dependencies, actor.workspaceId, sources);
  const made = await findPack(db, unit, note, sources);
  if (made) return made;

  const items: EvidenceItem[] = [];
  for (const item of sources)
    items.push(item.extractOf ? await drawExtract(dependencies, unit, item) : item);
  return withWriteLock(dependencies, actor, async (context) => {
    const twin = await findPack(context.tx, unit, note, items);
    if (twin) return twin;
    const numbered = await nextNumbered(context, actor, evidencePacks);
    const pack = { ...numbered, equipmentId, note, items };
    await context.tx.insert(evidencePacks).values(pack);
    return pack;
  });
}

/** A pack keeps its files, but its cover is drawn anew and says what has been corrected since. */
async function withCorrections(
  db: Db,
  workspaceId: string,
  items: EvidenceItem[],
): Promise<EvidenceItem[]> {
  const later = alias(reports, 'later');
  const corrected = await db
    .selectDistinct({ id: reports.id })
    .from(reports)
    .innerJoin(
      later,
      and(
        eq(later.workspaceId, workspaceId),
        eq(later.visitId, reports.visitId),
        gt(later.version, reports.version),
      ),
    )
    .where(
      and(
        eq(reports.workspaceId, workspaceId),
        isAnyOf(
          reports.id,
          items.map(({ id }) => id),
        ),
      ),
    );
  return items.map((item) => ({ ...item, superseded: corrected.some(({ id }) => id === item.id) }));
}

export const listEvidencePacks = (
  db: Db,
  { workspaceId }: Actor,
  { equipmentId, ...page }: PageQuery & { equipmentId?: string },
): Promise<Page<EvidencePack>> =>
  readPage(
    db,
    evidencePacks,
    [
      eq(evidencePacks.workspaceId, workspaceId),
      equipmentId ? eq(evidencePacks.equipmentId, equipmentId) : undefined,
    ],
    { by: [evidencePacks.number], descending: true },
    page,
  );

export async function evidencePackExport(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
): Promise<ExportFile> {
  const { db } = dependencies;
  const [pack] = await db
    .select()
    .from(evidencePacks)
    .where(and(eq(evidencePacks.workspaceId, actor.workspaceId), eq(evidencePacks.id, id)));
  if (!pack) throw notFound('evidence pack');
  const unit = await findUnit(db, actor, pack.equipmentId);
  const packed = await filesOf(
    dependencies,
    actor.workspaceId,
    await withCorrections(db, actor.workspaceId, pack.items),
  );
  const sums = packed.map(({ sha256, path }) => `${sha256}  ${path}\n`).join('');
  return {
    name: `${unitNameOf(unit)} - ${evidencePackNameOf(pack)}.zip`,
    mime: ZIP_MIME,
    open: async () =>
      zipChunks([
        entryOfBytes('Cover.pdf', await coverOf(dependencies, actor, { pack, unit, packed })),
        entryOfBytes('SHA256SUMS.txt', sums),
        ...packed.map(({ file, path }) => entryOfFile(dependencies.files, file, path)),
      ]),
  };
}
