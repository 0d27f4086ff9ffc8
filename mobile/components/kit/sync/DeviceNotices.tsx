import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { isLongUnsent } from '@emw/core/rules/retention';
import { joined } from '@emw/core/utils/text';
import { useAccountNotice } from '@/components/kit/account/useAccountNotice';
import { ReadOnlyNotice } from '@/components/kit/subscription/ReadOnlyNotice';
import { useTrialNotice } from '@/components/kit/subscription/useTrialNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';
import { dismissLostWork, useLostWork } from '@/lib/device/lostWork';
import type { UnsentNote } from '@/lib/device/ownership';
import { formatCount } from '@/lib/format';
import { useNow } from '@/lib/useNow';
import { device, useDevice } from '@/stores/device';
import { useSession, useWriteLock } from '@/stores/session';
import { attempt } from '@/lib/attempt';
import { SaveCopyButton } from './SaveCopyButton';
import { useBacklog } from './useBacklog';

function SaveFailure({ message }: { message: string }): ReactElement {
  const retry = (): void => void attempt('Still not saved', () => device().retrySave());
  return (
    <Banner
      tone="danger"
      title="Your latest changes are not saved"
      message={`${message} Keep the app open until they are saved.`}
      action={
        <>
          <Button label="Try again" variant="danger" onPress={retry} />
          <SaveCopyButton />
        </>
      }
    />
  );
}

function PurgeNotice({ visits, drafts }: { visits: number; drafts: number }): ReactElement {
  const removed = joined(
    [
      drafts > 0 ? formatCount(drafts, 'draft') : null,
      visits > 0 ? formatCount(visits, 'downloaded visit') : null,
    ],
    ' and ',
  );
  return (
    <Banner
      title={`${removed} removed from this device`}
      message="Drafts and downloads are kept for seven days. Work waiting to be sent is never removed."
      onDismiss={() => void attempt('Not dismissed', () => device().dismissPurgeNotice())}
    />
  );
}

const MOST_LOST_LINES = 4;

function LostWork({ items, lines }: UnsentNote): ReactElement {
  const memberId = useSession(({ me }) => me?.member.id ?? '');
  const more = lines.length - MOST_LOST_LINES;
  return (
    <Banner
      tone="danger"
      title={`This browser cleared its storage and lost ${formatCount(items, 'unsent item')}`}
      message="That work had not reached the server. Download your visits and record it again."
      onDismiss={() => dismissLostWork(memberId)}
    >
      <Text variant="small">
        {joined([...lines.slice(0, MOST_LOST_LINES), more > 0 ? `and ${more} more` : null], '\n')}
      </Text>
    </Banner>
  );
}

/** What must be seen whichever screen is open, in a strip above it. */
export function DeviceNotices({ children }: { children: ReactNode }): ReactElement {
  const saveFailure = useDevice((engine) => engine.status().saveFailure);
  const purged = useDevice((engine) => engine.status().purged);
  const lost = useLostWork((state) => state.lost);
  const [warned, setWarned] = useState(false);
  const isOld = isLongUnsent(useBacklog().oldestAt, useNow()) && !warned;
  const accountNotice = useAccountNotice();
  const trialNotice = useTrialNotice();
  const locked = useWriteLock() !== null;
  const isShown = Boolean(
    locked || trialNotice || accountNotice || saveFailure || lost || purged || isOld,
  );
  const insets = useSafeAreaInsets();
  const below = useMemo(() => (isShown ? { ...insets, top: 0 } : insets), [insets, isShown]);

  return (
    <View style={styles.fill}>
      {isShown && (
        <Stack
          role="region"
          aria-label="Notices from this device"
          gap="sm"
          style={[styles.strip, { paddingTop: insets.top + space.sm }]}
        >
          {saveFailure && <SaveFailure message={saveFailure} />}
          {lost && <LostWork {...lost} />}
          {locked && <ReadOnlyNotice />}
          {accountNotice}
          {trialNotice}
          {isOld && (
            <Banner
              tone="warning"
              title="Some work has waited more than six days"
              message="It stays on this device, but the office cannot see it. Connect and sync soon."
              onDismiss={() => setWarned(true)}
            />
          )}
          {purged && <PurgeNotice {...purged} />}
        </Stack>
      )}
      <SafeAreaInsetsContext value={below}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.page },
  strip: { padding: space.sm, backgroundColor: colors.night },
});
