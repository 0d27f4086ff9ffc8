import { useEffect, useEffectEvent, type ReactElement } from 'react';
import type { Delivery } from '@emw/core/records/emails';
import { joined } from '@emw/core/utils/text';
import { Banner } from '@/components/ui/Banner';
import { toast } from '@/components/ui/toast';

const LOOK_AGAIN_MS = 5_000;

const KEEPS_TRYING = 'The server keeps trying.';

/** Reads again now and then, for as long as an email is on its way. */
export function useFollowDelivery(isWaiting: boolean, refresh?: () => void): void {
  const lookAgain = useEffectEvent(() => refresh?.());
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(lookAgain, LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);
}

/** For an action whose email goes on by itself. `what` is such as "Proposal". */
export function toastDelivery(what: string, delivery?: Delivery | null): void {
  if (!delivery || delivery.status === 'sent') return toast.success(`${what} sent`);
  if (delivery.status === 'waiting') {
    const outlook = delivery.problem ? `${delivery.problem} ${KEEPS_TRYING}` : undefined;
    return toast.info(`${what} saved. Its email is on its way`, outlook);
  }
  toast.error(`${what} saved, but not emailed`, delivery.problem ?? undefined);
}

interface DeliveryNoticeProps {
  delivery: Delivery | null | undefined;
  refresh?(): void;
  /** What to do about one that has failed. */
  advice?: string;
}

/** Says so while an email has not gone, and why. */
export function DeliveryNotice(props: DeliveryNoticeProps): ReactElement | null {
  const { delivery, refresh, advice } = props;
  useFollowDelivery(delivery?.status === 'waiting', refresh);
  if (!delivery || delivery.status === 'sent') return null;
  const { to, status, problem } = delivery;
  if (!problem) return <Banner message={`The email to ${to} is on its way.`} />;
  const hasFailed = status === 'failed';
  return (
    <Banner
      tone={hasFailed ? 'danger' : 'warning'}
      title={hasFailed ? `Not emailed to ${to}` : `Not emailed to ${to} yet`}
      message={joined([problem, hasFailed ? advice : KEEPS_TRYING], ' ')}
    />
  );
}
