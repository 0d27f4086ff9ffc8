import { useState, type ReactElement } from 'react';
import { instant } from '@emw/core/records/fields';
import { fieldLabelOf } from '@emw/core/records/registry';
import { unparsedReadingsOf, type UnparsedReading } from '@emw/core/sync/device/refusedText';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { proposedTimesOf, type HeldVisit } from '@emw/core/sync/device/visits';
import { visitScope } from '@emw/core/sync/scopes';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { SyncPill } from '@/components/kit/sync/SyncPill';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { problemOf } from '@/lib/api/problem';
import { workspaceZone } from '@/lib/format';
import { CalendarInput } from '@/lib/platform/CalendarInput';
import { instantOf, wallClockOf } from '@/lib/wallClock';
import { device, useDevice } from '@/stores/device';
import { OpenItems } from './OpenItems';
import { TimeWorked } from './TimeWorked';

const TIMES = ['startedAt', 'endedAt'] as const;

/** Text typed for a unit that has since left the visit cannot be reached, so it blocks nothing. */
const unparsedOf = (engine: DeviceEngine, { id, units }: HeldVisit): UnparsedReading[] =>
  unparsedReadingsOf(engine, id).filter(({ unitId }) => units.some((unit) => unit.id === unitId));

interface CompletionCheckProps {
  held: HeldVisit;
  /** Runs once the times are stored. What it throws is shown. */
  onConfirmed(): Promise<void>;
}

export function CompletionCheck({ held, onConfirmed }: CompletionCheckProps): ReactElement {
  const unparsed = useDevice((engine) => unparsedOf(engine, held));
  const [began] = useState(() => ({
    proposed: proposedTimesOf(device(), held, Date.now()),
    record: device().view.get('visit', held.id),
  }));
  const [typed, setTyped] = useState<Partial<Record<(typeof TIMES)[number], string>>>({});
  const [failure, setFailure] = useState<string>();
  const [busy, setBusy] = useState(false);
  const zone = workspaceZone();

  const [startedAt, endedAt] = TIMES.map((field) => {
    const text = typed[field];
    return instant.safeParse(text === undefined ? began.proposed[field] : instantOf(text, zone))
      .data;
  });
  const times = { startedAt, endedAt };
  const backwards = startedAt && endedAt && endedAt < startedAt;
  const errorOf = (field: keyof typeof times): string | null => {
    if (!times[field]) return 'Enter a real date and time.';
    return backwards && field === 'endedAt' ? 'Work cannot end before it started.' : null;
  };

  async function confirm(): Promise<void> {
    if (TIMES.some(errorOf)) return;
    setBusy(true);
    try {
      const changed = TIMES.filter((field) => times[field] !== began.record?.values[field]);
      await device().edit({
        scope: visitScope(held.id),
        recordType: 'visit',
        recordId: held.id,
        values: Object.fromEntries(changed.map((field) => [field, times[field]])),
        shown: began.record,
      });
      await onConfirmed();
    } catch (error) {
      setFailure(problemOf(error).message);
      setBusy(false);
    }
  }

  const blocked = unparsed.length > 0 ? 'Fix or clear the answers that were not accepted.' : null;
  return (
    <Screen
      title="Complete the visit"
      subtitle={held.request.title}
      back={`/visits/${held.id}`}
      status={<SyncPill />}
      width="form"
      footer={
        <WriteButton
          label="Preview report"
          size="large"
          busy={busy}
          disabledReason={blocked}
          onPress={confirm}
        />
      }
    >
      {failure ? (
        <Banner tone="danger" title="The report could not be made" message={failure} />
      ) : null}
      <OpenItems held={held} unparsed={unparsed} />
      <Section title="Confirm the times">
        <Card gap="md">
          {TIMES.map((field) => {
            const frame = { label: fieldLabelOf('visit', field), error: errorOf(field) };
            return (
              <FieldFrame key={field} {...frame}>
                <CalendarInput
                  mode="datetime"
                  field={frame}
                  value={typed[field] ?? wallClockOf(began.proposed[field], zone)}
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
