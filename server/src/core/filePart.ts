import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

/** The file of a multipart request, or nothing if the request is malformed or its sender has gone. */
export async function filePartOf(request: FastifyRequest): Promise<MultipartFile | undefined> {
  // The parser would wait for ever for a sender that has left in the meantime.
  return request.raw.destroyed ? undefined : request.file().catch(() => undefined);
}
