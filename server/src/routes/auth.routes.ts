import {
  forgotPasswordForm,
  resetPasswordForm,
  signInForm,
  signUpForm,
  verifyForm,
} from '@emw/core/records/accounts';
import type { Request } from 'express';
import { networkAddressOf, PER_NETWORK_ADDRESS, type RateLimit } from '../middleware/rateLimit';
import { sendVerification, signIn, signUp, verifyEmail } from '../services/accounts/accounts';
import { resetPassword, sendResetCode } from '../services/accounts/passwordReset';
import { endSession } from '../services/accounts/sessions';
import { defineRoute } from './define';

const emailIn = (request: Request): string =>
  forgotPasswordForm.safeParse(request.body).data?.email ?? '';

/** Bounds both the mail sent to one person and the guesses that fresh codes would allow. */
const CODES_PER_PERSON: RateLimit = {
  times: 10,
  minutes: 60,
  by: (request, userId) => userId ?? emailIn(request),
};

// Counted per place too, so that a stranger's guesses cannot lock a technician out.
const WRONG_PASSWORDS: RateLimit = {
  times: 15,
  minutes: 15,
  onlyFailures: true,
  by: (request) => `${networkAddressOf(request)} ${emailIn(request)}`,
};

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    rateLimits: [PER_NETWORK_ADDRESS],
    handle: async ({ dependencies, body }) => ({
      token: await signUp(dependencies, signUpForm.parse(body)),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    access: 'account',
    rateLimits: [PER_NETWORK_ADDRESS],
    handle: ({ dependencies, session, body }) =>
      verifyEmail(dependencies, session.user, verifyForm.parse(body).code),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/resend',
    access: 'account',
    rateLimits: [CODES_PER_PERSON],
    handle: ({ dependencies, session }) => sendVerification(dependencies, session.user),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    rateLimits: [PER_NETWORK_ADDRESS, WRONG_PASSWORDS],
    handle: async ({ dependencies, body }) => ({
      token: await signIn(dependencies, signInForm.parse(body)),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signout',
    access: 'account',
    handle: ({ db, session }) => endSession(db, session),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/forgot',
    access: 'public',
    rateLimits: [PER_NETWORK_ADDRESS, CODES_PER_PERSON],
    handle: ({ dependencies, body }) =>
      sendResetCode(dependencies, forgotPasswordForm.parse(body).email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset',
    access: 'public',
    rateLimits: [PER_NETWORK_ADDRESS],
    handle: async ({ dependencies, body }) => ({
      token: await resetPassword(dependencies, resetPasswordForm.parse(body)),
    }),
  }),
];
