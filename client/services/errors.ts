import { ApiError, type ErrorCode } from '@nightjar/domain/api/errors';

/** No answer came from our server, so a write may or may not have taken effect. */
export class UnreachableError extends Error {
  override readonly name = 'UnreachableError';
  readonly timedOut: boolean;

  constructor({ timedOut = false } = {}) {
    super(timedOut ? 'The server took too long to answer' : 'The server cannot be reached');
    this.timedOut = timedOut;
  }
}

export const isRefusal = (error: unknown, ...codes: ErrorCode[]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);
