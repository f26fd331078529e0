import { meanRating, toTimestamp, type Supplier, type SupplierProfile } from '@tender/models';

import type { Row } from '../../platform/database/tables';
import { categoriesOf } from '../accounts/views';

export const supplierColumns = [
  'users.id',
  'users.orgName',
  'users.city',
  'users.categories',
  'users.description',
  'users.starSum',
  'users.ratingCount',
  'users.createdAt',
] as const;

type SupplierRow = Pick<
  Row<'users'>,
  'id' | 'orgName' | 'city' | 'categories' | 'description' | 'starSum' | 'ratingCount' | 'createdAt'
>;

export function supplierView(user: SupplierRow): Supplier {
  return {
    id: user.id,
    orgName: user.orgName,
    city: user.city,
    categories: categoriesOf(user),
    description: user.description,
    ratingAvg: meanRating(user.starSum, user.ratingCount),
    ratingCount: user.ratingCount,
    createdAt: toTimestamp(user.createdAt),
  };
}

export function onTimeShareOf({
  onTimeCount,
  lateCount,
}: Pick<Row<'users'>, 'onTimeCount' | 'lateCount'>): number | null {
  return onTimeCount + lateCount === 0 ? null : onTimeCount / (onTimeCount + lateCount);
}

export function profileView(user: Row<'users'>): SupplierProfile {
  return {
    ...supplierView(user),
    starCounts: [user.stars1, user.stars2, user.stars3, user.stars4, user.stars5],
    reviewerCount: user.reviewerCount,
    completedCount: user.completedCount,
    onTimeShare: onTimeShareOf(user),
  };
}
