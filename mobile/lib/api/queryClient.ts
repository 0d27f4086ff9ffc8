import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { AxiosResponse } from 'axios';
import { AppState } from 'react-native';
import { isOnline, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { api } from './client';
import type { Session } from './savedSession';

// A failed read shows its cause and a retry button at once, not after silent attempts.
export const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

onlineManager.setEventListener((setOnline) => {
  setOnline(isOnline());
  return useConnection.subscribe(({ online }) => setOnline(online));
});

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => listener.remove();
});

function wroteRecords({ config: { method, url = '' }, data }: AxiosResponse): boolean {
  if (method === 'get' || url.startsWith('/auth/')) return false;
  // It replaces the session, so nothing can be read with the one in hand.
  if (data?.token) return false;
  return url !== '/sync' || Boolean(data?.batchId);
}

// One save can change many lists (a visit changes its request's status), so every write refreshes
// whatever is on screen, and no caller has to know which lists those are.
api.interceptors.response.use((response) => {
  if (wroteRecords(response)) void queryClient.invalidateQueries();
  return response;
});

const isLetIn = ({ token, unconfirmedIn }: Session): boolean => Boolean(token) && !unconfirmedIn;

useSession.subscribe((now, before) => {
  const isOtherPerson = now.stage !== before.stage || now.me?.member.id !== before.me?.member.id;
  if (isOtherPerson || now.removed !== before.removed) queryClient.clear();
  // What the former role could read must not stay on screen while it is read again.
  else if (now.me?.member.role !== before.me?.member.role) void queryClient.resetQueries();
  else if (isLetIn(now) && !isLetIn(before)) void queryClient.invalidateQueries();
});
