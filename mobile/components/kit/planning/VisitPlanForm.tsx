import { useState, type ReactElement } from 'react';
import type { Member } from '@emw/core/records/accounts';
import { canEdit } from '@emw/core/records/permissions';
import { FormUnits } from '@/components/kit/equipment/FormUnits';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { ROLE_NAMES } from '@/components/kit/navigation/roleNames';
import { RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { newestOf, type Template } from '@/components/kit/templates/template';
import { goBack } from '@/components/ui/Screen';
import { useRemoteList } from '@/lib/api/queries';
import type { Labelled } from '@/lib/api/records';
import { formatCount, inWorkspaceZone } from '@/lib/format';
import { useRole, useSession } from '@/stores/session';

const HOUR_MS = 60 * 60 * 1000;

const instantAt = (time: number): string => new Date(time).toISOString();

function nextFullHour(): { startAt: string; endAt: string } {
  const start = inWorkspaceZone().startOf('hour').toMillis() + HOUR_MS;
  return { startAt: instantAt(start), endAt: instantAt(start + HOUR_MS) };
}

type VisitPlanFormProps =
  | { request: Labelled<'request'>; visit?: undefined }
  | { visit: Labelled<'visit'>; request?: undefined };

/** Plans a visit for a request, or changes who goes, when, and to which units. */
export function VisitPlanForm({ request, visit }: VisitPlanFormProps): ReactElement {
  const requestId = visit ? visit.requestId : request.id;
  const requestPath = `/requests/${requestId}`;
  const assignsOthers = canEdit(useRole(), 'visit', 'technicianId');
  const myId = useSession(({ me }) => me?.member.id);
  const members = useRemoteList<Member>(assignsOthers ? '/members' : null);
  const templates = useRemoteList<Template>(visit ? null : '/templates');

  const editor = useRecordForm('visit', {
    record: visit,
    initial: {
      ...nextFullHour(),
      requestId,
      equipmentIds: request?.equipmentIds,
      technicianId: assignsOthers ? undefined : myId,
    },
    parentId: requestId,
    onSaved: () => goBack(requestPath),
  });
  const { form } = editor;

  // Moving the start moves the end with it. The length is remembered while a start is half typed.
  const [lastLength, setLastLength] = useState(HOUR_MS);
  function keepLength(start: string, previousStart: string): void {
    const length = Date.parse(form.fields.getValues('endAt')) - Date.parse(previousStart);
    const kept = length > 0 ? length : lastLength;
    setLastLength(kept);
    if (!start.endsWith('Z')) return;
    form.fields.setValue('endAt', instantAt(Date.parse(start) + kept), {
      shouldValidate: form.fields.formState.isSubmitted,
    });
  }

  return (
    <RecordFormScreen
      editor={editor}
      title={visit ? 'Edit visit' : 'Plan visit'}
      subtitle={visit ? visit.labels.requestId : request.title}
      back={requestPath}
      submitLabel="Save visit"
    >
      {assignsOthers && (
        <RemoteView remote={members} quiet>
          {(team) => (
            <FormPicker
              form={form}
              name="technicianId"
              options={team
                .filter(({ removed }) => !removed)
                .map(({ id, name, role }) => ({
                  value: id,
                  label: name,
                  detail: ROLE_NAMES[role],
                }))}
            />
          )}
        </RemoteView>
      )}
      <FormDateTime form={form} name="startAt" onChanged={keepLength} />
      <FormDateTime form={form} name="endAt" />
      {!visit && (
        <RemoteView remote={templates} quiet>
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
      )}
      <FormUnits form={form} name="equipmentIds" siteId={(visit ?? request).siteId} />
    </RecordFormScreen>
  );
}
