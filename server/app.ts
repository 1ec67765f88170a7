import { API_PREFIX } from '@nightjar/domain/api/define';
import { notFound } from '@nightjar/domain/api/errors';
import { limits } from '@nightjar/domain/limits';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { sql } from 'kysely';
import type { Services } from './context';
import { sendError } from './http/errors';
import { speakJson } from './http/json';
import { serveOpenApi } from './http/openapi';
import { serveRoutes } from './http/router';
import { serveLive } from './live/socket';
import { allRoutes } from './routes';

/** The HTTP server, not yet listening. */
export async function buildApp(services: Services, options: FastifyServerOptions = {}) {
  const app = Fastify({ bodyLimit: limits.bodyBytes, frameworkErrors: sendError, ...options });
  speakJson(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('Address'), request, reply));

  await serveOpenApi(app);
  await serveLive(app, services);
  app.get('/health', { schema: { hide: true } }, async () => {
    await sql`select 1`.execute(services.db);
    return { status: 'ok' };
  });
  app.register(
    (api, _options, done) => {
      serveRoutes(api, services, allRoutes(services));
      done();
    },
    { prefix: API_PREFIX },
  );
  return app;
}
