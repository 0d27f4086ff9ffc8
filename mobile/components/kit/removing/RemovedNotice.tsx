import { useContext, type ReactElement } from 'react';
import { ChangeButton } from '@/components/kit/records/ChangeButton';
import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { toast } from '@/components/ui/toast';
import { TrashIcon, UndoIcon } from '@/constants/icons';
import { useRole } from '@/stores/session';
import { nounOf, PageRecordContext, setRemoved, type Removable } from './removable';

export function PutBackButton({
  record,
  ...button
}: { record: Removable } & Partial<ButtonProps>): ReactElement {
  async function putBack(): Promise<void> {
    await setRemoved(record, false);
    toast.success(`${record.name} was put back`);
  }
  return (
    <ChangeButton label="Put back" icon={UndoIcon} variant="secondary" {...button} send={putBack} />
  );
}

/** Says that the screen's record is out of use, and lets the office put back what caused that. */
export function RemovedNotice(): ReactElement | null {
  const page = useContext(PageRecordContext);
  const isOffice = useRole() !== 'technician';
  const removed = page?.removedWith;
  if (!page || !removed) return null;
  const isItself = removed.id === page.id;
  const noun = nounOf(removed.type);
  return (
    <Banner
      tone="warning"
      icon={TrashIcon}
      title={isItself ? `This ${noun} was removed` : `Its ${noun}, ${removed.name}, was removed`}
      message={`It is left out of lists and search. Nothing was erased${isOffice ? '' : ', and the office can put it back'}.`}
      action={
        isOffice && (
          <PutBackButton record={removed} label={isItself ? 'Put back' : `Put the ${noun} back`} />
        )
      }
    />
  );
}
