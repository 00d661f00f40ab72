import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import serveFiles from 'serve-handler';

/** Serves `dist/web` on a free port of the loopback address. */
export async function serveWebBuild(): Promise<{ url: string; close(): void }> {
  const server = createServer((request, response) =>
    serveFiles(request, response, { public: 'dist/web' }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
