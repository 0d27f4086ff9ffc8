import Big from 'big.js';
import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from './fields';
import { optional, required } from './fields';
import { typedDecimal } from './typedNumbers';

export const ITEM_KIND_NAMES = { check: 'Check', reading: 'Reading', text: 'Text' };
export const ITEM_KINDS = field.valuesOf(ITEM_KIND_NAMES);
export type ItemKind = keyof typeof ITEM_KIND_NAMES;

const itemInput = z
  .object({
    // Given for an item carried over from the previous version.
    id: optional('Item', field.id),
    label: required('Label', field.text),
    kind: required('Kind', field.choice(ITEM_KIND_NAMES)),
    unit: optional('Unit of measure', field.text),
    min: optional('Normal from', typedDecimal),
    max: optional('Normal to', typedDecimal),
  })
  .refine(({ min, max }) => min === null || max === null || Big(min).lte(max), {
    path: ['max'],
    error: 'The range cannot end below its start.',
    when: ({ issues }) => issues.length === 0,
  });

export const templateInput = z.object({
  name: required('Name', field.text),
  items: z
    .array(itemInput, 'Add at least one item.')
    .min(1, 'Add at least one item.')
    .max(LIMITS.templateItems, `A template holds at most ${LIMITS.templateItems} items.`),
});
export type TemplateInput = z.output<typeof templateInput>;

export const templateSave = templateInput.extend({
  /** Made by the form, so that sending it again publishes nothing more. */
  versionId: field.id.optional(),
  /** The version that the edit began from. */
  baseVersion: field.wholeNumber(1_000_000).optional(),
});
export type TemplateSave = z.output<typeof templateSave>;

export interface TemplateItem {
  id: string;
  label: string;
  kind: ItemKind;
  unit?: string;
  min?: string;
  max?: string;
}

export interface TemplateVersion {
  templateId: string;
  name: string;
  version: number;
  items: TemplateItem[];
  published: boolean;
}

const CHECK_RESULTS = ['pass', 'fail', 'na'] as const;
export const NOT_MEASURED = 'na';

/** Why `value` cannot answer an item of this kind, or null when it can. */
export function answerProblem(kind: ItemKind, value: string | null): string | null {
  if (value === null || kind === 'text') return null;
  if (kind === 'check') {
    return CHECK_RESULTS.some((result) => result === value) ? null : 'Choose Pass, Fail or N/A.';
  }
  return value === NOT_MEASURED || field.DECIMAL.test(value) ? null : 'A reading must be a number.';
}
