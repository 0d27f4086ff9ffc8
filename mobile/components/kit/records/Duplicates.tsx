import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { unitNameOf } from '@emw/core/records/names';
import { isLikelySameMark, isLikelySameName, leadingWordsOf } from '@emw/core/rules/duplicates';
import { serialKeyOf } from '@emw/core/rules/serials';
import { joined } from '@emw/core/utils/text';
import { FormText } from '@/components/kit/form/FormText';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { addressOf, nounOf, type RemovableKind } from '@/components/kit/removing/removable';
import type { Template } from '@/components/kit/templates/template';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { useRemoteList } from '@/lib/api/queries';
import { useRecords } from '@/lib/api/records';
import { useSettled } from '@/lib/useSettled';

const MOST_OFFERED = 3;
const SEARCHED = { removed: 'any', limit: 200 };
/** Shorter marks, such as 12, repeat from site to site. */
const SHORTEST_UNIQUE_MARK = 4;

interface FieldProps {
  form: SchemaForm;
  /** The record that is being edited, which is no duplicate of itself. */
  ownId?: string;
}

interface Alike {
  id: string;
  name: string;
  isRemoved: boolean;
}

const useValue = (form: SchemaForm, name: string): string =>
  String(useWatch({ control: form.fields.control, name }) ?? '');

/** Empty while an edit leaves the field as it was. */
function useTyped({ form, ownId }: FieldProps, name: string): string {
  const typed = useSettled(useValue(form, name).trim());
  return ownId && typed === form.origin.values[name] ? '' : typed;
}

/** Names may repeat, so this warns and never refuses. */
function WarnedField(
  props: FieldProps & { type: RemovableKind; name: string; alike?: Alike[] },
): ReactElement {
  const { form, ownId, type, name, alike = [] } = props;
  const others = alike.filter(({ id }) => id !== ownId).slice(0, MOST_OFFERED);
  return (
    <Stack gap="sm">
      <FormText form={form} name={name} />
      {others.length > 0 && (
        <Banner
          tone="warning"
          title={`You may have this ${nounOf(type)} already`}
          action={others.map((other) => (
            <Button
              key={other.id}
              label={`Open ${other.name}${other.isRemoved ? ' (removed)' : ''}`}
              variant="secondary"
              href={addressOf(type, other.id)}
            />
          ))}
        />
      )}
    </Stack>
  );
}

/** A site is compared with those of its own customer. */
export function PlaceNameField({
  type,
  ...field
}: FieldProps & { type: 'customer' | 'site' }): ReactElement {
  const typed = useTyped(field, 'name');
  const customerId = useValue(field.form, 'customerId') || undefined;
  const q = leadingWordsOf(typed);
  const isAsked = q !== '' && (type === 'customer' || !!customerId);
  const found = useRecords(type, isAsked ? { ...SEARCHED, q, customerId } : null).data;
  const alike = found
    ?.filter(({ name }) => isLikelySameName(name, typed))
    .map(({ id, name, removedWith }) => ({ id, name, isRemoved: !!removedWith }));
  return <WarnedField {...field} type={type} name="name" alike={alike} />;
}

export function UnitMarkField({
  name,
  ...field
}: FieldProps & { name: 'serial' | 'tag' }): ReactElement {
  const typed = useTyped(field, name);
  const siteId = useValue(field.form, 'siteId');
  const q = serialKeyOf(typed);
  const isUnique = q.length >= SHORTEST_UNIQUE_MARK;
  const isAsked = q !== '' && (isUnique || siteId !== '');
  const filters = { ...SEARCHED, q, siteId: isUnique ? undefined : siteId };
  const alike = useRecords('equipment', isAsked ? filters : null)
    .data?.filter((unit) => isLikelySameMark(unit[name], typed))
    .map((unit) => ({
      id: unit.id,
      name: joined([unitNameOf(unit), unit.labels.siteId], ' at '),
      isRemoved: !!unit.removedWith,
    }));
  return <WarnedField {...field} type="equipment" name={name} alike={alike} />;
}

export function TemplateNameField(field: FieldProps): ReactElement {
  const typed = useTyped(field, 'name');
  const inUse = useRemoteList<Template>('/templates').data ?? [];
  const removed = useRemoteList<Template>('/templates', { removed: true }).data ?? [];
  const alike = [...inUse, ...removed]
    .filter(({ name }) => isLikelySameName(name, typed))
    .map(({ id, name, removed: isRemoved }) => ({ id, name, isRemoved }));
  return <WarnedField {...field} type="template" name="name" alike={alike} />;
}
