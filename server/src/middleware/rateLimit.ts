import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { promisify } from 'node:util';
import { ApiError } from '../errors';

export interface RateLimit {
  times: number;
  minutes: number;
  /** Whose attempts are counted together. */
  by(request: Request, userId: string | undefined): string | Promise<string>;
  onlyFailures?: true;
}

export const networkAddressOf = (request: Request): string => ipKeyGenerator(request.ip ?? '');

/** A backstop, set far above what a whole office behind one address does. */
export const PER_NETWORK_ADDRESS: RateLimit = { times: 1000, minutes: 15, by: networkAddressOf };

export const limitRate = ({ times, minutes, by, onlyFailures }: RateLimit): RequestHandler =>
  rateLimit({
    limit: times,
    windowMs: minutes * 60_000,
    skipSuccessfulRequests: onlyFailures ?? false,
    keyGenerator: (request, response) => by(request, response.locals.userId as string | undefined),
    standardHeaders: true,
    legacyHeaders: false,
    handler(_request, response, next) {
      const wait = Math.ceil(Number(response.get('Retry-After')) / 60);
      const message = `Too many attempts. Try again in ${wait > 1 ? `${wait} minutes` : 'a minute'}.`;
      next(new ApiError(429, 'rate_limited', message));
    },
  });

/** The same as a step within a handler: it counts the request, and throws past the limit. */
export const limiterOf = (
  limit: RateLimit,
): ((request: Request, response: Response) => Promise<unknown>) => promisify(limitRate(limit));
