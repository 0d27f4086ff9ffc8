import * as z from 'zod';
import type { Transaction } from './store';
import type { DeviceEngine, DeviceView } from './types';

/** The draft of a text that someone is combining from a conflict's two, kept by the conflict's id. */
export const COMBINED_TEXT_FORM = 'combined-text';

const combinedText = z.object({ text: z.string(), from: z.array(z.unknown()) });
/** `from` holds the two texts that it was begun from. */
export type CombinedText = z.output<typeof combinedText>;

export function combinedTextOf(engine: DeviceEngine, conflictId: string): CombinedText | undefined {
  const payload = engine.draft(COMBINED_TEXT_FORM, conflictId)?.payload;
  // Device store 1 kept the text alone.
  return combinedText.safeParse(typeof payload === 'string' ? { text: payload, from: [] } : payload)
    .data;
}

export function dropEndedCombinedTexts(tx: Transaction, view: DeviceView): void {
  for (const [key, { formType, recordId }] of tx.tables.draft) {
    if (formType === COMBINED_TEXT_FORM && !view.get('conflict', recordId)) tx.remove('draft', key);
  }
}
