import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';

import type { IconName } from '@/components/ui/Icon';
import { useUser } from '@/hooks/account/useUser';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';

import type { TabRoutes } from './routes';
import { currentVisit } from './visits';

export interface Tab {
  name: keyof TabRoutes;
  title: string;
  icon: IconName;
  badge?: string;
}

const buyerTabs: Tab[] = [
  { name: 'MyTenders', title: 'My Tenders', icon: 'assignment' },
  { name: 'Suppliers', title: 'Suppliers', icon: 'storefront' },
];
const supplierTabs: Tab[] = [
  { name: 'Browse', title: 'Browse', icon: 'search' },
  { name: 'MyBids', title: 'My Bids', icon: 'request-quote' },
];

/** The four tabs of whoever is signed in. */
export function useTabs(): Tab[] {
  const [user, unread] = [useUser(), useUnreadCount()];
  const count = unread > 99 ? '99+' : String(unread);
  return [
    ...(user?.role === 'buyer' ? buyerTabs : supplierTabs),
    { name: 'Notifications', title: 'Notifications', icon: 'notifications', badge: unread > 0 ? count : undefined },
    { name: 'Profile', title: 'Profile', icon: 'person' },
  ];
}

export const spokenTitle = ({ title, badge }: Tab): string => (badge ? `${badge} ${title} unread` : title);

/** The tabs that a page can belong to. Any other page is about a tender. */
const tabsOfPage: Partial<Record<string, Tab['name'][]>> = {
  Supplier: ['Suppliers', 'Profile'],
  WithdrawnBid: ['MyBids'],
  EditProfile: ['Profile'],
  ChangePassword: ['Profile'],
  Reset: ['Profile'],
  Confirm: ['Profile'],
  StopMail: ['Profile'],
};
const tabsOfTender: Tab['name'][] = ['MyTenders', 'Browse', 'MyBids'];

/** The tab that the page in view belongs to; of several, the one that it was opened from. */
export function currentTab(tabs: Tab[], { routes, index }: NavigationState): Tab | undefined {
  const [home, page = 'Home'] = [currentVisit(routes)[0], routes[index]?.name];
  const openedFrom = home && getFocusedRouteNameFromRoute(home);
  const owners = page === 'Home' ? tabs : tabs.filter(({ name }) => (tabsOfPage[page] ?? tabsOfTender).includes(name));
  return owners.find(({ name }) => name === openedFrom) ?? owners[0];
}
