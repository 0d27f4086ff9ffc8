import { useSession } from '@/stores/session';

/** For anyone who is not in a workspace, help is at `/manual`, outside the app's frame. */
export const useHelpHome = (): '/help' | '/manual' =>
  useSession(({ stage }) => (stage === 'member' ? '/help' : '/manual'));
