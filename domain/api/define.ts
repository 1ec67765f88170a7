import * as z from 'zod';
import type { Access } from '../rights';

/** The kinds of data that a call reads or changes; what is cached goes stale by topic. */
export const topics = ['visits', 'customers', 'members', 'timeOff', 'catalogs', 'company'] as const;
export type Topic = (typeof topics)[number];

export const API_PREFIX = '/api/v1';

export interface Call {
  summary: string;
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` in it stands for an id. */
  path: string;
  access: Access;
  /** The query string of a GET or DELETE, else the body. */
  input?: z.ZodType<object, object>;
  /** JSON, or CSV where the path ends in `.csv`. Without one the answer is 204. */
  output?: z.ZodType;
  /** Answers 201. */
  creates?: true;
  /** A POST that only reads, because its input does not fit a query string. */
  readOnly?: true;
  /** A write that an expired company may still make. */
  whenExpired?: true;
  /** What a read depends on, or what a write changes. */
  topics: readonly Topic[];
}

export const defineCalls = <const Calls extends Record<string, Call>>(calls: Calls) => calls;

export const isRead = (call: Call) => call.method === 'GET' || call.readOnly === true;

export const takesBody = (call: Call) => call.method !== 'GET' && call.method !== 'DELETE';

export const pathIds = (call: Call) => call.path.match(/:\w+/g)?.map((id) => id.slice(1)) ?? [];

export function successStatus(call: Call) {
  if (call.creates) return 201;
  return call.output ? 200 : 204;
}

/** Spreads a call's one flat input over the path, and the query string or the body. */
export function toRequest(call: Call, input: object = {}) {
  const ids = pathIds(call);
  const given = new Map<string, unknown>(Object.entries(input));
  const rest = Object.fromEntries([...given].filter(([key]) => !ids.includes(key)));
  return {
    method: call.method,
    url: call.path.replace(/:(\w+)/g, (_, id: string) => encodeURIComponent(String(given.get(id)))),
    params: takesBody(call) ? undefined : rest,
    data: takesBody(call) ? rest : undefined,
  };
}

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });

export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

type PathIds<Path> = Path extends `${string}:${infer Id}/${infer Rest}`
  ? Record<Id, string> & PathIds<Rest>
  : Path extends `${string}:${infer Id}`
    ? Record<Id, string>
    : unknown;

/** What a caller passes: the path's ids and the call's input, in one object. */
export type CallInput<C extends Call> = PathIds<C['path']> &
  (C extends { input: infer Schema } ? z.input<Schema> : object);

/** The same once it has been checked and cleaned. */
export type CleanCallInput<C extends Call> = PathIds<C['path']> &
  (C extends { input: infer Schema } ? z.output<Schema> : object);

export type CallOutput<C extends Call> = C extends { output: infer Schema }
  ? z.output<Schema>
  : void;
