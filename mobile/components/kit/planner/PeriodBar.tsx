import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ChevronLeftIcon, ChevronRightIcon } from '@/constants/icons';
import { dayOf } from '@/lib/format';
import type { Period } from './usePeriod';

export function PeriodBar({
  period: { view, name, show, step },
}: {
  period: Period;
}): ReactElement {
  return (
    <Row>
      <IconButton icon={ChevronLeftIcon} label={`Previous ${view}`} onPress={() => step(-1)} />
      <IconButton icon={ChevronRightIcon} label={`Next ${view}`} onPress={() => step(1)} />
      <Text variant="strong" level={2} aria-live="polite" style={styles.name}>
        {name}
      </Text>
      <Button label="Today" variant="soft" onPress={() => show({ day: dayOf() })} />
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexGrow: 1 } });
