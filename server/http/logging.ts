import { LogController, type FastifyInstance } from 'fastify';
import pg from 'pg';

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

const namesOnly = ({ routine, table, column, constraint }: pg.DatabaseError) =>
  [routine, table, column, constraint].filter(Boolean).join(' ');

function safeMessage(error: Error) {
  if (error instanceof pg.DatabaseError) return namesOnly(error);
  return error instanceof SyntaxError ? '' : error.message;
}

/**
 * An error's kind and place, without the data at hand: PostgreSQL and `JSON.parse` quote values in
 * their messages, and libraries hang whole requests on their errors.
 */
export function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    message: safeMessage(error),
    stack: lines.filter((line) => /^\s+at /.test(line)).join('\n'),
    cause: error.cause ? describeError(error.cause) : undefined,
    errors: error instanceof AggregateError ? error.errors.map(describeError) : undefined,
  };
}

/** Fastify's own request lines are off, since they hold the query string and the client's address. */
export const loggingOptions = () => ({
  logger: { serializers: { err: describeError } },
  logController: new LogController({ disableRequestLogging: true }),
});

export function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info(
      { method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) },
      'answered',
    );
    done();
  });
}
