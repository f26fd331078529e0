import { suggestionReasons, type ListedSupplier, type SuggestionReason } from '@tender/models';

import { Fact } from '@/components/data/Fact';
import { ItemCard } from '@/components/data/ItemCard';
import { Tick } from '@/components/form/Checkbox';
import { Across } from '@/components/layout/Lines';
import { Pill } from '@/components/ui/Pill';

import { RatingLabel } from './RatingLabel';

interface SupplierCardProps {
  supplier: ListedSupplier & { reasons?: SuggestionReason[] };
  onPress: () => void;
  /** Makes the card a checkbox. */
  picked?: boolean;
}

export function SupplierCard({ supplier, onPress, picked }: SupplierCardProps) {
  const aside = supplier.invited ? (
    <Pill label="Invited" tone="blue" />
  ) : (
    picked !== undefined && <Tick checked={picked} />
  );
  return (
    <ItemCard title={supplier.orgName} aside={aside} checked={picked} onPress={onPress}>
      <Across wrap gap="md">
        <RatingLabel rating={supplier} />
        <Fact icon="place" text={supplier.city} />
      </Across>
      <Fact icon="category" text={supplier.categories.join(', ')} />
      {supplier.reasons && (
        <Across wrap gap="xs">
          {supplier.reasons.map((reason) => (
            <Pill key={reason} label={suggestionReasons[reason].label} tone="teal" />
          ))}
        </Across>
      )}
    </ItemCard>
  );
}
