import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { problemOf, type Problem } from '@/lib/api/problem';
import { useOnline } from '@/stores/connection';
import { useWriteLock } from '@/stores/session';
import { readDraft, useDraft, type DraftKey, type DraftState, type Origin } from './useDraft';

export interface SchemaFormOptions<Schema extends z.ZodObject, Base> {
  schema: Schema;
  /** Read when the form opens or is reset, so a refresh never replaces what is being typed. */
  initial?: Partial<z.output<Schema>>;
  /** What the edit is based on, such as revs. It is fixed with `initial`, and kept with the draft. */
  base?: Base;
  /** A rejection is shown: at the fields that the server names, or else above the button. */
  submit: (values: z.output<Schema>, origin: Origin<Base>) => Promise<unknown> | void;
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
  origin: Origin<Base>;
  /** Goes on from a newer origin, keeping what is typed. */
  rebase(origin: Origin<Base>): void;
  /** Drops what is typed, with its draft. */
  reset: () => void;
}

export function useSchemaForm<Schema extends z.ZodObject, Base = undefined>(
  options: SchemaFormOptions<Schema, Base>,
): SchemaForm<Schema, Base> {
  const { schema, offlineReason = 'Connection needed to save', ignoresWriteLock } = options;
  const fresh: Origin<Base> = { values: options.initial ?? {}, base: options.base as Base };
  const [recovered] = useState(() => readDraft<Base>(options.draft));
  const [origin, setOrigin] = useState(recovered?.origin ?? fresh);
  // A submit straight after a rebase must not wait for the next render.
  const latestOrigin = useRef(origin);
  const [problem, setProblem] = useState<Problem | null>(null);
  const [shown] = useState(() => new Set<string>());
  const sending = useRef(false);

  const fields = useForm<FieldValues>({
    resolver: zodResolver(schema as z.ZodObject),
    defaultValues: recovered?.values ?? origin.values,
  });
  const draft = useDraft(options.draft, fields, origin, recovered?.savedAt ?? null);

  const online = useOnline();
  const lock = useWriteLock();
  const blockedReason = (ignoresWriteLock ? null : lock) ?? (online ? null : offlineReason);

  function showRefusal(refusal: Problem): void {
    const messages = Object.entries(refusal.fields);
    const placed = messages.filter(([name]) => shown.has(name));
    placed.forEach(([name, message], index) =>
      fields.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (placed.length > 0) return;
    setProblem({ ...refusal, message: messages[0]?.[1] ?? refusal.message });
  }

  async function send(values: FieldValues): Promise<void> {
    try {
      await options.submit(values as z.output<Schema>, latestOrigin.current);
      draft?.forget();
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
    latestOrigin.current = next;
    setOrigin(next);
  }

  function reset(): void {
    rebase(fresh);
    // A field that is left undefined falls back to what it opened with, which may be the draft.
    const names = Object.keys({ ...fields.getValues(), ...fresh.values });
    fields.reset(Object.fromEntries(names.map((name) => [name, fresh.values[name] ?? null])));
    setProblem(null);
    draft?.forget();
  }

  const submitting = fields.formState.isSubmitting;
  return {
    schema,
    fields,
    shown,
    submit,
    submitting,
    blockedReason,
    problem,
    draft,
    origin,
    rebase,
    reset,
  };
}
