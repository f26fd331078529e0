// expo-notifications, answering as its Kotlin and Swift sides do, and the phone's notification centre behind it.
import { Platform } from 'react-native';

export const PermissionStatus = { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' };
export const AndroidImportance = { HIGH: 6 };

const isAndroid = Platform.OS === 'android';
const listeners = new Set();
let channels, handler, lastResponse;

export const centre = {
  tap({ request }) {
    const response = (lastResponse = { notification: { request } });
    for (const listener of listeners) listener(response);
  },
};

/** A phone that has never been asked, and whose user would say yes. */
export function resetCentre() {
  Object.assign(centre, { isAllowed: false, userAgrees: true, prompts: 0, alerts: [] });
  [channels, handler, lastResponse] = [new Map(), undefined, null];
}

export async function getPermissionsAsync() {
  if (centre.isAllowed) return { status: 'granted', granted: true, canAskAgain: true };
  // Android 13 says "denied" whenever alerts are off, and prompts twice at most. iOS prompts once.
  const canAskAgain = centre.prompts < (isAndroid ? 2 : 1);
  return { status: canAskAgain && !isAndroid ? 'undetermined' : 'denied', granted: false, canAskAgain };
}

export async function requestPermissionsAsync() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain && (!isAndroid || channels.size > 0)) {
    centre.prompts += 1;
    centre.isAllowed = centre.userAgrees;
  }
  return getPermissionsAsync();
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const behaviour = await handler?.handleNotification({ request });
  if (!centre.isAllowed || !behaviour) return;
  const isUrgent = channels.get(request.trigger?.channelId)?.importance >= AndroidImportance.HIGH;
  const hasBanner = behaviour.shouldShowBanner && (!isAndroid || (behaviour.shouldPlaySound && isUrgent));
  centre.alerts.push({ request, text: request.content.body, hasBanner });
});

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const setNotificationChannelAsync = async (id, channel) => void channels.set(id, channel);
export const setNotificationHandler = (given) => void (handler = given);
export const getLastNotificationResponse = () => lastResponse;
export const clearLastNotificationResponse = () => void (lastResponse = null);
export const dismissAllNotificationsAsync = async () => void (centre.alerts = []);
