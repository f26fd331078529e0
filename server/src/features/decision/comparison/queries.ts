import {
  isFinalOffer,
  meanRating,
  sortBids,
  standingAmong,
  standingOffers,
  toTimestamp,
  validUntil,
  verdictOn,
  type Adjustment,
  type BidOrder,
  type ComparedBid,
  type OpenedBid,
  type TenderStatus,
} from '@tender/models';
import { sql } from 'kysely';

import type { GridFacts } from './grid';
import { streamOfSlices } from '../../../platform/database/slices';
import type { Db } from '../../../platform/database/tables';
import { forbidden } from '../../../platform/refusal';
import { visiblePart } from '../../../purchase/access';
import type { TenderRow } from '../../../purchase/change';
import type { BuyerActor, Context } from '../../../purchase/context';
import { offerPartyColumns } from '../../../purchase/parties';
import { aliasesOn, decidedWith, type Purchase } from '../../../purchase/parts';
import { answersOf, bidColumns, bidView } from '../../bids/views';
import { onTimeShareOf } from '../../suppliers/views';
import { quantitiesOf } from '../../tenders/items/rows';
import { requirementsOf } from '../../tenders/requirements';
import { termsOf } from '../../tenders/terms';
import { readDecision } from '../awards/queries';
import { judgedOffers, offersIn, validFrom } from '../offers';

/** An opened part, under whose ids of items and requirements the offers of its purchase are shown. */
export interface Opened {
  tender: TenderRow;
  purchase: Purchase;
}

const standingColumns = ['starSum', 'ratingCount', 'onTimeCount', 'lateCount', 'backedOutCount'] as const;
const standingIn = (nameOf: (column: string) => string) =>
  standingColumns.map((column) => sql<number>`coalesce(${sql.ref(nameOf(column))}, 0)`.as(column));
const [presentStanding, standingAtAward] = [standingIn((name) => name), standingIn((name) => `${name}AtAward`)];

export const adjustmentsOf = ({ adjustments }: { adjustments: string }): Adjustment[] =>
  JSON.parse(adjustments) as Adjustment[];

const whySealed: Partial<Record<TenderStatus, string>> = {
  cancelled: 'This tender was cancelled before its deadline, so its bids stay sealed.',
  evaluating: 'The deadline has passed, but the server cannot store the opening just now. Try again in a moment.',
};

export async function openedPart(context: Context, buyer: BuyerActor, tenderId: string): Promise<Opened> {
  const { tender, purchase } = await visiblePart(context, buyer, tenderId);
  if (tender.openedAt !== null) return { tender, purchase: decidedWith(purchase, tender) };
  throw forbidden('sealed', whySealed[tender.status] ?? 'The bids are sealed until the deadline.');
}

export const offerCountOf = ({ purchase: { contest } }: Opened): number => contest.bidCount + contest.quoteCount;

async function openedOffers(
  db: Db,
  { tender, purchase }: Opened,
): Promise<{ id: string; bidderId: string; bid: OpenedBid }[]> {
  const decision = await readDecision(db, purchase);
  const rows = await offersIn(db, purchase)
    .select([...bidColumns, ...offerPartyColumns, 'documentCount', 'adjustments', 'deletionRequestedAt', validFrom])
    .select(decision.standing.length === 0 ? presentStanding : standingAtAward)
    .execute();
  // Both rounds have the same requirements in the same order, each under ids of its own.
  const requirements = requirementsOf(tender);
  const confirmed = rows.filter(({ needsConfirming }) => !needsConfirming);
  return confirmed.map((row) => {
    const { outcome, bar, counts, canWin } = verdictOn(decision, row);
    const struck = decision.awardsOf(row.bidderId).find(({ struckAt }) => struckAt !== null);
    // Adding to a spread copy of each bid would take a third of the request's time.
    const bid = Object.assign(bidView(row, outcome), {
      answers: (answersOf(row) ?? []).map((answer, place) => ({ ...answer, requirementId: requirements[place]!.id })),
      setAside: struck?.struckReason ?? row.setAside,
      fellThrough: bar === 'fell_through' || undefined,
      counts,
      canWin,
      validUntil: toTimestamp(validUntil(row.validFrom, row.validityDays)),
      adjustments: adjustmentsOf(row),
      documentCount: row.documentCount,
      supplier: {
        id: row.supplierId,
        orgName: row.orgName,
        city: row.city,
        ratingAvg: meanRating(row.starSum, row.ratingCount),
        ratingCount: row.ratingCount,
        onTimeShare: onTimeShareOf(row),
        backedOutCount: row.backedOutCount,
        leaving: row.deletionRequestedAt !== null && row.deletedAt === null,
        deleted: row.deletedAt !== null,
      },
    });
    return { id: row.id, bidderId: row.bidderId, bid };
  });
}

/** The comparison, for the screen and the record alike: each bidder's standing offer. */
export async function comparedBids(db: Db, opened: Opened, order: BidOrder): Promise<ComparedBid[]> {
  const offers = await openedOffers(db, opened);
  const byId = new Map(offers.map(({ id, bid }) => [id, bid]));
  const standing = standingOffers(offers);
  const marksOf = standingAmong(
    standing.map(({ bid }) => bid),
    termsOf(opened.tender).budget,
  );
  function withFirstOffer(first: OpenedBid): Partial<ComparedBid> {
    const outdone = { ...first, counts: false };
    return { firstBidId: first.id, firstPrice: first.price, firstOffer: { ...outdone, ...marksOf(outdone) } };
  }
  const bids = standing.map((offer) =>
    Object.assign(offer.bid, marksOf(offer.bid), isFinalOffer(offer) ? withFirstOffer(byId.get(offer.bidderId)!) : {}),
  );
  return sortBids(bids, order);
}

/** Few enough that reading them holds nobody up. */
const PRICES_AT_ONCE = 10_000;

/** Of the standing offers and, for the record, of any first offer that was awarded in place of its final one. */
export async function gridFacts(
  db: Db,
  { tender, purchase }: Opened,
  { withAwarded = false } = {},
): Promise<GridFacts> {
  const offers = tender.itemCount > 0 ? await judgedOffers(db, purchase, await readDecision(db, purchase)) : [];
  const standing = new Set(standingOffers(offers).filter(({ bar }) => bar !== 'unconfirmed'));
  const unread = offers.filter((offer) => standing.has(offer) || (withAwarded && offer.outcome === 'awarded'));
  const prices = streamOfSlices(async () => {
    const bids = unread.splice(0, PRICES_AT_ONCE / Math.max(tender.itemCount, 20));
    if (bids.length === 0) return [];
    const ids = bids.map(({ id }) => id);
    const rows = await db.selectFrom('linePrices').select(['bidId', 'prices']).where('bidId', 'in', ids).execute();
    const byBid = new Map(rows.map((row) => [row.bidId, row.prices]));
    return bids.map((bid) => ({ id: bid.id, counts: bid.counts && standing.has(bid), prices: byBid.get(bid.id)! }));
  });
  return { quantities: await quantitiesOf(db, tender.id), aliases: await aliasesOn(db, purchase, tender), prices };
}
