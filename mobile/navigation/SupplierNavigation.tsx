import { BidFormScreen } from '@/screens/bids/BidFormScreen';
import { MyBidsScreen } from '@/screens/bids/MyBidsScreen';
import { WithdrawnBidScreen } from '@/screens/bids/WithdrawnBidScreen';
import { BrowseScreen } from '@/screens/tenders/BrowseScreen';
import { SupplierTenderScreen } from '@/screens/tenders/SupplierTenderScreen';

import { HomeTabs, Tabs } from './HomeTabs';
import { byId, MemberNavigation } from './MemberNavigation';
import { Stack } from './Navigator';

function Home() {
  return (
    <HomeTabs>
      <Tabs.Screen name="Browse" component={BrowseScreen} />
      <Tabs.Screen name="MyBids" component={MyBidsScreen} />
    </HomeTabs>
  );
}

export function SupplierNavigation() {
  return (
    <MemberNavigation>
      <Stack.Screen name="Home" component={Home} options={{ headerShown: false }} />
      <Stack.Screen name="Tender" component={SupplierTenderScreen} getId={byId} options={{ title: 'Tender' }} />
      <Stack.Screen name="BidForm" component={BidFormScreen} getId={byId} options={{ title: 'Submit Bid' }} />
      <Stack.Screen name="WithdrawnBid" component={WithdrawnBidScreen} getId={byId} options={{ title: 'Bid' }} />
    </MemberNavigation>
  );
}
