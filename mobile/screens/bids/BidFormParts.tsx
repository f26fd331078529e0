import { biddingRefusal, type OfferedTender } from '@tender/models';
import { useState } from 'react';

import { LastWord } from '@/components/bids/LastWord';
import { SendingNote } from '@/components/bids/SendingNote';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { FormFooter } from '@/components/form/FormFooter';
import { TermsList } from '@/components/tenders/TermsList';
import { Callout } from '@/components/ui/Callout';
import { useDeletionBlock } from '@/hooks/account/useDeletionBlock';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import type { BidFormState } from '@/hooks/bids/useBidForm';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { useUnsentNews } from '@/hooks/core/useUnconfirmed';

export function ChangedTerms({ tender, onRead }: { tender: OfferedTender; onRead: () => void }) {
  const [reading, setReading] = useState(false);
  const opening = useOpenFile();
  return (
    <Callout
      tone="amber"
      title="The buyer changed the terms"
      text="Read them again before you send. What you typed is kept."
    >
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

export function BidFooter({
  tender,
  form: { entry, files, state, isHeld },
}: {
  tender: OfferedTender;
  form: BidFormState;
}) {
  const [leaving, offline] = [useDeletionBlock(), useOfflineBlock()];
  // The screen's own note on an unconfirmed write stands just above, and says more.
  const isNoted = useUnsentNews().writes.length > 0;
  if (tender.status === 'cancelled') return <Callout tone="red" text={biddingRefusal(tender.status)?.message} />;
  if (tender.status !== 'published') return <LastWord tender={tender} isHeld={isHeld} />;
  const note = !entry.clash && !(isNoted && (state === 'unconfirmed' || state === 'uploading')) && (
    <SendingNote state={state} files={files.summary} />
  );
  return (
    <FormFooter task={entry} note={note}>
      <PushButton
        icon="send"
        label={tender.myBid ? 'Save bid' : 'Send bid'}
        busy={entry.busy}
        blocked={leaving ?? offline}
        onPress={entry.run}
      />
    </FormFooter>
  );
}

export function WhoSeesWhat() {
  return (
    <Callout
      icon="lock"
      title="Who sees what"
      text="Until the deadline, the buyer sees only how many bids there are. Then the buyer sees your name, offer and files. Other suppliers never see any of it."
    />
  );
}
