import * as z from 'zod';
import {
  definitionOf,
  type Editable,
  type RecordType,
  type Values,
} from '@emw/core/records/registry';
import type { Edit } from '@emw/core/sync/device/types';
import type { Revs } from '@emw/core/sync/wire';
import { isSameValue } from '@/components/kit/form/useDraft';
import { useSchemaForm, type SchemaForm } from '@/components/kit/form/useSchemaForm';
import { device } from '@/stores/device';

interface DeviceFormOptions<T extends RecordType> {
  scope: string;
  recordType: T;
  /** Of a record that the device holds, or the id that a new one will have. */
  recordId: string;
  fields: readonly (keyof Editable<T> & string)[];
  /** For a new record: its other values, and the name that its draft is kept under. */
  create?: { values: Partial<Editable<T>>; draftId: string };
  /** Further edits, stored in the same write. */
  alongWith?: () => Edit[];
  onSaved: () => void;
}

/** A form for some fields of one record that saves to the device, so it works offline. */
export function useDeviceForm<T extends RecordType>(
  options: DeviceFormOptions<T>,
): SchemaForm<z.ZodObject, Revs> {
  const { scope, recordType, recordId, fields, create } = options;
  const shown = device().view.get(recordType, recordId);
  const perField = <V>(valueOf: (field: string) => V): Record<string, V> =>
    Object.fromEntries(fields.map((field) => [field, valueOf(field)]));

  return useSchemaForm<z.ZodObject, Revs>({
    schema: z.object(perField((field) => definitionOf(recordType).fields[field]!)),
    initial: perField((field) => (shown?.values as Values | undefined)?.[field]),
    base: perField((field) => shown?.bases[field] ?? null),
    draft: { formType: `on-site-${recordType}`, recordId: create?.draftId ?? recordId },
    offlineReason: null,
    async submit(typed, origin) {
      // Sending a field that this person left alone could undo, or conflict with, another's edit.
      const changed = Object.entries(typed).filter(
        ([field, value]) => !isSameValue(value, origin.values[field]),
      );
      const values = { ...create?.values, ...Object.fromEntries(changed) };
      const began = create ? undefined : { values: origin.values, bases: origin.base };
      const edit = { scope, recordType, recordId, values, shown: began } as Edit;
      await device().edit(edit, ...(options.alongWith?.() ?? []));
      options.onSaved();
    },
  });
}
