import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Editable } from '@emw/core/records/registry';
import { ME_SCOPE } from '@emw/core/sync/scopes';
import { toast } from '@/components/ui/toast';
import { photosChosenWhileStopped } from '@/lib/platform/choosePhotos';
import { newId } from '@/lib/platform/ids';
import { PHOTO_MIME } from '@/lib/platform/photoFile';
import { device } from '@/stores/device';
import { keepPhotos, type KeepPhoto } from './usePhotoIntake';

/** What new photos belong to. */
export interface PhotoTarget extends Pick<
  Editable<'photo'>,
  'ownerType' | 'ownerId' | 'equipmentId' | 'caption'
> {
  scope: string;
}

interface Interruption {
  path: string;
  target: PhotoTarget;
}

const MEMO = 'addingPhoto';
const ignore = (): void => undefined;

const keepOnDevice =
  ({ scope, ...owner }: PhotoTarget): KeepPhoto =>
  async (bytes) => {
    const fileKey = await device().addFile(scope, bytes, PHOTO_MIME);
    const values = { ...owner, fileKey, mime: PHOTO_MIME, takenAt: new Date().toISOString() };
    await device().edit({ scope, recordType: 'photo', recordId: newId(), values });
  };

const remember = (interruption: Interruption | null): Promise<void> =>
  device().saveMemo(ME_SCOPE, MEMO, interruption).catch(ignore);

/**
 * Queues photos for sync. Android may stop the app while a camera or picker is open, so for as long
 * as the caller is mounted the device also remembers where to come back to.
 */
export function useDevicePhotos(target: PhotoTarget): KeepPhoto {
  const opened = useRef({ path: usePathname(), target });
  useEffect(() => {
    void remember(opened.current);
    return () => void remember(null);
  }, []);
  return keepOnDevice(target);
}

async function resume(launchPath: string): Promise<void> {
  const interruption = device().memo(ME_SCOPE, MEMO) as Interruption | null | undefined;
  if (!interruption) return;
  await remember(null);
  if (launchPath !== interruption.path) router.push(interruption.path);
  const sources = await photosChosenWhileStopped().catch(() => []);
  const problems = await keepPhotos(sources, keepOnDevice(interruption.target));
  if (problems.length > 0) toast.error('Not every photo was added', problems.join(' '));
}

/** At launch, reopens the screen that was adding a photo, with anything picked meanwhile. */
export function ResumeInterruptedPhoto(): null {
  const path = usePathname();
  const hasLooked = useRef(false);
  useEffect(() => {
    // The start address is about to redirect, which would replace the reopened screen.
    if (path === '/' || hasLooked.current) return;
    hasLooked.current = true;
    void resume(path);
  }, [path]);
  return null;
}
