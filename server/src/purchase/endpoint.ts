import type { Role } from '@tender/models';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

import type { Actor, Context } from './context';

export type Access = 'anyone' | 'account' | Role;
type ActorWith<A extends Access> = A extends 'anyone' ? null : A extends Role ? Actor<A> : Actor;

/** A request that has passed its route's checks. */
export interface Call<A extends Access = Access, Body = unknown, Query = unknown> {
  context: Context;
  actor: ActorWith<A>;
  /** The `:id` of the path. */
  id: string;
  body: Body;
  query: Query;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A route as data. The HTTP layer derives its checks, its limits and its OpenAPI entry from this. */
export interface Endpoint<A extends Access = Access, Body = unknown, Query = unknown, Result = unknown> {
  route: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
  summary: string;
  access: A;
  body?: z.ZodType<Body>;
  /** In bytes, for a JSON body that may be larger than the usual limit. */
  bodyLimit?: number;
  query?: z.ZodType<Query>;
  /** The fields of a multipart body, which the handler reads itself. */
  form?: z.ZodType;
  /** Takes a form, as mail programs send one, and reads nothing of it. */
  ignoresBody?: true;
  /** Without one, the answer is 204 or the handler's own `reply`. */
  gives?: z.ZodType<Result>;
  /** A rate limit on top of the one for all requests. */
  limit?:
    | 'signUps'
    | 'passwordGuesses'
    | 'uploads'
    | 'drafts'
    | 'questions'
    | 'bidVersions'
    | 'spreadsheets'
    | 'newLinks'
    | 'confirmations'
    | 'resets';
  /** Asked only of a call that is over `limit`. */
  isUrgent?(call: Call<A, Body, Query>): Promise<boolean>;
  handle(call: Call<A, Body, Query>): Promise<NoInfer<Result> | FastifyReply>;
  /** Lets the route take an Idempotency-Key: this answers a retry, given the id of what the first call gave. */
  replay?(call: Call<A, Body, Query>, entityId: string): Promise<NoInfer<Result>>;
  /** A POST that changes nothing, so no opening waits for it. */
  onlyReads?: true;
  /** The body holds a password, so nothing derived from it is stored with the key. */
  secretBody?: true;
}

/** Checks a handler against its schemas. */
export function endpoint<A extends Access, Body, Query, Result>(
  definition: Endpoint<A, Body, Query, Result>,
): Endpoint {
  return definition;
}

export const isAccountWrite = ({ route, access, onlyReads }: Endpoint): boolean =>
  access !== 'anyone' && !onlyReads && !route.startsWith('GET');

/** The `replay` of a route that gives nothing back. */
export const alreadyDone = (): Promise<void> => Promise.resolve();
