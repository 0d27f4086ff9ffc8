import { LABEL_ALPHABET, LABEL_CODE_LENGTH } from '@emw/core/rules/labels';
import { randomInt } from 'node:crypto';
import type { WriteContext } from '../write/context';
import type { RecordRule } from '../write/recordWrite';

const newLabelCode = (): string =>
  Array.from(
    { length: LABEL_CODE_LENGTH },
    () => LABEL_ALPHABET[randomInt(LABEL_ALPHABET.length)],
  ).join('');

export const equipmentRule: RecordRule<'equipment'> = ({ role }, writes) => {
  for (const write of writes.filter(({ isNew }) => isNew)) {
    write.after.qrCode = newLabelCode();
    if (role === 'technician' && write.after.retired) {
      write.refuse('forbidden', 'Only the office can retire a unit.', 'retired');
    }
  }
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
