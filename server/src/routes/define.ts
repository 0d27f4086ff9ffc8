import { ROLE_HEADER } from '@emw/core/records/accounts';
import { id } from '@emw/core/records/fields';
import express, { type Request, type Response, type Router } from 'express';
import type { Db } from '../database/db';
import type { Dependencies } from '../dependencies';
import { notFound } from '../errors';
import { admit, type Access, type Identity } from '../middleware/access';
import { readJson } from '../middleware/jsonBody';
import { limiterOf, type RateLimit } from '../middleware/rateLimit';
import { requireSubscription } from '../base/actor';

export type RouteContext<A extends Access> = Identity<A> & {
  db: Db;
  dependencies: Dependencies;
  request: Request;
  response: Response;
  /** The JSON body, not yet validated; `{}` when there is none. */
  body: unknown;
};

export interface ApiRoute<A extends Access = Access> {
  method: 'get' | 'post' | 'patch' | 'put' | 'delete';
  /** Under `/api`. */
  path: string;
  access: A;
  /** A member's write is refused once the trial has ended, unless this is set. */
  worksAfterTrial?: true;
  rateLimits?: readonly RateLimit[] | ((dependencies: Dependencies) => RateLimit[]);
  /** The result is answered as JSON, unless the handler has already sent a response. */
  handle(context: RouteContext<A>): unknown;
}

export const defineRoute = <const A extends Access>(route: ApiRoute<A>): ApiRoute =>
  route as ApiRoute;

/** A malformed id is a missing record like any other. */
export function idParam(request: Request, name = 'id'): string {
  const parsed = id.safeParse(request.params[name]);
  if (!parsed.success) throw notFound();
  return parsed.data;
}

/** The only way onto `/api`, so no route can skip the checks of access and subscription. */
export function mountRoutes(routes: readonly ApiRoute[], dependencies: Dependencies): Router {
  const router = express.Router();
  for (const route of routes) {
    const { rateLimits = [] } = route;
    const limits = typeof rateLimits === 'function' ? rateLimits(dependencies) : rateLimits;
    const limiters = limits.map(limiterOf);
    router[route.method](route.path, async (request, response) => {
      const identity = await admit(dependencies, request, route.access);
      if (identity.actor && route.method === 'get') response.set(ROLE_HEADER, identity.actor.role);
      if (identity.actor && route.method !== 'get' && !route.worksAfterTrial) {
        requireSubscription(identity.actor);
      }
      await readJson(request, response);
      response.locals.userId = identity.session?.user.id;
      for (const limiter of limiters) await limiter(request, response);

      const body: unknown = request.body ?? {};
      const { db } = dependencies;
      const answer = await route.handle({ ...identity, db, dependencies, request, response, body });
      if (!response.headersSent) response.json(answer ?? {});
    });
  }
  return router;
}
