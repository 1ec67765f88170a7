import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { serverSettings } from '../settings';
import { refusePlainHttp, transportOptions } from './transport';

const PROXY = '10.0.0.2';
const CLIENT = '192.0.2.7';
const forwarded = (protocol, chain = CLIENT) => ({ 'x-forwarded-proto': protocol, 'x-forwarded-for': chain });

test.each([
  [undefined, '127.0.0.1', {}, '127.0.0.1'],
  [undefined, '::1', {}, '::1'],
  [undefined, CLIENT, {}, 403],
  [undefined, CLIENT, forwarded('https', '127.0.0.1'), 403],
  [undefined, '127.0.0.1', forwarded('https'), 403],
  ['10.0.0.0/8, loopback', PROXY, forwarded('https'), CLIENT],
  ['10.0.0.0/8', CLIENT, forwarded('https'), 403],
  ['true', '127.0.0.1', forwarded('http'), 403],
  ['true', PROXY, {}, 403],
  ['true', PROXY, forwarded('https', `198.51.100.1, ${CLIENT}`), CLIENT],
])('TRUST_PROXY=%s: from %s with %j gives %s', async (trusted, remoteAddress, headers, expected) => {
  const settings = { TRUST_PROXY: serverSettings.shape.TRUST_PROXY.parse(trusted) };
  const app = Fastify(transportOptions(settings));
  refusePlainHttp(app, settings);
  app.get('/', ({ ip }) => ip);
  const { statusCode, body } = await app.inject({ url: '/', remoteAddress, headers });
  expect(statusCode === 200 ? body : statusCode).toBe(expected);
});
