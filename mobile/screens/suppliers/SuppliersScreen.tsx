import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardFeed } from '@/components/data/CardFeed';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { SupplierCard } from '@/components/suppliers/SupplierCard';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useDirectory } from '@/hooks/suppliers/useSuppliers';
import type { TabProps } from '@/navigation/routes';
import { AddressBook } from '@/screens/contacts/AddressBook';
import { supplierLists, type SupplierList } from '@/utils/supplierLists';

import { DirectoryFilters } from './DirectoryFilters';

function Directory({ header, onSupplier }: { header: ReactNode; onSupplier: (id: string) => void }) {
  const directory = useDirectory();
  return (
    <CardFeed
      source={directory.feed}
      header={
        <>
          {header}
          <DirectoryFilters directory={directory} />
        </>
      }
      empty={
        <EmptyNotice
          icon="storefront"
          title={directory.isFiltered ? 'No suppliers match' : 'No suppliers yet'}
          text="Add the ones that you know to My suppliers. They need no account yet."
        />
      }
      renderItem={(supplier) => <SupplierCard supplier={supplier} onPress={() => onSupplier(supplier.id)} />}
    />
  );
}

export function SuppliersScreen({ navigation }: TabProps<'Suppliers'>) {
  const [shown, show] = useState<SupplierList>('directory');
  const List = shown === 'mine' ? AddressBook : Directory;
  const header = (
    <View role="radiogroup" aria-label="Which suppliers">
      <ChipRow>
        {supplierLists.map(({ value, label }) => (
          <Chip key={value} role="radio" label={label} selected={value === shown} onPress={() => show(value)} />
        ))}
      </ChipRow>
    </View>
  );
  return (
    <ScreenShell fixed>
      <List header={header} onSupplier={(id) => navigation.navigate('Supplier', { id })} />
    </ScreenShell>
  );
}
