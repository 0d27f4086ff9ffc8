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
import { recordReferenceOf } from '@emw/core/records/subjects';
import type { SavedRecord } from '@/components/kit/form/newRecord';
import { useSchemaForm, type SchemaForm } from '@/components/kit/form/useSchemaForm';
import { goBack } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { rememberRemote } from '@/lib/api/queries';
import { pathOf, type Labelled } from '@/lib/api/records';
import {
  afterSeeing,
  conflictsOf,
  createRecord,
  findRecord,
  originOf,
  updateRecord,
  type RecordBase,
} from '@/lib/api/saveRecord';
import { newRecordSchemaOf } from './newRecordSchema';
import { useWritableFields } from './useWritableFields';

interface RecordFormOptions<T extends RecordType> {
  /** The record to edit; left out for a new one. */
  record?: Labelled<T>;
  /** What a new record starts with. */
  initial?: Partial<Editable<T>>;
  /** Keeps the drafts of new records apart, such as a new unit at each of two sites. */
  parentId?: string;
  /** Off for a form that must open on `initial`, such as the place where a job was dropped. */
  keepsDraft?: boolean;
  /** Unless given, a new record opens and an edit goes back. */
  onSaved?: (record: Labelled<T>) => void;
  /** Runs once an edit is saved and its form has closed. `before` is what the edit began from. */
  afterEdit?: (record: Labelled<T>, before: Values) => unknown;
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
  {
    record,
    initial = {},
    parentId = '',
    keepsDraft = true,
    onSaved,
    afterEdit,
  }: RecordFormOptions<T>,
): RecordEditor<(typeof RECORDS)[T]['schema']> {
  const [conflicts, setConflicts] = useState<Conflict[]>([]);
  const writable = useWritableFields(type, record);
  const { schema, label } = definitionOf(type);
  const start = record ? originOf(type, record) : { values: initial, base: undefined };

  function leave(saved: Labelled<T>): void {
    const path = pathOf(type, saved.id);
    rememberRemote(path, saved);
    // It covers the header, where the next screen has the reference.
    toast.success(`${label} saved`, recordReferenceOf(type, saved));
    if (onSaved) onSaved(saved);
    else if (record) goBack(path);
    else router.replace(path);
  }

  async function find(id: string): Promise<SavedRecord | null> {
    const saved = await findRecord(type, id);
    return saved && { values: saved, open: () => leave(saved) };
  }

  const form = useSchemaForm<z.ZodObject, RecordBase>({
    schema: record ? schema : newRecordSchemaOf(type, schema),
    initial: start.values,
    base: start.base,
    draft: keepsDraft ? { formType: type, recordId: record?.id ?? `new:${parentId}` } : undefined,
    creates: record ? undefined : { noun: label.toLowerCase(), find },
    async submit(values, origin, id) {
      if (!record) return leave(await createRecord(type, id, values));
      try {
        const saved = await updateRecord(type, values, origin);
        leave(saved);
        afterEdit?.(saved, origin.values);
      } catch (error) {
        setConflicts(conflictsOf(error));
        throw error;
      }
    },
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
