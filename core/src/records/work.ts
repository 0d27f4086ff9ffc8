import { defineRecord } from './define';
import * as field from './fields';
import { optional, removable, required, withDefault } from './fields';

export const PRIORITY_NAMES = { low: 'Low', normal: 'Normal', high: 'High' };
export const REQUEST_STATUS_NAMES = {
  open: 'Open',
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  waiting_parts: 'Waiting for parts',
  ready_to_close: 'Ready to close',
  closed: 'Closed',
};
export type RequestStatus = keyof typeof REQUEST_STATUS_NAMES;

export const request = defineRecord({
  collection: 'requests',
  label: 'Request',
  fields: {
    siteId: required('Site', field.id),
    title: required('Title', field.text.meta({ hint: 'What needs doing, in a few words.' })),
    description: optional('Reported fault', field.notes),
    equipmentIds: withDefault('Units', field.ids, []),
    priority: withDefault('Priority', field.choice(PRIORITY_NAMES), 'normal'),
    // People only close and reopen. The server derives the other statuses from visits and parts.
    status: withDefault('Status', field.choice(REQUEST_STATUS_NAMES), 'open'),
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

export const NEXT_STEP_NAMES = { nothing: 'Nothing', return: 'A return visit', quote: 'A quote' };
export type NextStep = keyof typeof NEXT_STEP_NAMES;

export const visit = defineRecord({
  collection: 'visits',
  label: 'Visit',
  fields: {
    requestId: required('Request', field.parentId),
    technicianId: required('Technician', field.id),
    helperIds: withDefault('Helpers', field.ids, []),
    startAt: required('Start', field.instant),
    endAt: required('End', field.instant),
    templateVersionId: required('Template', field.id),
    // Left out when planning, it is taken from the request.
    equipmentIds: optional('Units', field.ids),
    // Template versions, in place of the visit's.
    unitTemplates: withDefault('Checklists', field.idsByUnit, {}),
    instructions: optional(
      'Instructions',
      field.notes.meta({ hint: 'For the technician. The customer does not see them.' }),
    ),
    startedAt: optional('Work started', field.instant),
    endedAt: optional('Work ended', field.instant),
    // Empty until the visit is completed.
    workedBy: withDefault('Who did the work', field.ids, []),
    nextStep: optional('What comes next', field.choice(NEXT_STEP_NAMES)),
    // Saved as it is typed, so it is kept exactly as typed.
    nextNote: removable('Note on what comes next', field.prose),
    // A visit is cancelled exactly when it has a reason.
    cancelReason: optional('Reason for cancelling', field.lines),
  },
  references: {
    requestId: 'request',
    technicianId: 'member',
    helperIds: 'member',
    templateVersionId: 'templateVersion',
    equipmentIds: 'equipment',
    unitTemplates: 'templateVersion',
    workedBy: 'member',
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
    edit: [
      'equipmentIds',
      'unitTemplates',
      'startedAt',
      'endedAt',
      'workedBy',
      'nextStep',
      'nextNote',
    ],
    editOwn: ['startAt', 'endAt'],
  },
});

export const PART_STATUS_NAMES = { to_order: 'To order', ordered: 'Ordered', received: 'Received' };

export const part = defineRecord({
  collection: 'parts',
  label: 'Part',
  fields: {
    requestId: required('Request', field.parentId),
    name: required(
      'Part',
      field.text.meta({ hint: "Its name, with the maker's reference if you have it." }),
    ),
    qty: withDefault('Quantity', field.wholeNumber(1_000_000), 1),
    equipmentId: optional('Unit', field.id),
    status: withDefault('Status', field.choice(PART_STATUS_NAMES), 'to_order'),
    blocking: withDefault(
      'Blocks closing',
      field.flag.meta({ hint: 'The request stays open until this part is received.' }),
      false,
    ),
    removed: field.removed,
  },
  references: { requestId: 'request', equipmentId: 'equipment' },
  fixed: ['requestId'],
  technician: { create: true, editOwn: ['equipmentId', 'name', 'qty', 'blocking'] },
});
