import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAtDesk } from '@/components/layout/useAtDesk';
import { Icon } from '@/components/ui/Icon';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';
import { shared } from '@/styles/shared';
import { palette, size, space, typeSize } from '@/styles/tokens';

import { NewReleaseNote } from './NewReleaseNote';
import type { TabRoutes } from './routes';
import { spokenTitle, useTabs, type Tab } from './tabs';
import { TabsDrawnContext } from './VisitPage';

export const Tabs = createBottomTabNavigator<TabRoutes>();

/** A browser's Back retraces every step. Android's passes each tab once. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'history';

const optionsOf = (tab: Tab): BottomTabNavigationOptions => ({
  title: tab.title,
  tabBarIcon: ({ color }) => <Icon name={tab.icon} size="lg" color={color} />,
  tabBarBadge: tab.badge,
  tabBarAccessibilityLabel: spokenTitle(tab),
});

/** In a browser, a tab that was left stays in the page. `inert` keeps the keyboard out of it. */
function TabPage({ children }: { children: ReactElement }) {
  const [insets, atDesk, isFocused] = [useSafeAreaInsets(), useAtDesk(), useIsFocused()];
  if (!use(TabsDrawnContext)) return null;
  // The tab bar already keeps the screens clear of the home bar.
  const bottom = atDesk ? insets.bottom : 0;
  return (
    <View {...{ inert: !isFocused }} style={shared.fill}>
      <SafeAreaInsetsContext value={{ ...insets, bottom }}>{children}</SafeAreaInsetsContext>
      {isFocused && <NewReleaseNote />}
    </View>
  );
}

/** `children` are the screens of the role's own two tabs. */
export function HomeTabs({ children }: { children: ReactNode }) {
  const [tabs, insets, atDesk] = [useTabs(), useSafeAreaInsets(), useAtDesk()];
  return (
    <Tabs.Navigator
      backBehavior={BACK_BEHAVIOR}
      tabBar={atDesk ? () => null : undefined}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarStyle: { height: size.tabBar + insets.bottom },
        tabBarLabelPosition: 'below-icon',
        // Four larger labels would each be cut short.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: [styles.label, styles.besideIcon],
        tabBarHideOnKeyboard: true,
      }}
    >
      <Tabs.Group screenOptions={({ route }) => optionsOf(tabs.find(({ name }) => name === route.name)!)}>
        {children}
        <Tabs.Screen name="Notifications" component={NotificationsScreen} />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: typeSize.xs },
  // It starts where the icon ends, and grows away from it.
  besideIcon: { top: 0, end: space.xs / 2, transform: [{ translateX: '100%' }] },
});
