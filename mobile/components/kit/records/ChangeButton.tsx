import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useChange } from './useChange';

/** Sends a change as soon as it is pressed. */
export function ChangeButton({
  send,
  ...button
}: ButtonProps & { send: () => Promise<unknown> }): ReactElement {
  const { busy, blockedReason, run } = useChange();
  return (
    <Button {...button} busy={busy} disabledReason={blockedReason} onPress={() => void run(send)} />
  );
}
