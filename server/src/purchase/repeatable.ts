import { createHmac } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { Actor, Context } from './context';
import type { Db } from '../platform/database/tables';
import { conflict, invalid } from '../platform/refusal';
import { sha256 } from '../platform/secrets';

const MAX_KEY_LENGTH = 255;

interface Attempt<Result> {
  /** What makes two calls the same call. */
  payload: unknown;
  run: (context: Context) => Promise<Result>;
  /** Reads the entity that the first call gave, as it is now. */
  replay: (entityId: string) => Promise<Result>;
}

export function idempotencyKeyOf(request: FastifyRequest): string | undefined {
  const key = request.headers['idempotency-key']?.toString();
  if (key && key.length > MAX_KEY_LENGTH)
    throw invalid({ 'Idempotency-Key': `An Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.` });
  return key || undefined;
}

/** A key belongs to one route. Stored keys name a POST's route by its path alone. */
const keyHashOf = (route: string, key: string): string => sha256(JSON.stringify([route.replace(/^POST /, ''), key]));

/** Runs a write at most once for its Idempotency-Key. A retry gets the first call's entity, whatever has changed since. */
export async function repeatable<Result>(
  { context, actor, request }: { context: Context; actor: Actor; request: FastifyRequest },
  { payload, run, replay }: Attempt<Result>,
): Promise<Result> {
  const key = idempotencyKeyOf(request);
  if (!key || !context.sending) return run(context);

  const retryKey = {
    userId: actor.id,
    keyHash: keyHashOf(`${request.method} ${request.routeOptions.url}`, key),
    // A plain hash would give a bid's price to whoever tried amounts. The key itself is never stored.
    bodyMac: createHmac('sha256', key)
      .update(JSON.stringify([request.params, payload]))
      .digest('hex'),
  };
  try {
    return await run({ ...context, sending: { ...context.sending, retryKey } });
  } catch (error) {
    const first = await context.db
      .selectFrom('retryKeys')
      .select(['bodyMac', 'entityId'])
      .where('userId', '=', actor.id)
      .where('keyHash', '=', retryKey.keyHash)
      .executeTakeFirst();
    if (!first) throw error;
    if (first.bodyMac !== null && first.bodyMac !== retryKey.bodyMac)
      throw conflict('key_reused', 'This Idempotency-Key was already used for a different request.');
    return replay(first.entityId);
  }
}

/** A key that is already stored fails here and undoes its transaction; `repeatable` then answers for the first call. */
export async function storeRetryKey({ sending, now }: Context, db: Db, result: unknown): Promise<void> {
  if (!sending?.retryKey) return;
  const entityId = result instanceof Object && 'id' in result ? String(result.id) : '';
  await db
    .insertInto('retryKeys')
    .values({ ...sending.retryKey, entityId, createdAt: now() })
    .execute();
}

/** Whether a write with this key has been taken on any of the routes. */
export async function wasTaken(db: Db, actor: Actor, routes: string[], key: string): Promise<boolean> {
  const stored = db
    .selectFrom('retryKeys')
    .select('entityId')
    .where('userId', '=', actor.id)
    .where(
      'keyHash',
      'in',
      routes.map((route) => keyHashOf(route, key)),
    );
  return (await stored.executeTakeFirst()) !== undefined;
}
