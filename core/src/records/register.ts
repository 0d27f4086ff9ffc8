import * as z from 'zod';
import { defineRecord } from './define';
import * as field from './fields';
import { optional, required, withDefault } from './fields';

export const workspace = defineRecord({
  collection: 'workspaces',
  label: 'Workspace',
  fields: {
    name: required('Firm name', field.name),
    addressText: optional('Address', field.lines),
    phone: optional('Phone', field.phone),
    email: optional('Email', field.email),
    registration: optional('Registration or tax number', field.identifier),
    currency: required(
      'Currency',
      field.currency.meta({ hint: 'Three letters, such as EUR, GBP or USD.' }),
    ),
    timeZone: required(
      'Time zone',
      field.timeZone.meta({ hint: 'It decides what "today" means for visits and due dates.' }),
    ),
  },
  writers: ['owner'],
});

export const customer = defineRecord({
  collection: 'customers',
  label: 'Customer',
  fields: {
    name: required('Name', field.name),
    email: optional('Email', field.email),
    phone: optional('Phone', field.phone),
    removed: field.removed,
  },
});

/** `weekday` runs from 1 (Monday) to 7; times are in the workspace's time zone. */
const openingPeriod = z
  .object({ weekday: field.wholeNumber(7), opens: field.timeOfDay, closes: field.timeOfDay })
  .refine(({ opens, closes }) => opens < closes, {
    path: ['closes'],
    error: 'Closing time must be after opening time.',
  });
export type OpeningPeriod = z.output<typeof openingPeriod>;

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Days with the same hours share a line. */
export function openingHoursText(periods: OpeningPeriod[]): string {
  const daysByHours = new Map<string, string[]>();
  WEEKDAYS.forEach((day, index) => {
    const hours = periods
      .filter(({ weekday }) => weekday === index + 1)
      .map(({ opens, closes }) => `${opens} – ${closes}`)
      .join(', ');
    if (hours) daysByHours.set(hours, [...(daysByHours.get(hours) ?? []), day]);
  });
  const named = (days: string[]): string =>
    days.length > 2 && WEEKDAYS.join().includes(days.join())
      ? `${days[0]} – ${days.at(-1)}`
      : days.join(', ');
  return [...daysByHours].map(([hours, days]) => `${named(days)}: ${hours}`).join('\n');
}

const openingHours = z
  .array(openingPeriod)
  .max(28)
  .meta({ kind: 'rows', textOf: openingHoursText });

export const site = defineRecord({
  collection: 'sites',
  label: 'Site',
  fields: {
    customerId: required('Customer', field.id),
    name: required(
      'Name',
      field.text.meta({ hint: 'What your team calls it, such as Harbour Street shop.' }),
    ),
    addressText: optional('Address', field.lines),
    contactName: optional('Contact on site', field.name),
    contactPhone: optional('Contact phone', field.phone),
    notes: optional(
      'Notes',
      field.notes.meta({ hint: 'Access, parking or keys. Technicians see this on every visit.' }),
    ),
    openingHours: optional('Opening hours', openingHours),
    removed: field.removed,
  },
  references: { customerId: 'customer' },
  technician: { edit: ['notes'] },
});

export const equipment = defineRecord({
  collection: 'equipment',
  label: 'Unit',
  fields: {
    siteId: required('Site', field.id),
    name: optional('Name', field.text.meta({ hint: 'Such as Walk-in freezer.' })),
    location: optional('Location', field.text.meta({ hint: 'Where to find it on the site.' })),
    manufacturer: optional('Manufacturer', field.name),
    model: optional('Model', field.identifier),
    serial: optional('Serial number', field.identifier),
    tag: optional('Tag', field.identifier.meta({ hint: "Your firm's own number for it." })),
    installedAt: optional('Installed', field.partialDate),
    retired: withDefault(
      'Retired',
      field.flag.meta({ hint: 'Its history stays, and its plans stop.' }),
      false,
    ),
    removed: field.removed,
  },
  references: { siteId: 'site' },
  technician: {
    create: true,
    edit: ['name', 'location', 'tag', 'manufacturer', 'model', 'serial', 'installedAt'],
  },
});

export const component = defineRecord({
  collection: 'components',
  label: 'Component',
  fields: {
    equipmentId: required('Unit', field.id),
    name: required('Name', field.text),
    serial: optional('Serial number', field.identifier),
    removed: field.removed,
  },
  references: { equipmentId: 'equipment' },
  fixed: ['equipmentId'],
});

export const COVERAGE_NAMES = { warranty: 'Warranty', contract: 'Contract' };

export const coverage = defineRecord({
  collection: 'coverage',
  label: 'Coverage',
  fields: {
    equipmentId: required('Unit', field.id),
    kind: required('Kind', field.choice(COVERAGE_NAMES)),
    startsAt: optional('Start date', field.date),
    endsAt: required('End date', field.date),
    reference: optional('Reference', field.identifier),
    removed: field.removed,
  },
  references: { equipmentId: 'equipment' },
  fixed: ['equipmentId'],
  check: ({ startsAt, endsAt }) =>
    startsAt !== null && endsAt < startsAt && { endsAt: 'The end cannot be before the start.' },
});
