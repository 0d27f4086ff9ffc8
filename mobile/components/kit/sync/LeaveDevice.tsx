import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { LogOutIcon, TrashIcon } from '@/constants/icons';
import { problemOf } from '@/lib/api/problem';
import { formatCount } from '@/lib/format';
import { device, useDevice } from '@/stores/device';
import { signOut, useSession } from '@/stores/session';
import { SaveCopyButton } from './SaveCopyButton';
import { SyncNowButton } from './SyncNowButton';
import { useBacklog } from './useBacklog';

const WAYS = {
  signOut: {
    label: 'Sign out',
    icon: LogOutIcon,
    effect: 'Signing out removes your downloaded visits, drafts and photos from this device.',
  },
  clear: {
    label: 'Clear local data',
    icon: TrashIcon,
    effect:
      'This removes your downloaded visits, drafts and photos from this device, and signs you out.',
  },
};

interface LeaveProps {
  way: keyof typeof WAYS;
}

function LeaveSheet({ way, onClose }: LeaveProps & { onClose: () => void }): ReactElement {
  const { label, effect } = WAYS[way];
  const { unsent, waiting } = useBacklog();
  const hasFailed = useDevice((engine) => engine.status().failure !== null);
  const drafts = useDevice((engine) => engine.drafts().length);
  const { removed, expired, unconfirmedIn } = useSession();
  const holdsLostWork = useDevice((engine) => engine.status().holdsLostWork);
  const isCutOff = holdsLostWork || (!removed && (expired || Boolean(unconfirmedIn)));
  const canSync = !removed && !isCutOff && waiting > 0;
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const items = formatCount(unsent, 'unsent item');

  // Ending the session also empties the query cache and removes the token.
  async function leave(): Promise<void> {
    setBusy(true);
    try {
      await device().wipe();
      await signOut();
    } catch (error) {
      setProblem(problemOf(error).message);
      setBusy(false);
    }
  }

  return (
    <Sheet
      visible
      title={`${label}?`}
      onClose={onClose}
      footer={
        <>
          {canSync && <SyncNowButton label="Sync first" />}
          {(unsent > 0 || isCutOff) && <SaveCopyButton withSentWork={isCutOff} />}
          <Button
            label={unsent > 0 ? `Delete ${items} and sign out` : label}
            variant={unsent > 0 ? 'dangerSoft' : 'primary'}
            busy={busy}
            onPress={leave}
          />
          <Button label="Cancel" variant="ghost" onPress={onClose} />
        </>
      }
    >
      {unsent > 0 ? (
        <Banner
          tone="warning"
          title={`${items} would be lost`}
          message={`${hasFailed ? 'The last sync failed. ' : ''}This work is on this device only.`}
        />
      ) : (
        !isCutOff && <Banner tone="success" message="Everything you recorded is on the server." />
      )}
      {isCutOff && (
        <Banner
          tone="warning"
          title="Wait until this device has synced, if you can"
          message="After the server is restored from a backup, this device may hold the only copy of your last seven days."
        />
      )}
      {drafts > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(drafts, 'unfinished draft')} would be lost.`}
        />
      )}
      <Text>{effect}</Text>
      {problem && <Banner tone="danger" title="The data could not be removed" message={problem} />}
    </Sheet>
  );
}

/** Signs out and leaves nothing of the member's behind, after showing what would be lost. */
export function LeaveDevice({ way }: LeaveProps): ReactElement {
  const [asking, setAsking] = useState(false);
  const { label, icon } = WAYS[way];
  return (
    <>
      <Button label={label} icon={icon} variant="secondary" onPress={() => setAsking(true)} />
      {asking && <LeaveSheet way={way} onClose={() => setAsking(false)} />}
    </>
  );
}
