import { basename } from 'node:path';
import compress from '@fastify/compress';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The bundler puts a hash of a file's content into its name. Any other file may change. */
const cachingOf = (path: string) =>
  /[.-][0-9a-f]{32}[.@]/.test(basename(path)) ? 'public, max-age=31536000, immutable' : 'no-cache';

/** Serves the exported web app. A page that is no file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, root: string) {
  await app.register(async (web) => {
    await web.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
    await web.register(staticFiles, {
      root,
      wildcard: false,
      acceptRanges: false,
      cacheControl: false,
      setHeaders: (response, path) => void response.setHeader('cache-control', cachingOf(path)),
    });
    web.get('/*', { schema: { hide: true } }, ({ url, headers }, reply) => {
      const isScreen = !url.startsWith('/api/') && headers.accept?.includes('text/html');
      return isScreen ? reply.sendFile('index.html') : reply.callNotFound();
    });
  });
}
