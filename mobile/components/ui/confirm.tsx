import type { ReactElement } from 'react';
import { create } from 'zustand';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Delete photo". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useOpenQuestion = create<{ open?: Question & { resolve: (yes: boolean) => void } }>(
  () => ({}),
);

function answer(yes: boolean): void {
  useOpenQuestion.getState().open?.resolve(yes);
  useOpenQuestion.setState({ open: undefined });
}

/** Asks a yes-or-no question on every platform; `Alert.alert` does nothing in a browser. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useOpenQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmHost(): ReactElement | null {
  const { open } = useOpenQuestion();
  if (!open) return null;
  return (
    <Sheet
      visible
      title={open.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={open.confirmLabel}
            size="large"
            variant={open.destructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={open.cancelLabel ?? 'Cancel'}
            variant="ghost"
            onPress={() => answer(false)}
          />
        </>
      }
    >
      {open.message ? <Text>{open.message}</Text> : null}
    </Sheet>
  );
}
