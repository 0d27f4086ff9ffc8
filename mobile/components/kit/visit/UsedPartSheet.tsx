import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { RECORDS } from '@emw/core/records/registry';
import { parseReading, readingText } from '@emw/core/rules/readings';
import {
  orderedPartIdOf,
  partSuggestionsOf,
  type PartPlace,
  type PartSuggestion,
} from '@emw/core/sync/device/usedParts';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { FormText } from '@/components/kit/form/FormText';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { confirm } from '@/components/ui/confirm';
import { Row } from '@/components/ui/Layout';
import { PackageIcon, TrashIcon } from '@/constants/icons';
import { attempt } from '@/lib/attempt';
import { device } from '@/stores/device';
import { DeviceFormSheet } from './DeviceFormSheet';
import { DEVICE_MARKS } from './numberMarks';
import { useVisitForm } from './visitForm';
import { equipmentIdOf } from './WorkSection';

const MOST_SUGGESTIONS = 8;
const { fields } = RECORDS.usedPart;

/** Typed as a reading is, with a point or a comma. */
const typedQuantity = z
  .string()
  .prefault('1')
  .transform((typed, context) => {
    const parsed = parseReading(typed, DEVICE_MARKS);
    if (parsed.kind === 'answer' && parsed.value !== null) return parsed.value;
    const meanings = parsed.kind === 'ambiguous' && parsed.meanings;
    context.addIssue(
      meanings
        ? `Type ${meanings.map((value) => readingText(value, DEVICE_MARKS)).join(' or ')}, whichever you mean.`
        : `Enter a number, such as 2 or ${readingText('0.5', DEVICE_MARKS)}.`,
    );
    return z.NEVER;
  })
  .pipe(fields.qty as z.ZodType<string, string>)
  .meta({ ...fields.qty.meta() });

function Suggestions({ form, place }: { form: SchemaForm; place: PartPlace }): ReactElement {
  const typed: string = useWatch({ control: form.fields.control, name: 'name' }) ?? '';
  const suggestions = partSuggestionsOf(device().view, place, typed).slice(0, MOST_SUGGESTIONS);
  const set = (field: string, value: string): void =>
    form.fields.setValue(field, value, { shouldDirty: true, shouldValidate: true });
  const [proposedQty, setProposedQty] = useState<string>();

  // A quantity that was typed or stored stays; one that came with another suggestion does not.
  function pick({ name, qty }: PartSuggestion): void {
    const [next, proposal] = name === typed ? ['', '1'] : [name, String(qty)];
    set('name', next);
    if (form.fields.getValues('qty') !== proposedQty) return;
    set('qty', proposal);
    setProposedQty(proposal);
  }

  return (
    <Row wrap role="group" aria-label="Suggested parts">
      {suggestions.map((each) => (
        <Chip
          key={each.name}
          label={each.isOrdered ? `${each.name} (ordered)` : each.name}
          icon={each.isOrdered ? PackageIcon : undefined}
          selected={each.name === typed}
          onPress={() => pick(each)}
        />
      ))}
    </Row>
  );
}

interface UsedPartSheetProps {
  unit?: VisitUnit;
  /** Left out to add one. */
  usedPartId?: string;
  onClose: () => void;
}

export function UsedPartSheet({ unit, usedPartId, onClose }: UsedPartSheetProps): ReactElement {
  const { downloaded, scope } = useVisitForm();
  const { view } = device();
  const shown = usedPartId ? view.get('usedPart', usedPartId) : undefined;
  const values = { visitId: downloaded.id, equipmentId: equipmentIdOf(unit) };
  const place = { ...values, ...shown?.values, requestId: downloaded.visit.requestId };
  const schema = z
    .object({
      name: fields.name
        .refine((name) => name !== null, "Enter the part's name.")
        .meta({ ...fields.name.meta() }),
      qty: typedQuantity,
      partId: fields.partId,
    })
    .overwrite((typed) =>
      typed.name === null || typed.name === shown?.values.name
        ? typed
        : { ...typed, partId: orderedPartIdOf(view, place, typed.name) },
    );

  async function remove(recordId: string): Promise<void> {
    const question = { title: 'Remove this used part?', message: shown?.values.name ?? '' };
    if (!(await confirm({ ...question, confirmLabel: 'Remove', destructive: true }))) return;
    await attempt('The part could not be removed', async () => {
      await device().edit({
        scope,
        recordType: 'usedPart',
        recordId,
        values: { name: null },
        shown,
      });
      onClose();
    });
  }

  const inputsOf = (form: SchemaForm): ReactElement => (
    <>
      <FormText
        form={form}
        name="name"
        label="Part"
        hint="For a length or a weight, put its measure in the name: Copper pipe (m)."
        autoFocus={!usedPartId && partSuggestionsOf(view, place, '').length === 0}
      />
      <Suggestions form={form} place={place} />
      <FormText form={form} name="qty" />
      {usedPartId && (
        <Button
          label="Remove used part"
          icon={TrashIcon}
          variant="ghost"
          onPress={() => void remove(usedPartId)}
        />
      )}
    </>
  );

  return (
    <DeviceFormSheet
      scope={scope}
      recordType="usedPart"
      recordId={usedPartId}
      create={usedPartId ? undefined : { values, draftId: `${downloaded.id}:${unit?.id ?? ''}` }}
      own={{ schema, inputsOf }}
      title={usedPartId ? 'Edit used part' : 'Add used part'}
      subtitle={unit?.name}
      submitLabel="Save used part"
      onClose={onClose}
    />
  );
}
