import { PassThrough } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { identifier, problemSchema } from '@tender/models';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import * as z from 'zod';

import { endpoints } from './endpoints';
import type { RateLimiter } from './rateLimits';
import { sendingOf, watchArrival, type Arrival } from './sending';
import { authenticate, tokenHashOf } from '../../features/accounts/sessions';
import { forbidden, notFound } from '../../platform/refusal';
import type { Actor, Context } from '../../purchase/context';
import { isAccountWrite, type Call, type Endpoint } from '../../purchase/endpoint';
import { repeatable } from '../../purchase/repeatable';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
    /** Set for a signed-in account's write. */
    arrival: Arrival | null;
    /** Its body was still coming in when its sign-in was checked. */
    wasAdmittedEarly: boolean;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

const idParameter = z.object({ id: z.string() });

function schemaOf(tag: string, { route, summary, access, body, query, gives }: Endpoint): FastifySchema {
  return {
    tags: [tag],
    summary,
    description: {
      anyone: 'Needs no sign-in.',
      account: 'For any account.',
      buyer: 'For buyers.',
      supplier: 'For suppliers.',
    }[access],
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    response: { ...(gives && { 200: gives }), default: problemSchema },
    ...(route.includes(':id') && { params: idParameter }),
    ...(body && { body }),
    ...(query && { querystring: query }),
  };
}

/** Runs before the body is parsed, so a stranger's costs the server next to nothing. */
async function admit(
  context: Context,
  limiter: RateLimiter,
  { access }: Endpoint,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  request.wasAdmittedEarly = !request.raw.complete;
  try {
    if (access !== 'anyone') request.actor = await authenticate(context, tokenHashOf(request.headers.authorization));
  } finally {
    await limiter.charge('requests', request, reply);
  }
  if (access !== 'anyone' && access !== 'account' && request.actor?.role !== access)
    throw forbidden('wrong_role', `Only a ${access} can do this.`);
}

function run(endpoint: Endpoint, call: Call): Promise<unknown> {
  const { actor } = call;
  if (!endpoint.replay || !actor) return endpoint.handle(call);
  return repeatable(
    { ...call, actor },
    {
      payload: endpoint.secretBody ? undefined : call.body,
      run: (context) => endpoint.handle({ ...call, context }),
      replay: (entityId) => endpoint.replay!(call, entityId),
    },
  );
}

async function answer(
  context: Context,
  limiter: RateLimiter,
  endpoint: Endpoint,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const { id = '' } = request.params as { id?: string };
  if (id && !identifier.safeParse(id).success) throw notFound('item');

  const { actor, arrival } = request;
  // Otherwise a body that is held back would carry a sign-in past its end, and be answered with what was bid since.
  if (actor && !endpoint.form && request.wasAdmittedEarly)
    await authenticate(context, tokenHashOf(request.headers.authorization));
  const call: Call = {
    context: actor && arrival ? { ...context, sending: sendingOf(request, actor.id, arrival) } : context,
    actor,
    id,
    body: request.body,
    query: request.query,
    request,
    reply,
  };
  if (endpoint.limit) await limiter.charge(endpoint.limit, request, reply, () => endpoint.isUrgent?.(call));
  const result = await run(endpoint, call);
  // A guess is counted first and forgiven if right, so that many sent at once cannot slip past the limit.
  if (endpoint.limit === 'passwordGuesses') await limiter.refund(endpoint.limit, request);
  // A whole list is long to store and long to write back, so others get a turn in between.
  if (endpoint.bodyLimit) await nextTurn();
  return result ?? (reply.sent ? reply : reply.status(204).send());
}

/** A request runs on after its client has gone, and must end before the database closes. */
function awaitedOnClose(app: FastifyInstance): (work: Promise<unknown>) => Promise<unknown> {
  const running = new Set<Promise<unknown>>();
  app.addHook('onClose', async () => {
    // One that has just been admitted goes on to its handler.
    while (running.size > 0) await Promise.allSettled(running).then(() => nextTurn());
  });
  return (work) => {
    const watched = work.finally(() => running.delete(watched));
    running.add(watched);
    return watched;
  };
}

export function addRoutes(app: FastifyInstance, context: Context, limiter: RateLimiter): void {
  app.decorateRequest('actor', null).decorateRequest('arrival', null).decorateRequest('wasAdmittedEarly', false);
  app.server.on('connection', () => context.turns.noteConnection());
  const beforeClosing = awaitedOnClose(app);
  for (const [tag, group] of Object.entries(endpoints)) {
    for (const endpoint of group) {
      const [method = '', url = ''] = endpoint.route.split(' ');
      app.route({
        method,
        url,
        config: { endpoint },
        bodyLimit: endpoint.bodyLimit,
        schema: schemaOf(tag, endpoint),
        async preParsing(request, reply, payload) {
          if (isAccountWrite(endpoint)) request.arrival = watchArrival(context, request, Boolean(endpoint.form));
          // A JSON body keeps coming in while its request waits, so that the wait does not make it late.
          const body =
            request.arrival && !endpoint.form
              ? payload.pipe(new PassThrough({ highWaterMark: request.routeOptions.bodyLimit }))
              : payload;
          await beforeClosing(context.turns.next().then(() => admit(context, limiter, endpoint, request, reply)));
          return body;
        },
        preValidation(request, _reply, done) {
          // A body whose fields are all optional may be left out.
          request.body ??= {};
          done();
        },
        onSend(request, reply, payload, done) {
          request.arrival?.answered();
          // Countdowns follow this clock. It is read last, as a poll answers long after it arrives.
          void reply.headers({ 'cache-control': 'no-store', 'server-time': context.now() });
          done(null, payload);
        },
        handler: (request, reply) => beforeClosing(answer(context, limiter, endpoint, request, reply)),
      });
    }
  }
}
