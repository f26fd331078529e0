import { CardFeed } from '@/components/data/CardFeed';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { SupplierCard } from '@/components/suppliers/SupplierCard';
import { useDirectory } from '@/hooks/suppliers/useSuppliers';
import type { TabProps } from '@/navigation/routes';

import { DirectoryFilters } from './DirectoryFilters';

export function SuppliersScreen({ navigation }: TabProps<'Suppliers'>) {
  const directory = useDirectory();
  const title = directory.isFiltered ? 'No suppliers match' : 'No suppliers yet';
  return (
    <ScreenShell fixed>
      <CardFeed
        source={directory.feed}
        header={<DirectoryFilters directory={directory} />}
        empty={
          <EmptyNotice
            icon="storefront"
            title={title}
            text="Publish a tender, and you can invite anyone to it by link."
          />
        }
        renderItem={(supplier) => (
          <SupplierCard supplier={supplier} onPress={() => navigation.navigate('Supplier', { id: supplier.id })} />
        )}
      />
    </ScreenShell>
  );
}
