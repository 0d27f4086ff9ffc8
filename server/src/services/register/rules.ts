import { LABEL_ALPHABET, LABEL_CODE_LENGTH } from '@emw/core/rules/labels';
import { randomInt } from 'node:crypto';
import type { RecordRule, WriteContext } from '../../base/write/context';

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

/** A visit's photos are everyone's field work; any other photo is its author's and the office's. */
export const photoRule: RecordRule<'photo'> = ({ role, memberId }, writes) => {
  for (const write of role === 'technician' ? writes : []) {
    const { before } = write;
    if (before && before.ownerType !== 'visit' && before.createdBy !== memberId) {
      write.refuse('forbidden', 'Only the office can change a photo that someone else added.');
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
