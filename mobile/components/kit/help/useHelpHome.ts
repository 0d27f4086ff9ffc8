import { useSession } from '@/stores/session';

/** For anyone who is not in a workspace, help is at `/manual`, outside the app's frame. */
export const useHelpHome = (): '/help' | '/manual' =>
  useSession(({ stage }) => (stage === 'member' ? '/help' : '/manual'));

/** Where a link to help leads for them. Support needs a sign-in. */
export const publicHelpPathOf = (path: string): string | null =>
  /^\/help(?!\/support)/.test(path) ? path.replace('/help', '/manual') : null;
