import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { writeHeaders } from '@tender/models';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';

import { version } from '../../../../package.json';

/** Adds what a route's handler checks by itself: a multipart body, and a write's headers. */
const describeRoute: SwaggerTransform = (input) => {
  const { endpoint } = input.route.config ?? {};
  if (!endpoint) return { url: input.url, schema: { hide: true } };
  const { form, gives } = endpoint;
  const plainAnswer = endpoint.route.startsWith('GET')
    ? { 200: z.file().describe('The file.') }
    : { 204: z.undefined().describe('Done.') };
  const schema = {
    ...input.schema,
    ...(form && { body: form, consumes: ['multipart/form-data'] }),
    ...((form || endpoint.replay) && { headers: writeHeaders }),
    ...(!gives && { response: { ...plainAnswer, ...(input.schema.response as object) } }),
  };
  return jsonSchemaTransform({ ...input, schema });
};

/** Must come before the routes that it describes. */
export async function addOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tender Management', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  await app.register(swaggerUi, { routePrefix: '/docs', theme: { title: 'Tender Management API' } });
  app.get('/openapi.json', () => app.swagger());
}
