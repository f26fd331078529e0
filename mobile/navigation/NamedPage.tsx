import { useNavigation, useRoute } from '@react-navigation/native';
import { isolated, type SupplierProfile, type TenderDetail } from '@tender/models';
import { useEffect, type ReactNode } from 'react';

import { supplierCalls } from '@/services/entities/suppliers';
import { tenderCalls } from '@/services/entities/tenders';
import { useCache } from '@/stores/cache';

/** Sets a screen's `subject`, for the browser's tab: the name of its tender or supplier, once the screen has read it. */
export function NamedPage({ children }: { children: ReactNode }) {
  const [navigation, route] = [useNavigation(), useRoute()];
  const { id } = (route.params ?? {}) as { id?: string };
  const name = useCache(({ answers }) => {
    if (!id) return undefined;
    return route.name === 'Supplier'
      ? (answers.get(supplierCalls.profile(id)) as SupplierProfile | undefined)?.orgName
      : (answers.get(tenderCalls.one(id)) as TenderDetail | undefined)?.title;
  });
  useEffect(() => {
    if (name) navigation.setOptions({ subject: isolated(name) });
  }, [navigation, name]);
  return children;
}
