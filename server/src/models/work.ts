import type { VersionsByUnit } from '@emw/core/records/checklists';
import type { VisitNeed, VisitStatus } from '@emw/core/records/stored';
import type {
  NextStep,
  PART_STATUS_NAMES,
  PRIORITY_NAMES,
  RequestStatus,
} from '@emw/core/records/work';
import { sql, type SQL } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, recordColumns } from './columns';
import {
  belongsTo,
  ordinal,
  recordKey,
  removedColumn,
  searchColumns,
  searchIndex,
} from './recordTable';
import { equipment, sites } from './register';
import { templateVersions } from './templates';
import { members } from './workspaces';

/** The queue's order. Its index and its query must spell these alike. */
export const priorityRank = sql`(case priority when 'high' then 0 when 'normal' then 1 else 2 end)`;
export const dueOrLast = sql`coalesce(due_at, '3000-01-01 00:00:00+00')`;
export const isNotClosed = sql`status <> 'closed'`;
export const isNotCancelled = sql`cancellation is null`;
export const needsOfficeLook = sql`(late_work_at is not null or (needs_correction and cancel_reason is null))`;

/** `placeInCalendarOf`, for queries and their indexes. */
const tookPlace = sql`performed_by is not null and started_at is not null and ended_at is not null`;
export const calendarMember = sql`coalesce(performed_by, technician_id)`;
/** The rest of its `peopleOf`. */
export const calendarHelpers = sql`array_remove(case when performed_by is not null and worked_by <> '{}'
  then worked_by else helper_ids end, ${calendarMember})`;
export const isInCalendarOf = (memberId: string): SQL =>
  sql`(${calendarMember} = ${memberId} or ${calendarHelpers} @> array[${memberId}::uuid])`;
export const calendarStart = sql`(case when ${tookPlace} then started_at else start_at end)`;
export const calendarEnd = sql`(case when ${tookPlace} then ended_at else end_at end)`;
// Work may end in the instant it began, and an empty range would overlap no day.
export const visitTime = sql`tstzrange(${calendarStart}, greatest(${calendarStart}, ${calendarEnd}),
  case when ${calendarEnd} > ${calendarStart} then '[)' else '[]' end)`;

export const requests = pgTable(
  'requests',
  {
    ...recordColumns(),
    searchText: searchColumns().searchText,
    number: integer('number').notNull(),
    siteId: uuid('site_id').notNull(),
    equipmentIds: uuid('equipment_ids').array().notNull(),
    title: text('title').notNull(),
    description: text('description'),
    priority: text('priority').$type<keyof typeof PRIORITY_NAMES>().notNull(),
    status: text('status').$type<RequestStatus>().notNull(),
    dueAt: instant('due_at'),
    closedAt: instant('closed_at'),
    // Named apart from a visit's, since queries join the two.
    cancelReason: text('cancellation'),
    visitNeeds: jsonb('visit_needs').$type<VisitNeed[]>(),
    waivedNeeds: text('waived_needs').array(),
    agreedWork: jsonb('agreed_work').$type<{ text: string; qty: string }[]>(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.siteId, sites),
    unique('requests_by_number').on(table.workspaceId, table.number),
    searchIndex('requests', table),
    index('requests_by_opening').on(table.workspaceId, table.createdAt),
    index('requests_by_closing').on(table.workspaceId, table.closedAt).where(isNotCancelled),
    index('requests_by_site').on(table.workspaceId, table.siteId),
    index('requests_by_status').on(table.workspaceId, table.status),
    index('requests_in_queue')
      .on(table.workspaceId, priorityRank, dueOrLast, table.number)
      .where(isNotClosed),
    index('requests_by_unit').using('gin', table.equipmentIds).with({ fastupdate: false }),
  ],
);

export const visits = pgTable(
  'visits',
  {
    ...recordColumns(),
    requestId: uuid('request_id').notNull(),
    technicianId: uuid('technician_id').notNull(),
    helperIds: uuid('helper_ids').array().notNull().default([]),
    startAt: instant('start_at').notNull(),
    endAt: instant('end_at').notNull(),
    templateVersionId: uuid('template_version_id').notNull(),
    equipmentIds: uuid('equipment_ids').array().notNull(),
    unitTemplates: jsonb('unit_templates').$type<VersionsByUnit>().notNull().default({}),
    instructions: text('instructions'),
    startedAt: instant('started_at'),
    endedAt: instant('ended_at'),
    workedBy: uuid('worked_by').array().notNull().default([]),
    nextStep: text('next_step').$type<NextStep>(),
    nextNote: text('next_note'),
    cancelReason: text('cancel_reason'),
    siteId: uuid('site_id').notNull(),
    status: text('status').$type<VisitStatus>().notNull(),
    needsCorrection: boolean('needs_correction').notNull(),
    /** When work last arrived after the visit was cancelled, moved, reassigned or closed. */
    lateWorkAt: instant('late_work_at'),
    /** For each unit and checklist that a technician put on it, who did. */
    addedBy: jsonb('added_by').$type<Record<string, string>>(),
    formerTemplates: jsonb('former_templates').$type<VersionsByUnit>(),
    /** Who answers for the work. Set when the first report arrives. */
    performedBy: uuid('performed_by'),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.requestId, requests),
    belongsTo(table, table.technicianId, members),
    belongsTo(table, table.performedBy, members),
    belongsTo(table, table.templateVersionId, templateVersions),
    belongsTo(table, table.siteId, sites),
    index('visits_by_start').on(table.workspaceId, table.startAt, table.id),
    index('visits_by_end').on(table.workspaceId, table.endAt),
    index('visits_by_time').using('gist', visitTime),
    index('visits_for_office')
      .on(table.workspaceId, table.startAt, table.id)
      .where(needsOfficeLook),
    index('visits_by_technician').on(table.workspaceId, table.technicianId, table.startAt),
    index('visits_in_calendar').on(table.workspaceId, calendarMember, calendarStart),
    index('visits_by_helper').using('gin', calendarHelpers).with({ fastupdate: false }),
    index('visits_unfinished')
      .on(table.workspaceId, calendarMember)
      .where(
        sql`${table.status} in ('planned', 'in_progress', 'completed') or ${table.needsCorrection}`,
      ),
    // With its last three columns, a count never reads the table.
    index('visits_completed')
      .on(
        table.workspaceId,
        sql`coalesce(${table.startedAt}, ${table.startAt})`,
        table.startedAt,
        table.startAt,
        table.status,
      )
      .where(sql`${table.performedBy} is not null`),
    index('visits_by_status').on(table.workspaceId, table.status, table.startAt, table.id),
    index('visits_by_request').on(table.workspaceId, table.requestId),
    index('visits_by_site').on(table.workspaceId, table.siteId),
    index('visits_by_unit').using('gin', table.equipmentIds).with({ fastupdate: false }),
  ],
);

/** When a visit's work was done, which is not when it was uploaded. */
export const visitPerformedAt = sql<string>`coalesce(${visits.startedAt}, ${visits.startAt})`;

/** It has a report. */
export const visitIsFinished = sql`${visits.performedBy} is not null`;
export const visitIsCompleted = sql`${visitIsFinished} and ${visits.status} <> 'cancelled'`;

export const parts = pgTable(
  'parts',
  {
    ...recordColumns(),
    ordinal: ordinal(),
    requestId: uuid('request_id').notNull(),
    equipmentId: uuid('equipment_id'),
    name: text('name').notNull(),
    qty: integer('qty').notNull(),
    status: text('status').$type<keyof typeof PART_STATUS_NAMES>().notNull(),
    blocking: boolean('blocking').notNull(),
    receivedAt: instant('received_at'),
    removed: removedColumn(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.requestId, requests),
    belongsTo(table, table.equipmentId, equipment),
    index('parts_by_arrival').on(table.workspaceId, table.ordinal, table.id),
    index('parts_by_request').on(table.workspaceId, table.requestId),
    index('parts_by_status').on(table.workspaceId, table.status, table.ordinal),
  ],
);
