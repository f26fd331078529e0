import { DAY, type FileOwner } from '@tender/models';

import type { Context } from '../core/context';
import { conflict, storageFull } from '../core/refusal';
import type { Db } from '../database/tables';
import { MB } from '../storage/room';

/** The files of a locked tender or an opened bid can never be removed, so they must not count for ever. */
const COUNTED_DAYS = 30;

export async function requireQuota(
  { quotaBytes, now }: Context,
  db: Db,
  userId: string,
  addedBytes: number,
): Promise<void> {
  const { used } = await db
    .selectFrom('attachments')
    .select(({ fn }) => fn.sum('sizeBytes').as('used'))
    .where('uploaderId', '=', userId)
    .where('uploadedAt', '>', now() - COUNTED_DAYS * DAY)
    .executeTakeFirstOrThrow();
  if (Number(used) + addedBytes <= quotaBytes) return;
  throw conflict(
    'quota_reached',
    `An account can add at most ${quotaBytes / MB} MB of files in ${COUNTED_DAYS} days. Remove some of yours, or ask whoever runs the server for more room.`,
  );
}

export async function requireRoom(
  { room }: Context,
  ownerType: FileOwner['ownerType'],
  incomingBytes: number,
): Promise<void> {
  if (!(await room.fits(ownerType, incomingBytes))) throw storageFull();
}
