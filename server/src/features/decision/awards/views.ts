import {
  DAY,
  fromHundredths,
  toTimestamp,
  validityState,
  validUntil,
  type Award,
  type OwnTenderDetail,
  type StruckAward,
  type TenderDetail,
} from '@tender/models';

import { awardsOf, freedItemIdsOf, itemIdsOf, struckAwardsOf, type AwardRow } from './queries';
import type { Db } from '../../../platform/database/tables';
import type { TenderRow } from '../../../purchase/change';
import { published } from '../../../purchase/published';
import { reviewById } from '../../suppliers/reviews/queries';

type PartyDetails = Pick<TenderDetail, 'contactEmail' | 'expectedDelivery' | 'deliveredAt' | 'review'>;
type AwardDetails = Pick<OwnTenderDetail, 'award' | 'awards' | 'struckAwards' | 'freedItemIds'> & PartyDetails;

const lastAwardedAt = ({ awardedAt, grownAt }: AwardRow): number => grownAt ?? awardedAt;

/** What the two parties to an award learn, and nobody else. */
export async function partyDetails(db: Db, award: AwardRow, otherEmail: string | null): Promise<PartyDetails> {
  return {
    contactEmail: otherEmail ?? undefined,
    expectedDelivery: toTimestamp(lastAwardedAt(award) + award.deliveryDays * DAY),
    deliveredAt: toTimestamp(award.deliveredAt) ?? undefined,
    review: award.reviewId === null ? undefined : await reviewById(db, award.reviewId),
  };
}

function whatWasAwarded(award: AwardRow): Omit<StruckAward, 'struckAt' | 'reason' | 'backedOut'> {
  return {
    bidId: award.bidId,
    itemIds: itemIdsOf(award),
    supplierId: award.supplierId,
    supplierName: award.orgName,
    supplierCity: award.city,
    price: fromHundredths(award.amount),
    awardedAt: toTimestamp(award.awardedAt),
  };
}

async function awardView(db: Db, tender: TenderRow, award: AwardRow): Promise<Award> {
  const validity = validityState(validUntil(published(tender).deadline, award.validityDays), lastAwardedAt(award));
  return {
    ...whatWasAwarded(award),
    supplierDeleted: award.deletedAt !== null,
    acceptedExpired: validity === 'expired',
    reason: award.reason,
    messageToOthers: tender.messageToOthers,
    onTime: award.delivery && award.delivery === 'on_time',
    ...(await partyDetails(db, award, award.email)),
  };
}

export async function awardDetails(db: Db, tender: TenderRow): Promise<AwardDetails> {
  const [standing, struck] = [await awardsOf(db, tender), await struckAwardsOf(db, tender)];
  const awards = await Promise.all(standing.map((award) => awardView(db, tender, award)));
  const [award = null] = awards;
  const { contactEmail, expectedDelivery, deliveredAt, review }: PartyDetails = award ?? {};
  return {
    award,
    awards,
    struckAwards: struck.map((each) => ({
      ...whatWasAwarded(each),
      struckAt: toTimestamp(each.struckAt),
      reason: each.struckReason,
      backedOut: each.backedOut === 1,
    })),
    freedItemIds: tender.status === 'awarded' ? freedItemIdsOf(standing, struck) : [],
    contactEmail,
    expectedDelivery,
    deliveredAt,
    review,
  };
}
