import { sql } from 'drizzle-orm';
import { customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { belongsTo, recordKey } from './recordTable';
import { equipment, sites } from './register';
import { requests } from './work';

export const incidentLinks = pgTable(
  'incident_links',
  {
    workspaceId: uuid('workspace_id').notNull(),
    id: uuid('id').notNull(),
    siteId: uuid('site_id').notNull(),
    equipmentId: uuid('equipment_id'),
    tokenHash: text('token_hash').notNull().unique(),
    expiresAt: instant('expires_at').notNull(),
    revokedAt: instant('revoked_at'),
    createdAt: instant('created_at').notNull(),
    createdBy: uuid('created_by'),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.siteId, sites),
    belongsTo(table, table.equipmentId, equipment),
    index('incident_links_by_site').on(table.workspaceId, table.siteId),
  ],
);

/** A report has no request until its reporter has confirmed their email. */
export const incidentReports = pgTable(
  'incident_reports',
  {
    workspaceId: uuid('workspace_id').notNull(),
    id: uuid('id').primaryKey(),
    linkId: uuid('link_id').notNull(),
    text: text('text').notNull(),
    contactName: text('contact_name'),
    contactEmail: text('contact_email').notNull(),
    requestId: uuid('request_id'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    belongsTo(table, table.linkId, incidentLinks),
    belongsTo(table, table.requestId, requests),
    index('incident_reports_unconfirmed')
      .on(table.createdAt)
      .where(sql`${table.requestId} is null`),
  ],
);

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Photos wait here, outside the firm's files, and go when their unconfirmed report does. */
export const waitingPhotos = pgTable(
  'waiting_photos',
  {
    reportId: uuid('report_id')
      .notNull()
      .references(() => incidentReports.id, { onDelete: 'cascade' }),
    position: integer('position').notNull(),
    jpeg: bytes('jpeg').notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.position] })],
);
