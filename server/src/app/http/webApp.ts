import { existsSync } from 'node:fs';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { archiveRelease, HASHED_FOLDER } from './earlierReleases';
import { notFound } from '../../platform/refusal';
import type { Context } from '../../purchase/context';

const UNHASHED_FILE = /^(manifest\.webmanifest|service-worker\.js|icons\/[\w-]+\.png)$/;

/** Serves the web build under /app/. Any other path there is a screen, which the app itself finds. */
export async function addWebApp(
  app: FastifyInstance,
  { reportError }: Context,
  webDir: string,
  dataDir: string,
): Promise<void> {
  await app.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true });
  // The server must start on a full disk too. A tab that then misses a script offers to restart.
  const earlier = existsSync(webDir) && (await archiveRelease(webDir, dataDir).catch(reportError));
  const releases = [webDir, ...(earlier || [])];
  for (const path of ['/', '/app']) app.get(path, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw notFound('page');
    if (path.startsWith(`${HASHED_FOLDER}/`)) {
      const release = releases.find((folder) => existsSync(join(folder, path)));
      return reply.sendFile(path, release ?? webDir, { immutable: true, maxAge: '1y' });
    }
    // Both validators come from a file's size and date, which two releases can share.
    return reply.sendFile(UNHASHED_FILE.test(path) ? path : 'index.html', { etag: false, lastModified: false });
  });
}
