import { bidMarks, type ComparedBid, type PublishedTender } from '@tender/models';
import { StyleSheet } from 'react-native';

import { bidPills } from '@/components/bids/bidPills';
import { Tick } from '@/components/form/Checkbox';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { space } from '@/styles/tokens';

import { useValidity, validityPills } from './marks';

interface SupplierCellProps {
  bid: ComparedBid;
  tender: PublishedTender;
  /** The supplier's name, fitted to the cell. */
  name: string;
  /** While bids are being picked, the name is a checkbox. */
  picked?: boolean;
  onName: () => void;
  onFlags: () => void;
}

/** The pinned cell. The flags are here, so that they are in view on a phone. */
export function SupplierCell({ bid, tender, name, picked, onName, onFlags }: SupplierCellProps) {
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
        accessibilityHint={name === bid.supplier.orgName ? undefined : bid.supplier.orgName}
        onPress={onName}
        style={styles.wide}
      >
        {picked !== undefined && <Tick checked={picked} />}
        <AppText kind="small" tone="teal" bold numberOfLines={4}>
          {name}
        </AppText>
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
