import { dayOfMonthFor } from '@emw/core/rules/recurrence';
import type { RecordRule } from '../../base/write/context';

export const planRule: RecordRule<'maintenancePlan'> = ({ rows }, writes) => {
  for (const write of writes) {
    const { before, after } = write;
    const wasMonthly = before !== undefined && before.intervalMonths !== null;
    after.dayOfMonth = dayOfMonthFor(after.nextDue, wasMonthly ? before.dayOfMonth : undefined);
    if (after.active && rows.get('equipment', after.equipmentId)?.retired) {
      write.refuse('invalid', 'A retired unit needs no maintenance. Put it back in service first.');
    }
  }
};
