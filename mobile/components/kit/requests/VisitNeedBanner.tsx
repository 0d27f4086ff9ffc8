import type { ReactElement } from 'react';
import { visitNeedsTextOf } from '@emw/core/rules/visitNeeds';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { AddButton } from '@/components/kit/records/WriteButtons';
import { Banner } from '@/components/ui/Banner';
import { CalendarClockIcon } from '@/constants/icons';
import { postJson } from '@/lib/api/json';
import { pathOf, type Labelled } from '@/lib/api/records';
import { useRole } from '@/stores/session';

/** Why a request waits for a visit. */
export function VisitNeedBanner({
  request,
}: {
  request: Labelled<'request'>;
}): ReactElement | null {
  const decides = useRole() !== 'technician';
  const { id, visitNeeds, waivedNeeds, status } = request;
  if (!visitNeeds) {
    const isWaived = waivedNeeds && status !== 'closed';
    return isWaived ? (
      <Banner tone="neutral" message="The office said that no visit is needed." />
    ) : null;
  }
  const keys = visitNeeds.map(({ key }) => key);
  const waive = () => postJson(`${pathOf('request', id)}/no-visit-needed`, { keys });
  return (
    <Banner
      tone="warning"
      icon={CalendarClockIcon}
      title="Needs a visit"
      message={visitNeedsTextOf(request)}
      action={
        decides && (
          <>
            <AddButton type="visit" under={{ requestId: id }} label="Plan it" />
            <ChangeButton label="No visit needed" variant="ghost" send={waive} />
          </>
        )
      }
    />
  );
}
