import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { UnreachableError } from './errors';
import { createHttpApi } from './http-api';

async function answering(status, body) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request);
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const session = { token: 'first', onLapsed: vi.fn(), currentToken: () => session.token };
  const api = createHttpApi(`http://127.0.0.1:${server.address().port}`, session);
  return { api, requests, server, session };
}

const lapsed = { code: 'unauthenticated', message: 'Sign in' };

test('a call carries the token, and typed text stays one parameter', async () => {
  const { api, requests } = await answering(200, { items: [] });
  expect(await api.listCustomers({ q: 'A&B #1 +44' })).toEqual({ items: [] });
  expect(requests[0].headers.authorization).toBe('Bearer first');
  expect([...new URL(requests[0].url, 'http://localhost').searchParams]).toEqual([
    ['q', 'A&B #1 +44'],
  ]);
});

test('a refusal keeps its code and fields', async () => {
  const body = { code: 'invalid', message: 'No', fields: { name: 'This is required' } };
  const { api } = await answering(400, body);
  await expect(api.createCustomer({ name: '' })).rejects.toMatchObject({ status: 400, body });
});

test('a 401 ends the session, unless it is about a password or an earlier session', async () => {
  const { api, session } = await answering(401, lapsed);
  await expect(api.signIn({ email: 'a@example.com', password: 'x' })).rejects.toMatchObject(lapsed);
  const earlier = api.getMe({});
  session.token = 'second';
  await expect(earlier).rejects.toThrow();
  expect(session.onLapsed).not.toHaveBeenCalled();

  await expect(api.getMe({})).rejects.toMatchObject(lapsed);
  expect(session.onLapsed).toHaveBeenCalledOnce();
});

test('data that arrives after sign-out reaches nobody', async () => {
  const { api, session } = await answering(200, { items: [{ name: 'Harbor Bakery' }] });
  const pending = api.listCustomers({});
  session.token = undefined;
  await expect(pending).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([200, 401, 502])("someone else's page with status %i is no answer", async (status) => {
  const { api, session } = await answering(status, '<h1>Hotel Wi-Fi</h1>');
  await expect(api.getMe({})).rejects.toThrow(UnreachableError);
  await expect(api.signOut({})).rejects.toThrow(UnreachableError);
  await expect(api.exportCustomers({})).rejects.toThrow(UnreachableError);
  expect(session.onLapsed).not.toHaveBeenCalled();
});

test('a dropped connection is unreachable, not timed out', async () => {
  const { api, server } = await answering(200, {});
  server.on('connection', (socket) => socket.destroy());
  await expect(api.getMe({})).rejects.toMatchObject({ name: 'UnreachableError', timedOut: false });
});
