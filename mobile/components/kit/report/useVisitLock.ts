import * as z from 'zod';
import { VISIT_RECORD_TYPES } from '@emw/core/records/visitRecords';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { recordsOfVisit } from '@emw/core/sync/device/visits';
import { newId } from '@/lib/platform/ids';
import { device, useDevice } from '@/stores/device';

const CORRECTION_FORM = 'correction';
const draftVersion = z.object({ id: z.string(), correctionReason: z.string() });
export type DraftVersion = z.output<typeof draftVersion>;

/** The open correction. It names its version's id, so issuing that version closes it in one write. */
export function draftVersionOf(engine: DeviceEngine, visitId: string): DraftVersion | null {
  const draft = draftVersion.safeParse(engine.draft(CORRECTION_FORM, visitId)?.payload).data;
  return draft && !engine.view.get('report', draft.id) ? draft : null;
}

export const correctionOpenedAt = (engine: DeviceEngine, visitId: string): number =>
  engine.draft(CORRECTION_FORM, visitId)?.savedAt ?? 0;

export const openCorrection = (visitId: string, correctionReason: string): Promise<void> =>
  device().saveDraft(CORRECTION_FORM, visitId, { id: newId(), correctionReason });

export const closeCorrection = (visitId: string): Promise<void> =>
  device().removeDraft(CORRECTION_FORM, visitId);

export const isIssued = ({ view }: DeviceEngine, visitId: string): boolean =>
  view.where('report', 'visitId', visitId).length > 0;

/** True once a version is issued, until "Correct" opens a draft of the next. */
export const useVisitLock = (visitId: string): boolean =>
  useDevice((engine) => isIssued(engine, visitId) && !draftVersionOf(engine, visitId));

/** Keeps its identity until one of the visit's records changes, and not just through a step of a sync. */
export const useVisitRecords = (visitId: string): unknown[] =>
  useDevice(({ view }) => [
    view.get('visit', visitId),
    ...VISIT_RECORD_TYPES.map((type) => recordsOfVisit(view, type, visitId)),
  ]);
