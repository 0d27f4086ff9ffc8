import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { RefreshCwIcon } from '@/constants/icons';
import { useOnline } from '@/stores/connection';
import { device } from '@/stores/device';

/** What went wrong stays in the engine's status, for the screen around the button to show. */
export function SyncNowButton(look: Partial<Pick<ButtonProps, 'label' | 'size'>>): ReactElement {
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  async function sync(): Promise<void> {
    setBusy(true);
    await device().sync();
    setBusy(false);
  }
  return (
    <Button
      label="Sync now"
      {...look}
      icon={RefreshCwIcon}
      busy={busy}
      disabledReason={online ? null : 'Connection needed to sync'}
      onPress={sync}
    />
  );
}
