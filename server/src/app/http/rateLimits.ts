import rateLimit from '@fastify/rate-limit';
import { HOUR, MINUTE } from '@tender/models';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { clientAddress } from './clientAddress';
import { emailKeyOf } from '../../features/accounts/emails';
import { LAST_MINUTES } from '../../features/bids/lastMinutes';
import { Refusal } from '../../platform/refusal';
import type { Endpoint } from '../../purchase/endpoint';

interface Limit {
  what: string;
  max: number;
  timeWindow: number;
  keyGenerator: (request: FastifyRequest) => string;
}

// A signed-in request counts against its account, so an office behind one address shares no allowance.
const byCaller = (request: FastifyRequest): string => request.actor?.id ?? clientAddress(request);
const byEmail = (request: FastifyRequest): string => emailKeyOf((request.body as { email?: string }).email ?? '');
// With the address in the key, a stranger's wrong guesses never lock the account's owner out.
const byCallerAndEmail = (request: FastifyRequest): string => `${byCaller(request)} ${byEmail(request)}`;

const limits: Record<NonNullable<Endpoint['limit']> | 'requests', Limit[]> = {
  requests: [{ what: 'requests', max: 3000, timeWindow: MINUTE, keyGenerator: byCaller }],
  signUps: [{ what: 'sign-ups', max: 300, timeWindow: HOUR, keyGenerator: byCaller }],
  uploads: [{ what: 'uploads', max: 300, timeWindow: 10 * MINUTE, keyGenerator: byCaller }],
  spreadsheets: [{ what: 'spreadsheets', max: 200, timeWindow: 10 * MINUTE, keyGenerator: byCaller }],
  drafts: [{ what: 'new tenders', max: 300, timeWindow: 10 * MINUTE, keyGenerator: byCaller }],
  newLinks: [{ what: 'new links', max: 60, timeWindow: HOUR, keyGenerator: byCaller }],
  confirmations: [{ what: 'confirmation mails', max: 5, timeWindow: HOUR, keyGenerator: byCaller }],
  // A stranger who uses up an address's allowance locks nobody out: each link that it caused works.
  resets: [
    { what: 'reset mails', max: 100, timeWindow: HOUR, keyGenerator: byCaller },
    { what: 'reset mails to this address', max: 5, timeWindow: HOUR, keyGenerator: byEmail },
  ],
  questions: [{ what: 'questions', max: 100, timeWindow: HOUR, keyGenerator: byCaller }],
  // No longer than the minutes in which it is waived, so whoever is told to wait is still in time.
  bidVersions: [{ what: 'bids and edits', max: 300, timeWindow: LAST_MINUTES, keyGenerator: byCaller }],
  passwordGuesses: [
    { what: 'wrong passwords', max: 10, timeWindow: 10 * MINUTE, keyGenerator: byCallerAndEmail },
    { what: 'wrong passwords', max: 500, timeWindow: 10 * MINUTE, keyGenerator: byCaller },
  ],
};
export type LimitName = keyof typeof limits;

export interface RateLimiter {
  /** Counts the request, and refuses it if it is one too many, unless the limit is waived for it. */
  charge(
    name: LimitName,
    request: FastifyRequest,
    reply: FastifyReply,
    isWaived?: () => Promise<boolean> | undefined,
  ): Promise<void>;
  refund(name: LimitName, request: FastifyRequest): Promise<void>;
}

export const noLimits: RateLimiter = { charge: () => Promise.resolve(), refund: () => Promise.resolve() };

export async function createRateLimiter(app: FastifyInstance): Promise<RateLimiter> {
  await app.register(rateLimit, { global: false, cache: 50_000 });
  const counters = new Map(
    Object.values(limits)
      .flat()
      .map((limit) => [limit, app.createRateLimit(limit)]),
  );

  return {
    async charge(name, request, reply, isWaived) {
      for (const limit of limits[name]) {
        const count = await counters.get(limit)!(request);
        if (count.isAllowed || !count.isExceeded || (await isWaived?.())) continue;
        reply.header('retry-after', count.ttlInSeconds);
        const allowance = `at most ${limit.max} in ${limit.timeWindow / MINUTE} min`;
        throw new Refusal(
          429,
          'too_fast',
          `Too many ${limit.what} (${allowance}). Try again in ${Math.ceil(count.ttl / MINUTE)} min.`,
        );
      }
    },
    async refund(name, request) {
      for (const limit of limits[name]) await counters.get(limit)!(request, { refund: true });
    },
  };
}
