import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { notFound } from '../core/refusal';

/** The build names everything under these after its content. */
const HASHED_FOLDERS = ['_expo', 'assets'];

/** Serves the web build under /app/. Any other path there is a screen, which the app itself finds. */
export async function addWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true });
  for (const path of ['/', '/app']) app.get(path, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw notFound('page');
    if (HASHED_FOLDERS.some((folder) => path.startsWith(`${folder}/`)))
      return reply.sendFile(path, { immutable: true, maxAge: '1y' });
    return reply.sendFile(path === 'favicon.ico' ? path : 'index.html');
  });
}
