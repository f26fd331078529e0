import type { InvitePreview } from '@tender/models';
import { useState, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { PushButton } from '@/components/buttons/PushButton';
import { FormFooter } from '@/components/form/FormFooter';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { TouchWatch } from '@/components/layout/TouchWatch';
import { DeclineQuestion } from '@/components/tenders/DeclineQuestion';
import { TenderPreview } from '@/components/tenders/TenderPreview';
import { Callout, type CalloutProps } from '@/components/ui/Callout';
import { useUser } from '@/hooks/account/useUser';
import { useJoin, useLinkDecline, useLinkFiles, useLinkPriceSheet, useLinkViewing } from '@/hooks/invitations/useJoin';
import type { StackProps } from '@/navigation/routes';
import { PendingLink } from '@/screens/account/PendingLink';

import { UsedLink } from './UsedLink';
import { VisitorFooter } from './VisitorFooter';

const wrongRole: CalloutProps = {
  tone: 'amber',
  text: 'This link invites a supplier, and you are signed in with a buyer account. It has not been used up.',
};
const declined: CalloutProps = {
  live: true,
  tone: 'grey',
  title: 'You declined this invitation',
  text: 'The buyer has been told. You can still bid until the deadline.',
};

interface LinkedTenderProps {
  token: string;
  tender: InvitePreview;
  isBuyer: boolean;
  footer: ReactNode;
  /** Set where the footer offers an account for the link's own address. */
  onOtherAddress?: () => void;
}

function LinkedTender({ token, tender, isBuyer, footer, onOtherAddress }: LinkedTenderProps) {
  const [step, setStep] = useState<'reading' | 'declining' | 'declined'>(tender.declined ? 'declined' : 'reading');
  const decline = useLinkDecline(token, () => setStep('declined'));
  const opening = useLinkFiles(token);
  const priceSheet = useLinkPriceSheet(token, tender.reference);
  const noteTouch = useLinkViewing(token);
  const note = isBuyer ? wrongRole : step === 'declined' && declined;
  return (
    <TouchWatch onTouch={noteTouch}>
      <ScreenShell fixed width="wide" footer={footer}>
        <TenderPreview tender={tender} opening={opening}>
          {note && <Callout {...note} />}
          <LinkRow>
            {tender.items.length > 0 && (
              <LinkButton
                icon="download"
                label="Download the price sheet"
                busy={priceSheet.busy}
                onPress={priceSheet.run}
              />
            )}
            {!note && <LinkButton icon="do-not-disturb" label="Decline to bid" onPress={() => setStep('declining')} />}
            {onOtherAddress && <LinkButton icon="mail-outline" label="Use another address" onPress={onOtherAddress} />}
          </LinkRow>
        </TenderPreview>
        {step === 'declining' && (
          <DeclineQuestion task={decline} control={decline.form.control} onClose={() => setStep('reading')} />
        )}
      </ScreenShell>
    </TouchWatch>
  );
}

export function JoinScreen({ navigation, route }: StackProps<'Join'>) {
  const { token = '', accepted = false } = route.params ?? {};
  const role = useUser()?.role;
  const { preview, claim } = useJoin({ token, role, accepted, onJoined: (id) => navigation.replace('Tender', { id }) });
  const signIn = (): void => navigation.navigate('SignIn', { token });
  const signUp = (): void => navigation.navigate('SignUp', { token });

  if (!role && preview.failure?.problem?.code === 'link_used') return <UsedLink onSignIn={signIn} />;
  if (!preview.data) return <PendingLink link={preview} navigation={navigation} />;
  const waysIn = {
    visitor: (
      <VisitorFooter token={token} tender={preview.data} onSignIn={signIn} onSignUp={signUp} onSpent={preview.reload} />
    ),
    supplier: (
      <FormFooter task={claim}>
        <PushButton label="Accept and open the tender" busy={claim.busy} onPress={claim.run} />
      </FormFooter>
    ),
    buyer: null,
  };
  return (
    <LinkedTender
      key={token}
      token={token}
      tender={preview.data}
      isBuyer={role === 'buyer'}
      footer={waysIn[role ?? 'visitor']}
      onOtherAddress={!role && preview.data.provesAddress ? signUp : undefined}
    />
  );
}
