import { useIsFocused } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { sectionsOf, visitsToCarry } from '@emw/core/rules/myDay';
import { scheduleOf, type ScheduledVisit } from '@emw/core/sync/device/schedule';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { ME_SCOPE } from '@emw/core/sync/scopes';
import { FirstSteps } from '@/components/kit/planning/FirstSteps';
import { SyncPill } from '@/components/kit/sync/SyncPill';
import { SyncFailureBanner } from '@/components/kit/sync/SyncSummary';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TwoPane } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { PlusIcon, SunIcon, WifiOffIcon } from '@/constants/icons';
import { formatLongDay, workspaceZone } from '@/lib/format';
import { useNow } from '@/lib/useNow';
import { device, useDevice } from '@/stores/device';
import { useRole, useSession, useWriteLock } from '@/stores/session';
import { DayCard } from './DayCard';
import { OfflineReadiness } from './OfflineReadiness';
import { ScheduleChangesBanner } from './ScheduleChangesBanner';
import { useScheduleNews } from './useScheduleNews';

const SECTIONS = [
  { key: 'overdue', title: 'Unfinished', tone: 'warning' },
  { key: 'today', title: 'Today', tone: undefined },
  { key: 'upcoming', title: 'Coming up', tone: 'info' },
] as const;

/** The screen stays mounted behind an open visit, where it must not recount on every keystroke. */
function useSchedule(): ScheduledVisit[] | null {
  const memberId = useSession(({ me }) => me?.member.id ?? '');
  const isFocused = useIsFocused();
  const select = useCallback(
    (engine: DeviceEngine) => (isFocused ? scheduleOf(engine, memberId) : null),
    [isFocused, memberId],
  );
  const fresh = useDevice(select);
  const [last, setLast] = useState(fresh);
  if (fresh && fresh !== last) setLast(fresh);
  return fresh ?? last;
}

function NoVisitsToday({ hasOthers }: { hasOthers: boolean }): ReactElement {
  const isLoaded = useDevice((engine) => engine.downloaded(ME_SCOPE) !== undefined);
  const busy = useDevice((engine) => engine.status().busy);
  if (!isLoaded && busy) return <LoadingState label="Fetching your schedule…" />;
  if (!isLoaded) {
    const message = 'Connect once, and it stays on this device for offline work.';
    return (
      <EmptyState
        icon={WifiOffIcon}
        tone="neutral"
        title="Your schedule is not here yet"
        message={message}
      />
    );
  }
  const message = hasOthers ? undefined : 'Visits planned for you will appear here.';
  return <EmptyState icon={SunIcon} title="No visits today" message={message} />;
}

export function MyDay(): ReactElement {
  const now = useNow();
  const visits = useSchedule() ?? [];
  const changes = useScheduleNews(visits, now);
  const sections = sectionsOf(visits, now, workspaceZone());
  const plans = useRole() !== 'technician';
  const lock = useWriteLock();
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void device()
      .sync()
      .then(() => setRefreshing(false));
  }

  const toCarry = visitsToCarry(sections);
  const list = (
    <>
      {SECTIONS.map(({ key, title, tone }) =>
        sections[key].length > 0 ? (
          <Section key={key} title={title} tone={tone} count={sections[key].length}>
            {sections[key].map((visit) => (
              <DayCard key={visit.id} visit={visit} news={changes.byVisit.get(visit.id)} />
            ))}
          </Section>
        ) : (
          key === 'today' && <NoVisitsToday key={key} hasOthers={toCarry.length > 0} />
        ),
      )}
      <Button
        label="New job"
        icon={PlusIcon}
        variant="secondary"
        href="/jobs/new"
        disabledReason={lock}
      />
    </>
  );

  return (
    <Screen
      title="My day"
      eyebrow={formatLongDay(now)}
      status={<SyncPill />}
      onRefresh={refresh}
      refreshing={refreshing}
    >
      <SyncFailureBanner />
      <ScheduleChangesBanner {...changes} />
      {plans && visits.length === 0 && <FirstSteps />}
      {toCarry.length > 0 ? (
        <TwoPane sideFirst side={<OfflineReadiness visits={toCarry} />} main={list} />
      ) : (
        list
      )}
    </Screen>
  );
}
