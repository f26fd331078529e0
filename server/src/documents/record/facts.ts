import type {
  Award,
  ComparedBid,
  ExportRequest,
  HistoryEntry,
  Invitee,
  Item,
  LinePrice,
  Message,
  OrderRequest,
  PublishedTender,
  PublishedTenderDetail,
  Question,
  RecordRequest,
  TenderDetail,
  TenderNotice,
} from '@tender/models';

import { readBid } from '../../features/bids/queries';
import { chosenAward } from '../../features/decision/awards/queries';
import type { GridFacts } from '../../features/decision/comparison/grid';
import { comparedBids, gridFacts, openedPart } from '../../features/decision/comparison/queries';
import { allMessages } from '../../features/decision/threads/queries';
import { allInvitees } from '../../features/invitations/invitees';
import { ownTenderDetail } from '../../features/tenders/detail';
import { historySlices } from '../../features/tenders/history';
import { itemsOf } from '../../features/tenders/items/rows';
import { noticesOn } from '../../features/tenders/questions/notices';
import { questionsOn } from '../../features/tenders/questions/queries';
import { conflict } from '../../platform/refusal';
import { visiblePart } from '../../purchase/access';
import type { Actor, BuyerActor, Context } from '../../purchase/context';
import { published } from '../../purchase/published';

/** What a record is made from: the very answers that the buyer's screens get. */
export interface RecordFacts extends GridFacts {
  request: RecordRequest;
  now: number;
  /** The first round, whichever round the record was asked of. */
  tender: PublishedTenderDetail;
  bids: ComparedBid[];
  items: Item[];
  messages: Message[];
  notices: TenderNotice[];
  questions: Question[];
  invitees: Invitee[];
  history: ReadableStream<HistoryEntry[]>;
}

export async function recordFacts(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  request: RecordRequest,
): Promise<RecordFacts> {
  const { db } = context;
  const { purchase } = await openedPart(context, buyer, tenderId);
  const { contest, parts } = purchase;
  const opened = { tender: contest, purchase };
  const partIds = parts.map(({ id }) => id);
  return {
    request,
    now: context.now(),
    tender: published(await ownTenderDetail(db, contest, purchase)),
    bids: await comparedBids(db, opened, request),
    items: await itemsOf(db, contest.id),
    ...(await gridFacts(db, opened, { withAwarded: true })),
    messages: await allMessages(db, contest),
    notices: await noticesOn(db, partIds),
    questions: await questionsOn(db, buyer, partIds),
    invitees: await allInvitees(db, contest),
    history: await historySlices(db, buyer, purchase),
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
  request: OrderRequest,
): Promise<OrderFacts> {
  const { db } = context;
  const { tenderId, prices = [] } = await readBid(context, actor, bidId);
  const round = await visiblePart(context, actor, tenderId);
  const tender = published(await ownTenderDetail(db, round.tender, round.purchase));
  const held = tender.awards.filter((each) => each.bidId === bidId);
  if (held.length === 0) throw conflict('not_awarded', 'This bid has not been awarded, so there is no order.');
  const award = chosenAward(held, request);
  return { request, tender, buyer: tender.buyer, award, items: await itemsOf(db, tenderId), prices };
}
