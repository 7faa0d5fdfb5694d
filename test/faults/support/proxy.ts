import { LOOPBACK } from '@twofold/dev/server';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Returns undefined while there is no upstream. */
type GetUpstreamPort = () => number | undefined;

/** One phone's network: a TCP proxy with a fixed address and a replaceable upstream. */
export class PhoneProxy {
  /** A connection stops forwarding once the phone has sent this many bytes on it. */
  stallAfterBytes = Infinity;
  private readonly clients = new Set<Socket>();
  private readonly listener = createServer({ noDelay: true }, (client) => this.forwardConnection(client));
  private getUpstreamPort: GetUpstreamPort = () => undefined;

  /** Returns the proxy's URL. */
  async start() {
    await once(this.listener.listen(0, LOOPBACK), 'listening');
    return `http://${LOOPBACK}:${(this.listener.address() as AddressInfo).port}`;
  }

  /** Resolves once the phone has closed its open connections, so that it cannot reuse a dead one. */
  async setUpstream(getUpstreamPort: GetUpstreamPort) {
    this.getUpstreamPort = getUpstreamPort;
    await Promise.all(
      [...this.clients].map((client) => new Promise((resolve) => client.once('close', resolve).resume().end())),
    );
  }

  close() {
    this.listener.close();
    for (const client of this.clients) client.destroy();
  }

  private forwardConnection(client: Socket) {
    const port = this.getUpstreamPort();
    if (!port) return client.destroy();

    const upstream = connect({ port, host: LOOPBACK, noDelay: true });
    const closeConnection = () => {
      this.clients.delete(client);
      client.destroy();
      upstream.destroy();
    };
    this.clients.add(client);
    client.on('error', closeConnection).on('close', closeConnection);
    upstream.on('error', closeConnection).pipe(client);
    client.on('data', (bytes) => client.bytesRead <= this.stallAfterBytes && upstream.write(bytes));
  }
}
