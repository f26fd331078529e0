import * as Notifications from 'expo-notifications';

import type { AlertPermission, SystemAlerts, TappedAlert } from './types';

const CHANNEL = 'tenders';

function permissionOf({ granted, status }: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.DENIED ? 'refused' : 'unasked';
}

export const systemAlerts: SystemAlerts = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async request() {
    // Android shows no permission prompt until a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Tender updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  async show({ id, message, tenderId, bidId }) {
    await Notifications.scheduleNotificationAsync({
      content: { title: 'Tender Management', body: message, data: { id, tenderId, bidId } },
      trigger: { channelId: CHANNEL },
    });
  },
  onTap(open) {
    // Without a handler, an alert raised while the app is open is not shown.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({
          shouldShowBanner: true,
          shouldShowList: true,
          shouldPlaySound: false,
          shouldSetBadge: false,
        }),
    });
    const taps = Notifications.addNotificationResponseReceivedListener(({ notification }) =>
      open(notification.request.content.data as TappedAlert),
    );
    return () => taps.remove();
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
