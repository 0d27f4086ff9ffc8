import { base64 } from '@scure/base';
import { useState } from 'react';
import type { SigningOutcome } from '@emw/core/records/fieldWork';
import { REFUSAL_NEEDS_REASON, type Ending } from '@emw/core/sync/device/report/edits';
import { visitScope } from '@emw/core/sync/scopes';
import { newId } from '@/lib/platform/ids';
import { device } from '@/stores/device';

type Problems = Record<'name' | 'ink' | 'note', string | null>;

export interface SigningForm {
  outcome: SigningOutcome;
  signerName: string;
  note: string;
  ink: string | null;
  setOutcome(outcome: SigningOutcome): void;
  setSignerName(name: string): void;
  setNote(note: string): void;
  setInk(ink: string | null): void;
  hasInput: boolean;
  /** Null until the first `check`. */
  errors: Problems | null;
  /** Shows what is missing, and names the first of it. */
  check(): keyof Problems | undefined;
  /** Stores the signature's picture on the way. */
  endingOf(): Promise<Ending>;
}

export function useSigningForm(visitId: string): SigningForm {
  const [outcome, setOutcome] = useState<SigningOutcome>('signed');
  const [signerName, setSignerName] = useState('');
  const [note, setNote] = useState('');
  const [ink, setInk] = useState<string | null>(null);
  const [checked, setChecked] = useState(false);

  const signs = outcome === 'signed';
  const problems = {
    name: signs && !signerName.trim() ? 'Enter the name of the person signing.' : null,
    ink: signs && !ink ? 'Sign in the box first.' : null,
    note: outcome === 'refused' && !note.trim() ? REFUSAL_NEEDS_REASON : null,
  };
  return {
    ...{ outcome, signerName, note, ink, setOutcome, setSignerName, setNote, setInk },
    hasInput: Boolean(ink || signerName.trim() || note.trim()),
    errors: checked ? problems : null,
    check() {
      setChecked(true);
      return (['name', 'note', 'ink'] as const).find((part) => problems[part]);
    },
    async endingOf() {
      if (outcome !== 'signed') return { outcome, outcomeNote: note.trim() };
      const png = base64.decode(ink?.split(',')[1] ?? '');
      const imageKey = await device().addFile(visitScope(visitId), png, 'image/png');
      const signedAt = new Date().toISOString();
      return { outcome, signature: { id: newId(), signerName, imageKey, signedAt } };
    },
  };
}
