import type { CarryOutcome } from '@emw/core/sync/device/types';

export const CARRY_PROBLEMS: Record<Exclude<CarryOutcome, 'kept'>, string> = {
  absent: 'The server does not have this file. Ask the office to add it again.',
  cut: 'The download did not finish. Try again with a better signal.',
  no_room: 'This device is too full. Your own work is kept. Free some space, then try again.',
};
