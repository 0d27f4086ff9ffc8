import { joined } from '@emw/core/utils/text';
import type { DeviceEngine, OpenConflict } from '@emw/core/sync/device/types';
import { valueText } from '@emw/core/sync/valueText';
import { DEVICE_WORDING } from '@/lib/device/valueWording';
import { formatDay, formatTime } from '@/lib/format';

export const conflictValueText = (conflict: OpenConflict, value: unknown): string =>
  valueText(conflict, value, DEVICE_WORDING);

export const conflictPlace = ({ subject }: OpenConflict): string =>
  joined([subject.title, subject.unitName === subject.title ? null : subject.unitName]);

export const memberNameOf = ({ view }: DeviceEngine, memberId: string | null): string =>
  view.get('member', memberId ?? '')?.values.name ?? 'A colleague';

export const bylineOf = (name: string, at: string | null): string =>
  joined([name, at && `${formatDay(at)}, ${formatTime(at)}`]);

/** What a side is called on its card, and on the button that keeps it. */
export interface SideName {
  title: string;
  keep: string;
}

/** "Mine" is said only of a value that no other of the two could be taken for. */
export function sideNamesOf(
  engine: DeviceEngine,
  conflict: OpenConflict,
): Record<'mine' | 'server', SideName> {
  const { author, deviceId } = engine.view;
  const { localBy, serverBy, serverDeviceId } = conflict;
  const server = { title: 'The server’s', keep: 'Keep the server’s' };
  const here = { title: 'From this device', keep: 'Keep this device’s' };
  const elsewhere = { title: 'From your other device', keep: 'Keep the other device’s' };
  if (localBy !== author?.memberId) {
    const owner = `${memberNameOf(engine, localBy)}’s`;
    return { mine: { title: owner, keep: `Keep ${owner}` }, server };
  }
  const isSavedHere = serverBy === localBy && serverDeviceId === deviceId;
  if (conflict.deviceId !== deviceId) {
    return { mine: elsewhere, server: isSavedHere ? here : server };
  }
  if (serverBy !== localBy) return { mine: { title: 'Mine', keep: 'Keep mine' }, server };
  if (!isSavedHere) return { mine: here, server: serverDeviceId ? elsewhere : server };
  return {
    mine: { title: 'Your later edit', keep: 'Keep the later edit' },
    server: { title: 'Your earlier edit', keep: 'Keep the earlier edit' },
  };
}
