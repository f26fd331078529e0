import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TableFeed } from '@/components/data/TableFeed';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { SupplierCard } from '@/components/suppliers/SupplierCard';
import { supplierColumns } from '@/components/suppliers/supplierColumns';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useDirectory } from '@/hooks/suppliers/useSuppliers';
import { linkTo } from '@/navigation/linkTo';
import type { TabProps } from '@/navigation/routes';
import { AddressBook } from '@/screens/contacts/AddressBook';
import { supplierLists, type SupplierList } from '@/utils/supplierLists';

import { DirectoryFilters } from './DirectoryFilters';

function Directory({ header }: { header: ReactNode }) {
  const directory = useDirectory();
  return (
    <TableFeed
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
      label="Directory"
      columns={supplierColumns}
      actionOf={({ id, orgName }) => ({ name: orgName, to: linkTo('Supplier', { id }) })}
      renderCard={(supplier, open) => <SupplierCard supplier={supplier} onPress={open} />}
    />
  );
}

export function SuppliersScreen({ navigation, route }: TabProps<'Suppliers'>) {
  const shown = route.params?.list === 'mine' ? 'mine' : 'directory';
  const show = (list: SupplierList): void => navigation.setParams({ list });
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
      {shown === 'mine' ? (
        <AddressBook header={header} onSupplier={(id) => navigation.navigate('Supplier', { id })} />
      ) : (
        <Directory header={header} />
      )}
    </ScreenShell>
  );
}
