import type { PastReadings } from '../records/stored';
import type { TemplateItem } from '../records/templates';

const plain = (label: string): string => label.normalize().toLowerCase().replace(/\s+/g, ' ');

/** What an earlier visit measured for this item, or else under its label in any template. */
export function pastValueOf({ readings }: PastReadings, item: TemplateItem): string | undefined {
  const measure = item.unit ?? '';
  const own = readings[item.id];
  if (own?.[1] === measure) return own[0];
  return Object.values(readings).find(
    ([, unitOfMeasure, label = '']) =>
      unitOfMeasure === measure && plain(label) === plain(item.label),
  )?.[0];
}
