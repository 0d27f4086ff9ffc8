import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import type { Dependencies } from './dependencies';
import { notFound } from './errors';
import { answerErrors } from './middleware/errors';
import { apiHeaders, pageHeaders } from './middleware/headers';
import { logRequests } from './middleware/requestLog';
import { serveWebApp } from './middleware/webApp';
import { customerPages } from './pages';
import { helpPages } from './pages/help';
import { API_ROUTES } from './routes';
import { mountRoutes } from './routes/define';
import { healthRoutes } from './routes/health.routes';

function unknownAddress(): never {
  throw notFound('address');
}

export function createApp(dependencies: Dependencies): Express {
  const { config, log } = dependencies;
  const app = express();
  app.disable('x-powered-by').disable('etag').set('trust proxy', config.trustedProxies);
  app.use(logRequests(log), compression());

  // Any origin may call: the token travels in a header, so a browser never sends it unasked.
  app.use('/api', cors(), apiHeaders, mountRoutes(API_ROUTES, dependencies), unknownAddress);
  app.use(mountRoutes(healthRoutes, dependencies));

  app.use(pageHeaders(config.publicUrl));
  app.use('/c', customerPages(dependencies));
  app.use(helpPages());
  app.use(serveWebApp(config.webAppDir), unknownAddress);
  app.use(answerErrors(log));
  return app;
}
