import { AwardsScreen } from '@/screens/awards/AwardsScreen';
import { CompareScreen } from '@/screens/comparison/CompareScreen';
import { ItemPricesScreen } from '@/screens/comparison/ItemPricesScreen';
import { OpenedBidScreen } from '@/screens/comparison/OpenedBidScreen';
import { SideBySideScreen } from '@/screens/comparison/SideBySideScreen';
import { InviteScreen } from '@/screens/invitations/InviteScreen';
import { QuoteFormScreen } from '@/screens/quotes/QuoteFormScreen';
import { ReviewScreen } from '@/screens/reviews/ReviewScreen';
import { SuppliersScreen } from '@/screens/suppliers/SuppliersScreen';
import { BuyerTenderScreen } from '@/screens/tenders/BuyerTenderScreen';
import { DraftPreviewScreen } from '@/screens/tenders/DraftPreviewScreen';
import { MyTendersScreen } from '@/screens/tenders/MyTendersScreen';
import { CreateTenderScreen, EditTenderScreen } from '@/screens/tenders/TenderFormScreen';

import { HomeTabs, Tabs } from './HomeTabs';
import { byId, MemberNavigation } from './MemberNavigation';
import { Stack } from './Navigator';
import type { StackRoutes } from './routes';

const byQuote = ({ params: { id, quoteId, contactId, name } }: { params: StackRoutes['QuoteForm'] }): string =>
  quoteId ?? `${id} ${contactId ?? name}`;

function Home() {
  return (
    <HomeTabs>
      <Tabs.Screen name="MyTenders" component={MyTendersScreen} />
      <Tabs.Screen name="Suppliers" component={SuppliersScreen} />
    </HomeTabs>
  );
}

export function BuyerNavigation() {
  return (
    <MemberNavigation>
      <Stack.Screen name="Home" component={Home} options={{ headerShown: false }} />
      <Stack.Screen name="Tender" component={BuyerTenderScreen} getId={byId} options={{ title: 'Tender' }} />
      <Stack.Screen name="Awards" component={AwardsScreen} options={{ title: 'Awards and Savings' }} />
      <Stack.Screen name="CreateTender" component={CreateTenderScreen} options={{ title: 'Create Tender' }} />
      <Stack.Screen name="EditTender" component={EditTenderScreen} getId={byId} options={{ title: 'Edit Tender' }} />
      <Stack.Screen name="DraftPreview" component={DraftPreviewScreen} getId={byId} options={{ title: 'Preview' }} />
      <Stack.Screen name="Invite" component={InviteScreen} getId={byId} options={{ title: 'Invite Suppliers' }} />
      <Stack.Screen name="Compare" component={CompareScreen} getId={byId} options={{ title: 'Compare Bids' }} />
      <Stack.Screen name="ItemPrices" component={ItemPricesScreen} getId={byId} options={{ title: 'Prices by Item' }} />
      <Stack.Screen name="SideBySide" component={SideBySideScreen} options={{ title: 'Side by Side' }} />
      <Stack.Screen name="OpenedBid" component={OpenedBidScreen} options={{ title: 'Bid' }} />
      <Stack.Screen name="QuoteForm" component={QuoteFormScreen} getId={byQuote} options={{ title: 'Quote' }} />
      <Stack.Screen name="Review" component={ReviewScreen} getId={byId} options={{ title: 'Review' }} />
    </MemberNavigation>
  );
}
