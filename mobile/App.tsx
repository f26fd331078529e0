import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/layout/CrashGuard';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { FocusRing } from '@/components/ui/FocusRing';
import { useStartUp } from '@/hooks/core/useStartUp';
import { GuestNavigation } from '@/navigation/GuestNavigation';
import { BuyerNavigation, SupplierNavigation } from '@/navigation/members';
import { restartApp } from '@/services/device/restart';
import { useSession } from '@/stores/session';

function Root() {
  const { ready, problem } = useStartUp();
  const session = useSession((state) => state.session);
  if (problem) return <EmptyNotice icon="lock" title="This app cannot reach its server" text={problem} />;
  if (!ready) return null;
  if (!session) return <GuestNavigation />;
  const Screens = session.user.role === 'buyer' ? BuyerNavigation : SupplierNavigation;
  return <Screens key={session.token} />;
}

export function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <FocusRing />
      <CrashGuard onRestart={restartApp}>
        <Root />
      </CrashGuard>
    </SafeAreaProvider>
  );
}
