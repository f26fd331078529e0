import type { InvitePreview } from '@tender/models';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { FormFooter } from '@/components/form/FormFooter';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { useJoining } from '@/hooks/account/useSignIn';
import { detailsIn } from '@/hooks/invitations/useInviteeDetails';

interface VisitorFooterProps {
  token: string;
  tender: InvitePreview;
  onSignIn: () => void;
  onSignUp: () => void;
  /** The link has been used since the page was read. */
  onSpent: () => void;
}

function JoinForm({ token, tender, onSignIn, onSpent }: VisitorFooterProps) {
  const { orgName, email } = detailsIn(tender);
  const entry = useJoining(token, orgName, onSpent);
  const field = (
    <TextField
      control={entry.form.control}
      name="orgName"
      label="Your company's name"
      icon="business"
      autoComplete="organization"
      enterKeyHint="go"
      onSubmitEditing={entry.run}
    />
  );
  return (
    <>
      <FormFooter task={entry} note={field}>
        <PushButton kind="secondary" label="Sign in" onPress={onSignIn} />
        <PushButton label="Start my bid" busy={entry.busy} onPress={entry.run} />
      </FormFooter>
      <AppText
        kind="small"
        tone="secondary"
      >{`This makes an account for ${email}. We mail you a link to choose its password later.`}</AppText>
    </>
  );
}

/** The ways from a link's page to a bid, for someone who is not signed in. */
export function VisitorFooter(props: VisitorFooterProps) {
  if (props.tender.provesAddress) return <JoinForm {...props} />;
  return (
    <ButtonRow>
      <PushButton kind="secondary" label="Sign in" onPress={props.onSignIn} />
      <PushButton label="Sign up to bid" onPress={props.onSignUp} />
    </ButtonRow>
  );
}
