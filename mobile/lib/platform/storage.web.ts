import { deleteDB } from 'idb';
import { claimDatabase, type BrowserStorage } from '../device/browserStorage';
import type { SharedStore, StoreEvents } from '../device/ownership';
import { newId } from './ids';

/** A tab that stays silent this long is frozen or has crashed, and the owner's token shuts it out. */
const HANDOVER_MS = 2000;
const SIGNS_OF_USE = ['focus', 'pointerdown', 'keydown', 'visibilitychange'];

type TabMessage = 'wanted' | 'released' | 'closed';

/** Tabs agree over a channel, because browsers offer locks only over HTTPS. */
export function joinStore(name: string, events: StoreEvents): SharedStore {
  const database = `member-${name}`;
  const tab = newId();
  const channel = new BroadcastChannel(database);
  const leaving = new AbortController();
  const listening = { capture: true, signal: leaving.signal };
  let storage: BrowserStorage | undefined;
  let isOwner = false;
  let onReleased: (() => void) | undefined;

  const tell = (message: TabMessage): void => {
    if (!leaving.signal.aborted) channel.postMessage(message);
  };
  // The mark only spares a lone tab the wait for an owner that does not exist.
  const dropMark = (): void => {
    if (localStorage.getItem(database) === tab) localStorage.removeItem(database);
  };
  const noticeUse = (): void => {
    if (!document.hidden) events.inUse();
  };

  async function handOver(): Promise<void> {
    if (!isOwner) return;
    isOwner = false;
    await events.release();
    dropMark();
    tell('released');
  }

  channel.onmessage = ({ data }: MessageEvent<TabMessage>) => {
    if (data === 'wanted') void handOver();
    if (data === 'released' || data === 'closed') onReleased?.();
    if (data === 'closed') noticeUse();
  };
  for (const sign of SIGNS_OF_USE) window.addEventListener(sign, noticeUse, listening);
  window.addEventListener(
    'pagehide',
    () => {
      dropMark();
      if (isOwner) tell('closed');
    },
    listening,
  );

  const untilShown = (): Promise<unknown> =>
    new Promise((shown) => document.addEventListener('visibilitychange', shown, { once: true }));

  let claimedBefore = false;
  return {
    async claim() {
      // A link opened in the background must not take the store from the tab in use.
      if (document.hidden && !claimedBefore) await untilShown();
      claimedBefore = true;
      tell('wanted');
      if (![null, tab].includes(localStorage.getItem(database))) {
        await new Promise<void>((resolve) => {
          onReleased = resolve;
          setTimeout(resolve, HANDOVER_MS);
        });
      }
      storage?.close();
      storage = await claimDatabase(database, () => void handOver());
      isOwner = true;
      localStorage.setItem(database, tab);
      return storage;
    },
    async destroy() {
      storage?.close();
      localStorage.removeItem(database);
      // A frozen tab can hold the deletion up, and the browser finishes it when that tab lets go.
      await new Promise((resolve, reject) => {
        deleteDB(database, { blocked: resolve }).then(resolve, reject);
      });
    },
    leave() {
      storage?.close();
      dropMark();
      tell('released');
      leaving.abort();
      channel.close();
    },
  };
}

/** False when the browser may clear the data to make room, as it always may without HTTPS. */
export const askToKeepStorage = async (): Promise<boolean> =>
  window.isSecureContext && navigator.storage.persist();
