import type { ReactElement } from 'react';
import { canEdit } from '@emw/core/records/permissions';
import { slotFrom } from '@emw/core/utils/calendar';
import { USUAL_VISIT_MINUTES } from '@emw/core/rules/scheduling';
import { FormUnits } from '@/components/kit/equipment/FormUnits';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { OfficeOnlyScreen, RecordFormScreen } from '@/components/kit/records/RecordFormScreen';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { goBack } from '@/components/ui/Screen';
import type { Labelled } from '@/lib/api/records';
import { useRole, useSession } from '@/stores/session';
import { AlreadyPlanned } from './AlreadyPlanned';
import { ClashBanner } from './ClashBanner';
import {
  HelpersField,
  nextFullHour,
  saveLabelOf,
  StartField,
  TechnicianField,
  TemplateField,
  useFormClashes,
} from './PlanFields';
import { UnitChecklistsField } from './UnitChecklistsField';

type VisitPlanFormProps =
  | { request: Labelled<'request'>; visit?: undefined }
  | { visit: Labelled<'visit'>; request?: undefined };

/** Plans a visit for a request, or changes who goes, when, to which units, and what they check. */
export function VisitPlanForm({ request, visit }: VisitPlanFormProps): ReactElement {
  const requestId = visit ? visit.requestId : request.id;
  const requestPath = `/requests/${requestId}`;
  const { siteId } = visit ?? request;
  const assignsOthers = canEdit(useRole(), 'visit', 'technicianId');
  const myId = useSession(({ me }) => me?.member.id);

  const editor = useRecordForm('visit', {
    record: visit,
    initial: {
      ...slotFrom(nextFullHour(), USUAL_VISIT_MINUTES),
      requestId,
      equipmentIds: request?.equipmentIds,
      technicianId: assignsOthers ? undefined : myId,
    },
    parentId: requestId,
    onSaved: () => goBack(requestPath),
  });
  const { form } = editor;
  const clashes = useFormClashes(form, siteId, visit?.id);

  // On a visit that the office planned, a technician changes units on site, where the form knows which.
  if (!editor.writable.includes('startAt'))
    return <OfficeOnlyScreen title="Edit visit" back={requestPath} />;
  return (
    <RecordFormScreen
      editor={editor}
      title={visit ? 'Edit visit' : 'Plan visit'}
      subtitle={visit ? visit.labels.requestId : request.title}
      back={requestPath}
      submitLabel={saveLabelOf(clashes)}
      inputs={{
        technicianId: (
          <>
            {request && <AlreadyPlanned requestId={requestId} />}
            {assignsOthers && <TechnicianField form={form} />}
          </>
        ),
        helperIds: assignsOthers && <HelpersField form={form} />,
        startAt: <StartField form={form} />,
        endAt: (
          <>
            <FormDateTime form={form} name="endAt" />
            <ClashBanner clashes={clashes} />
          </>
        ),
        templateVersionId: <TemplateField form={form} />,
        equipmentIds: <FormUnits form={form} name="equipmentIds" siteId={siteId} />,
        unitTemplates: <UnitChecklistsField form={form} siteId={siteId} had={visit?.templates} />,
        ...(!assignsOthers && { instructions: null }),
        startedAt: null,
        endedAt: null,
        nextStep: null,
        nextNote: null,
        cancelReason: null,
      }}
    />
  );
}
