import { readFileSync } from 'node:fs';
import { ApiError } from '@nightjar/domain/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

type Transport = Pick<Settings, 'TLS_CERT_FILE' | 'TLS_KEY_FILE' | 'TRUST_PROXY'>;

// Trusting every hop would let a client name its own address, and so dodge the rate limits.
const nearestHopOnly = (_address: string, hop: number) => hop === 0;

export const transportOptions = ({
  TLS_CERT_FILE: cert,
  TLS_KEY_FILE: key,
  TRUST_PROXY,
}: Transport) => ({
  https: cert && key ? { cert: readFileSync(cert), key: readFileSync(key) } : null,
  trustProxy: TRUST_PROXY === true ? nearestHopOnly : TRUST_PROXY,
  requestTimeout: 60_000,
  // Also ends a download that the client has stopped reading.
  connectionTimeout: 120_000,
});

/** A proxy on this machine connects from loopback too, but passes on what came from elsewhere. */
const isFromThisMachine = ({ socket, headers }: FastifyRequest) =>
  /^(::1$|(::ffff:)?127\.)/.test(socket.remoteAddress ?? '') &&
  !['forwarded', 'x-forwarded-for', 'x-forwarded-proto'].some((name) => name in headers);

export function refusePlainHttp(app: FastifyInstance, { TRUST_PROXY }: Transport) {
  app.addHook('onRequest', (request, _reply, done) => {
    const isProxyProbe = TRUST_PROXY !== false && request.url === '/health';
    const allowed = request.protocol === 'https' || isFromThisMachine(request) || isProxyProbe;
    done(allowed ? undefined : new ApiError('forbidden', 'Use HTTPS'));
  });
}
