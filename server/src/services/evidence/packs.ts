import {
  evidencePackNameOf,
  type EvidenceItem,
  type EvidencePack,
  type EvidencePackInput,
} from '@emw/core/business/evidence';
import { safeFileName } from '@emw/core/utils/fileNames';
import { unitNameOf } from '@emw/core/records/names';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../../database/bulk';
import type { Db } from '../../database/db';
import { readPage, type Page, type PageQuery } from '../../database/paging';
import type { Dependencies } from '../../dependencies';
import { ApiError, invalid, notFound } from '../../errors';
import { evidencePacks } from '../../models/business';
import { files } from '../../models/files';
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

export async function createEvidencePack(
  dependencies: Dependencies,
  actor: Actor,
  { equipmentId, note, items: chosen }: EvidencePackInput,
): Promise<EvidencePack> {
  const { db } = dependencies;
  const wanted = new Set(chosen.map(({ type, id }) => `${type}:${id}`));
  const offered = await evidenceOf(db, actor, await findUnit(db, actor, equipmentId));
  const items = offered.filter(({ type, id }) => wanted.has(`${type}:${id}`));
  if (items.length < wanted.size) {
    throw invalid({ items: 'One of the chosen files was removed, or is not about this unit.' });
  }
  await filesOf(dependencies, actor.workspaceId, items);
  return withWriteLock(dependencies, actor, async (context) => {
    const numbered = await nextNumbered(context, actor, evidencePacks);
    const pack = { ...numbered, equipmentId, note, items };
    await context.tx.insert(evidencePacks).values(pack);
    return pack;
  });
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
  const packed = await filesOf(dependencies, actor.workspaceId, pack.items);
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
