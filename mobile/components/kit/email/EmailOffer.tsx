import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { printedBy, reportEmailEdit } from '@emw/core/sync/device/report/emails';
import type { Edit } from '@emw/core/sync/device/types';
import { Checkbox } from '@/components/ui/Toggle';
import { newId } from '@/lib/platform/ids';
import { device } from '@/stores/device';
import { AddressField, addressIn, MISTYPED_ADDRESS, usualAddressOf } from './reportAddress';

export interface EmailChoice {
  /** Adds the email to the edits that issue or sign a version. */
  addTo(edits: Edit[]): Promise<Edit[]>;
}

interface EmailOfferProps {
  visitId: string;
  disabled?: boolean;
  ref: Ref<EmailChoice>;
}

/** A mistyped address never holds up the report: it waits on the list of versions to be mended. */
export function EmailOffer({ visitId, disabled, ref }: EmailOfferProps): ReactElement {
  const [typed, setTyped] = useState(() => usualAddressOf(visitId));
  const [isWanted, setIsWanted] = useState(typed !== '');

  useImperativeHandle(ref, () => ({
    async addTo(edits) {
      if (!isWanted) return edits;
      const printed = printedBy(visitId, edits);
      const to = addressIn(typed);
      if (to) return [...edits, reportEmailEdit(printed, newId(), to)];
      const id = printed.signatureId ?? printed.reportVersionId;
      // If storage refuses this, it refuses the report too, and that is shown.
      await device()
        .saveDraft(MISTYPED_ADDRESS, id, { typed })
        .catch(() => undefined);
      return edits;
    },
  }));

  return (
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
  );
}
