import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { serverSettings } from '../settings';
import { refusePlainHttp, transportOptions } from './transport';

const PROXY_IP = '10.0.0.2';
const CLIENT_IP = '192.0.2.7';
const buildProxyHeaders = (protocol, forwardedFor = CLIENT_IP) => ({
  'x-forwarded-proto': protocol,
  'x-forwarded-for': forwardedFor,
});

test.each([
  [undefined, '127.0.0.1', {}, '127.0.0.1'],
  [undefined, '::1', {}, '::1'],
  [undefined, CLIENT_IP, {}, 403],
  [undefined, CLIENT_IP, buildProxyHeaders('https', '127.0.0.1'), 403],
  [undefined, '127.0.0.1', buildProxyHeaders('https'), 403],
  ['10.0.0.0/8, loopback', PROXY_IP, buildProxyHeaders('https'), CLIENT_IP],
  ['10.0.0.0/8', CLIENT_IP, buildProxyHeaders('https'), 403],
  ['true', '127.0.0.1', buildProxyHeaders('http'), 403],
  ['true', PROXY_IP, {}, 403],
  ['true', PROXY_IP, buildProxyHeaders('https', `198.51.100.1, ${CLIENT_IP}`), CLIENT_IP],
])(
  'TRUST_PROXY=%s: from %s with %j gives %s',
  async (trustProxy, remoteAddress, headers, expected) => {
    const settings = { TRUST_PROXY: serverSettings.shape.TRUST_PROXY.parse(trustProxy) };
    const app = Fastify(transportOptions(settings));
    refusePlainHttp(app, settings);
    app.get('/', ({ ip }) => ip);
    const { statusCode, body } = await app.inject({ url: '/', remoteAddress, headers });
    expect(statusCode === 200 ? body : statusCode).toBe(expected);
  },
);
