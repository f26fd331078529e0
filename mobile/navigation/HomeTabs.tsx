import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useUser } from '@/hooks/account/useUser';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { MyBidsScreen } from '@/screens/bids/MyBidsScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { SuppliersScreen } from '@/screens/suppliers/SuppliersScreen';
import { BrowseScreen } from '@/screens/tenders/BrowseScreen';
import { MyTendersScreen } from '@/screens/tenders/MyTendersScreen';
import { palette, size, typeSize } from '@/styles/tokens';

import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

function tab(title: string, icon: IconName, unread = 0): BottomTabNavigationOptions {
  const badge = unread > 99 ? '99+' : unread || undefined;
  return {
    title,
    tabBarIcon: ({ color }) => <Icon name={icon} size="lg" color={color} />,
    tabBarBadge: badge,
    tabBarAccessibilityLabel: badge ? `${badge} ${title} unread` : title,
  };
}

export function HomeTabs() {
  const [user, unread, insets] = [useUser(), useUnreadCount(), useSafeAreaInsets()];
  return (
    <Tabs.Navigator
      backBehavior="history"
      // The tab bar already keeps the screens clear of the home bar.
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
      )}
      screenOptions={{
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarStyle: { height: size.tabBar + insets.bottom },
        tabBarLabelStyle: { fontSize: typeSize.xs },
        tabBarHideOnKeyboard: true,
      }}
    >
      {user?.role === 'buyer' ? (
        <>
          <Tabs.Screen name="MyTenders" component={MyTendersScreen} options={tab('My Tenders', 'assignment')} />
          <Tabs.Screen name="Suppliers" component={SuppliersScreen} options={tab('Suppliers', 'storefront')} />
        </>
      ) : (
        <>
          <Tabs.Screen name="Browse" component={BrowseScreen} options={tab('Browse', 'search')} />
          <Tabs.Screen name="MyBids" component={MyBidsScreen} options={tab('My Bids', 'request-quote')} />
        </>
      )}
      <Tabs.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={tab('Notifications', 'notifications', unread)}
      />
      <Tabs.Screen name="Profile" component={ProfileScreen} options={tab('Profile', 'person')} />
    </Tabs.Navigator>
  );
}
