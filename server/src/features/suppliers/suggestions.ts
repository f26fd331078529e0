import {
  FEWEST_STARS_TO_SUGGEST,
  MAX_SUGGESTIONS,
  rankSuggestions,
  type Category,
  type Suggestion,
} from '@tender/models';
import { sql } from 'kysely';

import { supplierColumns, supplierView } from './views';
import type { Db } from '../../platform/database/tables';
import { visibleTender } from '../../purchase/access';
import { askedSuppliers } from '../../purchase/asked';
import type { TenderRow } from '../../purchase/change';
import type { BuyerActor, Context } from '../../purchase/context';
import { openedAwards, openedBids } from '../../purchase/seal';
import { indexKeyOf } from '../accounts/listing';
import { userById } from '../accounts/queries';

/** Of the awarded tenders, and again of the completed ones. */
const RECENT_AWARDS = 25;

/** The suppliers that are invited already, and those whose latest review from this buyer is poor. */
function passedOver(db: Db, { id, buyerId }: TenderRow) {
  const poorlyReviewed = db
    .selectFrom('reviews')
    .select('supplierId')
    .where('buyerId', '=', buyerId)
    .where('stars', '<', FEWEST_STARS_TO_SUGGEST)
    .where('seq', '=', ({ selectFrom }) =>
      selectFrom('reviews as theirs')
        .select(({ fn }) => fn.max('theirs.seq').as('latest'))
        .where('theirs.buyerId', '=', buyerId)
        .whereRef('theirs.supplierId', '=', 'reviews.supplierId'),
    );
  return askedSuppliers(db, id).unionAll(poorlyReviewed);
}

async function recentWinners(db: Db, buyerId: string): Promise<string[]> {
  const winners = openedAwards(db, buyerId)
    .where('struckAt', 'is', null)
    .select('bids.supplierId')
    .orderBy('listOrder')
    .limit(RECENT_AWARDS);
  const rows = [
    ...(await winners.where('tenders.status', '=', 'awarded').execute()),
    ...(await winners.where('tenders.status', '=', 'completed').execute()),
  ];
  return rows.flatMap(({ supplierId }) => supplierId ?? []);
}

/** The category's best rated, and its best rated in one city, that are not passed over. */
async function bestRated(db: Db, tender: TenderRow, category: Category, city: string): Promise<string[]> {
  const best = db
    .selectFrom('directoryCategories')
    .select('supplierId')
    .where('category', '=', category)
    .where('supplierId', 'not in', passedOver(db, tender))
    .orderBy('ratingAvg', 'desc')
    .orderBy('ratingCount', 'desc')
    .limit(MAX_SUGGESTIONS);
  const rows = [...(await best.execute()), ...(await best.where('cityKey', '=', indexKeyOf(city)).execute())];
  return rows.map(({ supplierId }) => supplierId);
}

/** Ranks a short list of candidates, so its cost grows neither with the directory nor with the buyer's past. */
export async function suggestSuppliers(context: Context, buyer: BuyerActor, tenderId: string): Promise<Suggestion[]> {
  const { db } = context;
  const tender = await visibleTender(context, buyer, tenderId);
  const { category } = tender;
  if (category === null) return [];
  const { city } = await userById(db, buyer.id);
  const shortList = [...(await recentWinners(db, buyer.id)), ...(await bestRated(db, tender, category, city))];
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
    .where('supplierId', 'not in', passedOver(db, tender))
    .execute();
  const pastWinners = new Set(candidates.filter(({ hasWon }) => hasWon).map(({ id }) => id));
  return rankSuggestions(candidates.map(supplierView), { category, buyerCity: city, pastWinners });
}
