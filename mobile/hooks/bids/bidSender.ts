import type { OfferedTender, PreviousBid } from '@tender/models';

import { keepTender } from '@/hooks/tenders/useTender';
import { read } from '@/services/core/calls';
import { bidCalls, bidSubject } from '@/services/entities/bids';
import { tenderCalls } from '@/services/entities/tenders';

import type { Sender, SenderWords } from './sender';
import { keepBid } from './useBids';

const words: Omit<SenderWords, 'send'> = {
  states: {
    unsent: 'Not sent yet.',
    changed: 'These changes are not sent yet. Your earlier bid stands.',
    sending: 'Sending…',
    unconfirmed: 'What you last sent is not confirmed yet.',
    uploading: 'Your offer is received. Its files are on their way.',
    received: 'Received. The server holds this offer.',
  },
  done: 'Bid received',
  unfinished: 'Your bid went through without the changes to its files. Open it to send them.',
  standsBut: (undone) => `Your bid stands, but ${undone}`,
  termsChanged: {
    title: 'The buyer changed the terms',
    text: 'Read them again before you send. What you typed is kept.',
  },
  validFrom: 'From the deadline.',
  partBids: 'You may leave items out. Each line may be ordered by itself.',
  sheetIsUnsent: 'Nothing goes to the buyer until you send your bid.',
  missedMustHave: 'You can still bid. Your bid will be flagged to the buyer as missing a must-have.',
  whoSees:
    'Until the deadline, the buyer sees only how many bids there are. Then the buyer sees your name, offer and files. Other suppliers never see any of it.',
};

/** The earlier bid that a follow-up's form starts from, until it has a bid of its own. */
export const carriedBid = ({ myBid, previousBid }: OfferedTender): PreviousBid | null => (myBid ? null : previousBid);

/** A supplier, with its own bid. */
export function bidSender(tender: OfferedTender): Sender {
  const { id, deadline, myBid, followUpKind } = tender;
  const earlier = carriedBid(tender);
  const title = followUpKind === 'final_round' ? 'Filled in from your first offer' : 'Filled in from your earlier bid';
  return {
    tender,
    words: { ...words, send: { label: myBid ? 'Save bid' : 'Send bid', icon: 'send' } },
    formId: id,
    subject: bidSubject(id),
    held: myBid,
    earlier,
    carried: earlier ? { title, text: 'Check it, then send it.' } : undefined,
    async save(offered, options) {
      const bid = await bidCalls.offer(tender, myBid?.id, offered, options);
      return {
        formId: id,
        owner: { ownerType: 'bid', ownerId: bid.id },
        attached: bid.attachments,
        onAttached: (attachments) => keepBid({ ...bid, attachments }),
        replaces: bid.version,
        until: { id, deadline },
      };
    },
    reread: async () => bidSender(keepTender(await read(tenderCalls.one<OfferedTender>(id)))),
  };
}
