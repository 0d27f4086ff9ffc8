import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { OFFICE_ROLES } from '@emw/core/records/define';
import { groupedJobsForm, MOST_GROUPED } from '@emw/core/business/dispatch';
import { slotFrom } from '@emw/core/utils/calendar';
import { consecutiveSlot, USUAL_VISIT_MINUTES } from '@emw/core/rules/scheduling';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormMultiSelect } from '@/components/kit/form/FormMultiSelect';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { FormText } from '@/components/kit/form/FormText';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { RemoteAbsence } from '@/components/kit/remote/RemoteView';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { referenceOf } from '@/components/kit/requests/requestListing';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { goBack, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { toast } from '@/components/ui/toast';
import { CalendarDaysIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { useRemote } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { formatCount, formatSlot } from '@/lib/format';
import { useRole } from '@/stores/session';
import { ClashBanner, useClashes } from './ClashBanner';
import { nextFullHour, saveLabelOf, TechnicianField, TemplateField } from './PlanFields';

type Site = Labelled<'site'>;
type Job = Labelled<'request'>;

const TITLE = 'Group jobs';
const timing = groupedJobsForm.pick({ startAt: true, minutesEach: true });

function GroupForm({ site, jobs }: { site: Site; jobs: Job[] }): ReactElement {
  const sitePath = `/sites/${site.id}`;
  // A job that someone else has planned meanwhile is no longer offered, so it cannot be unticked.
  const stillWaiting = (ids: string[]): Job[] =>
    ids.flatMap((id) => jobs.find((job) => job.id === id) ?? []);
  const form = useSchemaForm({
    schema: groupedJobsForm,
    initial: {
      requestIds: jobs.map(({ id }) => id),
      startAt: nextFullHour(),
      minutesEach: USUAL_VISIT_MINUTES,
    },
    draft: { formType: 'groupedJobs', recordId: site.id },
    async submit(values) {
      const requestIds = stillWaiting(values.requestIds).map(({ id }) => id);
      await postJson(`${sitePath}/grouped-visits`, { ...values, requestIds });
      toast.success(`${formatCount(requestIds.length, 'visit')} planned`);
      goBack(sitePath);
    },
  });
  const typed = useWatch({ control: form.fields.control });
  const chosen = stillWaiting(typed.requestIds ?? []);
  const times = timing.safeParse(typed).data;
  const clashes = useClashes({
    siteId: site.id,
    technicianId: typed.technicianId,
    ...(times && slotFrom(times.startAt, times.minutesEach * chosen.length)),
  });
  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={site.name}
      back={sitePath}
      submitLabel={saveLabelOf(clashes, 'Plan visits')}
    >
      <FormMultiSelect
        form={form}
        name="requestIds"
        hint="They are done in the order in which they are ticked."
        options={jobs.map((job) => ({ value: job.id, label: job.title, detail: referenceOf(job) }))}
      />
      <TechnicianField form={form} />
      <FormDateTime form={form} name="startAt" />
      <FormText form={form} name="minutesEach" />
      <ClashBanner clashes={clashes} />
      <TemplateField form={form} />
      {times && chosen.length > 0 && (
        <Section title="Visits to plan" count={chosen.length}>
          <ListGroup>
            {chosen.map(({ id, title }, position) => {
              const { startAt, endAt } = consecutiveSlot(
                times.startAt,
                times.minutesEach,
                position,
              );
              return <ListRow key={id} title={formatSlot(startAt, endAt)} subtitle={title} />;
            })}
          </ListGroup>
        </Section>
      )}
    </FormScreen>
  );
}

/** Offers consecutive visits for the requests that wait at one site. */
export function GroupJobs({ record: site }: { record: Site }): ReactElement {
  const waiting = useRemote<{ items: Job[] }>('/queue', {
    siteId: site.id,
    unplanned: true,
    limit: MOST_GROUPED,
  });
  if (waiting.data?.items.length) return <GroupForm site={site} jobs={waiting.data.items} />;
  return (
    <Screen title={TITLE} subtitle={site.name} back={`/sites/${site.id}`} width="form">
      {waiting.data ? (
        <EmptyState
          icon={CalendarDaysIcon}
          title="No jobs to group"
          message="Requests at this site that have no visit yet can be planned here, one after another."
        />
      ) : (
        <RemoteAbsence remote={waiting} />
      )}
    </Screen>
  );
}

export function GroupJobsButton({ siteId }: { siteId: string }): ReactElement | null {
  if (!OFFICE_ROLES.includes(useRole())) return null;
  return (
    <WriteButton
      label={TITLE}
      icon={CalendarDaysIcon}
      variant="onDark"
      href={`/group-jobs?siteId=${siteId}`}
    />
  );
}
