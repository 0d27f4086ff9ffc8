import { TRIAL_LIMITS, type TrialLimits } from '@emw/core/rules/trial';
import { join, resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from '../errors';

const wholeNumber = (most: number): z.ZodType<number, string> =>
  z
    .string()
    .refine((text) => /^\d+$/.test(text) && Number(text) <= most, `must be from 0 to ${most}`)
    .transform(Number);

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: `must be an address such as ${example}`, abort: true });

const environment = z
  .object({
    PORT: wholeNumber(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: address(/^https?$/, 'https://service.example.com')
      .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have no path')
      .transform((url) => new URL(url).origin)
      .optional(),
    DATA_DIR: z.string().default('data'),
    BACKUP_DIR: z.string().optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/name')
      .optional(),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
    MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
    SUPPORT_EMAIL: z.email('must be an email address').optional(),
    SIGNUP: z.enum(['open', 'invited'], 'must be open or invited').default('open'),
    TRUST_PROXY: wholeNumber(10).default(0),
    TRIAL_EMAILS_PER_DAY: wholeNumber(1_000_000).default(TRIAL_LIMITS.emailsPerDay),
    TRIAL_STORAGE_MB: wholeNumber(100_000_000).default(TRIAL_LIMITS.storageMegabytes),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  });

export interface Settings {
  port: number;
  host: string;
  publicUrl?: string;
  dataDir: string;
  /** Left out, no daily backup is taken. */
  backupDir?: string;
  databaseUrl?: string;
  smtp?: { url: string; from: string };
  supportEmail?: string;
  signup: 'open' | 'invited';
  trustedProxies: number;
  trialLimits: TrialLimits;
}

/** A blank setting counts as unset. Refusals never quote a value, which may hold a password. */
export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(variables).filter(([, value]) => value);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join()} ${message}.`);
    throw new OperatorError(problems.join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL,
    dataDir: resolve(data.DATA_DIR),
    backupDir: resolve(data.BACKUP_DIR ?? join(data.DATA_DIR, 'backups')),
    databaseUrl: data.DATABASE_URL,
    smtp: data.SMTP_URL ? { url: data.SMTP_URL, from: data.MAIL_FROM! } : undefined,
    supportEmail: data.SUPPORT_EMAIL,
    signup: data.SIGNUP,
    trustedProxies: data.TRUST_PROXY,
    trialLimits: {
      emailsPerDay: data.TRIAL_EMAILS_PER_DAY,
      storageMegabytes: data.TRIAL_STORAGE_MB,
    },
  };
}
