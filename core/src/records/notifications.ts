export type NotificationKind =
  | 'visit_assigned'
  | 'visit_reassigned'
  | 'visit_moved'
  | 'visit_instructed'
  | 'visit_cancelled'
  | 'part_received'
  | 'follow_up'
  | 'incident'
  | 'backup_failed'
  | 'proposal_answered'
  | 'email_failed'
  | 'conflict'
  | 'late_work';
/** `reports` is a visit's list of versions. */
export type NotificationTarget =
  | 'workspace'
  | 'visit'
  | 'request'
  | 'conflict'
  | 'site'
  | 'equipment'
  | 'proposal'
  | 'reports';

export interface Notice {
  kind: NotificationKind;
  targetType: NotificationTarget;
  targetId: string;
  message: string;
}

export interface MemberNotification extends Notice {
  id: string;
  read: boolean;
  createdAt: string;
}

/** One page of a member's notifications, newest first. `unread` counts those on every page. */
export interface NotificationPage {
  items: MemberNotification[];
  next: string | null;
  unread: number;
}

/** One notification, or all that were sent up to an instant. */
export type ReadMark = { id: string } | { upTo: string };
