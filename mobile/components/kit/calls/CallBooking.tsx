import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import type { Member } from '@emw/core/records/accounts';
import { instant } from '@emw/core/records/fields';
import type { Clash } from '@emw/core/rules/scheduling';
import { daysAfter, type Slot } from '@emw/core/utils/calendar';
import { FormChoice } from '@/components/kit/form/FormChoice';
import { FormDateTime } from '@/components/kit/form/FormDate';
import { FormPicker } from '@/components/kit/form/FormPicker';
import type { SchemaForm } from '@/components/kit/form/useSchemaForm';
import { ClashBanner } from '@/components/kit/planning/ClashBanner';
import { diaryOf, freeSlotOf } from '@/components/kit/planning/freeSlot';
import { StartField, TemplateField } from '@/components/kit/planning/PlanFields';
import { techniciansFirst } from '@/components/kit/planning/team';
import { Text } from '@/components/ui/Text';
import { useRemote, useRemoteList } from '@/lib/api/queries';
import { dayOf, formatTimeRange, inWorkspaceZone } from '@/lib/format';

const MOST_CHIPS = 10;
const LAST_CALL_HOUR = 16;

/** The next full hour, or after a late call the next morning. */
export const soonestSlot = (): Slot =>
  freeSlotOf(daysAfter(dayOf(), inWorkspaceZone().hour < LAST_CALL_HOUR ? 0 : 1), []);

interface CallBookingProps {
  form: SchemaForm;
  clashes: Clash[];
  /** The time was chosen before the form opened. */
  isTimed: boolean;
}

/** Naming somebody books them, in their first free hour until a time is chosen. */
export function CallBooking({ form, clashes, isTimed }: CallBookingProps): ReactElement {
  const { control, setValue } = form.fields;
  const [technicianId, startAt] = useWatch({ control, name: ['technicianId', 'startAt'] });
  const [suggested, setSuggested] = useState(isTimed ? null : form.origin.values.startAt);
  const isSuggested = startAt === suggested;
  // A draft may have been begun on an earlier day.
  const start = isSuggested ? soonestSlot().startAt : startAt;
  const day = instant.safeParse(start).success ? dayOf(start) : null;
  const board = useRemote<{ items: PlannerVisit[] }>(day && '/planner', { from: day, days: 1 });
  const visits = board.data?.items ?? [];

  function suggestTime(memberId: unknown): void {
    if (!day || typeof memberId !== 'string' || !isSuggested) return;
    const slot = freeSlotOf(day, diaryOf(memberId, visits));
    setSuggested(slot.startAt);
    setValue('startAt', slot.startAt);
    setValue('endAt', slot.endAt);
  }

  const options = techniciansFirst(useRemoteList<Member>('/members').data ?? [])
    .filter(({ removed }) => !removed)
    .map(({ id, name }) => ({ value: id, label: name }));
  const who = { form, name: 'technicianId', label: 'Book a visit', onChanged: suggestTime };
  const busy = diaryOf(technicianId, visits).map((one) => formatTimeRange(one.startAt, one.endAt));
  return (
    <>
      {options.length > MOST_CHIPS ? (
        <FormPicker {...who} options={options} />
      ) : (
        <FormChoice {...who} options={[{ value: null, label: 'Not now' }, ...options]} />
      )}
      {technicianId && (
        <>
          {board.data && (
            <Text variant="small" color="muted">
              {busy.length > 0 ? `Busy that day: ${busy.join(', ')}` : 'Nothing else that day.'}
            </Text>
          )}
          <StartField form={form} />
          <FormDateTime form={form} name="endAt" />
          <ClashBanner clashes={clashes} />
          <TemplateField form={form} />
        </>
      )}
    </>
  );
}
