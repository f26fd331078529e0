import * as Notifications from 'expo-notifications';

import { savedValues } from './savedValues';
import type { AlertPermission, SystemAlerts, TappedAlert } from './types';

const CHANNEL = 'tenders';
const ASKED = 'alerts asked';

/** Android 13 says "denied, may ask again" both before its first prompt and after one refusal, so asking is noted here. */
async function permission(): Promise<AlertPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !(await savedValues.getItem(ASKED)) ? 'unasked' : 'refused';
}

/** Android needs a channel to prompt and to show. Before version 13 it never prompts. On iOS this does nothing. */
async function ensureChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Tender updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const systemAlerts: SystemAlerts = {
  permission,
  async request() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
    await savedValues.setItem(ASKED, 'yes');
    return permission();
  },
  async show({ id, message, tenderId, bidId }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title: 'Tender Management', body: message, data: { id, tenderId, bidId } },
      trigger: { channelId: CHANNEL },
    });
  },
  onTap(open) {
    // Without a handler, an alert raised while the app is open is not shown. Without sound, Android shows no banner.
    Notifications.setNotificationHandler({
      handleNotification: () =>
        Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
    });
    function take({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      open(notification.request.content.data as TappedAlert);
    }
    // A tap that started the app came before anything listened.
    const waiting = Notifications.getLastNotificationResponse();
    if (waiting) take(waiting);
    const taps = Notifications.addNotificationResponseReceivedListener(take);
    return () => taps.remove();
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
