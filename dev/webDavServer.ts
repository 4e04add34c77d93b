import { once } from 'node:events';
import { createServer, type RequestListener, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { v2 as webdav } from 'webdav-server';

export const TEST_LOGIN = { userName: 'demo', password: 'demo' };

const CORS_HEADERS = new Map([
  ['Access-Control-Allow-Origin', '*'],
  ['Access-Control-Allow-Methods', 'GET, HEAD, PUT, DELETE, MKCOL, MOVE, PROPFIND'],
  ['Access-Control-Allow-Headers', 'Authorization, Content-Type, Depth, Destination, Overwrite'],
  ['Access-Control-Max-Age', '7200'],
]);

/** Serves `directory` over WebDAV on a loopback port, to `TEST_LOGIN`. */
export async function startWebDavServer(directory: string, port = 0) {
  const userManager = new webdav.SimpleUserManager();
  userManager.addUser(TEST_LOGIN.userName, TEST_LOGIN.password, true);
  const webDavServer = new webdav.WebDAVServer({
    requireAuthentification: true,
    httpAuthentication: new webdav.HTTPBasicAuthentication(userManager, 'Daystrand demo'),
    rootFileSystem: new webdav.PhysicalFileSystem(directory),
  });
  const handleWebDavRequest = webDavServer.executeRequest as RequestListener;

  /** Tests set these to make the server misbehave. */
  const faults = { omitsCorsHeaders: false, isFull: false };

  const httpServer = createServer((request, response) => {
    if (!faults.omitsCorsHeaders) response.setHeaders(CORS_HEADERS);
    if (request.method === 'OPTIONS') endResponse(response, 204);
    else if (request.method === 'PUT' && faults.isFull) endResponse(response, 507);
    else handleWebDavRequest(request, response);
  });
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');

  return {
    login: {
      ...TEST_LOGIN,
      url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}/`,
    },
    faults,
    stopServer(): void {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}

function endResponse(response: ServerResponse, status: number): void {
  response.writeHead(status).end();
}
