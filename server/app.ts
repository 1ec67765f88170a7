import { maxHeaderSize } from 'node:http';
import compress, { type FastifyCompressOptions } from '@fastify/compress';
import { API_PREFIX } from '@nightjar/domain/api/define';
import { notFound } from '@nightjar/domain/api/errors';
import { limits } from '@nightjar/domain/limits';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { sql } from 'kysely';
import type { Services } from './context';
import { sendError } from './http/errors';
import { configureJson } from './http/json';
import { serveOpenApi } from './http/openapi';
import { serveRoutes } from './http/router';
import { sendSecurityHeaders } from './http/security-headers';
import { serveLive } from './live/socket';
import { allRoutes } from './routes';

/** A large team's week is over a megabyte of JSON; the lightest setting takes off most of that. */
const quickCompression: FastifyCompressOptions = {
  encodings: ['gzip'],
  zlibOptions: { level: 1, chunkSize: 64 * 1024 },
  threshold: 32 * 1024,
  globalDecompression: false,
};

/** The HTTP server, not yet listening. */
export async function buildApp(services: Services, options: FastifyServerOptions = {}) {
  const app = Fastify({
    bodyLimit: limits.bodyBytes,
    frameworkErrors: sendError,
    // Lets the schema, which names the field, reject an overlong id.
    routerOptions: { maxParamLength: maxHeaderSize },
    ...options,
  });
  configureJson(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('Address'), request, reply));

  await sendSecurityHeaders(app, services.settings);
  await serveOpenApi(app);
  await serveLive(app, services);
  app.get('/health', { schema: { hide: true } }, async () => {
    await sql`select 1`.execute(services.db);
    return { status: 'ok' };
  });
  app.register(
    async (api) => {
      await api.register(compress, quickCompression);
      serveRoutes(api, services, allRoutes(services));
    },
    { prefix: API_PREFIX },
  );
  return app;
}
