import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { HistoryIcon } from '@/constants/icons';
import { formatDateTime } from '@/lib/format';
import type { SchemaForm } from './useSchemaForm';

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: 'Discard what you typed?',
    message: 'It has not been saved, and cannot be brought back.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

export function DraftNotice({ form: { draft, reset } }: { form: SchemaForm }): ReactElement | null {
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
