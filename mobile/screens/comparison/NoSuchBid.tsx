import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { ScreenShell } from '@/components/layout/ScreenShell';
import type { Navigation } from '@/navigation/routes';

/** For an address that names a bid which its tender does not have. */
export function NoSuchBid({ tenderId, navigation }: { tenderId: string; navigation: Navigation }) {
  return (
    <ScreenShell>
      <EmptyNotice
        icon="search-off"
        title="This tender has no such bid"
        text="The address may be mistyped, or the bid may belong to another tender."
        action={{ label: 'Compare bids', onPress: () => navigation.popTo('Compare', { id: tenderId }) }}
      />
    </ScreenShell>
  );
}
