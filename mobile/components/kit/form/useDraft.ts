import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { device } from '@/stores/device';

export interface DraftKey {
  formType: string;
  recordId: string;
}

/** What the person was looking at when they began. */
export interface Origin<Base> {
  values: FieldValues;
  base: Base;
}

export interface DraftState {
  /** When the draft that this form opened with was saved. */
  recoveredAt: number | null;
  /** The last change could not be kept on this device. */
  failed: boolean;
  forget: () => void;
}

const values = z.record(z.string(), z.unknown());
const payload = z.object({ values, origin: z.object({ values, base: z.unknown().optional() }) });

export function readDraft<Base>(
  key: DraftKey | undefined,
): { values: FieldValues; origin: Origin<Base>; savedAt: number } | null {
  const draft = key && device().draft(key.formType, key.recordId);
  const { data } = payload.safeParse(draft?.payload);
  if (!draft || !data) return null;
  return { values: data.values, origin: data.origin as Origin<Base>, savedAt: draft.savedAt };
}

/** An emptied field equals one that was never filled. */
export const isSameValue = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a ?? '') === JSON.stringify(b ?? '');

export const hasChanges = (typed: FieldValues, from: FieldValues): boolean =>
  Object.keys(typed).some((name) => !isSameValue(typed[name], from[name]));

/** Stores the form after every change, and removes the draft when the changes are undone. */
export function useDraft(
  key: DraftKey | undefined,
  fields: UseFormReturn,
  origin: Origin<unknown>,
  savedAt: number | null,
): DraftState | null {
  const { formType, recordId } = key ?? {};
  const [recoveredAt, setRecoveredAt] = useState(savedAt);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (formType === undefined || recordId === undefined) return;
    return fields.subscribe({
      formState: { values: true },
      callback({ values: typed }) {
        // react-hook-form changes its values in place, so the draft takes a copy.
        const write = hasChanges(typed, origin.values)
          ? device().saveDraft(
              formType,
              recordId,
              JSON.parse(JSON.stringify({ values: typed, origin })),
            )
          : device().removeDraft(formType, recordId);
        write.then(
          () => setFailed(false),
          () => setFailed(true),
        );
      },
    });
  }, [fields, formType, recordId, origin]);

  if (!key) return null;
  const forget = (): void => {
    setRecoveredAt(null);
    device()
      .removeDraft(key.formType, key.recordId)
      .catch(() => setFailed(true));
  };
  return { recoveredAt, failed, forget };
}
