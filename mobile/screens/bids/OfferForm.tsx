import { Panel } from '@/components/data/Panel';
import { RestoredNote } from '@/components/form/RestoredNote';
import { Columns, Pane } from '@/components/layout/Columns';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { useBidForm } from '@/hooks/bids/useBidForm';
import { FilesPanel } from '@/screens/attachments/FilesPanel';
import { CarriedBidNote } from '@/screens/corrections/CarriedBidNote';
import { AnswerFields } from '@/screens/requirements/AnswerFields';

import { BidFooter, ChangedTerms, WhoSeesWhat, type OfferFormProps } from './BidFormParts';
import { ItemBidForm } from './ItemBidForm';
import { ConditionFields, PriceField, SupplierNameField } from './OfferFields';

function OnePriceForm({ sender, lead, ended, blocked, onSent }: OfferFormProps) {
  const { tender, words } = sender;
  const form = useBidForm(sender, onSent);
  const { entry, files, total, termsChanged, acceptTerms } = form;
  const { control } = entry.form;
  return (
    <ScreenShell
      width="wide"
      onSubmit={ended ? undefined : entry.run}
      footer={<BidFooter words={words} form={form} ended={ended} blocked={blocked} />}
    >
      <RestoredNote onDiscard={entry.discard} />
      {termsChanged && <ChangedTerms sender={sender} onRead={acceptTerms} />}
      <CarriedBidNote
        sender={sender}
        missing={
          (sender.held ?? sender.earlier)?.price === null &&
          total === null &&
          'Give a new price, as the quantity, unit or currency has changed.'
        }
      />
      <Columns>
        <Pane>
          <Panel title={tender.title}>
            {lead}
            <SupplierNameField control={control} sender={sender} />
            <PriceField control={control} tender={tender} total={total} />
            <ConditionFields control={control} validFrom={words.validFrom} />
          </Panel>
          <AnswerFields control={control} sender={sender} />
        </Pane>
        <Pane side>
          <FilesPanel files={files} sending={entry} />
          <WhoSeesWhat words={words} />
        </Pane>
      </Columns>
    </ScreenShell>
  );
}

/** The one form for a supplier's bid and for a quote that a buyer enters. */
export function OfferForm(props: OfferFormProps) {
  return props.sender.tender.itemCount > 0 ? <ItemBidForm {...props} /> : <OnePriceForm {...props} />;
}
