import * as z from 'zod';

/** A scope's latest row in `copies.stamps`. One that has had none is at 0. */
export interface Stamp {
  count: number;
  token: string;
}

const count = z.int32().min(0);

/**
 * A transfer in parts. It sends the sections stamped after `from` and up to `to`, or with no `from`
 * all of them, in order. What is stamped meanwhile follows in the next one, so each one ends.
 */
const passSchema = z.object({
  from: count.nullable(),
  to: count,
  /** The place of the last section sent. */
  after: z.string(),
  /** The same for the sections that go ahead of the others, and the print of the units they are for. */
  ahead: z.object({ units: z.string(), after: z.string() }).optional(),
});
export type Pass = z.output<typeof passSchema>;

/** Everything that the server must know of a device's copy. To the device it is opaque. */
export interface Tag extends Stamp {
  /** What the whole copy depends on. A tag of another era is worth nothing. */
  era: string;
  /** One for each live section; '' for none. */
  prints: string[];
  pass?: Pass;
}

export function writeTag({ era, count, token, prints, pass }: Tag): string {
  const settled = [era, count, token, ...prints].join('.');
  return pass ? `${settled}~${JSON.stringify(pass)}` : settled;
}

/** Null for anything that `writeTag` did not write. */
export function readTag(text: string | null | undefined): Tag | null {
  const [settled = '', pass] = text?.split('~') ?? [];
  const [era = '', counted, token, ...prints] = settled.split('.');
  if (token === undefined) return null;
  try {
    const tag = { era, count: count.parse(Number(counted)), token, prints };
    return pass ? { ...tag, pass: passSchema.parse(JSON.parse(pass)) } : tag;
  } catch {
    return null;
  }
}
