import { useState, type ReactElement } from 'react';
import { uniq } from 'es-toolkit';
import { maintenanceVisitForm } from '@emw/core/business/planning';
import { jobTitleOf, plansWorthServing } from '@emw/core/rules/recurrence';
import { usualMinutesFor } from '@emw/core/rules/scheduling';
import { joined } from '@emw/core/utils/text';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormMultiSelect } from '@/components/kit/form/FormMultiSelect';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { ClashBanner } from '@/components/kit/planning/ClashBanner';
import { freeSlotOf, type Opening } from '@/components/kit/planning/freeSlot';
import {
  nextFullHour,
  saveLabelOf,
  StartField,
  TechnicianField,
  useFormClashes,
} from '@/components/kit/planning/PlanFields';
import { RemoteAbsence } from '@/components/kit/remote/RemoteView';
import { placeOf } from '@/components/kit/requests/requestListing';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';
import { useRemote } from '@/lib/api/queries';
import { useRecord } from '@/lib/api/records';
import { dayOf, formatCount } from '@/lib/format';
import { dueWordsOf } from './dueSites';
import type { Plan } from './planListing';

interface BookingSheetProps {
  /** The plans to book, soonest first. The site's other plans are offered too. */
  planIds: string[];
  /** Left out, it is the morning of the first due date. */
  opening?: Opening;
  onClose: () => void;
}

interface Offer {
  first: Plan;
  others: Plan[];
  siteId: string;
}

const unitCountOf = (plans: Plan[]): number =>
  uniq(plans.map(({ equipmentId }) => equipmentId)).length;

function BookingForm({
  planIds,
  opening,
  onClose,
  first,
  others,
  siteId,
}: BookingSheetProps & Offer): ReactElement {
  const offered = [first, ...others];
  const soonest = dayOf(nextFullHour());
  const day = opening ? dayOf(opening.startAt) : first.nextDue > soonest ? first.nextDue : soonest;
  const ticked = plansWorthServing(
    offered.filter(({ id }) => planIds.includes(id)),
    day,
  );
  const form = useSchemaForm({
    schema: maintenanceVisitForm,
    initial: {
      ...(opening ?? freeSlotOf(day, [], usualMinutesFor(unitCountOf(ticked)))),
      planIds: ticked.map(({ id }) => id),
    },
    async submit({ planIds: [planId, ...otherPlanIds], ...place }) {
      const path = `/maintenance-plans/${planId}/visits`;
      const visit = await postJson<{ equipmentIds: string[] }>(path, { ...place, otherPlanIds });
      toast.success(`Visit planned for ${formatCount(visit.equipmentIds.length, 'unit')}`);
      onClose();
    },
  });
  const clashes = useFormClashes(form, siteId);
  return (
    <FormSheet
      form={form}
      title={jobTitleOf(ticked)}
      subtitle={placeOf(first)}
      submitLabel={saveLabelOf(clashes)}
      onClose={onClose}
    >
      <ClashBanner clashes={clashes} />
      <TechnicianField form={form} />
      <StartField form={form} />
      <FormDateTime form={form} name="endAt" />
      <FormMultiSelect
        form={form}
        name="planIds"
        options={offered.map(({ id, labels, nextAction, nextDue }) => ({
          value: id,
          label: labels.equipmentId ?? '',
          detail: joined([nextAction, dueWordsOf(nextDue)]),
        }))}
      />
    </FormSheet>
  );
}

/** Books a site's maintenance as one request and one visit, in which each unit has its plans' checklists. */
export function BookingSheet(props: BookingSheetProps): ReactElement {
  const [planId] = props.planIds;
  const first = useRecord('maintenancePlan', planId);
  const others = useRemote<{ siteId: string; items: Plan[] }>(
    `/maintenance-plans/${planId}/companions`,
  );
  // The form keeps the list that it opened with, or a colleague's booking could hide a ticked plan.
  const [offer, setOffer] = useState<Offer | null>(null);
  if (!offer && first.data && others.data && !first.fetching && !others.fetching) {
    setOffer({ first: first.data, others: others.data.items, siteId: others.data.siteId });
  }
  if (offer) return <BookingForm {...props} {...offer} />;
  return (
    <Sheet visible title="Book maintenance" onClose={props.onClose}>
      <RemoteAbsence remote={first.data ? others : first} />
    </Sheet>
  );
}
