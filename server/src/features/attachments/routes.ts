import { attachmentSchema, fileOwnerSchema, linkFileInput, MAX_FILE_BYTES, uploadInput } from '@tender/models';
import { create as contentDisposition } from 'content-disposition';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';

import { linkedAttachment, visibleAttachment } from './access';
import { attachCopy, attachFile, removeFile } from './actions';
import { attachmentView, type AttachmentRow } from './queries';
import { requireRoom } from './room';
import { withUpload } from './staging';
import { alreadyDone, endpoint, type Call, type Endpoint } from '../../purchase/endpoint';
import { repeatable } from '../../purchase/repeatable';
import { authenticate, tokenHashOf } from '../accounts/sessions';

async function sendFile({ context, reply }: Call, file: AttachmentRow): Promise<FastifyReply> {
  const bytes = await context.files.read(file.storageKey);
  return reply
    .type(file.mimeType)
    .headers({ 'content-length': file.sizeBytes, 'content-disposition': contentDisposition(file.fileName) })
    .send(bytes);
}

export const attachmentRoutes: Endpoint[] = [
  endpoint({
    route: 'POST /attachments',
    summary: 'Attach a file to your tender or bid',
    access: 'account',
    limit: 'uploads',
    form: uploadInput.partial({ fileName: true }).extend({ file: z.file() }),
    gives: attachmentSchema,
    async handle(call) {
      // Not even while it is being checked may a file take the database's room.
      const declaredBytes = Number(call.request.headers['content-length'] ?? 0);
      await requireRoom(call.context, 'bid', Math.min(declaredBytes, MAX_FILE_BYTES));
      return withUpload(call.context, call.request, async (upload) => {
        // Its sign-in may have ended while the file came.
        await authenticate(call.context, tokenHashOf(call.request.headers.authorization));
        return repeatable(call, {
          payload: [upload.owner, upload.file],
          run: (context) => attachFile(context, call.actor, upload),
          replay: async (id) => attachmentView(await visibleAttachment(call.context, call.actor, id)),
        });
      });
    },
  }),
  endpoint({
    route: 'GET /attachments/:id',
    summary: 'Download a file of a tender or bid that you can see',
    access: 'account',
    handle: async (call) => sendFile(call, await visibleAttachment(call.context, call.actor, call.id)),
  }),
  endpoint({
    route: 'POST /invite-links/file',
    summary: 'Download a file of the tender that a link invites to',
    access: 'anyone',
    body: linkFileInput,
    handle: async (call) =>
      sendFile(call, await linkedAttachment(call.context, call.body.token, call.body.attachmentId)),
  }),
  endpoint({
    route: 'POST /attachments/:id/copy',
    summary: 'Attach one of your own files to another tender or bid of yours, without uploading it again',
    access: 'account',
    limit: 'uploads',
    body: fileOwnerSchema,
    gives: attachmentSchema,
    handle: ({ context, actor, id, body }) => attachCopy(context, actor, id, body),
    replay: async ({ context, actor }, copyId) => attachmentView(await visibleAttachment(context, actor, copyId)),
  }),
  endpoint({
    route: 'DELETE /attachments/:id',
    summary: 'Remove a file from your tender or bid',
    access: 'account',
    handle: ({ context, actor, id }) => removeFile(context, actor, id),
    replay: alreadyDone,
  }),
];
