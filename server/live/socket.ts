import websocket from '@fastify/websocket';
import { API_PREFIX } from '@nightjar/domain/api/define';
import { ApiError } from '@nightjar/domain/api/errors';
import { LIVE_HEARTBEAT_MS, LIVE_PATH, LIVE_SIGNED_OUT } from '@nightjar/domain/api/live';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import { authenticate } from '../auth/sessions';
import type { Services } from '../context';
import { Audience } from './audience';
import { listen } from './listen';
import { CHANGES_CHANNEL, type Notice } from './publish';

const GREETING_WAIT_MS = 10_000;
const greeting = z.object({ token: z.string() });

export async function serveLive(app: FastifyInstance, { db, pool, clock }: Services) {
  const audience = new Audience();
  const warn = (err: unknown) => app.log.warn({ err }, 'live updates interrupted');
  const review = (companyId?: string) =>
    void audience.review({ db, now: clock() }, companyId).catch(warn);

  const stopListening = listen(pool.options, {
    channels: {
      sessions_ended: review,
      [CHANGES_CHANNEL](payload) {
        const notice = JSON.parse(payload) as Notice;
        if (notice.hint.topics.includes('members')) review(notice.companyId);
        audience.deliver(notice);
      },
    },
    onListening() {
      review();
      audience.tellAll({ type: 'ready' });
    },
    onError: warn,
  });
  const heartbeat = setInterval(() => {
    review();
    audience.tellAll({ type: 'heartbeat' });
  }, LIVE_HEARTBEAT_MS);
  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await stopListening();
  });

  async function admit(socket: WebSocket, message: Buffer) {
    try {
      const { token } = greeting.parse(JSON.parse(message.toString()));
      const context = await authenticate({ db, now: clock() }, token);
      if (socket.readyState === socket.OPEN) audience.join(socket, context);
    } catch (error) {
      socket.close(error instanceof ApiError ? LIVE_SIGNED_OUT : undefined);
    }
  }

  await app.register(websocket, { options: { maxPayload: 1024 } });
  app.get(API_PREFIX + LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    const silence = setTimeout(() => socket.close(), GREETING_WAIT_MS).unref();
    socket.once('message', (message: Buffer) => {
      clearTimeout(silence);
      void admit(socket, message);
    });
  });
}
