import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { OpenConflict } from '@emw/core/sync/device/types';
import { isFileField, isProse } from '@emw/core/sync/valueText';
import { joined } from '@emw/core/utils/text';
import { historyPathOf } from '@/components/kit/history/historyPath';
import { StoredPicture } from '@/components/kit/photos/StoredPicture';
import { SyncPill } from '@/components/kit/sync/SyncPill';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Layout';
import { goBack, Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/toast';
import { CheckIcon, ClipboardListIcon, HistoryIcon } from '@/constants/icons';
import { radius } from '@/constants/theme';
import { device, useDevice } from '@/stores/device';
import { useWriteLock } from '@/stores/session';
import { ConflictChoice, type ConflictVersion } from './ConflictChoice';
import {
  bylineOf,
  conflictPlace,
  conflictValueText,
  memberNameOf,
  sideNamesOf,
} from './conflictWords';
import { useReview } from './useReview';

function versionOf(conflict: OpenConflict, value: unknown): ConflictVersion {
  const text = conflictValueText(conflict, value);
  if (!isFileField(conflict) || typeof value !== 'string') return { text };
  const preview = (
    <View style={styles.picture}>
      <StoredPicture photo={{ id: value, fileKey: value, caption: null }} fit="contain" />
    </View>
  );
  return { text, preview };
}

export function ConflictReview({ conflict }: { conflict: OpenConflict }): ReactElement {
  const { subject, localBy, serverBy, serverValue, visitId } = conflict;
  const { heldValue, pick, hasMoved, outdatedText, error, choose, confirm } = useReview(conflict);
  const heldBy = useDevice((engine) => memberNameOf(engine, localBy));
  const savedBy = useDevice((engine) => memberNameOf(engine, serverBy));
  const names = useDevice((engine) => sideNamesOf(engine, conflict));
  const toReview = useDevice(({ view }) => view.conflictsToReview().map(({ id }) => id));
  const others = toReview.filter((id) => id !== conflict.id).length;
  const caption = useDevice(
    ({ view }) =>
      conflict.field === 'fileKey' && view.get('photo', conflict.recordId)?.values.caption,
  );
  const lock = useWriteLock();
  const barred = toReview.includes(conflict.id)
    ? lock
    : `Only ${heldBy} or the office can decide this`;
  const areTexts = [heldValue, serverValue].every((value) => value && typeof value === 'string');
  const labels = {
    mine: names.mine.keep,
    server: names.server.keep,
    combined: 'Keep the combined text',
  };

  async function keep(): Promise<void> {
    if (!(await confirm())) return;
    toast.success('Choice saved', 'The other value stays in the history.');
    const [next] = device().view.conflictsToReview();
    if (next) router.replace(`/conflicts/${next.id}`);
    else goBack('/sync');
  }

  return (
    <Screen
      title="Review a conflict"
      subtitle={others > 0 ? `${others} more after this` : undefined}
      back="/conflicts"
      status={<SyncPill />}
      width="form"
      footer={
        <>
          <Button label="Later" variant="secondary" size="large" onPress={() => goBack('/sync')} />
          <Button
            grow
            size="large"
            icon={pick ? CheckIcon : undefined}
            label={pick ? labels[pick.side] : 'Choose a value'}
            disabled={!pick}
            disabledReason={barred}
            onPress={keep}
          />
        </>
      }
    >
      <Stack gap="xs">
        <Text variant="label" color="muted">
          {conflictPlace(conflict)}
        </Text>
        <Text variant="title" level={2}>
          {subject.label}
        </Text>
        <Text variant="small" color="muted">
          This was changed in two places. Both values are kept until someone chooses.
        </Text>
      </Stack>
      {caption ? <Text>Its caption is now “{caption}”.</Text> : null}
      {hasMoved && <Banner tone="warning" message="A value has just changed. Please look again." />}
      <ConflictChoice
        label={subject.label}
        before={conflictValueText(conflict, conflict.baseValue)}
        mine={{
          ...versionOf(conflict, heldValue),
          title: names.mine.title,
          byline: bylineOf(heldBy, conflict.localAt),
        }}
        server={{
          ...versionOf(conflict, serverValue),
          title: names.server.title,
          byline: joined([bylineOf(savedBy, conflict.serverAt), 'Counts for now']),
        }}
        prose={isProse(conflict) && areTexts}
        pick={pick}
        onPick={choose}
        error={error}
      />
      {outdatedText && pick?.side === 'combined' ? (
        <Stack gap="none">
          <Text variant="caption" color="muted">
            What you had combined before the texts changed
          </Text>
          <Text selectable>{outdatedText}</Text>
        </Stack>
      ) : null}
      {error && pick?.side !== 'combined' ? <Banner tone="danger" message={error} /> : null}
      <Row wrap>
        {visitId ? (
          <Button
            label="Open the visit"
            icon={ClipboardListIcon}
            variant="ghost"
            href={`/visits/${visitId}`}
          />
        ) : null}
        <Button label="History" icon={HistoryIcon} variant="ghost" href={historyPathOf(conflict)} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, borderRadius: radius.tile, overflow: 'hidden' },
});
