import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';

/** Stands between a server and PostgreSQL, so that a test can cause an outage for it alone. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<net.Socket>();

  function forward(source: net.Socket, destination: net.Socket): void {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const proxy = net.createServer((client) => {
    const upstream = net.connect(target);
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const { port } = proxy.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    /** Drops every connection and refuses new ones, as a stopped PostgreSQL does. */
    async stop() {
      const closed = once(proxy.close(), 'close');
      for (const socket of sockets) socket.destroy();
      await closed;
    },
    async restart() {
      await once(proxy.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
