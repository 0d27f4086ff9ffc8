import { useEffect, type ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { ClipboardListIcon } from '@/constants/icons';
import { device, useDevice } from '@/stores/device';
import { useVisitForm } from './visitForm';

const MEMO = 'instructions read';

// Failing to remember only shows them once more.
const markRead = (scope: string, text: string | null): void =>
  void device()
    .saveMemo(scope, MEMO, text)
    .catch(() => undefined);

/** Always at the head of the job. On any other step, only while this person has yet to read them. */
export function Instructions({ always = false }: { always?: boolean }): ReactElement | null {
  const { downloaded, scope, locked } = useVisitForm();
  const { instructions } = downloaded.visit;
  const isUnread = useDevice(
    (engine) => instructions !== null && engine.memo(scope, MEMO) !== instructions,
  );
  useEffect(() => {
    if (always && isUnread) markRead(scope, instructions);
  }, [always, isUnread, scope, instructions]);

  if (!instructions || !(always || (isUnread && !locked))) return null;
  return (
    <Banner
      icon={ClipboardListIcon}
      title="Instructions from the office"
      onDismiss={always ? undefined : () => markRead(scope, instructions)}
    >
      <Text selectable>{instructions}</Text>
    </Banner>
  );
}
