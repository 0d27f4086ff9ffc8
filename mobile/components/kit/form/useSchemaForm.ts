import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { problemOf, type Problem } from '@/lib/api/problem';
import { newId } from '@/lib/platform/ids';
import { useOnline } from '@/stores/connection';
import { useWriteLock } from '@/stores/session';
import { confirmAnother, idFrom, type Creation, type SavedRecord } from './newRecord';
import {
  hasChanges,
  readDraft,
  useDraft,
  type DraftKey,
  type DraftState,
  type Origin,
} from './useDraft';

export interface SchemaFormOptions<Schema extends z.ZodObject, Base> {
  schema: Schema;
  /** Read when the form opens or is reset, so a refresh never replaces what is being typed. */
  initial?: Partial<z.output<Schema>>;
  /** What the edit is based on, such as revs. It is fixed with `initial`, and kept with the draft. */
  base?: Base;
  /**
   * `id` is for whatever this save creates. A rejection is shown: at the fields that the server
   * names, or else above the button.
   */
  submit: (values: z.output<Schema>, origin: Origin<Base>, id: string) => Promise<unknown> | void;
  /** For a form that makes a record: how to find out that an earlier try already has. */
  creates?: Creation;
  /** Keeps what is typed on this device until it is submitted. Never for a password. */
  draft?: DraftKey;
  /** Why it cannot be submitted offline; null for a form that can. */
  offlineReason?: string | null;
  /** For what stays possible after the trial, such as signing in. */
  ignoresWriteLock?: boolean;
}

export interface SchemaForm<Schema extends z.ZodObject = z.ZodObject, Base = unknown> {
  schema: Schema;
  /** react-hook-form's own methods, for watching and setting values. */
  fields: UseFormReturn;
  /** The names of the fields that have a control on screen. */
  shown: Set<string>;
  submit: () => void;
  submitting: boolean;
  blockedReason: string | null;
  /** A failure that belongs to no field on screen. */
  problem: Problem | null;
  draft: DraftState | null;
  /** What an earlier try made without saying so. */
  alreadySaved: (SavedRecord & { noun: string }) | null;
  origin: Origin<Base>;
  /** Goes on from a newer origin, keeping what is typed. */
  rebase(origin: Origin<Base>): void;
  /** Drops what is typed, with its draft. */
  reset: () => void;
}

export function useSchemaForm<Schema extends z.ZodObject, Base = undefined>(
  options: SchemaFormOptions<Schema, Base>,
): SchemaForm<Schema, Base> {
  const {
    schema,
    creates,
    offlineReason = 'Connection needed to save',
    ignoresWriteLock,
  } = options;
  const fresh: Origin<Base> = { values: options.initial ?? {}, base: options.base as Base };
  const [recovered] = useState(() => readDraft<Base>(options.draft));
  const [origin, setOrigin] = useState(recovered?.origin ?? fresh);
  const [tries] = useState(() => recovered?.tries ?? { seed: newId() });
  // A submit straight after a rebase must not wait for the next render.
  const progress = useRef({ origin, tries });
  const [alreadySaved, setAlreadySaved] = useState<SavedRecord | null>(null);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [shown] = useState(() => new Set<string>());
  const sending = useRef(false);

  const fields = useForm<FieldValues>({
    resolver: zodResolver(schema as z.ZodObject),
    defaultValues: recovered?.values ?? origin.values,
  });
  const draft = useDraft(options.draft, fields, () => progress.current, recovered);

  const online = useOnline();
  const lock = useWriteLock();
  const blockedReason = (ignoresWriteLock ? null : lock) ?? (online ? null : offlineReason);

  const lookUpRecoveredTry = useEffectEvent(async () => {
    const { lastId } = tries;
    const saved = lastId && (await creates?.find(lastId));
    if (saved && progress.current.tries === tries) setAlreadySaved(saved);
  });
  // Saving looks again, so a failure here loses only the early notice.
  useEffect(() => void lookUpRecoveredTry().catch(() => undefined), [online]);

  function showRefusal(refusal: Problem): void {
    const messages = Object.entries(refusal.fields);
    const placed = messages.filter(([name]) => shown.has(name));
    placed.forEach(([name, message], index) =>
      fields.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (placed.length > 0) return;
    setProblem({ ...refusal, message: messages[0]?.[1] ?? refusal.message });
  }

  /** False when the person has chosen not to save after all. */
  async function save(values: FieldValues): Promise<boolean> {
    const { seed, lastId } = progress.current.tries;
    const id = idFrom(seed, values);
    if (creates) {
      const saved = lastId && (await creates.find(lastId));
      if (saved && (lastId === id || !hasChanges(values, saved.values))) {
        await saved.open();
        return true;
      }
      // A recovered draft has said so from the start. In an open form it may be a correction.
      const isRecoveredTry = progress.current.tries === tries;
      if (saved && !isRecoveredTry && !(await confirmAnother(saved, creates.noun))) {
        setAlreadySaved(saved);
        return false;
      }
      progress.current.tries = { seed, lastId: id };
      draft?.store();
    }
    await options.submit(values as z.output<Schema>, progress.current.origin, id);
    return true;
  }

  async function send(values: FieldValues): Promise<void> {
    try {
      if (await save(values)) draft?.forget();
    } catch (error) {
      showRefusal(problemOf(error));
    }
  }

  function explainUnseenErrors(): void {
    const issues = schema.safeParse(fields.getValues()).error?.issues ?? [];
    if (issues.some(({ path }) => shown.has(path.join('.')))) return;
    setProblem({ ...problemOf(issues[0]?.message), retryable: false });
  }

  function submit(): void {
    if (blockedReason || sending.current) return;
    sending.current = true;
    setProblem(null);
    void fields
      .handleSubmit(send, explainUnseenErrors)()
      .finally(() => {
        sending.current = false;
      });
  }

  function rebase(next: Origin<Base>): void {
    progress.current.origin = next;
    setOrigin(next);
  }

  function reset(): void {
    rebase(fresh);
    progress.current.tries = { seed: newId() };
    setAlreadySaved(null);
    // A field that is left undefined falls back to what it opened with, which may be the draft.
    const names = Object.keys({ ...fields.getValues(), ...fresh.values });
    fields.reset(Object.fromEntries(names.map((name) => [name, fresh.values[name] ?? null])));
    setProblem(null);
    draft?.forget();
  }

  const isRenewed = problem?.code === 'subscription_required' && lock === null;
  const submitting = fields.formState.isSubmitting;
  return {
    schema,
    fields,
    shown,
    submit,
    submitting,
    blockedReason,
    problem: isRenewed ? null : problem,
    draft,
    alreadySaved: alreadySaved && creates ? { ...alreadySaved, noun: creates.noun } : null,
    origin,
    rebase,
    reset,
  };
}
