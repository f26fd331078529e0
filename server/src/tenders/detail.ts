import {
  DAY,
  fromHundredths,
  toTimestamp,
  type OfferedTender,
  type OwnTenderDetail,
  type TenderDetail,
} from '@tender/models';

import { ownTenderView, sharedTenderView } from './views';
import { userById } from '../accounts/queries';
import { attachmentsOf } from '../attachments/queries';
import { bidDetail, liveBidOf } from '../bids/queries';
import { hasRole, type Actor, type BuyerActor, type Context, type SupplierActor } from '../core/context';
import type { Db } from '../database/tables';
import { markViewed } from '../invitations/actions';
import { invitationOf } from '../invitations/queries';
import { invitationView } from '../invitations/views';
import { reviewOfTender } from '../reviews/queries';
import { visibleTender } from '../tenderChange/access';
import type { TenderRow } from '../tenderChange/change';
import { openedBids } from '../tenderChange/seal';

type PartyDetails = Pick<TenderDetail, 'contactEmail' | 'expectedDelivery' | 'review'>;

/** What the two parties to an award learn, and nobody else. */
async function partyDetails(
  db: Db,
  tender: TenderRow,
  deliveryDays: number,
  otherEmail: string | null,
): Promise<PartyDetails> {
  return {
    contactEmail: otherEmail ?? undefined,
    expectedDelivery: tender.awardedAt === null ? undefined : toTimestamp(tender.awardedAt + deliveryDays * DAY),
    review: tender.reviewedAt === null ? undefined : await reviewOfTender(db, tender.id),
  };
}

async function awardDetails(db: Db, tender: TenderRow): Promise<Pick<OwnTenderDetail, 'award'> & PartyDetails> {
  if (tender.awardedAt === null) return { award: null };
  const winner = await openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['users.id', 'users.orgName', 'users.email', 'bids.price', 'bids.deliveryDays'])
    .where('bids.id', '=', tender.awardedBidId)
    .executeTakeFirstOrThrow();
  return {
    award: {
      supplierId: winner.id,
      supplierName: winner.orgName,
      price: fromHundredths(winner.price),
      awardedAt: toTimestamp(tender.awardedAt),
      reason: tender.awardReason,
      messageToOthers: tender.messageToOthers,
      onTime: tender.delivery && tender.delivery === 'on_time',
    },
    ...(await partyDetails(db, tender, winner.deliveryDays, winner.email)),
  };
}

export async function ownTenderDetail(db: Db, tender: TenderRow): Promise<OwnTenderDetail> {
  const { orgName, city } = await userById(db, tender.buyerId);
  return {
    ...ownTenderView(tender),
    buyer: { orgName, city },
    attachments: await attachmentsOf(db, tender.id),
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
  const { orgName, city, email } = await userById(db, tender.buyerId);
  const bid = await liveBidOf(db, supplier, id);
  let invitation = await invitationOf(db, id, supplier.id);
  if (invitation?.status === 'sent') invitation = await markViewed(context, invitation);
  return {
    ...sharedTenderView(tender),
    viewer: 'supplier',
    buyer: { orgName, city },
    attachments: await attachmentsOf(db, id),
    myBid: bid ? await bidDetail(db, bid, tender) : null,
    myInvitation: invitation ? invitationView(invitation) : null,
    ...(bid?.status === 'awarded' && (await partyDetails(db, tender, bid.deliveryDays, email))),
  };
}

export function readTender(context: Context, actor: Actor, id: string): Promise<TenderDetail> {
  return hasRole(actor, 'buyer')
    ? readOwnTender(context, actor, id)
    : readOfferedTender(context, actor as SupplierActor, id);
}
