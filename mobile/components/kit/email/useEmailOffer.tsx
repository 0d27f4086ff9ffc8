import { useState, type ReactElement } from 'react';
import { printedBy, reportEmailEdit } from '@emw/core/sync/device/report/emails';
import type { Edit } from '@emw/core/sync/device/types';
import { Text } from '@/components/ui/Text';
import { Checkbox } from '@/components/ui/Toggle';
import { newId } from '@/lib/platform/ids';
import { device } from '@/stores/device';
import { AddressField, addressIn, MISTYPED_ADDRESS, usualAddressOf } from './reportAddress';

interface EmailOffer {
  fields: ReactElement;
  /** For beside the button, since the fields may be out of view. */
  reminder: ReactElement | null;
  /** Adds the email to the edits that issue or sign a version. */
  addTo(edits: Edit[]): Promise<Edit[]>;
}

/** A mistyped address never holds up the report: it waits on the list of versions to be mended. */
export function useEmailOffer(visitId: string, disabled: boolean): EmailOffer {
  const [typed, setTyped] = useState(() => usualAddressOf(visitId));
  const [isWanted, setIsWanted] = useState(typed !== '');
  const to = isWanted ? addressIn(typed) : undefined;

  async function addTo(edits: Edit[]): Promise<Edit[]> {
    if (!isWanted) return edits;
    const printed = printedBy(visitId, edits);
    if (to) return [...edits, reportEmailEdit(printed, newId(), to)];
    const id = printed.signatureId ?? printed.reportVersionId;
    // If storage refuses this, it refuses the report too, and that is shown.
    await device()
      .saveDraft(MISTYPED_ADDRESS, id, { typed })
      .catch(() => undefined);
    return edits;
  }

  return {
    addTo,
    fields: (
      <>
        <Checkbox
          label="Email the report"
          hint="The PDF is sent once this device has synced."
          value={isWanted}
          onChange={setIsWanted}
          disabled={disabled}
        />
        {isWanted && <AddressField value={typed} onChange={setTyped} disabled={disabled} />}
      </>
    ),
    reminder: to ? (
      <Text variant="small" color="muted" align="center">
        A copy goes to {to}
      </Text>
    ) : null,
  };
}
