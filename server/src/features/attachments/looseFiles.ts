import { randomUUID } from 'node:crypto';

import { HOUR } from '@tender/models';

import type { Db } from '../../platform/database/tables';
import { Refusal } from '../../platform/refusal';
import type { Context } from '../../purchase/context';

// The file store and the database share no transaction. So a file is listed as loose before it is stored and when
// its attachment goes, and whatever a crash leaves on that list is removed by the sweep.

const DUE = 0;

/** Marks files for removal, in the transaction that removes their attachments. */
export async function releaseFiles(db: Db, storageKeys: string[]): Promise<void> {
  for (const storageKey of storageKeys)
    await db.insertInto('looseFiles').values({ storageKey, removeAt: DUE }).execute();
}

/** Takes a file off the loose list, in the transaction that attaches it. */
export async function keepFile(db: Db, storageKey: string): Promise<void> {
  const kept = await db
    .deleteFrom('looseFiles')
    .where('storageKey', '=', storageKey)
    .where('removeAt', '>', DUE)
    .executeTakeFirst();
  if (kept.numDeletedRows === 0n) throw new Refusal(503, 'unavailable', 'The file took too long to store. Try again.');
}

async function removeDue({ db, files, now }: Context, storageKeys: string[]): Promise<void> {
  const due = await db
    .updateTable('looseFiles')
    .set({ removeAt: DUE })
    .where((eb) => eb.or([eb('removeAt', '<=', now()), ...storageKeys.map((key) => eb('storageKey', '=', key))]))
    .returning('storageKey')
    .execute();
  for (const { storageKey } of due) {
    await files.remove(storageKey);
    await db.deleteFrom('looseFiles').where('storageKey', '=', storageKey).execute();
  }
}

/** Removes the loose files that are due, and those named. */
export function removeLooseFiles(context: Context, storageKeys: string[] = []): Promise<void> {
  return context.room.freeing(() => removeDue(context, storageKeys));
}

/** Hands `work` keys to store files under. If it fails, whatever it stored is removed. */
export async function withNewFiles<Result>(
  context: Context,
  work: (newKey: () => Promise<string>) => Promise<Result>,
): Promise<Result> {
  const storageKeys: string[] = [];
  try {
    return await work(async () => {
      const storageKey = randomUUID();
      await context.db
        .insertInto('looseFiles')
        .values({ storageKey, removeAt: context.now() + HOUR })
        .execute();
      storageKeys.push(storageKey);
      return storageKey;
    });
  } catch (error) {
    await removeLooseFiles(context, storageKeys).catch(context.reportError);
    throw error;
  }
}
