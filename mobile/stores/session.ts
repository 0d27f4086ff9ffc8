import { isAxiosError, type AxiosRequestConfig } from 'axios';
import { AppState } from 'react-native';
import { create } from 'zustand';
import {
  ROLE_HEADER,
  type Me,
  type ResetPasswordForm,
  type SignInForm,
  type SignUpForm,
  type WorkspaceSetupForm,
} from '@emw/core/records/accounts';
import type { Role } from '@emw/core/records/define';
import { api } from '@/lib/api/client';
import { postJson } from '@/lib/api/json';
import { problemOf } from '@/lib/api/problem';
import {
  knownMe,
  loadSession,
  saveSession,
  SIGNED_OUT,
  watchSavedSession,
  type Session,
} from '@/lib/api/savedSession';
import { afterRefusal, membershipIn } from '@/lib/api/sessionRefusals';
import { endOnServer, sendSignOuts } from '@/lib/api/signOuts';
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

/** `memberId` is the membership that the token stands for, whether or not it may be used. */
async function identify(
  token: string,
  email: string,
): Promise<{ next: Session; memberId?: string }> {
  const signedIn = { ...SIGNED_OUT, token, email };
  try {
    const { data } = await api.get<Me>('/me', { headers: { Authorization: bearer(token) } });
    const known = { ...signedIn, email: data.account.email };
    if (data.member === null) return { next: { ...known, stage: 'no_workspace' } };
    const next: Session = { ...known, stage: 'member', me: knownMe.parse(data), ...data.waiting };
    return { next, memberId: data.member.id };
  } catch (error) {
    if (problemOf(error).code === 'email_unverified') {
      return { next: { ...signedIn, stage: 'unverified' } };
    }
    const { memberId } = membershipIn(error);
    if (!memberId) throw error;
    return { next: afterRefusal({ ...signedIn, me: useSession.getState().me }, error), memberId };
  }
}

/** Asks the server who is signed in, with their role and the subscription as they stand. */
export async function refreshSession(): Promise<void> {
  const { token, email } = useSession.getState();
  if (!token || !email) return;
  const { next } = await identify(token, email);
  if (useSession.getState().token === token) commit(next);
}

// The token and the member change together, so one member's work never travels as another's.
async function enter(path: string, form: { email: string }): Promise<void> {
  const { token } = await postJson<{ token: string }>(path, form);
  const { next, memberId } = await identify(token, form.email);
  const { me } = useSession.getState();
  // Going on as another member would put this one's unsent work out of sight.
  if (me && me.member.id !== memberId) {
    void endOnServer(token);
    throw new Error(
      `This device holds ${me.member.name}’s work for ${me.workspace.name}, which that account cannot send. To use it here, go back and sign out first.`,
    );
  }
  commit(next);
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
  if (token) await endOnServer(token);
}

/** Goes on with the session that the server gave on leaving a workspace. Wipe local data first. */
export async function moveOn(token: string): Promise<void> {
  commit({ ...SIGNED_OUT, stage: 'no_workspace', token, email: useSession.getState().email });
  await refreshSession();
}

const WITHOUT_TOKEN = /^\/auth\/(signin|signup|forgot|reset|end-sessions)$/;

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

// What is known stays in force when the server cannot be asked.
export const refreshQuietly = (): void => void refreshSession().catch(() => undefined);

// A late answer to an earlier sign-in says nothing about this one.
const isOfThisSession = (request?: AxiosRequestConfig): boolean =>
  request?.headers?.Authorization === bearer(useSession.getState().token);

api.interceptors.response.use(
  (response) => {
    const role: unknown = response.headers[ROLE_HEADER];
    const hasNewRole = role && role !== useSession.getState().me?.member.role;
    if (hasNewRole && response.config.url !== '/me') refreshQuietly();
    return response;
  },
  (error: unknown) => {
    if (isAxiosError(error) && isOfThisSession(error.config)) {
      commit(afterRefusal(useSession.getState(), error));
      if (problemOf(error).code === 'forbidden') refreshQuietly();
    }
    throw error;
  },
);

useConnection.subscribe((now, before) => {
  if (now.serverAnswers && !before.serverAnswers) refreshQuietly();
  if (now.online) void sendSignOuts();
});
AppState.addEventListener('change', (state) => {
  if (state !== 'active' || !isOnline()) return;
  refreshQuietly();
  void sendSignOuts();
});
watchSavedSession(() => useSession.setState(loadSession()));

// One server's token is never shown to another.
useServerAddress.subscribe((now, before) => {
  const session = useSession.getState();
  if (now.address === before.address) return;
  commit(session.me ? { ...session, token: null, expired: true } : SIGNED_OUT);
});
