import { isSameOffer, SECOND, type BidDetail, type BidInput, type Offer, type OfferedTender } from '@tender/models';

import { read } from '@/services/core/calls';
import { bidCalls } from '@/services/entities/bids';
import { tenderCalls } from '@/services/entities/tenders';
import { asFailure, Failure } from '@/utils/failure';
import { wait } from '@/utils/wait';

const ASK_EVERY = 2 * SECOND;

/** Asks until the server answers. It only reads: a bid is never sent again behind the supplier's back. */
async function heldBid(tenderId: string, left: AbortSignal): Promise<BidDetail | null> {
  for (;;) {
    try {
      return (await read(tenderCalls.one<OfferedTender>(tenderId))).myBid;
    } catch (error) {
      if (!asFailure(error).isUncertain) throw error;
      await wait(ASK_EVERY, left);
      if (left.aborted) throw error;
    }
  }
}

/** Sends a bid and, if no clear answer comes, finds out whether it arrived. */
export async function sendBid(
  tender: OfferedTender,
  input: BidInput & Offer,
  onChecking: () => void,
  left: AbortSignal,
): Promise<BidDetail> {
  try {
    return await (tender.myBid ? bidCalls.edit(tender, tender.myBid.id, input) : bidCalls.submit(tender, input));
  } catch (error) {
    const failure = asFailure(error);
    if (!failure.isUncertain && failure.problem?.code !== 'already_bid') throw failure;
    onChecking();
    const held = await heldBid(tender.id, left);
    if (held && isSameOffer(held, input)) return held;
    if (!failure.isUncertain) throw failure;
    throw new Failure(
      'refused',
      `Your bid did not arrive. ${failure.problem?.message ?? 'Send it again: it cannot be counted twice.'}`,
    );
  }
}
