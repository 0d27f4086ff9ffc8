import type { BackupStatus } from '@emw/core/business/backups';
import { defineRoute } from './define';

const NONE: BackupStatus = { takenAt: null, failure: null };

export const backupRoutes = [
  defineRoute('GET /backups', {
    access: ['owner'],
    handle: ({ dependencies }) => dependencies.backups?.status(dependencies.now()) ?? NONE,
  }),
];
