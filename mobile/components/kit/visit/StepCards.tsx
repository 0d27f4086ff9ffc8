import { useState, type ReactElement } from 'react';
import { NOT_SERVICED } from '@emw/core/records/checklists';
import { entryIdOf } from '@emw/core/records/fieldWork';
import { joined } from '@emw/core/utils/text';
import { answerCountOf, type AnswerCount, type VisitUnit } from '@emw/core/sync/device/visits';
import { matchingOptions } from '@/components/kit/form/options';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { InPortions } from '@/components/ui/InPortions';
import { Row, Stack } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useIsPastFirstDraw } from '@/components/ui/useIsPastFirstDraw';
import {
  BanIcon,
  ChevronRightIcon,
  ClipboardCheckIcon,
  MapPinIcon,
  SearchIcon,
  XIcon,
} from '@/constants/icons';
import { colors, sizes } from '@/constants/theme';
import { useDevice } from '@/stores/device';
import { StepNumber } from './StepNumber';
import { JOB_STEP, WRAP_UP_STEP, type Step } from './steps';
import { CoverageBadges } from './UnitFacts';
import { readingsToFix } from './unitRows';
import { useVisitForm } from './visitForm';

const SEARCH_FROM = 12;
const DRAWN_FIRST = 2;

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

function UnitSummary({ step, unit }: { step: Step; unit: VisitUnit }): ReactElement {
  const { downloaded, locked } = useVisitForm();
  const { failed, toFix } = useDevice((engine) => ({
    failed: unit.items.filter(
      ({ id: itemId, kind }) =>
        kind === 'check' &&
        engine.view.get('entry', entryIdOf({ visitId: downloaded.id, unitId: step.id, itemId }))
          ?.values.value === 'fail',
    ).length,
    toFix: locked ? 0 : readingsToFix(engine, downloaded.id, [unit]).length,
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
        {unit.notServiced && <Badge tone="warning" icon={BanIcon} label={NOT_SERVICED.label} />}
        {failed > 0 && <Badge tone="danger" icon={XIcon} label={`${failed} failed`} />}
        {toFix > 0 && <Badge tone="warning" label={`${toFix} to fix`} />}
        {unit.equipment && <CoverageBadges unitId={step.id} />}
      </Row>
      {!unit.notServiced && (
        <Row>
          <Stack grow aria-hidden>
            <ProgressBar value={count.done} max={count.total} label={step.title} />
          </Stack>
          <Text variant="caption" color="muted">
            {doneText(count)}
          </Text>
        </Row>
      )}
    </>
  );
}

interface StepCardsProps {
  steps: Step[];
  current?: Step;
  onOpen: (stepId: string) => void;
}

export function StepCards({ steps, current, onOpen }: StepCardsProps): ReactElement {
  const [search, setSearch] = useState('');
  const units = steps.flatMap((step) => {
    const { tag, serial } = step.unit?.equipment ?? {};
    const detail = joined([step.detail, tag, serial]);
    return step.unit ? { value: step.id, label: step.title, detail, step } : [];
  });
  const found = matchingOptions(units, search).map(({ step }) => step);
  const isOpen = useIsPastFirstDraw();
  const cardOf = (step: Step): ReactElement => (
    <Card
      key={step.id}
      outline={step === current ? 'success' : undefined}
      onPress={() => onOpen(step.id)}
    >
      {step.unit ? (
        <UnitSummary step={step} unit={step.unit} />
      ) : (
        <StepTitle
          step={step}
          lead={<IconTile icon={step.id === JOB_STEP ? MapPinIcon : ClipboardCheckIcon} />}
        />
      )}
    </Card>
  );
  return (
    <Stack gap="sm">
      {steps.filter(({ id }) => id === JOB_STEP).map(cardOf)}
      {units.length >= SEARCH_FROM && (
        <TextField
          label="Find a unit"
          hideLabel
          placeholder="Find a unit"
          icon={SearchIcon}
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {found.length === 0 && <Text color="muted">Nothing found.</Text>}
      <InPortions items={isOpen ? found : found.slice(0, DRAWN_FIRST)}>{cardOf}</InPortions>
      {steps.filter(({ id }) => id === WRAP_UP_STEP).map(cardOf)}
    </Stack>
  );
}
