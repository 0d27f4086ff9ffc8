import type {
  TemplateInput,
  TemplateItem,
  TemplateSave,
  TemplateVersion,
} from '@emw/core/records/templates';
import { newNameProblemOf } from '@emw/core/rules/newValues';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/db';
import { ApiError, invalid, notFound } from '../../errors';
import { templates, templateVersions } from '../../models/templates';
import { workspaces } from '../../models/workspaces';
import { RowCache } from '../../base/records/rowCache';
import type { Row } from '../../base/records/tables';

export interface TemplateAnswer {
  id: string;
  name: string;
  removed: boolean;
  /** Oldest first. */
  versions: (TemplateVersion & { id: string; createdAt: string })[];
}

export function toTemplateAnswer(rows: Row<'templateVersion'>[], removed: boolean): TemplateAnswer {
  const newest = rows.at(-1);
  if (!newest) throw notFound('template');
  const versions = rows.map(({ workspaceId: _, ...version }) => ({ ...version, published: true }));
  return { id: newest.templateId, name: newest.name, removed, versions };
}

export async function readTemplate(
  db: Db,
  workspaceId: string,
  id: string,
): Promise<TemplateAnswer> {
  const rows = await db
    .select()
    .from(templateVersions)
    .where(and(eq(templateVersions.workspaceId, workspaceId), eq(templateVersions.templateId, id)))
    .orderBy(templateVersions.version);
  const [template] = await new RowCache(db, workspaceId).loadIds('template', [id]);
  return toTemplateAnswer(rows, template?.removed ?? false);
}

const lockWorkspace = (tx: Db, workspaceId: string): Promise<unknown> =>
  tx.select().from(workspaces).where(eq(workspaces.id, workspaceId)).for('no key update');

/** It is then no longer offered. Visits and plans that have it keep it. */
export function setTemplateRemoved(
  db: Db,
  workspaceId: string,
  id: string,
  removed: boolean,
): Promise<TemplateAnswer> {
  return db.transaction(async (tx) => {
    await lockWorkspace(tx, workspaceId);
    const isThis = and(eq(templates.workspaceId, workspaceId), eq(templates.id, id));
    await tx.update(templates).set({ removed }).where(isThis);
    return readTemplate(tx, workspaceId, id);
  });
}

/** An item keeps its id across versions, so that its earlier readings follow it. */
function itemsOf(input: TemplateInput, earlier: TemplateItem[]): TemplateItem[] {
  const reusable = new Set(earlier.map(({ id }) => id));
  return input.items.map(({ id, label, kind, unit, min, max }) => ({
    id: id !== null && reusable.delete(id) ? id : randomUUID(),
    label,
    kind,
    ...(kind === 'reading' && {
      unit: unit ?? undefined,
      min: min ?? undefined,
      max: max ?? undefined,
    }),
  }));
}

const contentOf = (name: string, items: TemplateItem[]): string =>
  JSON.stringify([
    name,
    items.map(({ label, kind, unit, min, max }) => [label, kind, unit, min, max]),
  ]);

/** Publishes the next version of a template, or the first of a new one. No change makes no version. */
export function publishTemplate(
  db: Db,
  workspaceId: string,
  { versionId, baseVersion, ...input }: TemplateSave,
  now: Date,
  existingId?: string,
): Promise<TemplateAnswer> {
  return db.transaction(async (tx) => {
    await lockWorkspace(tx, workspaceId);
    const [sent] = await new RowCache(tx, workspaceId).loadIds(
      'templateVersion',
      versionId ? [versionId] : [],
    );
    const content = contentOf(input.name, itemsOf(input, []));
    if (sent && contentOf(sent.name, sent.items) === content) {
      return readTemplate(tx, workspaceId, sent.templateId);
    }
    const templateId = existingId ?? randomUUID();
    const earlier = existingId ? (await readTemplate(tx, workspaceId, existingId)).versions : [];
    const newest = earlier.at(-1);
    if (newest && contentOf(newest.name, newest.items) === content) {
      return readTemplate(tx, workspaceId, templateId);
    }
    const nameProblem = input.name !== newest?.name && newNameProblemOf(input.name);
    if (nameProblem) throw invalid({ name: nameProblem });
    if (existingId && baseVersion !== undefined && baseVersion !== earlier.length) {
      const message = `Not published: version ${earlier.length} appeared while you were editing. What you typed is kept.`;
      throw new ApiError(409, 'template_replaced', message);
    }
    const [template] = await tx
      .insert(templates)
      .values({ workspaceId, id: templateId, currentVersion: 1 })
      .onConflictDoUpdate({
        target: [templates.workspaceId, templates.id],
        set: { currentVersion: sql`${templates.currentVersion} + 1` },
      })
      .returning();
    await tx.insert(templateVersions).values({
      ...{ workspaceId, templateId, createdAt: now.toISOString() },
      // An id that was used for other content makes this no retry, but a save of its own.
      id: (!sent && versionId) || randomUUID(),
      version: template?.currentVersion ?? 1,
      name: input.name,
      items: itemsOf(
        input,
        earlier.flatMap(({ items }) => items),
      ),
    });
    return readTemplate(tx, workspaceId, templateId);
  });
}
