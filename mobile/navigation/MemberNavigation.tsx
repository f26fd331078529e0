import { createNavigationContainerRef } from '@react-navigation/native';

import { useUser } from '@/hooks/account/useUser';
import { useLiveUpdates } from '@/hooks/notifications/useLiveUpdates';
import { ChangePasswordScreen } from '@/screens/account/ChangePasswordScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { AwardsScreen } from '@/screens/awards/AwardsScreen';
import { BidFormScreen } from '@/screens/bids/BidFormScreen';
import { WithdrawnBidScreen } from '@/screens/bids/WithdrawnBidScreen';
import { CompareScreen } from '@/screens/comparison/CompareScreen';
import { ItemPricesScreen } from '@/screens/comparison/ItemPricesScreen';
import { OpenedBidScreen } from '@/screens/comparison/OpenedBidScreen';
import { SideBySideScreen } from '@/screens/comparison/SideBySideScreen';
import { InviteScreen } from '@/screens/invitations/InviteScreen';
import { ItemsScreen } from '@/screens/items/ItemsScreen';
import { ThreadScreen } from '@/screens/messages/ThreadScreen';
import { openSubject } from '@/screens/notifications/openSubject';
import { ReviewScreen } from '@/screens/reviews/ReviewScreen';
import { SupplierScreen } from '@/screens/suppliers/SupplierScreen';
import { DraftPreviewScreen } from '@/screens/tenders/DraftPreviewScreen';
import { CreateTenderScreen, EditTenderScreen } from '@/screens/tenders/TenderFormScreen';
import { TenderScreen } from '@/screens/tenders/TenderScreen';
import type { TappedAlert } from '@/services/device/types';
import { useSession, type Destination } from '@/stores/session';

import { HomeTabs } from './HomeTabs';
import { linkingFor, type LinkedState } from './linking';
import { NamedPage } from './NamedPage';
import { Navigator, Stack } from './Navigator';
import type { StackRoutes } from './routes';
import { WithSideBar } from './SideBar';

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
    WithdrawnBid: 'bids/:id',
    Supplier: 'suppliers/:id',
    EditProfile: 'profile/edit',
    ChangePassword: 'profile/password',
  },
});

function stateFor({ token, next }: Destination): LinkedState {
  const home = { name: 'Home' };
  if (token) return { routes: [home, { name: 'Join', params: { token, accepted: true } }] };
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
const byId = ({ params }: { params: { id: string } }): string => params.id;
const byBid = ({ params }: { params: { bidId: string } }): string => params.bidId;

export function MemberNavigation() {
  const [user, destination] = [useUser(), useSession((state) => state.destination)];
  useLiveUpdates(place);
  return (
    <Navigator
      ref={container}
      linking={linking}
      layouts={{
        layout: ({ state, children }) => <WithSideBar state={state}>{children}</WithSideBar>,
        screenLayout: ({ children }) => <NamedPage>{children}</NamedPage>,
      }}
      initialState={destination && stateFor(destination)}
    >
      <Stack.Screen name="Home" component={HomeTabs} options={{ headerShown: false }} />
      <Stack.Screen name="Tender" component={TenderScreen} getId={byId} options={{ title: 'Tender' }} />
      <Stack.Screen name="Items" component={ItemsScreen} getId={byId} options={{ title: 'Items' }} />
      <Stack.Screen name="Thread" component={ThreadScreen} getId={byBid} options={{ title: 'Messages' }} />
      <Stack.Screen name="Supplier" component={SupplierScreen} getId={byId} options={{ title: 'Supplier' }} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} options={{ title: 'Edit Profile' }} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} options={{ title: 'Change Password' }} />
      {user?.role === 'buyer' ? (
        <>
          <Stack.Screen name="Awards" component={AwardsScreen} options={{ title: 'Awards and Savings' }} />
          <Stack.Screen name="CreateTender" component={CreateTenderScreen} options={{ title: 'Create Tender' }} />
          <Stack.Screen
            name="EditTender"
            component={EditTenderScreen}
            getId={byId}
            options={{ title: 'Edit Tender' }}
          />
          <Stack.Screen
            name="DraftPreview"
            component={DraftPreviewScreen}
            getId={byId}
            options={{ title: 'Preview' }}
          />
          <Stack.Screen name="Invite" component={InviteScreen} getId={byId} options={{ title: 'Invite Suppliers' }} />
          <Stack.Screen name="Compare" component={CompareScreen} getId={byId} options={{ title: 'Compare Bids' }} />
          <Stack.Screen
            name="ItemPrices"
            component={ItemPricesScreen}
            getId={byId}
            options={{ title: 'Prices by Item' }}
          />
          <Stack.Screen name="SideBySide" component={SideBySideScreen} options={{ title: 'Side by Side' }} />
          <Stack.Screen name="OpenedBid" component={OpenedBidScreen} options={{ title: 'Bid' }} />
          <Stack.Screen name="Review" component={ReviewScreen} getId={byId} options={{ title: 'Review' }} />
        </>
      ) : (
        <>
          <Stack.Screen name="BidForm" component={BidFormScreen} getId={byId} options={{ title: 'Submit Bid' }} />
          <Stack.Screen name="WithdrawnBid" component={WithdrawnBidScreen} getId={byId} options={{ title: 'Bid' }} />
        </>
      )}
    </Navigator>
  );
}
