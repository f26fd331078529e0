import { useState, type ReactNode } from 'react';

import { SendingNote } from '@/components/bids/SendingNote';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { FormFooter } from '@/components/form/FormFooter';
import { TermsList } from '@/components/tenders/TermsList';
import { Callout } from '@/components/ui/Callout';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import type { Sender, SenderWords } from '@/hooks/bids/sender';
import type { BidFormState } from '@/hooks/bids/useBidForm';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { useUnsentNews } from '@/hooks/core/useUnconfirmed';

export interface OfferFormProps {
  sender: Sender;
  /** Stands under the tender's title. */
  lead: ReactNode;
  /** Stands over the running total of a list, where it cannot scroll away. */
  pinned?: ReactNode;
  /** Once nothing more can be sent, it takes the button's place. `isHeld` says that the server holds what the form shows. */
  ended?: (isHeld: boolean) => ReactNode;
  /** Why it cannot be sent just now. */
  blocked?: string | null;
  onSent: () => void;
}

export function ChangedTerms({ sender: { tender, words }, onRead }: { sender: Sender; onRead: () => void }) {
  const [reading, setReading] = useState(false);
  const opening = useOpenFile();
  return (
    <Callout tone="amber" {...words.termsChanged}>
      <LinkButton tone="amber" icon="description" label="Read the new terms" onPress={() => setReading(true)} />
      {reading && (
        <Dialog
          title={tender.title}
          onClose={() => setReading(false)}
          buttons={<PushButton label="I have read them" onPress={onRead} />}
        >
          <TermsList tender={tender} opening={opening} />
        </Dialog>
      )}
    </Callout>
  );
}

interface BidFooterProps extends Pick<OfferFormProps, 'ended' | 'blocked'> {
  words: SenderWords;
  form: BidFormState;
}

export function BidFooter({ words, form: { entry, files, state, isHeld }, ended, blocked }: BidFooterProps) {
  const offline = useOfflineBlock();
  // The screen's own note on an unconfirmed write stands just above, and says more.
  const isNoted = useUnsentNews().writes.length > 0;
  if (ended) return ended(isHeld);
  const note = !entry.clash && !(isNoted && (state === 'unconfirmed' || state === 'uploading')) && (
    <SendingNote state={state} text={words.states[state]} files={files.summary} />
  );
  return (
    <FormFooter task={entry} note={note}>
      <PushButton
        icon={words.send.icon}
        label={words.send.label}
        busy={entry.busy}
        blocked={blocked ?? offline}
        onPress={entry.run}
      />
    </FormFooter>
  );
}

export function WhoSeesWhat({ words }: { words: SenderWords }) {
  return <Callout icon="lock" title="Who sees what" text={words.whoSees} />;
}
