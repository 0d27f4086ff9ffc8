import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { PlannerVisit } from '@emw/core/business/dispatch';
import { handoverForm } from '@emw/core/business/planning';
import type { Member } from '@emw/core/records/accounts';
import { date, required } from '@emw/core/records/fields';
import { calendarOf, clashesOf } from '@emw/core/rules/scheduling';
import { joined } from '@emw/core/utils/text';
import { FormDate } from '@/components/kit/form/FormDate';
import { FormMultiSelect } from '@/components/kit/form/FormMultiSelect';
import { FormPicker } from '@/components/kit/form/FormPicker';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { ClashBanner } from '@/components/kit/planning/ClashBanner';
import { diaryOf } from '@/components/kit/planning/freeSlot';
import { saveLabelOf } from '@/components/kit/planning/PlanFields';
import { toast } from '@/components/ui/toast';
import { postJson } from '@/lib/api/json';
import { useRemote } from '@/lib/api/queries';
import { formatCount, formatTimeRange, workspaceZone } from '@/lib/format';

const dayHandover = handoverForm.safeExtend({ day: required('Day', date) });

interface HandoverSheetProps {
  day: string;
  team: Member[];
  onClose: () => void;
}

const optionOf = ({ id, name }: Member) => ({ value: id, label: name });

export function HandoverSheet({ team, onClose, ...initial }: HandoverSheetProps): ReactElement {
  const form = useSchemaForm({
    schema: dayHandover,
    initial,
    async submit(values) {
      await postJson('/planner/handover', values);
      toast.success(`${formatCount(values.visitIds.length, 'visit')} handed over`);
      onClose();
    },
  });
  const { control, setValue } = form.fields;
  const { day, fromId, toId, visitIds = [] } = useWatch({ control });
  const path = date.safeParse(day).success ? '/planner' : null;
  const visits = useRemote<{ items: PlannerVisit[] }>(path, { from: day, days: 1 }).data?.items;
  const diary = diaryOf(fromId, visits ?? []);

  // A visit that has begun is offered, but stays where it is unless it is ticked.
  const notBegun = diary.flatMap(({ id, status }) => (status === 'planned' ? id : [])).join();
  useEffect(() => setValue('visitIds', notBegun ? notBegun.split(',') : []), [notBegun, setValue]);

  const calendar = calendarOf(workspaceZone());
  const taken = diaryOf(toId, visits ?? []);
  const clashes = diary
    .filter(({ id }) => toId !== fromId && visitIds.includes(id))
    .flatMap((visit) =>
      clashesOf({ ...visit, technicianId: toId, helperIds: [] }, taken, null, calendar),
    );
  return (
    <FormSheet
      form={form}
      title="Hand over a day"
      subtitle="The visits keep their times, and both people are told."
      submitLabel={saveLabelOf(clashes, 'Hand over')}
      onClose={onClose}
    >
      <ClashBanner clashes={clashes} />
      <FormDate form={form} name="day" />
      <FormPicker form={form} name="fromId" options={team.map(optionOf)} />
      <FormPicker
        form={form}
        name="toId"
        options={team.filter(({ removed }) => !removed).map(optionOf)}
      />
      {fromId && visits && (
        <FormMultiSelect
          form={form}
          name="visitIds"
          hint={diary.length === 0 ? 'They have no visit left to do on this day.' : undefined}
          options={diary.map(({ id, title, place, startAt, endAt, status }) => ({
            value: id,
            label: title,
            detail: joined([
              formatTimeRange(startAt, endAt),
              place,
              status !== 'planned' && 'Begun',
            ]),
          }))}
        />
      )}
    </FormSheet>
  );
}
