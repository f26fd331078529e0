import { foldText, meanRating, ratingTenths, textLimits } from '@tender/models';

import { categoriesOf } from './views';
import { searchTextOf } from '../database/searchText';
import type { Db, Row } from '../database/tables';

/** Folding can lengthen a text past what an index entry holds, so it is cut again. */
export const indexKeyOf = (text: string): string => Array.from(foldText(text)).slice(0, textLimits.name).join('');

/** Makes the directory agree with an account. Whatever changes a profile or a rating calls it in the same transaction. */
export async function relist(db: Db, user: Row<'users'>): Promise<void> {
  if (user.role !== 'supplier') return;
  const supplierId = user.id;
  await db.deleteFrom('directory').where('supplierId', '=', supplierId).execute();
  if (user.deletionRequestedAt !== null || user.deletedAt !== null || user.suspendedAt !== null) return;

  const categories = categoriesOf(user);
  const rating = { ratingAvg: meanRating(user.starSum, user.ratingCount), ratingCount: user.ratingCount };
  await db
    .insertInto('directory')
    .values({
      supplierId,
      sortName: indexKeyOf(user.orgName),
      ratingTenths: ratingTenths(rating),
      searchText: searchTextOf([user.orgName, user.city, ...categories]),
    })
    .execute();
  await db
    .insertInto('directoryCategories')
    .values(categories.map((category) => ({ supplierId, category, cityKey: indexKeyOf(user.city), ...rating })))
    .execute();
}
