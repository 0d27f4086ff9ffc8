import { isAxiosError } from 'axios';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type {
  Me,
  ResetPasswordForm,
  SignInForm,
  SignUpForm,
  WorkspaceSetupForm,
} from '@emw/core/records/accounts';
import type { Role } from '@emw/core/records/define';
import { api } from '@/lib/api/client';
import { postJson } from '@/lib/api/json';
import { problemOf, type Problem } from '@/lib/api/problem';
import {
  knownMe,
  loadSession,
  saveSession,
  SIGNED_OUT,
  watchSavedSession,
  type Session,
} from '@/lib/api/savedSession';
import { isOnline, useConnection } from './connection';
import { useServerAddress } from './serverAddress';

/** Read from storage as the app loads, so a launch needs no network and has no waiting state. */
export const useSession = create<Session>(loadSession);

/** The least that anyone may do, while no member is known. */
export const useRole = (): Role => useSession(({ me }) => me?.member.role ?? 'technician');

const LAPSED = 'Your trial or subscription has ended. Records can be read and exported only.';

/** Why nothing can be created or edited. Only the server's word locks, never this device's clock. */
export const useWriteLock = (): string | null =>
  useSession(({ me }) => (me?.workspace.subscriptionStatus === 'expired' ? LAPSED : null));

function commit(next: Session): void {
  if (JSON.stringify(next) === JSON.stringify(useSession.getState())) return;
  useSession.setState(next);
  saveSession(next);
}

const bearer = (token: string | null): string => `Bearer ${token}`;

function afterRefusal(session: Session, { status, code }: Problem): Session {
  const { me } = session;
  if (status === 401) return me ? { ...session, token: null, expired: true } : SIGNED_OUT;
  if (code === 'member_removed') {
    return { ...session, stage: me ? 'member' : 'no_workspace', removed: true };
  }
  if (status !== 402 || !me) return session;
  return {
    ...session,
    me: { ...me, workspace: { ...me.workspace, subscriptionStatus: 'expired' } },
  };
}

async function sessionOf(token: string, email: string): Promise<Session> {
  const signedIn = { ...SIGNED_OUT, token, email };
  try {
    const { data } = await api.get<Me>('/me', { headers: { Authorization: bearer(token) } });
    if (data.member === null) return { ...signedIn, stage: 'no_workspace' };
    return { ...signedIn, stage: 'member', me: knownMe.parse(data) };
  } catch (error) {
    const problem = problemOf(error);
    if (problem.code === 'email_unverified') return { ...signedIn, stage: 'unverified' };
    if (problem.code !== 'member_removed') throw error;
    const { me } = useSession.getState();
    return afterRefusal({ ...signedIn, me: me?.member.email === email ? me : null }, problem);
  }
}

/** Asks the server who is signed in, with their role and the subscription as they stand. */
export async function refreshSession(): Promise<void> {
  const { token, email } = useSession.getState();
  if (!token || !email) return;
  const next = await sessionOf(token, email);
  if (useSession.getState().token === token) commit(next);
}

// The token and the member change together, so one member's work never travels as another's.
async function enter(path: string, form: { email: string }): Promise<void> {
  const { token } = await postJson<{ token: string }>(path, form);
  commit(await sessionOf(token, form.email));
}

export const signUp = (form: SignUpForm): Promise<void> => enter('/auth/signup', form);

export const signIn = (form: SignInForm): Promise<void> => enter('/auth/signin', form);

export const resetPassword = (form: ResetPasswordForm): Promise<void> => enter('/auth/reset', form);

export const requestPasswordReset = (form: { email: string }): Promise<void> =>
  postJson('/auth/forgot', form);

export const resendCode = (): Promise<void> => postJson('/auth/resend');

export async function verifyEmail(form: { code: string }): Promise<void> {
  await postJson('/auth/verify', form);
  await refreshSession();
}

export async function createWorkspace(form: WorkspaceSetupForm): Promise<void> {
  await postJson('/workspaces', form);
  await refreshSession();
}

/** Ends the session here at once, and on the server if it can be reached. Wipe local data first. */
export async function signOut(): Promise<void> {
  const { token } = useSession.getState();
  commit(SIGNED_OUT);
  if (!token || !isOnline()) return;
  const headers = { Authorization: bearer(token) };
  await api.post('/auth/signout', {}, { headers }).catch(() => undefined);
}

const WITHOUT_TOKEN = /^\/auth\/(signin|signup|forgot|reset)$/;

api.interceptors.request.use(
  (request) => {
    const { token } = useSession.getState();
    if (token && !WITHOUT_TOKEN.test(request.url ?? '')) {
      request.headers.set('Authorization', bearer(token), false);
    }
    return request;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(null, (error: unknown) => {
  const session = useSession.getState();
  // A late answer to an earlier sign-in says nothing about this one.
  if (isAxiosError(error) && error.config?.headers.Authorization === bearer(session.token)) {
    commit(afterRefusal(session, problemOf(error)));
  }
  throw error;
});

// What is known stays in force when the server cannot be asked.
export const refreshQuietly = (): void => void refreshSession().catch(() => undefined);

useConnection.subscribe((now, before) => {
  if (now.serverAnswers && !before.serverAnswers) refreshQuietly();
});
AppState.addEventListener('change', (state) => {
  if (state === 'active' && isOnline()) refreshQuietly();
});
watchSavedSession(() => useSession.setState(loadSession()));

// One server's token is never shown to another.
useServerAddress.subscribe((now, before) => {
  const session = useSession.getState();
  if (now.address === before.address) return;
  commit(session.me ? { ...session, token: null, expired: true } : SIGNED_OUT);
});
