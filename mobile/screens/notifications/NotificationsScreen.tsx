import type { Notification } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { CardFeed } from '@/components/data/CardFeed';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { NotificationCard } from '@/components/notifications/NotificationCard';
import { useNotifications, useUnreadCount } from '@/hooks/notifications/useNotifications';
import type { TabProps } from '@/navigation/routes';

import { openSubject } from './openSubject';

export function NotificationsScreen({ navigation }: TabProps<'Notifications'>) {
  const { feed, markAll, markOne } = useNotifications();
  const open = (notification: Notification): void => {
    markOne(notification);
    openSubject(navigation, notification);
  };
  return (
    <ScreenShell fixed>
      <CardFeed
        source={feed}
        header={
          useUnreadCount() > 0 && (
            <LinkButton icon="done-all" label="Mark all read" busy={markAll.busy} onPress={markAll.run} />
          )
        }
        empty={
          <EmptyNotice
            icon="notifications-none"
            title="No notifications yet"
            text="News of your tenders and bids appears here at once."
          />
        }
        renderItem={(notification) => (
          <NotificationCard notification={notification} onPress={() => open(notification)} />
        )}
      />
    </ScreenShell>
  );
}
