import { deleteDB } from 'idb';
import { lookAtDatabase } from '../device/browserDatabase';
import { claimDatabase, type BrowserStorage } from '../device/browserStorage';
import type { SharedStore, StoreEvents } from '../device/ownership';
import { newId } from './ids';
import { dismissLostNote, noteAsLost, writeUnsentNote } from './unsentNote.web';

/** A tab that stays silent this long is frozen or has crashed, and the owner's token shuts it out. */
const HANDOVER_MS = 2000;
const FOLLOW_MS = 500;
const SIGNS_OF_USE = ['focus', 'pointerdown', 'keydown', 'visibilitychange'];

type TabMessage = 'wanted' | 'released' | 'closed' | 'written';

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
  let following: Promise<void> = Promise.resolve();
  let isBehind = false;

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
    const given = storage;
    await events.release();
    await given?.mend().catch(() => undefined);
    given?.close();
    dropMark();
    tell('released');
  }

  /** A hidden tab need not follow: it takes the store as soon as it is shown. */
  function follow(): void {
    if (isBehind || document.hidden) return;
    isBehind = true;
    following = following.then(async () => {
      await new Promise((resolve) => setTimeout(resolve, FOLLOW_MS));
      isBehind = false;
      await events.changedElsewhere(lookAtDatabase(database)).catch(() => undefined);
    });
  }

  const mend = async (): Promise<void> => storage?.mend();

  channel.onmessage = ({ data }: MessageEvent<TabMessage>) => {
    if (data === 'wanted') void handOver();
    if (data === 'released' || data === 'closed') onReleased?.();
    if (data === 'closed') noticeUse();
    if (data === 'written') follow();
  };
  // The connection is most often lost, or the data cleared, while the page is in the background.
  document.addEventListener(
    'visibilitychange',
    () => void mend().catch(() => undefined),
    listening,
  );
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
      storage = await claimDatabase(database, {
        ousted: () => void handOver(),
        written: () => tell('written'),
        mended: events.damaged,
      });
      if (storage.isNew) noteAsLost(name);
      isOwner = true;
      localStorage.setItem(database, tab);
      return storage;
    },
    mend,
    async destroy() {
      storage?.close();
      writeUnsentNote(name, null);
      dismissLostNote(name);
      localStorage.removeItem(database);
      // A frozen tab can hold the deletion up, and the browser finishes it when that tab lets go.
      await new Promise((resolve, reject) => {
        deleteDB(database, { blocked: resolve }).then(resolve, reject);
      });
    },
    async leave() {
      // Clearing a site's data can end the session before the work has been written back.
      await mend().catch(() => undefined);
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
