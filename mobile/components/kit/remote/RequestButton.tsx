import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { queryClient } from '@/lib/api/queryClient';
import { attempt } from '@/lib/attempt';
import { useOnline } from '@/stores/connection';

interface RequestButtonProps extends Omit<ButtonProps, 'onPress' | 'href' | 'busy'> {
  run: () => Promise<unknown>;
  /** Leads the message when it fails. */
  failure: string;
}

/** Asks something of the server that stays possible after the trial. */
export function RequestButton({
  run,
  failure,
  disabledReason,
  ...button
}: RequestButtonProps): ReactElement {
  const [busy, setBusy] = useState(false);
  const online = useOnline();
  async function press(): Promise<void> {
    setBusy(true);
    // A refusal often means that the screen is out of date.
    if (!(await attempt(failure, run))) void queryClient.invalidateQueries();
    setBusy(false);
  }
  return (
    <Button
      {...button}
      busy={busy}
      disabledReason={online ? disabledReason : 'Connection needed'}
      onPress={press}
    />
  );
}
