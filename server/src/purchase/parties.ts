import { sql, type AliasedRawBuilder } from 'kysely';

import { WITHDRAWN } from './audience';
import type { TenderChange } from './change';

/**
 * Keeps the names and cities of the buyer, the bidders and the invitees, so that none can rewrite the record later.
 * Those of a final round are kept already.
 */
export async function keepParties({ db, tender }: TenderChange): Promise<void> {
  const userIds = db
    .selectFrom('tenders')
    .select('buyerId as userId')
    .where('id', '=', tender.id)
    .union(db.selectFrom('invitations').select('supplierId as userId').where('tenderId', '=', tender.id))
    .union(
      db
        .selectFrom('bids')
        .select('supplierId as userId')
        .where('tenderId', '=', tender.id)
        .where('status', '<>', WITHDRAWN)
        .where('supplierId', 'is not', null)
        .$narrowType<{ userId: string }>(),
    );
  const parties = db
    .selectFrom('users')
    .select(({ val }) => [val(tender.purchaseId).as('purchaseId'), 'id', 'orgName', 'city', 'sortName'])
    .where('id', 'in', userIds)
    .where('deletedAt', 'is', null);
  await db
    .insertInto('parties')
    .columns(['purchaseId', 'userId', 'orgName', 'city', 'sortName'])
    .expression(parties)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function forgetParty({ db, tender }: TenderChange, userId: string): Promise<void> {
  await db.deleteFrom('parties').where('purchaseId', '=', tender.purchaseId).where('userId', '=', userId).execute();
}

export function asAtOpening<Column extends 'orgName' | 'city' | 'sortName'>(
  column: Column,
): AliasedRawBuilder<string, Column> {
  const kept = sql`select ${sql.ref(`parties.${column}`)} from parties
    where parties."purchaseId" = tenders."purchaseId" and parties."userId" = users.id`;
  return sql<string>`coalesce((${kept}), ${sql.ref(`users.${column}`)})`.as(column);
}

/**
 * For a query that joins `tenders` and `users`: the user's name and city as at the purchase's opening. Before it, and
 * once the account is deleted, they are those of the profile.
 */
export const partyColumns = [asAtOpening('orgName'), asAtOpening('city')] as const;

/** The same for the maker of an offer, in a query that left-joins `users` and `quotes`. A quote has only a name. */
export const offerPartyColumns = [
  sql<string>`coalesce(quotes."supplierName", ${partyColumns[0].expression})`.as('orgName'),
  sql<string>`coalesce(${partyColumns[1].expression}, '')`.as('city'),
] as const;
