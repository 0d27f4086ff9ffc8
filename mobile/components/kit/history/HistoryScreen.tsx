import type { ReactElement } from 'react';
import type { HistoryLine } from '@emw/core/records/stored';
import { isInternal } from '@emw/core/sync/valueText';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { SyncPill } from '@/components/kit/sync/SyncPill';
import { useBacklog } from '@/components/kit/sync/useBacklog';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { HistoryIcon, WifiOffIcon } from '@/constants/icons';
import { useRemoteList, type Params } from '@/lib/api/queries';
import { formatDay } from '@/lib/format';
import { HistoryRow } from './HistoryRow';

// A new photo, finding or signature already shows its unit and time on its main line.
const SHOWN_BESIDE: Partial<Record<string, string[]>> = {
  photo: ['equipmentId', 'takenAt'],
  finding: ['equipmentId'],
  workItem: ['equipmentId'],
  usedPart: ['equipmentId'],
  signature: ['signedAt', 'imageKey'],
};

const needsOwnRow = ({ recordType, field, outcome, oldValue }: HistoryLine): boolean =>
  !isInternal({ recordType, field }) &&
  !(outcome === 'applied' && oldValue === null && SHOWN_BESIDE[recordType]?.includes(field));

/** Runs of lines from one day. The order stays the server's, whatever a device's clock said. */
function byDay(lines: HistoryLine[]): { day: string; lines: HistoryLine[] }[] {
  const days: ReturnType<typeof byDay> = [];
  for (const line of lines.filter(needsOwnRow)) {
    const day = formatDay(line.receivedAt);
    const last = days.at(-1);
    if (last?.day === day) last.lines.push(line);
    else days.push({ day, lines: [line] });
  }
  return days;
}

/** Who changed what and when, for a visit (`visitId`) or for a record or one of its fields. */
export function HistoryScreen({ of, back }: { of: Params; back: string }): ReactElement {
  const history = useRemoteList<HistoryLine>('/history', of);
  const { unsent } = useBacklog();
  const subject = history.data?.[0]?.subject;
  return (
    <Screen
      title="History"
      subtitle={of.field ? subject?.label : subject?.title}
      back={back}
      status={<SyncPill />}
      width="form"
    >
      {history.offline && !history.data ? (
        <EmptyState
          icon={WifiOffIcon}
          tone="neutral"
          title="History needs a connection"
          message="It is kept on the server, and will load when you are back online."
        />
      ) : (
        <RemoteView remote={history}>
          {(lines) => (
            <>
              {unsent > 0 && (
                <Banner message="Changes on this device appear here once they sync." />
              )}
              {lines.length === 0 && (
                <EmptyState
                  icon={HistoryIcon}
                  title="No changes yet"
                  message="Every change will be listed here, with who made it and when."
                />
              )}
              {byDay(lines).map(({ day, lines: ofDay }) => (
                <Section key={ofDay[0]?.id} title={day}>
                  <ListGroup>
                    {ofDay.map((line) => (
                      <HistoryRow key={line.id} line={line} />
                    ))}
                  </ListGroup>
                </Section>
              ))}
              <LoadMore list={history} label="Show earlier changes" />
            </>
          )}
        </RemoteView>
      )}
    </Screen>
  );
}
