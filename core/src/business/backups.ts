export const BACKUP_FAILURES = {
  no_room: 'The daily backup failed: its disk is short of room. Tell whoever runs your server.',
  other: 'The daily backup failed. Tell whoever runs your server: its log gives the cause.',
};

/** What `GET /backups` answers. */
export interface BackupStatus {
  takenAt: string | null;
  /** Why the latest try failed. */
  failure: keyof typeof BACKUP_FAILURES | null;
}
