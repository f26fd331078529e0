import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { EmailField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useResetRequest } from '@/hooks/account/useSignIn';
import { useServerInfo } from '@/hooks/mail/useServerInfo';
import { size, space } from '@/styles/tokens';

interface ResetRequestProps {
  email: string;
  onAsked: (email: string) => void;
  onClose: () => void;
}

function ResetRequestDialog({ email, onAsked, onClose }: ResetRequestProps) {
  const entry = useResetRequest(email, onAsked);
  return (
    <ConfirmDialog
      icon="lock-reset"
      title="Forgot your password?"
      text="You get a link by mail, to choose a new one."
      confirmLabel="Send the link"
      task={entry}
      onClose={onClose}
    >
      <EmailField control={entry.form.control} name="email" enterKeyHint="send" onSubmitEditing={entry.run} />
    </ConfirmDialog>
  );
}

/** The way back in: by mail, or else through the operator. `typedEmail` gives what Sign in holds so far. */
export function LostPassword({ typedEmail = () => '' }: { typedEmail?: () => string }) {
  const hasMail = useServerInfo()?.mail;
  const [{ asking, askedFor }, setStep] = useState<{ asking?: boolean; askedFor?: string }>({});
  return (
    <View style={styles.place}>
      {hasMail === false && (
        <AppText kind="small" tone="secondary" centred>
          Lost your password? Ask whoever runs this server for a reset link.
        </AppText>
      )}
      {askedFor ? (
        <Callout
          live
          tone="green"
          text={`If ${askedFor} has an account, a link is on its way. Look in your spam folder too.`}
        />
      ) : null}
      {hasMail && <LinkButton centred label="Forgot password" onPress={() => setStep({ asking: true })} />}
      {hasMail && (
        <AppText kind="small" tone="secondary" centred>
          Joined by an invitation, with no password yet? Open our mail “Choose a password”, or use Forgot password.
        </AppText>
      )}
      {asking && (
        <ResetRequestDialog
          email={typedEmail()}
          onAsked={(email) => setStep({ askedFor: email })}
          onClose={() => setStep({})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Held from the start, so that the form does not move when the server has answered.
  place: { minHeight: 2 * size.touch, gap: space.xs },
});
