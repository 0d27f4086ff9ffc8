import { entryAddressOf, type EntryAddress } from '../../records/fieldWork';
import type { Rev } from '../wire';
import type { DeviceEngine } from './types';

/** What someone typed into an autosaving field that cannot be its value. It is kept as a draft. */
export interface RefusedText {
  text: string;
  message: string;
  /** The rev that the person was looking at when they began. */
  base: Rev;
  /** The value that the text stands in place of. */
  over?: string | null;
}

const FORM_PREFIX = 'typed:';
export const refusedTextForm = (recordType: string, field: string): string =>
  `${FORM_PREFIX}${recordType}.${field}`;

/** Drops what was refused in a visit's answers and times. */
export async function discardRefusedText(engine: DeviceEngine, visitId: string): Promise<void> {
  for (const { formType, recordId } of engine.drafts()) {
    if (formType.startsWith(FORM_PREFIX) && recordId.startsWith(visitId))
      await engine.removeDraft(formType, recordId);
  }
}

export type UnparsedReading = RefusedText & EntryAddress & { entryId: string };

/** A visit's answers that were typed but not accepted. Each must be fixed before completion. */
export function unparsedReadingsOf(engine: DeviceEngine, visitId: string): UnparsedReading[] {
  return engine
    .drafts()
    .filter(({ formType }) => formType === refusedTextForm('entry', 'value'))
    .map(({ recordId, payload }) => ({
      ...(payload as RefusedText),
      ...entryAddressOf(recordId),
      entryId: recordId,
    }))
    .filter((reading) => reading.visitId === visitId);
}
