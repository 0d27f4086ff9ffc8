import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NOT_SERVICED } from '@emw/core/records/checklists';
import { joined } from '@emw/core/utils/text';
import { IconButton } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ChevronDownIcon, ChevronLeftIcon, ChevronRightIcon } from '@/constants/icons';
import { colors, sizes } from '@/constants/theme';
import { SaveState } from './SaveState';
import { doneText, StepCards, useAnswerCount } from './StepCards';
import type { Step } from './steps';

function StepProgress({ step }: { step: Step }): ReactElement {
  const count = useAnswerCount(step);
  return (
    <Row>
      <Text variant="caption">{step.unit?.notServiced ? NOT_SERVICED.label : doneText(count)}</Text>
      <Stack grow>
        <ProgressBar value={count.done} max={count.total} label="Items done" />
      </Stack>
      <SaveState />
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
            {joined([position, current.detail])}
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
});
