import {
  CALL_OUT_TEMPLATE,
  COMMISSIONING_TEMPLATE,
  SERVICE_TEMPLATE,
} from '@emw/core/records/starterTemplates';
import type { Db } from '../../database/db';
import { publishTemplate } from './templates';

export async function createStarterTemplates(
  db: Db,
  workspaceId: string,
  now: Date,
): Promise<void> {
  for (const template of [SERVICE_TEMPLATE, COMMISSIONING_TEMPLATE, CALL_OUT_TEMPLATE]) {
    await publishTemplate(db, workspaceId, template, now);
  }
}
