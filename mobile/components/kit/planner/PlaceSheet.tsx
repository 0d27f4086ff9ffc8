import type { ReactElement } from 'react';
import type { Slot } from '@emw/core/utils/calendar';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { ClashBanner } from '@/components/kit/planning/ClashBanner';
import {
  saveLabelOf,
  StartField,
  TechnicianField,
  TemplateField,
  useFormClashes,
} from '@/components/kit/planning/PlanFields';
import { useRecordForm } from '@/components/kit/records/useRecordForm';
import { placeOf } from '@/components/kit/requests/requestListing';
import type { Labelled } from '@/lib/api/records';

export interface Placing extends Slot {
  request: Labelled<'request'>;
  technicianId?: string;
}

/** Completes a drop with its template. It is also the way to place a job without dragging. */
export function PlaceSheet({
  placing: { request, ...place },
  onClose,
}: {
  placing: Placing;
  onClose: () => void;
}): ReactElement {
  const { form } = useRecordForm('visit', {
    initial: { ...place, requestId: request.id },
    keepsDraft: false,
    onSaved: onClose,
  });
  const clashes = useFormClashes(form, request.siteId);
  return (
    <FormSheet
      form={form}
      title={request.title}
      subtitle={placeOf(request)}
      submitLabel={saveLabelOf(clashes)}
      onClose={onClose}
    >
      <ClashBanner clashes={clashes} />
      <TemplateField form={form} />
      <TechnicianField form={form} />
      <StartField form={form} />
      <FormDateTime form={form} name="endAt" />
    </FormSheet>
  );
}
