import { StatusBar } from 'expo-status-bar';
import { Suspense } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/layout/CrashGuard';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Spinner } from '@/components/ui/Spinner';
import { Toasts } from '@/components/ui/Toasts';
import { useStartUp } from '@/hooks/core/useStartUp';
import { GuestNavigation } from '@/navigation/GuestNavigation';
import { MemberNavigation } from '@/navigation/members';
import { restartApp } from '@/services/device/restart';
import { useSession } from '@/stores/session';

function Root() {
  const { ready, problem } = useStartUp();
  const session = useSession((state) => state.session);
  if (problem) return <EmptyNotice icon="lock" title="This app cannot reach its server" text={problem} />;
  if (!ready) return null;
  return session ? <MemberNavigation key={session.token} /> : <GuestNavigation />;
}

export function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <CrashGuard onRestart={restartApp}>
        <Suspense fallback={<Spinner />}>
          <Root />
        </Suspense>
      </CrashGuard>
      <Toasts />
    </SafeAreaProvider>
  );
}
