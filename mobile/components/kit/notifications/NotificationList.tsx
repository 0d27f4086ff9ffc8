import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MemberNotification, NotificationTarget } from '@emw/core/records/notifications';
import { LoadMore } from '@/components/kit/remote/LoadMore';
import { RemoteView } from '@/components/kit/remote/RemoteView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import * as icons from '@/constants/icons';
import { colors, radius } from '@/constants/theme';
import { formatRelative } from '@/lib/format';
import { useNow } from '@/lib/useNow';
import { isOnline, useOnline } from '@/stores/connection';
import { markRead, useNotifications, useUnreadCount } from './inbox';

interface Target {
  path: string;
  /** After the record's id. */
  under?: string;
  icon: icons.IconType;
}

const TARGETS: Record<NotificationTarget, Target> = {
  workspace: { path: '/settings', icon: icons.ServerIcon },
  site: { path: '/sites', icon: icons.MapPinIcon },
  equipment: { path: '/equipment', icon: icons.WrenchIcon },
  visit: { path: '/visits', icon: icons.CalendarClockIcon },
  request: { path: '/requests', icon: icons.ClipboardListIcon },
  reports: { path: '/visits', under: '/reports', icon: icons.MailIcon },
  proposal: { path: '/proposals', icon: icons.FileTextIcon },
  conflict: { path: '/conflicts', icon: icons.GitMergeIcon },
};

function NoticeLine({ notice, now }: { notice: MemberNotification; now: number }): ReactElement {
  const { id, message, read, targetType, targetId, createdAt } = notice;
  const { path, under = '', icon } = TARGETS[targetType];
  const href = targetType === 'workspace' ? path : `${path}/${targetId}${under}`;
  return (
    <ListRow
      href={href}
      onPress={() => {
        if (!read && isOnline()) markRead({ id });
        router.push(href);
      }}
      icon={icon}
      tone={read ? 'neutral' : 'success'}
      title={message}
      subtitle={formatRelative(createdAt, now)}
      trailing={!read && <View role="img" aria-label="Unread" style={styles.dot} />}
    />
  );
}

export function NotificationList(): ReactElement {
  const list = useNotifications();
  const unread = useUnreadCount();
  const online = useOnline();
  const now = useNow();
  const newest = list.data?.[0];
  return (
    <Screen
      eyebrow={unread > 0 ? `${unread} unread` : 'Work'}
      title="Notifications"
      width="form"
      onRefresh={list.retry}
      actions={
        unread > 0 &&
        newest && (
          <Button
            label="Mark all read"
            variant="onDark"
            disabledReason={online ? null : 'Connection needed'}
            onPress={() => markRead({ upTo: newest.createdAt })}
          />
        )
      }
    >
      <RemoteView remote={list}>
        {(notices) =>
          notices.length > 0 ? (
            <ListGroup>
              {notices.map((notice) => (
                <NoticeLine key={notice.id} notice={notice} now={now} />
              ))}
            </ListGroup>
          ) : (
            <EmptyState
              icon={icons.BellIcon}
              title="No notifications"
              message="You are told here when someone else changes work that concerns you."
            />
          )
        }
      </RemoteView>
      <LoadMore list={list} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.leaf },
});
