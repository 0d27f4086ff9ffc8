import { expect, test } from 'vitest';
import { canEdit } from '../src/records/permissions';
import { definitionOf, RECORD_TYPES } from '../src/records/registry';
import { isProse, valueText } from '../src/sync/valueText';

const wording = {
  date: (value) => `day ${value}`,
  instant: (value) => `moment ${value}`,
  nameOf: (_type, id) => (id === 'known' ? 'Freezer' : null),
};

test.each(RECORD_TYPES)('each field of a %s says how it is typed and read', (type) => {
  const { fields, references = {} } = definitionOf(type);
  const unclear = Object.keys(fields).filter((field) => {
    const { kind, textOf } = fields[field].meta();
    return !kind || (kind === 'reference' && !references[field]) || (kind === 'rows' && !textOf);
  });
  expect(unclear).toEqual([]);
});

test('a technician corrects every detail of a unit, but does not move, retire or remove it', () => {
  const fields = Object.keys(definitionOf('equipment').fields);
  expect(fields.filter((field) => !canEdit('technician', 'equipment', field))).toEqual([
    'siteId',
    'retired',
    'removed',
  ]);
});

const nineToFive = (weekday) => ({ weekday, opens: '09:00', closes: '17:00' });

test.each([
  ['report', 'outcome', 'absent', 'Nobody present'],
  ['request', 'status', 'waiting_parts', 'Waiting for parts'],
  ['part', 'status', 'to_order', 'To order'],
  ['maintenancePlan', 'nextDue', '2027-03-01', 'day 2027-03-01'],
  ['request', 'dueAt', '2027-03-01T10:00:00.000Z', 'moment 2027-03-01T10:00:00.000Z'],
  ['equipment', 'serial', '2027-03-01', '2027-03-01'],
  ['equipment', 'installedAt', '2005', '2005'],
  ['equipment', 'installedAt', '2019-03', 'Mar 2019'],
  ['equipment', 'installedAt', '2019-03-25', 'day 2019-03-25'],
  ['equipment', 'retired', false, 'No'],
  ['equipment', 'tag', null, 'Empty'],
  ['equipment', 'fromANewerServer', 'R-290', 'R-290'],
  ['request', 'equipmentIds', ['known', 'other'], 'Freezer, Another unit'],
  ['site', 'openingHours', [1, 2, 3].map(nineToFive), 'Mon – Wed: 09:00 – 17:00'],
  ['proposal', 'lines', [{ text: 'Seal', qty: '2', unitPrice: '9.50' }], 'Seal: 2 × 9.50'],
  ['finding', 'text', null, 'Removed'],
  ['photo', 'fileKey', null, 'Removed'],
  ['photo', 'fileKey', 'a'.repeat(64), 'A picture'],
  ['entry', 'value', null, 'Not recorded'],
])('the %s field %s words %j for people', (recordType, field, value, words) => {
  expect(valueText({ recordType, field }, value, wording)).toBe(words);
});

test('only free text can be combined', () => {
  const answer = (kind) => ({ recordType: 'entry', field: 'value', subject: { kind } });
  expect([answer('text'), answer('reading')].map(isProse)).toEqual([true, false]);
  expect(['notes', 'addressText'].map((field) => isProse({ recordType: 'site', field }))).toEqual([
    true,
    false,
  ]);
});
