import { ApiError, invalid, invalidInput } from '@nightjar/domain/api/errors';
import { limits } from '@nightjar/domain/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

export class RateLimited extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(
    waitMs: number,
    message = 'Too many attempts. Wait a few minutes and try again',
    fields?: Record<string, string>,
  ) {
    super('rate_limited', message, { fields });
    this.retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  }
}

// Socket errors, PostgreSQL's classes for lost connections and shutdowns, and the failures for
// which pg has words but no code.
const databaseAway = ({ code, message }: Partial<FastifyError>) =>
  /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P)/.test(code ?? '') ||
  /connection terminated|not queryable|timeout exceeded when trying to connect/i.test(
    message ?? '',
  );

function toApiError(error: FastifyError | ApiError | ZodError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return invalidInput(error);
  if (error.statusCode === 413) {
    return new ApiError('too_large', `A request can hold at most ${limits.bodyBytes} bytes`);
  }
  if (error.statusCode && error.statusCode < 500) return invalid({ body: error.message });
  return databaseAway(error)
    ? new ApiError('unavailable', 'The database cannot be reached. Try again in a moment')
    : new ApiError('internal', 'Something went wrong on the server');
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { status, body } = toApiError(error);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (error instanceof RateLimited) reply.header('retry-after', error.retryAfterSeconds);
  void reply.code(status).type('application/json').send(body);
}
