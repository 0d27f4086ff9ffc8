import type { ReactElement, ReactNode } from 'react';
import * as z from 'zod';
import {
  definitionOf,
  type Editable,
  type RecordType,
  type Values,
} from '@emw/core/records/registry';
import { canEdit } from '@emw/core/records/permissions';
import type { Edit } from '@emw/core/sync/device/types';
import type { Revs } from '@emw/core/sync/wire';
import { FormFields } from '@/components/kit/form/FormFields';
import { FormSheet, type FormFrameProps } from '@/components/kit/form/FormScreen';
import type { SavedRecord } from '@/components/kit/form/newRecord';
import { isSameValue } from '@/components/kit/form/useDraft';
import { useSchemaForm, type SchemaForm } from '@/components/kit/form/useSchemaForm';
import { newRecordSchemaOf } from '@/components/kit/records/newRecordSchema';
import { device } from '@/stores/device';

interface DeviceFormProps<T extends RecordType> extends Omit<FormFrameProps, 'form' | 'children'> {
  scope: string;
  recordType: T;
  /** Left out for a new record. */
  recordId?: string;
  /** For a new record: its other values, and the name that its draft is kept under. */
  create?: { values: Partial<Editable<T>>; draftId: string };
  /** In place of the record's own fields and their usual inputs. */
  own?: { schema: z.ZodObject; inputsOf(form: SchemaForm): ReactNode };
  /** In place of the usual inputs of some fields. */
  inputs?: (form: SchemaForm) => Record<string, ReactNode>;
  /** Further edits, stored in the same write. */
  alongWith?: (recordId: string) => Edit[];
  onSaved?: (recordId: string) => void;
  onClose: () => void;
  /** Choices that `alongWith` stores. They come first, where they cannot be missed. */
  children?: ReactNode;
}

/** The details of a record that are edited on site. It saves to the device, so it works offline. */
export function DeviceFormSheet<T extends RecordType>(props: DeviceFormProps<T>): ReactElement {
  const {
    scope,
    recordType,
    recordId,
    create,
    alongWith,
    onSaved,
    children,
    own,
    inputs,
    ...sheet
  } = props;
  const definition = definitionOf(recordType);
  const fields = own
    ? Object.keys(own.schema.shape)
    : Object.keys(definition.fields).filter(
        (field) =>
          canEdit('technician', recordType, field, true) && !definition.references?.[field],
      );
  const shown = recordId ? device().view.get(recordType, recordId) : undefined;
  const perField = <V,>(valueOf: (field: string) => V): Record<string, V> =>
    Object.fromEntries(fields.map((field) => [field, valueOf(field)]));
  const schema = own?.schema ?? z.object(perField((field) => definition.fields[field]!));

  function leave(id: string): void {
    sheet.onClose();
    onSaved?.(id);
  }

  // The engine keeps an edit whose write failed, so that try has only to be written again.
  function find(id: string): SavedRecord | null {
    const saved = device().view.get(recordType, id);
    const open = (): Promise<void> =>
      device()
        .retrySave()
        .then(() => leave(id));
    return saved ? { values: saved.values, open } : null;
  }

  const form = useSchemaForm<z.ZodObject, Revs>({
    schema: create ? newRecordSchemaOf(recordType, schema) : schema,
    initial: perField((field) => (shown?.values as Values | undefined)?.[field]),
    base: perField((field) => shown?.bases[field] ?? null),
    draft: { formType: `on-site-${recordType}`, recordId: create?.draftId ?? recordId ?? '' },
    offlineReason: null,
    creates: create && { noun: definition.label.toLowerCase(), find },
    async submit(typed, origin, newId) {
      const id = recordId ?? newId;
      const saved = create && find(id);
      if (saved) return saved.open();
      // Sending a field that this person left alone could undo, or conflict with, another's edit.
      const changed = Object.entries(typed).filter(
        ([field, value]) => !isSameValue(value, origin.values[field]),
      );
      const values = { ...create?.values, ...Object.fromEntries(changed) };
      const began = create ? undefined : { values: origin.values, bases: origin.base };
      const edit = { scope, recordType, recordId: id, values, shown: began } as Edit;
      await device().edit(edit, ...(alongWith?.(id) ?? []));
      leave(id);
    },
  });
  return (
    <FormSheet {...sheet} form={form}>
      {children}
      {own?.inputsOf(form) ?? (
        <FormFields
          form={form}
          inputs={inputs?.(form)}
          autoFocus={!recordId || fields.length === 1}
        />
      )}
    </FormSheet>
  );
}
