import {
  DAY,
  fromHundredths,
  toTimestamp,
  validityState,
  validUntil,
  type Award,
  type OfferedTender,
  type OwnTenderDetail,
  type TenderDetail,
} from '@tender/models';

import { ownTenderView, sharedTenderView } from './views';
import { userById } from '../accounts/queries';
import { awardsOf, itemIdsOf, type AwardRow } from '../awards/queries';
import { bidVersionOf, liveBidOf, ownBidDetail } from '../bids/queries';
import { hasRole, type Actor, type BuyerActor, type Context, type SupplierActor } from '../core/context';
import type { Db } from '../database/tables';
import { attachmentsOf } from '../files/queries';
import { markViewed } from '../invitations/actions';
import { invitationOf } from '../invitations/queries';
import { invitationView } from '../invitations/views';
import { reviewById } from '../reviews/queries';
import { visibleTender } from '../tenderChange/access';
import type { TenderRow } from '../tenderChange/change';
import { partyColumns } from '../tenderChange/parties';
import { published } from '../tenderChange/published';

type PartyDetails = Pick<TenderDetail, 'contactEmail' | 'expectedDelivery' | 'deliveredAt' | 'review'>;

async function buyerOf(db: Db, tender: TenderRow): Promise<TenderDetail['buyer']> {
  const { orgName, city, deletedAt } = await db
    .selectFrom('tenders')
    .innerJoin('users', 'users.id', 'tenders.buyerId')
    .select([...partyColumns, 'deletedAt'])
    .where('tenders.id', '=', tender.id)
    .executeTakeFirstOrThrow();
  return { orgName, city, deleted: deletedAt !== null };
}

/** What the two parties to an award learn, and nobody else. */
async function partyDetails(db: Db, award: AwardRow, otherEmail: string | null): Promise<PartyDetails> {
  return {
    contactEmail: otherEmail ?? undefined,
    expectedDelivery: toTimestamp(award.awardedAt + award.deliveryDays * DAY),
    deliveredAt: toTimestamp(award.deliveredAt) ?? undefined,
    review: award.reviewId === null ? undefined : await reviewById(db, award.reviewId),
  };
}

async function awardView(db: Db, tender: TenderRow, award: AwardRow): Promise<Award> {
  const validity = validityState(validUntil(published(tender).deadline, award.validityDays), award.awardedAt);
  return {
    bidId: award.bidId,
    itemIds: itemIdsOf(award),
    supplierId: award.supplierId,
    supplierName: award.orgName,
    supplierCity: award.city,
    supplierDeleted: award.deletedAt !== null,
    price: fromHundredths(award.amount),
    awardedAt: toTimestamp(award.awardedAt),
    acceptedExpired: validity === 'expired',
    reason: award.reason,
    messageToOthers: tender.messageToOthers,
    onTime: award.delivery && award.delivery === 'on_time',
    ...(await partyDetails(db, award, award.email)),
  };
}

async function awardDetails(
  db: Db,
  tender: TenderRow,
): Promise<Pick<OwnTenderDetail, 'award' | 'awards'> & PartyDetails> {
  const awards = await Promise.all((await awardsOf(db, tender)).map((award) => awardView(db, tender, award)));
  const [award = null] = awards;
  const { contactEmail, expectedDelivery, deliveredAt, review }: PartyDetails = award ?? {};
  return { award, awards, contactEmail, expectedDelivery, deliveredAt, review };
}

export async function ownTenderDetail(db: Db, tender: TenderRow): Promise<OwnTenderDetail> {
  return {
    ...ownTenderView(tender),
    buyer: await buyerOf(db, tender),
    attachments: await attachmentsOf(db, tender.id),
    version: tender.version,
    duplicatedFrom: tender.duplicatedFrom,
    ...(await awardDetails(db, tender)),
  };
}

export async function readOwnTender(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  return ownTenderDetail(context.db, await visibleTender(context, buyer, id));
}

async function readOfferedTender(context: Context, supplier: SupplierActor, id: string): Promise<OfferedTender> {
  const { db } = context;
  const tender = await visibleTender(context, supplier, id);
  const bid = await liveBidOf(db, supplier, id);
  let invitation = await invitationOf(db, id, supplier.id);
  if (invitation?.status === 'sent') invitation = await markViewed(context, invitation);
  const award = (await awardsOf(db, tender)).find(({ supplierId }) => supplierId === supplier.id);
  return {
    ...published(sharedTenderView(tender)),
    viewer: 'supplier',
    buyer: await buyerOf(db, tender),
    attachments: await attachmentsOf(db, id),
    myBid: bid ? await ownBidDetail(db, bid, tender) : null,
    bidVersion: bid?.version ?? (await bidVersionOf(db, supplier, id)),
    myInvitation: invitation ? invitationView(invitation) : null,
    ...(award && (await partyDetails(db, award, (await userById(db, tender.buyerId)).email))),
  };
}

export function readTender(context: Context, actor: Actor, id: string): Promise<TenderDetail> {
  return hasRole(actor, 'buyer')
    ? readOwnTender(context, actor, id)
    : readOfferedTender(context, actor as SupplierActor, id);
}
