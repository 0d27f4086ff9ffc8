// Most statements take longer to parse and plan than to run, so those that recur are prepared.

/** Each holds about 100 kB of its connection's memory. */
const MOST_PREPARED = 200;
const MOST_COUNTED = 2000;
const USES_BEFORE = 3;
/** A kept plan suits a few rows. It may date from when its tables were small. */
const LONGEST_LIST = 50;
const LONGEST_TEXT = 4000;

/** How many rows a range or a pattern matches decides the best plan, and only its values tell. */
const RANGE_OR_PATTERN = /\s([<>]=?|between|like)\s/;

const isBulk = (value: unknown): boolean =>
  Array.isArray(value)
    ? value.length > LONGEST_LIST
    : typeof value === 'string' && value.length > LONGEST_TEXT;

export class PreparedNames {
  private readonly names = new Map<string, string>();
  private readonly uses = new Map<string, number>();

  /** Counts a use of this statement. Undefined if it is to be planned afresh. */
  nameOf(text: string, parameters: unknown[] = []): string | undefined {
    const { names, uses } = this;
    if (parameters.length === 0 || parameters.some(isBulk)) return undefined;
    if (names.has(text) || names.size >= MOST_PREPARED) return names.get(text);
    if (RANGE_OR_PATTERN.test(text)) return undefined;
    if (uses.size >= MOST_COUNTED) uses.clear();
    const count = (uses.get(text) ?? 0) + 1;
    uses.set(text, count);
    if (count >= USES_BEFORE) names.set(text, `statement_${names.size}`);
    return names.get(text);
  }
}
