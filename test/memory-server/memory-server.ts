import { calls, createApi, type CallName } from '@nightjar/domain/api/calls';
import type { Call } from '@nightjar/domain/api/define';
import { ApiError, errorBody, invalidInput, notFound } from '@nightjar/domain/api/errors';
import { assertMayCall } from '@nightjar/domain/api/guard';
import { isOverdue } from '@nightjar/domain/records/steps';
import { at } from '../support/company';
import { identityOf, publicHandlers, teamHandlers, type World } from './accounts';
import { customerHandlers } from './customers';
import { ownerHandlers } from './owner';
import { visitHandlers } from './visits';

type Handler = (context: object, input: object) => unknown;

const handlers = new Map<Call, Handler>(
  Object.entries({
    ...publicHandlers,
    ...teamHandlers,
    ...customerHandlers,
    ...visitHandlers,
    ...ownerHandlers,
  }).map(([name, handler]) => [calls[name as CallName], handler as Handler]),
);

function clean(call: Call, input: object): { operationId?: string } {
  const parsed = call.input?.safeParse(input);
  if (parsed?.error) throw invalidInput(parsed.error);
  const pathIds = Object.entries(input).filter(([key]) => call.path.includes(`:${key}`));
  return JSON.parse(JSON.stringify({ ...Object.fromEntries(pathIds), ...parsed?.data }));
}

/** The API's main calls on the shared rules, with no database and no network. */
export function createMemoryServer(now = at('06:00')) {
  const world: World = { tenants: [], sessions: new Map(), now: Date.parse(now) };
  const answered = new Map<string, unknown>();

  function run(call: Call, context: object, input: object) {
    const handler = handlers.get(call);
    if (!handler) throw notFound(`In-memory ${call.method} ${call.path}`);
    // Parsing copies the answer and drops what is only stored, such as passwords.
    const answer = handler(context, input);
    return call.output?.parse(answer);
  }

  function respond(token: string, call: Call, given: object) {
    if (call.access === 'public') return run(call, world, clean(call, given));
    const session = world.sessions.get(token);
    if (!session) throw new ApiError('unauthenticated', 'Sign in to continue');
    if (call === calls.signOut) return void world.sessions.delete(token);
    const caller = { ...session, now: world.now };
    assertMayCall(identityOf(caller), call);
    const input = clean(call, given);
    if (!input.operationId) return run(call, caller, input);
    const operation = [caller.member.id, call.path, input.operationId].join();
    if (!answered.has(operation)) answered.set(operation, run(call, caller, input));
    return answered.get(operation);
  }

  return {
    api: (token = '') =>
      createApi(async (call, input) => {
        try {
          return respond(token, call, input);
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          throw new ApiError(error.code, error.message, errorBody.parse(error.body));
        }
      }),
    /** Sets the clock and sweeps the visits that are then overdue. */
    async setClock(instant: string) {
      world.now = Date.parse(instant);
      for (const visit of world.tenants.flatMap(({ visits }) => visits)) {
        if (isOverdue(visit, world.now)) visit.status = 'missed';
      }
    },
  };
}
