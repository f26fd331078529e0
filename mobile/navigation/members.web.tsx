import { useEffect, useState, type ComponentType } from 'react';

import { Spinner } from '@/components/ui/Spinner';

/** React's `lazy` would hold the spinner for 300 ms however fast the script came. */
function loadedOnUse(load: () => Promise<ComponentType>): ComponentType {
  return function Loading() {
    const [{ Screens, error }, setLoaded] = useState<{ Screens?: ComponentType; error?: unknown }>({});
    useEffect(() => {
      load().then(
        (loaded) => setLoaded({ Screens: loaded }),
        (failure: unknown) => setLoaded({ error: failure }),
      );
    }, []);
    if (error) throw error;
    return Screens ? <Screens /> : <Spinner />;
  };
}

// Sign in waits for neither. A role's screens come all at once, so that going offline later breaks none of them.
export const BuyerNavigation = loadedOnUse(async () => (await import('./BuyerNavigation')).BuyerNavigation);
export const SupplierNavigation = loadedOnUse(async () => (await import('./SupplierNavigation')).SupplierNavigation);
