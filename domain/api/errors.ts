import * as z from 'zod';
import { timeOff } from '../model/time-off';
import { visit } from '../model/visit';
import { problems } from '../problems';

const statusByCode = {
  invalid: 400,
  unauthenticated: 401,
  forbidden: 403,
  company_expired: 403,
  not_found: 404,
  visit_conflict: 409,
  version_mismatch: 409,
  time_off: 409,
  wrong_status: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof statusByCode;

export const errorBody = z.object({
  code: z.enum(Object.keys(statusByCode) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe('What is wrong, by dotted path'),
  visit: visit.optional().describe('The clashing visit, or the changed one as it now is'),
  timeOff: timeOff.optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;

/** A refusal, as the rules and the server throw it and as the app receives it. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, message: string, details?: Omit<ErrorBody, 'code' | 'message'>) {
    super(message);
    this.code = code;
    this.status = statusByCode[code];
    this.body = { code, message, ...details };
  }
}

export function invalid(fields: Record<string, string>) {
  const message = Object.entries(fields).map(([field, problem]) => `${field}: ${problem}`);
  return new ApiError('invalid', message.join('; '), { fields });
}

const MOST_ISSUES_TOLD = 50;

/** Names each field once, with the first thing that is wrong with it. */
export function invalidInput({ issues }: z.ZodError) {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MOST_ISSUES_TOLD)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  return invalid(fields);
}

/** `field` names the input that held the id, where it was not in the path. */
export const notFound = (what: string, field?: string) =>
  new ApiError('not_found', `${what} not found`, field ? { fields: { [field]: problems.id } } : {});
