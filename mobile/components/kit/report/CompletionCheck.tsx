import { useMemo, useState, type ReactElement } from 'react';
import { instant } from '@emw/core/records/fields';
import { fieldLabelOf } from '@emw/core/records/registry';
import { ENDS_BEFORE_START, endsBeforeStart } from '@emw/core/records/work';
import { REPORTED_TIMES as TIMES } from '@emw/core/report/work';
import { crewOf, proposedWorkersOf } from '@emw/core/rules/crew';
import type { NewVersion } from '@emw/core/sync/device/report/compose';
import type { Edit } from '@emw/core/sync/device/types';
import {
  proposedTimesOf,
  type DownloadedVisit,
  type VisitTimes,
} from '@emw/core/sync/device/visits';
import { visitScope } from '@emw/core/sync/scopes';
import { useAuthor } from '@/components/kit/records/useWritableFields';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { SyncPill } from '@/components/kit/sync/SyncPill';
import { readingsToFix } from '@/components/kit/visit/unitRows';
import { VisitFormContext } from '@/components/kit/visit/visitForm';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { confirm } from '@/components/ui/confirm';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { problemOf } from '@/lib/api/problem';
import { formatDateTime, workspaceZone } from '@/lib/format';
import { CalendarInput } from '@/lib/platform/CalendarInput';
import { useNow } from '@/lib/useNow';
import { instantOf, wallClockOf } from '@/lib/wallClock';
import { device, useDevice } from '@/stores/device';
import { OpenItems } from './OpenItems';
import { TimeWorked } from './TimeWorked';
import { UnsyncedCrew } from './UnsyncedCrew';
import { WhatComesNext } from './WhatComesNext';
import { NOBODY_WORKED, WhoWorked } from './WhoWorked';

// Someone who signs off at ten to may well write the full hour.
const ROUNDING_MS = 15 * 60_000;

const confirmEnd = async (endedAt: string, now: number): Promise<boolean> =>
  Date.parse(endedAt) <= now + ROUNDING_MS ||
  confirm({
    title: 'The work ends in the future',
    message: `It is set to end on ${formatDateTime(endedAt)}. The report and invoicing will say so.`,
    confirmLabel: 'Keep these times',
    cancelLabel: 'Change the times',
    destructive: true,
  });

export interface Completion extends Required<Pick<NewVersion, 'proposed'>> {
  /** Stores what was proposed. It goes with the report, so that until then the end moves on. */
  visitEdit: Edit;
}

interface CompletionCheckProps {
  downloaded: DownloadedVisit;
  /** Runs once the typed times are stored. What it throws is shown. */
  onConfirmed(completion: Completion): Promise<void>;
}

export function CompletionCheck({ downloaded, onConfirmed }: CompletionCheckProps): ReactElement {
  const unparsed = useDevice((engine) => readingsToFix(engine, downloaded.id, downloaded.units));
  // The first edit is dated no earlier than the last sync, so a slow clock must be corrected alike.
  const lastSyncAt = useDevice((engine) => engine.status().lastSyncAt);
  const now = Math.max(useNow(), lastSyncAt ?? 0);
  const [began] = useState(() => ({
    downloaded,
    shown: device().view.get('visit', downloaded.id),
  }));
  const proposedTimes = useDevice((engine) => proposedTimesOf(engine, began.downloaded, now));
  const [typed, setTyped] = useState<Partial<VisitTimes>>({});
  const [failure, setFailure] = useState<string>();
  const [busy, setBusy] = useState(false);
  const zone = workspaceZone();

  const { visit } = downloaded;
  const author = useAuthor();
  const likeliest = proposedWorkersOf(visit, author);
  const [chosenWorkers, setWorkers] = useState<string[]>();
  const workedBy = chosenWorkers ?? likeliest;
  const form = useMemo(
    () => ({ downloaded, scope: visitScope(downloaded.id), locked: false }),
    [downloaded],
  );

  const [startedAt, endedAt] = TIMES.map((field) => {
    const text = typed[field];
    return instant.safeParse(text === undefined ? proposedTimes[field] : instantOf(text, zone))
      .data;
  });
  const times = { startedAt, endedAt };
  const backwards = startedAt && endedAt && endsBeforeStart(startedAt, endedAt);
  const errorOf = (field: keyof VisitTimes): string | null => {
    if (!times[field]) return 'Enter a real date and time.';
    return backwards && field === 'endedAt' ? ENDS_BEFORE_START : null;
  };

  async function preview(): Promise<void> {
    if (!endedAt || TIMES.some(errorOf) || !(await confirmEnd(endedAt, now))) return;
    setBusy(true);
    const editOf = (values: Completion['proposed']): Edit => ({
      scope: visitScope(downloaded.id),
      recordType: 'visit',
      recordId: downloaded.id,
      values,
      shown: began.shown,
    });
    const set = TIMES.filter((field) => typed[field] !== undefined);
    const unset = TIMES.filter((field) => !set.includes(field) && !began.downloaded.visit[field]);
    const only = (fields: typeof set): Partial<VisitTimes> =>
      Object.fromEntries(fields.map((field) => [field, times[field]]));
    const proposed: Completion['proposed'] = {
      ...only(unset),
      workedBy,
      ...(visit.nextStep === null && { nextStep: 'nothing' }),
    };
    try {
      await device().edit(editOf(only(set)));
      await onConfirmed({ proposed, visitEdit: editOf(proposed) });
    } catch (error) {
      setFailure(problemOf(error).message);
      setBusy(false);
    }
  }

  const blocked =
    (unparsed.length > 0 && 'Fix or clear the answers that were not accepted.') ||
    (workedBy.length === 0 ? NOBODY_WORKED : null);
  return (
    <Screen
      title="Complete the visit"
      subtitle={downloaded.request.title}
      back={`/visits/${downloaded.id}`}
      status={<SyncPill />}
      width="form"
      footer={
        <WriteButton
          label="Preview report"
          size="large"
          busy={busy}
          disabledReason={blocked}
          onPress={preview}
        />
      }
    >
      {failure ? (
        <Banner tone="danger" title="The report could not be made" message={failure} />
      ) : null}
      <VisitFormContext value={form}>
        <WhatComesNext />
      </VisitFormContext>
      <UnsyncedCrew
        others={workedBy.filter((id) => id !== author.memberId && crewOf(visit).length > 1)}
      />
      <OpenItems downloaded={downloaded} unparsed={unparsed} />
      <WhoWorked
        likelyIds={[...crewOf(visit), ...likeliest, author.memberId ?? '']}
        value={workedBy}
        onChange={setWorkers}
      />
      <Section title="Confirm the times">
        <Card gap="md">
          {TIMES.map((field) => {
            const frame = { label: fieldLabelOf('visit', field), error: errorOf(field) };
            return (
              <FieldFrame key={field} {...frame}>
                <CalendarInput
                  mode="datetime"
                  field={frame}
                  value={typed[field] ?? wallClockOf(proposedTimes[field], zone)}
                  onChange={(text) => setTyped({ ...typed, [field]: text })}
                />
              </FieldFrame>
            );
          })}
          {startedAt && endedAt && !backwards ? <TimeWorked {...{ startedAt, endedAt }} /> : null}
        </Card>
      </Section>
    </Screen>
  );
}
