import type { Role } from '@emw/core/records/define';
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
import { sendExport, type ExportFile } from '../services/exports/send';

export type RouteContext<A extends Access> = Identity<A> & {
  db: Db;
  dependencies: Dependencies;
  request: Request;
  response: Response;
  /** The JSON body, not yet validated; `{}` when there is none. */
  body: unknown;
  query: Request['query'];
  /** The path's `:id`. Reading a malformed one answers as for a missing record. */
  readonly id: string;
};

type Method = 'get' | 'post' | 'patch' | 'delete';

/** The path is under `/api`. */
type RouteName = `${Uppercase<Method>} ${string}`;

export interface ApiRoute<A extends Access = Access> {
  name: RouteName;
  access: A;
  /** A member's write is refused once the trial has ended, unless this is set. */
  worksAfterTrial?: true;
  rateLimits?: readonly RateLimit[] | ((dependencies: Dependencies) => RateLimit[]);
  /** The result is answered as JSON, unless the handler has already sent a response. */
  handle(context: RouteContext<A>): unknown;
}

export const defineRoute = <const A extends Access>(
  name: RouteName,
  route: Omit<ApiRoute<A>, 'name'>,
): ApiRoute => ({ name, ...route }) as ApiRoute;

export const defineExport = (
  path: string,
  access: readonly Role[],
  fileOf: (context: RouteContext<readonly Role[]>) => Promise<ExportFile>,
): ApiRoute =>
  defineRoute(`GET ${path}`, {
    access,
    handle: async (context) => sendExport(context, await fileOf(context)),
  });

/** The only way onto `/api`, so no route can skip the checks of access and subscription. */
export function mountRoutes(routes: readonly ApiRoute[], dependencies: Dependencies): Router {
  const router = express.Router();
  for (const route of routes) {
    const { rateLimits = [] } = route;
    const limits = typeof rateLimits === 'function' ? rateLimits(dependencies) : rateLimits;
    const limiters = limits.map(limiterOf);
    const [method, path] = route.name.split(' ') as [Uppercase<Method>, string];
    router[method.toLowerCase() as Method](path, async (request, response) => {
      const identity = await admit(dependencies, request, route.access);
      if (identity.actor && method === 'GET') response.set(ROLE_HEADER, identity.actor.role);
      if (identity.actor && method !== 'GET' && !route.worksAfterTrial) {
        requireSubscription(identity.actor);
      }
      await readJson(request, response);
      response.locals.userId = identity.session?.user.id;
      for (const limiter of limiters) await limiter(request, response);

      const answer = await route.handle({
        ...{ ...identity, db: dependencies.db, dependencies, request, response },
        body: request.body ?? {},
        query: request.query,
        get id() {
          const parsed = id.safeParse(request.params.id);
          if (!parsed.success) throw notFound();
          return parsed.data;
        },
      });
      if (!response.headersSent) response.json(answer ?? {});
    });
  }
  return router;
}
