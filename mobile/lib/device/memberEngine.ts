import { startAutoSync } from '@emw/core/sync/device/autoSync';
import { openDeviceEngine } from '@emw/core/sync/device/engine';
import type { DeviceEngine } from '@emw/core/sync/device/types';
import { AppState, Platform } from 'react-native';
import { api } from '@/lib/api/client';
import { createSyncTransport } from '@/lib/api/syncTransport';
import { sha256 } from '@/lib/platform/hash';
import { newId } from '@/lib/platform/ids';
import { askToKeepStorage, joinStore } from '@/lib/platform/storage';
import { isOnline, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { EngineHolder } from './engineHolder';
import { followWorkspace } from './followWorkspace';
import { keepUnsentNote } from './lostWork';

function keepInSync(memberId: string, engine: DeviceEngine): () => void {
  const autoSync = startAutoSync(engine, {
    isOnline,
    now: () => Date.now(),
    random: Math.random,
    after(delayMs, run) {
      const timer = setTimeout(run, delayMs);
      return () => clearTimeout(timer);
    },
  });
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') autoSync.wake();
  });
  const stops = [
    autoSync.stop,
    followWorkspace(engine),
    keepUnsentNote(memberId, engine),
    () => foreground.remove(),
    useConnection.subscribe((now, before) => {
      const isBack = now.serverAnswers && !before.serverAnswers && engine.status().failure;
      if (isBack || (now.online && !before.online)) autoSync.wake();
    }),
    useSession.subscribe((now, before) => {
      const isSameMember = now.me?.member.id === before.me?.member.id;
      if (isSameMember && now.token) autoSync.wake();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

/**
 * A member's id is a random UUID that one server made, so it alone keeps members and servers apart,
 * and unsent work is still found after the server has moved to a new address.
 */
export function holderFor(memberId: string): EngineHolder {
  const transport = createSyncTransport(api, { networkCompresses: Platform.OS !== 'web' });
  void askToKeepStorage();
  return new EngineHolder({
    join: (events) => joinStore(memberId, events),
    open: (storage) =>
      openDeviceEngine({ memberId, storage, transport, now: () => Date.now(), newId, sha256 }),
    whileOwning: (engine) => keepInSync(memberId, engine),
  });
}
