import * as z from 'zod';
import type { Senders } from './senders';

const TIMEOUT_MS = 15_000;

/** How many pushes the relay took up, and which of them failed. */
const answer = z
  .object({ counts: z.number(), logs: z.array(z.object({ type: z.string() })) })
  .partial()
  .catch({});

/** Where to post, and how to sign in: `fetch` takes no user and password in an address. */
function endpointOf(gatewayUrl: string) {
  const { origin, pathname, search, username, password } = new URL(gatewayUrl);
  const login = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  return {
    url: origin + (pathname === '/' ? '/api/push' : pathname) + search,
    headers: {
      'content-type': 'application/json',
      ...(username && { authorization: `Basic ${login}` }),
    },
  };
}

/** Sends through a gorush relay, which reaches phones but not browsers. */
export function relaySender(
  gatewayUrl: string,
  iosBundleId: string,
): NonNullable<Senders['sendPush']> {
  const { url, headers } = endpointOf(gatewayUrl);
  // To Firebase a `topic` would mean a broadcast.
  const platforms = { ios: { platform: 1, topic: iosBundleId }, android: { platform: 2 } };

  return async (devices, { title, body, data }) => {
    const notifications = devices.flatMap(({ token, platform }) =>
      platform === 'web'
        ? []
        : {
            ...platforms[platform],
            tokens: [token],
            title,
            message: body,
            data,
            priority: 'high',
            sound: 'default',
          },
    );
    if (notifications.length === 0) return false;
    const response = await fetch(url, {
      method: 'POST',
      headers,
      body: JSON.stringify({ notifications }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const { counts = notifications.length, logs = [] } = answer.parse(
      await response.json().catch(() => null),
    );
    if (!response.ok) throw new Error(`The push relay answered ${response.status}`);
    return logs.filter(({ type }) => type === 'failed-push').length < counts;
  };
}
