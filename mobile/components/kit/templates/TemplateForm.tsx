import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { LIMITS } from '@emw/core/limits';
import { templateInput, type TemplateInput } from '@emw/core/records/templates';
import { FormScreen } from '@/components/kit/form/FormScreen';
import type { SavedRecord } from '@/components/kit/form/newRecord';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { TemplateNameField } from '@/components/kit/records/Duplicates';
import { OfficeOnlyScreen } from '@/components/kit/records/RecordFormScreen';
import { Banner } from '@/components/ui/Banner';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Screen';
import { toast } from '@/components/ui/toast';
import { PlusIcon } from '@/constants/icons';
import { getJson, postJson } from '@/lib/api/json';
import { queryClient } from '@/lib/api/queryClient';
import {
  newestOf,
  templatePathOf,
  useCanEditTemplates,
  type PublishedVersion,
  type Template,
} from './template';
import { TemplateItemFields } from './TemplateItemFields';

const BLANK_ITEM: TemplateInput['items'][number] = {
  id: null,
  label: '',
  kind: 'check',
  unit: null,
  min: null,
  max: null,
};

async function findByVersion(versionId: string): Promise<SavedRecord | null> {
  const { items } = await getJson<{ items: Template[] }>('/templates');
  const saved = items.find((template) => newestOf(template).id === versionId);
  return saved ? { values: saved, open: () => router.replace(templatePathOf(saved.id)) } : null;
}

interface TemplateFormProps {
  template?: Template;
  /** What a new one starts from. */
  original?: PublishedVersion;
}

/** A new template, or the next version of one. Items keep their ids, and with them their previous values. */
export function TemplateForm({ template, original }: TemplateFormProps): ReactElement {
  const back = template ? templatePathOf(template.id) : '/templates';
  const newest = template && newestOf(template);
  const form = useSchemaForm({
    schema: templateInput,
    initial: {
      name: template?.name ?? (original ? `Copy of ${original.name}` : ''),
      items: ((newest ?? original)?.items ?? [{}]).map((item) => ({ ...BLANK_ITEM, ...item })),
    },
    // A draft of version 0.1.0 holds the id that it may have been sent under.
    base: { version: newest?.version } as { version?: number; versionId?: string },
    draft: {
      formType: 'template',
      recordId: template?.id ?? (original ? `copy:${original.id}` : 'new'),
    },
    creates: template ? undefined : { noun: 'template', find: findByVersion },
    async submit(values, { base }, id) {
      const save = { ...values, versionId: base.versionId ?? id, baseVersion: base.version };
      if (template) {
        const saved = await postJson<Template>(
          `${templatePathOf(template.id)}/versions`,
          save,
        ).catch((error: unknown) => {
          // Shows the version that came in between, if that is the cause.
          void queryClient.invalidateQueries();
          throw error;
        });
        goBack(back);
        if (newestOf(saved).version === base.version)
          return toast.info('Nothing changed, so there is no new version');
      } else {
        const created = await postJson<Template>('/templates', save);
        router.replace(templatePathOf(created.id));
      }
      toast.success('Template published');
    },
  });
  const {
    fields: items,
    append,
    move,
    remove,
  } = useFieldArray({ control: form.fields.control, name: 'items' });

  const title = template ? 'Edit template' : 'New template';
  if (!useCanEditTemplates()) return <OfficeOnlyScreen title={title} back={back} />;
  const beganFrom = form.origin.base.version;
  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={template?.name}
      back={back}
      submitLabel={`Publish version ${(newest?.version ?? 0) + 1}`}
    >
      {newest && beganFrom !== newest.version && !form.submitting ? (
        <Banner
          tone="warning"
          message={`You began from version ${beganFrom}, and version ${newest.version} has been published since. Yours would replace it, without its changes.`}
          action={
            <Button
              label={`Replace version ${newest.version} with mine`}
              variant="secondary"
              onPress={() => {
                form.rebase({
                  ...form.origin,
                  base: { ...form.origin.base, version: newest.version },
                });
                form.submit();
              }}
            />
          }
        />
      ) : (
        newest && (
          <Banner message="Your changes become a new version. Visits already planned keep the one they have." />
        )
      )}
      <TemplateNameField form={form} ownId={template?.id} />
      {items.map((item, index) => (
        <TemplateItemFields
          key={item.id}
          form={form}
          index={index}
          count={items.length}
          onMove={(to) => move(index, to)}
          onRemove={() => remove(index)}
        />
      ))}
      <WriteButton
        label="Add item"
        icon={PlusIcon}
        variant="secondary"
        disabledReason={
          items.length >= LIMITS.templateItems
            ? `A template holds at most ${LIMITS.templateItems} items.`
            : null
        }
        onPress={() => append(BLANK_ITEM, { focusName: `items.${items.length}.label` })}
      />
    </FormScreen>
  );
}
