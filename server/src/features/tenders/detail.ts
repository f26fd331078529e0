import type { OfferedTender, OwnTenderDetail, TenderDetail } from '@tender/models';

import { finalistsOf, linkDetails } from './linkDetails';
import { previousBidOf } from './previousBid';
import { ownTenderView, sharedTenderView } from './views';
import type { Db } from '../../platform/database/tables';
import { visibleTender } from '../../purchase/access';
import type { TenderRow } from '../../purchase/change';
import { hasRole, type Actor, type BuyerActor, type Context, type SupplierActor } from '../../purchase/context';
import { partyColumns } from '../../purchase/parties';
import { published } from '../../purchase/published';
import { userById } from '../accounts/queries';
import { attachmentsOf } from '../attachments/queries';
import { bidVersionOf, liveBidOf, ownBidDetail } from '../bids/queries';
import { awardsOf } from '../decision/awards/queries';
import { awardDetails, partyDetails } from '../decision/awards/views';
import { markViewed } from '../invitations/actions';
import { invitationOf } from '../invitations/queries';
import { invitationView } from '../invitations/views';

async function buyerOf(db: Db, tender: TenderRow): Promise<TenderDetail['buyer']> {
  const { orgName, city, deletedAt } = await db
    .selectFrom('tenders')
    .innerJoin('users', 'users.id', 'tenders.buyerId')
    .select([...partyColumns, 'deletedAt'])
    .where('tenders.id', '=', tender.id)
    .executeTakeFirstOrThrow();
  return { orgName, city, deleted: deletedAt !== null };
}

export async function ownTenderDetail(db: Db, tender: TenderRow): Promise<OwnTenderDetail> {
  return {
    ...ownTenderView(tender),
    buyer: await buyerOf(db, tender),
    attachments: await attachmentsOf(db, tender.id),
    version: tender.version,
    duplicatedFrom: tender.duplicatedFrom,
    finalists: await finalistsOf(db, tender),
    ...(await linkDetails(db, { id: tender.buyerId, role: 'buyer' }, tender)),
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
    previousBid: await previousBidOf(db, supplier, tender),
    ...(await linkDetails(db, supplier, tender)),
    myInvitation: invitation ? invitationView(invitation) : null,
    ...(award && (await partyDetails(db, award, (await userById(db, tender.buyerId)).email))),
  };
}

export function readTender(context: Context, actor: Actor, id: string): Promise<TenderDetail> {
  return hasRole(actor, 'buyer')
    ? readOwnTender(context, actor, id)
    : readOfferedTender(context, actor as SupplierActor, id);
}
