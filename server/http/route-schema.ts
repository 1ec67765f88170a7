import { pathIds, successStatus, takesBody, type Call } from '@nightjar/domain/api/define';
import { errorBody } from '@nightjar/domain/api/errors';
import { id } from '@nightjar/domain/model/fields';
import type { FastifySchema } from 'fastify';
import * as z from 'zod';

export const answersCsv = (call: Call) => call.path.endsWith('.csv');

function successSchema(call: Call) {
  const schema = call.output ?? z.null();
  return answersCsv(call)
    ? { description: call.summary, content: { 'text/csv': { schema } } }
    : schema;
}

export const routeSchema = (name: string, call: Call): FastifySchema => ({
  operationId: name,
  summary: call.summary,
  description: `Access: ${call.access}`,
  security: call.access === 'public' ? [] : [{ session: [] }],
  params: z.object(Object.fromEntries(pathIds(call).map((key) => [key, id]))),
  ...(call.input && { [takesBody(call) ? 'body' : 'querystring']: call.input }),
  response: { [successStatus(call)]: successSchema(call), default: errorBody },
});
