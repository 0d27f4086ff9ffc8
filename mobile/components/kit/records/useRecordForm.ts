import { router } from 'expo-router';
import { useState } from 'react';
import type * as z from 'zod';
import {
  definitionOf,
  RECORDS,
  type Editable,
  type RecordType,
  type Values,
} from '@emw/core/records/registry';
import type { Conflict } from '@emw/core/records/stored';
import { useSchemaForm, type SchemaForm } from '@/components/kit/form/useSchemaForm';
import { goBack } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { rememberRemote } from '@/lib/api/queries';
import { pathOf, type Labelled } from '@/lib/api/records';
import {
  afterSeeing,
  conflictsOf,
  originOf,
  saveRecord,
  type RecordBase,
} from '@/lib/api/saveRecord';
import { newId } from '@/lib/platform/ids';
import { useWritableFields } from './useWritableFields';

interface RecordFormOptions<T extends RecordType> {
  /** The record to edit; left out for a new one. */
  record?: Labelled<T>;
  /** What a new record starts with. */
  initial?: Partial<Editable<T>>;
  /** Keeps the drafts of new records apart, such as a new unit at each of two sites. */
  parentId?: string;
  /** Unless given, a new record opens and an edit goes back. */
  onSaved?: (record: Labelled<T>) => void;
}

export interface RecordReview {
  conflicts: Conflict[];
  /** Saves again, with the value chosen for each field. */
  decide: (choices: Values) => void;
  dismiss: () => void;
}

export interface RecordEditor<Schema extends z.ZodObject = z.ZodObject> {
  form: SchemaForm<Schema>;
  /** The fields that this member may set here. */
  writable: string[];
  /** Set while someone else's changes wait for a choice. */
  review: RecordReview | null;
}

export function useRecordForm<T extends RecordType>(
  type: T,
  { record, initial = {}, parentId = '', onSaved }: RecordFormOptions<T>,
): RecordEditor<(typeof RECORDS)[T]['schema']> {
  const [id] = useState(newId);
  const [conflicts, setConflicts] = useState<Conflict[]>([]);
  const writable = useWritableFields(type, record);
  const { schema, label } = definitionOf(type);
  const start = record ? originOf(type, record) : { values: initial, base: { id, revs: null } };

  function leave(saved: Labelled<T>): void {
    const path = pathOf(type, saved.id);
    rememberRemote(path, saved);
    toast.success(`${label} saved`);
    if (onSaved) onSaved(saved);
    else if (record) goBack(path);
    else router.replace(path);
  }

  const form = useSchemaForm<z.ZodObject, RecordBase>({
    schema,
    initial: start.values,
    base: start.base,
    draft: { formType: type, recordId: record?.id ?? `new:${parentId}` },
    submit: (values, origin) =>
      saveRecord(type, values, origin).then(leave, (error: unknown) => {
        setConflicts(conflictsOf(error));
        throw error;
      }),
  });

  function decide(choices: Values): void {
    form.rebase(afterSeeing(form.origin, conflicts));
    for (const [field, value] of Object.entries(choices)) form.fields.setValue(field, value);
    setConflicts([]);
    form.submit();
  }

  return {
    form: form as SchemaForm<(typeof RECORDS)[T]['schema']>,
    writable,
    review: conflicts.length > 0 ? { conflicts, decide, dismiss: () => setConflicts([]) } : null,
  };
}
