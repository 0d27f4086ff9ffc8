import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { HistoryIcon } from '@/constants/icons';
import { attempt } from '@/lib/attempt';
import { formatDateTime } from '@/lib/format';
import { alreadySavedTitle } from './newRecord';
import type { SchemaForm } from './useSchemaForm';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard what you typed?',
    message: 'It has not been saved, and cannot be brought back.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

export function DraftNotice({ form }: { form: SchemaForm }): ReactElement | null {
  const { draft, alreadySaved, reset } = form;
  if (alreadySaved) {
    const keepOnlyThat = async (): Promise<void> => {
      await alreadySaved.open();
      draft?.forget();
    };
    return (
      <Banner
        tone="warning"
        title={alreadySavedTitle(alreadySaved)}
        message={`If you change this form and save it, you add another ${alreadySaved.noun}. To correct the first, leave this form and edit it.`}
        action={
          <Button
            label="Keep only the first"
            variant="secondary"
            onPress={() => void attempt('Not saved', keepOnlyThat)}
          />
        }
      />
    );
  }
  if (draft?.failed) {
    return (
      <Banner
        tone="warning"
        title="No draft is being kept"
        message="This device could not store it. Save before you leave this form."
      />
    );
  }
  if (!draft?.recoveredAt) return null;
  return (
    <Banner
      icon={HistoryIcon}
      title="Draft recovered"
      message={`What you typed on ${formatDateTime(draft.recoveredAt)} has not been saved yet.`}
      action={
        <Button
          label="Discard draft"
          variant="secondary"
          onPress={() => void confirmDiscard().then((yes) => yes && reset())}
        />
      }
    />
  );
}
