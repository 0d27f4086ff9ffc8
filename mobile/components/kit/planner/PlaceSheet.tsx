import { useState, type ReactElement } from 'react';
import { visit } from '@emw/core/records/work';
import type { Slot } from '@emw/core/utils/calendar';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { ClashBanner } from '@/components/kit/planning/ClashBanner';
import {
  saveLabelOf,
  StartField,
  TechnicianField,
  TemplateField,
  useFormClashes,
} from '@/components/kit/planning/PlanFields';
import { placeOf } from '@/components/kit/requests/requestListing';
import { toast } from '@/components/ui/toast';
import type { Labelled } from '@/lib/api/records';
import { saveRecord } from '@/lib/api/saveRecord';
import { newId } from '@/lib/platform/ids';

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
  const [id] = useState(newId);
  const form = useSchemaForm({
    schema: visit.schema,
    initial: { ...place, requestId: request.id },
    base: { id, revs: null },
    async submit(values, origin) {
      await saveRecord('visit', values, origin);
      toast.success('Visit saved');
      onClose();
    },
  });
  const clashes = useFormClashes(form, request.siteId, id);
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
      <StartField form={form} name="startAt" />
      <FormDateTime form={form} name="endAt" />
    </FormSheet>
  );
}
