import type { ReportContent } from '../src/report/content';

const LABELS = ['Door seal intact', 'Condenser clean', 'Drain clear'];
const READINGS = {
  'Cabinet temperature': '°C',
  Insulation: 'MΩ',
  Capacitor: 'μF',
  Airflow: 'm³/h',
};

/** A report with every kind of value, in several scripts. */
export function sampleReport(unitCount = 1, fileKeys = ['a'.repeat(64)]): ReportContent {
  const blank = { unit: null, min: null, max: null };
  const items = [
    ...LABELS.map((label) => ({ ...blank, id: label, label, kind: 'check' as const })),
    ...Object.entries(READINGS).map(([label, unit]) => ({
      id: label,
      label,
      kind: 'reading' as const,
      unit,
      min: '2',
      max: '8',
    })),
    { ...blank, id: 'Advice', label: 'Advice', kind: 'text' as const },
  ];
  const previous = { value: '4.1', performedAt: '2026-10-05T09:00:00.000Z' };
  const values = (at) => [
    'pass',
    at % 5 === 0 ? 'fail' : 'pass',
    'na',
    at % 7 === 0 ? '9.5' : '4.50',
    '5',
    'na',
    null,
    'Keep stock clear of the air return. Ψυγείο εντάξει.',
  ];
  return {
    format: 'service-report/2',
    id: 'version',
    corrects: ['b'.repeat(64)],
    correctionReason: 'The reading was for the wrong unit',
    visitId: 'visit',
    reference: 'R-0042/7F3A',
    timeZone: 'Europe/Warsaw',
    firm: {
      name: 'Łódź Chłodnie',
      addressText: 'ul. Piotrkowska 12, Łódź',
      phone: '+48 42 000 00 00',
      email: 'serwis@example.test',
      registration: 'NIP 000-000-00-00',
    },
    customer: { name: 'Холод-Сервис', email: 'office@example.test', phone: null },
    site: { name: '北京冷链', addressText: '8 Dock Street\nWesthaven' },
    job: {
      title: 'Quarterly service',
      description: 'Runs warm <b>after</b> defrost.',
      templateName: null,
    },
    technician: 'Tomas Reyes',
    helpers: ['Priya Nair'],
    nextStep: 'quote',
    nextNote: 'For a new door.',
    startedAt: '2027-01-06T08:00:00.000Z',
    endedAt: '2027-01-06T10:15:00.000Z',
    checklists: [{ name: 'Refrigeration service', items }],
    units: Array.from({ length: unitCount }, (_, at) => ({
      ...{
        id: `unit ${at}`,
        name: `Cold room ${at + 1}`,
        location: 'Loading bay',
        tag: null,
        manufacturer: 'Frigo',
        model: 'CR-20',
        serial: `00012${at}`,
        checklists: [0],
      },
      answers: Object.fromEntries(
        items.map(({ id, kind }, index) => [
          id,
          {
            value: values(at)[index],
            note: values(at)[index] === 'fail' ? 'Fins blocked with dust' : null,
            previous: kind === 'reading' ? previous : null,
          },
        ]),
      ),
    })),
    findings: [{ id: 'finding', unitId: 'unit 0', text: 'The door seal is hardening.' }],
    workDone: [
      { id: 'work', unitId: null, text: 'Cleaned the condensers and flushed the drains.' },
    ],
    usedParts: [{ id: 'part', unitId: 'unit 0', name: 'Door seal (m)', qty: '2.50' }],
    photos: fileKeys.map((fileKey, at) => ({
      id: `photo ${at}`,
      unitId: null,
      fileKey,
      caption: `Gauge ${at + 1}`,
    })),
  };
}
