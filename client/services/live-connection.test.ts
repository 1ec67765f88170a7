import { LIVE_SIGNED_OUT } from '@nightjar/domain/api/live';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { connectLive } from './live-connection';

const [CONNECTING, CLOSED] = [0, 3];
const ABNORMAL_CLOSURE = 1006;

let sockets;
let connection;

class FakeWebSocket extends EventTarget {
  readyState = CONNECTING;

  constructor() {
    super();
    sockets.push(this);
  }

  close(code) {
    this.readyState = CLOSED;
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }
}

beforeEach(async () => {
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeWebSocket);
  sockets = [];
  connection = connectLive('', { token: 'token', onHint: vi.fn(), onSignedOut: vi.fn() });
  await vi.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('reconnectIfClosed skips the backoff delay', async () => {
  sockets[0].close(ABNORMAL_CLOSURE);
  connection.reconnectIfClosed();
  await vi.advanceTimersByTimeAsync(0);
  expect(sockets).toHaveLength(2);
});

test('the skipped backoff timer opens no duplicate socket', async () => {
  sockets[0].close(ABNORMAL_CLOSURE);
  connection.reconnectIfClosed();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(sockets).toHaveLength(2);
});

test('reconnectIfClosed keeps a socket that is connecting', async () => {
  connection.reconnectIfClosed();
  await vi.advanceTimersByTimeAsync(0);
  expect(sockets).toHaveLength(1);
});

test('reconnectIfClosed opens no socket after the server ends the session', async () => {
  sockets[0].close(LIVE_SIGNED_OUT);
  connection.reconnectIfClosed();
  await vi.advanceTimersByTimeAsync(10_000);
  expect(sockets).toHaveLength(1);
});
