import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { recordColumns } from './columns';
import { belongsTo, recordKey, removedColumn, searchColumns, searchIndex } from './recordTable';
import { equipment } from './register';
import { templates } from './templates';
import { requests } from './work';

export const maintenancePlans = pgTable(
  'maintenance_plans',
  {
    ...recordColumns(),
    searchText: searchColumns().searchText,
    equipmentId: uuid('equipment_id').notNull(),
    nextAction: text('next_action').notNull(),
    intervalDays: integer('interval_days'),
    intervalMonths: integer('interval_months'),
    nextDue: date('next_due').notNull(),
    templateId: uuid('template_id').notNull(),
    /** Retiring a unit stops its plans. */
    active: boolean('active').notNull(),
    removed: removedColumn(),
    dayOfMonth: integer('day_of_month').notNull(),
    /** The open request that was generated for `nextDue`. */
    requestId: uuid('request_id'),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.equipmentId, equipment),
    belongsTo(table, table.templateId, templates),
    belongsTo(table, table.requestId, requests),
    index('plans_by_due_date').on(table.workspaceId, table.active, table.nextDue, table.id),
    index('plans_in_order').on(table.workspaceId, table.nextDue, table.id),
    searchIndex('plans', table),
    index('plans_by_unit').on(table.workspaceId, table.equipmentId),
    index('plans_by_request').on(table.workspaceId, table.requestId),
  ],
);
