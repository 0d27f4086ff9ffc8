import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { ChevronRightIcon, CircleAlertIcon, GitMergeIcon } from '@/constants/icons';
import { radius, sizes, space, tones } from '@/constants/theme';
import { useDevice } from '@/stores/device';
import type { FieldAddress } from './useTypedField';

export const historyPath = (
  visitId: string,
  { recordType, recordId, field }: FieldAddress,
): string =>
  `/visits/${visitId}/history?recordType=${recordType}&recordId=${encodeURIComponent(recordId)}&field=${field}`;

interface MarkProps {
  tone: 'warning' | 'danger';
  text: string;
  href: string;
  onLeave?: () => void;
}

function Mark({ tone, text, href, onLeave }: MarkProps): ReactElement {
  const Icon = tone === 'warning' ? GitMergeIcon : CircleAlertIcon;
  const { ink, soft } = tones[tone];
  const open = (): void => {
    onLeave?.();
    router.push(href);
  };
  return (
    <Tappable href={href} onPress={open} style={[styles.mark, { backgroundColor: soft }]}>
      <Icon color={ink} size={sizes.icon} />
      <Stack grow>
        <Text variant="label" tone={tone}>
          {text}
        </Text>
      </Stack>
      <ChevronRightIcon color={ink} size={sizes.icon} />
    </Tappable>
  );
}

type FieldMarksProps = Omit<FieldAddress, 'field'> &
  Pick<MarkProps, 'onLeave'> & {
    /** Left out, any field of the record counts. */
    field?: string;
  };

/** Says that a field has an open conflict or a change that the server refused, and leads there. */
export const FieldMarks = memo(function FieldMarks({
  recordType,
  recordId,
  field,
  onLeave,
}: FieldMarksProps): ReactElement {
  const { conflictId, canDecide, rejection } = useDevice((engine) => {
    const isHere = (other: FieldAddress): boolean =>
      other.recordId === recordId && (field ?? other.field) === other.field;
    const states = engine.view.get(recordType, recordId)?.states ?? {};
    const isRejected = Object.values(states).includes('rejected');
    const toReview = engine.view.conflictsToReview().find(isHere);
    return {
      conflictId: (toReview ?? engine.view.conflicts().find(isHere))?.id,
      canDecide: toReview !== undefined,
      rejection: isRejected ? engine.unsent().rejected.find(isHere)?.message : undefined,
    };
  });
  return (
    <>
      {conflictId && (
        <Mark
          tone="warning"
          text={`Changed in two places. ${canDecide ? 'Review' : 'See both values'}`}
          href={`/conflicts/${conflictId}`}
          onLeave={onLeave}
        />
      )}
      {rejection && (
        <Mark tone="danger" text={`Not accepted: ${rejection}`} href="/sync" onLeave={onLeave} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  mark: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.tile,
  },
});
