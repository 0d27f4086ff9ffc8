import { useContext, useState, type ReactElement } from 'react';
import { isRemovable } from '@emw/core/records/removal';
import { WriteButton } from '@/components/kit/records/WriteButtons';
import { Row } from '@/components/ui/Layout';
import { toast } from '@/components/ui/toast';
import { TrashIcon } from '@/constants/icons';
import { useRole } from '@/stores/session';
import { addressOf, nounOf, PageRecordContext, setRemoved, type Removable } from './removable';
import { RemovalSheet } from './RemovalSheet';

interface RemoveButtonProps {
  name: string;
  onRemoved?: () => void;
}

/** For the screen's record, if it is one that this member can remove. */
export function RemoveButton({ name, onRemoved }: RemoveButtonProps): ReactElement | null {
  const page = useContext(PageRecordContext);
  const isOffice = useRole() !== 'technician';
  const [asking, setAsking] = useState(false);
  if (!page || page.removedWith || !isOffice) return null;
  const { type, id } = page;
  if (type !== 'template' && !isRemovable(type)) return null;
  const record: Removable = { type, id, name };

  async function remove(): Promise<void> {
    await setRemoved(record, true);
    toast.success(`${name} was removed`);
    onRemoved?.();
  }
  return (
    <Row justify="flex-end">
      <WriteButton
        label={`Remove ${nounOf(type)}`}
        icon={TrashIcon}
        variant="dangerSoft"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RemovalSheet
          {...{ type, name, remove }}
          openWork={type === 'part' ? null : { path: `${addressOf(type, id)}/open-work` }}
          onClose={() => setAsking(false)}
        />
      )}
    </Row>
  );
}
