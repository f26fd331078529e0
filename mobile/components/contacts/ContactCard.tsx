import { isolated, type Contact } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { Fact } from '@/components/data/Fact';
import { ItemCard } from '@/components/data/ItemCard';
import { PickMark } from '@/components/suppliers/PickMark';
import { ProfileLink } from '@/components/suppliers/ProfileLink';
import { AppText } from '@/components/ui/AppText';

interface ContactCardProps {
  contact: Contact;
  onEdit: () => void;
  onSupplier: (id: string) => void;
  /** Makes the card a checkbox. Without it, a tap edits. */
  choice?: { picked: boolean; toggle: () => void };
}

export function ContactCard({ contact, onEdit, onSupplier, choice }: ContactCardProps) {
  const { name, email, note, supplier, invited } = contact;
  const links = (
    <LinkRow>
      <LinkButton icon="edit" label="Edit" spokenLabel={`Edit ${name}`} onPress={onEdit} />
      {supplier && <ProfileLink orgName={supplier.orgName} onPress={() => onSupplier(supplier.id)} />}
    </LinkRow>
  );
  return (
    <ItemCard
      title={name}
      aside={<PickMark invited={invited} picked={choice?.picked} />}
      checked={choice?.picked}
      action={links}
      onPress={choice?.toggle ?? onEdit}
    >
      {email !== name && <Fact icon="mail-outline" text={email} />}
      {supplier && <Fact icon="link" text={`Stands for ${isolated(supplier.orgName)}`} />}
      {note ? (
        <AppText kind="small" tone="secondary" numberOfLines={2}>
          {note}
        </AppText>
      ) : null}
    </ItemCard>
  );
}
