import type { AlertPermission, SystemAlerts, TappedAlert } from './types';

const TITLE = 'Tender Management';

const permissions: Record<NotificationPermission, AlertPermission> = {
  granted: 'granted',
  denied: 'refused',
  default: 'unasked',
};
/** Safari on a phone has no such API. */
const isSupported = (): boolean => 'Notification' in window;

const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;

/** The alerts that the page raised itself, for want of a worker. */
const ownAlerts = new Set<Notification>();
let open: ((tapped: TappedAlert) => void) | undefined;

function showFromPage(options: NotificationOptions): void {
  const alert = new Notification(TITLE, options);
  ownAlerts.add(alert);
  alert.onclose = () => ownAlerts.delete(alert);
  alert.onclick = () => {
    window.focus();
    open?.(options.data as TappedAlert);
  };
}

workers?.addEventListener('message', ({ data }: MessageEvent<TappedAlert>) => open?.(data));

export const systemAlerts: SystemAlerts = {
  permission: () => Promise.resolve(isSupported() ? permissions[Notification.permission] : 'unsupported'),
  request: async () => (isSupported() ? permissions[await Notification.requestPermission()] : 'unsupported'),
  async show({ id, message, tenderId, bidId }) {
    const data: TappedAlert = { id, tenderId, bidId };
    // The tag makes two open tabs raise one alert.
    const options = { body: message, tag: id, icon: '/app/icons/icon-192.png', data };
    // Chrome on Android shows only a worker's alerts.
    const registration = await workers?.getRegistration();
    if (registration?.active) await registration.showNotification(TITLE, options);
    else showFromPage(options);
  },
  onTap(handler) {
    open = handler;
    return () => (open = undefined);
  },
  async clear() {
    if (!isSupported()) return;
    const workersAlerts = await (await workers?.getRegistration())?.getNotifications();
    for (const alert of [...ownAlerts, ...(workersAlerts ?? [])]) alert.close();
  },
};
