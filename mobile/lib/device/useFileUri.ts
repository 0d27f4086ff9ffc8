import { useEffect, useState } from 'react';
import { displayFile } from '@/lib/platform/displayFile';
import type { DisplayedFile } from '@/lib/platform/displayedFile';
import { useOnline } from '@/stores/connection';
import { device, useDevice } from '@/stores/device';

export interface FileUri {
  uri: string | null;
  /** Neither this device nor the server could give the file. It is tried again after each sync. */
  missing: boolean;
}

const LOADING: FileUri = { uri: null, missing: false };

/** An address that an `Image` can show for a file key: from this device, else from the server. */
export function useFileUri(key: string | null | undefined): FileUri {
  const [found, setFound] = useState<{ key: string; file: DisplayedFile | null }>();
  const file = found && found.key === key ? found.file : undefined;
  const online = useOnline();
  const chance = useDevice((engine) => (file === null ? engine.status().lastSyncAt : null));
  const isShown = Boolean(file);

  useEffect(() => {
    if (!key || isShown) return;
    let isWanted = true;
    void device()
      .readFile(key)
      .then((bytes) => (bytes && isWanted ? displayFile(key, bytes) : null))
      .catch(() => null)
      .then((shown) => (isWanted ? setFound({ key, file: shown }) : shown?.release()));
    return () => {
      isWanted = false;
    };
  }, [key, isShown, online, chance]);

  useEffect(() => () => found?.file?.release(), [found]);

  return file === undefined ? LOADING : { uri: file?.uri ?? null, missing: file === null };
}
