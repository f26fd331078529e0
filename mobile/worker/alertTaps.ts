import type { TappedAlert } from '../services/device/types';

declare const self: ServiceWorkerGlobalScope;

async function openSubject(tapped: TappedAlert): Promise<void> {
  const { scope } = self.registration;
  // The tab that was last in use comes first.
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = tabs.find(({ url }) => url.startsWith(scope));
  if (tab) {
    // The app goes there by itself, as loading the address would empty its forms.
    tab.postMessage(tapped);
    await tab.focus();
  } else {
    const tender = `${scope}tenders/${tapped.tenderId}`;
    await self.clients.openWindow(tapped.bidId ? `${tender}/bids/${tapped.bidId}/messages` : tender);
  }
}

export function openTappedAlerts(): void {
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openSubject(event.notification.data as TappedAlert));
  });
}
