import * as z from 'zod';
import * as field from './fields';

const GROUPED = /^(-?[1-9]\d{0,2}([,.'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const ONE_MARK_BEFORE_THREE_DIGITS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

function asDecimalText(sent: unknown, context: z.RefinementCtx): unknown {
  if (typeof sent === 'number') return String(sent);
  if (typeof sent !== 'string') return sent;
  const typed = sent.trim().replace(/^[−–]/, '-');
  if (ONE_MARK_BEFORE_THREE_DIGITS.test(typed)) {
    // The point is the API's own decimal mark.
    if (typed.includes('.')) return typed;
    const meanings = `${typed.replace(',', '')} or ${typed.replace(',', '.')}`;
    context.addIssue(`${typed} can be read in two ways. Enter ${meanings}.`);
    return z.NEVER;
  }
  const [, whole, , fraction] = GROUPED.exec(typed) ?? [];
  if (!whole) return typed.replace(',', '.');
  return whole.replace(/[^-\d]/g, '') + (fraction ? `.${fraction}` : '');
}

/** A decimal as people write it, with either mark and with its thousands grouped or not. */
export const typedDecimal = z.preprocess(asDecimalText, field.decimal).meta({ kind: 'decimal' });
