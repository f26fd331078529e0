import type { AlertPermission, SystemAlerts, TappedAlert } from './types';

const permissions: Record<NotificationPermission, AlertPermission> = {
  granted: 'granted',
  denied: 'refused',
  default: 'unasked',
};
/** Safari on a phone has no such API. */
const isSupported = (): boolean => 'Notification' in window;

const shown = new Set<Notification>();
let open: ((tapped: TappedAlert) => void) | undefined;

export const systemAlerts: SystemAlerts = {
  permission: () => Promise.resolve(isSupported() ? permissions[Notification.permission] : 'refused'),
  request: async () => (isSupported() ? permissions[await Notification.requestPermission()] : 'refused'),
  async show({ id, message, tenderId, bidId }) {
    // The tag makes two open tabs raise one alert.
    const alert = new Notification('Tender Management', { body: message, tag: id });
    shown.add(alert);
    alert.onclose = () => shown.delete(alert);
    alert.onclick = () => {
      window.focus();
      open?.({ id, tenderId, bidId });
    };
  },
  onTap(handler) {
    open = handler;
    return () => (open = undefined);
  },
  clear: async () => shown.forEach((alert) => alert.close()),
};
