import { joined } from '@emw/core/utils/text';
import * as icons from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { useOnline } from '@/stores/connection';
import { useDevice } from '@/stores/device';
import { useBacklog, useConflictCount } from './useBacklog';

export interface SyncState {
  label: string;
  tone: Tone;
  icon: icons.IconType;
}

/** The one thing most worth knowing about this device's work, gravest first. */
export function useSyncState(): SyncState {
  const online = useOnline();
  const { waiting, stuck } = useBacklog();
  const toReview = useConflictCount() + stuck;
  const { unsaved, saving, busy, failed, hasSynced } = useDevice((engine) => {
    const status = engine.status();
    return {
      unsaved: status.saveFailure !== null,
      // A count that is already up stays up, or the pill would flicker with every keystroke.
      saving: status.saving && status.waitingChanges === 0,
      busy: status.busy,
      failed: status.failure !== null,
      hasSynced: status.lastSyncAt !== null,
    };
  });

  if (unsaved) return { label: 'Not saved', tone: 'danger', icon: icons.CircleAlertIcon };
  if (!online) {
    const detail =
      (saving && 'saving') ||
      (toReview > 0 && `${toReview} to review`) ||
      (waiting > 0 && `${waiting} waiting`);
    const tone = toReview > 0 ? 'warning' : 'neutral';
    return { label: joined(['Offline', detail || null]), tone, icon: icons.CloudOffIcon };
  }
  if (saving) return { label: 'Saving', tone: 'info', icon: icons.HardDriveIcon };
  // The check for news each minute passes without a flicker.
  if (busy && (waiting > 0 || !hasSynced)) {
    return { label: 'Syncing', tone: 'info', icon: icons.RefreshCwIcon };
  }
  if (toReview > 0) {
    return { label: `${toReview} to review`, tone: 'warning', icon: icons.GitMergeIcon };
  }
  if (waiting > 0) {
    const tone = failed ? 'warning' : 'info';
    return { label: `${waiting} waiting`, tone, icon: icons.CloudUploadIcon };
  }
  if (failed || !hasSynced)
    return { label: 'Not synced', tone: 'warning', icon: icons.CloudOffIcon };
  return { label: 'All synced', tone: 'success', icon: icons.CloudCheckIcon };
}
