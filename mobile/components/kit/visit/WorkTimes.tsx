import type { ReactElement } from 'react';
import { fieldLabelOf } from '@emw/core/records/registry';
import { proposedTimesOf } from '@emw/core/sync/device/visits';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row, Stack } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { ClockIcon, HistoryIcon } from '@/constants/icons';
import { formatTime, workspaceZone } from '@/lib/format';
import { CalendarInput } from '@/lib/platform/CalendarInput';
import { instantOf, wallClockOf } from '@/lib/wallClock';
import { device, useDevice } from '@/stores/device';
import { FieldMarks, historyPath } from './FieldMarks';
import { useTypedField, type TypingRules } from './useTypedField';
import { useVisitForm } from './visitForm';

const WALL_CLOCK: TypingRules = {
  textOf: (instant) => wallClockOf(instant ?? '', workspaceZone()),
  parse: (text) => ({ value: text === '' ? null : instantOf(text, workspaceZone()) }),
};

function WorkTime({ field }: { field: 'startedAt' | 'endedAt' }): ReactElement {
  const { downloaded, scope, locked } = useVisitForm();
  const address = { recordType: 'visit', recordId: downloaded.id, field } as const;
  const time = useTypedField(address, WALL_CLOCK);
  const firstEditAt = useDevice((engine) => engine.downloaded(scope)?.firstEditAt);
  const frame = { label: fieldLabelOf('visit', field), error: time.refusal, optional: true };
  const start = firstEditAt ? `Use first entry, ${formatTime(firstEditAt)}` : 'Started now';

  return (
    <Stack gap="sm">
      <FieldFrame {...frame} optional={false}>
        <Row>
          <Stack grow>
            <CalendarInput
              mode="datetime"
              field={frame}
              value={time.text}
              onChange={time.onChangeText}
              disabled={locked}
            />
          </Stack>
          {time.value !== null && (
            <IconButton
              icon={HistoryIcon}
              label={`History of ${field === 'startedAt' ? 'the start' : 'the end'}`}
              variant="ghost"
              href={historyPath(downloaded.id, address)}
            />
          )}
        </Row>
      </FieldFrame>
      {time.value === null && !locked && (
        <Button
          label={field === 'startedAt' ? start : 'Ended now'}
          icon={ClockIcon}
          variant="soft"
          onPress={() => time.choose(proposedTimesOf(device(), downloaded, Date.now())[field])}
        />
      )}
      <FieldMarks {...address} />
    </Stack>
  );
}

export function WorkTimes(): ReactElement {
  const { locked } = useVisitForm();
  return (
    <Section title="Times" hint={locked ? undefined : 'You can also confirm them as you complete.'}>
      <Card gap="md">
        <WorkTime field="startedAt" />
        <WorkTime field="endedAt" />
      </Card>
    </Section>
  );
}
