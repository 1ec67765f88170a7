import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Binds `server` to a free loopback port. `down` closes it, and `up` binds the same port again. */
export async function listenOnLoopback(server: Server) {
  const listen = (port: number) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address() as AddressInfo;
  return {
    host: `127.0.0.1:${port}`,
    up: () => listen(port),
    down: () => new Promise((resolve) => server.close(resolve)),
  };
}
