// Who has been asked to a tender, or will be at Publish. For its buyer's eyes only.
import type { Db } from '../platform/database/tables';

export const askedSuppliers = (db: Db, tenderId: string) =>
  db
    .selectFrom('waitingInvitees')
    .select('supplierId')
    .where('tenderId', '=', tenderId)
    .where('supplierId', 'is not', null)
    .$narrowType<{ supplierId: string }>()
    .unionAll(db.selectFrom('invitations').select('supplierId').where('tenderId', '=', tenderId));

export const liveLinks = (db: Db, tenderId: string) =>
  db
    .selectFrom('inviteLinks')
    .select(['id', 'contactId'])
    .where((eb) => eb.and({ tenderId, claimedBy: null, revokedAt: null }));

export const askedContacts = (db: Db, tenderId: string) =>
  db
    .selectFrom('waitingInvitees')
    .select(['id', 'contactId'])
    .where('tenderId', '=', tenderId)
    .unionAll(liveLinks(db, tenderId));
