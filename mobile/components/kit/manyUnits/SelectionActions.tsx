import { getDocumentAsync } from 'expo-document-picker';
import { useState, type ReactElement } from 'react';
import { formatLimit, LIMITS } from '@emw/core/limits';
import { uploadPicked } from '@/components/kit/documents/attachments';
import { RemovalSheet } from '@/components/kit/removing/RemovalSheet';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import * as icons from '@/constants/icons';
import { saveExport } from '@/lib/api/saveExport';
import { attempt } from '@/lib/attempt';
import { formatCount } from '@/lib/format';
import { useOnline } from '@/stores/connection';
import { useRole, useWriteLock } from '@/stores/session';
import { actOn } from './actOn';
import { SelectionForm, type FormAction } from './SelectionForm';
import type { Selection } from './useSelection';

const TOO_MANY = `At most ${formatLimit(LIMITS.selectedUnits)} at a time. Filter the list.`;

interface SelectionActionsProps {
  selection: Selection;
  /** The list is of removed units, which can only be put back. */
  areRemoved: boolean;
}

/** The bar under a list whose units are being selected. */
export function SelectionActions({ selection, areRemoved }: SelectionActionsProps): ReactElement {
  const [open, setOpen] = useState<FormAction | 'menu' | 'remove' | null>(null);
  const [busy, setBusy] = useState(false);
  const online = useOnline();
  const isOffice = useRole() !== 'technician';
  const lock = useWriteLock();
  const { count, query } = selection;
  const units = formatCount(count, 'unit');
  const close = (): void => setOpen(null);

  async function run(failure: string, work: () => Promise<unknown>): Promise<void> {
    close();
    setBusy(true);
    await attempt(failure, work);
    setBusy(false);
  }
  const printLabels = (): Promise<void> =>
    run('The labels could not be made', () => saveExport('/equipment/selection/labels.pdf', query));
  async function attachDocument(): Promise<void> {
    const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!picked) return;
    await run(`${picked.name} was not attached`, async () =>
      actOn(selection, 'documents', await uploadPicked(picked)),
    );
  }

  const change = (title: string, icon: icons.IconType, onPress: () => void): ReactElement | false =>
    isOffice && <ListRow {...{ title, icon, onPress }} disabled={lock !== null} />;
  const limit = count > LIMITS.selectedUnits ? TOO_MANY : null;
  return (
    <Row align="flex-start">
      <Button label="Done" variant="ghost" onPress={selection.stop} />
      <Button
        grow
        label={count === 0 ? 'Select some units' : `Actions for ${units}`}
        busy={busy}
        disabled={count === 0}
        disabledReason={online ? limit : 'Connection needed'}
        onPress={() => setOpen('menu')}
      />
      <Sheet visible={open === 'menu'} title={units} subtitle={lock ?? undefined} onClose={close}>
        {areRemoved ? (
          <ListGroup>
            {change(
              'Put back',
              icons.UndoIcon,
              () => void run('Not put back', () => actOn(selection, 'put-back')),
            )}
          </ListGroup>
        ) : (
          <ListGroup>
            <ListRow
              title="Print labels"
              icon={icons.PrinterIcon}
              onPress={() => void printLabels()}
            />
            {change('Add a plan', icons.RepeatIcon, () => setOpen('plans'))}
            {change('Add cover', icons.ShieldCheckIcon, () => setOpen('coverage'))}
            {change('Attach a document', icons.PaperclipIcon, () => void attachDocument())}
            {change('Move to another site', icons.MapPinIcon, () => setOpen('move'))}
            {change('Remove', icons.TrashIcon, () => setOpen('remove'))}
          </ListGroup>
        )}
      </Sheet>
      {open === 'remove' && (
        <RemovalSheet
          type="equipment"
          name={units}
          openWork={{ path: '/equipment/selection/open-work', params: query }}
          remove={() => actOn(selection, 'remove')}
          onClose={close}
        />
      )}
      {open && open !== 'menu' && open !== 'remove' && (
        <SelectionForm action={open} selection={selection} onClose={close} />
      )}
    </Row>
  );
}
