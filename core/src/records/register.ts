import * as z from 'zod';
import { defineRecord } from './define';
import * as field from './fields';
import { optional, required, withDefault } from './fields';

export const workspace = defineRecord({
  collection: 'workspaces',
  label: 'Workspace',
  fields: {
    name: required('Firm name', field.text),
    currency: required('Currency', field.currency),
    timeZone: required('Time zone', field.timeZone),
    addressText: optional('Address', field.text),
    phone: optional('Phone', field.text),
    email: optional('Email', field.email),
    registration: optional('Registration or tax number', field.text),
  },
  writers: ['owner'],
});

export const customer = defineRecord({
  collection: 'customers',
  label: 'Customer',
  fields: {
    name: required('Name', field.text),
    email: optional('Email', field.email),
    phone: optional('Phone', field.text),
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

export const site = defineRecord({
  collection: 'sites',
  label: 'Site',
  fields: {
    customerId: required('Customer', field.id),
    name: required('Name', field.text),
    addressText: optional('Address', field.text),
    contactName: optional('Contact on site', field.text),
    contactPhone: optional('Contact phone', field.text),
    notes: optional('Notes', field.text),
    openingHours: optional('Opening hours', z.array(openingPeriod).max(28)),
  },
  references: { customerId: 'customer' },
  technician: { edit: ['notes'] },
});

export const equipment = defineRecord({
  collection: 'equipment',
  label: 'Unit',
  fields: {
    siteId: required('Site', field.id),
    name: optional('Name', field.text),
    location: optional('Location', field.text),
    tag: optional('Tag', field.text),
    manufacturer: optional('Manufacturer', field.text),
    model: optional('Model', field.text),
    serial: optional('Serial number', field.text),
    installedAt: optional('Installed', field.date),
    retired: withDefault('Retired', field.flag, false),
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
    serial: optional('Serial number', field.text),
    removed: withDefault('Removed', field.flag, false),
  },
  references: { equipmentId: 'equipment' },
  fixed: ['equipmentId'],
});

export const COVERAGE_KINDS = ['warranty', 'contract'] as const;

export const coverage = defineRecord({
  collection: 'coverage',
  label: 'Coverage',
  fields: {
    equipmentId: required('Unit', field.id),
    kind: required('Kind', field.oneOf(COVERAGE_KINDS)),
    startsAt: optional('Start date', field.date),
    endsAt: required('End date', field.date),
    reference: optional('Reference', field.text),
    removed: withDefault('Removed', field.flag, false),
  },
  references: { equipmentId: 'equipment' },
  fixed: ['equipmentId'],
  check: ({ startsAt, endsAt }) =>
    startsAt !== null && endsAt < startsAt && { endsAt: 'The end cannot be before the start.' },
});
