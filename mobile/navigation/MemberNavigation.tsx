import { createNavigationContainerRef } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccountUpdates } from '@/hooks/account/useAccount';
import { useLiveUpdates } from '@/hooks/notifications/useLiveUpdates';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { ItemsScreen } from '@/screens/items/ItemsScreen';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';
import { openSubject } from '@/screens/notifications/openSubject';
import { SupplierScreen } from '@/screens/suppliers/SupplierScreen';
import type { TappedAlert } from '@/services/device/types';
import { useSession, type Destination } from '@/stores/session';

import { destinationAt, linkingFor, type LinkedState } from './linking';
import { NamedPage } from './NamedPage';
import { Navigator, Stack } from './Navigator';
import type { StackRoutes } from './routes';
import { WithSideBar } from './SideBar';
import { VisitPage } from './VisitPage';

const linking = linkingFor({
  first: 'Home',
  paths: {
    Home: {
      screens: {
        MyTenders: 'tenders',
        Suppliers: 'suppliers',
        Browse: 'browse',
        MyBids: 'bids',
        Notifications: 'notifications',
        Profile: 'profile',
      },
    },
    Awards: 'awards',
    CreateTender: 'tenders/new',
    Tender: 'tenders/:id',
    Items: 'tenders/:id/items',
    EditTender: 'tenders/:id/edit',
    DraftPreview: 'tenders/:id/preview',
    Invite: 'tenders/:id/invite',
    Compare: 'tenders/:id/compare',
    ItemPrices: 'tenders/:id/prices',
    SideBySide: 'tenders/:id/compare/:bids',
    OpenedBid: 'tenders/:id/bids/:bidId',
    Thread: 'tenders/:id/bids/:bidId/messages',
    Review: 'tenders/:id/review',
    BidForm: 'tenders/:id/bid',
    QuoteForm: 'tenders/:id/quote/:quoteId?',
    WithdrawnBid: 'bids/:id',
    Supplier: 'suppliers/:id',
    EditProfile: 'profile/edit',
    ChangePassword: 'profile/password',
  },
  // A tab that was waiting at Sign in when another signed in goes on to where it was heading.
  otherwise: (path): LinkedState => stateFor(destinationAt(path), false),
});

/** `accepted` is whether the user chose, in this tab, to accept an invite link by signing in. */
function stateFor({ token, next }: Destination, accepted: boolean): LinkedState {
  const home = { name: 'Home' };
  if (token) return { routes: [home, { name: 'Join', params: { token, accepted } }] };
  return (next && linking.stateAt(next)) || { routes: [home] };
}

const container = createNavigationContainerRef<StackRoutes>();

/** An alert that starts the app is tapped before there are any screens. */
function openWhenReady(subject: TappedAlert): void {
  if (container.isReady()) return openSubject(container, subject);
  const stopWaiting = container.addListener('ready', () => {
    stopWaiting();
    openSubject(container, subject);
  });
}

const place = {
  open: openWhenReady,
  showsUnread: (): boolean => container.getRootState()?.routes.at(-1)?.name === 'Home',
  showsThread(bidId: string): boolean {
    const route = container.getCurrentRoute();
    return route?.name === 'Thread' && (route.params as StackRoutes['Thread']).bidId === bidId;
  },
};
/** Another tender is another screen, with its own state. */
export const byId = ({ params }: { params: { id: string } }): string => params.id;
const byBid = ({ params }: { params: { bidId: string } }): string => params.bidId;

/** What buyers and suppliers share. `children` are the role's own screens, with Home first. */
export function MemberNavigation({ children }: { children: ReactNode }) {
  const destination = useSession((state) => state.destination);
  useLiveUpdates(place);
  useAccountUpdates();
  return (
    <Navigator
      ref={container}
      linking={linking}
      layouts={{
        layout: ({ state, children }) => <WithSideBar state={state}>{children}</WithSideBar>,
        screenLayout: ({ route, children }) => (
          <VisitPage route={route}>
            <NamedPage>{children}</NamedPage>
          </VisitPage>
        ),
      }}
      initialState={destination && stateFor(destination, true)}
    >
      {children}
      <Stack.Screen name="Items" component={ItemsScreen} getId={byId} options={{ title: 'Items' }} />
      <Stack.Screen name="Thread" component={ThreadScreen} getId={byBid} options={{ title: 'Messages' }} />
      <Stack.Screen name="Supplier" component={SupplierScreen} getId={byId} options={{ title: 'Supplier' }} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} options={{ title: 'Edit Profile' }} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} options={{ title: 'Change Password' }} />
    </Navigator>
  );
}
