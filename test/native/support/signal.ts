import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A way to the server that can be cut, held pulls and all, as a phone's signal is. */
export async function signalTo({ url }: { url: string }) {
  const { hostname, port } = new URL(url);
  const sockets = new Set<Socket>();
  let isUp = true;

  const relay = createServer(socket => {
    if (!isUp) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(port), hostname), socket, () =>
      sockets.delete(socket),
    );
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cut() {
      isUp = false;
      sockets.forEach(socket => socket.destroy());
    },
    restore() {
      isUp = true;
    },
  };
}
