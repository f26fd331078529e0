import type { Notification } from '@tender/models';

import type { Navigation } from '@/navigation/routes';

/** Opens what a notification is about: a message's thread, or else its tender. */
export function openSubject(
  navigation: Pick<Navigation, 'navigate'>,
  { tenderId: id, bidId }: Pick<Notification, 'tenderId' | 'bidId'>,
): void {
  if (bidId) navigation.navigate('Thread', { id, bidId });
  else navigation.navigate('Tender', { id });
}
