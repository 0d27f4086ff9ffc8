import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { periodInput, usualPeriods, type Period } from '@emw/core/business/period';
import { fieldErrorsOf, type FieldErrors } from '@emw/core/records/fields';
import { ChipChoice } from '@/components/ui/Choice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row, Stack } from '@/components/ui/Layout';
import { dayOf, formatDate } from '@/lib/format';
import { CalendarInput } from '@/lib/platform/CalendarInput';

export interface PeriodChoice {
  typed: Period;
  /** Null while what is typed is not a period. */
  period: Period | null;
  errors: FieldErrors;
  onChange: (period: Period) => void;
}

export const formatPeriod = ({ from, to }: Period): string =>
  from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;

/** This month at first. It is kept in the address, so that it survives a reload and Back. */
export function usePeriod(): PeriodChoice {
  const inAddress = periodInput.safeParse(useLocalSearchParams()).data;
  const [typed, setTyped] = useState(() => inAddress ?? (usualPeriods(dayOf())[0] as Period));
  const { data = null, error } = periodInput.safeParse(typed);
  function onChange({ from, to }: Period): void {
    setTyped({ from, to });
    router.setParams({ from, to });
  }
  return { typed, period: data, errors: error ? fieldErrorsOf(error) : {}, onChange };
}

const ENDS = [
  ['from', 'From'],
  ['to', 'To'],
] as const;

export function PeriodPicker({ typed, errors, onChange }: PeriodChoice): ReactElement {
  const options = usualPeriods(dayOf()).map(({ label, ...value }) => ({ label, value }));
  const chosen = options.find(({ value }) => value.from === typed.from && value.to === typed.to);
  return (
    <Stack>
      <ChipChoice
        label="Period"
        scroll
        options={options}
        value={chosen?.value}
        onChange={onChange}
      />
      <Row align="flex-start" style={styles.ends}>
        {ENDS.map(([end, label]) => (
          <Stack key={end} grow>
            <FieldFrame label={label} error={errors[end]}>
              <CalendarInput
                mode="date"
                field={{ label, error: errors[end] }}
                value={typed[end]}
                onChange={(day) => onChange({ ...typed, [end]: day })}
              />
            </FieldFrame>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ ends: { maxWidth: 440 } });
