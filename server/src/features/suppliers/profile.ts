import type { SupplierProfile } from '@tender/models';

import { dealingsBetween } from './dealings';
import { profileView } from './views';
import type { Db, Row } from '../../platform/database/tables';
import { found } from '../../platform/refusal';
import type { Actor, Context } from '../../purchase/context';

export async function supplierById(db: Db, id: string): Promise<Row<'users'>> {
  const query = db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('role', '=', 'supplier')
    .where('deletedAt', 'is', null);
  return found(await query.executeTakeFirst(), 'supplier');
}

export async function supplierProfile({ db }: Context, actor: Actor, id: string): Promise<SupplierProfile> {
  const supplier = await supplierById(db, id);
  const isBuyer = actor.role === 'buyer';
  return {
    ...profileView(supplier),
    backedOutCount: isBuyer || actor.id === id ? supplier.backedOutCount : undefined,
    dealings: isBuyer ? await dealingsBetween(db, actor.id, id) : undefined,
  };
}
