import staticFiles from '@fastify/static';
import { API_PREFIX } from '@nightjar/domain/api/define';
import type { FastifyInstance } from 'fastify';

/** Serves the exported web app. A page that is no file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(staticFiles, { root, wildcard: false });
  app.get('/*', { schema: { hide: true } }, ({ url, headers }, reply) => {
    const isScreen = !url.startsWith(API_PREFIX) && headers.accept?.includes('text/html');
    return isScreen ? reply.sendFile('index.html') : reply.callNotFound();
  });
}
