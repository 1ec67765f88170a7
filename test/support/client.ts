import assert from 'node:assert/strict';
import { createApi } from '@nightjar/domain/api/calls';
import { API_PREFIX, successStatus, toRequest } from '@nightjar/domain/api/define';
import { ApiError, errorBody } from '@nightjar/domain/api/errors';

export interface RawRequest {
  method: string;
  /** Below the API's prefix. */
  url: string;
  params?: Record<string, unknown>;
  data?: unknown;
}

/** Sends one request as given and returns whatever came back. */
export async function send(origin: string, token: string | undefined, request: RawRequest) {
  const url = new URL(API_PREFIX + request.url, origin);
  for (const [name, value] of Object.entries(request.params ?? {})) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const response = await fetch(url, {
    method: request.method,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(request.data),
  });
  const isJson = response.headers.get('content-type')?.includes('json');
  const body: unknown = await (isJson ? response.json() : response.text());
  return { status: response.status, headers: response.headers, body };
}

/**
 * The API over HTTP. A refusal is thrown as an `ApiError`, and every answer is held to its
 * call's status and schema, with no field to spare.
 */
export const connectApi = (origin: string, token?: string) =>
  createApi(async (call, input) => {
    const { status, body } = await send(origin, token, toRequest(call, input));
    if (status >= 400) {
      const { code, message, ...details } = errorBody.parse(body);
      const error = new ApiError(code, message, details);
      assert.deepEqual({ status, body }, { status: error.status, body: error.body });
      throw error;
    }
    assert.equal(status, successStatus(call));
    if (!call.output) return undefined;
    assert.deepEqual(body, call.output.parse(body));
    return body;
  });

/** The status and body with which a call was refused. Fails if it went through. */
export async function refusal(call: Promise<unknown>) {
  const error = await call.then(
    () => assert.fail('The call was expected to be refused'),
    (thrown: unknown) => thrown,
  );
  if (!(error instanceof ApiError)) throw error;
  return { status: error.status, ...error.body };
}

export async function listFulfilled(requests: Promise<unknown>[]) {
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === 'fulfilled');
}

/** Calls `listPage` with each `nextCursor`, and concatenates the items. */
export async function listAllItems<Item>(
  listPage: (input: object) => Promise<{ items: Item[]; nextCursor?: string }>,
  input: object = {},
): Promise<Item[]> {
  const { items, nextCursor: cursor } = await listPage(input);
  return cursor ? [...items, ...(await listAllItems(listPage, { ...input, cursor }))] : items;
}
