// Released, and so frozen: customers have signed reports in this shape. It imports nothing of ours.
import * as z from 'zod';

const text = z.string();
const detail = text.nullable();
const sha256 = text.regex(/^[0-9a-f]{64}$/);
const instant = z.iso.datetime();
const bound = text.regex(/^-?\d{1,18}(\.\d{1,12})?$/).nullable();

const item = z.strictObject({
  id: text,
  label: text,
  kind: z.enum(['check', 'reading', 'text']),
  unit: detail,
  min: bound,
  max: bound,
});

const answer = z.strictObject({
  value: detail,
  note: detail,
  previous: z.strictObject({ value: text, performedAt: instant }).nullable(),
});

/** On a visit without units, the site stands as the one unit. */
const unit = z.strictObject({
  id: text,
  name: text,
  location: detail,
  tag: detail,
  manufacturer: detail,
  model: detail,
  serial: detail,
  /** By item id. An item with nothing to show is left out. */
  answers: z.record(text, answer),
});

const note = z.strictObject({ id: text, unitId: detail, text });
const photo = z.strictObject({ id: text, unitId: detail, fileKey: sha256, caption: detail });

/** Everything shown above the signature line. It holds no version number and no formatting. */
export const serviceReport1 = z.strictObject({
  format: z.literal('service-report/1'),
  id: text,
  corrects: z.array(sha256),
  correctionReason: text.nullish(),
  visitId: text,
  reference: text,
  timeZone: text,
  firm: z.strictObject({
    name: text,
    addressText: detail,
    phone: detail,
    email: detail,
    registration: detail,
  }),
  customer: z.strictObject({ name: text, email: detail, phone: detail }),
  site: z.strictObject({ name: text, addressText: detail }),
  job: z.strictObject({ title: text, description: detail, templateName: text }),
  technician: text,
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  items: z.array(item),
  units: z.array(unit),
  findings: z.array(note),
  workDone: z.array(note),
  photos: z.array(photo),
});
