import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ROLE_NAMES, type Member } from '@emw/core/records/accounts';
import { defaultTemplateOf } from '@emw/core/records/starterTemplates';
import { minutesOf, slotFrom } from '@emw/core/utils/calendar';
import { USUAL_VISIT_MINUTES, type Clash } from '@emw/core/rules/scheduling';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormMultiPicker } from '@/components/kit/form/FormMultiSelect';
import { FormPicker } from '@/components/kit/form/FormPicker';
import type { Option } from '@/components/kit/form/options';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import {
  newestOf,
  type PublishedVersion,
  type Template,
} from '@/components/kit/templates/template';
import { useRemoteList, type RemoteList } from '@/lib/api/queries';
import { formatCount, inWorkspaceZone } from '@/lib/format';
import { useClashes } from './ClashBanner';

interface PlanFieldProps {
  form: SchemaForm;
}

export const nextFullHour = (): string =>
  inWorkspaceZone().startOf('hour').plus({ hours: 1 }).toJSDate().toISOString();

const optionOf = ({ id, name, role, removed }: Member): Option => ({
  value: id,
  label: name,
  detail: removed ? 'No longer on the team' : ROLE_NAMES[role],
});

export function TechnicianField({ form }: PlanFieldProps): ReactElement {
  return (
    <RemoteView remote={useRemoteList<Member>('/members')} quiet>
      {(team) => (
        <FormPicker
          form={form}
          name="technicianId"
          options={team.filter(({ removed }) => !removed).map(optionOf)}
          onChanged={(id) => {
            const helperIds: string[] = form.fields.getValues('helperIds') ?? [];
            const others = helperIds.filter((helperId) => helperId !== id);
            if (others.length < helperIds.length) form.fields.setValue('helperIds', others);
          }}
        />
      )}
    </RemoteView>
  );
}

export function HelpersField({ form }: PlanFieldProps): ReactElement | null {
  const technicianId = useWatch({ control: form.fields.control, name: 'technicianId' });
  const planned: string[] = form.origin.values.helperIds ?? [];
  const options = (useRemoteList<Member>('/members').data ?? [])
    .filter(({ id, removed }) => id !== technicianId && (!removed || planned.includes(id)))
    .map(optionOf);
  return options.length > 0 ? (
    <FormMultiPicker form={form} name="helperIds" options={options} />
  ) : null;
}

export function useCurrentTemplates(): RemoteList<PublishedVersion> {
  const templates = useRemoteList<Template>('/templates');
  return { ...templates, data: templates.data?.map(newestOf) };
}

export function TemplateField({ form }: PlanFieldProps): ReactElement {
  const templates = useCurrentTemplates();
  const chosen = useWatch({ control: form.fields.control, name: 'templateVersionId' });
  const usual = defaultTemplateOf(templates.data ?? [])?.id;
  const startWith = useEffectEvent((templateVersionId: string) => {
    // It joins the origin, or an untouched form would count as changed and leave a draft.
    form.rebase({ ...form.origin, values: { ...form.origin.values, templateVersionId } });
    form.fields.setValue('templateVersionId', templateVersionId);
  });
  useEffect(() => {
    if (usual && !chosen) startWith(usual);
  }, [usual, chosen]);
  return (
    <RemoteView remote={templates} quiet>
      {(all) => (
        <FormPicker
          form={form}
          name="templateVersionId"
          hint="The checks and readings for each unit, unless it is given checklists of its own."
          options={all.map(({ id, name, items }) => ({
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

export function useFormClashes(form: SchemaForm, siteId?: string, id?: string): Clash[] {
  const [technicianId, helperIds, startAt, endAt] = useWatch({
    control: form.fields.control,
    name: ['technicianId', 'helperIds', 'startAt', 'endAt'],
  });
  return useClashes({ id, siteId, technicianId, helperIds, startAt, endAt });
}

export const saveLabelOf = (clashes: readonly Clash[], plain = 'Save visit'): string =>
  clashes.length > 0 ? 'Save with conflict' : plain;
