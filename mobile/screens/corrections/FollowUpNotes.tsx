import { quoted, type FollowUpKind, type TenderDetail } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout } from '@/components/ui/Callout';
import type { Navigation } from '@/navigation/routes';

const words = {
  correction: {
    is: 'This corrects an earlier tender',
    back: 'Open the original',
    has: 'This tender has a correction',
    on: 'Open the correction',
  },
  final_round: {
    is: 'This is a final round',
    back: 'Open the first round',
    has: 'This tender has a final round',
    on: 'Open the final round',
  },
};

interface FollowUpNotesProps {
  tender: TenderDetail;
  kind: FollowUpKind;
  navigation: Navigation;
}

/** A tender's links of one kind, to the tender before it and the one after it. */
export function FollowUpNotes({ tender, kind, navigation }: FollowUpNotesProps) {
  const { follows, followUpKind, followedBy, followedByKind, message, viewer } = tender;
  const { is, back, has, on } = words[kind];
  const link = (label: string, id: string | null) =>
    id && <LinkButton icon="link" label={label} onPress={() => navigation.navigate('Tender', { id })} />;
  const writer = viewer === 'buyer' ? 'Your message' : 'The buyer writes';
  return (
    <>
      {followedByKind === kind && <Callout title={has}>{link(on, followedBy)}</Callout>}
      {followUpKind === kind && (
        <Callout title={is} text={message ? `${writer}: ${quoted(message)}` : undefined}>
          {link(back, follows)}
        </Callout>
      )}
    </>
  );
}
