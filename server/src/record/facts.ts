import type { ComparedBid, PublishedTenderDetail, RecordRequest, SentInvitation } from '@tender/models';

import { comparedBids, openedTender } from '../comparison/queries';
import type { BuyerActor, Context } from '../core/context';
import { allInvitations } from '../invitations/queries';
import { published } from '../tenderChange/published';
import { ownTenderDetail } from '../tenders/detail';
import { historySlices, type HistoryRow } from '../tenders/history';

/** What a record is made from: the very answers that the buyer's screens get. */
export interface RecordFacts {
  request: RecordRequest;
  now: number;
  tender: PublishedTenderDetail;
  bids: ComparedBid[];
  invitations: SentInvitation[];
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
  return {
    request,
    now: context.now(),
    tender: published(await ownTenderDetail(db, tender)),
    bids: await comparedBids(db, tender, request),
    invitations: await allInvitations(db, tender),
    history: historySlices(db, buyer, tender.id),
  };
}
