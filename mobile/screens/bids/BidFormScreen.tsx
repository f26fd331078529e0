import { biddingRefusal, textLimits, type OfferedTender } from '@tender/models';
import { useState } from 'react';

import { perUnitText } from '@/components/bids/OfferList';
import { SendingNote } from '@/components/bids/SendingNote';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { Dialog } from '@/components/dialogs/Dialog';
import { FormFooter } from '@/components/form/FormFooter';
import { RestoredNote } from '@/components/form/RestoredNote';
import { TextField } from '@/components/form/TextField';
import { Across, Lines } from '@/components/layout/Lines';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { DeadlineFact } from '@/components/tenders/DeadlineFact';
import { TermsList } from '@/components/tenders/TermsList';
import { quantityText } from '@/components/tenders/wording';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useBidForm } from '@/hooks/bids/useBidForm';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';
import { FilesPanel } from '@/screens/attachments/FilesPanel';
import { moneyText } from '@/utils/numberText';
import { toastSuccess } from '@/utils/toast';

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

function BidForm({ tender, onSent }: { tender: OfferedTender; onSent: () => void }) {
  const { entry, files, state, total, termsChanged, acceptTerms } = useBidForm(tender, onSent);
  const { control } = entry.form;
  const offline = useOfflineBlock();
  const closed = biddingRefusal(tender.status)?.message;
  const isOverBudget = total !== null && tender.budget !== null && total > tender.budget;

  const footer = (
    <>
      <SendingNote state={state} />
      <FormFooter task={entry}>
        <PushButton
          icon="send"
          label={tender.myBid ? 'Save bid' : 'Send bid'}
          busy={entry.busy}
          blocked={closed ?? offline}
          onPress={entry.run}
        />
      </FormFooter>
    </>
  );
  return (
    <ScreenShell footer={footer}>
      <RestoredNote onDiscard={entry.discard} />
      {closed && <Callout tone="red" text={closed} />}
      {termsChanged && <ChangedTerms tender={tender} onRead={acceptTerms} />}
      <Panel title={tender.title}>
        <DeadlineFact tender={tender} />
        <TextField
          control={control}
          name="price"
          label={`Price in ${tender.currency}`}
          required
          inputMode="decimal"
          hint={`The total for ${quantityText(tender)}, before tax, delivered.`}
        />
        {total !== null && (
          <AppText aria-live="polite" tone={isOverBudget ? 'amber' : 'teal'} bold>
            Total {moneyText(total, tender.currency)}, which is {perUnitText(total, tender)}.
            {isOverBudget && ' That is above the budget.'}
          </AppText>
        )}
        <Across top gap="md">
          <Lines fill>
            <TextField
              control={control}
              name="deliveryDays"
              label="Delivery days"
              required
              inputMode="numeric"
              hint="From the award."
            />
          </Lines>
          <Lines fill>
            <TextField
              control={control}
              name="validityDays"
              label="Validity days"
              required
              inputMode="numeric"
              hint="From the deadline."
            />
          </Lines>
        </Across>
        <TextField control={control} name="note" label="Note" multiline countTo={textLimits.prose} />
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
  const onSent = (): void => {
    toastSuccess('Bid received');
    navigation.popTo('Tender', { id });
  };
  return (
    <Loaded remote={useTender<OfferedTender>(id)}>{(tender) => <BidForm tender={tender} onSent={onSent} />}</Loaded>
  );
}
