import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { parseReading } from '@emw/core/rules/readings';
import { unparsedReadingsOf } from '@emw/core/sync/device/refusedText';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { Text } from '@/components/ui/Text';
import { typeScale, type Tone } from '@/constants/theme';
import { formatCount } from '@/lib/format';
import { LayoutIsland } from '@/lib/platform/LayoutIsland';
import { useDeviceAtOnce } from '@/stores/device';
import { DEVICE_MARKS } from './numberMarks';
import { useVisitForm, type VisitForm } from './visitForm';

const SAVING = 'Saving…';

function stateOf(engine: DeviceEngine, { downloaded, scope, locked }: VisitForm): [string, Tone] {
  const { saving, saveFailure } = engine.status();
  if (saveFailure) return ['Not saved', 'danger'];
  if (saving) return [SAVING, 'neutral'];
  if (locked) return ['Read only', 'neutral'];
  const unparsed = unparsedReadingsOf(engine, downloaded.id);
  if (unparsed.some(({ text }) => parseReading(text, DEVICE_MARKS).kind !== 'unfinished')) {
    return [`${formatCount(unparsed.length, 'answer')} to fix`, 'danger'];
  }
  if (unparsed.length > 0) return [`${unparsed.length} unfinished`, 'neutral'];
  return [engine.downloaded(scope)?.firstEditAt === undefined ? '' : 'Saved', 'success'];
}

export function SaveState(): ReactElement {
  const form = useVisitForm();
  const text = useDeviceAtOnce((engine) => stateOf(engine, form)[0]);
  const tone = useDeviceAtOnce((engine) => stateOf(engine, form)[1]);
  return (
    <LayoutIsland style={text.length > SAVING.length ? styles.long : styles.short}>
      <Text testID="save-state" variant="caption" align="right" tone={tone}>
        {text}
      </Text>
    </LayoutIsland>
  );
}

const minHeight = typeScale.caption.lineHeight;
const styles = StyleSheet.create({
  short: { minWidth: 60, minHeight },
  long: { minWidth: 120, minHeight },
});
