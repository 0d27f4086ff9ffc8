import express, { type Express } from 'express';
import type { Dependencies } from './dependencies';
import { notFound } from './errors';
import { answerErrors } from './middleware/errors';
import { API_ROUTES } from './routes';
import { mountRoutes } from './routes/define';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.use('/api', mountRoutes(API_ROUTES, dependencies), () => {
    throw notFound('address');
  });
  app.use(answerErrors(dependencies.log));
  return app;
}
