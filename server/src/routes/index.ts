import type { ApiRoute } from './define';
import { healthRoutes } from './health.routes';

/** Every route under `/api`. The first that matches answers. */
export const API_ROUTES: readonly ApiRoute[] = [...healthRoutes];
