import { templateInput, type TemplateInput } from './templates';

const check = (label: string) => ({ label, kind: 'check' });
const reading = (label: string, unit: string) => ({ label, kind: 'reading', unit });
const text = (label: string) => ({ label, kind: 'text' });

export const SERVICE_TEMPLATE: TemplateInput = templateInput.parse({
  name: 'Routine service',
  items: [
    check('Area safe and unit isolated before work'),
    check('Casing, mountings and guards secure'),
    check('No leaks, corrosion or damage'),
    check('Filters and air paths clean'),
    check('Electrical connections tight'),
    reading('Supply voltage', 'V'),
    reading('Running current', 'A'),
    reading('Operating temperature', '°C'),
    check('Safety devices work'),
    check('Unit runs normally after service'),
    text('Advice for the customer'),
  ],
});

export const COMMISSIONING_TEMPLATE: TemplateInput = templateInput.parse({
  name: 'Commissioning and handover',
  items: [
    check('Model and serial number match the order'),
    check('No transport damage'),
    check("Installed to the manufacturer's instructions"),
    check('Clearances for airflow and service'),
    check('Connections tested for leaks'),
    check('Earthing and circuit protection correct'),
    reading('Insulation resistance', 'MΩ'),
    reading('Supply voltage', 'V'),
    reading('Running current', 'A'),
    check('Controls and safety devices tested'),
    text('Settings at handover'),
    check('Customer shown how to use and stop the unit'),
    check('Manuals and warranty papers handed over'),
    check('Maintenance interval agreed'),
    text('Open points'),
  ],
});

/** Short enough for any breakdown. What was found and done has its own place on every visit. */
export const CALL_OUT_TEMPLATE: TemplateInput = templateInput.parse({
  name: 'Call-out',
  items: [
    check('Area safe and unit isolated before work'),
    text('Cause of the fault'),
    check('Unit runs normally on leaving'),
  ],
});

/** Among the current versions, the one that a visit gets without a choice. */
export const defaultTemplateOf = <Version extends { name: string }>(
  versions: readonly Version[],
): Version | undefined =>
  versions.length === 1
    ? versions[0]
    : versions.find(({ name }) => name === CALL_OUT_TEMPLATE.name);
