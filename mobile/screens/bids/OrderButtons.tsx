import type { WhatWasAwarded } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { useOrder } from '@/hooks/bids/useOrder';

/** For either party to an award. */
export function OrderButtons({ award }: { award: WhatWasAwarded }) {
  const { print, spreadsheet } = useOrder(award);
  return (
    <LinkRow>
      <LinkButton icon="print" label="Print order" busy={print.busy} onPress={print.run} />
      <LinkButton icon="grid-on" label="Export order to Excel" busy={spreadsheet.busy} onPress={spreadsheet.run} />
    </LinkRow>
  );
}
