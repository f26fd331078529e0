import { canBeListed, foldText, meanRating, ratingTenths, textLimits } from '@tender/models';

import { emailKeyOf } from './emails';
import { isActive } from './queries';
import { categoriesOf } from './views';
import { searchTextOf } from '../../platform/database/searchText';
import type { Db, Row } from '../../platform/database/tables';

/** Folding can lengthen a text past what an index entry holds, so it is cut again. */
export const indexKeyOf = (text: string): string => Array.from(foldText(text)).slice(0, textLimits.name).join('');

async function relistBuyer(db: Db, { id: buyerId, orgName, deletedAt }: Row<'users'>): Promise<void> {
  await db.deleteFrom('buyers').where('buyerId', '=', buyerId).execute();
  if (deletedAt !== null) return;
  await db
    .insertInto('buyers')
    .values({ buyerId, searchText: searchTextOf([orgName]) })
    .execute();
}

async function relistSupplier(db: Db, user: Row<'users'>): Promise<void> {
  const supplierId = user.id;
  const categories = categoriesOf(user);
  if (user.deletionRequestedAt !== null || !isActive(user) || !canBeListed({ city: user.city, categories })) {
    await db.deleteFrom('directory').where('supplierId', '=', supplierId).execute();
    return;
  }

  const rating = { ratingAvg: meanRating(user.starSum, user.ratingCount), ratingCount: user.ratingCount };
  const entry = {
    sortName: indexKeyOf(user.orgName),
    ratingTenths: ratingTenths(rating),
    searchText: searchTextOf([user.orgName, user.city, ...categories]),
  };
  // Updated in place, as taking a row out of the search index is slow.
  await db
    .insertInto('directory')
    .values({ supplierId, ...entry })
    .onConflict((clash) => clash.column('supplierId').doUpdateSet(entry))
    .execute();
  await db.deleteFrom('directoryCategories').where('supplierId', '=', supplierId).execute();
  await db
    .insertInto('directoryCategories')
    .values(categories.map((category) => ({ supplierId, category, cityKey: indexKeyOf(user.city), ...rating })))
    .execute();
}

/** Brings what an account is found and sorted by up to date. Whatever changes a profile or a rating calls it in the same transaction. */
export async function relist(db: Db, user: Row<'users'>): Promise<void> {
  const keys = { emailKey: user.email && emailKeyOf(user.email), sortName: indexKeyOf(user.orgName) };
  if (keys.emailKey !== user.emailKey || keys.sortName !== user.sortName)
    await db.updateTable('users').set(keys).where('id', '=', user.id).execute();
  await (user.role === 'buyer' ? relistBuyer : relistSupplier)(db, user);
}
