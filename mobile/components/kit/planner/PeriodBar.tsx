import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { date, required } from '@emw/core/records/fields';
import { FormDate } from '@/components/kit/form/FormDate';
import { FormSheet } from '@/components/kit/form/FormScreen';
import { useSchemaForm } from '@/components/kit/form/useSchemaForm';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { CalendarIcon, ChevronLeftIcon, ChevronRightIcon } from '@/constants/icons';
import { dayOf } from '@/lib/format';
import type { Period } from './usePeriod';

const dateForm = z.object({ day: required('Date', date) });

function DateSheet({ period, onClose }: { period: Period; onClose: () => void }): ReactElement {
  const form = useSchemaForm({
    schema: dateForm,
    initial: { day: period.firstDay },
    offlineReason: null,
    ignoresWriteLock: true,
    submit(chosen) {
      onClose();
      period.show(chosen);
    },
  });
  return (
    <FormSheet form={form} title="Go to date" submitLabel="Go" onClose={onClose}>
      <FormDate form={form} name="day" />
    </FormSheet>
  );
}

/** `inHeader` leaves the board the height that a bar of its own would take. */
export function PeriodBar({
  period,
  inHeader,
}: {
  period: Period;
  inHeader?: boolean;
}): ReactElement {
  const { view, name, show, step } = period;
  const [jumping, setJumping] = useState(false);
  const variant = inHeader ? 'onDark' : 'soft';
  return (
    <Row gap={inHeader ? 'sm' : 'xs'}>
      <IconButton
        icon={ChevronLeftIcon}
        label={`Previous ${view}`}
        variant={variant}
        onPress={() => step(-1)}
      />
      <IconButton
        icon={ChevronRightIcon}
        label={`Next ${view}`}
        variant={variant}
        onPress={() => step(1)}
      />
      <Text
        variant="label"
        color={inHeader ? 'onDark' : 'ink'}
        align="center"
        level={2}
        aria-live="polite"
        style={inHeader ? styles.steady : styles.name}
      >
        {name}
      </Text>
      <IconButton
        icon={CalendarIcon}
        label="Go to date"
        variant={variant}
        onPress={() => setJumping(true)}
      />
      <Button label="Today" variant={variant} onPress={() => show({ day: dayOf() })} />
      {jumping && <DateSheet period={period} onClose={() => setJumping(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  // The arrows stay under the mouse while the name changes.
  steady: { width: 180 },
});
