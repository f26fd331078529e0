import {
  referenceText,
  type Award,
  type ComparedBid,
  type ExportRequest,
  type Item,
  type LinePrice,
  type Message,
  type PublishedTender,
  type PublishedTenderDetail,
  type RecordRequest,
  type Invitee,
  type TenderDetail,
  type TenderNotice,
} from '@tender/models';

import { readBid } from '../../features/bids/queries';
import type { GridFacts } from '../../features/decision/comparison/grid';
import { comparedBids, gridFacts, openedTender } from '../../features/decision/comparison/queries';
import { allMessages } from '../../features/decision/threads/queries';
import { allInvitees } from '../../features/invitations/invitees';
import { ownTenderDetail } from '../../features/tenders/detail';
import { historySlices, type HistoryRow } from '../../features/tenders/history';
import { itemsOf } from '../../features/tenders/items/rows';
import { allNotices } from '../../features/tenders/questions/notices';
import { conflict } from '../../platform/refusal';
import { currentTender, tenderById } from '../../purchase/access';
import type { Actor, BuyerActor, Context } from '../../purchase/context';
import { published } from '../../purchase/published';

/** What a record is made from: the very answers that the buyer's screens get. */
export interface RecordFacts extends GridFacts {
  request: RecordRequest;
  now: number;
  tender: PublishedTenderDetail;
  bids: ComparedBid[];
  items: Item[];
  messages: Message[];
  notices: TenderNotice[];
  /** Of the tender that this one follows and of its follow-up; empty without one. */
  earlierReference: string;
  laterReference: string;
  isDecidedElsewhere: boolean;
  invitees: Invitee[];
  history: ReadableStream<HistoryRow[]>;
}

export async function recordFacts(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  request: RecordRequest,
): Promise<RecordFacts> {
  const { db } = context;
  const tender = await openedTender(context, buyer, tenderId);
  const referenceOf = async (id: string | null): Promise<string> =>
    id === null ? '' : referenceText((await tenderById(db, id)).reference);
  return {
    request,
    now: context.now(),
    tender: published(await ownTenderDetail(db, tender)),
    bids: await comparedBids(db, tender, request),
    items: await itemsOf(db, tender.id),
    ...(await gridFacts(db, tender)),
    messages: await allMessages(db, tender),
    notices: await allNotices(db, tender.id),
    earlierReference: await referenceOf(tender.follows),
    laterReference: await referenceOf(tender.followedBy),
    isDecidedElsewhere: tender.decidedElsewhereAt !== null,
    invitees: await allInvitees(db, tender),
    history: historySlices(db, buyer, tender.id),
  };
}

export interface OrderFacts {
  request: ExportRequest;
  tender: PublishedTender;
  buyer: TenderDetail['buyer'];
  award: Award;
  items: Item[];
  prices: LinePrice[];
}

export async function orderFacts(
  context: Context,
  actor: Actor,
  bidId: string,
  request: ExportRequest,
): Promise<OrderFacts> {
  const { tenderId, prices = [] } = await readBid(context, actor, bidId);
  const tender = published(await ownTenderDetail(context.db, await currentTender(context, tenderId)));
  const award = tender.awards.find((each) => each.bidId === bidId);
  if (!award) throw conflict('not_awarded', 'This bid has not been awarded, so there is no order.');
  return { request, tender, buyer: tender.buyer, award, items: await itemsOf(context.db, tenderId), prices };
}
