import { camelCase } from 'es-toolkit';
import { getTableName } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { evidencePacks, invoiceLines, invoicePackages } from '../../models/business';
import { files } from '../../models/files';
import { imports } from '../../models/imports';
import { incidentLinks, incidentReports } from '../../models/incidents';
import { notifications } from '../../models/notifications';
import { conflicts, history } from '../../models/sync';
import { invitations } from '../../models/workspaces';
import { INTERNAL_COLUMNS, TABLES } from '../../base/records/tables';

export type ExportedTable = PgTable & { workspaceId: PgColumn };

/** Accounts, sessions and email codes belong to no workspace, and so are never here. */
export const EXPORTED_TABLES: readonly ExportedTable[] = [
  ...Object.values(TABLES),
  invitations,
  imports,
  incidentLinks,
  incidentReports,
  notifications,
  conflicts,
  history,
  files,
  evidencePacks,
  invoicePackages,
  invoiceLines,
];

export const exportNameOf = (table: PgTable): string => camelCase(getTableName(table));

/** A hash is taken for a secret, unless it is a report's fingerprint. */
export function isExportedColumn(name: string): boolean {
  if (name === 'contentHash' || name === 'measure') return true;
  return !INTERNAL_COLUMNS.has(name) && name !== 'userId' && !/hash|token/i.test(name);
}
