import type { Notification, NotificationKind, NotificationType } from '@tender/models';
import { StyleSheet } from 'react-native';

import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';
import { momentText } from '@/utils/timeText';

const icons: Record<NotificationType, IconName> = {
  invited: 'mail',
  bid_received: 'lock',
  deadline_soon: 'alarm',
  tender_updated: 'update',
  awarded: 'emoji-events',
  lost: 'flag',
  cancelled: 'cancel',
  reviewed: 'star',
};

const detailIcons: Partial<Record<string, IconName>> = {
  new_tender: 'campaign',
  reminded: 'notifications-active',
} satisfies Partial<Record<NotificationKind, IconName>>;

export function NotificationCard({
  notification: { type, detail, message, createdAt, read },
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}) {
  return (
    <Tappable onPress={onPress} style={[shared.card, styles.card]}>
      <Across gap="md" top>
        <Icon name={detailIcons[detail ?? type] ?? icons[type]} size="lg" />
        <Lines gap="xs" fill>
          <AppText bold={!read}>{message}</AppText>
          <AppText kind="tiny" tone="secondary">
            {momentText(createdAt)}
          </AppText>
        </Lines>
        {!read && <Pill label="New" tone="blue" />}
      </Across>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg },
});
