import { isAxiosError } from 'axios';
import type { ReactElement } from 'react';
import { placementForm } from '@emw/core/business/planning';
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
import type { Opening } from '@/components/kit/planning/freeSlot';
import { placeOf } from '@/components/kit/requests/requestListing';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';
import type { Labelled } from '@/lib/api/records';

/** Asks before it gives a job a second visit, beside one that somebody planned meanwhile. */
async function place(requestId: string, visit: object, besides: string[] = []): Promise<void> {
  try {
    await postJson(`/requests/${requestId}/visits`, { ...visit, besides });
    toast.success('Visit saved');
  } catch (error) {
    const answer = isAxiosError(error) ? error.response?.data : undefined;
    if (answer?.code !== 'already_planned') throw error;
    const wantsAnother = await confirm({
      title: 'Plan a second visit?',
      message: answer.message,
      confirmLabel: 'Plan a second visit',
      cancelLabel: 'Leave it',
    });
    if (wantsAnother) await place(requestId, visit, answer.visitIds);
  }
}

interface PlaceSheetProps {
  request: Labelled<'request'>;
  opening: Opening;
  onClose: () => void;
}

/** Confirms a drop. It is also the way to place a job without dragging. */
export function PlaceSheet({ request, opening, onClose }: PlaceSheetProps): ReactElement {
  const form = useSchemaForm({
    schema: placementForm,
    initial: opening,
    async submit(values, _origin, id) {
      await place(request.id, { ...values, id });
      onClose();
    },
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
