import { API_PREFIX, topics } from '@nightjar/domain/api/define';
import {
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_SIGNED_OUT,
  type Hint,
  type LiveMessage,
} from '@nightjar/domain/api/live';
import ReconnectingWebSocket from 'partysocket/ws';
import './message-event-polyfill';

const LONGEST_SILENCE_MS = LIVE_HEARTBEAT_MS + 10_000;

interface Listener {
  token: string;
  onHint: (hint: Hint) => void;
  onSignedOut: () => void;
}

/** Keeps a connection to the server open, and passes on what has gone stale. */
export function connectLive(serverUrl: string, { token, onHint, onSignedOut }: Listener) {
  const url = serverUrl.replace(/^http/i, 'ws') + API_PREFIX + LIVE_PATH;
  const socket = new ReconnectingWebSocket(url, [], {
    // Spread out, so that a restarted server is not met by everyone at once.
    minReconnectionDelay: 500 + Math.random() * 1500,
    connectionTimeout: 15_000,
  });
  let silence: ReturnType<typeof setTimeout> | undefined;

  function expectMessage() {
    clearTimeout(silence);
    silence = setTimeout(() => socket.reconnect(), LONGEST_SILENCE_MS);
  }

  function close() {
    clearTimeout(silence);
    socket.close();
  }

  socket.onopen = () => {
    socket.send(JSON.stringify({ token }));
    expectMessage();
  };
  socket.onmessage = ({ data }: { data: string }) => {
    expectMessage();
    const message = JSON.parse(data) as LiveMessage;
    if (message.type === 'ready') onHint({ topics });
    if (message.type === 'changed') onHint(message);
  };
  socket.onclose = ({ code }) => {
    clearTimeout(silence);
    if (code !== LIVE_SIGNED_OUT) return;
    close();
    onSignedOut();
  };

  return {
    close,
    /** Skips the wait before the next attempt, when there is reason to think that it will work. */
    wake() {
      if (socket.readyState === socket.CLOSED) socket.reconnect();
    },
  };
}
