import { FAILS_MUST_HAVE, hasMustHaves, type ComparedBid, type PublishedTender } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { Tick } from '@/components/form/Checkbox';
import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import { iconSize, space } from '@/styles/tokens';

import { SupplierName } from './BidCells';

export const TICK_WIDTH = iconSize.lg + space.xs;

interface SupplierCellProps {
  bid: ComparedBid;
  tender: PublishedTender;
  textWidth: number;
  /** While bids are being picked, the name is a checkbox. */
  picked?: boolean;
  onPress: () => void;
}

/** The pinned cell: who it is, and whether it meets the must-haves. */
export function SupplierCell({ bid, tender, textWidth, picked, onPress }: SupplierCellProps) {
  return (
    <Tappable
      role={picked === undefined ? 'button' : 'checkbox'}
      aria-checked={picked}
      onPress={onPress}
      style={styles.cell}
    >
      {picked !== undefined && <Tick checked={picked} />}
      <View style={shared.fill}>
        <SupplierName bid={bid} width={textWidth} linked={!bid.supplier.deleted} />
        {hasMustHaves(tender) && (
          <AppText kind="tiny" tone={bid.meetsRequirements ? 'green' : 'red'} bold>
            {bid.meetsRequirements ? 'Meets must-haves' : FAILS_MUST_HAVE}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', flexDirection: 'row', gap: space.xs },
});
