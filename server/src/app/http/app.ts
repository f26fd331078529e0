import multipart from '@fastify/multipart';
import { MAX_FILE_BYTES, MAX_JSON_BYTES, MINUTE } from '@tender/models';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { notFound } from '../../platform/refusal';
import type { Settings } from '../settings';
import { speaksHttps } from './address';
import { answerWriter } from './answers';
import { serverCertificate } from './certificate';
import { sendError } from './errors';
import { addOpenApi } from './openApi';
import { createRateLimiter, noLimits } from './rateLimits';
import { addRoutes } from './routing';
import { addSecurity } from './security';
import { addStopLink } from './stopLink';
import { addWebApp } from './webApp';
import type { Context } from '../../purchase/context';

/** Many clients send a JSON content type with every POST, also one that has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) =>
    text === '' ? done(null) : void parseJson(request, text, done),
  );
}

/** A kept-alive connection would hold a stopping server open long after its last answer. */
function closeConnectionsWhenStopping(app: FastifyInstance, { news }: Context): void {
  app.addHook('onResponse', (request, _reply, done) => {
    if (news.closed) request.raw.socket.end();
    done();
  });
}

export async function createApp(
  context: Context,
  settings: Settings,
  webDir: string | undefined,
): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    https: speaksHttps(settings) ? await serverCertificate(settings) : null,
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    // Silence ends a connection soon; a slow upload that keeps moving has long enough.
    connectionTimeout: MINUTE,
    requestTimeout: 60 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendError(context, error, reply),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(answerWriter);
  app.setErrorHandler<FastifyError>((error, _request, reply) => sendError(context, error, reply));
  app.setNotFoundHandler((_request, reply) => sendError(context, notFound('page'), reply));
  acceptEmptyJson(app);
  closeConnectionsWhenStopping(app, context);

  await addSecurity(app, settings);
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 4096 },
  });
  await addOpenApi(app);
  addStopLink(app);
  addRoutes(app, context, settings.rateLimits ? await createRateLimiter(app) : noLimits);
  if (webDir) await addWebApp(app, context, webDir, settings.dataDir);
  return app;
}
