import type { ListedSupplier, Page, SupplierFilter } from '@tender/models';

import { supplierColumns, supplierView } from './views';
import { needlesOf } from '../../platform/database/searchText';
import { readPage, type ListOrder } from '../../platform/paging';
import { notFound } from '../../platform/refusal';
import { visibleTender } from '../../purchase/access';
import { askedSuppliers } from '../../purchase/asked';
import { hasRole, type Actor, type Context } from '../../purchase/context';

const byName: ListOrder = {
  direction: 'asc',
  columns: { 'directory.sortName': 'text', 'directory.supplierId': 'text' },
};

/** An invite list is its buyer's alone. */
async function inviteesOf(context: Context, actor: Actor, tenderId: string): Promise<string[]> {
  if (!hasRole(actor, 'buyer')) throw notFound('tender');
  await visibleTender(context, actor, tenderId);
  const rows = await askedSuppliers(context.db, tenderId).execute();
  return rows.map(({ supplierId }) => supplierId);
}

export async function searchSuppliers(
  context: Context,
  actor: Actor,
  filter: SupplierFilter,
): Promise<Page<ListedSupplier>> {
  const { db, database } = context;
  const { category, minRating, invitedTo, tenderId } = filter;
  let query = db
    .selectFrom('directory')
    .innerJoin('users', 'users.id', 'directory.supplierId')
    .select([...supplierColumns, 'directory.sortName', 'directory.supplierId']);

  const needles = needlesOf(filter.q ?? '');
  if (needles.length > 0) query = query.where(await database.containing('directory', needles));
  if (minRating) query = query.where('directory.ratingTenths', '>=', Math.round(minRating * 10));
  if (category) {
    query = query.where(({ exists, selectFrom }) =>
      exists(
        selectFrom('directoryCategories as listed')
          .select('category')
          .whereRef('listed.supplierId', '=', 'directory.supplierId')
          .where('category', '=', category),
      ),
    );
  }
  if (invitedTo) {
    const supplierIds = await inviteesOf(context, actor, invitedTo);
    if (supplierIds.length === 0) return { items: [], nextCursor: null };
    query = query.where('directory.supplierId', 'in', supplierIds);
  }

  if (!tenderId) return readPage(query, byName, filter, supplierView);
  const invited = new Set(await inviteesOf(context, actor, tenderId));
  return readPage(query, byName, filter, (row) => ({ ...supplierView(row), invited: invited.has(row.id) }));
}
