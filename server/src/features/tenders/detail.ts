import type { OfferedTender, OwnTenderDetail, TenderDetail } from '@tender/models';

import { previousBidOf } from './previousBid';
import { ownTenderView, sharedTenderView } from './views';
import type { Db } from '../../platform/database/tables';
import { visiblePart } from '../../purchase/access';
import type { TenderRow } from '../../purchase/change';
import { hasRole, type Actor, type BuyerActor, type Context, type SupplierActor } from '../../purchase/context';
import { partyColumns } from '../../purchase/parties';
import {
  isInFinalRound,
  linksFor,
  takesPartInDecision,
  wasDecidedElsewhere,
  type Purchase,
} from '../../purchase/parts';
import { published } from '../../purchase/published';
import type { Reader } from '../../purchase/visibility';
import { attachmentsOf } from '../attachments/queries';
import { bidVersionOf, liveBidOf, ownBidDetail, roundOfLastWord } from '../bids/queries';
import { readDecision } from '../decision/awards/queries';
import { awardDetails, wonDetails } from '../decision/awards/views';
import { finalistsOf } from '../decision/finalists';
import { markViewed } from '../invitations/actions';
import { invitationOf } from '../invitations/queries';
import { mergeOwnLinks } from '../invitations/sameInvitee';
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

/** What any reader of a tender's page gets beside its terms. */
async function commonDetails(db: Db, reader: Reader, tender: TenderRow, purchase: Purchase) {
  return {
    buyer: await buyerOf(db, tender),
    attachments: await attachmentsOf(db, tender.id),
    message: tender.followUpMessage,
    cancelReason: tender.cancelReason,
    ...(await linksFor(db, reader, purchase, tender)),
  };
}

export async function ownTenderDetail(db: Db, tender: TenderRow, purchase: Purchase): Promise<OwnTenderDetail> {
  const { contest, finalRound, rounds } = purchase;
  return {
    ...ownTenderView(tender),
    quoteCount: (takesPartInDecision(purchase, tender) ? contest : tender).quoteCount,
    need: rounds.some(({ id }) => id === tender.id) ? contest.need : null,
    inFinalRound: isInFinalRound(tender, purchase),
    decidedElsewhere: wasDecidedElsewhere(tender, purchase),
    version: tender.version,
    duplicatedFrom: tender.duplicatedFrom,
    finalists: await finalistsOf(db, (tender.id === contest.id && finalRound) || tender),
    ...(await commonDetails(db, { id: tender.buyerId, role: 'buyer' }, tender, purchase)),
    ...(await awardDetails(db, tender, await readDecision(db, purchase, tender))),
  };
}

export async function readOwnTender(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  const { tender, purchase } = await visiblePart(context, buyer, id);
  return ownTenderDetail(context.db, tender, purchase);
}

async function readOfferedTender(context: Context, supplier: SupplierActor, id: string): Promise<OfferedTender> {
  const { db } = context;
  const { tender, purchase } = await visiblePart(context, supplier, id);
  const bid = await liveBidOf(db, supplier, id);
  let invitation = await invitationOf(db, id, supplier.id);
  if (invitation?.status === 'sent') invitation = await markViewed(context, invitation);
  if (invitation) await mergeOwnLinks(context, supplier, tender);
  const common = await commonDetails(db, supplier, tender, purchase);
  return {
    ...published(sharedTenderView(tender)),
    ...common,
    viewer: 'supplier',
    leadId: (purchase.rounds.length > 1 && (await roundOfLastWord(db, supplier, purchase))) || common.leadId,
    myBid: bid ? await ownBidDetail(db, bid, tender) : null,
    bidVersion: bid?.version ?? (await bidVersionOf(db, supplier, id)),
    previousBid: await previousBidOf(db, supplier, tender),
    myInvitation: invitation ? invitationView(invitation) : null,
    ...(await wonDetails(db, tender, await readDecision(db, purchase, tender), supplier.id)),
  };
}

export function readTender(context: Context, actor: Actor, id: string): Promise<TenderDetail> {
  return hasRole(actor, 'buyer')
    ? readOwnTender(context, actor, id)
    : readOfferedTender(context, actor as SupplierActor, id);
}
