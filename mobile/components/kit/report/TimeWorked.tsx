import { Duration } from 'luxon';
import type { ReactElement } from 'react';
import type { VisitTimes } from '@emw/core/sync/device/visits';
import { Banner } from '@/components/ui/Banner';
import { ClockIcon } from '@/constants/icons';

// A visit completed the next morning is proposed with the night in it.
const LONG_DAY_HOURS = 12;

export function TimeWorked({ startedAt, endedAt }: VisitTimes): ReactElement {
  const worked = Duration.fromMillis(Math.max(Date.parse(endedAt) - Date.parse(startedAt), 0));
  const title = `Time worked: ${worked.toFormat("h 'h' m 'min'")}`;
  return worked.as('hours') > LONG_DAY_HOURS ? (
    <Banner
      tone="warning"
      title={title}
      message="That is more than a working day. Check both times: the office invoices from them."
    />
  ) : (
    <Banner tone="neutral" icon={ClockIcon} title={title} />
  );
}
