import { counted, type ItemList } from '@tender/models';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Panel } from '@/components/data/Panel';
import { MarkDialog } from '@/components/dialogs/MarkDialog';
import { RestoredNote } from '@/components/form/RestoredNote';
import { Loaded, StaleNote } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { NoteDialog } from '@/components/pricing/NoteDialog';
import { PriceList, type PriceListHandle } from '@/components/pricing/PriceList';
import { RunningTotal } from '@/components/pricing/RunningTotal';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { usePastedPrices } from '@/hooks/bids/usePastedPrices';
import { usePricing, type Pricing } from '@/hooks/bids/usePricing';
import { useKeyboardShown } from '@/hooks/core/useKeyboardShown';
import { useNeedsNewPrice } from '@/hooks/corrections/useNeedsNewPrice';
import { useItems } from '@/hooks/items/useItems';
import { FilesPanel } from '@/screens/attachments/FilesPanel';
import { CarriedBidNote } from '@/screens/corrections/CarriedBidNote';
import { AnswerFields } from '@/screens/requirements/AnswerFields';
import { isRequantified, type FormLine } from '@/utils/typedLines';
import type { Remote } from '@/utils/viewState';

import { BidFooter, ChangedTerms, WhoSeesWhat, type OfferFormProps } from './BidFormParts';
import { ConditionFields, SupplierNameField } from './OfferFields';
import { PriceSheetPanel } from './PriceSheetPanel';

/** What the buyer's changes did to the lines that were typed before them. */
function ChangedLines({ pricing: { lines, removed }, onShow }: { pricing: Pricing; onShow: () => void }) {
  const requantified = lines.filter(isRequantified).length;
  const news = [
    requantified > 0 && `The quantity has changed on ${counted(requantified, 'line')} that you priced.`,
    removed > 0 && `The list has lost or reworded ${counted(removed, 'line')} that you priced.`,
  ].filter(Boolean);
  if (news.length === 0) return null;
  return (
    <Callout tone="amber" text={news.join(' ')}>
      {requantified > 0 && <LinkButton tone="amber" icon="arrow-downward" label="Show the first" onPress={onShow} />}
    </Callout>
  );
}

function Introduction({ sender, lead, pricing }: Pick<OfferFormProps, 'sender' | 'lead'> & { pricing: Pricing }) {
  const { tender, words } = sender;
  return (
    <Panel title={tender.title}>
      {lead}
      <SupplierNameField control={pricing.form.entry.form.control} sender={sender} />
      <AppText kind="small">
        Give unit prices in {tender.currency}, before tax, delivered.{' '}
        {tender.partialBids ? words.partBids : 'Every item needs a price.'}
      </AppText>
      <AppText kind="small" tone="secondary">
        At a desk you can paste a column of prices into a line, or fill in the price sheet.
      </AppText>
      <PriceSheetPanel sender={sender} pricing={pricing} />
    </Panel>
  );
}

type PricingFormProps = OfferFormProps & { list: ItemList; remote: Remote<ItemList> };

function PricingForm({ sender, lead, pinned, ended, blocked, list, remote, onSent }: PricingFormProps) {
  const { tender, words } = sender;
  const pricing = usePricing(sender, list, onSent);
  const { form, lines, total, refusal, fieldRef, edit } = pricing;
  const { control, setFocus } = form.entry.form;
  const { items } = list;
  const { paste, asking } = usePastedPrices(items, tender.currency, edit);
  const isTyping = useKeyboardShown();
  const needsNewPrice = useNeedsNewPrice(sender);
  const unpriced = lines.filter(needsNewPrice).length;

  const [openedId, setOpenedId] = useState<string>();
  const openedAt = items.findIndex(({ id }) => id === openedId);
  const opened = lines[openedAt];

  const rows = useRef<PriceListHandle>(null);
  const isAnyWrong = lines.some(({ problem }) => problem);
  const needsWork = ({ problem, offered }: FormLine): boolean => (isAnyWrong ? problem !== undefined : !offered);
  useImperativeHandle(fieldRef, () => ({ focus: () => rows.current?.goToFirst(needsWork) }));

  return (
    <ScreenShell
      fixed
      width="wide"
      footer={
        <>
          {pinned}
          <RunningTotal
            tender={tender}
            lines={lines}
            total={total}
            refusal={refusal}
            onJump={() => rows.current?.goToNext(needsWork)}
          />
          {/* A small phone has no room for the keyboard, the rows and all of this. */}
          {isTyping ? (
            <LinkButton icon="keyboard-hide" label="Done" onPress={Keyboard.dismiss} />
          ) : (
            <BidFooter words={words} form={form} ended={ended} blocked={blocked} />
          )}
        </>
      }
    >
      <PriceList
        ref={rows}
        lines={lines}
        isRequired={(line) => needsNewPrice(line) || (refusal !== undefined && !tender.partialBids)}
        onType={useCallback((index: number, price: string) => edit([{ item: items[index]!, price }]), [edit, items])}
        onOpen={useCallback((index: number) => setOpenedId(items[index]?.id), [items])}
        onEnd={useCallback(() => setFocus('deliveryDays'), [setFocus])}
        onPaste={paste}
        header={
          <>
            <StaleNote remote={remote} />
            <RestoredNote onDiscard={form.entry.discard} />
            {form.termsChanged && <ChangedTerms sender={sender} onRead={form.acceptTerms} />}
            <CarriedBidNote
              sender={sender}
              missing={unpriced > 0 && `Give a new price for ${counted(unpriced, 'marked line')}.`}
            >
              {unpriced > 0 && (
                <LinkButton
                  tone="amber"
                  icon="arrow-downward"
                  label="Show the first"
                  onPress={() => rows.current?.goToFirst(needsNewPrice)}
                />
              )}
            </CarriedBidNote>
            <ChangedLines pricing={pricing} onShow={() => rows.current?.goToFirst(isRequantified)} />
            <Introduction sender={sender} lead={lead} pricing={pricing} />
          </>
        }
        footer={
          <>
            <Panel title="Conditions">
              <ConditionFields control={control} validFrom={words.validFrom} />
            </Panel>
            <AnswerFields control={control} sender={sender} />
            <FilesPanel files={form.files} sending={form.entry} />
            <WhoSeesWhat words={words} />
          </>
        }
      />
      {asking && <MarkDialog {...asking} />}
      {opened && (
        <NoteDialog
          line={opened}
          number={openedAt + 1}
          onNote={(note) => edit([{ item: opened.item, note }])}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </ScreenShell>
  );
}

/** The bid form of a tender with items. */
export function ItemBidForm(props: OfferFormProps) {
  const remote = useItems(props.sender.tender);
  return <Loaded remote={remote}>{(list) => <PricingForm {...props} list={list} remote={remote} />}</Loaded>;
}
