import type { FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';

/** Inputs are checked by their zod schemas. Answers are only described by theirs, for speed. */
export function speakJson(app: FastifyInstance) {
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error } : { value: data };
  });
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));

  // Many clients name the content type on every request, also on one without a body.
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      void parse(request, body || '{}', done);
    },
  );
}
