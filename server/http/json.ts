import { invalid } from '@nightjar/domain/api/errors';
import type { FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';

const omitEmptyParameters = (query: object) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ''));

/** Requests are validated by their zod schemas. Responses are not, for speed. */
export function configureJson(app: FastifyInstance) {
  app.setValidatorCompiler<ZodType>(({ schema, httpPart }) => (requestPart?: object) => {
    const input = requestPart ?? {};
    const { data, error } = schema.safeParse(
      httpPart === 'querystring' ? omitEmptyParameters(input) : input,
    );
    return error ? { error } : { value: data };
  });
  app.setSerializerCompiler(() => (response) => JSON.stringify(response));

  // Many clients send a content-type header even without a body, so an empty body means {}.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parseJson(request, body || '{}', done);
    },
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) => {
    done(body ? invalid({ body: 'content-type must be application/json' }) : null, {});
  });
}
