import { foldText, MAX_SUGGESTIONS, rankSuggestions, type Suggestion } from '@tender/models';

import { supplierColumns, supplierView } from './views';
import { userById } from '../accounts/queries';
import type { BuyerActor, Context } from '../core/context';
import { visibleTender } from '../tenderChange/access';
import { openedBids } from '../tenderChange/seal';

/**
 * Suppliers worth inviting that are not invited yet. Only past winners, the category's best rated and its best rated
 * in the buyer's city can reach the top of the ranking, so only they are read.
 */
export async function suggestSuppliers(context: Context, buyer: BuyerActor, tenderId: string): Promise<Suggestion[]> {
  const { db } = context;
  const { category } = await visibleTender(context, buyer, tenderId);
  if (category === null) return [];
  const { city } = await userById(db, buyer.id);
  const invited = db.selectFrom('invitations').select('supplierId').where('tenderId', '=', tenderId);

  const winners = openedBids(db, buyer.id).whereRef('bids.id', '=', 'tenders.awardedBidId').select('bids.supplierId');
  const pastWinners = await db
    .selectFrom('directory')
    .innerJoin('users', 'users.id', 'directory.supplierId')
    .select(supplierColumns)
    .where('directory.supplierId', 'in', winners)
    .where('directory.supplierId', 'not in', invited)
    .execute();

  const bestRated = db
    .selectFrom('directoryCategories as listed')
    .innerJoin('users', 'users.id', 'listed.supplierId')
    .select(supplierColumns)
    .where('listed.category', '=', category)
    .where('listed.supplierId', 'not in', invited)
    .orderBy('listed.ratingAvg', 'desc')
    .orderBy('listed.ratingCount', 'desc')
    .limit(MAX_SUGGESTIONS);
  const nearby = bestRated.where('listed.cityKey', '=', foldText(city));

  const rows = [...pastWinners, ...(await bestRated.execute()), ...(await nearby.execute())];
  const candidates = new Map(rows.map((row) => [row.id, supplierView(row)]));
  return rankSuggestions([...candidates.values()], {
    category,
    buyerCity: city,
    pastWinners: new Set(pastWinners.map(({ id }) => id)),
  });
}
