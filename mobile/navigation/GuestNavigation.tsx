import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignUpScreen } from '@/screens/account/SignUpScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { useSession } from '@/stores/session';

import { linkingFor, signInPaths } from './linking';
import { Navigator, Stack } from './Navigator';

const signIn = (params?: { next: string }) => ({ routes: [{ name: 'SignIn', params }] });

const linking = linkingFor({
  paths: { Welcome: '', ...signInPaths },
  // Any other address is for members, and is opened after signing in.
  otherwise: (next) => (/app\/./.test(next) ? signIn({ next }) : undefined),
});

export function GuestNavigation() {
  const hasJustSignedOut = useSession((state) => state.destination !== undefined);
  return (
    <Navigator linking={linking} initialState={hasJustSignedOut ? signIn() : undefined}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
      <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: 'Sign up' }} />
    </Navigator>
  );
}
