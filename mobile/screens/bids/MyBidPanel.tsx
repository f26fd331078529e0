import {
  counted,
  type BidDetail,
  type Item,
  type OfferedTender,
  type Receipt,
  type ReceiptStatement,
  type Requirement,
} from '@tender/models';
import { useState } from 'react';

import { BidLines } from '@/components/bids/BidLines';
import { bidPillOf, outcomePill } from '@/components/bids/bidPills';
import { bidTotalText, OfferList } from '@/components/bids/OfferList';
import { ReceiptStamp } from '@/components/bids/ReceiptStamp';
import { LinkButton } from '@/components/buttons/LinkButton';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { ShortFeed } from '@/components/data/ShortFeed';
import { Dialog } from '@/components/dialogs/Dialog';
import { AnswerList } from '@/components/requirements/AnswerList';
import { AppText } from '@/components/ui/AppText';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useReceipts } from '@/hooks/bids/useBids';
import { useCopy } from '@/hooks/core/useCopy';
import { useItems } from '@/hooks/items/useItems';

function receiptPill(receipt: Receipt, bid: BidDetail): PillProps {
  if (receipt.fingerprint !== bid.receipt?.fingerprint) return { label: 'Replaced', tone: 'grey' };
  return bid.status === 'withdrawn' ? outcomePill('withdrawn') : { label: 'Current', tone: 'green' };
}

interface ReceiptsProps {
  bid: BidDetail;
  items?: Item[];
  requirements: Requirement[];
}

function ReceiptCard({ receipt, bid, items, requirements }: ReceiptsProps & { receipt: Receipt }) {
  const { price, prices, currency, deliveryDays, validityDays, note, answers, files } = JSON.parse(
    receipt.statement,
  ) as ReceiptStatement;
  const { copied, copy } = useCopy(receipt.statement);
  const total = bidTotalText({ price, pricedItems: prices?.length, itemCount: bid.itemCount }, currency);
  return (
    <Panel title={total} aside={<Pill {...receiptPill(receipt, bid)} />}>
      <LabelValue small label="Delivery" value={counted(deliveryDays, 'day')} />
      <LabelValue small label="Valid" value={counted(validityDays, 'day')} />
      <LabelValue small label="Note" value={note} />
      <AnswerList requirements={requirements} answers={answers} />
      <LabelValue small label="Files" value={files.map(({ fileName }) => fileName).join('\n')} />
      {prices && items && <BidLines items={items} prices={prices} atFirst={0} />}
      <ReceiptStamp receipt={receipt} />
      <LinkButton
        icon={copied ? 'check' : 'content-copy'}
        label={copied ? 'Copied' : 'Copy the statement'}
        onPress={copy}
      />
    </Panel>
  );
}

function ReceiptsDialog({ onClose, ...shown }: ReceiptsProps & { onClose: () => void }) {
  return (
    <Dialog icon="receipt-long" title="Receipts" onClose={onClose}>
      <AppText kind="small" tone="secondary">
        Each version of your bid has one. Its fingerprint is the SHA-256 of its statement. After the deadline, the buyer
        sees the current one only.
      </AppText>
      <ShortFeed
        source={useReceipts(shown.bid.id)}
        renderItem={(receipt) => <ReceiptCard receipt={receipt} {...shown} />}
      />
    </Dialog>
  );
}

export function MyBidPanel({ bid, tender }: { bid: BidDetail; tender: OfferedTender }) {
  const [showsReceipts, setShowsReceipts] = useState(false);
  const opening = useOpenFile();
  const list = useItems(tender);
  return (
    <Panel title="Your bid" aside={<Pill {...bidPillOf(bid)} />}>
      <OfferList bid={bid} tender={tender} items={list} opening={opening} />
      <ReceiptStamp receipt={bid.receipt} />
      <LinkButton icon="receipt-long" label="Receipts" onPress={() => setShowsReceipts(true)} />
      {showsReceipts && (
        <ReceiptsDialog
          bid={bid}
          items={list.data?.items}
          requirements={tender.requirements}
          onClose={() => setShowsReceipts(false)}
        />
      )}
    </Panel>
  );
}
