import { meanRating, toTimestamp, type Category, type User } from '@tender/models';

import type { Row } from '../../platform/database/tables';

export const categoriesOf = (user: Pick<Row<'users'>, 'categories'>): Category[] =>
  JSON.parse(user.categories) as Category[];

/** An account as its owner sees it. */
export function userView(user: Row<'users'>): User {
  return {
    id: user.id,
    email: user.email ?? '',
    role: user.role,
    orgName: user.orgName,
    categories: categoriesOf(user),
    city: user.city,
    description: user.description,
    emailConfirmed: user.mailbox !== null,
    needsPassword: user.passwordHash === null || undefined,
    wantsMail: user.wantsMail === 1,
    wantsNewTenders: user.wantsNewTenders === 1,
    // There is no push vendor to issue one.
    pushToken: null,
    ratingAvg: meanRating(user.starSum, user.ratingCount),
    ratingCount: user.ratingCount,
    deletionRequestedAt: toTimestamp(user.deletionRequestedAt),
    passwordResetAt: toTimestamp(user.passwordResetAt),
    createdAt: toTimestamp(user.createdAt),
  };
}
