import { AppState } from 'react-native';
import type { NotificationPage, ReadMark } from '@emw/core/records/notifications';
import { getJson, postJson } from '@/lib/api/json';
import { isOnline } from '@/stores/connection';

export interface Notifier {
  list(page?: { cursor?: string; limit?: number }): Promise<NotificationPage>;
  markRead(mark: ReadMark): Promise<void>;
  /** Calls back when there may be something new to list. Returns the way to stop. */
  subscribe(onNews: () => void): () => void;
}

const POLL_MS = 30_000;

const list: Notifier['list'] = (page) => getJson('/notifications', page);

/** Asks the server while the app is open and online. */
export const pollingNotifier: Notifier = {
  list,
  markRead: (mark) => postJson('/notifications/read', mark),
  subscribe(onNews) {
    let lastSeen: string | undefined;
    async function poll(): Promise<void> {
      if (!isOnline() || AppState.currentState !== 'active') return;
      const seen = JSON.stringify(await list({ limit: 1 }));
      if (seen !== lastSeen) onNews();
      lastSeen = seen;
    }
    // A poll that fails is made good by the next one.
    const timer = setInterval(() => void poll().catch(() => undefined), POLL_MS);
    return () => clearInterval(timer);
  },
};
