import { accountRoutes } from './account.routes';
import { restoreRoutes } from './restore.routes';
import { authRoutes } from './auth.routes';
import { backupRoutes } from './backups.routes';
import { businessRoutes } from './business.routes';
import { callRoutes } from './calls.routes';
import { customerLinkRoutes } from './customerLinks.routes';
import type { ApiRoute } from './define';
import { fileRoutes } from './files.routes';
import { followUpRoutes } from './followUps.routes';
import { healthRoutes } from './health.routes';
import { maintenanceRoutes } from './maintenance.routes';
import { importRoutes } from './imports.routes';
import { notificationRoutes } from './notifications.routes';
import { plannerRoutes } from './planner.routes';
import { queueRoutes } from './queue.routes';
import { invoicingRoutes } from './invoicing.routes';
import { recordRoutes } from './records.routes';
import { requestRoutes } from './requests.routes';
import { subscriptionRoutes } from './subscription.routes';
import { supportRoutes } from './support.routes';
import { registerRoutes } from './register.routes';
import { syncRoutes } from './sync.routes';
import { teamRoutes } from './team.routes';
import { templateRoutes } from './templates.routes';
import { workspaceRoutes } from './workspace.routes';

/** Every route under `/api`. The first that matches answers. */
export const API_ROUTES: readonly ApiRoute[] = [
  ...healthRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...restoreRoutes,
  ...workspaceRoutes,
  ...teamRoutes,
  ...backupRoutes,
  ...businessRoutes,
  ...subscriptionRoutes,
  ...supportRoutes,
  ...invoicingRoutes,
  ...fileRoutes,
  ...importRoutes,
  ...syncRoutes,
  ...queueRoutes,
  ...requestRoutes,
  ...followUpRoutes,
  ...plannerRoutes,
  ...callRoutes,
  ...notificationRoutes,
  ...maintenanceRoutes,
  ...registerRoutes,
  ...templateRoutes,
  ...customerLinkRoutes,
  // Last, since `/<collection>/:id` would answer for the routes above.
  ...recordRoutes,
];
