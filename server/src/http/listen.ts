import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import type { Config } from '../config';
import { codeOf, OperatorError } from '../operatorError';

const finishWithinMs = 15_000;

export async function listen(
  app: RequestListener,
  { host, port }: Pick<Config, 'host' | 'port'>,
) {
  // Longer than a proxy keeps an idle connection, so that it never reuses one as we close it.
  const server = createServer({ keepAliveTimeout: 125_000 }, app);
  const sockets = new Set<Socket>();
  server.on('connection', socket =>
    sockets.add(socket.once('close', () => sockets.delete(socket))),
  );
  await once(server.listen(port, host), 'listening').catch(error => {
    throw explained(error, host, port);
  });

  function closeUnused() {
    server.closeIdleConnections();
    // Clients open spare connections, which Node counts as busy until they send a request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  const address = server.address() as AddressInfo;
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`,
    /** Takes no new request, and gives those under way some time to finish. */
    async close() {
      const sweeper = setInterval(closeUnused, 20);
      const deadline = setTimeout(
        () => server.closeAllConnections(),
        finishWithinMs,
      );
      await once(server.close(), 'close');
      clearInterval(sweeper);
      clearTimeout(deadline);
    },
  };
}

function explained(error: unknown, host: string, port: number) {
  switch (codeOf(error)) {
    case 'EADDRINUSE':
      return new OperatorError(
        `Port ${port} is in use. Stop what is using it, or set another PORT.`,
      );
    case 'EACCES':
      return new OperatorError(
        `This user may not listen on port ${port}. Set PORT to 1024 or higher.`,
      );
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return new OperatorError(
        `HOST must be an address of this machine, and ${host} is not.`,
      );
    default:
      return error;
  }
}
