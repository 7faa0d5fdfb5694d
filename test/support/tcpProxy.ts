import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Starts a TCP proxy for `serverUrl`. While it is stalled, it accepts connections and never responds. */
export async function startTcpProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const clients = new Set<Socket>();
  let isStalled = false;

  const proxy = createServer((client) => {
    clients.add(client);
    client.on('close', () => clients.delete(client)).on('error', () => client.destroy());
    if (isStalled) return;
    const server = connect(Number(port), hostname).on('error', () => client.destroy());
    client.on('close', () => server.destroy());
    client.pipe(server).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');

  function setStalled(value: boolean) {
    isStalled = value;
    for (const client of clients) client.destroy();
    clients.clear();
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    getConnectionCount: () => clients.size,
    setStalled,
    close() {
      proxy.close();
      setStalled(true);
    },
  };
}
