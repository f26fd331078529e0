import type { NavigationState } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import mark from '@/assets/mark.png';
import { useAtDesk } from '@/components/layout/useAtDesk';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PageLink } from '@/components/ui/PageLink';
import { useUser } from '@/hooks/account/useUser';
import { shared } from '@/styles/shared';
import { palette, radius, size, space, tones } from '@/styles/tokens';

import { linkTo } from './linkTo';
import { currentTab, spokenTitle, useTabs, type Tab } from './tabs';

function TabLink({ tab, isCurrent }: { tab: Tab; isCurrent: boolean }) {
  const [isHovered, setHovered] = useState(false);
  return (
    <PageLink
      to={linkTo('Home', { screen: tab.name })}
      aria-label={spokenTitle(tab)}
      aria-current={isCurrent ? 'page' : undefined}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={[styles.link, isHovered && styles.hovered, isCurrent && styles.current]}
    >
      <Icon name={tab.icon} color={isCurrent ? palette.tealDark : palette.secondaryText} />
      <View style={styles.words}>
        <AppText kind="small" tone={isCurrent ? 'teal' : 'grey'} bold={isCurrent}>
          {tab.title}
        </AppText>
        {tab.badge ? (
          <AppText kind="tiny" tone="inverse" bold style={styles.badge}>
            {tab.badge}
          </AppText>
        ) : null}
      </View>
    </PageLink>
  );
}

function SideBar({ state }: { state: NavigationState }) {
  const [user, tabs, insets] = [useUser(), useTabs(), useSafeAreaInsets()];
  const current = currentTab(tabs, state);
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.bar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.account}>
        <Image aria-hidden source={mark} style={styles.mark} />
        <AppText kind="small" bold numberOfLines={2}>
          {user?.orgName}
        </AppText>
      </View>
      {user?.role === 'buyer' && (
        <PageLink to={linkTo('CreateTender', undefined, { pop: true })} style={[styles.link, styles.create]}>
          <Icon name="add" color={palette.card} />
          <AppText kind="small" tone="inverse" bold>
            Create a tender
          </AppText>
        </PageLink>
      )}
      {tabs.map((tab) => (
        <TabLink key={tab.name} tab={tab} isCurrent={tab === current} />
      ))}
    </View>
  );
}

/** At a desk, the tabs stand beside the whole stack, so every page has them. The stack keeps its place in the tree. */
export function WithSideBar({ state, children }: { state: NavigationState; children: ReactNode }) {
  return (
    <View style={styles.frame}>
      {useAtDesk() && <SideBar state={state} />}
      <View role="main" style={shared.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  bar: {
    width: size.sideBar,
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRightWidth: size.line,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  account: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.xs,
    marginVertical: space.lg,
  },
  mark: { width: space.huge, height: space.huge, borderRadius: radius.round },
  link: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  create: { marginBottom: space.md, backgroundColor: palette.teal },
  hovered: { backgroundColor: palette.page },
  current: { backgroundColor: tones.teal.tint },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  badge: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs / 2,
    borderRadius: radius.round,
    backgroundColor: tones.red.text,
  },
});
