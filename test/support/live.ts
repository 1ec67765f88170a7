import { once } from 'node:events';
import { API_PREFIX } from '@nightjar/domain/api/define';
import { LIVE_PATH, type LiveMessage } from '@nightjar/domain/api/live';
import { WebSocket } from 'ws';

/** Opens a live connection and waits until the server has let it in or turned it away. */
export async function watchLive(origin: string, token: string) {
  const socket = new WebSocket(origin + API_PREFIX + LIVE_PATH);
  const messages: LiveMessage[] = [];
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('message', (data) => messages.push(JSON.parse(String(data)) as LiveMessage));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return {
    closed,
    heard: (type: LiveMessage['type']) => messages.filter((message) => message.type === type),
    close: () => socket.close(),
  };
}
