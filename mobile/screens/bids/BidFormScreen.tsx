import { biddingRefusal, type OfferedTender } from '@tender/models';
import { useState } from 'react';

import { LastWord } from '@/components/bids/LastWord';
import { SendingNote } from '@/components/bids/SendingNote';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { Dialog } from '@/components/dialogs/Dialog';
import { FormFooter } from '@/components/form/FormFooter';
import { RestoredNote } from '@/components/form/RestoredNote';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { DeadlineFact } from '@/components/tenders/DeadlineFact';
import { TermsList } from '@/components/tenders/TermsList';
import { Callout } from '@/components/ui/Callout';
import { useDeletionBlock } from '@/hooks/account/useDeletionBlock';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useBidForm, type BidFormState } from '@/hooks/bids/useBidForm';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { useUnconfirmedWrites } from '@/hooks/core/useUnconfirmed';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';
import { FilesPanel } from '@/screens/attachments/FilesPanel';

import { ConditionFields, PriceField } from './OfferFields';

function ChangedTerms({ tender, onRead }: { tender: OfferedTender; onRead: () => void }) {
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

function BidFooter({ tender, form: { entry, files, state, isHeld } }: { tender: OfferedTender; form: BidFormState }) {
  const [leaving, offline] = [useDeletionBlock(), useOfflineBlock()];
  // The screen's own note on an unconfirmed write stands just above, and says more.
  const isNoted = useUnconfirmedWrites().length > 0;
  if (tender.status === 'cancelled') return <Callout tone="red" text={biddingRefusal(tender.status)?.message} />;
  if (tender.status !== 'published') return <LastWord tender={tender} isHeld={isHeld} />;
  return (
    <>
      {!(isNoted && (state === 'unconfirmed' || state === 'uploading')) && (
        <SendingNote state={state} files={files.summary} />
      )}
      <FormFooter task={entry}>
        <PushButton
          icon="send"
          label={tender.myBid ? 'Save bid' : 'Send bid'}
          busy={entry.busy}
          blocked={leaving ?? offline}
          onPress={entry.run}
        />
      </FormFooter>
    </>
  );
}

function BidForm({ tender, onSent }: { tender: OfferedTender; onSent: () => void }) {
  const form = useBidForm(tender, onSent);
  const { entry, files, total, termsChanged, acceptTerms } = form;
  const { control } = entry.form;
  return (
    <ScreenShell footer={<BidFooter tender={tender} form={form} />}>
      <RestoredNote onDiscard={entry.discard} />
      {termsChanged && <ChangedTerms tender={tender} onRead={acceptTerms} />}
      <Panel title={tender.title}>
        <DeadlineFact tender={tender} />
        <PriceField control={control} tender={tender} total={total} />
        <ConditionFields control={control} />
      </Panel>
      <FilesPanel files={files} sending={entry} />
      <Callout
        icon="lock"
        title="Who sees what"
        text="Until the deadline, the buyer sees only how many bids there are. Then the buyer sees your name, offer and files. Other suppliers never see any of it."
      />
    </ScreenShell>
  );
}

export function BidFormScreen({ navigation, route }: StackProps<'BidForm'>) {
  const { id } = route.params;
  const onSent = (): void => navigation.popTo('Tender', { id });
  return (
    <Loaded remote={useTender<OfferedTender>(id)}>{(tender) => <BidForm tender={tender} onSent={onSent} />}</Loaded>
  );
}
