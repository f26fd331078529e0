import { suggestionReasons, type ListedSupplier, type SuggestionReason } from '@tender/models';

import { Fact } from '@/components/data/Fact';
import { ItemCard } from '@/components/data/ItemCard';
import { Across } from '@/components/layout/Lines';
import { Pill } from '@/components/ui/Pill';

import { PickMark } from './PickMark';
import { ProfileLink } from './ProfileLink';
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
  const aside = <PickMark invited={supplier.invited} picked={picked} />;
  const profile = onProfile && <ProfileLink orgName={supplier.orgName} onPress={onProfile} />;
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
