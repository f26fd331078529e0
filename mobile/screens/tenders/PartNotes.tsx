// The ways between the parts of a purchase, for buyer and supplier alike.
import {
  finalRoundOf,
  isLeftBehind,
  quoted,
  roundStage,
  type FollowUpKind,
  type Part,
  type TenderDetail,
} from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Callout, type CalloutProps } from '@/components/ui/Callout';
import type { Navigation } from '@/navigation/routes';

interface NotesProps {
  tender: TenderDetail;
  navigation: Navigation;
}

const words: Record<FollowUpKind, Record<'is' | 'drafted' | 'calledOff' | 'open' | 'back', string>> = {
  correction: {
    is: 'This corrects an earlier tender',
    drafted: 'A correction is drafted',
    calledOff: 'This correction was called off',
    open: 'Open the correction',
    back: 'Open the original',
  },
  final_round: {
    is: 'This is a final round',
    drafted: 'A final round is drafted',
    calledOff: 'This final round was called off',
    open: 'Open the final round',
    back: 'Open the first round',
  },
};

function Way({ label, to, navigation, ...note }: CalloutProps & { label: string; to: string; navigation: Navigation }) {
  const onPress = (): void => navigation.navigate('Tender', { id: to });
  return (
    <Callout {...note}>
      <LinkButton icon="arrow-forward" tone={note.tone} label={label} onPress={onPress} />
    </Callout>
  );
}

function leadNote(tender: TenderDetail): CalloutProps & { label: string } {
  const { replaced, followUpKind, status, cancelReason, viewer } = tender;
  if (replaced) return { title: 'This tender was corrected and reissued', label: words.correction.open };
  if (followUpKind && isLeftBehind(tender))
    return {
      title: status === 'cancelled' ? words[followUpKind].calledOff : 'The final round has ended',
      text: cancelReason ? `Reason: ${cancelReason}` : undefined,
      label: 'Go to the tender',
    };
  const label = words.final_round.open;
  if (finalRoundOf(tender)?.status !== 'published') return { title: 'Your final offer stands in its place', label };
  const text = viewer === 'buyer' ? 'The first offers stand meanwhile. Awarding one calls off the round.' : undefined;
  return { title: 'A final round is running', text, label };
}

/** Leads to where the purchase goes on, and to any follow-up that waits as a draft. */
export function OnwardNotes({ tender, navigation }: NotesProps) {
  const { id, leadId, status, parts } = tender;
  if (status === 'draft') return null;
  const draftNote = ({ id: to, kind, status: stage }: Part) =>
    kind &&
    stage === 'draft' && (
      <Way key={to} tone="grey" title={words[kind].drafted} label={words[kind].open} to={to} navigation={navigation} />
    );
  return id === leadId ? parts.map(draftNote) : <Way {...leadNote(tender)} to={leadId} navigation={navigation} />;
}

/** The buyer's word on a follow-up, until that has ended. */
export function FollowUpNote({ tender: { status, followUpKind, message, viewer } }: { tender: TenderDetail }) {
  if (!followUpKind || (status !== 'draft' && status !== 'published')) return null;
  const text = message ? `${viewer === 'buyer' ? 'Your message' : 'The buyer writes'}: ${quoted(message)}` : undefined;
  return <Callout tone="grey" title={words[followUpKind].is} text={text} />;
}

/** The ways back to the parts that have ended, which keep their own terms, bids and questions. */
export function PartLinks({ tender, navigation }: NotesProps) {
  const { follows, followUpKind } = tender;
  const roundId = roundStage(tender) === 'opened' && followUpKind !== 'final_round' && finalRoundOf(tender)?.id;
  const link = (label: string, id: string) => (
    <LinkButton icon="history" label={label} onPress={() => navigation.navigate('Tender', { id })} />
  );
  return (
    <>
      {followUpKind && follows && link(words[followUpKind].back, follows)}
      {roundId && link(words.final_round.open, roundId)}
    </>
  );
}
