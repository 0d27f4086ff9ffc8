import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { request, visit } from '@emw/core/records/work';
import { joined } from '@emw/core/utils/text';
import { visitScope } from '@emw/core/sync/scopes';
import { FormFields } from '@/components/kit/form/FormFields';
import { FormMultiSelect } from '@/components/kit/form/FormMultiSelect';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { idFrom, type SavedRecord } from '@/components/kit/form/newRecord';
import type { Option } from '@/components/kit/form/options';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { CloudDownloadIcon } from '@/constants/icons';
import { inWorkspaceZone } from '@/lib/format';
import { device, useDevice } from '@/stores/device';
import { useSession } from '@/stores/session';
import { useUnitOptions } from './SiteSheets';

const { siteId, equipmentIds, title, description, priority } = request.fields;
const { templateVersionId, startAt, endAt } = visit.fields;
const schema = z
  .object({ siteId, title, description, priority, equipmentIds, templateVersionId, startAt, endAt })
  .refine((job) => job.startAt < job.endAt, {
    path: ['endAt'],
    error: 'The end must be after the start.',
  });

function firstHour(): { startAt?: string; endAt?: string } {
  const now = inWorkspaceZone().startOf('minute').toUTC();
  return { startAt: now.toISO() ?? undefined, endAt: now.plus({ hours: 1 }).toISO() ?? undefined };
}

const onlyValueOf = (options: Option[]): string | undefined =>
  options.length === 1 ? options[0]?.value : undefined;

const requestIdFor = (visitId: string): string => idFrom(visitId, 'request');

function findJob(visitId: string): SavedRecord | null {
  const asked = device().view.get('request', requestIdFor(visitId));
  const open = (): Promise<void> =>
    device()
      .retrySave()
      .then(() => router.replace(`/visits/${visitId}`));
  return asked ? { values: asked.values, open } : null;
}

function NewJobForm({ sites, atSite }: { sites: Option[]; atSite?: string }): ReactElement {
  const technicianId = useSession(({ me }) => me?.member.id);
  const templates = useDevice(({ view }) => view.all('templateVersion'))
    .filter(({ values }) => values.current)
    .map(({ id, values }) => ({ value: id, label: values.name }));

  const form = useSchemaForm({
    schema,
    initial: {
      ...firstHour(),
      siteId: sites.find(({ value }) => value === atSite)?.value ?? onlyValueOf(sites),
      templateVersionId: onlyValueOf(templates),
    },
    draft: { formType: 'on-site-job', recordId: atSite ?? 'new' },
    offlineReason: null,
    creates: { noun: 'job', find: findJob },
    async submit({ templateVersionId, startAt, endAt, ...asked }, _origin, visitId) {
      const saved = findJob(visitId);
      if (saved) return saved.open();
      const requestId = requestIdFor(visitId);
      const scope = visitScope(visitId);
      const { equipmentIds } = asked;
      const values = { requestId, technicianId, templateVersionId, startAt, endAt, equipmentIds };
      await device().edit(
        { scope, recordType: 'request', recordId: requestId, values: asked },
        { scope, recordType: 'visit', recordId: visitId, values },
      );
      router.replace(`/visits/${visitId}`);
    },
  });
  const units = useUnitOptions(useWatch({ control: form.fields.control, name: 'siteId' }) ?? '');

  return (
    <FormScreen
      form={form}
      title="New job"
      subtitle="A request, with a visit for you"
      back="/day"
      submitLabel="Create job"
    >
      <FormFields
        form={form}
        inputs={{
          siteId: (
            <FormPicker
              form={form}
              name="siteId"
              hint="Any site downloaded to this device."
              options={sites}
              onChanged={() => form.fields.setValue('equipmentIds', [])}
            />
          ),
          equipmentIds: units.length > 0 && (
            <FormMultiSelect form={form} name="equipmentIds" options={units} />
          ),
          templateVersionId: (
            <FormPicker form={form} name="templateVersionId" options={templates} />
          ),
        }}
      />
    </FormScreen>
  );
}

/** Work found on site: a request with a visit for oneself, made without a network. */
export function NewJobScreen({ atSite }: { atSite?: string }): ReactElement {
  const sites = useDevice(({ view }) => view.all('site')).map(({ id, values }) => ({
    value: id,
    label: values.name,
    detail: joined([
      device().view.get('customer', values.customerId)?.values.name,
      values.addressText,
    ]),
  }));
  if (sites.length > 0) return <NewJobForm sites={sites} atSite={atSite} />;
  return (
    <Screen title="New job" back="/day" width="form">
      <EmptyState
        icon={CloudDownloadIcon}
        title="No site is downloaded"
        message="Download a visit first. You can then start another job at its site, offline too."
        action={<Button label="Open My day" href="/day" />}
      />
    </Screen>
  );
}
