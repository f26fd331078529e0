import { DELETION_PENDING } from '@tender/models';

import type { Db, Row } from '../../platform/database/tables';
import { conflict } from '../../platform/refusal';
import type { Actor } from '../../purchase/context';

export function userById(db: Db, id: string): Promise<Row<'users'>> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export const isActive = (user: Row<'users'>): boolean => user.suspendedAt === null && user.deletedAt === null;

export function requireStaying(actor: Actor): void {
  if (actor.deletionRequestedAt !== null) throw conflict('deletion_pending', DELETION_PENDING);
}
