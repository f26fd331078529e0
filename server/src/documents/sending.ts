import { fileTypes } from '@tender/models';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';

export function sendWorkbook(reply: FastifyReply, name: string, bytes: Uint8Array): FastifyReply {
  return reply
    .type(fileTypes.xlsx)
    .header('content-disposition', contentDisposition(`${name}.xlsx`))
    .send(bytes);
}
