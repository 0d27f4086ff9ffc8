import type { FieldValues } from 'react-hook-form';
import { v5 } from 'uuid';
import { confirm } from '@/components/ui/confirm';

/** A form's tries to save. They are kept with its draft. */
export interface Tries {
  seed: string;
  /** The id that the last try would have made. Its answer may have been lost. */
  lastId?: string;
}

/**
 * A new record's id follows from its values. So the same thing sent again, from any copy of the
 * draft, is one record; and anything else is another record, and cannot change the first.
 */
export const idFrom = (seed: string, values: unknown): string =>
  v5(JSON.stringify([seed, values]), v5.URL);

/** A record that an earlier try made, although the form never heard so. */
export interface SavedRecord {
  values: FieldValues;
  /** Leaves the form, as after saving it. */
  open: () => unknown;
}

export interface Creation {
  /** What the form makes, in lower case. */
  noun: string;
  find: (id: string) => Promise<SavedRecord | null> | SavedRecord | null;
}

export function alreadySavedTitle({ values: { name, title } }: SavedRecord): string {
  return name || title ? `“${name || title}” was already saved` : 'Your earlier try was saved';
}

export const confirmAnother = (saved: SavedRecord, noun: string): Promise<boolean> =>
  confirm({
    title: alreadySavedTitle(saved),
    message: `You have changed the form since. Saving it now adds a second ${noun}.`,
    confirmLabel: `Add another ${noun}`,
  });
