import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import type { Draft } from '@emw/core/sync/device/types';
import { newId } from '@/lib/platform/ids';
import { isInUseElsewhere, markInUse } from '@/lib/platform/otherTabs';
import { device } from '@/stores/device';
import type { Tries } from './newRecord';

export interface DraftKey {
  formType: string;
  recordId: string;
}

/** What the person was looking at when they began. */
export interface Origin<Base> {
  values: FieldValues;
  base: Base;
}

/** What a draft keeps beside the typed values. */
export interface Progress<Base> {
  origin: Origin<Base>;
  tries: Tries;
}

export type RecoveredDraft<Base> = Draft & Progress<Base> & { values: FieldValues };

export interface DraftState {
  /** When the draft that this form opened with was saved. */
  recoveredAt: number | null;
  /** The last change could not be kept on this device. */
  failed: boolean;
  store: () => void;
  forget: () => void;
}

const values = z.record(z.string(), z.unknown());
const payload = z.object({
  values,
  origin: z.object({ values, base: z.unknown().optional() }),
  tries: z.object({ seed: z.string(), lastId: z.string().optional() }).optional(),
});
/** Version 0.1.0 kept no tries. A new record's one id was its base, and may have been sent. */
const unsentBase = z.object({ id: z.string(), revs: z.null() });

/** The newest draft of this form that no other tab is working on. */
export function readDraft<Base>(key: DraftKey | undefined): RecoveredDraft<Base> | null {
  const [draft] = (key ? device().drafts() : [])
    .filter(({ formType }) => formType === key?.formType)
    .filter(({ recordId }) => `${recordId}#`.startsWith(`${key?.recordId}#`))
    .filter(({ recordId }) => !isInUseElsewhere(`${key?.formType}/${recordId}`))
    .sort((a, b) => b.savedAt - a.savedAt);
  const { data } = payload.safeParse(draft?.payload);
  if (!draft || !data) return null;
  const tries = data.tries ?? {
    seed: newId(),
    lastId: unsentBase.safeParse(data.origin.base).data?.id,
  };
  return { ...draft, values: data.values, origin: data.origin as Origin<Base>, tries };
}

/** An emptied field equals one that was never filled. */
export const isSameValue = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a ?? '') === JSON.stringify(b ?? '');

export const hasChanges = (typed: FieldValues, from: FieldValues): boolean =>
  Object.keys(typed).some((name) => !isSameValue(typed[name], from[name]));

/**
 * Stores the form after every change, and removes the draft when the changes are undone. Each open
 * form writes under a key of its own, so that it cannot replace what another has typed.
 */
export function useDraft(
  key: DraftKey | undefined,
  fields: UseFormReturn,
  progressOf: () => Progress<unknown>,
  recovered: Draft | null,
): DraftState | null {
  const [recoveredAt, setRecoveredAt] = useState(recovered?.savedAt ?? null);
  const [failed, setFailed] = useState(false);
  const [suffix] = useState(newId);
  const formType = key?.formType;
  const ownId = `${key?.recordId}#${suffix}`;

  async function write(content: object | null): Promise<void> {
    if (!formType) return;
    try {
      if (content) await device().saveDraft(formType, ownId, content);
      else await device().removeDraft(formType, ownId);
      // The recovered draft has moved here, unless its first form has gone on with it.
      if (recovered && device().draft(formType, recovered.recordId)?.savedAt === recovered.savedAt)
        await device().removeDraft(formType, recovered.recordId);
      setFailed(false);
    } catch {
      setFailed(true);
    }
  }

  function store(typed = fields.getValues()): void {
    const progress = progressOf();
    // react-hook-form changes its values in place, so the draft takes a copy.
    const content = JSON.parse(JSON.stringify({ values: typed, ...progress }));
    void write(hasChanges(typed, progress.origin.values) ? content : null);
  }

  const onChange = useEffectEvent(store);
  useEffect(() => {
    if (!formType) return;
    const ids = recovered ? [ownId, recovered.recordId] : [ownId];
    const stops = [
      ...ids.map((id) => markInUse(`${formType}/${id}`)),
      fields.subscribe({ formState: { values: true }, callback: (now) => onChange(now.values) }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [fields, formType, ownId, recovered]);

  function forget(): void {
    setRecoveredAt(null);
    void write(null);
  }

  return key ? { recoveredAt, failed, store, forget } : null;
}
