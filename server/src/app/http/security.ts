import cors from '@fastify/cors';
import { isLoopback } from '@tender/models';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import helmet from 'helmet';

import { forbidden } from '../../platform/refusal';
import type { Settings } from '../settings';
import { speaksHttps } from './address';

const FORWARDING_HEADERS = ['forwarded', 'x-forwarded-for', 'x-forwarded-proto', 'x-real-ip'];

/** From further away, these headers may be the work of the client's own office proxy. */
const isFromLocalProxy = (request: FastifyRequest): boolean =>
  FORWARDING_HEADERS.some((name) => name in request.headers) && isLoopback(request.ip.replace(/^::ffff:/, ''));

export async function addSecurity(app: FastifyInstance, settings: Settings): Promise<void> {
  // Built once here; helmet's Fastify plug-in builds it again for every request.
  const addHeaders = helmet({
    strictTransportSecurity: (speaksHttps(settings) || settings.trustedProxies !== undefined) && {
      includeSubDomains: false,
    },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for the web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Picked files and compressed photos are read through blob: and data: addresses.
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => addHeaders(request.raw, reply.raw, () => done()));

  if (settings.trustedProxies) {
    app.addHook('onRequest', (request, _reply, done) => {
      // Fastify believes X-Forwarded-Proto only from the trusted addresses.
      done(
        request.protocol === 'https'
          ? undefined
          : forbidden('https_required', 'This server can only be used over HTTPS.'),
      );
    });
  } else {
    // Everyone would share the proxy's address, and so one stranger's guesses would lock an account's owner out.
    app.addHook('onRequest', (request, _reply, done) => {
      done(
        isFromLocalProxy(request)
          ? forbidden(
              'proxy_not_trusted',
              "This server is behind a proxy, so TRUST_PROXY must name the proxy's address.",
            )
          : undefined,
      );
    });
  }

  if (settings.corsOrigins) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['Server-Time'],
    });
  }
}
