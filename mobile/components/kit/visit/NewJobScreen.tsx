import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { removedAmongOwners } from '@emw/core/records/removal';
import { defaultTemplateOf } from '@emw/core/records/starterTemplates';
import { request, visit } from '@emw/core/records/work';
import { joined } from '@emw/core/utils/text';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { currentTemplatesOf } from '@emw/core/sync/device/visitEdits';
import { visitScope } from '@emw/core/sync/scopes';
import { FormFields } from '@/components/kit/form/FormFields';
import { FormMultiSelect } from '@/components/kit/form/FormMultiSelect';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { idFrom, type SavedRecord } from '@/components/kit/form/newRecord';
import type { Option } from '@/components/kit/form/options';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { ANY_SITE } from '@/components/kit/sites/FormSitePicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { CloudDownloadIcon } from '@/constants/icons';
import { inWorkspaceZone } from '@/lib/format';
import { useOnline } from '@/stores/connection';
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

const holdsSite = ({ view }: DeviceEngine, siteId: string): boolean => {
  const site = view.get('site', siteId);
  return Boolean(site && view.get('customer', site.values.customerId));
};

/** A visit cannot be shown without its site. */
async function requireSite(siteId: string): Promise<void> {
  if (holdsSite(device(), siteId)) return;
  const failure = await device().downloadSite(siteId);
  if (holdsSite(device(), siteId)) return;
  throw new Error(joined(['The site could not be downloaded.', failure?.message], ' '));
}

function NewJobForm({ sites, atSite }: { sites: Option[]; atSite?: string }): ReactElement {
  const online = useOnline();
  const technicianId = useSession(({ me }) => me?.member.id);
  useDevice(({ view }) => view.all('templateVersion'));
  const versions = currentTemplatesOf(device().view);
  const templates = versions.map(({ id, name }) => ({ value: id, label: name }));

  const form = useSchemaForm({
    schema,
    initial: {
      ...firstHour(),
      siteId: sites.find(({ value }) => value === atSite)?.value ?? onlyValueOf(sites),
      templateVersionId: defaultTemplateOf(versions)?.id,
    },
    draft: { formType: 'on-site-job', recordId: atSite ?? 'new' },
    offlineReason: null,
    creates: { noun: 'job', find: findJob },
    async submit({ templateVersionId, startAt, endAt, ...asked }, _origin, visitId) {
      const saved = findJob(visitId);
      if (saved) return saved.open();
      await requireSite(asked.siteId);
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
              hint={online ? undefined : 'Offline, only downloaded sites are offered.'}
              further={online ? ANY_SITE : undefined}
              options={sites}
              onChanged={(chosen) => {
                form.fields.setValue('equipmentIds', []);
                if (chosen) void requireSite(chosen).catch(() => undefined);
              }}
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

/** Work found on site: a request with a visit for oneself, made without a network at a downloaded site. */
export function NewJobScreen({ atSite }: { atSite?: string }): ReactElement {
  const sites = useDevice(({ view }) =>
    view.all('site').filter(({ id }) => !removedAmongOwners(view.find, 'site', id)),
  ).map(({ id, values }) => ({
    value: id,
    label: joined([device().view.get('customer', values.customerId)?.values.name, values.name]),
    detail: values.addressText,
  }));
  const online = useOnline();
  if (online || sites.length > 0) return <NewJobForm sites={sites} atSite={atSite} />;
  return (
    <Screen title="New job" back="/day" width="form">
      <EmptyState
        icon={CloudDownloadIcon}
        title="No site is downloaded"
        message="With a connection you can choose any site. Offline, a job can start only at a downloaded one."
        action={<Button label="Open My day" href="/day" />}
      />
    </Screen>
  );
}
