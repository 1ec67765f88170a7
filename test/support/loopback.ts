import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Listens on a free loopback port, and can go down and come back up on the same one. */
export async function onLoopback(server: Server) {
  const listen = (port: number) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address() as AddressInfo;
  return {
    host: `127.0.0.1:${port}`,
    up: () => listen(port),
    down: () => new Promise((resolve) => server.close(resolve)),
  };
}
