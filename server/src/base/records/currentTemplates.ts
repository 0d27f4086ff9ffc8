import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from '../../database/db';
import { templates, templateVersions } from '../../models/templates';
import type { Row } from './tables';

export const currentTemplateVersions = (
  db: Db,
  workspaceId: string,
  { removed = false } = {},
): Promise<(Row<'templateVersion'> & { ordinal: number })[]> =>
  db
    .select({ ...getTableColumns(templateVersions), ordinal: templates.ordinal })
    .from(templates)
    .innerJoin(
      templateVersions,
      and(
        eq(templateVersions.workspaceId, templates.workspaceId),
        eq(templateVersions.templateId, templates.id),
        eq(templateVersions.version, templates.currentVersion),
      ),
    )
    .where(and(eq(templates.workspaceId, workspaceId), eq(templates.removed, removed)))
    .orderBy(templates.ordinal);
