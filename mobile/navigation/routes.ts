import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QuoteChoice } from '@/hooks/quotes/useQuoteSender';
import type { Destination } from '@/stores/session';
import type { SupplierList } from '@/utils/supplierLists';

export type TabRoutes = {
  MyTenders: undefined;
  Suppliers: { list?: SupplierList } | undefined;
  Browse: undefined;
  MyBids: undefined;
  Notifications: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignIn: Destination | undefined;
  SignUp: (Destination & { role?: 'buyer' }) | undefined;
  Join: { token?: string; accepted?: boolean } | undefined;
  Reset: { token?: string } | undefined;
  Confirm: { token?: string } | undefined;
  StopMail: { token?: string } | undefined;

  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Tender: { id: string };
  Items: { id: string };
  Awards: undefined;
  CreateTender: undefined;
  EditTender: { id: string };
  DraftPreview: { id: string };
  Invite: { id: string };
  Compare: { id: string; sort?: string; dayValue?: string };
  ItemPrices: StackRoutes['Compare'];
  /** `bids` holds some ids, with commas between. */
  SideBySide: StackRoutes['Compare'] & { bids: string };
  OpenedBid: StackRoutes['Compare'] & { bidId: string };
  Thread: { id: string; bidId: string };
  Review: { id: string; bidId?: string };
  BidForm: { id: string };
  QuoteForm: { id: string } & QuoteChoice;
  WithdrawnBid: { id: string };
  Supplier: { id: string };
  EditProfile: undefined;
  ChangePassword: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;
/** What a part of a screen needs in order to move on. */
export type Navigation = Pick<StackProps<'Home'>['navigation'], 'navigate' | 'push' | 'popTo' | 'isFocused'>;
