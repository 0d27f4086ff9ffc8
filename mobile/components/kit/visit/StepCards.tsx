import type { ReactElement } from 'react';
import { entryIdOf } from '@emw/core/records/fieldWork';
import { unparsedReadingsOf } from '@emw/core/sync/device/refusedText';
import { answerCountOf, type AnswerCount } from '@emw/core/sync/device/visits';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { ChevronRightIcon, ClipboardCheckIcon, MapPinIcon, XIcon } from '@/constants/icons';
import { colors, sizes } from '@/constants/theme';
import { useDevice } from '@/stores/device';
import { StepNumber } from './StepNumber';
import { JOB_STEP, type Step } from './steps';
import { CoverageBadges } from './UnitFacts';
import { useVisitForm } from './visitForm';

/** Of the step's unit, or of the whole visit for a step that has none. */
export function useAnswerCount({ unit }: Step): AnswerCount {
  const { downloaded } = useVisitForm();
  return useDevice(({ view }) => answerCountOf(view, downloaded, unit && [unit]));
}

export const doneText = ({ done, total }: AnswerCount): string => `${done} of ${total} done`;

function StepTitle({ step, lead }: { step: Step; lead: ReactElement }): ReactElement {
  return (
    <Row>
      {lead}
      <Stack gap="none" grow>
        <Text variant="strong">{step.title}</Text>
        {step.detail ? (
          <Text variant="small" color="muted">
            {step.detail}
          </Text>
        ) : null}
      </Stack>
      <ChevronRightIcon color={colors.inputBorder} size={sizes.icon} />
    </Row>
  );
}

function UnitSummary({ step }: { step: Step }): ReactElement {
  const { downloaded, locked } = useVisitForm();
  const { failed, toFix } = useDevice((engine) => ({
    failed: downloaded.template.items.filter(
      ({ id: itemId, kind }) =>
        kind === 'check' &&
        engine.view.get('entry', entryIdOf({ visitId: downloaded.id, unitId: step.id, itemId }))
          ?.values.value === 'fail',
    ).length,
    toFix: locked
      ? 0
      : unparsedReadingsOf(engine, downloaded.id).filter(({ unitId }) => unitId === step.id).length,
  }));
  const number = downloaded.units.findIndex(({ id }) => id === step.id) + 1;
  const count = useAnswerCount(step);
  return (
    <>
      <StepTitle
        step={step}
        lead={<StepNumber number={number} done={count.done === count.total} />}
      />
      <Row wrap gap="xs">
        {failed > 0 && <Badge tone="danger" icon={XIcon} label={`${failed} failed`} />}
        {toFix > 0 && <Badge tone="warning" label={`${toFix} to fix`} />}
        {step.unit?.equipment && <CoverageBadges unitId={step.id} />}
      </Row>
      <Row>
        <Stack grow aria-hidden>
          <ProgressBar value={count.done} max={count.total} label={step.title} />
        </Stack>
        <Text variant="caption" color="muted">
          {doneText(count)}
        </Text>
      </Row>
    </>
  );
}

interface StepCardsProps {
  steps: Step[];
  current?: Step;
  onOpen: (stepId: string) => void;
}

export function StepCards({ steps, current, onOpen }: StepCardsProps): ReactElement {
  return (
    <Stack gap="sm">
      {steps.map((step) => (
        <Card
          key={step.id}
          outline={step === current ? 'success' : undefined}
          onPress={() => onOpen(step.id)}
        >
          {step.unit ? (
            <UnitSummary step={step} />
          ) : (
            <StepTitle
              step={step}
              lead={<IconTile icon={step.id === JOB_STEP ? MapPinIcon : ClipboardCheckIcon} />}
            />
          )}
        </Card>
      ))}
    </Stack>
  );
}
