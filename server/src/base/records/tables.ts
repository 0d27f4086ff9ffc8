import {
  definitionOf,
  type Editable,
  type RecordType,
  type Values,
} from '@emw/core/records/registry';
import type { CopyRecord, Revs } from '@emw/core/sync/wire';
import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { reportEmails } from '../../models/emails';
import { documents, entries, findings, photos, usedParts, workItems } from '../../models/fieldWork';
import { followUps } from '../../models/followUps';
import { maintenancePlans } from '../../models/maintenance';
import { proposals } from '../../models/proposals';
import { components, coverage, customers, equipment, sites } from '../../models/register';
import { reports, signatures } from '../../models/reports';
import { templates, templateVersions } from '../../models/templates';
import { parts, requests, visits } from '../../models/work';
import { members, workspaces } from '../../models/workspaces';

/** Without a column, a field would be accepted and then lost. */
type TableFor<T extends RecordType> = PgTable & Record<keyof Editable<T>, PgColumn>;

/** The table of each record type, and of what records point to. */
export const TABLES = {
  workspace: workspaces,
  customer: customers,
  site: sites,
  equipment,
  component: components,
  coverage,
  maintenancePlan: maintenancePlans,
  request: requests,
  visit: visits,
  part: parts,
  proposal: proposals,
  entry: entries,
  finding: findings,
  workItem: workItems,
  usedPart: usedParts,
  photo: photos,
  document: documents,
  report: reports,
  signature: signatures,
  reportEmail: reportEmails,
  followUp: followUps,
  member: members,
  template: templates,
  templateVersion: templateVersions,
} satisfies { [T in RecordType]: TableFor<T> } & Record<string, PgTable>;

export type RowType = keyof typeof TABLES;
export type Row<T extends RowType = RowType> = (typeof TABLES)[T]['$inferSelect'];
export type RecordRow = Values & { id: string; revs: Revs };

export type WorkspaceTable = PgTable & { workspaceId: PgColumn; id: PgColumn };
export const tableOf = (type: RowType): WorkspaceTable => TABLES[type];

export const columnOf = (type: RowType, field: string): PgColumn =>
  (getTableColumns(tableOf(type)) as Record<string, PgColumn>)[field]!;

/** Columns that serve the server alone. They are neither answered nor filtered by. */
export const INTERNAL_COLUMNS = new Set([
  'workspaceId',
  'revs',
  'ordinal',
  'searchText',
  'sortKey',
  'measure',
  'unnamedSince',
]);

function publicValuesOf(row: Values): Values {
  const values: Values = {};
  for (const name in row)
    if (name !== 'id' && !INTERNAL_COLUMNS.has(name)) values[name] = row[name];
  return values;
}

function revsOf(type: RecordType, row: RecordRow): Revs {
  const revs: Revs = {};
  for (const field in definitionOf(type).fields) revs[field] = row.revs[field] ?? null;
  return revs;
}

/** A row as the office routes answer it. */
export const toAnswer = (type: RecordType, row: RecordRow): RecordRow => ({
  id: row.id,
  ...publicValuesOf(row),
  revs: revsOf(type, row),
});

/** Entries are most of a day's bytes, and their id already holds their address. */
export const toCopyRecord = (type: RecordType, row: RecordRow): CopyRecord => ({
  recordType: type,
  recordId: row.id,
  values: type === 'entry' ? { value: row.value, note: row.note } : publicValuesOf(row),
  revs: revsOf(type, row),
});
