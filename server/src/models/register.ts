import type { COVERAGE_NAMES, OpeningPeriod } from '@emw/core/records/register';
import { boolean, date, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from './columns';
import {
  belongsTo,
  ordinal,
  recordKey,
  removedColumn,
  removedIndex,
  searchColumns,
  searchIndex,
} from './recordTable';
import { workspaceColumn } from './workspaces';

export const customers = pgTable(
  'customers',
  {
    ...recordColumns(),
    ...searchColumns(),
    workspaceId: workspaceColumn(),
    name: text('name').notNull(),
    email: text('email'),
    phone: text('phone'),
    removed: removedColumn(),
  },
  (table) => [
    recordKey(table),
    searchIndex('customers', table),
    removedIndex('customers', table),
    index('customers_by_name').on(table.workspaceId, table.sortKey, table.id),
  ],
);

export const sites = pgTable(
  'sites',
  {
    ...recordColumns(),
    ...searchColumns(),
    customerId: uuid('customer_id').notNull(),
    name: text('name').notNull(),
    addressText: text('address_text'),
    contactName: text('contact_name'),
    contactPhone: text('contact_phone'),
    notes: text('notes'),
    openingHours: jsonb('opening_hours').$type<OpeningPeriod[]>(),
    removed: removedColumn(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.customerId, customers),
    searchIndex('sites', table),
    removedIndex('sites', table),
    index('sites_by_name').on(table.workspaceId, table.sortKey, table.id),
    index('sites_by_customer').on(table.workspaceId, table.customerId),
  ],
);

export const equipment = pgTable(
  'equipment',
  {
    ...recordColumns(),
    ...searchColumns(),
    siteId: uuid('site_id').notNull(),
    name: text('name'),
    location: text('location'),
    tag: text('tag'),
    manufacturer: text('manufacturer'),
    model: text('model'),
    serial: text('serial'),
    installedAt: text('installed_at'),
    retired: boolean('retired').notNull(),
    removed: removedColumn(),
    qrCode: text('qr_code').notNull(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.siteId, sites),
    unique('equipment_by_code').on(table.qrCode),
    searchIndex('equipment', table),
    removedIndex('equipment', table),
    index('equipment_by_name').on(table.workspaceId, table.sortKey, table.id),
    index('equipment_by_site').on(table.workspaceId, table.siteId),
  ],
);

const unitDetailColumns = () => ({
  ...recordColumns(),
  ordinal: ordinal(),
  equipmentId: uuid('equipment_id').notNull(),
  removed: boolean('removed').notNull(),
  searchText: searchColumns().searchText.default(''),
});

export const components = pgTable(
  'components',
  { ...unitDetailColumns(), name: text('name').notNull(), serial: text('serial') },
  (table) => [
    recordKey(table),
    belongsTo(table, table.equipmentId, equipment),
    searchIndex('components', table),
    index('components_by_arrival').on(table.workspaceId, table.ordinal, table.id),
    index('components_by_unit').on(table.workspaceId, table.equipmentId),
  ],
);

export const coverage = pgTable(
  'coverage',
  {
    ...unitDetailColumns(),
    kind: text('kind').$type<keyof typeof COVERAGE_NAMES>().notNull(),
    startsAt: date('starts_at'),
    endsAt: date('ends_at').notNull(),
    reference: text('reference'),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.equipmentId, equipment),
    searchIndex('coverage', table),
    index('coverage_by_arrival').on(table.workspaceId, table.ordinal, table.id),
    index('coverage_by_end').on(table.workspaceId, table.endsAt),
    index('coverage_by_unit').on(table.workspaceId, table.equipmentId),
  ],
);
