import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import {
  newsOf,
  seenScheduleOf,
  withdrawnOf,
  type ScheduleNews,
  type SeenSchedule,
  type SeenVisit,
} from '@emw/core/rules/myDay';
import type { ScheduledVisit } from '@emw/core/sync/device/schedule';
import { ME_SCOPE } from '@emw/core/sync/scopes';
import { attempt } from '@/lib/attempt';
import { device, useDevice } from '@/stores/device';

const MEMO = 'seenSchedule';

export interface ScheduleChanges {
  byVisit: Map<string, ScheduleNews>;
  withdrawn: SeenVisit[];
  acknowledge(): void;
}

const remember = (visits: ScheduledVisit[]): Promise<void> =>
  device().saveMemo(ME_SCOPE, MEMO, seenScheduleOf(visits));

/** What the office changed since the member last said "Got it". The first schedule is no news. */
export function useScheduleNews(visits: ScheduledVisit[], now: number): ScheduleChanges {
  const seen = useDevice((engine) => engine.memo(ME_SCOPE, MEMO) as SeenSchedule | undefined);
  const byVisit = new Map<string, ScheduleNews>();
  for (const visit of visits) {
    const news = seen && newsOf(visit, seen);
    if (news && !(visit.isOwn && news.kind === 'added')) byVisit.set(visit.id, news);
  }
  const withdrawn = seen ? withdrawnOf(visits, seen, now) : [];

  // With no news to acknowledge, the schedule on screen counts as seen.
  const isLoaded = useDevice((engine) => engine.downloaded(ME_SCOPE) !== undefined);
  const unseen = JSON.stringify(seenScheduleOf(visits));
  const isQuiet = useIsFocused() && isLoaded && byVisit.size + withdrawn.length === 0;
  const isBehind = isQuiet && unseen !== JSON.stringify(seen);
  useEffect(() => {
    // If this cannot be stored, the same changes are only pointed out again.
    if (isBehind)
      device()
        .saveMemo(ME_SCOPE, MEMO, JSON.parse(unseen))
        .catch(() => undefined);
  }, [isBehind, unseen]);

  return {
    byVisit,
    withdrawn,
    acknowledge: () => void attempt('Not saved', () => remember(visits)),
  };
}
