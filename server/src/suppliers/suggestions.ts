import { MAX_SUGGESTIONS, rankSuggestions, type Category, type Suggestion } from '@tender/models';
import { sql } from 'kysely';

import { supplierColumns, supplierView } from './views';
import { indexKeyOf } from '../accounts/listing';
import { userById } from '../accounts/queries';
import type { BuyerActor, Context } from '../core/context';
import type { Db } from '../database/tables';
import { visibleTender } from '../tenderChange/access';
import { openedBids, standingAwards } from '../tenderChange/seal';

/** Of the awarded tenders, and again of the completed ones. */
const RECENT_AWARDS = 25;

const invitedTo = (db: Db, tenderId: string) =>
  db.selectFrom('invitations').select('supplierId').where('tenderId', '=', tenderId);

async function recentWinners(db: Db, buyerId: string): Promise<string[]> {
  const winners = standingAwards(db, buyerId).select('bids.supplierId').orderBy('listOrder').limit(RECENT_AWARDS);
  const rows = [
    ...(await winners.where('tenders.status', '=', 'awarded').execute()),
    ...(await winners.where('tenders.status', '=', 'completed').execute()),
  ];
  return rows.map(({ supplierId }) => supplierId);
}

/** The category's best rated, and its best rated in one city, that are not invited yet. */
async function bestRated(db: Db, tenderId: string, category: Category, city: string): Promise<string[]> {
  const best = db
    .selectFrom('directoryCategories')
    .select('supplierId')
    .where('category', '=', category)
    .where('supplierId', 'not in', invitedTo(db, tenderId))
    .orderBy('ratingAvg', 'desc')
    .orderBy('ratingCount', 'desc')
    .limit(MAX_SUGGESTIONS);
  const rows = [...(await best.execute()), ...(await best.where('cityKey', '=', indexKeyOf(city)).execute())];
  return rows.map(({ supplierId }) => supplierId);
}

/** Ranks a short list of candidates, so its cost grows neither with the directory nor with the buyer's past. */
export async function suggestSuppliers(context: Context, buyer: BuyerActor, tenderId: string): Promise<Suggestion[]> {
  const { db } = context;
  const { category } = await visibleTender(context, buyer, tenderId);
  if (category === null) return [];
  const { city } = await userById(db, buyer.id);
  const shortList = [...(await recentWinners(db, buyer.id)), ...(await bestRated(db, tenderId, category, city))];
  if (shortList.length === 0) return [];

  const wins = openedBids(db, buyer.id)
    .select('bids.id')
    .where('bids.status', '=', 'awarded')
    .where('bids.supplierId', '=', sql.ref<string>('users.id'));
  const candidates = await db
    .selectFrom('directory')
    .innerJoin('users', 'users.id', 'directory.supplierId')
    .select(({ exists }) => [...supplierColumns, exists(wins).as('hasWon')])
    .where('supplierId', 'in', shortList)
    .where('supplierId', 'not in', invitedTo(db, tenderId))
    .execute();
  const pastWinners = new Set(candidates.filter(({ hasWon }) => hasWon).map(({ id }) => id));
  return rankSuggestions(candidates.map(supplierView), { category, buyerCity: city, pastWinners });
}
