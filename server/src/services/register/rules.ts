import { LABEL_ALPHABET, LABEL_CODE_LENGTH } from '@emw/core/rules/labels';
import { randomInt } from 'node:crypto';
import type { RecordRule, WriteContext } from '../../base/write/context';

const newLabelCode = (): string =>
  Array.from(
    { length: LABEL_CODE_LENGTH },
    () => LABEL_ALPHABET[randomInt(LABEL_ALPHABET.length)],
  ).join('');

export const equipmentRule: RecordRule<'equipment'> = (_context, writes) => {
  for (const { after } of writes.filter(({ isNew }) => isNew)) after.qrCode = newLabelCode();
};

/** Work sent from a device is accepted even if its unit has moved since; a form is told at once. */
export const unitsElsewhere = (
  { rows, deviceId }: WriteContext,
  siteId: string,
  unitIds: string[],
  earlierIds: string[] = [],
): boolean =>
  !deviceId &&
  unitIds.some((id) => !earlierIds.includes(id) && rows.get('equipment', id)?.siteId !== siteId);
