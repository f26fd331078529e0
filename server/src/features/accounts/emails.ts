import { domainToUnicode } from 'node:url';

import { cleanEmail } from '@tender/models';

import type { Db, Row } from '../../platform/database/tables';
import { sha256 } from '../../platform/secrets';

const PUNYCODE_LABEL = /(?<=[@.])xn--[a-z\d-]+(?=[^@]*$)/g;
/** Each costs a sign-in a password check. */
const MAX_LOOKALIKES = 5;

/** The same for all addresses that read alike. A new account is stored under it. */
export function emailKeyOf(email: string): string {
  return cleanEmail(cleanEmail(email).replace(PUNYCODE_LABEL, (label) => domainToUnicode(label) || label));
}

/** Stands for an address where it must be recognised, but need not be read. */
export const mailboxOf = (email: string): string => sha256(emailKeyOf(email));

/** The accounts whose address reads like this one, an exact match first. Only old data has more than one. */
export function usersByEmail(db: Db, email: string): Promise<Row<'users'>[]> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('emailKey', '=', emailKeyOf(email))
    .orderBy((eb) => eb('email', '=', email), 'desc')
    .orderBy('createdAt')
    .limit(MAX_LOOKALIKES)
    .execute();
}
