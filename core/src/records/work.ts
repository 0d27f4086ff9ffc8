import { defineRecord } from './define';
import * as field from './fields';
import { optional, required, withDefault } from './fields';

export const PRIORITIES = ['low', 'normal', 'high'] as const;
export const REQUEST_STATUSES = [
  'open',
  'scheduled',
  'in_progress',
  'waiting_parts',
  'ready_to_close',
  'closed',
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const request = defineRecord({
  collection: 'requests',
  label: 'Request',
  fields: {
    siteId: required('Site', field.id),
    equipmentIds: withDefault('Units', field.ids, []),
    title: required('Title', field.text),
    description: optional('Reported fault', field.text),
    priority: withDefault('Priority', field.oneOf(PRIORITIES), 'normal'),
    // People only close and reopen. The server derives the other statuses from visits and parts.
    status: withDefault('Status', field.oneOf(REQUEST_STATUSES), 'open'),
    dueAt: optional('Due', field.instant),
  },
  references: { siteId: 'site', equipmentIds: 'equipment' },
  fixed: ['siteId'],
  technician: { create: true, editOwn: ['equipmentIds', 'title', 'description', 'priority'] },
});

export const ENDS_BEFORE_START = 'Work cannot end before it started.';

const minuteOf = (instant: string): number => Math.floor(Date.parse(instant) / 60_000);

/** To the minute: a proposed start has seconds, which nobody sees or can type. */
export const endsBeforeStart = (startedAt: string, endedAt: string): boolean =>
  minuteOf(endedAt) < minuteOf(startedAt);

export const visit = defineRecord({
  collection: 'visits',
  label: 'Visit',
  fields: {
    requestId: required('Request', field.id),
    technicianId: required('Technician', field.id),
    startAt: required('Start', field.instant),
    endAt: required('End', field.instant),
    templateVersionId: required('Template', field.id),
    // Left out when planning, it is taken from the request.
    equipmentIds: optional('Units', field.ids),
    startedAt: optional('Work started', field.instant),
    endedAt: optional('Work ended', field.instant),
    // A visit is cancelled exactly when it has a reason.
    cancelReason: optional('Reason for cancelling', field.text),
  },
  references: {
    requestId: 'request',
    technicianId: 'member',
    templateVersionId: 'templateVersion',
    equipmentIds: 'equipment',
  },
  fixed: ['requestId', 'templateVersionId'],
  check: ({ startAt, endAt, startedAt, endedAt }) => ({
    ...(endAt <= startAt && { endAt: 'The end must be after the start.' }),
    ...(startedAt !== null &&
      endedAt !== null &&
      endsBeforeStart(startedAt, endedAt) && { endedAt: ENDS_BEFORE_START }),
  }),
  technician: {
    create: true,
    edit: ['equipmentIds', 'startedAt', 'endedAt'],
    editOwn: ['startAt', 'endAt'],
  },
});

export const PART_STATUSES = ['to_order', 'ordered', 'received'] as const;

export const part = defineRecord({
  collection: 'parts',
  label: 'Part',
  fields: {
    requestId: required('Request', field.id),
    equipmentId: optional('Unit', field.id),
    name: required('Part', field.text),
    qty: withDefault('Quantity', field.wholeNumber(1_000_000), 1),
    status: withDefault('Status', field.oneOf(PART_STATUSES), 'to_order'),
    blocking: withDefault('Blocks closing', field.flag, false),
  },
  references: { requestId: 'request', equipmentId: 'equipment' },
  fixed: ['requestId'],
  technician: { create: true, editOwn: ['equipmentId', 'name', 'qty', 'blocking'] },
});
