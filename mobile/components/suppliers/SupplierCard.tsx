import { suggestionReasons, type ListedSupplier, type SuggestionReason } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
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
  /** For a card whose own tap picks it. */
  onProfile?: () => void;
}

export function SupplierCard({ supplier, onPress, picked, onProfile }: SupplierCardProps) {
  const aside = supplier.invited ? (
    <Pill label="Invited" tone="blue" />
  ) : (
    picked !== undefined && <Tick checked={picked} />
  );
  const profile = onProfile && (
    <LinkButton
      icon="storefront"
      label="Profile and reviews"
      spokenLabel={`Profile and reviews of ${supplier.orgName}`}
      onPress={onProfile}
    />
  );
  return (
    <ItemCard title={supplier.orgName} aside={aside} checked={picked} action={profile} onPress={onPress}>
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
