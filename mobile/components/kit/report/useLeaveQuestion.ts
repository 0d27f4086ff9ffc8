import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { confirm } from '@/components/ui/confirm';
import { guardBrowserExits } from '@/lib/platform/browserExits';

const QUESTION = {
  title: 'Leave without finishing?',
  message: 'The signature, name and reason on this screen will be lost. The visit itself is saved.',
  confirmLabel: 'Discard and leave',
  cancelLabel: 'Stay',
  destructive: true,
};

/** A signature is never kept as a draft, since it holds only for the content on this screen. */
export function useLeaveQuestion(hasInput: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasInput, async ({ data }) => {
    if (await confirm(QUESTION)) navigation.dispatch(data.action);
  });
  useEffect(() => (hasInput ? guardBrowserExits(() => confirm(QUESTION)) : undefined), [hasInput]);
}
