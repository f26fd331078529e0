import { fieldMessages } from '@tender/models';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { invalid, Refusal, storageFull } from '../../platform/refusal';
import { isFullDisk } from '../../platform/storage/room';
import type { Context } from '../../purchase/context';

const UNREACHABLE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EAI_AGAIN)$/;

/** What the client did wrong, if Fastify found it out before a handler ran. */
function requestFault(error: FastifyError, { routeOptions }: FastifyRequest): Refusal | undefined {
  if (error.validation) {
    const issues = error.validation.map(({ instancePath, message = 'This is not valid.' }) => ({
      path: instancePath.split('/').slice(1),
      message,
    }));
    return invalid(fieldMessages(issues));
  }
  if (error.statusCode === 413)
    return new Refusal(413, 'body_too_large', `A request body can have at most ${routeOptions.bodyLimit} bytes.`);
  if (error.statusCode === 415) return new Refusal(415, 'wrong_content_type', 'Send the body as application/json.');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal(error.statusCode, 'bad_request', 'The address or the body of this request is malformed.');
  return undefined;
}

function serverFault(context: Context, error: FastifyError): Refusal {
  context.reportError(error);
  if (isFullDisk(error)) return storageFull();
  if (UNREACHABLE.test(error.code) || context.database.isOutage(error)) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its storage just now. Try again in a moment.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on the server. Try again.');
}

/** Every error leaves as a Problem, and only a Refusal's own words reach the client. */
export function sendError(context: Context, error: FastifyError | Refusal, reply: FastifyReply): void {
  const refusal =
    error instanceof Refusal ? error : (requestFault(error, reply.request) ?? serverFault(context, error));
  // The rest of a half-read body is dropped, or it would stand in the way of the connection's next request.
  reply.request.raw.unpipe().resume();
  void reply.status(refusal.status).type('application/json').send(refusal.problem);
}
