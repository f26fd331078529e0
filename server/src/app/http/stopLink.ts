import { linkToken } from '@tender/models';
import { errorCodes, type FastifyInstance } from 'fastify';

import { stopPage } from '../../features/notifications/stopping';

/** What mail programs do with the address in List-Unsubscribe: they post a form to it, or open it in a browser. */
export function addStopLink(app: FastifyInstance): void {
  app.addContentTypeParser('application/x-www-form-urlencoded', (request, _body, done) => {
    const isWelcome = request.is404 || request.routeOptions.config.endpoint?.ignoresBody;
    done(isWelcome ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE());
  });
  // Scanners visit every link in a mail, so a visit stops nothing.
  app.get<{ Querystring: { token: string } }>('/mail/stop', { schema: { querystring: linkToken } }, (request, reply) =>
    reply.redirect(stopPage(request.query.token)),
  );
}
