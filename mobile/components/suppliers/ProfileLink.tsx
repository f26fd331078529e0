import { LinkButton } from '@/components/buttons/LinkButton';

export function ProfileLink({ orgName, onPress }: { orgName: string; onPress: () => void }) {
  return (
    <LinkButton
      icon="storefront"
      label="Profile and reviews"
      spokenLabel={`Profile and reviews of ${orgName}`}
      onPress={onPress}
    />
  );
}
