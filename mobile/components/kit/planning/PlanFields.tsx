import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ROLE_NAMES, type Member } from '@emw/core/records/accounts';
import { minutesOf, slotFrom } from '@emw/core/utils/calendar';
import { USUAL_VISIT_MINUTES, type Clash } from '@emw/core/rules/scheduling';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormPicker } from '@/components/kit/form/FormPicker';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { newestOf, type Template } from '@/components/kit/templates/template';
import { useRemoteList } from '@/lib/api/queries';
import { formatCount, inWorkspaceZone } from '@/lib/format';
import { useClashes } from './ClashBanner';

interface PlanFieldProps {
  form: SchemaForm;
}

export const nextFullHour = (): string =>
  inWorkspaceZone().startOf('hour').plus({ hours: 1 }).toJSDate().toISOString();

export function TechnicianField({ form }: PlanFieldProps): ReactElement {
  return (
    <RemoteView remote={useRemoteList<Member>('/members')} quiet>
      {(team) => (
        <FormPicker
          form={form}
          name="technicianId"
          options={team
            .filter(({ removed }) => !removed)
            .map(({ id, name, role }) => ({ value: id, label: name, detail: ROLE_NAMES[role] }))}
        />
      )}
    </RemoteView>
  );
}

export function TemplateField({ form }: PlanFieldProps): ReactElement {
  return (
    <RemoteView remote={useRemoteList<Template>('/templates')} quiet>
      {(all) => (
        <FormPicker
          form={form}
          name="templateVersionId"
          hint="The checks and readings to record for each unit. It cannot be changed later."
          options={all.map(newestOf).map(({ id, name, items }) => ({
            value: id,
            label: name,
            detail: formatCount(items.length, 'item'),
          }))}
        />
      )}
    </RemoteView>
  );
}

/** Moving the start moves the end with it. The length is remembered while a start is half typed. */
export function StartField({ form }: PlanFieldProps): ReactElement {
  const [lastLength, setLastLength] = useState(USUAL_VISIT_MINUTES);
  function keepLength(start: string, previousStart: string): void {
    const length = minutesOf({ startAt: previousStart, endAt: form.fields.getValues('endAt') });
    const kept = length > 0 ? length : lastLength;
    setLastLength(kept);
    if (!start.endsWith('Z')) return;
    form.fields.setValue('endAt', slotFrom(start, kept).endAt, {
      shouldValidate: form.fields.formState.isSubmitted,
    });
  }
  return <FormDateTime form={form} name="startAt" onChanged={keepLength} />;
}

export function useFormClashes(form: SchemaForm, siteId: string, id?: string): Clash[] {
  const [technicianId, startAt, endAt] = useWatch({
    control: form.fields.control,
    name: ['technicianId', 'startAt', 'endAt'],
  });
  return useClashes({ id, siteId, technicianId, startAt, endAt });
}

export const saveLabelOf = (clashes: readonly Clash[], plain = 'Save visit'): string =>
  clashes.length > 0 ? 'Save with conflict' : plain;
