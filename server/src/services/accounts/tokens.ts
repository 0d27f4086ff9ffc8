import { createHash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** A token is too random to guess, so a fast hash protects it well enough. */
export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('hex');
