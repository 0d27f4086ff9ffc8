import {
  forgotPasswordForm,
  resetPasswordForm,
  signInForm,
  signOutsForm,
  signUpForm,
  verifyForm,
} from '@emw/core/records/accounts';
import type { Request } from 'express';
import { refuseIfTroubled } from '../base/outbox/send';
import type { Db } from '../database/db';
import { networkAddressOf, PER_NETWORK_ADDRESS, type RateLimit } from '../middleware/rateLimit';
import {
  sendVerification,
  signIn,
  signUp,
  verificationDeliveryOf,
  verifyEmail,
} from '../services/accounts/accounts';
import { deviceNameOf } from '../services/accounts/deviceNames';
import { resetPassword, sendResetCode } from '../services/accounts/passwordReset';
import { endSessions } from '../services/accounts/sessions';
import { findUser } from '../services/accounts/users';
import { defineRoute } from './define';

const emailIn = (request: Request): string =>
  forgotPasswordForm.safeParse(request.body).data?.email ?? '';

const deviceOf = (request: Request): string | null => deviceNameOf(request.get('user-agent'));

/** Bounds both the mail sent to one person and the guesses that fresh codes would allow. */
export const CODES_PER_PERSON: RateLimit = {
  times: 10,
  minutes: 60,
  by: (request, userId) => userId ?? emailIn(request),
};

// Counted per place too, so that a stranger's guesses cannot lock a technician out, and per
// password, so that a reset ends the wait on every server process.
const wrongPasswordsIn = (db: Db): RateLimit => ({
  times: 15,
  minutes: 15,
  onlyFailures: true,
  async by(request) {
    const email = emailIn(request);
    return `${networkAddressOf(request)} ${email} ${(await findUser(db, email))?.passwordHash}`;
  },
});

export const authRoutes = [
  defineRoute('POST /auth/signup', {
    access: 'public',
    rateLimits: [PER_NETWORK_ADDRESS],
    handle: async ({ dependencies, request, body }) => ({
      token: await signUp(dependencies, signUpForm.parse(body), deviceOf(request)),
    }),
  }),
  defineRoute('POST /auth/verify', {
    access: 'account',
    rateLimits: [PER_NETWORK_ADDRESS],
    handle: ({ dependencies, session, body }) =>
      verifyEmail(dependencies, session.user, verifyForm.parse(body).code),
  }),
  defineRoute('POST /auth/resend', {
    access: 'account',
    rateLimits: [CODES_PER_PERSON],
    handle: async ({ dependencies, session }) =>
      refuseIfTroubled(await sendVerification(dependencies, session.user)),
  }),
  defineRoute('GET /auth/code', {
    access: 'account',
    handle: async ({ db, session }) => ({
      delivery: await verificationDeliveryOf(db, session.user),
    }),
  }),
  defineRoute('POST /auth/signin', {
    access: 'public',
    rateLimits: ({ db }) => [PER_NETWORK_ADDRESS, wrongPasswordsIn(db)],
    handle: async ({ dependencies, request, body }) => ({
      token: await signIn(dependencies, signInForm.parse(body), deviceOf(request)),
    }),
  }),
  defineRoute('POST /auth/signout', {
    access: 'account',
    handle: ({ db, session }) => endSessions(db, [session.tokenHash]),
  }),
  defineRoute('POST /auth/end-sessions', {
    access: 'public',
    rateLimits: [PER_NETWORK_ADDRESS],
    handle: ({ db, body }) => endSessions(db, signOutsForm.parse(body).tokenHashes),
  }),
  defineRoute('POST /auth/forgot', {
    access: 'public',
    rateLimits: [PER_NETWORK_ADDRESS, CODES_PER_PERSON],
    handle: ({ dependencies, body }) =>
      sendResetCode(dependencies, forgotPasswordForm.parse(body).email),
  }),
  defineRoute('POST /auth/reset', {
    access: 'public',
    rateLimits: [PER_NETWORK_ADDRESS],
    handle: async ({ dependencies, request, body }) => ({
      token: await resetPassword(dependencies, resetPasswordForm.parse(body), deviceOf(request)),
    }),
  }),
];
