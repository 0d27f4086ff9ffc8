import type { Editable } from '@emw/core/records/registry';
import { templateInput } from '@emw/core/records/templates';
import { publishTemplate } from '../services/templates/templates';
import type { DemoFirm } from './office';

export interface DemoSite {
  id: string;
  contactName: string;
  unitIds: string[];
}

type Unit = [name: string, location: string, manufacturer: string, model: string, serial: string];

interface SiteSample extends Partial<Editable<'site'>> {
  customer: string;
  contactName: string;
  units: Unit[];
}

const weekdays = (opens: string, closes: string): Editable<'site'>['openingHours'] =>
  [1, 2, 3, 4, 5].map((weekday) => ({ weekday, opens, closes }));

const CUSTOMERS = [
  { name: 'Harbour Fish Market', email: 'office@harbourfish.example', phone: '+353 20 910 0142' },
  { name: 'Greenfield Grocers', email: 'stores@greenfield.example', phone: '+353 20 910 0177' },
  { name: 'Café Müller', email: 'anna@cafemueller.example', phone: '+353 20 910 0118' },
  { name: 'Riverside Care Home', email: 'estates@riverside.example', phone: '+353 20 910 0163' },
];

const SITES = {
  market: {
    customer: 'Harbour Fish Market',
    name: 'Quay Road hall',
    addressText: '14 Quay Road, Westhaven',
    contactName: 'Declan Moore',
    contactPhone: '+353 20 910 0143',
    notes: 'Park behind the loading bay. The plant room key is at the weighing desk.',
    units: [
      ['Fish cold room', 'Rear of hall', 'Nordkyl', 'CR-420', 'NK-2204-18873'],
      ['Display counter', 'Shop front', 'Frigara', 'Marea 250', '000482117'],
    ],
  },
  highStreet: {
    customer: 'Greenfield Grocers',
    name: 'High Street store',
    addressText: '52 High Street, Westhaven',
    contactName: 'Amara Okafor',
    contactPhone: '+353 20 910 0178',
    notes: 'Sign in at the goods door. Keep the dairy aisle clear between 12:00 and 14:00.',
    units: [
      ['Dairy multideck', 'Aisle 1', 'Frigara', 'Vista 375', 'FV375-77120'],
      ['Drinks chiller', 'By the tills', 'Polaris', 'Slim 600', 'PS6-310954'],
      ['Stock cold room', 'Warehouse', 'Nordkyl', 'CR-300', 'NK-2109-11406'],
    ],
  },
  millLane: {
    customer: 'Greenfield Grocers',
    name: 'Mill Lane depot',
    addressText: 'Unit 7, Mill Lane Estate, Westhaven',
    contactName: 'Piotr Zieliński',
    openingHours: weekdays('07:00', '16:00'),
    units: [['Produce cold room', 'Bay 2', 'Nordkyl', 'CR-900', 'NK-2311-20981']],
  },
  cafe: {
    customer: 'Café Müller',
    name: 'Bridge Street café',
    addressText: '3 Bridge Street, Westhaven',
    contactName: 'Anna Müller',
    contactPhone: '+353 20 910 0118',
    units: [['Cake display', 'Counter', 'Frigara', 'Dolce 120', 'FD120-40233']],
  },
  careHome: {
    customer: 'Riverside Care Home',
    name: 'Main house',
    addressText: 'Riverside Walk, Eastbrook',
    contactName: 'Helen Byrne',
    contactPhone: '+353 20 910 0164',
    notes: 'Report to reception first. A nurse must be present at the medicine fridge.',
    units: [
      ['Kitchen fridge', 'Kitchen', 'Polaris', 'Chef 700', 'PC7-882140'],
      ['Medicine fridge', 'Treatment room', 'Polaris', 'Medi 150', 'PM1-004517'],
    ],
  },
} satisfies Record<string, SiteSample>;

const CHILLER_SERVICE = templateInput.parse({
  name: 'Chiller service',
  items: [
    { label: 'Door seals and hinges', kind: 'check' },
    { label: 'Condenser clean', kind: 'check' },
    { label: 'Drain clear', kind: 'check' },
    { label: 'Leak test', kind: 'check' },
    { label: 'Cabinet temperature', kind: 'reading', unit: '°C', min: '0', max: '5' },
    { label: 'Suction pressure', kind: 'reading', unit: 'bar', min: '1.8', max: '3' },
    { label: 'Compressor current', kind: 'reading', unit: 'A' },
    { label: 'Advice for the customer', kind: 'text' },
  ],
});

const LEAK_CHECK = templateInput.parse({
  name: 'Refrigerant leak check',
  items: [
    { label: 'Joints and valves tested with a detector', kind: 'check' },
    { label: 'Refrigerant added', kind: 'reading', unit: 'kg' },
    { label: 'Logbook brought up to date', kind: 'check' },
  ],
});

export interface DemoRegister {
  sites: Record<keyof typeof SITES, DemoSite>;
  templateId: string;
  templateVersionId: string;
  leakCheckVersionId: string;
}

async function addSite(firm: DemoFirm, customerId: string, sample: SiteSample): Promise<DemoSite> {
  const { customer: _, units, ...values } = sample;
  const siteId = await firm.add('site', { ...values, customerId });
  const unitIds: string[] = [];
  for (const [position, [name, location, manufacturer, model, serial]] of units.entries()) {
    const age = 420 + position * 390;
    const details = { name, location, manufacturer, model, serial, tag: `NW-${serial.slice(-3)}` };
    const installedAt = firm.day(-age);
    const equipmentId = await firm.add('equipment', { siteId, installedAt, ...details });
    const warranty = { startsAt: installedAt, endsAt: firm.day(730 - age), reference: serial };
    await firm.add('coverage', { equipmentId, kind: 'warranty', ...warranty });
    await firm.add('component', {
      equipmentId,
      name: 'Compressor',
      serial: `C${serial.slice(-5)}`,
    });
    unitIds.push(equipmentId);
  }
  return { id: siteId, contactName: sample.contactName, unitIds };
}

export async function seedRegister(firm: DemoFirm): Promise<DemoRegister> {
  const sites: Record<string, DemoSite> = {};
  for (const customer of CUSTOMERS) {
    const customerId = await firm.add('customer', customer);
    for (const [key, sample] of Object.entries(SITES)) {
      if (sample.customer === customer.name) sites[key] = await addSite(firm, customerId, sample);
    }
  }
  const mistake = await firm.add('customer', { name: 'Greenfield Grocers Ltd' });
  await firm.change('customer', mistake, { removed: true });
  const { db, now } = firm.dependencies;
  const { workspaceId } = firm.people.owner;
  const leakCheck = await publishTemplate(db, workspaceId, LEAK_CHECK, now());
  const template = await publishTemplate(db, workspaceId, CHILLER_SERVICE, now());
  return {
    sites: sites as DemoRegister['sites'],
    templateId: template.id,
    templateVersionId: template.versions[0]?.id ?? '',
    leakCheckVersionId: leakCheck.versions[0]?.id ?? '',
  };
}
