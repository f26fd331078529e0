import {
  awardNumberText,
  DAY,
  fromHundredths,
  toTimestamp,
  validityState,
  validUntil,
  type Award,
  type Decision,
  type OfferedTender,
  type OwnTenderDetail,
  type StruckAward,
  type TenderDetail,
  type WhatWasAwarded,
} from '@tender/models';

import type { AwardRow } from './queries';
import type { Db } from '../../../platform/database/tables';
import type { TenderRow } from '../../../purchase/change';
import { userById } from '../../accounts/queries';
import { reviewById } from '../../suppliers/reviews/queries';

type PartyDetails = Pick<TenderDetail, 'contactEmail' | 'expectedDelivery' | 'deliveredAt' | 'review'>;
type AwardDetails = Pick<OwnTenderDetail, 'award' | 'awards' | 'struckAwards' | 'freedItemIds'> & PartyDetails;

const startOf = ({ awardedAt, grownAt }: AwardRow): number => grownAt ?? awardedAt;

function deliveryOf(award: AwardRow): { expectedDelivery: string; deliveredAt: string | undefined } {
  return {
    expectedDelivery: toTimestamp(startOf(award) + award.deliveryDays * DAY),
    deliveredAt: toTimestamp(award.deliveredAt) ?? undefined,
  };
}

/** What the two parties to an award learn, and nobody else. */
async function partyDetails(db: Db, award: AwardRow, otherEmail: string | null): Promise<PartyDetails> {
  return {
    contactEmail: otherEmail ?? undefined,
    ...deliveryOf(award),
    review: award.reviewId === null ? undefined : await reviewById(db, award.reviewId),
  };
}

function whatWasAwarded(award: AwardRow): WhatWasAwarded {
  return {
    id: award.id,
    number: awardNumberText(award.number),
    bidId: award.bidId,
    itemIds: award.itemIds,
    price: fromHundredths(award.amount),
    awardedAt: toTimestamp(award.awardedAt),
  };
}

const supplierOf = (
  award: AwardRow,
): Pick<Award, 'supplierId' | 'enteredByBuyer' | 'supplierName' | 'supplierCity'> => ({
  supplierId: award.supplierId,
  enteredByBuyer: award.supplierId === null || undefined,
  supplierName: award.orgName,
  supplierCity: award.city,
});

async function awardView(db: Db, { messageToOthers }: TenderRow, award: AwardRow): Promise<Award> {
  return {
    ...whatWasAwarded(award),
    ...supplierOf(award),
    supplierDeleted: award.deletedAt !== null,
    acceptedExpired: validityState(validUntil(award.validFrom, award.validityDays), startOf(award)) === 'expired',
    reason: award.reason,
    messageToOthers,
    onTime: award.delivery && award.delivery === 'on_time',
    ...(await partyDetails(db, award, award.email)),
  };
}

function struckAwardView(award: AwardRow): StruckAward {
  return {
    ...whatWasAwarded(award),
    ...supplierOf(award),
    struckAt: toTimestamp(award.struckAt!),
    reason: award.struckReason!,
    backedOut: award.backedOut === 1,
  };
}

/** For the buyer. */
export async function awardDetails(db: Db, tender: TenderRow, decision: Decision<AwardRow>): Promise<AwardDetails> {
  const awards = await Promise.all(decision.standing.map((award) => awardView(db, tender, award)));
  const [award = null] = awards;
  const { contactEmail, expectedDelivery, deliveredAt, review }: PartyDetails = award ?? {};
  return {
    award,
    awards,
    struckAwards: decision.struck.toSorted((a, b) => a.struckAt! - b.struckAt!).map(struckAwardView),
    freedItemIds: decision.freedItemIds,
    contactEmail,
    expectedDelivery,
    deliveredAt,
    review,
  };
}

/** For a supplier: its own awards, and nothing of the rest. */
export async function wonDetails(
  db: Db,
  { buyerId }: TenderRow,
  { standing, struck }: Decision<AwardRow>,
  supplierId: string,
): Promise<Pick<OfferedTender, 'myAwards'> & PartyDetails> {
  const own = [...standing, ...struck].filter((award) => award.supplierId === supplierId);
  const largest = own.find(({ struckAt }) => struckAt === null);
  return {
    myAwards: own
      .toSorted((a, b) => a.number - b.number)
      .map((award) => ({ ...whatWasAwarded(award), ...deliveryOf(award), fellThrough: award.struckAt !== null })),
    ...(largest && (await partyDetails(db, largest, (await userById(db, buyerId)).email))),
  };
}
