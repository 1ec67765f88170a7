const LOOPBACK = /^http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?(\/|$)/i;

/** The server's address with no trailing slash. A release sends nothing over plain HTTP. */
export function checkApiUrl(given: string | undefined, { release }: { release: boolean }) {
  const url = given?.trim().replace(/\/+$/, '');
  if (!url) throw new Error("Set EXPO_PUBLIC_API_URL to the Nightjar server's address.");
  if (release && !/^https:\/\//i.test(url) && !LOOPBACK.test(url)) {
    throw new Error(`The server's address must start with https://, but it is ${url}.`);
  }
  return url;
}
