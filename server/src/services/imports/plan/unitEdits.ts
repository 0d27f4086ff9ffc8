import type { Values } from '@emw/core/records/registry';
import type { FormerValues, Unit } from '../register';
import { changeOf, type Edit } from './edits';
import { keyOf, labelKeyOf } from './keys';
import { DETAILS, detailKeyOf, identifies } from './likeness';
import type { Listing } from './listings';

export function unitValuesOf({ row }: Listing, siteId: string): Values {
  const { name, location, tag, manufacturer, model, serial, installedAt, retired } = row;
  return { siteId, name, location, tag, manufacturer, model, serial, installedAt, retired };
}

/** Only a row with the unit's label code is taken at its word. Any other may be of an older list. */
export function unitChangeOf(
  listing: Listing,
  siteId: string,
  unit: Unit,
  former: FormerValues,
): Edit | undefined {
  const { row, likeness } = listing;
  const wanted = unitValuesOf(listing, siteId);
  if (labelKeyOf(row.qrCode) !== labelKeyOf(unit.qrCode)) {
    for (const detail of DETAILS.filter((one) => one === 'serial' || one === 'tag')) {
      const known = detailKeyOf(detail, unit[detail]);
      const saysLess = identifies(known) && !identifies(likeness[detail]);
      if (saysLess || (known && known === likeness[detail])) wanted[detail] = undefined;
    }
    if (row.installedAt && unit.installedAt?.startsWith(row.installedAt)) {
      wanted.installedAt = undefined;
    }
    if (former.get(unit.id)?.some((name) => keyOf(name) === likeness.name)) wanted.name = undefined;
  }
  return changeOf(row.row, 'equipment', unit, wanted);
}
