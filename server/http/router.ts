import { basename } from 'node:path';
import type { Readable } from 'node:stream';
import {
  calls,
  type CallName,
  type Calls,
  type CleanInput,
  type Output,
} from '@nightjar/domain/api/calls';
import { isRead, successStatus, takesBody, type Call } from '@nightjar/domain/api/define';
import { assertMayCall } from '@nightjar/domain/api/guard';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticate } from '../auth/sessions';
import type { Context, PublicContext, Services } from '../context';
import { transact } from '../db/transact';
import { publish } from '../live/publish';
import { answersCsv, routeSchema } from './route-schema';
import { runOnce } from './run-once';

/** A request without a session. Its action opens a transaction itself if it needs one. */
export interface VisitorContext extends PublicContext {
  ip: string;
}

type Answer<Name extends CallName> = Calls[Name]['path'] extends `${string}.csv`
  ? Readable
  : Output<Name>;

export type Action<Name extends CallName> = (
  context: Calls[Name]['access'] extends 'public' ? VisitorContext : Context,
  input: CleanInput<Name>,
) => Promise<Answer<Name>>;

/** A feature's routes: the action behind each of its calls. */
export type Routes = { [Name in CallName]?: Action<Name> };

type AnyAction = (context: VisitorContext | Context, input: object) => Promise<unknown>;

const bearerToken = (request: FastifyRequest) =>
  /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

function inputOf(call: Call, { body, query, params }: FastifyRequest): object {
  const given = call.input && (takesBody(call) ? body : query);
  return Object.assign({}, given, params);
}

function runWrite(context: Context, name: CallName, action: AnyAction, input: object) {
  const { topics }: Call = calls[name];
  // Schedule writes send a narrower hint of their own, to those whom they concern.
  const announcesItself = topics.every((topic) => topic === 'visits');
  return transact(context.db, (db) => {
    const writing = { ...context, db };
    return runOnce(writing, name, input, async () => {
      const answer = await action(writing, input);
      if (!announcesItself) await publish(writing, { topics });
      return answer;
    });
  });
}

/** Serves each call: session, role and plan first, then the input's check, then its action. */
export function serveRoutes(api: FastifyInstance, services: Services, routes: Routes) {
  const { db, clock, throttle } = services;
  const signedIn = new WeakMap<FastifyRequest, Context>();

  for (const [name, action] of Object.entries(routes) as [CallName, AnyAction][]) {
    const call: Call = calls[name];
    api.route({
      method: call.method,
      url: call.path,
      schema: routeSchema(name, call),
      async onRequest(request) {
        if (call.access === 'public') return;
        const context = await authenticate({ db, now: clock() }, bearerToken(request));
        request.log = request.log.child({
          companyId: context.company.id,
          memberId: context.member.id,
        });
        assertMayCall(context, call);
        signedIn.set(request, { ...context, throttle });
      },
      async handler(request, reply) {
        const input = inputOf(call, request);
        const context = signedIn.get(request);
        const answer = await (context && !isRead(call)
          ? runWrite(context, name, action, input)
          : action(context ?? { db, now: clock(), ip: request.ip }, input));
        if (answersCsv(call)) {
          reply.type('text/csv; charset=utf-8');
          reply.header('content-disposition', `attachment; filename="${basename(call.path)}"`);
        }
        return reply.code(successStatus(call)).header('cache-control', 'no-store').send(answer);
      },
    });
  }
}
