import type { Session } from '@/lib/api/savedSession';

/** Where someone belongs, by how far they have come. */
export const STAGE_SCREENS: Record<Session['stage'], string> = {
  signed_out: '/sign-in',
  unverified: '/verify',
  no_workspace: '/setup',
  unconfirmed: '/waiting',
  member: '/day',
};
