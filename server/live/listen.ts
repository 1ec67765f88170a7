import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

const RECONNECT_MS = 500;

interface Listener {
  channels: Record<string, (payload: string) => void>;
  /** Notifications sent before this were missed. */
  onListening: () => void;
  onError: (error: unknown) => void;
}

/** Listens on a connection of its own, reconnecting until the returned function is called. */
export function listen(config: pg.ClientConfig, { channels, onListening, onError }: Listener) {
  const stopping = new AbortController();

  async function listenUntilLost() {
    const client = new pg.Client({
      ...config,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    const ended = new Promise((resolve) => client.once('end', resolve));
    const end = () => void client.end();
    stopping.signal.addEventListener('abort', end);
    client.on('error', onError);
    client.on('notification', ({ channel, payload = '' }) => channels[channel]?.(payload));
    try {
      // A connection that is ended while it is being made never settles its promise.
      await Promise.race([client.connect(), ended]);
      for (const channel of Object.keys(channels)) await client.query(`listen ${channel}`);
      onListening();
      await ended;
    } catch (error) {
      if (!stopping.signal.aborted) onError(error);
      end();
    }
    stopping.signal.removeEventListener('abort', end);
  }

  const running = (async () => {
    while (!stopping.signal.aborted) {
      await listenUntilLost();
      if (!stopping.signal.aborted) await sleep(RECONNECT_MS);
    }
  })();

  return () => {
    stopping.abort();
    return running;
  };
}
