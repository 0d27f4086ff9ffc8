import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { joined } from '@emw/core/report/wording';
import { parseReading } from '@emw/core/rules/readings';
import { unparsedReadingsOf } from '@emw/core/sync/device/refusedText';
import { IconButton } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ChevronDownIcon, ChevronLeftIcon, ChevronRightIcon } from '@/constants/icons';
import { colors, sizes, space, type Tone } from '@/constants/theme';
import { formatCount } from '@/lib/format';
import { useDevice } from '@/stores/device';
import { DEVICE_MARKS } from './numberMarks';
import { doneText, StepCards, useAnswerCount } from './StepCards';
import type { Step } from './steps';
import { useVisitForm } from './visitForm';

function SaveState(): ReactElement {
  const { held, scope, locked } = useVisitForm();
  const [text, tone] = useDevice((engine): [string, Tone] => {
    const { saving, saveFailure } = engine.status();
    const unparsed = locked ? [] : unparsedReadingsOf(engine, held.id);
    const wrong = unparsed.filter(
      ({ text }) => parseReading(text, DEVICE_MARKS).kind !== 'unfinished',
    );
    if (saveFailure) return ['Not saved', 'danger'];
    if (saving) return ['Saving…', 'neutral'];
    if (wrong.length > 0) return [`${formatCount(unparsed.length, 'answer')} to fix`, 'danger'];
    if (unparsed.length > 0) return [`${unparsed.length} unfinished`, 'neutral'];
    if (locked) return ['Read only', 'neutral'];
    return [engine.held(scope)?.firstEditAt === undefined ? '' : 'Saved', 'success'];
  });
  return (
    <Text testID="save-state" variant="caption" tone={tone}>
      {text}
    </Text>
  );
}

function StepProgress({ step }: { step: Step }): ReactElement {
  const count = useAnswerCount(step);
  return (
    <Row>
      <Text variant="caption">{doneText(count)}</Text>
      <Stack grow>
        <ProgressBar value={count.done} max={count.total} label="Items done" />
      </Stack>
      <Stack align="flex-end" style={styles.saveState}>
        <SaveState />
      </Stack>
    </Row>
  );
}

interface StepBarProps {
  steps: Step[];
  current: Step;
  onOpen: (stepId: string) => void;
}

/** Keeps the unit's name, location and progress in view, and leads to every other step. */
export function StepBar({ steps, current, onOpen }: StepBarProps): ReactElement {
  const [listing, setListing] = useState(false);
  const index = steps.indexOf(current);
  const [before, after] = [steps[index - 1], steps[index + 1]];
  const units = steps.filter(({ unit }) => unit).length;
  const position = current.unit && units > 1 ? `Unit ${index} of ${units}` : null;

  return (
    <Stack gap="xs">
      <Row>
        <IconButton
          icon={ChevronLeftIcon}
          label="Previous step"
          disabled={!before}
          onPress={() => before && onOpen(before.id)}
        />
        <Tappable
          aria-label={`${joined([current.title, current.detail], ', ')}. All steps`}
          onPress={() => setListing(true)}
          style={styles.title}
        >
          <Row gap="xs" justify="center">
            <Text variant="strong" numberOfLines={1}>
              {current.title}
            </Text>
            <ChevronDownIcon color={colors.forest} size={18} />
          </Row>
          <Text variant="small" color="muted" align="center" numberOfLines={1}>
            {joined([current.detail, position])}
          </Text>
        </Tappable>
        <IconButton
          icon={ChevronRightIcon}
          label="Next step"
          disabled={!after}
          onPress={() => after && onOpen(after.id)}
        />
      </Row>
      <StepProgress step={current} />
      <Sheet visible={listing} title="Steps" onClose={() => setListing(false)}>
        <StepCards
          steps={steps}
          current={current}
          onOpen={(stepId) => {
            setListing(false);
            onOpen(stepId);
          }}
        />
      </Sheet>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
  saveState: { minWidth: space.xxl + space.sm },
});
