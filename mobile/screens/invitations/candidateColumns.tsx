import { isolated, suggestionReasons, type Contact } from '@tender/models';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { CellLink } from '@/components/data/CellLink';
import { CellText } from '@/components/data/CellText';
import type { FeedColumn } from '@/components/data/FeedRow';
import { Tick } from '@/components/form/Checkbox';
import { Lines } from '@/components/layout/Lines';
import { RatingLabel } from '@/components/suppliers/RatingLabel';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { isInvited, type Candidate } from '@/hooks/invitations/useCandidates';
import { linkTo } from '@/navigation/linkTo';
import { listSize, space, tones } from '@/styles/tokens';

const { short, long, title } = listSize.column;

function nameCell(candidate: Candidate, picked: boolean) {
  const note = 'contact' in candidate ? candidate.contact.email : candidate.supplier.city;
  return (
    <View style={styles.name}>
      {isInvited(candidate) ? <Icon name="done" size="lg" color={tones.blue.text} /> : <Tick checked={picked} />}
      <Lines fill>
        <CellText bold text={candidate.name} note={note !== candidate.name && note} />
      </Lines>
    </View>
  );
}

function groupCell(candidate: Candidate) {
  if (isInvited(candidate)) return <Pill label="Invited" tone="blue" />;
  const note =
    'contact' in candidate
      ? candidate.contact.supplier && `Stands for ${isolated(candidate.contact.supplier.orgName)}`
      : candidate.supplier.reasons?.map((reason) => suggestionReasons[reason].label).join(' · ');
  return <CellText text={candidate.group} note={note ?? undefined} />;
}

function linksCell(candidate: Candidate, onEdit: (contact: Contact) => void) {
  const { supplier } = 'contact' in candidate ? candidate.contact : candidate;
  return (
    <LinkRow>
      {supplier && (
        <CellLink
          to={linkTo('Supplier', { id: supplier.id })}
          label="Profile"
          spokenLabel={`Profile and reviews of ${supplier.orgName}`}
        />
      )}
      {'contact' in candidate && (
        <LinkButton
          icon="edit"
          label="Edit"
          spokenLabel={`Edit ${candidate.name}`}
          onPress={() => onEdit(candidate.contact)}
        />
      )}
    </LinkRow>
  );
}

export const candidateColumns = (
  isPicked: (candidate: Candidate) => boolean,
  onEdit: (contact: Contact) => void,
): FeedColumn<Candidate>[] => [
  { key: 'Supplier', ...title, cell: (candidate) => nameCell(candidate, isPicked(candidate)) },
  {
    key: 'Rating',
    ...short,
    cell: (candidate) => 'supplier' in candidate && <RatingLabel rating={candidate.supplier} />,
  },
  {
    key: 'Categories or note',
    ...long,
    grow: 1,
    isOptional: true,
    cell: (candidate) => (
      <CellText text={'contact' in candidate ? candidate.contact.note : candidate.supplier.categories.join(', ')} />
    ),
  },
  { key: 'Listed as', ...long, grow: 12, cell: groupCell },
  {
    key: 'More',
    ...short,
    grow: 0,
    alignRight: true,
    hasControls: true,
    cell: (candidate) => linksCell(candidate, onEdit),
  },
];

const styles = StyleSheet.create({
  name: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: space.md },
});
