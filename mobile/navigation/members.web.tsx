import { useEffect, useState, type ComponentType } from 'react';

import { Spinner } from '@/components/ui/Spinner';

/**
 * A script of its own, so that Sign in does not wait for it; and only one, so that going offline later breaks no screen.
 * React's `lazy` would hold the spinner for 300 ms however fast the script came.
 */
export function MemberNavigation() {
  const [{ Screens, error }, setLoaded] = useState<{ Screens?: ComponentType; error?: unknown }>({});
  useEffect(() => {
    import('./MemberNavigation').then(
      (script) => setLoaded({ Screens: script.MemberNavigation }),
      (failure: unknown) => setLoaded({ error: failure }),
    );
  }, []);
  if (error) throw error;
  return Screens ? <Screens /> : <Spinner />;
}
