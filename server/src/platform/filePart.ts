import type { MultipartFile } from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';

const CUT_OFF = ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE'];

/** The parser tells of a malformed body with a bare Error, and its plug-in with a status. */
export function isSendersFault(error: unknown): boolean {
  const { code, statusCode, constructor } = error as Partial<FastifyError>;
  if (statusCode) return statusCode < 500;
  return code ? CUT_OFF.includes(code) : constructor === Error;
}

/** For a catch: nothing, if the request is malformed or its sender has gone. */
export function unlessOurFault(error: unknown): undefined {
  if (isSendersFault(error)) return undefined;
  throw error;
}

export async function filePartOf(request: FastifyRequest): Promise<MultipartFile | undefined> {
  // The parser would wait for ever for a sender that has left in the meantime.
  return request.raw.destroyed ? undefined : request.file().catch(unlessOurFault);
}
