import type { Checklist } from '@emw/core/records/checklists';
import type { TemplateItem } from '@emw/core/records/templates';
import { unparsedReadingsOf, type UnparsedReading } from '@emw/core/sync/device/refusedText';
import type { DeviceEngine, DeviceView } from '@emw/core/sync/device/types';
import { isItemRecorded, type VisitUnit } from '@emw/core/sync/device/visits';

export interface ItemRow {
  item: TemplateItem;
  /** The checklist that begins here, on a unit with several. */
  opens?: Checklist;
}

/** A unit that is not serviced asks nothing more, but what was recorded on it stays in view. */
export function itemRowsOf(view: DeviceView, visitId: string, unit: VisitUnit): ItemRow[] {
  return unit.checklists.flatMap((checklist) =>
    checklist.items
      .filter((item) => !unit.notServiced || isItemRecorded(view, visitId, unit.id, item.id))
      .map((item, at) => ({
        item,
        opens: at === 0 && unit.checklists.length > 1 ? checklist : undefined,
      })),
  );
}

/** Text that was typed for an item which no form shows any more cannot be mended, so it blocks nothing. */
export const readingsToFix = (
  engine: DeviceEngine,
  visitId: string,
  units: VisitUnit[],
): UnparsedReading[] =>
  unparsedReadingsOf(engine, visitId).filter(({ unitId, itemId }) =>
    units.some(
      (unit) =>
        unit.id === unitId &&
        itemRowsOf(engine.view, visitId, unit).some(({ item }) => item.id === itemId),
    ),
  );
