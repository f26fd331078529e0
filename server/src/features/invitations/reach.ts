// What a buyer should know before she tells her invitees something.
import type { Reach } from '@tender/models';

import { accountAddressees, linkAddressees, type Addressee } from './mailing';
import type { Db } from '../../platform/database/tables';
import { visibleTender } from '../../purchase/access';
import { affordable, reachable } from '../../purchase/allowances';
import { askedSuppliers } from '../../purchase/asked';
import type { TenderRow } from '../../purchase/change';
import type { BuyerActor, Context } from '../../purchase/context';
import { isListening, takesMail } from '../../purchase/linkNews';
import { userById } from '../accounts/queries';
import { contactsWithAccounts } from '../contacts/queries';

const linksOf = (db: Db, tenderId: string) =>
  db
    .selectFrom('inviteLinks')
    .select(['id', 'label as name', 'email'])
    .where('tenderId', '=', tenderId)
    .where(isListening);

const unbarred = (addressees: Addressee[]): Addressee[] => addressees.filter(({ bar }) => !bar);
const mailboxOf = ({ mailbox }: Addressee): string => mailbox;

/** How many of the mails that publishing this draft sends would have to wait. `heirOf` is the tender that it corrects. */
async function overLimit({ db, now }: Context, draft: TenderRow, heirOf: string | null): Promise<number> {
  const contacts = await contactsWithAccounts(db)
    .innerJoin('waitingInvitees', 'waitingInvitees.contactId', 'contacts.id')
    .select(['contacts.id', 'contacts.email', 'users.id as supplierId'])
    .where('tenderId', '=', draft.id)
    .execute();
  const links: { id: string; email: string | null }[] = contacts.filter(({ supplierId }) => supplierId === null);
  const picked = [...contacts, ...(await askedSuppliers(db, draft.id).execute())];
  if (heirOf !== null) {
    links.push(...(await linksOf(db, heirOf).where(takesMail).execute()));
    picked.push(...(await askedSuppliers(db, heirOf).execute()));
  }
  const accounts = [...new Set(picked.flatMap(({ supplierId }) => supplierId ?? []))].map((id) => ({
    id,
    supplierId: id,
  }));

  const spender = { db, senderId: draft.buyerId, now: now() };
  const toLinks = unbarred(await linkAddressees(db, links));
  const toAccounts = unbarred(await accountAddressees(db, accounts));
  const allowed = [
    ...(await affordable(spender, 'contactMails', await reachable(spender, toLinks), mailboxOf)),
    ...(await affordable(spender, 'accountMails', toAccounts, mailboxOf)),
  ];
  return toLinks.length + toAccounts.length - allowed.length;
}

/** The audience of a correction's draft is still the original's. */
export async function reachOf(context: Context, buyer: BuyerActor, tenderId: string): Promise<Reach> {
  const { db } = context;
  const tender = await visibleTender(context, buyer, tenderId);
  const isDraft = tender.status === 'draft';
  const heirOf = isDraft && tender.followUpKind === 'correction' ? tender.follows : null;
  const isMailed = context.sendsMail && (await userById(db, buyer.id)).mailbox !== null;
  const unreached = await linksOf(db, heirOf ?? tenderId)
    .$if(isMailed, (links) => links.where(({ not }) => not(takesMail)))
    .orderBy('label')
    .orderBy('createdAt')
    .execute();
  return { unreached, overLimit: isDraft && context.sendsMail ? await overLimit(context, tender, heirOf) : 0 };
}
