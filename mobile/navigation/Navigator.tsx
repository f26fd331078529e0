import {
  NavigationContainer,
  type DocumentTitleOptions,
  type NavigationContainerProps,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode, Ref } from 'react';

import { OfflineContext } from '@/components/layout/ScreenShell';
import { Toasts } from '@/components/ui/Toasts';
import { UnconfirmedContext } from '@/components/ui/UnconfirmedNotes';
import { useUser } from '@/hooks/account/useUser';
import { useReleaseWatch } from '@/hooks/core/useNewRelease';
import { useOffline } from '@/hooks/core/useOffline';
import { useUnsentNews } from '@/hooks/core/useUnconfirmed';
import { ConfirmAddressScreen } from '@/screens/account/ConfirmAddressScreen';
import { ResetPasswordScreen } from '@/screens/account/ResetPasswordScreen';
import { StopMailScreen } from '@/screens/account/StopMailScreen';
import { JoinScreen } from '@/screens/invitations/JoinScreen';
import { fonts, palette, tones } from '@/styles/tokens';

import type { StackRoutes } from './routes';
import { withinVisit } from './visits';

export const Stack = createNativeStackNavigator<StackRoutes>();

const font = <Weight extends string>(fontWeight: Weight) => ({ fontFamily: fonts.system, fontWeight });

const theme = {
  dark: false,
  fonts: { regular: font('400'), medium: font('600'), bold: font('600'), heavy: font('700') },
  colors: {
    primary: palette.teal,
    background: palette.page,
    card: palette.card,
    text: palette.text,
    border: palette.divider,
    notification: tones.red.text,
  },
};

const documentTitle: DocumentTitleOptions = {
  formatter: (options) => [options?.subject, options?.title, 'Tender Management'].filter(Boolean).join(' · '),
};

interface NavigatorProps extends Pick<NavigationContainerProps, 'initialState'> {
  linking: LinkingOptions<StackRoutes>;
  ref?: Ref<NavigationContainerRef<StackRoutes>>;
  /** What stands around the stack, and around each screen. */
  layouts?: Pick<ComponentProps<typeof Stack.Navigator>, 'layout' | 'screenLayout'>;
  /** The screens. */
  children: ReactNode;
}

/** What the stacks before and after sign-in share, the screens that links lead to included. */
export function Navigator({ children, layouts, ...container }: NavigatorProps) {
  const banner = useUser() ? 'Offline. Showing what was last loaded.' : 'Offline. Check your connection.';
  useReleaseWatch();
  return (
    <OfflineContext value={useOffline() ? banner : null}>
      <UnconfirmedContext value={useUnsentNews()}>
        <NavigationContainer theme={theme} documentTitle={documentTitle} {...container}>
          <Stack.Navigator
            {...layouts}
            UNSTABLE_router={withinVisit}
            screenOptions={{ headerBackButtonDisplayMode: 'minimal' }}
          >
            {children}
            <Stack.Screen name="Join" component={JoinScreen} options={{ title: 'Invitation' }} />
            <Stack.Screen name="Reset" component={ResetPasswordScreen} options={{ title: 'New password' }} />
            <Stack.Screen name="Confirm" component={ConfirmAddressScreen} options={{ title: 'Your address' }} />
            <Stack.Screen name="StopMail" component={StopMailScreen} options={{ title: 'Mail' }} />
          </Stack.Navigator>
        </NavigationContainer>
        <Toasts />
      </UnconfirmedContext>
    </OfflineContext>
  );
}
