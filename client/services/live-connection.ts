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

const HEARTBEAT_TIMEOUT_MS = LIVE_HEARTBEAT_MS + 10_000;

interface Listener {
  token: string;
  onHint: (hint: Hint) => void;
  onSignedOut: () => void;
}

function openSocket(url: string, { token, onHint, onSignedOut }: Listener) {
  const socket = new ReconnectingWebSocket(url, [], {
    // Jitter, so that clients do not all reconnect at once after a server restart.
    minReconnectionDelay: 500 + Math.random() * 1500,
    connectionTimeout: 15_000,
  });
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  function resetHeartbeatTimer() {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => {
      if (socket.shouldReconnect) socket.reconnect();
    }, HEARTBEAT_TIMEOUT_MS);
  }

  socket.onopen = () => {
    socket.send(JSON.stringify({ token }));
    resetHeartbeatTimer();
  };
  socket.onmessage = ({ data }: { data: string }) => {
    resetHeartbeatTimer();
    const message = JSON.parse(data) as LiveMessage;
    if (message.type === 'ready') onHint({ topics });
    if (message.type === 'changed') onHint(message);
  };
  socket.onclose = ({ code }) => {
    clearTimeout(heartbeatTimer);
    if (code !== LIVE_SIGNED_OUT) return;
    socket.close();
    onSignedOut();
  };
  return socket;
}

/** Keeps a WebSocket to the server open, and calls `listener.onHint` for each invalidation. */
export function connectLive(serverUrl: string, listener: Listener) {
  const url = serverUrl.replace(/^http/i, 'ws') + API_PREFIX + LIVE_PATH;
  let socket = openSocket(url, listener);

  return {
    close: () => socket.close(),
    /** Replaces the socket, because `socket.reconnect()` does not cancel a pending backoff delay. */
    reconnectIfClosed() {
      if (socket.readyState !== socket.CLOSED || !socket.shouldReconnect) return;
      socket.close();
      socket = openSocket(url, listener);
    },
  };
}
