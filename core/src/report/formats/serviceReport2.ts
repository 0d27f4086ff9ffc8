// Frozen once released: customers sign reports in this shape. It imports only the format before it.
import * as z from 'zod';
import { serviceReport1 } from './serviceReport1';

const text = z.string();
const detail = text.nullable();
const earlier = serviceReport1.shape;

/** Units that were asked the same share one. An item's id occurs once among a unit's checklists. */
const checklist = z.strictObject({ name: detail, items: earlier.items });

/** One that was not serviced has the reason as its answer to the item with the nil UUID. */
const unit = earlier.units.element.extend({
  /** Positions among the report's checklists. */
  checklists: z.array(z.int().min(0)),
});

const usedPart = z.strictObject({ id: text, unitId: detail, name: text, qty: text });

export const hasItsChecklists = (content: {
  units: z.output<typeof unit>[];
  checklists: unknown[];
}): boolean =>
  content.units.every(({ checklists }) => checklists.every((at) => at < content.checklists.length));

export const serviceReport2 = serviceReport1
  .omit({ items: true })
  .extend({
    format: z.literal('service-report/2'),
    // The first format named its one checklist here, and not on each unit.
    job: earlier.job.extend({ templateName: detail }),
    /** Who did the work beside the technician. */
    helpers: z.array(text),
    checklists: z.array(checklist),
    units: z.array(unit),
    usedParts: z.array(usedPart),
    nextStep: z.enum(['nothing', 'return', 'quote']).nullable(),
    nextNote: detail,
  })
  .refine(hasItsChecklists);

export const toServiceReport2 = ({
  items,
  ...old
}: z.output<typeof serviceReport1>): z.output<typeof serviceReport2> => ({
  ...old,
  format: 'service-report/2',
  helpers: [],
  checklists: [{ name: null, items }],
  units: old.units.map((each) => ({ ...each, checklists: [0] })),
  usedParts: [],
  nextStep: null,
  nextNote: null,
});
