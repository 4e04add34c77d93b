import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves a web build on the loopback interface. Port 0 picks a free port. */
export async function startStaticServer(directory: string, port = 0) {
  const server = createServer(sirv(directory, { single: true, etag: true, dev: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    origin: `http://localhost:${(server.address() as AddressInfo).port}`,
    close(): void {
      server.close();
      server.closeAllConnections();
    },
  };
}
