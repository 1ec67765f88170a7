import type { Topic } from './define';

/**
 * A WebSocket at this path takes `{token}` as its first message. It then sends hints that name
 * what went stale and carry no records, so that access is decided by the ordinary calls alone.
 */
export const LIVE_PATH = '/live';

/** The close code for a token that is refused or a session that has ended. */
export const LIVE_SIGNED_OUT = 4401;

/** The server sends something at least this often; a longer silence is a dead connection. */
export const LIVE_HEARTBEAT_MS = 25_000;

export interface Hint {
  topics: readonly Topic[];
  /** Where given, no visit outside [from, to) has changed. */
  from?: string;
  to?: string;
}

/** After `ready`, which can come again at any time, everything loaded earlier may be stale. */
export type LiveMessage = { type: 'ready' } | { type: 'heartbeat' } | ({ type: 'changed' } & Hint);
