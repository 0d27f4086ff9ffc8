import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TemplateItem } from '@emw/core/records/templates';
import type { VisitUnit } from '@emw/core/sync/device/visits';
import { Segmented, type ChoiceOption } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import {
  CameraIcon,
  CheckIcon,
  MinusIcon,
  PackageIcon,
  PenLineIcon,
  XIcon,
} from '@/constants/icons';
import { colors, radius, sizes, space } from '@/constants/theme';
import { FindingSheet } from './Notes';
import { PartSheet } from './Parts';
import type { TypedField } from './useTypedField';
import { useVisitForm } from './visitForm';
import { VisitCamera } from './VisitPhotos';

const RESULTS: ChoiceOption<string>[] = [
  { value: 'pass', label: 'Pass', icon: CheckIcon, tone: 'success' },
  { value: 'fail', label: 'Fail', icon: XIcon, tone: 'danger' },
  { value: 'na', label: 'N/A', icon: MinusIcon, tone: 'neutral' },
];

const FOLLOW_UPS = [
  { name: 'Photo', icon: CameraIcon },
  { name: 'Finding', icon: PenLineIcon },
  { name: 'Part', icon: PackageIcon },
] as const;

interface CheckAnswerProps {
  item: TemplateItem;
  unit: VisitUnit;
  answer: TypedField;
}

export function CheckAnswer({ item, unit, answer }: CheckAnswerProps): ReactElement {
  const { locked } = useVisitForm();
  const [open, setOpen] = useState<(typeof FOLLOW_UPS)[number]['name'] | null>(null);
  const close = (): void => setOpen(null);
  return (
    <>
      <Segmented
        large
        label={item.label}
        options={RESULTS}
        value={answer.text}
        onChange={answer.choose}
        disabled={locked}
      />
      {answer.text === 'fail' && !locked && (
        <Row>
          {FOLLOW_UPS.map(({ name, icon: Icon }) => (
            <Tappable
              key={name}
              aria-label={`Add ${name.toLowerCase()}: ${item.label}`}
              onPress={() => setOpen(name)}
              style={styles.followUp}
            >
              <Icon color={colors.danger} size={sizes.icon} />
              <Text variant="caption" align="center">
                Add {name.toLowerCase()}
              </Text>
            </Tappable>
          ))}
        </Row>
      )}
      {open === 'Photo' && <VisitCamera unit={unit} caption={item.label} onClose={close} />}
      {open === 'Finding' && <FindingSheet unit={unit} about={item.label} onClose={close} />}
      {open === 'Part' && <PartSheet unit={unit} onClose={close} />}
    </>
  );
}

const styles = StyleSheet.create({
  followUp: {
    flex: 1,
    minHeight: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.dangerSoft,
  },
});
