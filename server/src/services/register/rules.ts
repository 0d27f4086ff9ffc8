import { randomInt } from 'node:crypto';
import type { WriteContext } from '../write/context';
import type { RecordRule } from '../write/recordWrite';

// Crockford's base 32: nothing that reads as something else on a worn label.
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 10;

const newLabelCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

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
