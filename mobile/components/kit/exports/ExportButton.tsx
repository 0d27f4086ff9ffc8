import { useState, type ReactElement } from 'react';
import { attempt } from '@/lib/attempt';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { DownloadIcon } from '@/constants/icons';
import { useOnline } from '@/stores/connection';

interface ExportButtonProps extends Omit<ButtonProps, 'onPress' | 'href' | 'busy'> {
  run: () => Promise<unknown>;
  /** Leads the message when it fails. */
  failure?: string;
}

/** A step of an export. It needs a connection, and stays available after the trial. */
export function ExportButton({
  run,
  failure = 'The export could not be made',
  disabledReason,
  ...button
}: ExportButtonProps): ReactElement {
  const [busy, setBusy] = useState(false);
  const online = useOnline();
  async function press(): Promise<void> {
    setBusy(true);
    await attempt(failure, run);
    setBusy(false);
  }
  return (
    <Button
      icon={DownloadIcon}
      {...button}
      busy={busy}
      disabledReason={online ? disabledReason : 'Connection needed'}
      onPress={press}
    />
  );
}
