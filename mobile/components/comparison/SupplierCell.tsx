import { bidMarks, type ComparedBid, type PublishedTender } from '@tender/models';
import { StyleSheet } from 'react-native';

import { bidPills } from '@/components/bids/bidPills';
import { Tick } from '@/components/form/Checkbox';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/styles/tokens';

import { SupplierName } from './BidCells';
import { useValidity, validityPills } from './marks';

interface SupplierCellProps {
  bid: ComparedBid;
  tender: PublishedTender;
  textWidth: number;
  /** While bids are being picked, the name is a checkbox. */
  picked?: boolean;
  onName: () => void;
  onFlags: () => void;
}

/** The pinned cell. The flags are here, so that they are in view on a phone. */
export function SupplierCell({ bid, tender, textWidth, picked, onName, onFlags }: SupplierCellProps) {
  const { state } = useValidity(bid, tender);
  const flags = [
    bid.overBudget && ({ label: bidMarks.overBudget, tone: 'amber' } as const),
    bid.unusuallyLow && ({ label: bidMarks.unusuallyLow, tone: 'amber' } as const),
    tender.status === 'evaluating' && validityPills[state],
  ].filter((flag) => !!flag);

  return (
    <>
      <Tappable
        role={picked === undefined ? 'button' : 'checkbox'}
        aria-checked={picked}
        onPress={onName}
        style={styles.wide}
      >
        {picked !== undefined && <Tick checked={picked} />}
        <SupplierName bid={bid} width={textWidth} linked={!bid.supplier.deleted} />
      </Tappable>
      {bid.status === 'awarded' && <Pill {...bidPills.awarded} />}
      {flags.length > 0 && (
        <Tappable
          aria-label={`${flags.map(({ label }) => label).join(', ')}: explain`}
          onPress={onFlags}
          style={[styles.wide, styles.flags]}
        >
          {flags.map((flag) => (
            <Pill key={flag.label} {...flag} />
          ))}
        </Tappable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wide: { alignSelf: 'stretch' },
  flags: { gap: space.xs },
});
