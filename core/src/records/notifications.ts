export type NotificationKind = 'conflict' | 'late_work';
export type NotificationTarget = 'visit' | 'request' | 'conflict';

export interface Notice {
  kind: NotificationKind;
  targetType: NotificationTarget;
  targetId: string;
  message: string;
}
