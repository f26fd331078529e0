import type { OfferedTender } from '@tender/models';

import { Panel } from '@/components/data/Panel';
import { RestoredNote } from '@/components/form/RestoredNote';
import { Columns, Pane } from '@/components/layout/Columns';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { DeadlineFact } from '@/components/tenders/DeadlineFact';
import { useBidForm } from '@/hooks/bids/useBidForm';
import { useTypedBid } from '@/hooks/corrections/useTypedBid';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';
import { FilesPanel } from '@/screens/attachments/FilesPanel';
import { CarriedBidNote } from '@/screens/corrections/CarriedBidNote';
import { AnswerFields } from '@/screens/requirements/AnswerFields';

import { BidFooter, ChangedTerms, WhoSeesWhat } from './BidFormParts';
import { ItemBidForm } from './ItemBidForm';
import { ConditionFields, PriceField } from './OfferFields';

function BidForm({ tender, onSent }: { tender: OfferedTender; onSent: () => void }) {
  const form = useBidForm(tender, onSent);
  const { entry, files, total, termsChanged, acceptTerms } = form;
  const { control } = entry.form;
  return (
    <ScreenShell
      width="wide"
      onSubmit={tender.status === 'published' ? entry.run : undefined}
      footer={<BidFooter tender={tender} form={form} />}
    >
      <RestoredNote onDiscard={entry.discard} />
      {termsChanged && <ChangedTerms tender={tender} onRead={acceptTerms} />}
      <CarriedBidNote
        tender={tender}
        missing={
          tender.previousBid?.price === null &&
          total === null &&
          'Give a new price, as the quantity, unit or currency has changed.'
        }
      />
      <Columns>
        <Pane>
          <Panel title={tender.title}>
            <DeadlineFact tender={tender} />
            <PriceField control={control} tender={tender} total={total} />
            <ConditionFields control={control} />
          </Panel>
          <AnswerFields control={control} requirements={tender.requirements} />
        </Pane>
        <Pane side>
          <FilesPanel files={files} sending={entry} />
          <WhoSeesWhat />
        </Pane>
      </Columns>
    </ScreenShell>
  );
}

function Replaced({ tender: { parts, leadId }, navigation }: StackProps<'BidForm'> & { tender: OfferedTender }) {
  const takesBids = parts.some(({ id, status }) => id === leadId && status === 'published');
  return (
    <ScreenShell>
      <EmptyNotice
        icon="autorenew"
        title="This tender was corrected and reissued"
        text="What you typed goes with you, wherever it still applies."
        action={{
          label: 'Go on with the correction',
          onPress: () => navigation.replace(takesBids ? 'BidForm' : 'Tender', { id: leadId }),
        }}
      />
    </ScreenShell>
  );
}

export function BidFormScreen({ navigation, route }: StackProps<'BidForm'>) {
  const { id } = route.params;
  const remote = useTender<OfferedTender>(id);
  useTypedBid(remote.data);
  const onSent = (): void => navigation.popTo('Tender', { id });
  return (
    <Loaded remote={remote}>
      {(tender) => {
        if (tender.replaced && tender.leadId !== id)
          return <Replaced tender={tender} navigation={navigation} route={route} />;
        const Form = tender.itemCount > 0 ? ItemBidForm : BidForm;
        return <Form tender={tender} onSent={onSent} />;
      }}
    </Loaded>
  );
}
