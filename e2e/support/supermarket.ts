import type { Firm } from '../../server/test/support/client';

const check = (label) => ({ label, kind: 'check' });
const reading = (label, unit, range = {}) => ({ label, kind: 'reading', unit, ...range });

const TEMPLATES = {
  Refrigeration: [check('Door seal'), reading('Air temperature', '°C', { min: '-25', max: '5' })],
  'Leak check': [check('Joints tight'), reading('Suction pressure', 'bar')],
  'Oven service': [check('Thermostat works'), reading('Supply voltage', 'V')],
};

/** A request for a site's freezers and ovens, and a template for each kind of work on them. */
export async function supermarket(
  { office }: Firm,
  { freezers = 11, ovens = 3, templates = TEMPLATES } = {},
) {
  const customer = await office.post('/customers', {
    name: 'Harbour Foods',
    email: 'facilities@harbour.example',
  });
  const site = await office.post('/sites', { customerId: customer.id, name: 'Quay supermarket' });
  const units = [];
  for (const [kind, count] of Object.entries({ Freezer: freezers, Oven: ovens })) {
    for (let number = 1; number <= count; number++) {
      units.push(await office.post('/equipment', { siteId: site.id, name: `${kind} ${number}` }));
    }
  }
  const versions = {};
  for (const [name, items] of Object.entries(templates)) {
    [versions[name]] = (await office.post('/templates', { name, items })).versions;
  }
  const request = await office.post('/requests', {
    siteId: site.id,
    title: 'Spring service',
    equipmentIds: units.map(({ id }) => id),
  });
  return { customer, site, units, versions, request };
}
