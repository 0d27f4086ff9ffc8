import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { CalendarClockIcon } from '@/constants/icons';
import { formatCount, formatSlot } from '@/lib/format';
import type { ScheduleChanges } from './useScheduleNews';

export function ScheduleChangesBanner(changes: ScheduleChanges): ReactElement | null {
  const { byVisit, withdrawn, acknowledge } = changes;
  if (byVisit.size + withdrawn.length === 0) return null;
  const counts = ['added', 'moved', 'cancelled'].flatMap((kind) => {
    const { length } = [...byVisit.values()].filter((news) => news.kind === kind);
    return length > 0 ? `${formatCount(length, 'visit')} ${kind}` : [];
  });
  return (
    <Banner
      icon={CalendarClockIcon}
      title="Your schedule has changed"
      message={counts.join(', ')}
      action={<Button label="Got it" variant="secondary" onPress={acknowledge} />}
    >
      {withdrawn.map(({ title, startAt, endAt }, index) => (
        <Text key={index} variant="small">
          Taken off your schedule: {title} ({formatSlot(startAt, endAt)})
        </Text>
      ))}
    </Banner>
  );
}
